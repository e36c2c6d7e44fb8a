// The checks on a run. A form refuses a run with a blocking flag; a run that arrived by import or
// merge is kept, and shows the same flags. Lengths are compared in whole millimetres.
import { addTo } from '@/util/groupBy';
import { type LengthUnit, wholeMm } from '@/util/units';
import {
  faultsAmong,
  type Interval,
  type IntervalFault,
  intervalFaultLabel,
  intervalFaults,
  intervalLengthM,
} from '../intervals';
import { measuredPercentages, percentLabel, roundPct, type RunMeasures } from './recovery';

export type Measure = 'recovered' | 'solid' | 'pieces';

export const MEASURE_INDEX: Record<Measure, string> = { recovered: 'TCR', solid: 'SCR', pieces: 'RQD' };

export type MeasureFault =
  | { code: 'negative' | 'overRecovered' | 'overSolid'; measure: Measure }
  | { code: 'over100' | 'overRun'; measure: Measure; measuredPct: number };

export type RunFlag = IntervalFault | MeasureFault;

/** A stub left in the hole by one run may come up with the next. */
const RUN_ALLOWANCE_MM = 50;

/** False for a flag that only warns: a gap, a little over 100 %, or pieces over solid. */
export function blocksSaving({ code }: RunFlag): boolean {
  return code !== 'gap' && code !== 'over100' && code !== 'overSolid';
}

interface Amount {
  measure: Measure;
  lengthM: number | null;
  pct: number | null;
}

function exceeds(a: Amount, b: Amount): boolean {
  if (a.lengthM !== null && b.lengthM !== null)
    return b.lengthM >= 0 && wholeMm(a.lengthM) > wholeMm(b.lengthM);
  return a.pct !== null && b.pct !== null && b.pct >= 0 && roundPct(a.pct) > roundPct(b.pct);
}

function faultAlone({ measure, lengthM, pct }: Amount, runLengthM: number): MeasureFault | undefined {
  if (pct === null) return undefined;
  if (pct < 0) return { code: 'negative', measure };
  if (pct <= 100) return undefined;
  const excessMm = wholeMm(lengthM ?? (runLengthM * pct) / 100) - wholeMm(runLengthM);
  if (excessMm <= 0) return undefined;
  return { code: excessMm > RUN_ALLOWANCE_MM ? 'overRun' : 'over100', measure, measuredPct: pct };
}

function measureFaults(run: RunMeasures): MeasureFault[] {
  const { tcrPct, scrPct, rqdPct } = measuredPercentages(run);
  const recovered: Amount = { measure: 'recovered', lengthM: run.recoveredM, pct: tcrPct };
  const solid: Amount = { measure: 'solid', lengthM: run.solidM, pct: scrPct };
  const pieces: Amount = { measure: 'pieces', lengthM: run.piecesM, pct: rqdPct };
  const runLengthM = intervalLengthM(run);
  const faults: MeasureFault[] = [];
  for (const amount of [recovered, solid, pieces]) {
    const fault: MeasureFault | undefined =
      amount !== recovered && exceeds(amount, recovered)
        ? { code: 'overRecovered', measure: amount.measure }
        : faultAlone(amount, runLengthM);
    if (fault) faults.push(fault);
  }
  // Only a warning, since solid core and pieces are measured along different lines.
  if (exceeds(pieces, solid)) faults.push({ code: 'overSolid', measure: 'pieces' });
  return faults;
}

/** The flags of one hole's runs. A sound run has no entry. */
export function runFlags<T extends RunMeasures>(
  runs: readonly T[],
  hole: { totalDepthM: number | null },
): Map<T, RunFlag[]> {
  const flags: Map<T, RunFlag[]> = intervalFaults(runs, hole.totalDepthM);
  for (const run of runs) {
    for (const fault of measureFaults(run)) addTo(flags, run, fault);
  }
  return flags;
}

/** How many of one hole's runs a form would refuse. */
export function countFaultyRuns(runs: readonly RunMeasures[], hole: { totalDepthM: number | null }): number {
  return Array.from(runFlags(runs, hole).values()).filter((flags) => flags.some(blocksSaving)).length;
}

/** The flags that a run in a form would have, once saved among the hole's other runs. */
export function flagsAmong(
  run: RunMeasures,
  others: readonly Interval[],
  totalDepthM: number | null,
): RunFlag[] {
  return [...faultsAmong(run, others, totalDepthM), ...measureFaults(run)];
}

/** A few words for the log, and for a table's flags column. */
export function runFlagLabel(flag: RunFlag, unit: LengthUnit): string {
  if (!('measure' in flag)) return intervalFaultLabel(flag, unit);
  const index = MEASURE_INDEX[flag.measure];
  switch (flag.code) {
    case 'negative':
      return `${index} is negative`;
    case 'overRecovered':
      return `${index} over TCR`;
    case 'overSolid':
      return `${index} over SCR`;
    case 'over100':
    case 'overRun':
      return `${index} measured ${percentLabel(flag.measuredPct)} %`;
  }
}
