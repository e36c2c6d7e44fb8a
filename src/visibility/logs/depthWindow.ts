// The depth window is in metres down the hole. An interval is in it if they share some length, so one that
// only touches an end is not. A single depth is in it at either end too.
import type { Interval } from '@/geology/intervals/intervals';

import type { Choices } from '../view';

/** A depth typed in feet, as the app shows it, can miss the logged one by 1.5 mm. */
const SLACK_M = 0.002;
/** A window of one depth finds the intervals that hold that depth. */
const THINNEST_M = 0.005;

/** Null while there is none, or the filters are paused. With no lower limit, `toM` is Infinity. */
export function depthWindowOf({ filters: { depthWindowM }, filtersPaused }: Choices): Interval | null {
  if (!depthWindowM || filtersPaused) return null;
  const fromM = depthWindowM.min ?? 0;
  return { fromM, toM: Math.max(depthWindowM.max ?? Infinity, fromM + THINNEST_M) };
}

/** What has no depths is in no window. */
export function intervalsIn<T extends { fromM: number | null; toM: number | null }>(
  intervals: readonly T[],
  window: Interval | null,
): readonly T[] {
  if (!window) return intervals;
  const [topM, bottomM] = [window.fromM + SLACK_M, window.toM - SLACK_M];
  return intervals.filter(({ fromM, toM }) => (toM ?? 0) > topM && (fromM ?? Infinity) < bottomM);
}

export function isDepthIn(depthM: number | null, window: Interval | null): boolean {
  return !window || (depthM !== null && depthM >= window.fromM - SLACK_M && depthM <= window.toM + SLACK_M);
}

export function goesBelow(depthM: number | null, limitM: number): boolean {
  return depthM !== null && depthM > limitM + SLACK_M;
}
