// The depths that a form offers for the next run, sample or core box.
import { toMetres } from '@/util/units';
import { downTheHole, type Interval, intervalLengthM, isDeeper } from './intervals';

/**
 * Starts where the last one ended, and repeats its length. Inside a gap, it goes on until the gap is filled.
 * It stops at the total depth, unless it starts there: the hole may then be extended.
 */
export function nextInterval(
  intervals: readonly Interval[],
  totalDepthM: number | null,
  justSaved?: Interval,
): Interval | undefined {
  const logged = downTheHole(justSaved ? [...intervals, justSaved] : intervals);
  if (logged.length === 0) return undefined;
  const deepest = logged.reduce((a, b) => (b.toM > a.toM ? b : a));
  const below = justSaved && logged.find(({ toM }) => isDeeper(toM, justSaved.toM));
  const inGap = justSaved && below && isDeeper(below.fromM, justSaved.toM);
  const last = inGap ? justSaved : deepest;
  const limitM = inGap ? below.fromM : totalDepthM;
  const toM = toMetres(last.toM + intervalLengthM(last), 'm');
  return {
    fromM: last.toM,
    toM: limitM !== null && isDeeper(limitM, last.toM) ? Math.min(toM, limitM) : toM,
  };
}
