// UTF-8 with a byte-order mark, which Excel needs, with commas and decimal points.
import Papa from 'papaparse';

import { distinctName } from '@/geology/twins';
import type { Hole, Point } from '@/records/register';
import type { OpenProject } from '@/storage/project/openProject';
import { compareNames, inNameOrder } from '@/util/names';
import { type OnProgress, progressTicker } from '@/util/progress';

import { writableText } from '../writableText';
import { type Cells, cellText, type Column, guardFormula } from './columns';
import type { ExportSource, ExportTable } from './table';

const BYTE_ORDER_MARK = '\ufeff';
const LINE_END = '\r\n';
const ROWS_AT_ONCE = 200;

interface ExportOptions {
  /** Which points and holes to export. Their runs, structures and other children follow them. */
  includes?: (site: Point | Hole) => boolean;
  onProgress?: OnProgress;
}

interface ExportedTable {
  text: string;
  rowCount: number;
}

function csvLines(rows: readonly Cells[], columns: readonly Column[]): string {
  const texts = rows.map((cells) =>
    columns.map(({ name, type }) => {
      const cell = cells[name];
      return typeof cell === 'string' ? guardFormula(writableText(cell)) : cellText(cell, type);
    }),
  );
  // Some spreadsheets split on semicolons and tabs too.
  return Papa.unparse(texts, { newline: LINE_END, quotes: (text: string) => /[;\t]/.test(text) }) + LINE_END;
}

export async function exportTable(
  table: ExportTable,
  project: Pick<OpenProject, 'settings' | 'get' | 'all' | 'childrenOf'>,
  { includes = () => true, onProgress }: ExportOptions = {},
): Promise<ExportedTable> {
  const tick = progressTicker(onProgress);
  const sites = (kind: 'point' | 'hole'): (Point | Hole)[] =>
    inNameOrder(project.all(kind))
      .filter(includes)
      .sort(
        (a, b) =>
          compareNames(a.name, b.name) || compareNames(distinctName(a, project), distinctName(b, project)),
      );
  const batches = table.batches({ records: project, system: project.settings, sites } as ExportSource);
  const parts = [BYTE_ORDER_MARK + table.columns.map(({ name }) => name).join() + LINE_END];
  let rowCount = 0;
  for (const [index, batch] of batches.entries()) {
    const rows = batch();
    rowCount += rows.length;
    for (let done = 0; done < rows.length; done += ROWS_AT_ONCE) {
      parts.push(csvLines(rows.slice(done, done + ROWS_AT_ONCE), table.columns));
      await tick(index + done / rows.length, batches.length);
    }
  }
  return { text: parts.join(''), rowCount };
}
