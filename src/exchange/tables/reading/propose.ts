// Proposes how to read a file. Each table takes the columns that fit it best, and the likeliest table wins.
import { capitalised } from '@/util/wording';

import type { Staging } from '../importing/staging';
import { someOf } from '../refusal';
import { IMPORT_TABLES } from '../register';
import type { Sheet } from '../sheet/sheet';
import { namesGrade, says, wordsOf } from '../sheet/words';
import type { Corrections } from './corrections';
import type { ImportTable } from './importTable';
import { hasExportHeader, matchColumns } from './matchColumns';
import type { Reading } from './reading';

interface Proposal {
  /** Null where the file fits none. The reading is then the nearest one. */
  table: ImportTable | null;
  reading: Reading;
  /** Why the file cannot be read this way. */
  problem: string | null;
}

/** A file's name only decides between tables that its columns fit equally well. */
const SCORE = { correctedColumn: 4, likely: 2, fileName: 1 };

/** The table that the last telling word of a file's name stands for: "Site survey - collars.csv" holds collars. */
function tableInName(fileName: string): ImportTable | undefined {
  return wordsOf(fileName)
    .terms.flatMap((term) => IMPORT_TABLES.filter(({ fileTerms }) => fileTerms.split(' ').includes(term)))
    .at(-1);
}

const needsOf = ({ exported, needs }: ImportTable): string => `the ${exported.name} table needs ${needs}`;

function problemOf(table: ImportTable, reading: Reading): string | null {
  if (!table.isComplete(reading)) return `${capitalised(needsOf(table))}. Say which columns those are.`;
  const [rival, used] = reading.ties.find(([, column]) => reading.used.includes(column)) ?? [];
  return rival && used
    ? `"${used.heading}" and "${rival.heading}" could both be ${used.meaning.name}. Say which it is.`
    : null;
}

interface Candidate {
  table: ImportTable;
  reading: Reading;
  complete: boolean;
  likely: boolean;
  score: number;
}

/** Grades over intervals, with nothing else that a table is likely to want. */
function assayProblem({ columns }: Sheet): string | null {
  const grades = columns.filter(({ heading }) => namesGrade(heading)).map(({ heading }) => heading);
  if (grades.length === 0 || !columns.some((column) => says(column, 'from'))) return null;
  return `The file holds assay values (${someOf(grades)}), which the app does not keep, and has no sample IDs or lithology.`;
}

function fitsNoTable(all: Candidate[], sheet: Sheet): Proposal {
  const [{ table, reading }] = all.sort(
    (a, b) =>
      b.reading.used.length - a.reading.used.length || a.table.meanings.length - b.table.meanings.length,
  );
  const found = reading.used.map(({ meaning }) => meaning.name);
  const nearest = found.length > 1 ? ` It has ${found.join(', ')}; ${needsOf(table)}.` : '';
  const problem =
    assayProblem(sheet) ??
    `The header fits no table that can be imported.${nearest} Choose the kind of table, and say what its columns are.`;
  return { table: null, reading, problem };
}

/** The best first. */
function candidates(
  tables: readonly ImportTable[],
  sheet: Sheet,
  staging: Staging,
  corrections: Corrections,
): Candidate[] {
  const inName = tableInName(sheet.name);
  return tables
    .map((table, place) => {
      const reading = matchColumns(table, sheet, staging, corrections);
      const complete = table.isComplete(reading);
      const likely = complete && table.isLikely(reading, table === inName);
      const obeyed = reading.used.filter(({ by }) => by === 'user').length * SCORE.correctedColumn;
      const score =
        obeyed +
        (likely ? SCORE.likely : 0) +
        (table === inName ? SCORE.fileName : 0) -
        place / tables.length;
      return { table, reading, complete, likely, score };
    })
    .sort((a, b) => Number(b.complete) - Number(a.complete) || b.score - a.score);
}

export function propose(sheet: Sheet, staging: Staging, corrections: Corrections): Proposal {
  const chosen =
    IMPORT_TABLES.find(({ exported }) => exported.name === corrections.table) ??
    IMPORT_TABLES.find((table) => hasExportHeader(table, sheet));
  const tables = chosen
    ? [chosen, ...IMPORT_TABLES.filter(({ alsoGives }) => alsoGives === chosen)]
    : IMPORT_TABLES;
  const all = candidates(tables, sheet, staging, corrections);
  const { table, reading, complete, likely } =
    all.find((each) => each.table === chosen && (each.complete || !all[0].complete)) ?? all[0];
  if (!chosen && (!complete || (!likely && assayProblem(sheet)))) return fitsNoTable(all, sheet);

  const left = reading.unused.map(({ index }) => index);
  for (const other of chosen ? [] : all) {
    const more = other.reading.used.filter(({ index }) => left.includes(index)).map(({ heading }) => heading);
    if (other.likely && more.length > 0)
      reading.note(
        `Read as ${other.table.exported.title}, the file would give ${someOf(more)}. It can be imported both ways.`,
      );
  }
  return { table, reading, problem: problemOf(table, reading) };
}
