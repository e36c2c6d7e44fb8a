// Web Mercator, seen from straight above. World units run from 0 to 1, x east and y south; the world
// is 512 screen points wide at zoom 0. Screen points count from the map's top left corner.
import type { LatLon } from '@/coordinates/position';
import { RADIANS_PER_DEGREE, clamp } from '@/util/arithmetic';

export interface XY {
  x: number;
  y: number;
}

export interface Camera {
  centre: LatLon;
  zoom: number;
  /** The direction that is up, clockwise from true north. */
  bearingDeg: number;
}

export interface MapSize {
  width: number;
  height: number;
}

export type Viewport = Camera & MapSize;
export type CameraGoal = Pick<Camera, 'centre' | 'zoom'>;

interface Margins {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export const MAX_ZOOM = 21;
/** A few hundred metres across a phone. */
export const OUTCROP_ZOOM = 16;
const MAX_LATITUDE = 85.051129;

export function worldWidth(zoom: number): number {
  return 512 * 2 ** zoom;
}

export function toWorld({ lat, lon }: LatLon): XY {
  const sine = Math.sin(clamp(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS_PER_DEGREE);
  return { x: lon / 360 + 0.5, y: 0.5 - Math.atanh(sine) / (2 * Math.PI) };
}

function fromWorld({ x, y }: XY): LatLon {
  const lat = Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE;
  return { lat, lon: (x - Math.floor(x) - 0.5) * 360 };
}

export function turned({ x, y }: XY, clockwiseDeg: number): XY {
  const [sine, cosine] = [Math.sin, Math.cos].map((of) => of(clockwiseDeg * RADIANS_PER_DEGREE));
  return { x: x * cosine - y * sine, y: x * sine + y * cosine };
}

/** Takes the copy of the world that is nearest the centre. */
export function toScreen(viewport: Viewport, place: LatLon): XY {
  const [world, centre, scale] = [toWorld(place), toWorld(viewport.centre), worldWidth(viewport.zoom)];
  const east = world.x - centre.x;
  const offset = { x: (east - Math.round(east)) * scale, y: (world.y - centre.y) * scale };
  const { x, y } = turned(offset, -viewport.bearingDeg);
  return { x: x + viewport.width / 2, y: y + viewport.height / 2 };
}

export function toPlace(viewport: Viewport, at: XY): LatLon {
  const [centre, scale] = [toWorld(viewport.centre), worldWidth(viewport.zoom)];
  const { x, y } = turned(
    { x: at.x - viewport.width / 2, y: at.y - viewport.height / 2 },
    viewport.bearingDeg,
  );
  return fromWorld({ x: centre.x + x / scale, y: centre.y + y / scale });
}

/** True where only the bearing differs, as far as the eye can tell. */
export function sameCentreAndZoom(a: Camera, b: Camera): boolean {
  const { x, y } = toScreen({ ...a, width: 0, height: 0 }, b.centre);
  return Math.hypot(x, y) < 0.05 && Math.abs(a.zoom - b.zoom) < 1e-4;
}

/** The short way round, clockwise positive. */
export function turnBetweenDeg(fromDeg: number, toDeg: number): number {
  return toDeg - fromDeg - 360 * Math.round((toDeg - fromDeg) / 360);
}

/** The camera that puts a place at a point of the screen. */
export function cameraWith(viewport: Viewport, place: LatLon, at: XY): CameraGoal {
  const opposite = { x: viewport.width - at.x, y: viewport.height - at.y };
  return { centre: toPlace({ ...viewport, centre: place }, opposite), zoom: viewport.zoom };
}

/** The camera that shows every place inside the margins, the short way round the world. */
export function cameraFitting(viewport: Viewport, places: readonly LatLon[], margins: Margins): CameraGoal {
  const worlds = places.map(toWorld);
  const xs = Float64Array.from(worlds, ({ x }) => x).sort();
  // The box starts east of the widest gap in longitude between the places.
  let [west, widestGap] = [xs[0], xs[0] + 1 - xs[xs.length - 1]];
  for (let index = 1; index < xs.length; index++) {
    if (xs[index] - xs[index - 1] > widestGap) [west, widestGap] = [xs[index], xs[index] - xs[index - 1]];
  }
  const north = worlds.reduce((least, { y }) => Math.min(least, y), 1);
  const south = worlds.reduce((most, { y }) => Math.max(most, y), 0);
  const span = { x: Math.max(0, 1 - widestGap), y: south - north };
  const diagonals = [span, { x: span.x, y: -span.y }].map((side) => turned(side, -viewport.bearingDeg));

  const width = Math.max(1, viewport.width - margins.left - margins.right);
  const height = Math.max(1, viewport.height - margins.top - margins.bottom);
  const scale = Math.min(...diagonals.flatMap(({ x, y }) => [width / Math.abs(x), height / Math.abs(y)]));
  const zoom = clamp(Math.log2(scale / worldWidth(0)), 0, OUTCROP_ZOOM + 1);
  const middle = fromWorld({ x: west + span.x / 2, y: north + span.y / 2 });
  return cameraWith({ ...viewport, zoom }, middle, {
    x: margins.left + width / 2,
    y: margins.top + height / 2,
  });
}
