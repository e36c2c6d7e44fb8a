import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { size } from '@/assets/theme';

import {
  FieldFocus,
  FormFields,
  type Keypad,
  KEYPAD_BAR_HEIGHT,
} from '@/components/controls/Screen/fieldFocus';
import { FieldScrollView } from '@/device/screen/keyboard';
import { KeypadBar } from './KeypadBar';

/** The line under a field, which is kept in view with it. */
const NOTE_HEIGHT = 32;

interface FocusState {
  fieldFocus: FieldFocus;
  keypad: Keypad | null;
}

export function useFieldFocus(): FocusState {
  const [keypad, setKeypad] = useState<Keypad | null>(null);
  const [fieldFocus] = useState(() => new FieldFocus(setKeypad));
  return { fieldFocus, keypad };
}

interface Props extends FocusState {
  gutter?: number;
  footerHeight?: number;
  children?: ReactNode;
}

/** Scrolls a form's fields, keeps the one with the cursor in view, and draws its keypad bar. */
export function FormScroller({
  fieldFocus,
  keypad,
  gutter = size.gutter,
  footerHeight = 0,
  children,
}: Props): ReactElement {
  const { attachScroller, attachContent } = fieldFocus;
  return (
    <>
      <FieldScrollView
        footerHeight={footerHeight}
        clearance={KEYPAD_BAR_HEIGHT + NOTE_HEIGHT}
        ref={attachScroller}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={(event) => fieldFocus.scrolled(event.nativeEvent.contentOffset.y)}
        onLayout={(event) => fieldFocus.resized(event.nativeEvent.layout.height)}
      >
        <View ref={attachContent} collapsable={false} style={[styles.content, { paddingHorizontal: gutter }]}>
          <FormFields value={fieldFocus}>{children}</FormFields>
        </View>
      </FieldScrollView>
      {keypad && <KeypadBar keypad={keypad} onNext={() => fieldFocus.next(keypad.field)} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 8, paddingBottom: KEYPAD_BAR_HEIGHT + 8, gap: size.gap },
});
