// The phone's keyboard, through react-native-keyboard-controller.
import type { ReactElement, Ref } from 'react';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import type { FieldScrollViewProps } from './keyboardProps';

export { KeyboardAvoidingView, KeyboardProvider } from 'react-native-keyboard-controller';

/** Keeps the field that has the cursor in view. */
export function FieldScrollView({
  ref,
  footerHeight,
  clearance,
  ...scroll
}: FieldScrollViewProps): ReactElement {
  return (
    <KeyboardAwareScrollView
      {...scroll}
      ref={ref as Ref<KeyboardAwareScrollViewRef>}
      bottomOffset={footerHeight + clearance}
    />
  );
}
