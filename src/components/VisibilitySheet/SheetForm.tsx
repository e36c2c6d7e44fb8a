import { type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { size } from '@/assets/theme';
import { FieldWalker, FormFields, type Keypad, KEYPAD_BAR_HEIGHT } from '@/components/FormScreen/fieldWalker';
import { KeypadBar } from '@/components/FormScreen/KeypadBar';

/** Scrolls a section, and keeps the field with the cursor in view. */
export function SheetForm({ children }: { children: ReactNode }): ReactElement {
  const [keypad, setKeypad] = useState<Keypad | null>(null);
  const [walker] = useState(() => new FieldWalker(setKeypad));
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
        <View ref={attachContent} collapsable={false} style={styles.content}>
          <FormFields value={walker}>{children}</FormFields>
        </View>
      </ScrollView>
      {keypad && <KeypadBar keypad={keypad} onNext={() => walker.next(keypad.field)} />}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 16, paddingTop: 8, paddingBottom: KEYPAD_BAR_HEIGHT + 8, gap: size.gap },
});
