// What the forms of runs, domains, samples and core boxes share: a From and a To.
import type { Findings, Typing } from '@/util/formRules';
import { knownAsShownM, lengthText, type LengthUnit, toMetres } from '@/util/units';
import { faultsAmong, type Interval, intervalAdvice } from './intervals';

type DepthValues = Record<'from' | 'to', string>;

/** A depth that is not known yet is NaN, and shows as blank. */
export function depthValues({ fromM, toM }: Interval, unit: LengthUnit): DepthValues {
  const text = (depthM: number): string => (Number.isNaN(depthM) ? '' : lengthText(depthM, unit));
  return { from: text(fromM), to: text(toM) };
}

/**
 * In feet, an interval is as long as it looks: To is measured from the exact From, whose rounding it shares.
 * A typed end that shows the same as a logged depth is that depth.
 */
export function onKnownDepths(
  interval: Interval,
  { start, shown }: Typing<Record<keyof Interval, number | null>>,
  logged: readonly Interval[],
  totalDepthM: number | null,
  unit: LengthUnit,
): Interval {
  let { fromM, toM } = interval;
  if (unit === 'm') return { fromM, toM };
  const knownM = [totalDepthM, ...logged.flatMap((other) => [other.fromM, other.toM])];
  if (fromM !== start.fromM) fromM = knownAsShownM(fromM, knownM, unit);
  const roundingM = fromM - (shown.fromM ?? fromM) || 0;
  if (toM !== start.toM) toM = knownAsShownM(toMetres(toM + roundingM, 'm'), knownM, unit);
  return { fromM, toM };
}

/** A gap warns, and any other fault blocks. `noun` names the kind of interval, such as "box". */
export function depthFindings(
  interval: Interval,
  others: readonly Interval[],
  totalDepthM: number | null,
  noun: string,
  unit: LengthUnit,
): Findings<DepthValues> {
  const findings: Findings<DepthValues> = { errors: {}, warnings: {} };
  for (const fault of faultsAmong(interval, others, totalDepthM)) {
    const { end, message } = intervalAdvice(fault, interval, noun, unit);
    (fault.code === 'gap' ? findings.warnings : findings.errors)[end] ??= message;
  }
  return findings;
}
