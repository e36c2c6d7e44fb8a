import { type ReactElement, type Ref, useState } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';

import { size } from '@/assets/theme';
import { AppText, MaxTextScale } from '@/components/controls/AppText';
import { FieldFrame, type FieldNotes } from '@/components/form/FieldFrame';
import { NumberField } from '@/components/form/NumberField';
import type { FieldProps } from '@/hooks/form/useRecordForm';

interface MeasureField extends FieldProps {
  label: string;
  hint?: string;
  sums?: boolean;
  autoFocus?: boolean;
  ref?: Ref<TextInput>;
}

/**
 * Three numbers side by side. A column is too narrow for a sentence, so their notes run under the row. It is
 * never narrower than the longest word of a label: with large text, the last field takes a line of its own.
 */
export function MeasureFields({ fields, unit }: { fields: MeasureField[]; unit: string }): ReactElement {
  const [minWidth, setMinWidth] = useState(0);
  const words = fields.flatMap(({ label }) => label.split(' '));
  const summing = fields.some(({ sums, value }) => sums && value.includes('+'));
  const all = (note: keyof FieldNotes): string => fields.flatMap((field) => field[note] ?? []).join('\n');
  return (
    <FieldFrame
      error={all('error')}
      warning={all('warning') && [all('warning'), all('hint')].join('\n').trim()}
      hint={all('hint')}
    >
      <MaxTextScale value={1.1}>
        <View style={[styles.row, !all('error') && styles.level]}>
          <View
            aria-hidden
            style={styles.gauge}
            onLayout={({ nativeEvent }) => setMinWidth(nativeEvent.layout.width + 1)}
          >
            <AppText variant="label">{words.join('\n')}</AppText>
          </View>
          {fields.map(({ error, warning, hint, ...field }) => (
            <View
              key={field.label}
              style={[styles.cell, { minWidth }, summing && field.sums && styles.wideCell]}
            >
              <NumberField
                {...field}
                unit={summing ? undefined : unit}
                error={error && 'Check this'}
                accessibilityHint={error ?? warning ?? hint ?? unit}
              />
            </View>
          ))}
        </View>
      </MaxTextScale>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // The form scrolls to its topmost error, which has to be the whole frame, sentence included.
  row: { marginTop: 1, flexDirection: 'row', flexWrap: 'wrap', gap: size.gap },
  // On a narrow phone the longest label takes two lines.
  level: { alignItems: 'flex-end' },
  gauge: { position: 'absolute', height: 1, overflow: 'hidden', opacity: 0 },
  cell: { flex: 1 },
  wideCell: { flex: 1.7 },
});
