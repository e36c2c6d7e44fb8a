// Distances and bearings on the WGS 84 ellipsoid. Bearings are clockwise from true north, in [0, 360).
import { Geodesic } from 'geographiclib-geodesic';

import type { LatLon } from './position';

interface Course {
  distanceM: number;
  /** At the start. Null where the two places are the same. */
  bearingDeg: number | null;
}

export function courseBetween(from: LatLon, to: LatLon): Course {
  const { s12, azi1 } = Geodesic.WGS84.Inverse(from.lat, from.lon, to.lat, to.lon);
  return { distanceM: s12!, bearingDeg: s12 === 0 ? null : (azi1! + 360) % 360 };
}

/** The longitude may pass 180, so that a line drawn to the place does not go round the world. */
export function placeAlong(from: LatLon, bearingDeg: number, distanceM: number): LatLon {
  const outputs = Geodesic.STANDARD | Geodesic.LONG_UNROLL;
  const { lat2, lon2 } = Geodesic.WGS84.Direct(from.lat, from.lon, bearingDeg, distanceM, outputs);
  return { lat: lat2!, lon: lon2! };
}
