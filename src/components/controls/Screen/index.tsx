import { createContext, type ReactElement, type ReactNode, useContext } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { palette, size } from '@/assets/theme';
import { KeyboardAvoidingView } from '@/device/screen/keyboard';

import { Header, type HeaderProps } from './Header';

export const FOOTER_PADDING = 10;

/** What every screen shows under its header. */
export const UnderHeaderContext = createContext<ReactNode>(null);

export interface ScreenProps extends HeaderProps {
  footer?: ReactNode;
  /** Scrolls the content, with gutters and gaps. Without it the content fills the screen edge to edge. */
  scroll?: boolean;
  /** The tab bar below already clears the home bar. */
  aboveTabs?: boolean;
  children?: ReactNode;
}

export function Screen({ footer, scroll, aboveTabs, children, ...header }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const underHeader = useContext(UnderHeaderContext);
  const paddingBottom = aboveTabs ? 0 : insets.bottom;
  return (
    // Edge-to-edge Android no longer resizes the window, so both platforms pad. The keyboard
    // covers the home bar, so the offset subtracts the bar's height.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-paddingBottom} style={styles.screen}>
      <View
        style={[
          styles.fill,
          { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right, paddingBottom },
        ]}
      >
        <Header {...header} />
        {underHeader}
        {scroll ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.screen },
  fill: { flex: 1 },
  content: { flexGrow: 1, padding: size.gutter, paddingTop: 8, gap: size.gap },
  footer: { paddingHorizontal: size.gutter, paddingVertical: FOOTER_PADDING, gap: size.gap },
});
