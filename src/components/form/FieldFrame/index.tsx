import {
  type ReactElement,
  type ReactNode,
  type RefObject,
  useContext,
  useEffect,
  useMemo,
  useRef,
} from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';

import { palette, size } from '@/assets/theme';
import { AppText } from '@/components/controls/AppText';
import { type FormField, FormFields } from '@/components/controls/Screen/fieldFocus';

export interface FieldNotes {
  error?: string;
  warning?: string;
  hint?: string;
}

interface Props extends FieldNotes {
  label?: string;
  /** Passed by a control that registers with the form itself. */
  field?: FormField;
  /** For a control that is described by the line below it. */
  noteId?: string;
  children?: ReactNode;
}

export function useFormField(input?: RefObject<TextInput | null>): FormField {
  const frame = useRef<View>(null);
  return useMemo(() => ({ frame, input }), [input]);
}

/** The label above a control and the line below it. In a FormScreen, its error scrolls into view. */
export function FieldFrame({ label, error, warning, hint, field, noteId, children }: Props): ReactElement {
  const fieldFocus = useContext(FormFields);
  const own = useFormField();
  const member = field ?? own;
  const { frame } = member;
  useEffect(() => fieldFocus?.add(member), [fieldFocus, member]);
  useEffect(() => (error ? fieldFocus?.addError(member) : undefined), [fieldFocus, member, error]);

  const note = error || warning || hint;
  return (
    <View ref={frame} collapsable={false} style={styles.frame}>
      {!!label && (
        <AppText aria-hidden variant="label" tone="label">
          {label}
        </AppText>
      )}
      {children}
      {!!note && (
        <AppText
          id={noteId}
          role={error ? 'alert' : undefined}
          variant={error || warning ? 'label' : 'meta'}
          tone={error ? 'error' : warning ? 'warning' : 'hint'}
        >
          {note}
        </AppText>
      )}
    </View>
  );
}

export function borderColorOf({ error, warning }: FieldNotes, focused = false): string {
  if (error) return palette.error;
  if (focused) return palette.accent;
  return warning ? palette.warning : palette.card;
}

export const fieldStyles = StyleSheet.create({
  box: {
    minHeight: size.control,
    borderRadius: size.radius,
    borderWidth: 2,
    borderColor: palette.card,
    backgroundColor: palette.card,
    flexDirection: 'row',
    alignItems: 'center',
  },
  // The box shows the focus, so the browser's own ring is turned off.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    color: palette.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});

const styles = StyleSheet.create({ frame: { gap: 6 } });
