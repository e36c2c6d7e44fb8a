// A table has whole millimetres, and a run logged in feet does not: rounding its lengths can move a
// percentage by a few tenths. So where a row gives both, the lengths are placed within their own
// millimetre so as to give the row's percentages. A larger disagreement is left to the lengths.
import { intervalLengthM } from '@/geology/intervals/intervals';
import { type Percentages, roundPct, runPercentages } from '@/geology/intervals/runs/recovery';
import type { RunFields } from '@/records/kinds/run';
import { toMetres, wholeMm } from '@/util/units';

type Range = [least: number, most: number];

const PAIRS = [
  ['recoveredM', 'tcrPct'],
  ['solidM', 'scrPct'],
  ['piecesM', 'rqdPct'],
] as const;
const HALF_MM_M = 0.000499;
const HALF_TENTH_PCT = 0.04999;

const shared = (...ranges: Range[]): Range => [
  Math.max(...ranges.map(([least]) => least)),
  Math.min(...ranges.map(([, most]) => most)),
];
const around = (value: number, margin: number): Range => [value - margin, value + margin];

/** The value itself where it will do, and else the middle of the range. */
function within(value: number, [least, most]: Range): number {
  return least < value && value < most ? value : toMetres((least + most) / 2, 'm');
}

/** `stated` is NaN where the row gives no number. */
export function withStatedPercentages(run: RunFields, stated: Record<keyof Percentages, number>): RunFields {
  const pairs = PAIRS.filter(([length, pct]) => run[length] !== null && stated[pct] >= 0);
  const agrees = (candidate: RunFields): boolean => {
    const computed = runPercentages(candidate);
    return pairs.every(([, pct]) => computed[pct] !== null && roundPct(computed[pct]) === stated[pct]);
  };
  const roundedM = intervalLengthM(run);
  // Full recovery, which rounding has left a millimetre longer than its run, would raise a warning.
  const excessMm = (lengthM: number): number => wholeMm(lengthM) - wholeMm(roundedM);
  if (pairs.length === 0 || (agrees(run) && pairs.every(([length]) => excessMm(run[length]!) !== 1)))
    return run;

  const measures = pairs
    .filter(([length]) => excessMm(run[length]!) <= 1)
    .map(([length, pct]) => {
      const [least, most] = around(stated[pct], HALF_TENTH_PCT);
      const share: Range = [Math.max(least, 0) / 100, Math.min(most, 100) / 100];
      return { length, share, lengthsM: around(run[length]!, HALF_MM_M) };
    });
  // The collar is exact.
  const looseEnds = run.fromM === 0 ? 1 : 2;
  const runsM = shared(
    around(roundedM, looseEnds * HALF_MM_M),
    ...measures.map(({ share, lengthsM }): Range => [lengthsM[0] / share[1], lengthsM[1] / share[0]]),
  );
  if (!(runsM[0] <= runsM[1])) return run;

  const stretchM = (within(roundedM, runsM) - roundedM) / looseEnds;
  const placed = {
    ...run,
    fromM: run.fromM && toMetres(run.fromM - stretchM, 'm'),
    toM: toMetres(run.toM + stretchM, 'm'),
  };
  const runM = intervalLengthM(placed);
  for (const { length, share, lengthsM } of measures)
    placed[length] = within(run[length]!, shared(lengthsM, [share[0] * runM, share[1] * runM]));
  const unmoved = (['fromM', 'toM', ...measures.map(({ length }) => length)] as const).every(
    (key) => wholeMm(placed[key]!) === wholeMm(run[key]!),
  );
  return unmoved && agrees(placed) ? placed : run;
}
