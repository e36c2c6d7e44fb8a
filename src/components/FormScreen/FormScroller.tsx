import { type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { size } from '@/assets/theme';

import { FieldWalker, FormFields, type Keypad, KEYPAD_BAR_HEIGHT } from './fieldWalker';
import { KeypadBar } from './KeypadBar';

interface Walking {
  walker: FieldWalker;
  keypad: Keypad | null;
}

export function useFieldWalker(): Walking {
  const [keypad, setKeypad] = useState<Keypad | null>(null);
  const [walker] = useState(() => new FieldWalker(setKeypad));
  return { walker, keypad };
}

interface Props extends Walking {
  gutter?: number;
  children?: ReactNode;
}

/** Scrolls a form's fields, keeps the one with the cursor in view, and draws its keypad bar. */
export function FormScroller({ walker, keypad, gutter = size.gutter, children }: Props): ReactElement {
  const { attachScroller, attachContent } = walker;
  return (
    <>
      <ScrollView
        ref={attachScroller}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={(event) => walker.scrolled(event.nativeEvent.contentOffset.y)}
        onLayout={(event) => walker.resized(event.nativeEvent.layout.height)}
      >
        <View ref={attachContent} collapsable={false} style={[styles.content, { paddingHorizontal: gutter }]}>
          <FormFields value={walker}>{children}</FormFields>
        </View>
      </ScrollView>
      {keypad && <KeypadBar keypad={keypad} onNext={() => walker.next(keypad.field)} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 8, paddingBottom: KEYPAD_BAR_HEIGHT + 8, gap: size.gap },
});
