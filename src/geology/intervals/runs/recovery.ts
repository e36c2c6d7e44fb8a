// TCR, SCR and RQD are percentages of the run's length, capped at 100. Null is "not measured".
// A measured length wins over a percentage that an imported log gave.
import type { RunFields } from '@/records/kinds/run';
import { type Interval, intervalLengthM, sharedLengthM } from '../intervals';

export type RunMeasures = Omit<RunFields, 'holeId'>;

export interface Percentages {
  tcrPct: number | null;
  scrPct: number | null;
  rqdPct: number | null;
}

export const RQD_CLASSES = ['veryPoor', 'poor', 'fair', 'good', 'excellent'] as const;
export type RqdClass = (typeof RQD_CLASSES)[number];

export const RQD_CLASS_LABELS: Record<RqdClass, string> = {
  veryPoor: 'Very poor',
  poor: 'Poor',
  fair: 'Fair',
  good: 'Good',
  excellent: 'Excellent',
};

/** Percentages are shown, exported, compared and classed to one decimal, so that all four agree. */
export function roundPct(pct: number): number {
  return Math.round(pct * 10) / 10;
}

/** "90", "36.4", or a dash for a blank. */
export function percentLabel(pct: number | null): string {
  return pct === null ? '–' : String(roundPct(pct));
}

/** Each class includes its lower bound: 0, 25, 50, 75 and 90. */
export function rqdClassOf(rqdPct: number): RqdClass {
  const shown = roundPct(rqdPct);
  if (shown >= 90) return 'excellent';
  if (shown >= 75) return 'good';
  if (shown >= 50) return 'fair';
  return shown >= 25 ? 'poor' : 'veryPoor';
}

/** "RQD 36.4 poor" */
export function rqdLabel(rqdPct: number | null): string {
  const rqdClass = rqdPct === null ? '' : ` ${RQD_CLASS_LABELS[rqdClassOf(rqdPct)].toLowerCase()}`;
  return `RQD ${percentLabel(rqdPct)}${rqdClass}`;
}

function share(lengthM: number | null, givenPct: number | null, runLengthM: number): number | null {
  if (lengthM === null) return givenPct;
  // Dividing whole micrometres makes 2.7 of 3 exactly 90.
  return runLengthM > 0 ? (Math.round(lengthM * 1e6) * 100) / Math.round(runLengthM * 1e6) : null;
}

/** Before the cap: 3.05 recovered from a 3 m run is 101.7. */
export function measuredPercentages(run: RunMeasures): Percentages {
  const runLengthM = intervalLengthM(run);
  return {
    tcrPct: share(run.recoveredM, run.givenTcrPct, runLengthM),
    scrPct: share(run.solidM, run.givenScrPct, runLengthM),
    rqdPct: share(run.piecesM, run.givenRqdPct, runLengthM),
  };
}

function capped(pct: number | null): number | null {
  // A negative length can only arrive by import. It is flagged, and is no measurement.
  return pct === null || pct < 0 ? null : Math.min(pct, 100);
}

export function runPercentages(run: RunMeasures): Percentages {
  const { tcrPct, scrPct, rqdPct } = measuredPercentages(run);
  return { tcrPct: capped(tcrPct), scrPct: capped(scrPct), rqdPct: capped(rqdPct) };
}

/** Quicker than `runPercentages`, for a pass over every run of a project. */
export function runRqdPct(run: RunMeasures): number | null {
  return capped(share(run.piecesM, run.givenRqdPct, intervalLengthM(run)));
}

export class WeightedMean {
  private sum = 0;
  private weightM = 0;

  add(pct: number | null, weightM: number): void {
    if (pct === null) return;
    this.sum += pct * weightM;
    this.weightM += weightM;
  }

  get value(): number | null {
    return this.weightM > 0 ? Math.round((this.sum / this.weightM) * 1e6) / 1e6 : null;
  }
}

/** Weighted by length, leaving blanks out. Runs that straddle an end of `range` are shared pro rata. */
export function weightedPercentages(runs: readonly RunMeasures[], range?: Interval): Percentages {
  const [tcr, scr, rqd] = [new WeightedMean(), new WeightedMean(), new WeightedMean()];
  for (const run of runs) {
    const weightM = range ? sharedLengthM(run, range) : intervalLengthM(run);
    if (weightM <= 0) continue;
    const { tcrPct, scrPct, rqdPct } = runPercentages(run);
    tcr.add(tcrPct, weightM);
    scr.add(scrPct, weightM);
    rqd.add(rqdPct, weightM);
  }
  return { tcrPct: tcr.value, scrPct: scr.value, rqdPct: rqd.value };
}
