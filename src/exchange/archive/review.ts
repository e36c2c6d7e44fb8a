// What needs a person's eye after a merge: disputes, and records that break a rule together.
import sameContent from 'fast-deep-equal';

import { DISPUTE_LABELS } from '@/geology/dispute';
import { type Interval, intervalFaultLabel, intervalFaults } from '@/geology/intervals';
import { namesakes } from '@/geology/names';
import { type AnyRecord, fieldsOf, KINDS } from '@/geology/records';
import { blocksSaving, runFlagLabel, runFlags } from '@/geology/runFlags';
import { structureFlags } from '@/geology/structureChecks';
import type { LengthUnit } from '@/geology/units';
import { capitalised } from '@/geology/wording';
import { type Change, changeOf } from '@/storage/author';
import type { OpenProject } from '@/storage/openProject';

const UNIQUELY_NAMED = KINDS.filter((kind) => ['point', 'hole', 'sample'].includes(kind));
const DOWN_A_HOLE = KINDS.filter((kind) => ['domain', 'sample', 'coreBox'].includes(kind));

export interface Finding {
  record: AnyRecord;
  remarks: string[];
}

/** Disputes come first. What came back with its parent is settled with it, and is not listed. */
export function findingsOf(project: OpenProject, unit: LengthUnit): Finding[] {
  const remarks = new Map<AnyRecord, string[]>();
  const note = (record: AnyRecord, texts: string[]): void => {
    if (texts.length > 0) remarks.set(record, [...(remarks.get(record) ?? []), ...texts]);
  };
  for (const record of project.index.disputed()) {
    const dispute = project.disputeOf(record.id);
    if (dispute && record.kind !== 'device' && !record.deletedWith) note(record, [DISPUTE_LABELS[dispute]]);
  }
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
    for (const kind of DOWN_A_HOLE) {
      const intervals = project
        .childrenOf(kind, hole.id)
        .filter((record) => 'fromM' in record && record.fromM !== null && record.toM !== null);
      for (const [record, faults] of intervalFaults(intervals as (AnyRecord & Interval)[], hole.totalDepthM))
        note(
          record,
          faults.filter(blocksSaving).map((fault) => intervalFaultLabel(fault, unit)),
        );
    }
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

export interface ComparedField {
  label: string;
  texts: string[];
  differs: boolean;
}

const UNITS: Record<string, string> = { M: ', m', Cm: ', cm', Deg: ', °', Pct: ', %', Px: ', px' };

function labelOf(key: string): string {
  const [, stem, unit = ''] = /^(.+?)(M|Cm|Deg|Pct|Px|Id)?$/.exec(key) as RegExpExecArray;
  return capitalised(stem.replace(/[A-Z]/g, ' $&').toLowerCase()) + (UNITS[unit] ?? '');
}

function textOf(project: OpenProject, value: unknown): string {
  if (value === null || value === undefined || value === '') return '–';
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (typeof value === 'number') return String(Number(value.toFixed(8)));
  if (Array.isArray(value))
    return value.some((item) => typeof item === 'object')
      ? `${value.length} in all`
      : value.join(', ') || '–';
  if (typeof value === 'object')
    return Object.entries(value)
      .map(([key, item]) => `${labelOf(key)}: ${textOf(project, item)}`)
      .join('\n');
  const named = project.index.find(String(value));
  return named && 'name' in named ? named.name : String(value);
}

/** Each field that holds something, as stored, with those that differ first. */
export function comparedFields(project: OpenProject, sides: readonly AnyRecord[]): ComparedField[] {
  const contents = sides.map((side) => fieldsOf(side) as Record<string, unknown>);
  return Object.keys(contents[0])
    .map((key) => ({
      label: labelOf(key),
      texts: contents.map((content) => textOf(project, content[key])),
      differs: contents.some((content) => !sameContent(content[key], contents[0][key])),
    }))
    .filter(({ texts }) => texts.some((text) => text !== '–'))
    .sort((a, b) => Number(b.differs) - Number(a.differs));
}
