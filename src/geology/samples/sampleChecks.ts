// Unsampled ground is no gap. Samples may overlap, as when core is cut again: that warns, except for a duplicate.
import { hasDepths, type SampleFields } from '@/records/kinds/sample';
import type { Domain, Hole, RecordSource, Run, Sample } from '@/records/register';
import { groupBy } from '@/util/groupBy';
import { namesakes } from '@/util/names';
import { type LengthUnit, wholeMm } from '@/util/units';
import {
  type Interval,
  type IntervalFault,
  intervalFaultLabel,
  intervalFaults,
  intervalLengthM,
  sharedLengthM,
} from '../intervals/intervals';
import { longSlips, noRunSlip } from '../intervals/slips';

/** Absent where there is no link, or its run or domain has been deleted. */
export function linkedInterval(
  { intervalId }: Pick<SampleFields, 'intervalId'>,
  records: RecordSource,
): Run | Domain | undefined {
  return records.get('run', intervalId) ?? records.get('domain', intervalId);
}

export const sharedMm = (a: Interval, b: Interval): number => wholeMm(sharedLengthM(a, b));

export function linkFault(sample: SampleFields, records: RecordSource): string | undefined {
  if (sample.intervalId === null) return undefined;
  const linked = linkedInterval(sample, records);
  if (!linked) return 'Linked interval was deleted';
  if (!hasDepths(sample)) return undefined;
  const insideMm = sharedMm(sample, linked);
  if (insideMm === 0) return `Outside its linked ${linked.kind}`;
  // A long sample may take in the whole of a short run.
  const mostlyOutside =
    2 * insideMm < wholeMm(intervalLengthM(sample)) && insideMm < wholeMm(intervalLengthM(linked));
  return mostlyOutside ? `Mostly outside its linked ${linked.kind}` : undefined;
}

/** What is wrong or doubtful in one hole's samples. Sound ones have no entries. */
export interface DepthChecks {
  faults: Map<SampleFields, IntervalFault[]>;
  tooLong: Map<SampleFields, string>;
}

export function depthChecks(
  samples: readonly SampleFields[],
  totalDepthM: number | null,
  unit: LengthUnit,
): DepthChecks {
  const inGround = samples.filter(hasDepths);
  const faults: DepthChecks['faults'] = new Map();
  for (const [duplicates, group] of groupBy(inGround, ({ type }) => type === 'duplicate')) {
    for (const [sample, all] of intervalFaults(group, totalDepthM)) {
      // A mistyped sample can overlap a hundred others, and one is enough to name.
      const overlap = duplicates ? undefined : all.find(({ code }) => code === 'overlap');
      const own = all.filter(
        (fault) => fault === overlap || (fault.code !== 'gap' && fault.code !== 'overlap'),
      );
      if (own.length > 0) faults.set(sample, own);
    }
  }
  return { faults, tooLong: longSlips(inGround, unit) };
}

const known = new WeakMap<readonly Sample[], DepthChecks & { hole: Hole; unit: LengthUnit }>();

/** Each card and row of a list asks, so a hole's samples are checked together, once until they change. */
function checksIn(hole: Hole, records: RecordSource, unit: LengthUnit): DepthChecks {
  const samples = records.childrenOf('sample', hole.id);
  const before = known.get(samples);
  if (before?.hole === hole && before.unit === unit) return before;
  const checks = { ...depthChecks(samples, hole.totalDepthM, unit), hole, unit };
  known.set(samples, checks);
  return checks;
}

/** A stored sample's flags in its hole: the rules that it breaks, and what is only doubtful. */
export function flagsInHole(
  sample: Sample,
  hole: Hole,
  records: RecordSource,
  unit: LengthUnit,
): { faults: string[]; doubts: string[] } {
  const { faults, tooLong } = checksIn(hole, records, unit);
  const noRun = hasDepths(sample) ? noRunSlip(sample, records.childrenOf('run', hole.id), unit) : undefined;
  return {
    faults: faults.get(sample)?.map((fault) => intervalFaultLabel(fault, unit)) ?? [],
    doubts: [tooLong.get(sample), noRun, linkFault(sample, records)].filter((doubt) => doubt !== undefined),
  };
}

export function twinFlags(sample: Sample, records: RecordSource): string[] {
  return namesakes(records.all('sample'), sample.name).length > 1 ? ['ID used twice'] : [];
}

/** A few words each, for lists and tables. */
export function sampleFlags(sample: Sample, records: RecordSource, unit: LengthUnit): string[] {
  const hole = records.get('hole', sample.holeId);
  const { faults = [], doubts = [] } = hole ? flagsInHole(sample, hole, records, unit) : {};
  return [...twinFlags(sample, records), ...faults, ...doubts];
}
