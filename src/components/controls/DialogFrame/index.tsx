import { type ReactElement, type ReactNode, useLayoutEffect } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { palette, size } from '@/assets/theme';
import { AppText } from '@/components/controls/AppText';
import { Raised } from '@/components/controls/AppTheme/raised';

interface Props {
  title: string;
  /** Without it, neither the scrim nor the back button closes the dialog. */
  onDismiss?: () => void;
  buttons?: ReactNode;
  children: ReactNode;
}

/** The card that every dialog is drawn on. It is open for as long as it is mounted. */
export function DialogFrame({ title, onDismiss, buttons, children }: Props): ReactElement {
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <Portal>
      <Dialog visible dismissable={!!onDismiss} onDismiss={onDismiss} style={styles.dialog}>
        <View role="dialog" aria-modal aria-label={title} style={styles.body}>
          <Raised value>
            <AppText role="heading" variant="section" numberOfLines={3} style={styles.title}>
              {title}
            </AppText>
            <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
            {buttons}
          </Raised>
        </View>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: '90%',
    maxWidth: 440,
    alignSelf: 'center',
    marginHorizontal: 0,
    borderRadius: size.dialogRadius,
    backgroundColor: palette.dialog,
  },
  body: { maxHeight: 520, paddingHorizontal: size.gutter, paddingBottom: size.gutter, gap: size.gutter },
  title: { textAlign: 'center' },
  content: { gap: size.gap },
});
