// A hole is straight. Azimuth is clockwise from true north, and dip is negative downward.
import type { HoleFields } from '@/records/kinds/hole';
import { RADIANS_PER_DEGREE } from '@/util/arithmetic';
import { numberText } from '@/util/typedNumber';
import { fromMetres, lengthLabel, type LengthUnit } from '@/util/units';

type Drilling = Pick<HoleFields, 'azimuthDeg' | 'dipDeg' | 'totalDepthM'>;

interface ToeOffset {
  eastM: number;
  northM: number;
  /** Negative where the toe is lower than the collar. */
  upM: number;
}

/** From the collar to the end of the hole. Null where that is unknown; a vertical hole needs no azimuth. */
export function toeOffset(hole: Drilling): ToeOffset | null {
  const { azimuthDeg, dipDeg, totalDepthM } = hole;
  if (dipDeg === null || totalDepthM === null) return null;
  if (Math.abs(dipDeg) === 90) return { eastM: 0, northM: 0, upM: Math.sign(dipDeg) * totalDepthM };
  if (azimuthDeg === null) return null;
  const [azimuth, dip] = [azimuthDeg * RADIANS_PER_DEGREE, dipDeg * RADIANS_PER_DEGREE];
  const acrossM = totalDepthM * Math.cos(dip);
  return {
    eastM: acrossM * Math.sin(azimuth),
    northM: acrossM * Math.cos(azimuth),
    upM: totalDepthM * Math.sin(dip),
  };
}

/** "50.0 m east, 86.6 m lower" */
export function toeLabel({ eastM, northM, upM }: ToeOffset, unit: LengthUnit): string {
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

/** "090° · 60° down · 100.00 m", leaving out what is unknown. */
export function collarLabel({ azimuthDeg, dipDeg, totalDepthM }: Drilling, unit: LengthUnit): string {
  const parts: string[] = [];
  if (azimuthDeg !== null)
    parts.push(`${numberText(azimuthDeg, 1).replace(/^\d+/, (whole) => whole.padStart(3, '0'))}°`);
  if (dipDeg === 0) parts.push('level');
  else if (dipDeg !== null) parts.push(`${numberText(Math.abs(dipDeg), 1)}° ${dipDeg < 0 ? 'down' : 'up'}`);
  if (totalDepthM !== null) parts.push(lengthLabel(totalDepthM, unit));
  return parts.join(' · ');
}
