// What needs a person's eye after a merge: disputes, and records that break a rule together.
import { allBrokenRules } from '@/geology/projectChecks';
import { type BrokenRules, brokenRulesIn } from '@/geology/recordChecks';
import { recordTitle } from '@/geology/recordTitle';
import { twinFlag } from '@/geology/twins';
import { DISPUTE_LABELS } from '@/records/dispute';
import { lacksLastEdits } from '@/records/purgedVersions';
import type { AnyRecord } from '@/records/register';
import type { OpenProject } from '@/storage/project/openProject';
import type { LengthUnit } from '@/util/units';
import { capitalised } from '@/util/wording';

const MOST_TWINS_NAMED = 2;

interface Finding {
  record: AnyRecord;
  remarks: string[];
}

/** What came back with its parent is settled with it, and is not listed. */
export function disputesOf(project: OpenProject): AnyRecord[] {
  return project.index
    .disputed()
    .filter(({ kind, id }) => kind !== 'device' && project.disputeOf(id) !== 'withParent');
}

/** Disputes come first. */
export function findingsOf(project: OpenProject, unit: LengthUnit): Finding[] {
  const found = [
    ...disputesOf(project).map((record): BrokenRules => [
      record,
      [DISPUTE_LABELS[project.disputeOf(record.id)!]],
    ]),
    ...allBrokenRules(project, unit),
  ];
  const remarks = new Map<AnyRecord, string[]>();
  for (const [record, texts] of found) remarks.set(record, [...(remarks.get(record) ?? []), ...texts]);
  return Array.from(remarks, ([record, texts]) => ({ record, remarks: texts }));
}

export function writerOf(project: OpenProject, { deviceId }: AnyRecord): string {
  return project.get('device', deviceId)?.name ?? 'another device';
}

/** What the user should know of a record that has just been restored, or of what came back with it. */
export function remarksOnRestored(project: OpenProject, deletion: AnyRecord, unit: LengthUnit): string[] {
  const record = project.index.find(deletion.id) ?? deletion;
  const above = project.index.withAncestors(record);
  const broken = new Map(
    above.flatMap((each) => (each.kind === 'hole' ? brokenRulesIn(each, project, unit) : [])),
  );
  const twins = [...above, ...project.descendantsOf(record.id)].filter((each) => twinFlag(each, project));
  return [
    ...twins
      .slice(0, MOST_TWINS_NAMED)
      .map((twin) => `${capitalised(recordTitle(twin, unit))} now shares its name with another`),
    ...(broken.get(record) ?? []),
    ...(lacksLastEdits(deletion) ? ['Its last edits were purged on another device: check it'] : []),
  ];
}
