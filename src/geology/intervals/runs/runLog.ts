// A hole's runs as they read down the hole, with the ground between them as rows of its own.
import { downTheHole, type Interval, isDeeper } from '../intervals';
import type { RunMeasures } from './recovery';
import { type RunFlag, runFlags } from './runFlags';

export type LogRow<T> =
  { kind: 'run'; run: T; flags: RunFlag[] } | { kind: 'notCored' | 'gap' | 'notLogged'; interval: Interval };

export function runLog<T extends RunMeasures>(
  runs: readonly T[],
  hole: { totalDepthM: number | null },
): LogRow<T>[] {
  const sorted = downTheHole(runs);
  const [first] = sorted;
  if (!first) return [];
  const flagsByRun = runFlags(sorted, hole);
  const rows: LogRow<T>[] = [];
  if (isDeeper(first.fromM, 0)) rows.push({ kind: 'notCored', interval: { fromM: 0, toM: first.fromM } });
  let deepestM = first.toM;
  for (const run of sorted) {
    const flags: RunFlag[] = [];
    for (const flag of flagsByRun.get(run) ?? []) {
      if (flag.code === 'gap') rows.push({ kind: 'gap', interval: flag.gap });
      else flags.push(flag);
    }
    rows.push({ kind: 'run', run, flags });
    deepestM = Math.max(deepestM, run.toM);
  }
  if (hole.totalDepthM !== null && isDeeper(hole.totalDepthM, deepestM)) {
    rows.push({ kind: 'notLogged', interval: { fromM: deepestM, toM: hole.totalDepthM } });
  }
  return rows;
}
