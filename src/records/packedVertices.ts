// A track's vertices as one text, a fifth of their size as objects, which is read only when they are
// needed. Each vertex is five whole numbers, each the step from the one before (from 0 for the first):
// latitude and longitude in 1e-8 degrees (about 1 mm), accuracy and elevation in millimetres, and time
// in milliseconds. An unknown elevation is null, and the next one steps from 0.
import type { Fix } from '@/coordinates/fix';
import { type LatLon, lonNear } from '@/coordinates/position';

import { NUMBERS_PER_VERTEX, type PackedVertices } from './kinds/track';

const PER_DEGREE = 1e8;
const PER_METRE = 1000;

export const NO_VERTICES: PackedVertices = { count: 0, bounds: null, last: null, steps: '' };

const ORIGIN: Fix = { lat: 0, lon: 0, accuracyM: 0, elevM: null, timeMs: 0 };

const step = (from: number, to: number, scale: number): number =>
  Math.round(to * scale) - Math.round(from * scale);

export function appendVertices(packed: PackedVertices, added: readonly Fix[]): PackedVertices {
  if (added.length === 0) return packed;
  let last = packed.last ?? ORIGIN;
  let [west, south, east, north] = packed.bounds ?? [added[0].lon, added[0].lat, added[0].lon, added[0].lat];
  const steps: (number | string)[] = packed.count > 0 ? [packed.steps] : [];
  for (const vertex of added) {
    steps.push(
      step(last.lat, vertex.lat, PER_DEGREE),
      step(last.lon, vertex.lon, PER_DEGREE),
      step(last.accuracyM, vertex.accuracyM, PER_METRE),
      vertex.elevM === null ? 'null' : step(last.elevM ?? 0, vertex.elevM, PER_METRE),
      Math.trunc(vertex.timeMs) - Math.trunc(last.timeMs),
    );
    const lon = lonNear(vertex.lon, west);
    west = Math.min(west, lon);
    east = Math.max(east, lon);
    south = Math.min(south, vertex.lat);
    north = Math.max(north, vertex.lat);
    last = vertex;
  }
  const { lat, lon, accuracyM, elevM, timeMs } = last;
  return {
    count: packed.count + added.length,
    bounds: [west, south, east, north],
    last: { lat, lon, accuracyM, elevM, timeMs },
    steps: steps.join(','),
  };
}

export function unpackVertices({ steps }: PackedVertices): Fix[] {
  const numbers: number[] = JSON.parse(`[${steps}]`);
  const vertices: Fix[] = [];
  let [lat, lon, accuracy, elevation, timeMs] = [0, 0, 0, 0, 0];
  for (let at = 0; at < numbers.length; at += NUMBERS_PER_VERTEX) {
    const climb: number | null = numbers[at + 3];
    elevation = climb === null ? 0 : elevation + climb;
    vertices.push({
      lat: (lat += numbers[at]) / PER_DEGREE,
      lon: (lon += numbers[at + 1]) / PER_DEGREE,
      accuracyM: (accuracy += numbers[at + 2]) / PER_METRE,
      elevM: climb === null ? null : elevation / PER_METRE,
      timeMs: (timeMs += numbers[at + 4]),
    });
  }
  return vertices;
}

/** Two opposite corners that frame the track, without unpacking it. None for an empty one. */
export function cornersOfTrack({ bounds }: PackedVertices): LatLon[] {
  if (!bounds) return [];
  const [west, south, east, north] = bounds;
  return [
    { lat: south, lon: lonNear(west, 0) },
    { lat: north, lon: lonNear(east, 0) },
  ];
}
