import { mapColors } from '@/assets/theme';

import { lonLat, type MapDescription, shapeSource, stacked } from '../description';
import { ATTRIBUTION } from '../overlays';
import type { Region } from './region';
import { type Bbox, cornersOf, sidesOf } from './tiles';

/** Changes when the map should look again for tiles that were not there: each time their number doubles, and at a stop. */
export function editionOf({ id, status, stored }: Region): string {
  return `region-${id}-${status === 'downloading' ? `part${Math.floor(Math.log2(stored + 1))}` : stored}`;
}

export function regionMap(region: Region, template: string): MapDescription {
  const { bbox, minZoom: minzoom, maxZoom: maxzoom } = region;
  return stacked(
    sidesOf(bbox).map((bounds, side): MapDescription => {
      const id = `${editionOf(region)}-${side}`;
      return {
        sources: [
          {
            id,
            type: 'raster',
            tiles: [template],
            tileSize: 256,
            minzoom,
            maxzoom,
            bounds,
            attribution: ATTRIBUTION,
          },
        ],
        layers: [{ id, type: 'raster', source: id }],
      };
    }),
  );
}

export function rectangleMap(bbox: Bbox): MapDescription {
  const corners = cornersOf(bbox).map(lonLat);
  const id = 'rectangle';
  return {
    sources: [
      shapeSource(id, [
        {
          type: 'Feature',
          properties: {},
          geometry: { type: 'LineString', coordinates: [...corners, corners[0]] },
        },
      ]),
    ],
    layers: [
      {
        id: `${id}-casing`,
        type: 'line',
        source: id,
        paint: { 'line-color': mapColors.casing, 'line-width': 5 },
      },
      { id, type: 'line', source: id, paint: { 'line-color': mapColors.selection, 'line-width': 2.5 } },
    ],
  };
}
