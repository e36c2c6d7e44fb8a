// A hole is straight. Azimuth is clockwise from true north, and dip is negative downward.
import type { HoleFields } from './hole';

export interface ToeOffset {
  eastM: number;
  northM: number;
  /** Negative where the toe is lower than the collar. */
  upM: number;
}

/** From the collar to the end of the hole. Null where that is unknown; a vertical hole needs no azimuth. */
export function toeOffset(hole: Pick<HoleFields, 'azimuthDeg' | 'dipDeg' | 'totalDepthM'>): ToeOffset | null {
  const { azimuthDeg, dipDeg, totalDepthM } = hole;
  if (dipDeg === null || totalDepthM === null) return null;
  if (Math.abs(dipDeg) === 90) return { eastM: 0, northM: 0, upM: Math.sign(dipDeg) * totalDepthM };
  if (azimuthDeg === null) return null;
  const [azimuth, dip] = [(azimuthDeg * Math.PI) / 180, (dipDeg * Math.PI) / 180];
  const acrossM = totalDepthM * Math.cos(dip);
  return {
    eastM: acrossM * Math.sin(azimuth),
    northM: acrossM * Math.cos(azimuth),
    upM: totalDepthM * Math.sin(dip),
  };
}
