// Fracture frequency is a run's count of natural fractures over its length. Null is "not counted", which is
// not zero.
import type { RunFields } from '@/records/kinds/run';
import { type LengthUnit, toMetres } from '@/util/units';
import { intervalLengthM } from '../intervals';

type CountedRun = Pick<RunFields, 'fromM' | 'toM' | 'fractureCount'>;

/** Null too for a count or a length that makes no sense, as an import can bring. */
export function fracturesPerM(run: CountedRun): number | null {
  const lengthM = intervalLengthM(run);
  return run.fractureCount !== null && run.fractureCount >= 0 && lengthM > 0
    ? run.fractureCount / lengthM
    : null;
}

/** Over the runs that have a count. */
export function meanFracturesPerM(runs: readonly CountedRun[]): number | null {
  let [count, lengthM] = [0, 0];
  for (const run of runs) {
    if (fracturesPerM(run) === null) continue;
    count += run.fractureCount!;
    lengthM += intervalLengthM(run);
  }
  return lengthM > 0 ? count / lengthM : null;
}

/** Fractures in each metre or foot: "2.3", or a dash for a blank. */
export function frequencyText(perM: number | null, unit: LengthUnit): string {
  return perM === null ? '–' : (perM * toMetres(1, unit)).toFixed(unit === 'm' ? 1 : 2);
}

/** "2.3 per m", or a dash for a blank. */
export function frequencyLabel(perM: number | null, unit: LengthUnit): string {
  return frequencyText(perM, unit) + (perM === null ? '' : ` per ${unit}`);
}
