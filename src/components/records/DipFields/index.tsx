import type { ReactElement } from 'react';

import { FieldRow } from '@/components/controls/FieldRow';
import { NumberField } from '@/components/form/NumberField';
import { Segmented } from '@/components/form/Segmented';
import type { DipValues } from '@/geology/holes/typedDip';
import type { FieldProps } from '@/hooks/form/useRecordForm';

const POINTING = [
  { value: 'down', label: 'Down' },
  { value: 'up', label: 'Up' },
] as const;

interface Props {
  form: { values: DipValues; field(key: 'dip'): FieldProps; set(patch: Partial<DipValues>): void };
}

/** A hole's dip: its size, and Down or Up. */
export function DipFields({ form }: Props): ReactElement {
  return (
    <FieldRow>
      <NumberField label="Dip" unit="°" hint="90 is vertical" {...form.field('dip')} />
      <Segmented
        label="Drilled"
        options={POINTING}
        value={form.values.pointing}
        onChange={(pointing) => form.set({ pointing })}
      />
    </FieldRow>
  );
}
