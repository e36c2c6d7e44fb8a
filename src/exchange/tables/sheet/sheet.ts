// From a file's bytes to its columns, each with the words of its heading and a sample of its values.
import { fileLimitProblem } from '@/records/limits';
import { afterArrival, type ByteSource } from '@/storage/media/projectFiles';
import { sameName } from '@/util/names';
import type { OnProgress } from '@/util/progress';

import { FileRefusal } from '../refusal';
import { findHeader } from './header';
import { type Mark, type MarkRole, markRoles } from './numbers';
import { forEachRow, trimCell, type VisitRow } from './sheetRows';
import { type Unit, unitNamed } from './units';
import { Values } from './values';
import { type Words, wordsOf } from './words';

const MAX_TABLE_BYTES = 50 * 1024 * 1024;
const MAX_COLUMNS = 1000;
const SAVE_AS_UTF8 = 'In the spreadsheet, save it as "CSV UTF-8".';
/** The sample is the first rows, and then one in so many. */
const FIRST_ROWS = 200;
const ONE_IN = 199;

export type TableFile = ByteSource & { name: string };

export interface FileColumn {
  index: number;
  /** No two of a file are alike: a blank or repeated one is given its column's number. */
  heading: string;
  words: Words;
  values: Values;
}

export interface Sheet {
  /** The file's name, without its folder and ending. */
  name: string;
  /** The lines above the header. */
  title: string;
  delimiter: string;
  /** The number of cells in the header. */
  width: number;
  /** Without those that have neither a heading nor a value. */
  columns: FileColumn[];
  rowCount: number;
  markRoles: Record<Mark, MarkRole | null>;
  forEachRow(visit: VisitRow, onProgress: OnProgress): Promise<void>;
}

async function textOf(file: TableFile): Promise<string> {
  if (/\.(xls[xmb]?|ods)$/i.test(file.name))
    throw new FileRefusal(`Excel and other workbooks are not read. ${SAVE_AS_UTF8}`);
  if (file.size > MAX_TABLE_BYTES)
    throw new FileRefusal('The file is over 50 MB. Split it into smaller tables.');
  const bytes = await file.read(0, file.size);
  const notText = new FileRefusal(`The file is not UTF-8 text. ${SAVE_AS_UTF8}`);
  let text: string;
  try {
    text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw notText;
  }
  if (text.includes('\0')) throw notText;
  if (!/\S/.test(text)) throw new FileRefusal('The file is empty.');
  if (/^\s*"(GROUP","|\*\*)[A-Z]{4}"/.test(text))
    throw new FileRefusal('AGS files are not read. Export each group as a CSV table.');
  const lines = text.split('\r\n').join('\n').replaceAll('\r\n', '\n').replaceAll('\r', '\n');
  return lines.endsWith('\n') ? lines : `${lines}\n`;
}

/** A row of units under the header, such as "m, m, %". Null if the first row is something else. */
function unitRow([first = [], ...rest]: readonly string[][]): (Unit | null)[] | null {
  if (first.some((cell) => /^[+-]?\d/.test(cell))) return null;
  const units = first.map((cell) => unitNamed(cell.replace(/[()[\]]/g, '')));
  return units.some((unit, index) => unit && rest.some((cells) => /^-?\d/.test(cells[index]))) ? units : null;
}

function columnsOf(
  headings: string[],
  units: (Unit | null)[] | null,
  valuesAt: (index: number) => Values,
): FileColumn[] {
  return headings.flatMap((written, index) => {
    const [words, values, unit] = [wordsOf(written), valuesAt(index), units?.[index]];
    if (written === '' && values.isEmpty) return [];
    if (unit && words.unit && unit !== words.unit)
      throw new FileRefusal(`"${written}" has ${unit} under it. Give it one unit.`);
    const repeated = headings.findIndex((other) => sameName(other, written)) < index;
    const heading = written === '' || repeated ? `${written} (column ${index + 1})`.trim() : written;
    return { index, heading, words: { ...words, unit: words.unit ?? unit ?? null }, values };
  });
}

export async function readSheet(file: TableFile, onProgress: OnProgress): Promise<Sheet> {
  const progress = await afterArrival(file, onProgress);
  const text = await textOf(file);
  const header = findHeader(text);
  const { headings, delimiter } = header;
  if (headings.filter(Boolean).length > MAX_COLUMNS)
    throw new FileRefusal('The file has over 1,000 columns. Remove those that are not needed.');
  const sample: string[][] = [];
  let [rowCount, firstLine] = [0, 0];
  const take: VisitRow = (cells, line) => {
    firstLine ||= line;
    if (rowCount < FIRST_ROWS || rowCount % ONE_IN === 0)
      sample.push(headings.map((_, at) => trimCell(cells[at])));
    const problem = fileLimitProblem(++rowCount, 'rows');
    if (problem) throw new FileRefusal(problem);
  };
  await forEachRow(text, header, take, progress);

  const units = unitRow(sample);
  if (units) sample.shift();
  const roles = markRoles(new Set(sample.flat()), delimiter);
  return {
    name: file.name.replace(/^.*[\\/]|\.\w+$/g, ''),
    title: text.slice(0, header.offset),
    delimiter,
    width: headings.length,
    columns: columnsOf(
      headings,
      units,
      (index) =>
        new Values(
          sample.map((cells) => cells[index]),
          roles,
        ),
    ),
    rowCount: rowCount - (units ? 1 : 0),
    markRoles: roles,
    forEachRow: (visit, onRows) =>
      forEachRow(
        text,
        header,
        units ? (cells, line) => line > firstLine && visit(cells, line) : visit,
        onRows,
      ),
  };
}
