import type { TextInputProps } from 'react-native';

// react-native-web selects on a timer. On a busy page that comes after the first key, and 2.7 becomes .7.
export const SELECT_ON_FOCUS: TextInputProps = {
  onFocus({ target }) {
    const input = target as unknown as HTMLInputElement;
    const before = input.value;
    input.select();
    // A tap may still place the cursor after the focus event.
    setTimeout(() => document.activeElement === input && input.value === before && input.select());
  },
};
