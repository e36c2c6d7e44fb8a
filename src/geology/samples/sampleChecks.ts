// Unsampled ground is no gap. Samples may overlap, as when core is cut again: that warns, except for a duplicate.
import { hasDepths, type SampleFields } from '@/records/kinds/sample';
import type { Domain, RecordSource, Run, Sample } from '@/records/register';
import { namesakes } from '@/util/names';
import { type LengthUnit, wholeMm } from '@/util/units';
import {
  type Interval,
  type IntervalFault,
  faultsAmong,
  intervalFaultLabel,
  isDeeper,
  sharedLengthM,
} from '../intervals/intervals';

/** Absent where there is no link, or its run or domain has been deleted. */
export function linkedInterval(
  { intervalId }: SampleFields,
  records: RecordSource,
): Run | Domain | undefined {
  return records.get('run', intervalId) ?? records.get('domain', intervalId);
}

export function overlap(a: Interval, b: Interval): boolean {
  return wholeMm(sharedLengthM(a, b)) > 0;
}

/** `ownId` is the sample's, once it is saved. */
export function depthFaults(
  sample: SampleFields,
  ownId: string | undefined,
  records: RecordSource,
): IntervalFault[] {
  const hole = records.get('hole', sample.holeId);
  if (!hole || !hasDepths(sample)) return [];
  const faults = faultsAmong(sample, [], hole.totalDepthM);
  if (sample.type === 'duplicate' || !isDeeper(sample.toM, sample.fromM)) return faults;
  const other = records
    .childrenOf('sample', hole.id)
    .filter(hasDepths)
    .find((each) => each.id !== ownId && each.type !== 'duplicate' && overlap(each, sample));
  return other ? [...faults, { code: 'overlap', other }] : faults;
}

export function linkFault(sample: SampleFields, records: RecordSource): string | undefined {
  if (sample.intervalId === null) return undefined;
  const linked = linkedInterval(sample, records);
  if (!linked) return 'Linked interval was deleted';
  return hasDepths(sample) && !overlap(sample, linked) ? `Outside its linked ${linked.kind}` : undefined;
}

/** A few words each, for lists and tables. */
export function sampleFlags(sample: Sample, records: RecordSource, unit: LengthUnit): string[] {
  return [
    namesakes(records.all('sample'), sample.name).length > 1 ? 'ID used twice' : undefined,
    ...depthFaults(sample, sample.id, records).map((fault) => intervalFaultLabel(fault, unit)),
    linkFault(sample, records),
  ].filter((flag) => flag !== undefined);
}
