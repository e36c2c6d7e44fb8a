import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { size } from '@/assets/theme';
import { Banner } from '@/components/controls/Banner';
import { ProgressDialog } from '@/components/controls/ProgressDialog';
import type { LongJob } from '@/hooks/useLongJob';

export function FileJob({ job, whenFailed }: { job: LongJob; whenFailed: string }): ReactElement {
  return (
    <>
      {!!job.failure && (
        <View style={styles.failure}>
          <Banner kind="error" message={`${whenFailed}. ${job.failure}`} />
        </View>
      )}
      <ProgressDialog {...job.dialog} />
    </>
  );
}

const styles = StyleSheet.create({ failure: { paddingHorizontal: size.gutter, paddingBottom: size.gap } });
