// What importing one file would do, and how it was read: all that the preview shows.
import type { LatLon } from '@/coordinates/position';
import { type OnProgress, progressTicker, stage } from '@/util/progress';
import { numberText } from '@/util/typedNumber';
import { counted } from '@/util/wording';

import type { Cell } from '../columns';
import { type Corrections, headerKey } from '../reading/corrections';
import type { ImportTable, RecordReader } from '../reading/importTable';
import { noteUnits, settleLengthUnits } from '../reading/lengthUnits';
import { isNamed, type Meaning } from '../reading/meaning';
import { propose } from '../reading/propose';
import type { Question, Reading, UsedColumn } from '../reading/reading';
import { Row } from '../reading/row';
import { FileRefusal, Refusal, shortened } from '../refusal';
import type { Sheet } from '../sheet/sheet';
import { type LineReport, Matcher, type ReadRow } from './matching';
import type { Staging } from './staging';

export interface ColumnPlan {
  heading: string;
  /** Null for a column that is not used. */
  meaning: Meaning | null;
  unit: UsedColumn['unit'];
  /** Not read, because the app works it out from the others. */
  derived: boolean;
  /** As they will be stored. Where they will not be, as the file has them. */
  firstValues: string[];
}

export interface FilePlan {
  fileName: string;
  /** Null where the file fits none. */
  table: ImportTable | null;
  /** Why none of the file can be imported. */
  refusal: string | null;
  /** The user's, or those remembered for the header. */
  corrections: Corrections;
  headerKey: string;
  columns: ColumnPlan[];
  questions: Question[];
  /** Of the file's points or collars. */
  places: LatLon[];
  newCount: number;
  sameCount: number;
  different: LineReport[];
  refused: LineReport[];
  notes: string[];
}

const FIRST_VALUES = 3;
/** First values are looked for in so many rows. */
const ROWS_SHOWN_FROM = 200;

export function emptyPlan(fileName: string, refusal: string | null = null): FilePlan {
  const lists = { columns: [], questions: [], places: [], different: [], refused: [], notes: [] };
  return {
    fileName,
    table: null,
    refusal,
    corrections: {},
    headerKey: '',
    newCount: 0,
    sameCount: 0,
    ...lists,
  };
}

export const openQuestions = ({ questions }: FilePlan): Question[] =>
  questions.filter(({ answer }) => answer === null);

function checkWidth({ width, delimiter }: Sheet, cells: readonly string[]): void {
  if (cells.slice(width).every((cell) => cell.trim() === '')) return;
  const advice =
    delimiter === ',' ? 'decimal commas and text with commas' : 'text that has the separator in it';
  throw new Refusal(
    `The row has ${cells.length} cells and the header ${width}. Put quotes around ${advice}.`,
  );
}

/** Values as they will be stored, by meaning. */
type StoredValues = Map<string, Cell[]>;

function keepFirstValues(
  stored: StoredValues,
  reader: RecordReader,
  firstRows: readonly Row[],
  rows: readonly ReadRow[],
): void {
  for (const { meaning } of firstRows[0]?.reading.used ?? []) {
    const { name, numeric } = meaning;
    const places = firstRows.flatMap((row, place) => (row.text(name) ? place : [])).slice(0, FIRST_VALUES);
    const cells = places.map((place) => reader.cells(rows[place].fields)[name]);
    if (cells[0] !== undefined) stored.set(name, cells);
    else if (numeric && !stored.has(name))
      stored.set(
        name,
        places.map((place) => firstRows[place].numberIfAny(name)),
      );
  }
}

async function planRecords(
  reader: RecordReader,
  reading: Reading,
  plan: FilePlan,
  stored: StoredValues,
  onProgress: OnProgress,
): Promise<number> {
  const { sheet, staging } = reading;
  const [rows, firstRows]: [ReadRow[], Row[]] = [[], []];
  await sheet.forEachRow(
    (cells, line) => {
      try {
        if (cells.length > sheet.width) checkWidth(sheet, cells);
        const row = new Row(reading, cells, line);
        const fields = reader.read(row);
        if (fields && rows.push({ line, fields }) <= ROWS_SHOWN_FROM) firstRows.push(row);
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        plan.refused.push({ line, message: error.message });
      }
    },
    stage(onProgress, 0, 0.45),
  );
  reader.settle?.(rows.map(({ fields }) => fields));
  keepFirstValues(stored, reader, firstRows, rows);
  if (reader.kind === 'point' || reader.kind === 'hole')
    plan.places = rows.map(({ fields }) => fields as LatLon);

  const outcome = await new Matcher(reader, staging, reading.has).match(rows, stage(onProgress, 0.45, 0.9));
  staging.add(reader.kind, outcome.added);
  if (outcome.wereDeleted)
    reading.note('Rows that were imported before and then deleted are imported again.');
  await reader.finish?.(
    outcome.added.map(({ fields }) => fields),
    progressTicker(stage(onProgress, 0.9, 1)),
  );
  plan.newCount += outcome.added.length;
  plan.sameCount += outcome.sameCount;
  plan.different = plan.different.concat(outcome.different);
  plan.refused = plan.refused.concat(outcome.refused);
  return outcome.added.length;
}

async function planRows(
  table: ImportTable,
  reading: Reading,
  plan: FilePlan,
  stored: StoredValues,
  onProgress: OnProgress,
): Promise<void> {
  settleLengthUnits(reading);
  const readers = table.readers(reading);
  const counts: string[] = [];
  for (const [place, reader] of readers.entries()) {
    const progress = stage(onProgress, place / readers.length, (place + 1) / readers.length);
    counts.push(counted(await planRecords(reader, reading, plan, stored, progress), reader.kind));
  }
  if (readers.length > 1) reading.note(`New: ${counts.join(' and ')}.`);
  if (reading.sheet.rowCount === 0) reading.note('The table has no rows.');
  noteUnits(reading);
  plan.notes = reading.noteTexts;
  // A row that gives two records may fail both for one cause.
  plan.refused = plan.refused
    .sort((a, b) => a.line - b.line)
    .filter(({ line }, place, all) => line !== all[place - 1]?.line);
}

export async function planFile(
  fileName: string,
  sheet: Sheet,
  corrections: Corrections,
  staging: Staging,
  onProgress: OnProgress,
): Promise<FilePlan> {
  const { table, reading, problem } = propose(sheet, staging, corrections);
  const stored: StoredValues = new Map();
  let plan = emptyPlan(fileName, problem);
  try {
    if (table && !problem) await planRows(table, reading, plan, stored, onProgress);
  } catch (error) {
    if (!(error instanceof FileRefusal)) throw error;
    plan = emptyPlan(fileName, error.message);
  }
  const questions = [...reading.questions.values()].filter(({ answer }) => answer !== null || !plan.refusal);
  if (questions.some(({ answer }) => answer === null)) {
    // What was read on a stand-in answer is not shown.
    plan = emptyPlan(fileName);
    stored.clear();
  }
  const columns = sheet.columns.map((column): ColumnPlan => {
    const { meaning = null, unit = null } = reading.used.find(({ index }) => index === column.index) ?? {};
    const values = stored.get(meaning?.name ?? '') ?? column.values.texts.slice(0, FIRST_VALUES);
    return {
      heading: column.heading,
      meaning,
      unit,
      derived:
        !meaning &&
        !!table?.exported.columns.some(
          ({ name }) => isNamed(column, name) && !table.meanings.some((each) => each.name === name),
        ),
      firstValues: values.map((value) =>
        typeof value === 'number'
          ? numberText(value, meaning?.unit === 'deg' ? 6 : 3)
          : shortened(value ?? '–'),
      ),
    };
  });
  return { ...plan, table, corrections, headerKey: headerKey(sheet), columns, questions };
}
