import { isDark } from '@/assets/inks';
import { mapColors, valueColors } from '@/assets/theme';
import type { MarkerStyleFields } from '@/records/kinds/markerStyle';

import { ICON_SHAPE_PX } from '../artwork';
import type { Expression, MapLayer } from '../description';

const GHOST_OPACITY = 0.28;
const COLOR = ['get', 'color'];
const SIZE = ['get', 'sizePx'];
const CASING = ['match', COLOR, Object.values(valueColors).filter(isDark), mapColors.label, mapColors.casing];

/** To the outside of its casing, which ticks, labels and rings must clear. Corners reach a little further. */
export function markerRadiusPx({ shape, sizePx }: Pick<MarkerStyleFields, 'shape' | 'sizePx'>): number {
  return sizePx * (shape === 'circle' ? 0.45 : 0.55) + 1.5;
}

/** Markers shrink a little from far off, where they would otherwise merge into one blot. */
function sized(share: number): Expression {
  return ['interpolate', ['linear'], ['zoom'], 10, ['*', SIZE, share * 0.6], 13, ['*', SIZE, share]];
}

/**
 * Circles have a layer of their own, as they cost far less to draw than icons. Neither drops overlapping
 * markers.
 */
export function markerLayers(source: string, draws: 'full' | 'faint'): MapLayer[] {
  const id = `${source}-${draws === 'full' ? 'markers' : 'ghosts'}`;
  const opacity = draws === 'full' ? 1 : GHOST_OPACITY;
  return [
    {
      id: `${id}-round`,
      type: 'circle',
      source,
      draws,
      filter: ['==', ['get', 'shape'], 'circle'],
      paint: {
        'circle-color': COLOR,
        'circle-radius': sized(0.45),
        'circle-opacity': opacity,
        'circle-stroke-color': CASING,
        'circle-stroke-width': ['interpolate', ['linear'], ['zoom'], 10, 1, 13, 1.5],
        'circle-stroke-opacity': opacity,
      },
    },
    {
      id: `${id}-angular`,
      type: 'symbol',
      source,
      draws,
      filter: ['!=', ['get', 'shape'], 'circle'],
      layout: {
        'icon-image': ['get', 'shape'],
        'icon-size': sized(1 / ICON_SHAPE_PX),
        'icon-allow-overlap': true,
        'icon-ignore-placement': true,
      },
      paint: {
        'icon-color': COLOR,
        'icon-opacity': opacity,
        'icon-halo-color': CASING,
        'icon-halo-width': sized(0.09),
      },
    },
  ];
}
