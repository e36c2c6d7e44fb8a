import { RecordingPresets, setAudioModeAsync, useAudioRecorder, useAudioRecorderState } from 'expo-audio';
import { type ReactElement, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { size } from '@/assets/theme';
import { ActionButton } from '@/components/controls/ActionButton';
import { AppText } from '@/components/controls/AppText';
import { EmptyState } from '@/components/controls/EmptyState';
import { Icon } from '@/components/controls/Icon';
import { askForMicrophone } from '@/device/media/capture';
import { clockText } from '@/records/kinds/media';

import { useAccess } from '../useAccess';
import type { CaptureSaving } from '../useCaptureSaving';
import { StopRecording } from './StopRecording';

export function AudioCapture({ saving }: { saving: CaptureSaving }): ReactElement {
  const allowed = useAccess(askForMicrophone);
  const recorder = useAudioRecorder(RecordingPresets.HIGH_QUALITY);
  const { durationMillis, isRecording } = useAudioRecorderState(recorder, 250);
  const stop = useRef<() => void>(null);
  // A browser would keep the microphone on after a recording is discarded.
  useEffect(() => () => stop.current?.(), []);

  const record = (): Promise<void> =>
    saving.take(async () => {
      const stopped = new Promise<void>((resolve) => (stop.current = resolve));
      await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
      await recorder.prepareToRecordAsync();
      recorder.record();
      await stopped;
      await recorder.stop();
      if (!recorder.uri) throw new Error('Nothing was recorded.');
      return { uri: recorder.uri };
    });

  if (allowed === false) {
    return (
      <EmptyState
        icon="mic-off-outline"
        message="Audio is off, because the microphone is not allowed. Allow it in the device's settings, then tap Audio again."
      />
    );
  }
  return (
    <>
      <View style={styles.clock}>
        <Icon name="mic" size={64} tone={isRecording ? 'error' : 'label'} />
        <AppText variant="figure">{clockText(durationMillis / 1000)}</AppText>
        <AppText tone="label">{isRecording ? 'Recording' : 'Not recording'}</AppText>
      </View>
      {saving.taking ? (
        <StopRecording seconds={durationMillis / 1000} onStop={() => stop.current?.()} />
      ) : (
        <ActionButton icon="mic" label="Start recording" disabled={!allowed} onPress={record} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  clock: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: size.gap },
});
