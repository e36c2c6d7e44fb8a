// A file's rows are parsed a chunk at a time, and never all held: 50 MB of cells would not fit in memory.
import Papa from 'papaparse';

import { type OnProgress, progressTicker } from '@/util/progress';

import { FileRefusal } from '../refusal';
import type { Header } from './header';

const CHUNK_CHARACTERS = 32 * 1024;
const MAX_ROW_CHARACTERS = 2_000_000;

export type VisitRow = (cells: string[], line: number) => void;

/** The parser takes a quote for text if a space comes before it. */
export function trimCell(cell = ''): string {
  const text = cell.trim();
  return text !== cell && cell.startsWith(' ') && /^"[^"]*"$/.test(text) ? text.slice(1, -1).trim() : text;
}

const isBlank = (cell: string): boolean => cell.trim() === '' || cell === '-';

/** Visits each row under the header that is not empty. Its cells are not yet trimmed. */
export function forEachRow(
  text: string,
  header: Header,
  visit: VisitRow,
  onProgress: OnProgress,
): Promise<void> {
  const [body, tick] = [text.slice(header.offset), progressTicker(onProgress)];
  let [line, cursor, unfinished] = [header.line, 0, 0];
  let headerCells: string[] | undefined;
  const openQuote = (): FileRefusal =>
    new FileRefusal(`Line ${line} has a quote (") that is not closed. Close it or remove it.`);

  function takeChunk({ data, errors, meta }: Papa.ParseResult<string[]>): void {
    unfinished = data.length > 0 ? 0 : unfinished + CHUNK_CHARACTERS;
    if (unfinished > MAX_ROW_CHARACTERS) {
      throw body.slice(cursor, cursor + unfinished).includes('\n')
        ? openQuote()
        : new FileRefusal(`Line ${line} is over 2 MB long, which no row of a table is.`);
    }
    const breaksInCells = body.slice(cursor, meta.cursor).split('\n').length - 1 > data.length;
    cursor = meta.cursor;
    for (let index = 0; index < data.length; index++) {
      const cells = data[index];
      // A stray quote swallows the rows after it, so none of the file can be trusted.
      if (errors.length > 0 && errors[0].row === index) throw openQuote();
      headerCells ??= cells;
      // Files that were joined end to end repeat their header.
      const skipped =
        cells[0].endsWith(headerCells[0]) || isBlank(cells[0])
          ? cells.every(isBlank) || headerCells.every((cell, at) => cell.trim() === (cells[at] ?? '').trim())
          : false;
      if (!skipped) visit(cells, line);
      line += breaksInCells ? cells.join().split('\n').length : 1;
    }
  }

  return new Promise((resolve, reject) => {
    const chunk = (result: Papa.ParseResult<string[]>, parser: Papa.Parser): void => {
      parser.pause();
      Promise.resolve()
        .then(() => takeChunk(result))
        .then(() => tick(cursor, body.length))
        .then(() => parser.resume())
        .catch(reject);
    };
    // The typings offer chunks for files only, but the parser streams strings too.
    const config = { delimiter: header.delimiter, newline: '\n', chunkSize: CHUNK_CHARACTERS, chunk };
    Papa.parse(body, { ...config, complete: () => resolve() } as Papa.ParseConfig);
  });
}
