import { mapColors } from '@/assets/theme';

import type { Expression, MapLayer } from '../description';

const WIDTH = ['get', 'widthPx'];
const FAINT = { widthPx: 2, opacity: 0.6, casingOpacity: 0.35 };

/** Like markers, traces shrink from far off. */
function wide(extraPx: number): Expression {
  const full = ['+', WIDTH, extraPx];
  return ['interpolate', ['linear'], ['zoom'], 10, ['*', full, 0.5], 14, full];
}

/** Lowest first. A faint stretch is thin as well, and so differs by more than its colour. */
export function traceLayers(sources: readonly string[]): MapLayer[] {
  const layers = (name: string, draws: MapLayer['draws'], paint: MapLayer['paint']): MapLayer[] =>
    sources.map((source) => ({ id: `${source}-${name}`, type: 'line', source, draws, paint }));
  const [casing, color] = [{ 'line-color': mapColors.casing }, { 'line-color': ['get', 'color'] }];
  return [
    ...layers('faint-casings', 'faint', {
      ...casing,
      'line-width': FAINT.widthPx + 1.5,
      'line-opacity': FAINT.casingOpacity,
    }),
    ...layers('faint-lines', 'faint', {
      ...color,
      'line-width': FAINT.widthPx,
      'line-opacity': FAINT.opacity,
    }),
    ...layers('full-casings', 'full', { ...casing, 'line-width': wide(2.5) }),
    ...layers('full-lines', 'full', { ...color, 'line-width': wide(0) }),
  ];
}
