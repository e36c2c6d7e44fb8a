// Two ways to honour a layer's `draws` without sending its data again. In a browser, feature state
// is the quicker. On a phone each feature's state is a native call of its own, so one filter is.
import { type Expression, type MapLayer, MASK } from './description';

const OPACITIES: Record<MapLayer['type'], string[]> = {
  raster: [],
  fill: ['fill-opacity'],
  line: ['line-opacity'],
  circle: ['circle-opacity', 'circle-stroke-opacity'],
  symbol: ['icon-opacity', 'text-opacity'],
};

/**
 * The layer's paint, transparent for the features that it does not draw. A feature's state is `{ mask }`,
 * and one with none is drawn by the mask that it was sent with.
 */
export function paintByState({ type, paint = {}, draws }: MapLayer): Record<string, unknown> {
  if (!draws) return paint;
  const isDrawn = ['==', ['number', ['feature-state', 'mask'], ['get', 'mask']], MASK[draws]];
  const masked = OPACITIES[type].map((name) => [name, ['case', isDrawn, paint[name] ?? 1, 0]]);
  return { ...paint, ...Object.fromEntries(masked) };
}

/** The layer's filter, narrowed to the features that it draws. It lists those or the rest, whichever are fewer. */
export function filterByNumber({ filter, draws }: MapLayer, mask?: Uint8Array): Expression | undefined {
  if (!draws || !mask) return filter;
  const wanted = MASK[draws];
  const drawn: number[] = [];
  const left: number[] = [];
  for (let number = 0; number < mask.length; number++) (mask[number] === wanted ? drawn : left).push(number);
  const listsDrawn = drawn.length < left.length;
  const listed = listsDrawn ? drawn : left;
  // A match needs at least one label, and no feature is numbered -1.
  const side = ['match', ['get', 'n'], listed.length > 0 ? listed : [-1], listsDrawn, !listsDrawn];
  return filter ? ['all', filter, side] : side;
}
