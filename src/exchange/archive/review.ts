// What needs a person's eye after a merge: disputes, and records that break a rule together.
import { DISPUTE_LABELS } from '@/geology/dispute';
import { type IntervalFault, intervalFaultLabel, intervalFaults } from '@/geology/intervals';
import { namesakes } from '@/geology/names';
import { type AnyRecord, KINDS } from '@/geology/records';
import { blocksSaving, runFlagLabel, runFlags } from '@/geology/runFlags';
import { depthFaults } from '@/geology/sampleChecks';
import { structureFlags } from '@/geology/structureChecks';
import type { LengthUnit } from '@/geology/units';
import { type Change, changeOf } from '@/storage/author';
import type { OpenProject } from '@/storage/openProject';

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
