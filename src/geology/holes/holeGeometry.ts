// Where a hole ends, and its direction in words. Azimuth is clockwise from true north, and dip is negative
// downward.
import { numberText } from '@/util/typedNumber';
import { fromMetres, lengthLabel, type LengthUnit } from '@/util/units';
import { type Drilling, HolePath, type Offset, type Station } from './holePath';

/** From the collar to the end of the hole, along its survey. Null where that is unknown. */
export function toeOffset(hole: Drilling, survey: readonly Station[] = []): Offset | null {
  return hole.totalDepthM === null ? null : new HolePath(hole, survey).at(hole.totalDepthM);
}

/** "50.0 m east, 86.6 m lower" */
export function toeLabel({ eastM, northM, upM }: Offset, unit: LengthUnit): string {
  const part = (offsetM: number, positive: string, negative: string): string[] => {
    const distance = Math.abs(fromMetres(offsetM, unit)).toFixed(1);
    return distance === '0.0' ? [] : [`${distance} ${unit} ${offsetM > 0 ? positive : negative}`];
  };
  return [
    ...part(eastM, 'east', 'west'),
    ...part(northM, 'north', 'south'),
    ...part(upM, 'higher', 'lower'),
  ].join(', ');
}

/** "090°", or null where it is unknown. */
export function azimuthLabel(azimuthDeg: number | null): string | null {
  if (azimuthDeg === null) return null;
  return `${numberText(azimuthDeg, 1).replace(/^\d+/, (whole) => whole.padStart(3, '0'))}°`;
}

/** "60° down", or null where it is unknown. */
export function dipLabel(dipDeg: number | null): string | null {
  if (dipDeg === null) return null;
  return dipDeg === 0 ? 'level' : `${numberText(Math.abs(dipDeg), 1)}° ${dipDeg < 0 ? 'down' : 'up'}`;
}

/** "090° · 60° down · 100.00 m", leaving out what is unknown. */
export function collarLabel({ azimuthDeg, dipDeg, totalDepthM }: Drilling, unit: LengthUnit): string {
  const depth = totalDepthM === null ? null : lengthLabel(totalDepthM, unit);
  return [azimuthLabel(azimuthDeg), dipLabel(dipDeg), depth].filter(Boolean).join(' · ');
}
