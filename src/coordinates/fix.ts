// When a GPS fix is good enough to take without asking. Accuracy is the horizontal radius, in metres.
import { fromMetres, type LengthUnit, wholeMm } from '@/util/units';

import type { LatLon } from './position';

export interface Fix extends LatLon {
  accuracyM: number;
  elevM: number | null;
  /** When it was measured, in milliseconds since 1970. */
  timeMs: number;
}

export const MAX_FIX_AGE_MS = 30_000;

type FixDoubt = 'inaccurate' | 'stale';

/** Why a fix needs confirming. Empty for one that is accepted as it is. */
export function fixDoubts(fix: Fix, thresholdM: number, nowMs: number): FixDoubt[] {
  const doubts: FixDoubt[] = [];
  if (wholeMm(fix.accuracyM) > wholeMm(thresholdM)) doubts.push('inaccurate');
  if (nowMs - fix.timeMs > MAX_FIX_AGE_MS) doubts.push('stale');
  return doubts;
}

/** "±4.2 m". Rounded up, so that a fix never looks better than it is. */
export function accuracyLabel(accuracyM: number, unit: LengthUnit): string {
  const tenths = Math.ceil(Math.round(fromMetres(accuracyM, unit) * 1000) / 100);
  return `±${(tenths / 10).toFixed(1)} ${unit}`;
}

/** "45 s" or "3 min". */
export function fixAgeLabel(fix: Fix, nowMs: number): string {
  const seconds = Math.ceil((nowMs - fix.timeMs) / 1000);
  return seconds < 120 ? `${seconds} s` : `${Math.floor(seconds / 60)} min`;
}
