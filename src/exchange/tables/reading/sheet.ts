// From a file's bytes to its header and its rows of trimmed text, each with its line number.
import Papa from 'papaparse';

import { afterArrival, type ByteSource } from '@/storage/media/projectFiles';
import { type OnProgress, type ProgressTick, progressTicker } from '@/util/progress';

import { Refusal } from '../refusal';
import { checkAngles, checkUnits, findHeader, type Header, takeUnitRow, unusedHeadings } from './header';
import { stemOf } from './headings';
import type { MatchedRows, SheetRow } from './matchedRows';
import { NumberStyle } from './numbers';

const MAX_TABLE_BYTES = 50 * 1024 * 1024;
const CHUNK_CHARACTERS = 64 * 1024;
const SAVE_AS_UTF8 = 'The file is not UTF-8 text. In the spreadsheet, save it as "CSV UTF-8".';

export type TableFile = ByteSource & { name: string };

export interface Sheet extends Header, MatchedRows {
  numberStyle: NumberStyle;
  unused: string[];
}

async function textOf(file: TableFile): Promise<string> {
  if (file.size > MAX_TABLE_BYTES) throw new Refusal('The file is over 50 MB. Split it into smaller tables.');
  const bytes = await file.read(0, file.size);
  let text: string;
  try {
    text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new Refusal(SAVE_AS_UTF8);
  }
  if (text.includes('\0')) throw new Refusal(SAVE_AS_UTF8);
  if (!/\S/.test(text)) throw new Refusal('The file is empty.');
  return text.replace(/\r+\n?/g, (ends) => (ends.endsWith('\n') ? '\n' : '\n'.repeat(ends.length)));
}

/** The parser takes a quote for text if a space comes before it. */
function trimCell(cell: string): string {
  const text = cell.trim();
  return cell.startsWith(' ') && /^"[^"]*"$/.test(text) ? text.slice(1, -1).trim() : text;
}

/** Calls `take` for the header and each row after it, pausing between chunks. */
function parseRows(
  text: string,
  header: Header,
  take: (row: SheetRow) => void,
  tick: ProgressTick,
): Promise<void> {
  const body = text.slice(header.offset);
  let line = header.line;
  return new Promise((resolve, reject) => {
    const chunk = ({ data, errors, meta }: Papa.ParseResult<string[]>, parser: Papa.Parser): void => {
      parser.pause();
      for (const [index, cells] of data.entries()) {
        // A stray quote swallows the rows after it, so none of the file can be trusted.
        if (errors[0]?.row === index) {
          reject(new Refusal(`Line ${line} has a quote (") that is not closed. Close it or remove it.`));
          return;
        }
        take({ line, cells: cells.map(trimCell) });
        line += 1;
        for (const cell of cells) if (cell.includes('\n')) line += cell.split('\n').length - 1;
      }
      Promise.resolve()
        .then(() => tick(meta.cursor, body.length))
        .then(() => parser.resume())
        .catch(reject);
    };
    // The typings offer chunks for files only, but the parser streams strings too.
    const config = { delimiter: header.delimiter, newline: '\n', chunkSize: CHUNK_CHARACTERS, chunk };
    Papa.parse(body, { ...config, complete: () => resolve() } as Papa.ParseConfig);
  });
}

export async function readSheet(file: TableFile, onProgress: OnProgress): Promise<Sheet> {
  const tick = progressTicker(await afterArrival(file, onProgress));
  const text = await textOf(file);
  const header = findHeader(text);
  const numeric = [...header.matches.values()].filter((match) => match.column.type !== 'text');
  const unitColumns = header.headings.flatMap((name, index) =>
    /(uom|units?)$/.test(stemOf(name)) ? [index] : [],
  );
  const unnamed = header.headings.flatMap((name, index) => (name === '' ? [index] : []));
  const remarks = new Set([text.slice(0, header.offset)]);
  const unused = new Set(unusedHeadings(header));
  const numberStyle = new NumberStyle(header.delimiter);
  // As a Chinese or Japanese keyboard types them.
  const hasWideDigits = /[\uff10-\uff19]/.test(text);
  const rows: SheetRow[] = [];
  let headerCells: string[] | undefined;

  const take = (row: SheetRow): void => {
    const { cells } = row;
    // Files that were joined end to end repeat their header.
    headerCells ??= cells;
    if (headerCells.every((heading, index) => heading === (cells[index] ?? ''))) return;
    if (cells.every((cell) => cell === '')) return;
    if (hasWideDigits) for (const { index } of numeric) cells[index] &&= cells[index].normalize('NFKC');
    for (const { index } of numeric) numberStyle.observe(cells[index] ?? '');
    for (const index of unitColumns) remarks.add(cells[index]);
    for (const index of unnamed) if (cells[index]) unused.add(`column ${index + 1} (no heading)`);
    rows.push(row);
  };
  await parseRows(text, header, take, tick);

  if (rows.length > 0 && takeUnitRow(header, rows[0].cells)) rows.shift();
  checkUnits(header, [...remarks].join(' '));
  checkAngles(header);
  header.table.checkColumns?.({ matches: header.matches, rows });
  return { ...header, rows, numberStyle, unused: [...unused] };
}
