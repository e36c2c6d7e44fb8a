// Proposes how to read a file. Each table takes the columns that fit it best, and the likeliest table wins.
import { sameName } from '@/util/names';
import { capitalised } from '@/util/wording';

import { cellText } from '../columns';
import type { Staging } from '../importing/staging';
import { someOf } from '../refusal';
import { IMPORT_TABLES } from '../register';
import type { FileColumn, Sheet } from '../sheet/sheet';
import { sameQuantity } from '../sheet/units';
import { namesGrade, says, wordsOf } from '../sheet/words';
import type { Corrections } from './corrections';
import type { ImportTable } from './importTable';
import { isNamed, type Meaning, rankOf } from './meaning';
import { Reading } from './reading';

export interface Proposal {
  /** Null where the file fits none. The reading is then the nearest one. */
  table: ImportTable | null;
  reading: Reading;
  /** Why the file cannot be read this way. */
  problem: string | null;
}

/** Two ranks that beat any heading, and a difference that is too small to choose by. */
const RANK = { exportHeader: -20, knownNames: -10, tie: 0.02 };
/** A file's name only decides between tables that its columns fit equally well. */
const SCORE = { correctedColumn: 4, likely: 2, fileName: 1 };

/** Has the columns that the table has had since the first release, under their own names. */
function hasExportHeader({ exported }: ImportTable, sheet: Sheet): boolean {
  const flagsAt = exported.columns.findIndex(({ name }) => name === 'flags');
  return exported.columns
    .slice(0, flagsAt < 0 ? undefined : flagsAt)
    .every(({ name }) => sheet.columns.some((column) => isNamed(column, name)));
}

/** A spreadsheet drops the trailing zeros that an export writes. */
function hasExportNumbers({ exported }: ImportTable, { columns }: Reading): boolean {
  return exported.columns.every(
    ({ name, type }) =>
      type === 'text' ||
      (columns[name]?.values.texts.slice(0, 20) ?? []).every((text) => cellText(+text, type) === text),
  );
}

/** A column of the project's own hole or point names is that, whatever its heading. */
function rankAsNames(column: FileColumn, { name }: Meaning, byWords: number, staging: Staging): number {
  const kind = name === 'hole_id' ? 'hole' : name === 'point_id' ? 'point' : null;
  const unnamed = byWords === Infinity;
  if (!kind || (unnamed && (column.values.areNumbers || says(column, 'other sample hole')))) return byWords;
  const share = column.values.shareThat((text) => staging.idsNamed(kind, text).length > 0);
  return share < 0.5 ? byWords : RANK.knownNames - share + Math.min(byWords, 20) / 100;
}

/** By more than two datums that are both taken as WGS 84 do. */
const differ = (a: FileColumn, b: FileColumn): boolean =>
  a.values.byRow.some((value, row) => Math.abs(value - b.values.byRow[row]) > 1e-5 * Math.abs(value));

function readAs(
  table: ImportTable,
  sheet: Sheet,
  staging: Staging,
  { columns = [], answers = {} }: Corrections,
): Reading {
  const correctionOf = (column: FileColumn): (typeof columns)[number] | undefined =>
    columns.find(({ heading }) => sameName(heading, column.heading));
  const offered = sheet.columns.filter((column) => correctionOf(column)?.meaning !== null);
  const reading = new Reading({ ...sheet, columns: offered }, staging, answers);
  for (const column of offered) {
    const chosen = table.meanings.find(({ name }) => name === correctionOf(column)?.meaning);
    if (chosen)
      reading.use(
        column,
        chosen,
        'user',
        sameQuantity(column.words.unit, chosen.unit) ? column.words.unit : null,
      );
  }

  const isExport = hasExportHeader(table, sheet);
  const namesParents = table.exported.kind !== 'point' && table.exported.kind !== 'hole';
  const fits = reading.unused.flatMap((column) => {
    const exportedAs = isExport && table.exported.columns.find(({ name }) => isNamed(column, name))?.name;
    return table.meanings.flatMap((meaning) => {
      if (exportedAs)
        return meaning.name === exportedAs ? { column, meaning, rank: RANK.exportHeader, named: true } : [];
      const byWords = rankOf(column, meaning, sheet);
      const rank = namesParents ? rankAsNames(column, meaning, byWords, staging) : byWords;
      return rank === Infinity ? [] : { column, meaning, rank, named: byWords < Infinity };
    });
  });
  const taken = new Map<FileColumn, (typeof fits)[number]>();
  for (const fit of fits.sort((a, b) => a.rank - b.rank || a.column.index - b.column.index)) {
    if (taken.has(fit.column) || reading.has(fit.meaning.name)) continue;
    reading.use(fit.column, fit.meaning, fit.named ? 'heading' : 'values');
    taken.set(fit.column, fit);
  }
  for (const { column, meaning, rank } of taken.values()) {
    const rival = fits.find(
      (fit) => fit.meaning === meaning && fit.rank - rank < RANK.tie && !taken.has(fit.column),
    )?.column;
    if (rival && meaning.numeric && differ(rival, column))
      reading.ties.push([rival, reading.columns[meaning.name]!]);
  }

  table.guess?.(reading);
  for (const column of reading.used) {
    const unit = correctionOf(column)?.unit;
    if (unit && sameQuantity(unit, column.meaning.unit)) Object.assign(column, { unit, by: 'user' });
  }
  reading.isOwnExport = isExport && hasExportNumbers(table, reading);
  return reading;
}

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
      const reading = readAs(table, sheet, staging, corrections);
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
