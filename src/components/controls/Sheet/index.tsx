import { type ReactElement, type ReactNode, type Ref, useLayoutEffect } from 'react';
import { Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { palette, size } from '@/assets/theme';
import { AppText } from '@/components/controls/AppText';
import { Raised } from '@/components/controls/AppTheme/raised';
import { shielded } from '@/components/controls/DoubleTapShield';
import { IconAction } from '@/components/controls/IconAction';
import { FormFields } from '@/components/controls/Screen/fieldFocus';
import { SlideUp } from '@/components/controls/SlideUp';
import { KeyboardAvoidingView } from '@/device/screen/keyboard';
import { useBackButton } from '@/hooks/useBackButton';

interface Props {
  visible: boolean;
  title: string;
  onClose: () => void;
  /**
   * False leaves what is behind in sight and usable. Such a sheet is rendered in place, over the lower
   * half of its parent: make it the last child of a Screen that does not scroll.
   */
  modal?: boolean;
  /** False for content that scrolls by itself, such as a list. The sheet then takes its full height. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  /** IconActions, drawn before the close button. */
  actions?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/**
 * A modal sheet's content is drawn by AppTheme, outside the navigator. Keep the state of a
 * text field inside the content, or the cursor lags behind the typing.
 */
export function Sheet({ visible, ...sheet }: Props): ReactElement | null {
  return visible ? <OpenSheet {...sheet} /> : null;
}

function OpenSheet({
  title,
  onClose,
  modal = true,
  scroll = true,
  scrollRef,
  actions,
  footer,
  children,
}: Omit<Props, 'visible'>): ReactElement {
  const insets = useSafeAreaInsets();
  useLayoutEffect(() => Keyboard.dismiss(), []);
  useBackButton(onClose);

  const panel = (
    <SlideUp
      role="dialog"
      aria-label={title}
      aria-modal={modal}
      onAccessibilityEscape={onClose}
      style={modal ? [styles.modal, !scroll && styles.tall] : [styles.docked, !scroll && styles.half]}
    >
      <View style={[styles.surface, modal && { paddingBottom: insets.bottom }]}>
        <Raised value>
          <FormFields value={null}>
            <View style={styles.header}>
              <AppText role="heading" variant="section" numberOfLines={2} style={styles.fill}>
                {title}
              </AppText>
              {actions}
              <IconAction icon="close" label="Close" onPress={onClose} />
            </View>
            {scroll ? (
              <ScrollView
                ref={scrollRef}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
            ) : (
              <View style={styles.fill}>{children}</View>
            )}
            {footer ? <View style={styles.content}>{footer}</View> : null}
          </FormFields>
        </Raised>
      </View>
    </SlideUp>
  );
  if (!modal) return panel;

  return (
    <Portal>
      <Pressable aria-hidden tabIndex={-1} testID="scrim" onPress={shielded(onClose)} style={styles.scrim} />
      <KeyboardAvoidingView
        accessibilityViewIsModal
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.stage, { paddingTop: insets.top + size.control }]}
      >
        {panel}
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: palette.scrim },
  stage: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  modal: { flexShrink: 1 },
  tall: { flex: 1 },
  docked: { position: 'absolute', left: 0, right: 0, bottom: 0, maxHeight: '55%' },
  half: { height: '55%' },
  surface: {
    flexGrow: 1,
    flexShrink: 1,
    backgroundColor: palette.sheet,
    borderTopLeftRadius: size.dialogRadius,
    borderTopRightRadius: size.dialogRadius,
  },
  header: {
    minHeight: 60,
    paddingLeft: size.gutter,
    paddingRight: 10,
    flexDirection: 'row',
    alignItems: 'center',
  },
  content: { paddingHorizontal: size.gutter, paddingBottom: size.gap + 4, gap: size.gap },
  fill: { flex: 1 },
});
