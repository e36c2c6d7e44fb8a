// A hole from collar to toe, as stretches of one lithology or one RQD class. Depths are metres down the hole.
import { downTheHole, type Interval, isDeeper } from '@/geology/intervals/intervals';
import { rqdClassOf, runRqdPct } from '@/geology/intervals/runs/recovery';
import { codesOf } from '@/records/kinds/rockCodes';
import type { Domain, RecordSource, Run } from '@/records/register';
import { NO_VALUE } from '@/visibility/groups';
import type { Drawing } from '@/visibility/view';

export interface Stretch extends Interval {
  /** At least one, the main one first. */
  values: readonly string[];
  inWindow: boolean;
}

const UNLOGGED = [NO_VALUE];
const NO_LOG: readonly Run[] = [];

/** What colours a trace. The same list until one of its records changes. */
export function logOf(
  holeId: string,
  colorBy: Drawing['traceColorBy'],
  source: RecordSource,
): readonly (Domain | Run)[] {
  if (colorBy === 'style') return NO_LOG;
  return source.childrenOf(colorBy === 'lithology' ? 'domain' : 'run', holeId);
}

function valuesOf(interval: Domain | Run): readonly string[] {
  if (interval.kind === 'domain') return interval.lithology ? codesOf(interval, 'lithology') : UNLOGGED;
  const rqdPct = runRqdPct(interval);
  return rqdPct === null ? UNLOGGED : [rqdClassOf(rqdPct)];
}

/** They leave no gap, and are cut at the ends of the window. Of two intervals that overlap, the upper wins. */
export function stretchesOf(
  log: readonly (Domain | Run)[],
  endM: number,
  window: Interval | null,
): Stretch[] {
  const { fromM: topM = 0, toM: bottomM = Infinity } = window ?? {};
  const stretches: Stretch[] = [];
  let reachedM = 0;

  function extendTo(depthM: number, values: readonly string[], inWindow: boolean): void {
    const toM = Math.min(depthM, endM);
    if (!isDeeper(toM, reachedM)) return;
    const last = stretches.at(-1);
    if (last?.inWindow === inWindow && last.values.join() === values.join()) last.toM = toM;
    else stretches.push({ fromM: reachedM, toM, values, inWindow });
    reachedM = toM;
  }
  function fillTo(depthM: number, values: readonly string[]): void {
    if (depthM <= reachedM) return;
    if (reachedM < topM) extendTo(Math.min(depthM, topM), values, false);
    extendTo(Math.min(depthM, bottomM), values, true);
    if (depthM > bottomM) extendTo(depthM, values, false);
  }

  for (const interval of downTheHole(log)) {
    fillTo(interval.fromM, UNLOGGED);
    fillTo(interval.toM, valuesOf(interval));
  }
  fillTo(endM, UNLOGGED);
  return stretches;
}
