import { type ReactElement, type ReactNode, useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { size } from '@/assets/theme';
import { FOOTER_PADDING, Screen, type ScreenProps } from '@/components/controls/Screen';

import { KEEPS_FOCUS } from '@/components/controls/Screen/fieldFocus';
import { FormScroller, useFieldFocus } from './FormScroller';

interface Props extends Omit<ScreenProps, 'scroll'> {
  /** Stays in sight above the fields: the steps, or live results. */
  pinned?: ReactNode;
  /** A new value scrolls the form back to its top. */
  step?: string | number;
}

export function FormScreen({ pinned, step, footer, children, ...screen }: Props): ReactElement {
  const form = useFieldFocus();
  const { fieldFocus } = form;
  const [footerHeight, setFooterHeight] = useState(0);
  useLayoutEffect(() => fieldFocus.rewind(), [fieldFocus, step]);

  function noticeFooterPress(): boolean {
    fieldFocus.footerPressed();
    return false;
  }

  return (
    <Screen
      {...screen}
      footer={
        footer && (
          <View
            style={styles.footer}
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height + 2 * FOOTER_PADDING)}
            onStartShouldSetResponderCapture={noticeFooterPress}
            {...KEEPS_FOCUS}
          >
            {footer}
          </View>
        )
      }
    >
      {pinned ? <View style={styles.pinned}>{pinned}</View> : null}
      <FormScroller {...form} footerHeight={footerHeight}>
        {children}
      </FormScroller>
    </Screen>
  );
}

const styles = StyleSheet.create({
  pinned: { paddingHorizontal: size.gutter, paddingBottom: 4 },
  footer: { gap: size.gap },
});
