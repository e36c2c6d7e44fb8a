import { toGrid } from './grid';
import type { LatLon } from './position';
import { type CoordinateSystem, HEMISPHERE_LABELS } from './system';

/** Fixed decimals, without the minus that toFixed leaves on a value that rounds to zero. */
function fixed(value: number, decimals: number): string {
  return Number(value.toFixed(decimals)).toFixed(decimals);
}

/** A position on one line, to about a metre unless `decimals` asks for parts of one. */
export function positionLabel(place: LatLon, system: CoordinateSystem, decimals = 0): string {
  if (system.crs === 'WGS84') return `${fixed(place.lat, decimals + 5)}, ${fixed(place.lon, decimals + 5)}`;
  const { easting, northing, zone, hemisphere } = toGrid(place, system);
  const [east, north] = [fixed(easting, decimals), fixed(northing, decimals)];
  return hemisphere
    ? `${zone} ${HEMISPHERE_LABELS[hemisphere]}, E ${east}, N ${north}`
    : `X ${north}, Y ${east}`;
}
