import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/controls/ActionButton';
import { AppText } from '@/components/controls/AppText';
import { DialogFrame } from '@/components/controls/DialogFrame';
import { ProgressLine } from '@/components/controls/ProgressLine';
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
      <ProgressLine label={title} progress={progress} />
      {!!message && (
        <AppText tone="sheetText" style={styles.message}>
          {message}
        </AppText>
      )}
      <ScreenStaysOn />
    </DialogFrame>
  );
}

const styles = StyleSheet.create({ message: { textAlign: 'center' } });
