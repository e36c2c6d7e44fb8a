// Past its closest zoom a region's tiles are stretched, and would blur whatever sharper lies beneath.
import type { MapDescription } from '../description';
import type { OnlineImagery } from '../overlays';
import { MAX_TILE_ZOOM } from './region';

function isSharper(a: MapDescription | undefined, b: MapDescription): boolean {
  return a?.storedZoom !== undefined && b.storedZoom !== undefined && a.storedZoom > b.storedZoom;
}

/**
 * The layers, lowest first, with neighbouring regions in order of sharpness. The online imagery is split
 * by zoom among the regions at the bottom, so that neither it nor they ever cover sharper tiles.
 */
export function sharpestOnTop(layers: readonly MapDescription[], online: OnlineImagery): MapDescription[] {
  const sorted: MapDescription[] = [];
  for (const layer of layers.filter(({ sources }) => sources.length > 0)) {
    let place = sorted.length;
    while (isSharper(sorted[place - 1], layer)) place--;
    sorted.splice(place, 0, layer);
  }

  const ground: MapDescription[] = [];
  let nextZoom = 0;
  function addOnlineUpTo(zoom: number): void {
    if (zoom >= nextZoom) ground.push(online(nextZoom, zoom));
    nextZoom = zoom + 1;
  }
  while (sorted[0]?.storedZoom !== undefined) {
    addOnlineUpTo(Math.floor(sorted[0].storedZoom));
    ground.push(sorted.shift()!);
  }
  addOnlineUpTo(MAX_TILE_ZOOM);
  return ground.concat(sorted);
}
