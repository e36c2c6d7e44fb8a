// What a strip log shows of a hole, gathered once so that each zoom, drag or page only has to draw.
// Everything is an interval down the hole. A structure or a flag starts and ends at its one depth.
import type { CodeFields } from '@/records/kinds/code';
import { hasDepths } from '@/records/kinds/sample';
import type { AnyRecord, Domain, Hole, RecordSource, Run, Sample, Structure } from '@/records/register';
import type { LengthUnit } from '@/util/units';
import { surveyed, type SurveyedHole } from '../holes/holePath';
import { downTheHole, type Interval } from '../intervals/intervals';
import { fracturesPerM } from '../intervals/runs/fractures';
import { type Percentages, runPercentages } from '../intervals/runs/recovery';
import type { ItemToCheck } from '../recordChecks';
import { planeOf } from '../structures/orientation';

export interface Entry<R = AnyRecord> extends Interval {
  record: R;
}

export interface RunEntry extends Entry<Run>, Percentages {
  fracturesPerM: number | null;
}

export type FlagEntry = Entry & Pick<ItemToCheck, 'message' | 'faulty'>;

export interface StripContent {
  /** The total depth, or the deepest record if that is deeper. 0 where nothing is known. */
  endM: number;
  totalDepthM: number | null;
  unit: LengthUnit;
  hole: SurveyedHole;
  codes: readonly CodeFields[];
  // Each list runs down the hole.
  domains: Entry<Domain>[];
  runs: RunEntry[];
  structures: Entry<Structure>[];
  samples: Entry<Sample>[];
  flags: FlagEntry[];
}

const entryOf = <R extends Interval>(record: R): Entry<R> => ({
  record,
  fromM: record.fromM,
  toM: record.toM,
});

function runEntry(run: Run): RunEntry {
  const { tcrPct, scrPct, rqdPct } = runPercentages(run);
  const { fromM, toM } = run;
  return { record: run, fromM, toM, tcrPct, scrPct, rqdPct, fracturesPerM: fracturesPerM(run) };
}

/** `toCheck` is the hole's list, down the hole. */
export function stripContent(
  hole: Hole,
  source: RecordSource,
  toCheck: readonly ItemToCheck[],
  unit: LengthUnit,
): StripContent {
  const structures = source
    .childrenOf('structure', hole.id)
    .filter(({ depthM }) => depthM !== null)
    .map((record) => ({ record, fromM: record.depthM!, toM: record.depthM! }));
  const lists = {
    domains: downTheHole(source.childrenOf('domain', hole.id).map(entryOf)),
    runs: downTheHole(source.childrenOf('run', hole.id).map(runEntry)),
    structures: downTheHole(structures),
    samples: downTheHole(source.childrenOf('sample', hole.id).filter(hasDepths).map(entryOf)),
    flags: toCheck.flatMap(({ depthM, ...flag }) =>
      depthM === null ? [] : { ...flag, fromM: depthM, toM: depthM },
    ),
  };
  let endM = Math.max(0, hole.totalDepthM ?? 0);
  for (const list of Object.values(lists)) for (const { toM } of list) if (toM > endM) endM = toM;
  return {
    ...lists,
    endM,
    totalDepthM: hole.totalDepthM,
    unit,
    hole: surveyed(hole, source),
    codes: source.all('code'),
  };
}

export function isBlank({ domains, runs, structures, samples, endM }: StripContent): boolean {
  return endM === 0 || domains.length + runs.length + structures.length + samples.length === 0;
}

/** Says so where the log's planes rest on less than a survey. */
export function surveyCaveat({ hole, structures }: StripContent): string | undefined {
  if (hole.path.surveyed) return undefined;
  const onCore = structures.find(({ record }) => record.alphaDeg !== null && record.betaDeg !== null)?.record;
  if (!onCore) return undefined;
  return planeOf(onCore, hole)
    ? 'No survey: planes rest on the collar’s direction alone.'
    : 'No planes from alpha and beta: the hole is vertical, or its direction is unknown.';
}
