import type { ReactElement, Ref } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';

import { size } from '@/assets/theme';
import { FieldFrame } from '@/components/FieldFrame';
import { NumberField } from '@/components/NumberField';
import type { FieldProps } from '@/hooks/useRecordForm';

export interface MeasureField extends FieldProps {
  label: string;
  hint?: string;
  sums?: boolean;
  autoFocus?: boolean;
  ref?: Ref<TextInput>;
}

/** Three numbers side by side. A column is too narrow for a sentence, so their notes run under the row. */
export function MeasureFields({ fields, unit }: { fields: MeasureField[]; unit: string }): ReactElement {
  const summing = fields.some(({ sums, value }) => sums && value.includes('+'));
  return (
    <View style={styles.group}>
      <View style={styles.row}>
        {fields.map(({ error, warning, hint, ...field }) => (
          <View key={field.label} style={[styles.cell, summing && field.sums && styles.wideCell]}>
            <NumberField
              {...field}
              unit={summing ? undefined : unit}
              error={error && 'Check this'}
              accessibilityHint={error ?? warning ?? hint ?? unit}
            />
          </View>
        ))}
      </View>
      {fields.map(
        ({ label, error, warning }) =>
          !!(error ?? warning) && <FieldFrame key={label} error={error} warning={warning} />,
      )}
      {fields.map(({ label, hint }) => !!hint && <FieldFrame key={label} hint={hint} />)}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
  row: { flexDirection: 'row', gap: size.gap },
  cell: { flex: 1, minWidth: 0 },
  wideCell: { flex: 1.7 },
});
