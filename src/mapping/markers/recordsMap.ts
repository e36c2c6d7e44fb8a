// The project's points and holes on the map, as the shown sets and the drawing choices have them.
import type { LatLon } from '@/coordinates/position';
import type { LiveRecords } from '@/records/register';
import type { ShownSets } from '@/visibility/shownSet';
import { MARKER_KINDS, type MarkerKind, type View } from '@/visibility/view';

import type { MapDescription, MapLayer } from '../description';
import { markerLayers, traceLayers } from './markerLayers';
import { MarkerSources, toeInPlan } from './markerSources';

interface RecordParts {
  /** Faded hidden markers, and hole traces. */
  beneath: MapDescription;
  markers: MapDescription;
}

function drawerOf(
  kind: MarkerKind,
): Record<'ghosts' | 'traces' | 'markers', MapLayer[]> & { sources: MarkerSources } {
  const sources = new MarkerSources(kind);
  return {
    sources,
    ghosts: sources.ids.flatMap((id) => markerLayers(id, 'hidden')),
    traces: kind === 'hole' ? sources.ids.flatMap(traceLayers) : [],
    markers: sources.ids.flatMap((id) => markerLayers(id, 'shown')),
  };
}

/** Caches its results, so keep one instance for as long as the map is mounted. */
export class RecordsMap {
  private readonly drawers = { point: drawerOf('point'), hole: drawerOf('hole') };

  constructor(private readonly records: LiveRecords) {}

  describe(shownSets: ShownSets, drawing: View['drawing']): RecordParts {
    const { drawers } = this;
    const styles = this.records.all('markerStyle');
    const ghosts = MARKER_KINDS.flatMap((kind) => (drawing[kind].ghosts ? drawers[kind].ghosts : []));
    return {
      beneath: { sources: [], layers: [...ghosts, ...(drawing.hole.orientation ? drawers.hole.traces : [])] },
      markers: {
        sources: MARKER_KINDS.flatMap((kind) =>
          drawers[kind].sources.sourcesFor(shownSets[kind], styles, drawing[kind].ghosts),
        ),
        layers: MARKER_KINDS.flatMap((kind) => drawers[kind].markers),
      },
    };
  }
}

/** What "Zoom to shown" takes in: the shown markers, and the ends of their traces. */
export function shownPlaces(shownSets: ShownSets, drawing: View['drawing']): LatLon[] {
  const holes = shownSets.hole.shownMarkers();
  const toes = drawing.hole.orientation ? holes.flatMap((hole) => toeInPlan(hole) ?? []) : [];
  return [...shownSets.point.shownMarkers(), ...holes, ...toes];
}
