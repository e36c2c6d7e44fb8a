import type { Feature } from 'geojson';

import { mapColors } from '@/assets/theme';

import {
  lonLat,
  type MapDescription,
  type MapLayer,
  NOTHING,
  shapeSource,
  type TileSource,
} from '../description';
import { ATTRIBUTION } from '../overlays';
import type { Region } from './region';
import { type Bbox, cornersOf, sidesOf, tileCount } from './tiles';

/** Changes when the map should look again for tiles that were not there. */
function revisionOf({ id, stored }: Region): string {
  return `region-${id}-${stored}`;
}

/** Tiles come coarsest first, so 15.5 stands for all of zoom 15 and half of zoom 16. */
function storedZoomOf({ bbox, minZoom, maxZoom, stored }: Region): number {
  let left = stored;
  for (let zoom = minZoom; zoom <= maxZoom; zoom++) {
    const count = tileCount({ bbox, minZoom: zoom, maxZoom: zoom });
    if (left < count) return zoom - 1 + left / count;
    left -= count;
  }
  return maxZoom;
}

export function regionMap(region: Region, template: string): MapDescription {
  const sources = sidesOf(region.bbox).map((bounds, side): TileSource => ({
    id: `${revisionOf(region)}-${side}`,
    type: 'raster',
    tiles: [template],
    tileSize: 256,
    minzoom: region.minZoom,
    maxzoom: region.maxZoom,
    bounds,
    attribution: ATTRIBUTION,
  }));
  return {
    sources,
    layers: sources.map(({ id }) => ({ id, type: 'raster', source: id })),
    storedZoom: storedZoomOf(region),
  };
}

/** A region stays as last drawn while its tiles are arriving, as each change would reload the online imagery. */
export function regionMaps(
  templateOf: (id: string) => string,
): (region: Region, arriving: boolean) => MapDescription {
  const drawn = new Map<string, { stored: number; description: MapDescription }>();
  return (region, arriving) => {
    const { id, stored } = region;
    const last = drawn.get(id);
    if (last && (arriving || last.stored === stored)) return last.description;
    const description = stored === 0 ? NOTHING : regionMap(region, templateOf(id));
    drawn.set(id, { stored, description });
    return description;
  };
}

function outlineFeature(bbox: Bbox): Feature {
  const corners = cornersOf(bbox).map(lonLat);
  return {
    type: 'Feature',
    properties: {},
    geometry: { type: 'LineString', coordinates: [...corners, corners[0]] },
  };
}

function outliner(id: string, color: string, widthPx: number): (boxes: readonly Bbox[]) => MapDescription {
  const layers: MapLayer[] = [
    {
      id: `${id}-casing`,
      type: 'line',
      source: id,
      paint: { 'line-color': mapColors.casing, 'line-width': widthPx + 2.5 },
    },
    { id, type: 'line', source: id, paint: { 'line-color': color, 'line-width': widthPx } },
  ];
  return (boxes) => ({ sources: [shapeSource(id, boxes.map(outlineFeature))], layers });
}

export const chosenOutline = outliner('rectangle', mapColors.selection, 2.5);
/** While there is a network, stored imagery looks like the rest. */
export const regionOutlines = outliner('regions', mapColors.label, 2);
