// A file's positions beside the project's own, in plan: x east and y south, at one scale.
import { courseBetween } from '@/coordinates/geodesic';
import { type LatLon, lonNear } from '@/coordinates/position';
import { RADIANS_PER_DEGREE } from '@/util/arithmetic';

export type Dot = [x: number, y: number];

interface PlacesPlot {
  file: Dot[];
  project: Dot[];
  /** A position in the thick of the file's. */
  middle: LatLon;
  /** Between the corners of the file's extent. */
  acrossM: number;
  /** From that middle to the nearest of the project's. Null where it has none. */
  fromProjectM: number | null;
}

const sorted = (values: number[]): Float64Array => Float64Array.from(values).sort();
const ends = (values: Float64Array): [number, number] => [values[0], values[values.length - 1]];

/** Dots are whole pixels of a frame of this size, each once. */
export function placesPlot(
  file: readonly LatLon[],
  project: readonly LatLon[],
  width: number,
  height: number,
): PlacesPlot {
  const lonOf = ({ lon }: LatLon): number => lonNear(lon, file[0].lon);
  const [lats, lons] = [sorted(file.map(({ lat }) => lat)), sorted(file.map(lonOf))];
  const middle = file.find(({ lat }) => lat === lats[lats.length >> 1])!;
  const shrink = Math.cos(middle.lat * RADIANS_PER_DEGREE);
  const flat = (place: LatLon): Dot => [(lonOf(place) - lonOf(middle)) * shrink, middle.lat - place.lat];

  const [ours, theirs] = [file.map(flat), project.map(flat)];
  const [[left, right], [top, bottom]] = [0, 1].map((axis) =>
    ends(sorted(ours.concat(theirs).map((dot) => dot[axis]))),
  );
  const scale = Math.min(width / (right - left || 1e-9), height / (bottom - top || 1e-9));
  const inFrame = (dots: Dot[]): Dot[] => {
    const pixels = dots.map(([x, y]): Dot => [
      Math.round(width / 2 + (x - (left + right) / 2) * scale),
      Math.round(height / 2 + (y - (top + bottom) / 2) * scale),
    ]);
    return [...new Map(pixels.map((dot) => [dot[0] * 1e4 + dot[1], dot])).values()];
  };
  const away = theirs.map(([x, y]) => x * x + y * y);
  const nearest = project[away.reduce((best, each, place) => (each < away[best] ? place : best), 0)];
  const [[south, north], [west, east]] = [ends(lats), ends(lons)];
  return {
    file: inFrame(ours),
    project: inFrame(theirs),
    middle,
    acrossM: courseBetween({ lat: south, lon: west }, { lat: north, lon: east }).distanceM,
    fromProjectM: nearest ? courseBetween(middle, nearest).distanceM : null,
  };
}
