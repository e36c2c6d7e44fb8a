// Distances and bearings on the WGS 84 ellipsoid. Bearings are clockwise from true north, in [0, 360).
import { Geodesic } from 'geographiclib-geodesic';

import type { LatLon } from './position';

export interface Course {
  distanceM: number;
  /** At the start. Null where the two places are the same. */
  bearingDeg: number | null;
}

export function courseBetween(from: LatLon, to: LatLon): Course {
  const { s12, azi1 } = Geodesic.WGS84.Inverse(from.lat, from.lon, to.lat, to.lon);
  return { distanceM: s12!, bearingDeg: s12 === 0 ? null : (azi1! + 360) % 360 };
}
