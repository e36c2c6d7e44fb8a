import type { Feature } from 'geojson';
import { useCallback, useMemo } from 'react';

import { trackDetail } from '@/geology/tracks/trackText';
import { useProject, useRecords } from '@/hooks/project/useProject';
import { useRemoveTrack, useTracksWith } from '@/hooks/sensors/useTracks';
import { useSettings } from '@/hooks/useSettings';
import { useSlicedWork } from '@/hooks/useSlicedWork';
import { NOTHING } from '@/mapping/description';
import {
  EVERY_VERTEX,
  type TrackArea,
  trackAreaOf,
  trackLines,
  trackMap,
} from '@/mapping/tracks/trackDrawing';
import type { Viewport } from '@/mapping/viewport';
import { cornersOfTrack } from '@/records/packedVertices';
import { fieldsOf, type Stored } from '@/records/register';
import { trackRecorder } from '@/state/trackRecording';

import { useWhileMapVisible } from '../projectMap/useWhileMapVisible';
import type { LayerEntry } from './entry';

type LinesById = ReadonlyMap<string, Feature[]>;

const NO_LINES: LinesById = new Map();

function* linesByTrack(tracks: readonly Stored<'track'>[], area: TrackArea): Generator<void, LinesById> {
  const lines = new Map<string, Feature[]>();
  for (const { id, vertices } of tracks) {
    lines.set(id, trackLines(vertices, area));
    yield;
  }
  return tracks.length > 0 ? lines : NO_LINES;
}

/** They are worked out between frames, so that the markers never wait for them. */
function useStoredLines(viewport: Viewport): LinesById {
  const tracks = useRecords('track');
  const { lat, lon, reachDeg, leastStepDeg } = trackAreaOf(viewport);
  const work = useCallback(
    () => linesByTrack(tracks, { lat, lon, reachDeg, leastStepDeg }),
    [tracks, lat, lon, reachDeg, leastStepDeg],
  );
  return useSlicedWork(work, NO_LINES);
}

export function useTrackLayers(viewport: Viewport): LayerEntry[] {
  const project = useProject();
  const remove = useRemoveTrack();
  const { lengthUnit } = useSettings();
  const stored = useStoredLines(viewport);
  const recording = useWhileMapVisible(trackRecorder.subscribe, trackRecorder.current);
  // In a source of its own, so that a new vertex does not send the other tracks again.
  const growing = useMemo(
    () => (recording ? trackMap(recording.id, trackLines(recording.track.vertices, EVERY_VERTEX)) : NOTHING),
    [recording],
  );
  return useTracksWith(recording).map((track) => ({
    id: track.id,
    name: track.name,
    detail: `Track · ${trackDetail(track, lengthUnit)}`,
    icon: 'footsteps-outline',
    tier: 'tracks',
    ...(track.id === recording?.id
      ? { description: growing }
      : { description: NOTHING, trackLines: stored.get(track.id) ?? [] }),
    places: () => cornersOfTrack(track.vertices),
    rename: (name) => project.save('track', track.id, { ...fieldsOf(track), name }),
    remove: () => remove(track),
  }));
}
