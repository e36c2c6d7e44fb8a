import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { size } from '@/assets/theme';
import { AppText } from '@/components/controls/AppText';

export function SectionTitle({ title, trailing }: { title: string; trailing?: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="section" style={styles.title}>
        {title}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: size.gap, flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1 },
});
