// Two ways to honour a layer's `draws` without sending its data again. In a browser, feature state
// is the quicker. On a phone each feature's state is a native call of its own, so one filter is.
import type { Expression, MapLayer } from '../description';

const OPACITIES: Record<MapLayer['type'], string[]> = {
  raster: [],
  fill: ['fill-opacity'],
  line: ['line-opacity'],
  circle: ['circle-opacity', 'circle-stroke-opacity'],
  symbol: ['icon-opacity', 'text-opacity'],
};

/** The layer's paint, transparent for the features that it does not draw. A feature's state is `{ hidden }`. */
export function paintByState({ type, paint = {}, draws }: MapLayer): Record<string, unknown> {
  if (!draws) return paint;
  const isHidden = ['boolean', ['feature-state', 'hidden'], false];
  const masked = OPACITIES[type].map((name) => {
    const opacity = paint[name] ?? 1;
    return [name, draws === 'shown' ? ['case', isHidden, 0, opacity] : ['case', isHidden, opacity, 0]];
  });
  return { ...paint, ...Object.fromEntries(masked) };
}

/**
 * The layer's filter, narrowed to the features that it draws. It lists the shown or the hidden, whichever
 * are fewer.
 */
export function filterByNumber({ filter, draws }: MapLayer, shown?: Uint8Array): Expression | undefined {
  if (!draws || !shown) return filter;
  const wanted = draws === 'shown' ? 1 : 0;
  const drawn: number[] = [];
  const left: number[] = [];
  for (let number = 0; number < shown.length; number++)
    (shown[number] === wanted ? drawn : left).push(number);
  const listsDrawn = drawn.length < left.length;
  const listed = listsDrawn ? drawn : left;
  // A match needs at least one label, and no feature is numbered -1.
  const side = ['match', ['get', 'n'], listed.length > 0 ? listed : [-1], listsDrawn, !listsDrawn];
  return filter ? ['all', filter, side] : side;
}
