import {
  type ReactElement,
  type Ref,
  useContext,
  useEffect,
  useId,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { palette, size, typeScale } from '@/assets/theme';
import { AppText, MaxTextScale } from '@/components/controls/AppText';
import { FormFields, type Keypad } from '@/components/controls/Screen/fieldFocus';
import {
  borderColorOf,
  FieldFrame,
  type FieldNotes,
  fieldStyles,
  useFormField,
} from '@/components/form/FieldFrame';
import { selectAll } from '@/device/screen/selectAll';

export interface TextFieldProps extends FieldNotes, Omit<TextInputProps, 'style'> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  unit?: string;
  ref?: Ref<TextInput>;
  /** Set by NumberField: shows the form's keypad bar, with these keys. Keep its identity stable. */
  keys?: Omit<Keypad, 'field'>;
}

export function TextField({
  label,
  error,
  warning,
  hint,
  unit,
  keys,
  selectTextOnFocus,
  ref,
  ...input
}: TextFieldProps): ReactElement {
  const fieldFocus = useContext(FormFields);
  const maxScale = useContext(MaxTextScale);
  const id = useId();
  const inputRef = useRef<TextInput>(null);
  const field = useFormField(inputRef);
  const [focused, setFocused] = useState(false);
  useImperativeHandle(ref, () => inputRef.current as TextInput, []);

  useEffect(() => {
    if (!focused || !keys) return;
    return fieldFocus?.showKeypad({ field, ...keys });
  }, [focused, fieldFocus, field, keys]);

  const movesToNextField = fieldFocus && !input.multiline;
  return (
    <FieldFrame label={label} error={error} warning={warning} hint={hint} field={field} noteId={`${id}note`}>
      <View style={[fieldStyles.box, { borderColor: borderColorOf({ error, warning }, focused) }]}>
        <TextInput
          ref={inputRef}
          aria-label={label}
          aria-describedby={`${id}unit ${id}note`}
          aria-invalid={!!error}
          accessibilityHint={error || warning || hint || unit}
          autoComplete="off"
          // Autocorrect turns rock names and IDs into other words.
          autoCorrect={false}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={maxScale}
          placeholderTextColor={palette.hint}
          selectionColor={palette.secondAccent}
          // iOS would stack a bar of its own over a number pad that names a return key.
          returnKeyType={movesToNextField && !keys ? 'next' : undefined}
          blurOnSubmit={movesToNextField ? false : undefined}
          onSubmitEditing={movesToNextField ? () => fieldFocus.next(field) : undefined}
          {...input}
          onChangeText={(text) => {
            fieldFocus?.typed();
            input.onChangeText(text);
          }}
          onFocus={(event) => {
            setFocused(true);
            if (selectTextOnFocus && inputRef.current) selectAll(inputRef.current, input.value);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[
            fieldStyles.input,
            styles.text,
            !!unit && styles.beforeUnit,
            input.multiline && styles.multiline,
          ]}
        />
        {!!unit && (
          <AppText id={`${id}unit`} variant="label" tone="hint" style={styles.unit}>
            {unit}
          </AppText>
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  text: { ...typeScale.cardTitle, paddingHorizontal: size.gap + 2 },
  beforeUnit: { paddingRight: 2 },
  multiline: { ...typeScale.body, minHeight: 104, paddingVertical: size.gap, textAlignVertical: 'top' },
  unit: { paddingRight: size.gap - 4 },
});
