// The depth window is in metres down the hole. An interval is in it if they share some length, so one that
// only touches an end is not. A single depth is in it at either end too.
import { downTheHole, type Interval } from '@/geology/intervals/intervals';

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

/** Parts of one hole that do not overlap. Null is the whole hole. */
export type Depths = readonly Interval[] | null;

/** What the intervals cover of the window. */
export function depthsCovered(intervals: readonly Interval[], window: Interval | null): Interval[] {
  const { fromM: topM = -Infinity, toM: bottomM = Infinity } = window ?? {};
  const covered: Interval[] = [];
  for (const interval of downTheHole(intervals)) {
    const [fromM, toM] = [Math.max(interval.fromM, topM), Math.min(interval.toM, bottomM)];
    const last = covered[covered.length - 1];
    if (last && fromM <= last.toM) last.toM = Math.max(last.toM, toM);
    else if (toM > fromM) covered.push({ fromM, toM });
  }
  return covered;
}

/** What has no depths is in no part of a hole. */
export function intervalsIn<T extends { fromM: number | null; toM: number | null }>(
  intervals: readonly T[],
  depths: Depths,
): readonly T[] {
  if (!depths) return intervals;
  const found = depths.map((part) => {
    const [topM, bottomM] = [part.fromM + SLACK_M, part.toM - SLACK_M];
    return intervals.filter((each) => (each.toM ?? 0) > topM && (each.fromM ?? Infinity) < bottomM);
  });
  return found.length === 1 ? found[0] : [...new Set(found.flat())];
}

export function isDepthIn(depthM: number | null, depths: Depths): boolean {
  if (!depths || depthM === null) return !depths;
  // An indexed loop: this runs for every structure of a project, without a JIT.
  for (let place = 0; place < depths.length; place++)
    if (depthM >= depths[place].fromM - SLACK_M && depthM <= depths[place].toM + SLACK_M) return true;
  return false;
}

export function goesBelow(depthM: number | null, limitM: number): boolean {
  return depthM !== null && depthM > limitM + SLACK_M;
}
