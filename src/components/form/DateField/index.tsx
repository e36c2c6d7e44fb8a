import type { ReactElement } from 'react';
import { mask } from 'react-native-mask-text';

import { NumberField } from '@/components/form/NumberField';
import { TextField, type TextFieldProps } from '@/components/form/TextField';
import { DAY_MASK } from '@/util/typedDay';

interface Props extends Omit<TextFieldProps, 'keys'> {
  /** Does not select its text on focus, and shows no keypad bar. */
  plain?: boolean;
}

/** A date as YYYY-MM-DD. The user types the digits, and the dashes are added. */
export function DateField({ plain, onChangeText, ...field }: Props): ReactElement {
  const Field = plain ? TextField : NumberField;
  return (
    <Field
      placeholder="YYYY-MM-DD"
      keyboardType="number-pad"
      onChangeText={(text) => onChangeText(mask(text, DAY_MASK))}
      {...field}
    />
  );
}
