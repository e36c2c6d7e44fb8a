// A season's tracks have a million vertices. The map is sent only the pieces that are near the screen,
// without the vertices that are too close together to be seen.
import type { Feature } from 'geojson';

import { mapColors } from '@/assets/theme';
import { type LatLon, lonNear } from '@/coordinates/position';
import { stretchesOf } from '@/geology/tracks/trackRules';
import type { PackedVertices } from '@/records/kinds/track';
import { unpackVertices } from '@/records/packedVertices';
import { RADIANS_PER_DEGREE } from '@/util/arithmetic';

import { type LonLat, type MapDescription, type MapLayer, shapeSource } from '../description';
import { type Viewport, worldWidth } from '../viewport';

const STEPS_PER_PIECE = 250;
const LEAST_STEP_PX = 1.5;

/** What is drawn of the tracks. Its sizes are degrees of longitude. */
export interface TrackArea extends LatLon {
  reachDeg: number;
  leastStepDeg: number;
}

export const EVERY_VERTEX: TrackArea = { lat: 0, lon: 0, reachDeg: Infinity, leastStepDeg: 0 };

/** It covers the screen at any bearing, and is the same until the map is moved or zoomed a good way. */
export function trackAreaOf({ centre, zoom, width, height }: Viewport): TrackArea {
  const pointDeg = 360 / worldWidth(Math.floor(zoom));
  const cellDeg = Math.max(1, Math.hypot(width, height) / 2) * pointDeg;
  const [lat, lon] = [centre.lat, centre.lon].map((degrees) => Math.round(degrees / cellDeg) * cellDeg);
  return { lat, lon, reachDeg: 2 * cellDeg, leastStepDeg: LEAST_STEP_PX * pointDeg };
}

type Bounds = NonNullable<PackedVertices['bounds']>;

function touches([west, south, east, north]: Bounds, { lat, lon, reachDeg }: TrackArea): boolean {
  const near = lonNear(lon, (west + east) / 2);
  return Math.max(west - near, near - east, south - lat, lat - north) <= reachDeg;
}

interface Piece {
  lons: Float64Array;
  lats: Float64Array;
  bounds: Bounds;
}

/** Longitudes run on past 180, so that a walk over the antimeridian does not go round the world. */
function pieceOf(places: readonly LatLon[]): Piece {
  const lons = places.map(({ lon }) => lonNear(lon, places[0].lon));
  const lats = places.map(({ lat }) => lat);
  return {
    lons: new Float64Array(lons),
    lats: new Float64Array(lats),
    bounds: [Math.min(...lons), Math.min(...lats), Math.max(...lons), Math.max(...lats)],
  };
}

const knownPieces = new WeakMap<PackedVertices, Piece[]>();

function piecesOf(vertices: PackedVertices): Piece[] {
  let pieces = knownPieces.get(vertices);
  if (pieces) return pieces;
  pieces = [];
  for (const stretch of stretchesOf(unpackVertices(vertices))) {
    for (let start = 0; start < stretch.length - 1; start += STEPS_PER_PIECE)
      pieces.push(pieceOf(stretch.slice(start, start + STEPS_PER_PIECE + 1)));
  }
  knownPieces.set(vertices, pieces);
  return pieces;
}

/** Keeps both ends, so that the pieces still join. */
function thinned({ lons, lats }: Piece, stepLon: number): LonLat[] {
  const stepLat = stepLon * Math.cos(lats[0] * RADIANS_PER_DEGREE);
  const end = lons.length - 1;
  let [lon, lat] = [lons[0], lats[0]];
  const line: LonLat[] = [[lon, lat]];
  // No calls in the test: it runs for every vertex of a season, without a JIT.
  for (let at = 1; at <= end; at++) {
    const east = lons[at] - lon;
    const north = lats[at] - lat;
    if (east < stepLon && -east < stepLon && north < stepLat && -north < stepLat && at < end) continue;
    line.push([(lon = lons[at]), (lat = lats[at])]);
  }
  return line;
}

/** One feature, or none. A track that lies outside the area is not even unpacked. */
export function trackLines(vertices: PackedVertices, area: TrackArea): Feature[] {
  if (!vertices.bounds || !touches(vertices.bounds, area)) return [];
  const coordinates = piecesOf(vertices)
    .filter(({ bounds }) => touches(bounds, area))
    .map((piece) => thinned(piece, area.leastStepDeg));
  if (coordinates.length === 0) return [];
  return [{ type: 'Feature', properties: {}, geometry: { type: 'MultiLineString', coordinates } }];
}

/** Thinner from far off, where many tracks would cover the ground. */
function stroke(source: string, part: string, color: string, widthPx: number): MapLayer {
  return {
    id: `${source}-${part}`,
    type: 'line',
    source,
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': color,
      'line-width': ['interpolate', ['linear'], ['zoom'], 10, widthPx / 4, 15, widthPx],
    },
  };
}

// A view would remove a layer that is a new object, and add it again.
const knownLayers = new Map<string, MapLayer[]>();

/** Cased lines, of one track or of several. */
export function trackMap(id: string, lines: Feature[]): MapDescription {
  const source = `track-${id}`;
  const layers = knownLayers.get(id) ?? [
    stroke(source, 'casing', mapColors.casing, 6),
    stroke(source, 'line', mapColors.track, 3),
  ];
  knownLayers.set(id, layers);
  return { sources: [shapeSource(source, lines)], layers };
}
