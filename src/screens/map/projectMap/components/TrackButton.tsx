import type { ReactElement } from 'react';

import { askToStopTrack } from '@/components/records/RecordingStrip';
import { useProject } from '@/hooks/project/useProject';
import { useRecording } from '@/hooks/sensors/useTracks';
import { startTrack } from '@/state/trackRecording';

import { MapButton } from './MapButtons';

export function TrackButton(): ReactElement {
  const project = useProject();
  return useRecording() ? (
    <MapButton icon="stop" label="Stop recording" onPress={askToStopTrack} />
  ) : (
    <MapButton icon="footsteps" label="Record a track" onPress={() => startTrack(project)} />
  );
}
