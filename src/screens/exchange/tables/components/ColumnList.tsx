import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/controls/Chip';
import { ChoiceRow } from '@/components/controls/ChoiceRow';
import { Icon } from '@/components/controls/Icon';
import { Panel } from '@/components/controls/Panel';
import { PickerSheet } from '@/components/form/PickerField/PickerSheet';
import type { ColumnPlan } from '@/exchange/tables/importing/filePlan';
import { unitText } from '@/exchange/tables/importing/planText';
import type { ColumnCorrection } from '@/exchange/tables/reading/corrections';
import type { Meaning } from '@/exchange/tables/reading/meaning';
import { sameQuantity, UNIT_NAMES } from '@/exchange/tables/sheet/units';
import { counted } from '@/util/wording';

const NOT_USED = 'Not used';

interface RowProps {
  column: ColumnPlan;
  meanings: readonly Meaning[];
  onChange: (change: ColumnCorrection) => void;
}

function ColumnRow({ column, meanings, onChange }: RowProps): ReactElement {
  const { heading, meaning, unit, derived, firstValues } = column;
  const [picking, setPicking] = useState<'meaning' | 'unit' | null>(null);
  const close = (): void => setPicking(null);
  return (
    <View role="group" aria-label={`Column ${heading}`} style={styles.row}>
      <View style={styles.meaning}>
        <ChoiceRow
          label={`${heading} → ${meaning?.label ?? (derived ? 'Worked out by the app' : NOT_USED)}`}
          detail={firstValues.join('  ·  ') || 'No values'}
          trailing={<Icon name="chevron-down" size={20} tone="label" />}
          onPress={() => setPicking('meaning')}
        />
      </View>
      {meaning?.unit && (
        <Chip
          label={unitText(column)}
          accessibleName={`Unit of ${heading}: ${unitText(column)}`}
          onPress={() => setPicking('unit')}
        />
      )}
      <PickerSheet
        visible={picking === 'meaning'}
        title={`What is "${heading}"?`}
        options={[
          { value: '', label: NOT_USED },
          ...meanings.map(({ name, label }) => ({ value: name, label })),
        ]}
        value={meaning?.name ?? ''}
        onPick={(name) => onChange({ heading, meaning: name || null })}
        onClose={close}
      />
      <PickerSheet
        visible={picking === 'unit'}
        title={`The unit of "${heading}" in the file`}
        options={UNIT_NAMES.filter((name) => sameQuantity(name, meaning?.unit ?? null)).map((value) => ({
          value,
          label: value,
        }))}
        value={unit === 'row' ? null : (unit ?? meaning?.unit ?? null)}
        onPick={(picked) => onChange({ heading, meaning: meaning?.name, unit: picked })}
        onClose={close}
      />
    </View>
  );
}

type Props = Omit<RowProps, 'column'> & { columns: readonly ColumnPlan[] };

/** Each column beside its meaning, its unit and its first values. */
export function ColumnList({ columns, meanings, onChange }: Props): ReactElement {
  const [used, others] = [true, false].map((isUsed) =>
    columns
      .filter(({ meaning }) => !!meaning === isUsed)
      .map((column) => (
        <ColumnRow key={column.heading} column={column} meanings={meanings} onChange={onChange} />
      )),
  );
  return (
    <>
      {used.length > 0 && (
        <Panel
          title="Columns"
          summary="With first values as they will be stored. Tap to change."
          initiallyOpen
        >
          <View>{used}</View>
        </Panel>
      )}
      {others.length > 0 && (
        <Panel title={NOT_USED} summary={counted(others.length, 'column')} initiallyOpen={others.length <= 5}>
          <View>{others}</View>
        </Panel>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  meaning: { flex: 1 },
});
