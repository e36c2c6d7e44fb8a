import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/controls/AppText';

/** Holds off auto-lock while it is mounted: a locked phone stops the app's work. */
export function KeepScreenOn(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** Keeps the screen on, and says so. */
export function ScreenStaysOn(): ReactElement {
  return (
    <>
      <KeepScreenOn />
      <AppText variant="meta" tone="sheetText" style={styles.note}>
        The screen stays on until this is done.
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({ note: { textAlign: 'center' } });
