import type { TextInput } from 'react-native';

/**
 * Selects a field that has just got the cursor. React Native's `selectTextOnFocus` selects again on Android
 * when the field first changes size, so that 0.45+0.3 could end as 0.3, and on iOS a tap can undo it.
 */
export function selectAll(input: TextInput, text: string): void {
  input.setSelection(0, text.length);
}
