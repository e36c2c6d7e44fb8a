// What the forms of runs, domains and core boxes share: a From and a To.
import type { Findings } from '@/util/formRules';
import { lengthText, type LengthUnit } from '@/util/units';
import { faultsAmong, type Interval, intervalAdvice } from './intervals';

type DepthValues = Record<'from' | 'to', string>;

/** A depth that is not known yet is NaN, and shows as blank. */
export function depthValues({ fromM, toM }: Interval, unit: LengthUnit): DepthValues {
  const text = (depthM: number): string => (Number.isNaN(depthM) ? '' : lengthText(depthM, unit));
  return { from: text(fromM), to: text(toM) };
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
