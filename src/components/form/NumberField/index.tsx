import { type ReactElement, useContext, useEffect, useImperativeHandle, useMemo, useRef } from 'react';
import type { TextInput } from 'react-native';

import { FormFields } from '@/components/controls/Screen/fieldFocus';
import { TextField, type TextFieldProps } from '@/components/form/TextField';

interface Props extends Omit<TextFieldProps, 'keys'> {
  /** May be negative: the keypad bar gains a minus. */
  signed?: boolean;
  /** Takes a sum such as 0.4+0.25: the keypad bar gains a plus. */
  sums?: boolean;
}

const withSignSwitched = (text: string): string => (/^[-−]/.test(text) ? text.slice(1) : `-${text}`);
const withPlus = (text: string): string => (/(^|\+)\s*$/.test(text) ? text : `${text}+`);

export function NumberField({ signed, sums, ref, ...field }: Props): ReactElement {
  const hasBar = useContext(FormFields) !== null;
  const input = useRef<TextInput>(null);
  const latest = useRef(field);
  useImperativeHandle(ref, () => input.current as TextInput, []);
  useEffect(() => {
    latest.current = field;
  });

  const keys = useMemo(() => {
    function edit(change: (text: string) => string): void {
      const text = change(latest.current.value);
      latest.current.onChangeText(text);
      // The old text may still be selected, and the next digit would replace it. Browsers see to this themselves.
      requestAnimationFrame(() => input.current?.setSelection?.(text.length, text.length));
    }
    return {
      onMinus: signed ? () => edit(withSignSwitched) : undefined,
      onPlus: sums ? () => edit(withPlus) : undefined,
    };
  }, [signed, sums]);

  return (
    <TextField
      ref={input}
      keyboardType={(signed || sums) && !hasBar ? 'numbers-and-punctuation' : 'decimal-pad'}
      selectTextOnFocus
      keys={keys}
      {...field}
    />
  );
}
