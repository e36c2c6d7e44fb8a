import { type ReactElement, type ReactNode, useLayoutEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { size } from '@/assets/theme';
import { Screen, type ScreenProps } from '@/components/Screen';

import { FieldWalker, FormFields, KEEPS_FOCUS, type Keypad, KEYPAD_BAR_HEIGHT } from './fieldWalker';
import { KeypadBar } from './KeypadBar';

interface Props extends Omit<ScreenProps, 'scroll'> {
  /** Stays in sight above the fields: the steps, or live results. */
  pinned?: ReactNode;
  /** A new value scrolls the form back to its top. */
  step?: string | number;
}

export function FormScreen({ pinned, step, footer, children, ...screen }: Props): ReactElement {
  const [keypad, setKeypad] = useState<Keypad | null>(null);
  const [walker] = useState(() => new FieldWalker(setKeypad));
  const { attachScroller, attachContent } = walker;
  useLayoutEffect(() => walker.rewind(), [walker, step]);

  function noticeFooterPress(): boolean {
    walker.footerPressed();
    return false;
  }

  return (
    <Screen
      {...screen}
      footer={
        footer && (
          <View style={styles.footer} onStartShouldSetResponderCapture={noticeFooterPress} {...KEEPS_FOCUS}>
            {footer}
          </View>
        )
      }
    >
      {pinned ? <View style={styles.pinned}>{pinned}</View> : null}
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
    </Screen>
  );
}

const styles = StyleSheet.create({
  pinned: { paddingHorizontal: size.gutter, paddingBottom: 4 },
  content: {
    paddingHorizontal: size.gutter,
    paddingTop: 8,
    paddingBottom: KEYPAD_BAR_HEIGHT + 8,
    gap: size.gap,
  },
  footer: { gap: size.gap },
});
