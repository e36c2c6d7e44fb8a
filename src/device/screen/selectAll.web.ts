import type { TextInput } from 'react-native';

/** react-native-web selects on a timer. On a busy page that comes after the first key, and 2.7 becomes .7. */
export function selectAll(field: TextInput, _text: string): void {
  const input = field as unknown as HTMLInputElement;
  const before = input.value;
  input.select();
  // A tap may still place the cursor after the focus event.
  setTimeout(() => document.activeElement === input && input.value === before && input.select());
}
