// What needs a person's eye after a merge: disputes, and records that break a rule together.
import { type IntervalFault, intervalFaultLabel, intervalFaults } from '@/geology/intervals/intervals';
import { blocksSaving, runFlagLabel, runFlags } from '@/geology/intervals/runs/runFlags';
import { depthFaults } from '@/geology/samples/sampleChecks';
import { structureFlags } from '@/geology/structures/structureChecks';
import { DISPUTE_LABELS } from '@/records/dispute';
import { type AnyRecord, KINDS } from '@/records/register';
import { type Change, changeOf } from '@/storage/project/author';
import type { OpenProject } from '@/storage/project/openProject';
import { namesakes } from '@/util/names';
import type { LengthUnit } from '@/util/units';

const UNIQUELY_NAMED = KINDS.filter((kind) => ['point', 'hole', 'sample'].includes(kind));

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
  const remarks = new Map<AnyRecord, string[]>();
  const note = (record: AnyRecord, texts: string[]): void => {
    if (texts.length > 0) remarks.set(record, [...(remarks.get(record) ?? []), ...texts]);
  };
  const noteFaults = (record: AnyRecord, faults: IntervalFault[]): void =>
    note(
      record,
      faults.filter(blocksSaving).map((fault) => intervalFaultLabel(fault, unit)),
    );
  for (const record of disputesOf(project)) note(record, [DISPUTE_LABELS[project.disputeOf(record.id)!]]);
  for (const kind of UNIQUELY_NAMED) {
    const all = project.all(kind) as readonly (AnyRecord & { name: string })[];
    for (const record of all)
      if (namesakes(all, record.name).length > 1) note(record, [`Another ${kind} has this name`]);
  }
  for (const hole of project.all('hole')) {
    for (const [run, flags] of runFlags(project.childrenOf('run', hole.id), hole))
      note(
        run,
        flags.filter(blocksSaving).map((flag) => runFlagLabel(flag, unit)),
      );
    for (const structure of project.childrenOf('structure', hole.id))
      note(structure, structureFlags(structure, hole, unit));
    for (const kind of ['domain', 'coreBox'] as const)
      for (const [record, faults] of intervalFaults(project.childrenOf(kind, hole.id), hole.totalDepthM))
        noteFaults(record, faults);
    for (const sample of project.childrenOf('sample', hole.id))
      noteFaults(sample, depthFaults(sample, sample.id, project));
  }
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
