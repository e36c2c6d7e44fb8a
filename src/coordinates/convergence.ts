// Convergence is the angle from true north to grid north, clockwise: true azimuth = grid azimuth + convergence.
import { RADIANS_PER_DEGREE } from '@/util/arithmetic';

import { toGrid } from './grid';
import type { LatLon } from './position';
import type { CoordinateSystem } from './system';

/** About 10 m: short enough for a meridian to be straight on the grid. */
const STEP_DEG = 1e-4;

/** On the grid that `toGrid` puts the place on. */
export function convergenceDeg(place: LatLon, system: CoordinateSystem): number {
  const here = toGrid(place, system);
  // Towards the equator, so as never to step over a pole.
  const sign = place.lat > 0 ? -1 : 1;
  const there = toGrid(
    { lat: place.lat + sign * STEP_DEG, lon: place.lon },
    { ...system, crs: system.crs === 'GK' ? 'GK' : 'UTM', zone: here.zone, hemisphere: here.hemisphere },
  );
  return (
    Math.atan2(sign * (here.easting - there.easting), sign * (there.northing - here.northing)) /
    RADIANS_PER_DEGREE
  );
}
