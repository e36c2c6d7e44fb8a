// Labels and structure symbols, for the shown markers near the screen and no others. So a hidden marker's
// label takes no room, and the map lays out a screenful however large the project is.
// They have sources of their own: if the glyphs fail to load, the markers still show.
import type { Feature } from 'geojson';

import type { Hole } from '@/records/register';
import { RADIANS_PER_DEGREE } from '@/util/arithmetic';
import type { LengthUnit } from '@/util/units';
import type { ShownSets } from '@/visibility/shownSet';
import type { View } from '@/visibility/view';

import { type MapDescription, MASK, pointFeature, shapeSource } from '../description';
import { metresPerPx } from '../measures';
import { planTraceOf } from '../traces/planTrace';
import type { Traces } from '../traces/traceFeatures';
import { toScreen } from '../viewport';
import { LABEL_LAYERS, SYMBOL_LAYERS } from './annotationLayers';
import { labelTexts } from './labelText';
import { type AnnotatedArea, reachPxOf, spotsOf, thinned } from './spots';
import { structureFeatures } from './structureSymbols';
import { TextPlacer } from './textPlacer';

/** A shorter trace has no room for a word along it. */
const SHORTEST_WORDED_PX = 40;
/** So much of a trace is kept clear of labels. */
const TRACE_START_PX = 200;

interface Annotated {
  shownSets: ShownSets;
  drawing: View['drawing'];
  traces: Traces | null;
}

interface Annotations {
  /** Drawn under the markers. */
  symbols: MapDescription;
  labels: MapDescription;
}

function described(symbols: Feature[], texts: Feature[]): Annotations {
  return {
    symbols: { sources: [shapeSource('symbols', symbols)], layers: SYMBOL_LAYERS },
    labels: { sources: [shapeSource('labels', texts)], layers: LABEL_LAYERS },
  };
}

/** It has the layers all the same: on a phone, adding them later would make the markers flicker. */
export const NO_ANNOTATIONS = described([], []);

/** The stretches that are drawn in full, of the traces that may be on the screen. */
function traceValues({ parts, mask }: Traces, area: AnnotatedArea): Feature[] {
  const viewport = { ...area, bearingDeg: 0, width: 0, height: 0 };
  const [scaleM, reachPx] = [metresPerPx(area), reachPxOf(area)];
  return parts.flatMap(({ feature, hole, trace }, place) => {
    const tracePx = trace.reachM / scaleM;
    if (tracePx < SHORTEST_WORDED_PX || mask[place] !== MASK.full || !feature.properties!.text) return [];
    const { x, y } = toScreen(viewport, hole);
    if (Math.hypot(x, y) > reachPx + tracePx) return [];
    return { ...feature, properties: { ...feature.properties, role: 'trace' } };
  });
}

export function annotationsOf(
  { shownSets, drawing, traces }: Annotated,
  unit: LengthUnit,
  area: AnnotatedArea,
): Annotations {
  const { source } = shownSets.point.reach;
  const spots = { hole: spotsOf(shownSets.hole, area), point: spotsOf(shownSets.point, area) };
  const placer = new TextPlacer(spots.hole.concat(spots.point), area);

  for (const spot of traces ? thinned(spots.hole, () => true) : []) {
    const trace = planTraceOf(spot.marker as Hole, source);
    if (!trace) continue;
    const { eastM, northM } = trace.path.at(trace.endM / 2)!;
    const lengthPx = Math.min(trace.reachM / metresPerPx(area), TRACE_START_PX);
    placer.addStroke(spot, Math.atan2(eastM, northM) / RADIANS_PER_DEGREE - area.upDeg, lengthPx);
  }
  const symbols = drawing.point.orientation
    ? structureFeatures(source, spots.point, placer, area.upDeg, drawing.point.colorBy)
    : [];

  // Holes are few, so their labels are placed first.
  const labels = (['hole', 'point'] as const).flatMap((kind) => {
    const textAt = labelTexts(shownSets[kind], drawing[kind], unit);
    return thinned(spots[kind], ({ place }) => textAt(place) !== '').flatMap((spot) => {
      const text = textAt(spot.place);
      const placing = placer.placeLabel(spot, text);
      return placing
        ? pointFeature(spot.marker, { name: spot.marker.name, role: kind, text, ...placing })
        : [];
    });
  });

  return described(symbols, [...labels, ...symbols, ...(traces ? traceValues(traces, area) : [])]);
}
