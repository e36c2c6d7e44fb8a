import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { size } from '@/assets/theme';
import { AppText } from '@/components/controls/AppText';
import { Icon } from '@/components/controls/Icon';

/** A remark in a log's row: a red flag for a broken rule, or else an orange warning. */
export function FlagLine({ message, faulty }: { message: string; faulty: boolean }): ReactElement {
  const tone = faulty ? 'error' : 'warning';
  return (
    <View style={styles.line}>
      <Icon name={faulty ? 'flag' : 'warning'} size={14} tone={tone} />
      <AppText variant="label" tone={tone} style={styles.text}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: size.gap, flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flexShrink: 1 },
});
