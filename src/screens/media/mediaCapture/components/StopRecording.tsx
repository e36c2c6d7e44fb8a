import { type ReactElement, useEffect } from 'react';
import { AppState } from 'react-native';

import { ActionButton } from '@/components/controls/ActionButton';
import { KeepScreenOn } from '@/components/controls/ScreenStaysOn';

/**
 * Shown while recording. A recording cannot be played unless it was stopped, so it is stopped and saved
 * as the app leaves the screen, after which the system may end the app at any time.
 */
export function StopRecording({ seconds, onStop }: { seconds: number; onStop: () => void }): ReactElement {
  useEffect(() => {
    const watching = AppState.addEventListener('change', (state) => state === 'background' && onStop());
    return () => watching.remove();
  }, [onStop]);
  // Android's recorders fail if stopped at once, as by a double tap on Start.
  return (
    <>
      <KeepScreenOn />
      <ActionButton icon="stop" label="Stop and save" disabled={seconds < 1} onPress={onStop} />
    </>
  );
}
