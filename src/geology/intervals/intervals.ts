// An interval is [fromM, toM) down a hole: a run, a domain, a sample or a core box.
// Depths are compared in whole millimetres. Ground above the first interval is not a gap.
import { addTo } from '@/util/groupBy';
import { lengthLabel, lengthText, type LengthUnit, wholeMm } from '@/util/units';

export interface Interval {
  fromM: number;
  toM: number;
}

export type IntervalFault =
  | { code: 'aboveCollar' | 'notDeeper' }
  | { code: 'belowTotalDepth'; totalDepthM: number }
  | { code: 'overlap'; other: Interval }
  | { code: 'gap'; gap: Interval };

/** Rounded to a micrometre like a stored length, so that 4.1 - 1.1 is 3. */
export function intervalLengthM({ fromM, toM }: Interval): number {
  return Math.round((toM - fromM) * 1e6) / 1e6;
}

export function sharedLengthM(a: Interval, b: Interval): number {
  return Math.max(0, intervalLengthM({ fromM: Math.max(a.fromM, b.fromM), toM: Math.min(a.toM, b.toM) }));
}

export function isDeeper(depthM: number, thanM: number): boolean {
  return wholeMm(depthM) > wholeMm(thanM);
}

/** Both ends count: a joint often lies where the core broke between two runs. */
export function holdsDepth({ fromM, toM }: Interval, depthM: number): boolean {
  return wholeMm(fromM) <= wholeMm(depthM) && wholeMm(depthM) <= wholeMm(toM);
}

/** A hole that is still being drilled has no total depth, and nothing is below it. */
export function isBelowTotalDepth(depthM: number, totalDepthM: number | null): boolean {
  return totalDepthM !== null && isDeeper(depthM, totalDepthM);
}

export function downTheHole<T extends Interval>(intervals: readonly T[]): T[] {
  return [...intervals].sort((a, b) => a.fromM - b.fromM || a.toM - b.toM);
}

/** "10.00–13.00 m" */
export function intervalLabel({ fromM, toM }: Interval, unit: LengthUnit): string {
  return `${lengthText(fromM, unit)}–${lengthLabel(toM, unit)}`;
}

/** The faults of one hole's intervals. Sound ones have no entry; a gap belongs to the interval under it. */
export function intervalFaults<T extends Interval>(
  intervals: readonly T[],
  totalDepthM: number | null,
): Map<T, IntervalFault[]> {
  const faults = new Map<T, IntervalFault[]>();
  const report = (interval: T, fault: IntervalFault): void => addTo(faults, interval, fault);
  let deepest: T | undefined;
  for (const interval of downTheHole(intervals)) {
    if (isDeeper(0, interval.fromM)) report(interval, { code: 'aboveCollar' });
    if (!isDeeper(interval.toM, interval.fromM)) {
      report(interval, { code: 'notDeeper' });
      continue;
    }
    if (deepest && isDeeper(deepest.toM, interval.fromM)) {
      report(interval, { code: 'overlap', other: deepest });
      report(deepest, { code: 'overlap', other: interval });
    } else if (deepest && isDeeper(interval.fromM, deepest.toM)) {
      report(interval, { code: 'gap', gap: { fromM: deepest.toM, toM: interval.fromM } });
    }
    if (totalDepthM !== null && isDeeper(interval.toM, totalDepthM)) {
      report(interval, { code: 'belowTotalDepth', totalDepthM });
    }
    if (!deepest || interval.toM > deepest.toM) deepest = interval;
  }
  return faults;
}

/** The faults that an interval in a form would have, once saved among the hole's others. */
export function faultsAmong(
  interval: Interval,
  others: readonly Interval[],
  totalDepthM: number | null,
): IntervalFault[] {
  return intervalFaults([...others, interval], totalDepthM).get(interval) ?? [];
}

interface IntervalAdvice {
  /** The end of the interval that the user has to change. */
  end: 'from' | 'to';
  message: string;
}

/** What a form says about a fault. `noun` names the kind of interval, such as "run". */
export function intervalAdvice(
  fault: IntervalFault,
  interval: Interval,
  noun: string,
  unit: LengthUnit,
): IntervalAdvice {
  switch (fault.code) {
    case 'aboveCollar':
      return { end: 'from', message: 'Type 0 or more' };
    case 'notDeeper':
      return { end: 'to', message: 'To must be deeper than From' };
    case 'belowTotalDepth':
      return { end: 'to', message: belowTotalDepthMessage(fault.totalDepthM, unit) };
    case 'overlap':
      return {
        end: isDeeper(fault.other.fromM, interval.fromM) ? 'to' : 'from',
        message: `Overlaps ${noun} ${intervalLabel(fault.other, unit)}. Change one of them`,
      };
    case 'gap':
      return {
        end: 'from',
        message: `Leaves a gap of ${lengthLabel(intervalLengthM(fault.gap), unit)} above`,
      };
  }
}

export function belowTotalDepthMessage(totalDepthM: number, unit: LengthUnit): string {
  return `Below the hole's total depth of ${lengthLabel(totalDepthM, unit)}`;
}

/** A few words for a list or a table. */
export function intervalFaultLabel(fault: IntervalFault, unit: LengthUnit): string {
  switch (fault.code) {
    case 'aboveCollar':
      return 'Starts above the collar';
    case 'notDeeper':
      return 'To not deeper than From';
    case 'belowTotalDepth':
      return 'Below total depth';
    case 'overlap':
      return `Overlaps ${intervalLabel(fault.other, unit)}`;
    case 'gap':
      return `Gap of ${lengthLabel(intervalLengthM(fault.gap), unit)} above`;
  }
}
