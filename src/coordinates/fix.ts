// When a GPS fix is good enough to take without asking. Accuracy is the horizontal radius, in metres.
import { fromMetres, type LengthUnit, wholeMm } from '@/util/units';

import { courseBetween } from './geodesic';
import type { LatLon } from './position';

export interface Fix extends LatLon {
  accuracyM: number;
  elevM: number | null;
  /** When it was measured, in milliseconds since 1970. */
  timeMs: number;
}

export const MAX_FIX_AGE_MS = 30_000;

/** A receiver reports about once a second, so a fix older than this is not where the phone is now. */
export const LIVE_FIX_AGE_MS = 5000;

type FixDoubt = 'inaccurate' | 'stale';

/** Why a fix needs confirming. Empty for one that is accepted as it is. */
export function fixDoubts(fix: Fix, thresholdM: number, nowMs: number): FixDoubt[] {
  const doubts: FixDoubt[] = [];
  if (wholeMm(fix.accuracyM) > wholeMm(thresholdM)) doubts.push('inaccurate');
  if (nowMs - fix.timeMs > MAX_FIX_AGE_MS) doubts.push('stale');
  return doubts;
}

/** A few steps round an outcrop or a drill pad. */
const SAME_PLACE_M = 50;

/** The distance between two positions, if it is more than their accuracies explain. Null for the same place. */
export function movedM(
  from: LatLon & { accuracyM: number | null },
  to: LatLon & { accuracyM: number | null },
): number | null {
  const { distanceM } = courseBetween(from, to);
  return distanceM > Math.max(SAME_PLACE_M, (from.accuracyM ?? 0) + (to.accuracyM ?? 0)) ? distanceM : null;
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
