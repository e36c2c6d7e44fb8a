// What a table must say about itself to be exported.
import type { CoordinateSystem } from '@/coordinates/system';
import { flagsOfKind } from '@/geology/recordChecks';
import { twinFlag } from '@/geology/twins';
import { DISPUTE_LABELS } from '@/records/dispute';
import type { AnyRecord, Hole, Kind, Point, RecordSource, Stored } from '@/records/register';

import type { Cells, Column } from './columns';

export interface ExportSource {
  records: RecordSource;
  system: CoordinateSystem;
  /** The points and holes to export, by name. Children follow their parent. */
  sites<K extends 'point' | 'hole'>(kind: K): readonly (K extends 'point' ? Point : Hole)[];
}

export interface ExportTable {
  /** Ends the file's name. */
  name: string;
  title: string;
  kind: Kind;
  /** The record that each row stands for, where that is not simply each one of its kind. */
  rowRecords?(records: RecordSource): readonly AnyRecord[];
  columns: readonly Column[];
  /** One lazy batch of rows for each point or hole, so that an export can pause between them. */
  batches(source: ExportSource): (() => Cells[])[];
}

type Flag = string | null | undefined;

/** A row's flags, and then what a merge left unsettled about its record. */
export function flagsCell(flags: readonly Flag[], id: string, records: RecordSource): string {
  const named = records.get('point', id) ?? records.get('hole', id) ?? records.get('sample', id);
  const dispute = records.disputeOf?.(id);
  const all = [...flags, named && twinFlag(named, records), dispute && DISPUTE_LABELS[dispute]];
  return all.filter((flag, place) => flag && all.indexOf(flag) === place).join('; ');
}

/** What gives the flags cell of each of a hole's records: its faults and likely slips, and any more. */
export function flagsCellsIn<K extends Kind>(
  kind: K,
  hole: Hole,
  records: RecordSource,
): (record: Stored<K>, more?: readonly Flag[]) => string {
  const flagsOf = flagsOfKind(kind, hole, records, 'm')!;
  return (record, more = []) =>
    flagsCell([...flagsOf(record).map(({ message }) => message), ...more], record.id, records);
}
