import { type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { size } from '@/assets/theme';

import {
  FieldFocus,
  FormFields,
  type Keypad,
  KEYPAD_BAR_HEIGHT,
} from '@/components/controls/Screen/fieldFocus';
import { KeypadBar } from './KeypadBar';

interface Walking {
  fieldFocus: FieldFocus;
  keypad: Keypad | null;
}

export function useFieldFocus(): Walking {
  const [keypad, setKeypad] = useState<Keypad | null>(null);
  const [fieldFocus] = useState(() => new FieldFocus(setKeypad));
  return { fieldFocus, keypad };
}

interface Props extends Walking {
  gutter?: number;
  children?: ReactNode;
}

/** Scrolls a form's fields, keeps the one with the cursor in view, and draws its keypad bar. */
export function FormScroller({ fieldFocus, keypad, gutter = size.gutter, children }: Props): ReactElement {
  const { attachScroller, attachContent } = fieldFocus;
  return (
    <>
      <ScrollView
        ref={attachScroller}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={(event) => fieldFocus.scrolled(event.nativeEvent.contentOffset.y)}
        onLayout={(event) => fieldFocus.resized(event.nativeEvent.layout.height)}
      >
        <View ref={attachContent} collapsable={false} style={[styles.content, { paddingHorizontal: gutter }]}>
          <FormFields value={fieldFocus}>{children}</FormFields>
        </View>
      </ScrollView>
      {keypad && <KeypadBar keypad={keypad} onNext={() => fieldFocus.next(keypad.field)} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 8, paddingBottom: KEYPAD_BAR_HEIGHT + 8, gap: size.gap },
});
