import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { palette, size } from '@/assets/theme';
import { AppText } from '@/components/controls/AppText';
import { Icon } from '@/components/controls/Icon';
import { IconAction } from '@/components/controls/IconAction';
import { accuracyLabel, fixDoubts } from '@/coordinates/fix';
import { trackDetail } from '@/geology/tracks/trackText';
import { useGps } from '@/hooks/sensors/useGps';
import { useRecording } from '@/hooks/sensors/useTracks';
import { useNow } from '@/hooks/useNow';
import { useSettings } from '@/hooks/useSettings';
import type { Recording } from '@/mapping/tracks/trackRecorder';
import { mayStopTrack, stopTrack } from '@/state/trackRecording';

export async function askToStopTrack(): Promise<void> {
  if (await mayStopTrack('What has been recorded is saved.')) await stopTrack();
}

/** Why no vertex is being added, if none is. */
function useObstacle({ failure }: Recording): string | null {
  const { fix, problem } = useGps();
  const { gpsThresholdM, lengthUnit } = useSettings();
  const nowMs = useNow();
  if (failure) return `Not being saved. ${failure}`;
  if (problem === 'denied') return 'Allow precise location in the phone’s settings';
  const doubts = fix ? fixDoubts(fix, gpsThresholdM, nowMs) : [];
  if (!fix || doubts.includes('stale')) return 'Waiting for a GPS fix';
  return doubts.length > 0
    ? `Waiting for a better fix than ${accuracyLabel(fix.accuracyM, lengthUnit)}`
    : null;
}

function Strip({ recording }: { recording: Recording }): ReactElement {
  const { lengthUnit } = useSettings();
  const obstacle = useObstacle(recording);
  return (
    <View role="group" aria-label="Track recording" style={styles.strip}>
      <Icon name={obstacle ? 'warning' : 'radio-button-on'} size={18} tone={obstacle ? 'warning' : 'error'} />
      <View style={styles.lines}>
        <AppText variant="label">Recording · {trackDetail(recording.track, lengthUnit)}</AppText>
        {obstacle && (
          <AppText variant="meta" tone="warning">
            {obstacle}
          </AppText>
        )}
      </View>
      <IconAction icon="stop-circle-outline" label="Stop the track" onPress={askToStopTrack} />
    </View>
  );
}

/** Under every screen's header while a track is being recorded. */
export function RecordingStrip(): ReactElement | null {
  const recording = useRecording();
  return recording && <Strip recording={recording} />;
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: size.gutter,
    paddingRight: size.gap,
    backgroundColor: palette.bar,
  },
  lines: { flex: 1 },
});
