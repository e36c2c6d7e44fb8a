import type { Feature } from 'geojson';
import { useEffect, useMemo, useState } from 'react';

import { trackDetail } from '@/geology/tracks/trackText';
import { useProject, useRecords } from '@/hooks/project/useProject';
import { useRemoveTrack, useTracksWith } from '@/hooks/sensors/useTracks';
import { useSettings } from '@/hooks/useSettings';
import { NOTHING } from '@/mapping/description';
import { EVERY_VERTEX, trackAreaOf, trackLines, trackMap } from '@/mapping/tracks/trackDrawing';
import type { Viewport } from '@/mapping/viewport';
import { cornersOfTrack } from '@/records/packedVertices';
import { fieldsOf } from '@/records/register';
import { trackRecorder } from '@/state/trackRecording';
import { progressTicker } from '@/util/progress';

import { useWhileMapVisible } from '../projectMap/useWhileMapVisible';
import type { LayerEntry } from './entry';

/** By track id. They are worked out between frames, so that the markers never wait for them. */
function useStoredLines(viewport: Viewport): ReadonlyMap<string, Feature[]> {
  const tracks = useRecords('track');
  const { lat, lon, reachDeg, leastStepDeg } = trackAreaOf(viewport);
  const [lines, setLines] = useState(new Map<string, Feature[]>());
  useEffect(() => {
    if (tracks.length === 0) return;
    let wanted = true;
    async function workOut(): Promise<void> {
      const [next, tick] = [new Map<string, Feature[]>(), progressTicker()];
      for (const { id, vertices } of tracks) {
        next.set(id, trackLines(vertices, { lat, lon, reachDeg, leastStepDeg }));
        await tick(next.size, tracks.length);
        if (!wanted) return;
      }
      setLines(next);
    }
    void workOut();
    return () => void (wanted = false);
  }, [tracks, lat, lon, reachDeg, leastStepDeg]);
  return lines;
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
