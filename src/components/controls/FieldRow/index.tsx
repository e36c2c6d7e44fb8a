import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { size } from '@/assets/theme';
import { MaxTextScale } from '@/components/controls/AppText';

/** Lays its children side by side, in equal widths. */
export function FieldRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <MaxTextScale value={1.3}>
      <View style={styles.row}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((child) => (
            <View key={child.key} style={styles.cell}>
              {child}
            </View>
          ))}
      </View>
    </MaxTextScale>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: size.gap },
  cell: { flex: 1, minWidth: 0 },
});
