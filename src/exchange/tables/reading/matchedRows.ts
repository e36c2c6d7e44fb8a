import type { Match } from './headings';

export interface SheetRow {
  line: number;
  cells: string[];
}

/** A file's rows, with the column that each known name was found in. */
export interface MatchedRows {
  matches: Map<string, Match>;
  rows: SheetRow[];
}
