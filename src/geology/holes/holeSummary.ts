// What a hole's runs add up to. Means are weighted by length, and flagged runs count as logged.
import { toMetres } from '@/util/units';
import {
  downTheHole,
  type Interval,
  intervalFaults,
  intervalLengthM,
  isDeeper,
} from '../intervals/intervals';
import { meanFracturesPerM } from '../intervals/runs/fractures';
import {
  type Percentages,
  type RqdClass,
  rqdClassOf,
  type RunMeasures,
  runPercentages,
  weightedPercentages,
} from '../intervals/runs/recovery';

export const LOGGING_STATES = ['noRuns', 'partlyLogged', 'complete', 'hasGaps'] as const;
export type LoggingState = (typeof LOGGING_STATES)[number];

export const LOGGING_STATE_LABELS: Record<LoggingState, string> = {
  noRuns: 'No runs',
  partlyLogged: 'Partly logged',
  complete: 'Complete',
  hasGaps: 'Has gaps',
};

export interface HoleSummary extends Percentages {
  runCount: number;
  /** Ground that runs cover. An overlap counts once. */
  loggedM: number;
  deepestM: number | null;
  gaps: Interval[];
  metresByClass: Record<RqdClass, number>;
  withoutRqdM: number;
  lowestRqdPct: number | null;
  /** Over the runs that have a count. */
  fracturesPerM: number | null;
  /** Complete is logged without gaps to a known total depth. */
  state: LoggingState;
}

interface Depth {
  totalDepthM: number | null;
}

function stateOf(deepestM: number | null, gaps: Interval[], { totalDepthM }: Depth): LoggingState {
  if (deepestM === null) return 'noRuns';
  if (gaps.length > 0) return 'hasGaps';
  return totalDepthM === null || isDeeper(totalDepthM, deepestM) ? 'partlyLogged' : 'complete';
}

function summarise(runs: readonly RunMeasures[], hole: Depth): HoleSummary {
  const sorted = downTheHole(runs);
  const metresByClass = { veryPoor: 0, poor: 0, fair: 0, good: 0, excellent: 0 };
  const gaps = Array.from(intervalFaults(sorted, null).values())
    .flat()
    .flatMap((fault) => (fault.code === 'gap' ? fault.gap : []));
  let [loggedM, withoutRqdM] = [0, 0];
  let deepestM: number | null = null;
  let lowestRqdPct: number | null = null;
  for (const run of sorted) {
    const lengthM = intervalLengthM(run);
    if (lengthM <= 0) continue;
    loggedM += Math.max(0, run.toM - Math.max(run.fromM, deepestM ?? run.fromM));
    deepestM = Math.max(run.toM, deepestM ?? run.toM);
    const { rqdPct } = runPercentages(run);
    if (rqdPct === null) withoutRqdM += lengthM;
    else {
      metresByClass[rqdClassOf(rqdPct)] += lengthM;
      lowestRqdPct = Math.min(rqdPct, lowestRqdPct ?? rqdPct);
    }
  }
  return {
    ...weightedPercentages(sorted),
    runCount: runs.length,
    loggedM: toMetres(loggedM, 'm'),
    deepestM,
    gaps,
    metresByClass,
    withoutRqdM,
    lowestRqdPct,
    fracturesPerM: meanFracturesPerM(sorted),
    state: stateOf(deepestM, gaps, hole),
  };
}

const summaries = new WeakMap<readonly RunMeasures[], Depth & { summary: HoleSummary }>();

/** Remembered for as long as the runs array and the total depth stay the same, so a save redoes one hole. */
export function summariseHole(runs: readonly RunMeasures[], hole: Depth): HoleSummary {
  const known = summaries.get(runs);
  if (known && known.totalDepthM === hole.totalDepthM) return known.summary;
  const summary = summarise(runs, hole);
  summaries.set(runs, { totalDepthM: hole.totalDepthM, summary });
  return summary;
}
