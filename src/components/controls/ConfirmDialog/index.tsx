import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/controls/ActionButton';
import { AppText } from '@/components/controls/AppText';
import { ButtonRow } from '@/components/controls/ButtonRow';
import { DialogFrame } from '@/components/controls/DialogFrame';
import { Icon, type IconName } from '@/components/controls/Icon';

interface Props {
  visible: boolean;
  title: string;
  message: string;
  icon?: IconName;
  confirmLabel: string;
  cancelLabel?: string | null;
  destructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  /** Drawn under the message, for a third choice. */
  children?: ReactNode;
}

export function ConfirmDialog(props: Props): ReactElement | null {
  const {
    title,
    message,
    icon,
    confirmLabel,
    cancelLabel = 'Cancel',
    destructive,
    onConfirm,
    onCancel,
  } = props;
  if (!props.visible) return null;
  return (
    <DialogFrame
      title={title}
      onDismiss={onCancel}
      buttons={
        <ButtonRow>
          {cancelLabel !== null && <ActionButton kind="secondary" label={cancelLabel} onPress={onCancel} />}
          <ActionButton
            kind={destructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            onPress={onConfirm}
          />
        </ButtonRow>
      }
    >
      <View style={styles.icon}>
        <Icon
          name={icon ?? (destructive ? 'warning-outline' : 'help-circle-outline')}
          size={48}
          tone={destructive ? 'warning' : 'accent'}
        />
      </View>
      <AppText tone="sheetText" style={styles.message}>
        {message}
      </AppText>
      {props.children}
    </DialogFrame>
  );
}

const styles = StyleSheet.create({
  icon: { alignItems: 'center' },
  message: { textAlign: 'center', lineHeight: 22 },
});
