import type { TextInputProps } from 'react-native';

/** Spread on a text input, so that typing replaces what it holds. */
export const SELECT_ON_FOCUS: TextInputProps = { selectTextOnFocus: true };
