// What a new sample takes from those before it. Standards, blanks and duplicates are inserted into a series:
// they take a number, but the depths, the type and the link go on from the last sample of new ground.
import { hasDepths, type SampleFields } from '@/records/kinds/sample';
import type { Domain, RecordSource, Run, Sample } from '@/records/register';
import { nameToFollow, nextName, steppedName } from '@/util/names';
import type { Interval } from '../intervals/intervals';
import { nextInterval } from '../intervals/nextInterval';
import { linkedInterval, sharedMm } from './sampleChecks';

export type SampleSite = Pick<SampleFields, 'pointId' | 'holeId'>;
export type SamplePlace = Pick<SampleFields, 'fromM' | 'toM' | 'intervalId'>;

const NOWHERE: SamplePlace = { fromM: null, toM: null, intervalId: null };

/** A ticket book's numbers go on from this device's last one. `everLogged` is oldest first, deleted ones too. */
export function nextSampleName(everLogged: readonly Sample[], deviceId: string, initials: string): string {
  const used = everLogged.map(({ name }) => name);
  const series = { prefix: 'S', initials };
  return steppedName(nameToFollow(everLogged, deviceId, series) ?? '', used) ?? nextName(used, series);
}

/** Of the runs, or the domains, of the linked one's hole: that which holds most of the depths. */
export function linkAt(depths: Interval, linked: Run | Domain, records: RecordSource): string | null {
  let [best, mostMm] = [linked, sharedMm(linked, depths)];
  for (const other of records.childrenOf(linked.kind, linked.holeId)) {
    const heldMm = sharedMm(other, depths);
    if (heldMm > mostMm) [best, mostMm] = [other, heldMm];
  }
  return mostMm > 0 ? best.id : null;
}

interface Series {
  /** The latest sample of new ground, which is what a duplicate repeats. */
  last?: Sample & Interval;
  next: SamplePlace;
}

/** `justSaved` counts as the latest, even before it is stored. */
export function seriesIn(holeId: string | null, records: RecordSource, justSaved?: Sample): Series {
  const hole = records.get('hole', holeId);
  const logged = [...(hole ? records.childrenOf('sample', hole.id) : []), ...(justSaved ? [justSaved] : [])]
    .filter(hasDepths)
    .filter(({ type }) => type !== 'duplicate');
  const last = logged.at(-1);
  const depths = hole && last && nextInterval(logged, hole.totalDepthM, last);
  if (!depths) return { next: NOWHERE };
  const linked = linkedInterval(last, records);
  return { last, next: { ...depths, intervalId: linked ? linkAt(depths, linked, records) : null } };
}

/** In a hole, it follows on from the last sample there. */
export function blankSample(
  name: string,
  { pointId, holeId }: SampleSite,
  records: RecordSource,
): SampleFields {
  return {
    name,
    pointId,
    holeId,
    ...seriesIn(holeId, records).next,
    type: holeId === null ? 'rock' : 'halfCore',
    weightKg: null,
    bagNumber: '',
    lab: '',
    dispatchedOn: null,
    status: 'collected',
    notes: '',
  };
}

const INSERTED: SampleFields['type'][] = ['duplicate', 'standard', 'blank'];

/** "Save & next": the lab stays, and so does the type, unless the sample was inserted. */
export function sampleAfter(saved: Sample, name: string, records: RecordSource): SampleFields {
  const blank = blankSample(name, saved, records);
  const ordinary = [...records.childrenOf('sample', (saved.holeId ?? saved.pointId)!), saved].findLast(
    ({ type }) => !INSERTED.includes(type),
  );
  const { next } = seriesIn(saved.holeId, records, saved);
  return { ...blank, ...next, type: ordinary?.type ?? blank.type, lab: saved.lab };
}
