// What a table must say about itself to be exported, and what more to be imported.
import type { CoordinateSystem } from '@/coordinates/system';
import { flagsOfKind } from '@/geology/recordChecks';
import { twinFlag } from '@/geology/twins';
import { DISPUTE_LABELS } from '@/records/dispute';
import type { AnyRecord, Fields, Hole, Kind, Point, RecordSource, Stored } from '@/records/register';
import type { ProgressTick } from '@/util/progress';

import type { Cells, Column } from './columns';
import type { Staging } from './importing/staging';
import type { MatchedRows } from './reading/matchedRows';
import type { Row } from './reading/row';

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

export type ImportKind = 'point' | 'hole' | 'run' | 'structure';

/** Whether a file has a column. */
export type Has = (columnName: string) => boolean;

export interface ImportTable<K extends ImportKind = ImportKind> {
  kind: K;
  title: string;
  columns: readonly Column[];
  /** For the message about a header that fits no table. */
  needs: string;
  /** `unused` holds the other headings. All are in the form of an alias. */
  fits(has: Has, unused: readonly string[], headingOf: (columnName: string) => string): boolean;
  /** Throws a Refusal for a column whose values cannot be what its heading was taken for. */
  checkColumns?(sheet: MatchedRows): void;
  /** Throws a Refusal for a row that cannot be read. */
  read(row: Row, staging: Staging): Fields<K>;
  /** What makes two rows the same record. Ids are derived from it, so it must never change. */
  key(fields: Fields<K>, staging: Staging, has: Has): string;
  /** Whether rows with one key are separate records, as two identical joints are. */
  keyRepeats?: boolean;
  label(fields: Fields<K>, staging: Staging): string;
  /** The cells that a row and a record are compared on. */
  cells(fields: Fields<K>, staging: Staging): Cells;
  /** The columns that count in that comparison. Without this, all that the file has. */
  compares?(columnName: string, fields: Fields<K>, has: Has): boolean;
  /** Stages whatever the new records need beside them, and returns notes for the preview. */
  finish?(added: readonly Fields<K>[], staging: Staging, tick: ProgressTick): string[] | Promise<string[]>;
}

/** Rule checks block forms only: a row that breaks one is imported. */
export function flaggedNote(count: number): string[] {
  if (count === 0) return [];
  return [
    count === 1
      ? '1 row breaks a logging rule. It is kept as it is, and flagged.'
      : `${count} rows break a logging rule. They are kept as they are, and flagged.`,
  ];
}
