import { mapColors } from '@/assets/theme';

import type { Expression, MapLayer } from '../description';
import { ICON_SHAPE_PX } from './artwork';

const GHOST_OPACITY = 0.28;
const COLOR = ['get', 'color'];
const SIZE = ['get', 'sizePx'];

/** Markers shrink a little from far off, where they would otherwise merge into one blot. */
function sized(share: number): Expression {
  return ['interpolate', ['linear'], ['zoom'], 10, ['*', SIZE, share * 0.6], 13, ['*', SIZE, share]];
}

export function traceLayers(source: string): MapLayer[] {
  const trace = {
    type: 'line',
    source,
    draws: 'shown',
    filter: ['==', ['get', 'shape'], 'trace'],
    layout: { 'line-cap': 'round' },
  } as const;
  return [
    { ...trace, id: `${source}-trace-casings`, paint: { 'line-color': mapColors.casing, 'line-width': 4.5 } },
    { ...trace, id: `${source}-traces`, paint: { 'line-color': COLOR, 'line-width': 2 } },
  ];
}

/**
 * Circles have a layer of their own, as they cost far less to draw than icons. Neither drops overlapping
 * markers.
 */
export function markerLayers(source: string, draws: 'shown' | 'hidden'): MapLayer[] {
  const id = `${source}-${draws === 'shown' ? 'markers' : 'ghosts'}`;
  const opacity = draws === 'shown' ? 1 : GHOST_OPACITY;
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
        'circle-stroke-color': mapColors.casing,
        'circle-stroke-width': ['interpolate', ['linear'], ['zoom'], 10, 1, 13, 1.5],
        'circle-stroke-opacity': opacity,
      },
    },
    {
      id: `${id}-angular`,
      type: 'symbol',
      source,
      draws,
      filter: ['match', ['get', 'shape'], ['circle', 'trace'], false, true],
      layout: {
        'icon-image': ['get', 'shape'],
        'icon-size': sized(1 / ICON_SHAPE_PX),
        'icon-allow-overlap': true,
        'icon-ignore-placement': true,
      },
      paint: {
        'icon-color': COLOR,
        'icon-opacity': opacity,
        'icon-halo-color': mapColors.casing,
        'icon-halo-width': sized(0.09),
      },
    },
  ];
}
