import { mapColors } from '@/assets/theme';
import { MARKER_KINDS } from '@/visibility/view';

import { MAP_FONT, SYMBOL_ICON_SIZE } from '../artwork';
import type { MapLayer } from '../description';
import { FIGURE_SIZE_PX, LABEL_SIZE_PX } from './textPlacer';

const TEXT = {
  'text-field': ['get', 'text'],
  'text-font': [MAP_FONT],
  'text-padding': 0,
  'text-max-width': 99,
};
const PLACED = {
  ...TEXT,
  'text-anchor': ['get', 'anchor'],
  'text-offset': ['array', 'number', 2, ['get', 'offset']],
};
const HALO = { 'text-halo-color': mapColors.casing, 'text-halo-width': 1.6 };

export const SYMBOL_LAYERS: MapLayer[] = [
  {
    id: 'symbols',
    type: 'symbol',
    source: 'symbols',
    layout: {
      'icon-image': ['get', 'icon'],
      'icon-size': ['*', ['get', 'scale'], SYMBOL_ICON_SIZE],
      'icon-rotate': ['get', 'directionDeg'],
      'icon-rotation-alignment': 'map',
      'icon-allow-overlap': true,
      'icon-ignore-placement': true,
    },
    paint: { 'icon-color': ['get', 'color'], 'icon-halo-color': mapColors.casing, 'icon-halo-width': 1.2 },
  },
];

/** Where texts collide, as they may while the map is zoomed, the upper layer wins. */
export const LABEL_LAYERS: MapLayer[] = [
  {
    id: 'trace-values',
    type: 'symbol',
    source: 'labels',
    filter: ['==', ['get', 'role'], 'trace'],
    // The map leaves out a text that is longer than its stretch.
    layout: {
      ...TEXT,
      'symbol-placement': 'line-center',
      'text-size': 11,
      'text-padding': 6,
      'text-offset': [0, 1],
    },
    paint: { ...HALO, 'text-color': mapColors.label },
  },
  {
    id: 'figures',
    type: 'symbol',
    source: 'labels',
    filter: ['==', ['get', 'role'], 'figure'],
    layout: { ...PLACED, 'text-size': FIGURE_SIZE_PX, 'text-allow-overlap': true },
    paint: { ...HALO, 'text-color': ['get', 'color'] },
  },
  ...MARKER_KINDS.map((kind): MapLayer => ({
    id: `${kind}-labels`,
    type: 'symbol',
    source: 'labels',
    filter: ['==', ['get', 'role'], kind],
    layout: { ...PLACED, 'text-size': LABEL_SIZE_PX },
    paint: { ...HALO, 'text-color': mapColors.label },
  })),
];
