import type { ReactElement } from 'react';

import { FieldRow } from '@/components/controls/FieldRow';
import { NumberField } from '@/components/form/NumberField';
import type { TextFieldProps } from '@/components/form/TextField';
import { ExtendHole, type ExtendingForm } from '@/components/records/ExtendHole';
import { useSettings } from '@/hooks/useSettings';

interface Props {
  form: ExtendingForm & {
    field(key: 'from' | 'to'): Pick<TextFieldProps, 'value' | 'onChangeText' | 'error' | 'warning'>;
  };
  /** Starts with the cursor in From. */
  autoFocus?: boolean;
}

/** From and To. Offers to extend the hole when To is refused for being below the total depth. */
export function IntervalFields({ form, autoFocus }: Props): ReactElement {
  const { lengthUnit: unit } = useSettings();
  const to = form.field('to');
  return (
    <>
      <FieldRow>
        <NumberField label="From" unit={unit} autoFocus={autoFocus} {...form.field('from')} />
        <NumberField label="To" unit={unit} {...to} />
      </FieldRow>
      {(!!to.error || form.extension?.accepted) && <ExtendHole form={form} />}
    </>
  );
}
