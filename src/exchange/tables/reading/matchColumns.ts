// Gives a file's columns the meanings of one table: the user's first, then the best fits in turn.
import { sameName } from '@/util/names';

import { cellText } from '../columns';
import type { Staging } from '../importing/staging';
import type { FileColumn, Sheet } from '../sheet/sheet';
import { sameQuantity } from '../sheet/units';
import { says } from '../sheet/words';
import type { Corrections } from './corrections';
import type { ImportTable } from './importTable';
import { isNamed, type Meaning, rankOf } from './meaning';
import { Reading } from './reading';

/** Two ranks that beat any heading, and a difference that is too small to choose by. */
const RANK = { exportHeader: -20, knownNames: -10, tie: 0.02 };

/** Has the columns that the table has had since the first release, under their own names. */
export function hasExportHeader({ exported }: ImportTable, sheet: Sheet): boolean {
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

export function matchColumns(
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
