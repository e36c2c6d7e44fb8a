import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { ActionButton } from '@/components/controls/ActionButton';
import { AppText } from '@/components/controls/AppText';
import { DialogFrame } from '@/components/controls/DialogFrame';
import { ScreenStaysOn } from '@/components/controls/ScreenStaysOn';

interface Props {
  visible: boolean;
  title: string;
  message?: string;
  /** The share done, 0 to 1. Leave it out where that is not known. */
  progress?: number;
  onCancel?: () => void;
}

export function ProgressDialog({ visible, title, message, progress, onCancel }: Props): ReactElement | null {
  if (!visible) return null;
  return (
    <DialogFrame
      title={title}
      buttons={onCancel && <ActionButton kind="secondary" label="Cancel" onPress={onCancel} />}
    >
      <View style={styles.bar}>
        <ProgressBar
          aria-label={title}
          aria-valuenow={progress === undefined ? undefined : Math.round(progress * 100)}
          indeterminate={progress === undefined}
          progress={progress}
          style={styles.bar}
        />
      </View>
      {!!message && (
        <AppText tone="sheetText" style={styles.message}>
          {message}
        </AppText>
      )}
      <ScreenStaysOn />
    </DialogFrame>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: 4 },
  message: { textAlign: 'center' },
});
