// XYZ tiles in Web Mercator. A box whose west is greater than its east crosses the antimeridian.
import { z } from 'zod';

import type { LatLon } from '@/coordinates/position';
import { clamp } from '@/util/arithmetic';

import { toPlace, toWorld, type Viewport, worldWidth, type XY } from '../viewport';

const longitude = z.number().min(-180).max(180);
const latitude = z.number().min(-90).max(90);
export const bboxSchema = z.tuple([longitude, latitude, longitude, latitude]);
export type Bbox = [west: number, south: number, east: number, north: number];

export interface TileArea {
  bbox: Bbox;
  minZoom: number;
  maxZoom: number;
}

export interface Tile extends XY {
  zoom: number;
}

/** One box, or one on each side of the antimeridian. */
export function sidesOf([west, south, east, north]: Bbox): Bbox[] {
  if (west <= east) return [[west, south, east, north]];
  return [
    [west, south, 180, north],
    [-180, south, east, north],
  ];
}

export function overlap(a: Bbox, b: Bbox): boolean {
  return sidesOf(a).some((p) =>
    sidesOf(b).some((q) => p[0] < q[2] && q[0] < p[2] && p[1] < q[3] && q[1] < p[3]),
  );
}

/** Clockwise from the north-west. Longitudes run on past 180. */
export function cornersOf([west, south, east, north]: Bbox): [LatLon, LatLon, LatLon, LatLon] {
  const right = east < west ? east + 360 : east;
  return [
    { lon: west, lat: north },
    { lon: right, lat: north },
    { lon: right, lat: south },
    { lon: west, lat: south },
  ];
}

/** The bounding box of two screen points on a north-up map. */
export function bboxBetween(viewport: Viewport, a: XY, b: XY): Bbox {
  const northWest = toPlace(viewport, { x: Math.min(a.x, b.x), y: Math.min(a.y, b.y) });
  const southEast = toPlace(viewport, { x: Math.max(a.x, b.x), y: Math.max(a.y, b.y) });
  const allRound = Math.abs(a.x - b.x) >= worldWidth(viewport.zoom);
  return [allRound ? -180 : northWest.lon, southEast.lat, allRound ? 180 : southEast.lon, northWest.lat];
}

function gridAt(bbox: Bbox, zoom: number): Record<'left' | 'top' | 'columns' | 'rows', number> {
  const side = 2 ** zoom;
  const [from, , to] = cornersOf(bbox).map(toWorld);
  const left = Math.floor(from.x * side);
  const top = clamp(Math.floor(from.y * side), 0, side - 1);
  const columns = clamp(Math.ceil(to.x * side) - left, 1, side);
  return { left, top, columns, rows: Math.max(1, Math.min(side, Math.ceil(to.y * side)) - top) };
}

export function tileCount({ bbox, minZoom, maxZoom }: TileArea): number {
  let count = 0;
  for (let zoom = minZoom; zoom <= maxZoom; zoom++) {
    const { columns, rows } = gridAt(bbox, zoom);
    count += columns * rows;
  }
  return count;
}

/** Coarsest first, so that an unfinished region already covers its whole area. */
export function* tilesOf({ bbox, minZoom, maxZoom }: TileArea): Generator<Tile> {
  for (let zoom = minZoom; zoom <= maxZoom; zoom++) {
    const { left, top, columns, rows } = gridAt(bbox, zoom);
    for (let x = left; x < left + columns; x++) {
      for (let y = top; y < top + rows; y++) yield { zoom, x: x % 2 ** zoom, y };
    }
  }
}
