// The project's points and holes on the map, as the shown sets and the drawing choices have them.
import type { LatLon } from '@/coordinates/position';
import type { Hole, LiveRecords } from '@/records/register';
import type { ShownSet, ShownSets } from '@/visibility/shownSet';
import { MARKER_KINDS, type MarkerKind, type View } from '@/visibility/view';

import { type MapDescription, type MapLayer, NOTHING, type ShapeSource, stacked } from './description';
import { MarkerFeatures } from './markers/markerFeatures';
import { markerLayers } from './markers/markerLayers';
import { MaskedSources } from './maskedSources';
import { planTraceOf } from './traces/planTrace';
import { maskedTraces, type TraceLines, type Traces } from './traces/traceFeatures';
import { traceLayers } from './traces/traceLayers';

/** Working out more would hold up the map as it opens. */
const MOST_FRAMED_TRACES = 30;

interface RecordParts {
  /** Faded hidden markers, and hole traces. */
  beneath: MapDescription;
  markers: MapDescription;
  /** For their labels. Null while they are off. */
  traces: Traces | null;
}

/** The last result again, while its inputs are the same. A phone sends a filter anew for each new mask. */
function keptWhileSame<Inputs extends unknown[], Result>(
  work: (...inputs: Inputs) => Result,
): (...inputs: Inputs) => Result {
  let last: { inputs: Inputs; result: Result } | undefined;
  return (...inputs) => {
    if (!last || inputs.some((input, place) => input !== last!.inputs[place]))
      last = { inputs, result: work(...inputs) };
    return last.result;
  };
}

function markerDrawer(
  records: LiveRecords,
  kind: MarkerKind,
): {
  ghosts: MapLayer[];
  layers: MapLayer[];
  sources: (shownSet: ShownSet, colorBy: string | null) => ShapeSource[];
} {
  const [features, sources] = [new MarkerFeatures(records), new MaskedSources(kind)];
  return {
    ghosts: sources.ids.flatMap((id) => markerLayers(id, 'faint')),
    layers: sources.ids.flatMap((id) => markerLayers(id, 'full')),
    // A hidden marker's 0 is MASK.faint, which is drawn only where ghosts are on.
    sources: keptWhileSame((shownSet, colorBy) =>
      sources.sourcesFor(features.of(shownSet, colorBy), shownSet.shown),
    ),
  };
}

function traceDrawer(): (
  lines: TraceLines,
  holes: ShownSet,
) => { traces: Traces; description: MapDescription } {
  // From far off a run is under a pixel long, and simplifying the lines would drop it.
  const sources = new MaskedSources('traces', { tolerance: 0 });
  const layers = traceLayers(sources.ids);
  return keptWhileSame((lines, holes) => {
    const traces = maskedTraces(lines, holes);
    return { traces, description: { sources: sources.sourcesFor(traces.features, traces.mask), layers } };
  });
}

/** It remembers what it has sent, so keep one for as long as the map is mounted. */
export function recordsMap(
  records: LiveRecords,
): (shownSets: ShownSets, drawing: View['drawing'], lines: TraceLines | null) => RecordParts {
  const drawers = { point: markerDrawer(records, 'point'), hole: markerDrawer(records, 'hole') };
  const drawTraces = traceDrawer();
  return (shownSets, drawing, lines) => {
    const ghosts = MARKER_KINDS.flatMap((kind) => (drawing[kind].ghosts ? drawers[kind].ghosts : []));
    const traced = lines && drawTraces(lines, shownSets.hole);
    return {
      beneath: stacked([{ sources: [], layers: ghosts }, traced?.description ?? NOTHING]),
      markers: {
        sources: MARKER_KINDS.flatMap((kind) =>
          drawers[kind].sources(shownSets[kind], drawing[kind].colorBy),
        ),
        layers: MARKER_KINDS.flatMap((kind) => drawers[kind].layers),
      },
      traces: traced?.traces ?? null,
    };
  };
}

/** What "Zoom to shown" takes in: the shown markers, and the toes of the deepest holes. */
export function shownPlaces(shownSets: ShownSets, drawing: View['drawing']): LatLon[] {
  const holes = shownSets.hole.shownMarkers() as Hole[];
  const deepest = [...holes].sort((a, b) => (b.totalDepthM ?? 0) - (a.totalDepthM ?? 0));
  const toes = deepest.slice(0, drawing.hole.orientation ? MOST_FRAMED_TRACES : 0).flatMap((hole) => {
    const toe = planTraceOf(hole, shownSets.hole.reach.source)?.line.at(-1);
    return toe ? { lon: toe[0], lat: toe[1] } : [];
  });
  return [...shownSets.point.shownMarkers(), ...holes, ...toes];
}
