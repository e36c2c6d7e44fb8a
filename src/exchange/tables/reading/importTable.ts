// What a table must say about itself to be imported.
import type { Fields } from '@/records/register';
import type { ProgressTick } from '@/util/progress';

import type { Cells, Column } from '../columns';
import type { ExportTable } from '../table';
import type { Meaning } from './meaning';
import type { Reading } from './reading';
import type { Row } from './row';

export type ImportKind =
  'code' | 'point' | 'hole' | 'surveyStation' | 'run' | 'domain' | 'structure' | 'sample';

/** Makes one kind of record from a file's rows, and matches them with the project's own. */
export interface RecordReader<K extends ImportKind = ImportKind> {
  kind: K;
  /** Null for a row that gives no record of this kind. Throws a Refusal for one that cannot be read. */
  read(row: Row): Fields<K> | null;
  /** Once every row has been read, for what only the whole file shows. */
  settle?(all: readonly Fields<K>[]): void;
  /** What makes two rows the same record. Ids are derived from it, so it must never change. */
  key(fields: Fields<K>): string;
  /** Whether rows with one key are separate records, as two identical joints are. */
  keyRepeats?(fields: Fields<K>): boolean;
  /** Whether the project holds this already without such a record. */
  isImplied?(fields: Fields<K>): boolean;
  /** Whether the row only fills in what the record lacks, and so may be saved over it. */
  completes?(fields: Fields<K>, record: Fields<K>): boolean;
  /** Hears which record each line is, new or not. */
  matched?(line: number, id: string): void;
  label(fields: Fields<K>): string;
  /** A record as it would be exported. */
  cells(fields: Fields<K>): Cells;
  columns: readonly Column[];
  /** The columns that a row and a record are compared on. Without this, all that the file has. */
  compares?(columnName: string, fields: Fields<K>): boolean;
  /** Stages whatever the new records need beside them. */
  finish?(added: readonly Fields<K>[], tick: ProgressTick): void | Promise<void>;
}

export interface ImportTable {
  /** The same table on its way out, which gives it its name and title. */
  exported: ExportTable;
  /** The terms that the name of such a file may have. */
  fileTerms: string;
  /** A table whose records its rows may hold too. */
  alsoGives?: ImportTable;
  meanings: readonly Meaning[];
  /** For the message about a file that lacks it. */
  needs: string;
  /** Finds, by their values alone, columns that it needs and that no heading names. */
  guess?(reading: Reading): void;
  isComplete(reading: Reading): boolean;
  /** Whether a complete reading is also what such a file usually is. `namedSo` is the word of the file's name. */
  isLikely(reading: Reading, namedSo: boolean): boolean;
  /** Asks about the columns, and gives a reader for each kind of record that a row holds, parents first. */
  readers(reading: Reading): RecordReader[];
}
