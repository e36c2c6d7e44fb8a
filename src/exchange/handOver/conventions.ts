import { convergenceDeg } from '@/coordinates/convergence';
import type { LatLon } from '@/coordinates/position';
import { type CoordinateSystem, systemLabel } from '@/coordinates/system';
import { numberText } from '@/util/typedNumber';

export function gridNote(system: CoordinateSystem): string {
  const zone = system.zone === null ? ', each row in the zone given beside it' : '';
  if (system.crs !== 'GK') return `${systemLabel({ ...system, crs: 'UTM' })} on WGS 84${zone}.`;
  const shift = Object.entries(system.pulkovoShift).map(([name, value]) => `${name} ${value}`);
  return `${systemLabel(system)} on Pulkovo 1942 (Krasovsky, 6° zones)${zone}. The easting starts with its zone. Datum shift: ${shift.join(', ')}.`;
}

/** How the survey table's grid azimuths stand to its true ones. Nothing where there are no holes. */
export function convergenceNote(collars: readonly LatLon[], system: CoordinateSystem): string[] {
  if (collars.length === 0) return [];
  const angles = collars.map((collar) => convergenceDeg(collar, system)).sort((a, b) => a - b);
  const range = new Set([angles[0], angles.at(-1)!].map((angle) => `${numberText(angle, 2)}°`));
  return [
    `azimuth_grid: the true azimuth less the grid convergence at the collar, which is ${[...range].join(' to ')}.`,
    'east_m, north_m, up_m: a station’s offset from its collar, along true east and north, by minimum curvature.',
  ];
}

export const CONVENTIONS = [
  'Lengths and depths are in metres, unless a column says otherwise. Depths are measured along the hole.',
  'Angles are in degrees. Azimuths and dip directions are clockwise from true north.',
  'A hole’s dip is negative downward. A structure’s dip is 0 to 90, and its strike follows the right-hand rule.',
  'Alpha is the angle to the core axis. Beta is clockwise, looking down the hole, from the orientation line to the down-hole end of the ellipse.',
  'TCR, SCR and RQD are percentages of the run’s length, capped at 100. RQD counts pieces of 10 cm or more.',
  'A blank or a dash means not measured, and is not zero.',
];
