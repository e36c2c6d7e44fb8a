// A part's vertices as the user sees them: a ring's repeated last vertex is not one of them.
import type { LatLon } from '@/coordinates/position';

import type { Part, Picture, ShapeFields, Vertex } from './layer';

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

export const LEAST_VERTICES = { Point: 1, LineString: 2, Polygon: 3 } as const;

export function placesOf(shapes: readonly ShapeFields[], pictures: readonly Picture[]): LatLon[] {
  const vertices = shapes.flatMap(({ parts }) => parts.flatMap(pathsOf).flat());
  return [...vertices, ...pictures.flatMap(({ corners }) => corners)].map(placeOf);
}

export type ShapeStyle = Pick<ShapeFields, 'color' | 'widthPx' | 'fillColor' | 'fillOpacity'>;

export const PLAIN_STYLE: ShapeStyle = {
  color: '#FF7A1A',
  widthPx: 2,
  fillColor: '#FF7A1A',
  fillOpacity: 0.2,
};
