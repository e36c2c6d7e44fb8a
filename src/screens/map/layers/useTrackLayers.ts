import { trackDetail } from '@/geology/tracks/trackText';
import { useProject } from '@/hooks/project/useProject';
import { useRemoveTrack, useTracksWith } from '@/hooks/sensors/useTracks';
import { useSettings } from '@/hooks/useSettings';
import type { MapDescription } from '@/mapping/description';
import { trackMap } from '@/mapping/tracks/trackDrawing';
import type { PackedVertices } from '@/records/kinds/track';
import { cornersOfTrack, unpackVertices } from '@/records/packedVertices';
import { fieldsOf } from '@/records/register';
import { trackRecorder } from '@/state/trackRecording';

import { useWhileMapVisible } from '../projectMap/useWhileMapVisible';
import type { LayerEntry } from './entry';

const drawn = new WeakMap<PackedVertices, MapDescription>();

/** Cached, so that a new vertex does not resend the other tracks to the map. */
function descriptionOf(id: string, vertices: PackedVertices): MapDescription {
  if (!drawn.has(vertices)) drawn.set(vertices, trackMap(id, unpackVertices(vertices)));
  return drawn.get(vertices)!;
}

export function useTrackLayers(): LayerEntry[] {
  const project = useProject();
  const remove = useRemoveTrack();
  const { lengthUnit } = useSettings();
  const recording = useWhileMapVisible(trackRecorder.subscribe, trackRecorder.current);
  return useTracksWith(recording).map((track) => ({
    id: track.id,
    name: track.name,
    detail: `Track · ${trackDetail(track, lengthUnit)}`,
    icon: 'footsteps-outline',
    tier: 'tracks',
    description: descriptionOf(track.id, track.vertices),
    places: () => cornersOfTrack(track.vertices),
    rename: (name) => project.save('track', track.id, { ...fieldsOf(track), name }),
    remove: () => remove(track),
  }));
}
