// A part's vertices as the user sees them: a ring's repeated last vertex is not one of them.
import type { LatLon } from '@/coordinates/position';

import type { Part, Picture, ShapeFields, Vertex } from '@/records/kinds/layer';

export function placeOf([lon, lat]: readonly number[]): LatLon {
  return { lat, lon };
}

export function pathsOf(part: Part): Vertex[][] {
  if (part.type === 'Point') return [[part.coordinates]];
  return part.type === 'LineString' ? [part.coordinates] : part.coordinates.map((ring) => ring.slice(0, -1));
}

export function partFrom(type: Part['type'], paths: readonly Vertex[][]): Part {
  if (type === 'Point') return { type, coordinates: paths[0][0] };
  if (type === 'LineString') return { type, coordinates: paths[0] };
  return { type, coordinates: paths.map((ring) => [...ring, ring[0]]) };
}

export function vertexCount(parts: readonly Part[]): number {
  return parts.reduce((sum, part) => pathsOf(part).reduce((count, path) => count + path.length, sum), 0);
}

export const LEAST_VERTICES = { Point: 1, LineString: 2, Polygon: 3 } as const;

/** South-west and north-east; for a point, itself. */
export function cornersAround(part: Part): Vertex[] {
  if (part.type === 'Point') return [part.coordinates];
  const path = part.type === 'LineString' ? part.coordinates : (part.coordinates[0] ?? []);
  if (path.length === 0) return [];
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (let index = 0; index < path.length; index++) {
    const lon = path[index][0];
    const lat = path[index][1];
    if (lon < west) west = lon;
    if (lon > east) east = lon;
    if (lat < south) south = lat;
    if (lat > north) north = lat;
  }
  return [
    [west, south],
    [east, north],
  ];
}

/** Enough places to frame them all: two corners of each part, and not its many vertices. */
export function placesOf(shapes: readonly ShapeFields[], pictures: readonly Picture[]): LatLon[] {
  const corners = shapes.flatMap(({ parts }) => parts.flatMap(cornersAround));
  return [...corners, ...pictures.flatMap((picture) => picture.corners)].map(placeOf);
}

export type ShapeStyle = Pick<ShapeFields, 'color' | 'widthPx' | 'fillColor' | 'fillOpacity'>;

export const PLAIN_STYLE: ShapeStyle = {
  color: '#FF7A1A',
  widthPx: 2,
  fillColor: '#FF7A1A',
  fillOpacity: 0.2,
};
