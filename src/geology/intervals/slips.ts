// Depths that are possible but probably mistyped, such as 381 for 318. A slip warns, and still saves.
// Each message reads well both under a field and in a list. Lengths are compared in whole millimetres.
import { firstIndexWhere } from '@/util/bisect';
import { lengthLabel, type LengthUnit, wholeMm } from '@/util/units';
import { downTheHole, type Interval, intervalLabel, intervalLengthM, isDeeper } from './intervals';

const LONGEST_USUAL_M = 10;
const TIMES_THE_LONGEST = 3;

/** `longestAboveM` is 0 for the first in its hole. */
function tooLong(interval: Interval, longestAboveM: number, unit: LengthUnit): string | undefined {
  const lengthM = intervalLengthM(interval);
  if (wholeMm(lengthM) > wholeMm(LONGEST_USUAL_M)) return `Unusually long: ${lengthLabel(lengthM, unit)}`;
  if (longestAboveM > 0 && wholeMm(lengthM) > wholeMm(TIMES_THE_LONGEST * longestAboveM))
    return `${lengthLabel(lengthM, unit)} long. The longest above is ${lengthLabel(longestAboveM, unit)}`;
  return undefined;
}

/** A hole's runs, or its samples, that are over 10 m or over three times the longest above them. */
export function longSlips<T extends Interval>(intervals: readonly T[], unit: LengthUnit): Map<T, string> {
  const slips = new Map<T, string>();
  let longestM = 0;
  for (const interval of downTheHole(intervals)) {
    const slip = tooLong(interval, longestM, unit);
    if (slip) slips.set(interval, slip);
    longestM = Math.max(longestM, intervalLengthM(interval));
  }
  return slips;
}

/** The same for a run or a sample in a form, among the hole's others. */
export function longSlip(
  interval: Interval,
  others: readonly Interval[],
  unit: LengthUnit,
): string | undefined {
  return longSlips([...others, interval], unit).get(interval);
}

const knownGround = new WeakMap<readonly Interval[], Interval[]>();

/** The stretches above, between and below the runs, down the hole. Remembered for each array of runs. */
function groundWithoutRuns(runs: readonly Interval[]): Interval[] {
  const known = knownGround.get(runs);
  if (known) return known;
  const stretches: Interval[] = [];
  let deepestM = -Infinity;
  for (const { fromM, toM } of downTheHole(runs)) {
    if (isDeeper(fromM, deepestM)) stretches.push({ fromM: deepestM, toM: fromM });
    deepestM = Math.max(deepestM, fromM, toM);
  }
  stretches.push({ fromM: deepestM, toM: Infinity });
  knownGround.set(runs, stretches);
  return stretches;
}

/**
 * For a structure's depth, or any part of a sample or a box, that no run covers. A run's ends count as
 * covered. A hole that has no runs at all gives no warning.
 */
export function noRunSlip(
  place: number | Interval,
  runs: readonly Interval[],
  unit: LengthUnit,
): string | undefined {
  if (runs.length === 0) return undefined;
  const { fromM, toM } = typeof place === 'number' ? { fromM: place, toM: place } : place;
  const stretches = groundWithoutRuns(runs);
  const stretch = stretches[firstIndexWhere(stretches, (each) => isDeeper(each.toM, fromM))];
  if (!stretch || !isDeeper(toM, stretch.fromM)) return undefined;
  if (stretch.toM === Infinity)
    return `Below the last run, which ends at ${lengthLabel(stretch.fromM, unit)}`;
  if (stretch.fromM === -Infinity)
    return `Above the first run, which starts at ${lengthLabel(stretch.toM, unit)}`;
  return `No run at ${intervalLabel(stretch, unit)}`;
}
