// What needs a person's eye after a merge: disputes, and records that break a rule together.
import { type BrokenRules, brokenRulesIn, sharedNames } from '@/geology/recordChecks';
import { DISPUTE_LABELS } from '@/records/dispute';
import type { AnyRecord } from '@/records/register';
import { type Change, changeOf } from '@/storage/project/author';
import type { OpenProject } from '@/storage/project/openProject';
import type { LengthUnit } from '@/util/units';

interface Finding {
  record: AnyRecord;
  remarks: string[];
}

/** What came back with its parent is settled with it, and is not listed. */
export function disputesOf(project: OpenProject): AnyRecord[] {
  return project.index.disputed().filter(({ kind, deletedWith }) => kind !== 'device' && !deletedWith);
}

/** Disputes come first. */
export function findingsOf(project: OpenProject, unit: LengthUnit): Finding[] {
  const found = [
    ...disputesOf(project).map((record): BrokenRules => [
      record,
      [DISPUTE_LABELS[project.disputeOf(record.id)!]],
    ]),
    ...sharedNames(project),
    ...project.all('hole').flatMap((hole) => brokenRulesIn(hole, project, unit)),
  ];
  const remarks = new Map<AnyRecord, string[]>();
  for (const [record, texts] of found) remarks.set(record, [...(remarks.get(record) ?? []), ...texts]);
  return Array.from(remarks, ([record, texts]) => ({ record, remarks: texts }));
}

export function writerOf(project: OpenProject, { deviceId }: AnyRecord): string {
  return project.get('device', deviceId)?.name ?? 'another device';
}

/** A side as a record of its own, named after its device. A sample keeps its number, which is on a bag. */
export function separateCopy(project: OpenProject, side: AnyRecord): Change {
  const renamed =
    'name' in side && (side.kind as string) !== 'sample'
      ? { ...side, name: `${side.name} (${writerOf(project, side)})` }
      : side;
  return { ...changeOf(renamed), id: project.newId() };
}
