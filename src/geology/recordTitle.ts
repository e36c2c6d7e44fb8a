import { STRUCTURE_TYPE_LABELS } from '@/records/kinds/structure';
import type { AnyRecord, RecordSource } from '@/records/register';
import { lengthLabel, type LengthUnit } from '@/util/units';
import { intervalLabel } from './intervals/intervals';
import { lineLabel, lineOf, planeLabel, type PlaneNotation, planeOf } from './structures/orientation';
import { distinctName } from './twins';

/** How a record is named inside a sentence: "Saved run 10.00–13.00 m". */
export function recordTitle(record: AnyRecord, unit: LengthUnit, notation?: PlaneNotation): string {
  switch (record.kind) {
    case 'project':
      return `project ${record.name}`;
    case 'device':
      return `device ${record.name}`;
    case 'collection':
      return `collection ${record.name}`;
    case 'specimen':
      return `specimen ${record.rockName}`;
    case 'point':
      return `point ${record.name}`;
    case 'hole':
      return `hole ${record.name}`;
    case 'run':
    case 'domain':
      return `${record.kind} ${intervalLabel(record, unit)}`;
    case 'surveyStation':
      return `survey at ${lengthLabel(record.depthM, unit)}`;
    case 'sample':
      return `sample ${record.name}`;
    case 'structure': {
      const type = record.type === 'other' ? 'structure' : STRUCTURE_TYPE_LABELS[record.type].toLowerCase();
      if (record.depthM !== null) return `${type} at ${lengthLabel(record.depthM, unit)}`;
      const [plane, line] = [planeOf(record), lineOf(record)];
      if (plane) return `${type} ${planeLabel(plane, notation)}`;
      return line ? `line ${lineLabel(line)}` : type;
    }
    case 'layer':
      return `layer ${record.name}`;
    case 'shape':
      return `shape ${record.name}`.trim();
    case 'coreBox':
      return `core box ${record.number}`;
    case 'media':
      return record.type;
    case 'code':
      return `code ${record.code}`;
    case 'track':
      return `track ${record.name}`;
    case 'markerStyle':
      return `marker style ${record.name}`;
  }
}

/** As `recordTitle`, and for a point or hole with a twin, whose it is. */
export function distinctTitle(
  record: AnyRecord,
  source: RecordSource,
  unit: LengthUnit,
  notation?: PlaneNotation,
): string {
  const isSite = record.kind === 'point' || record.kind === 'hole';
  return recordTitle(isSite ? { ...record, name: distinctName(record, source) } : record, unit, notation);
}
