// Logs put lengths, percentages, fractions and counts under the same headings. A column whose values
// cannot be what its heading was taken for refuses the file. One odd row among sound ones does not.
import type { Match } from '../reading/headings';
import { type MatchedRows } from '../reading/matchedRows';
import { parseCellNumber } from '../reading/numbers';
import { Refusal } from '../refusal';

interface Measure {
  value: number;
  /** In the unit of the file's depths. */
  runLength: number;
}

const PAIRS = [
  ['recovered_m', 'tcr'],
  ['solid_m', 'scr'],
  ['pieces_m', 'rqd'],
];
const ROWS_LOOKED_AT = 1000;

/** The bare numbers above zero in a column. */
function measuresOf({ matches, rows }: MatchedRows, { index }: Match): Measure[] {
  const [from, to] = [matches.get('from_m')!.index, matches.get('to_m')!.index];
  const measures: Measure[] = [];
  for (const { cells } of rows) {
    const value = cells[index] ? parseCellNumber(cells[index]) : 0;
    if (!(value > 0)) continue;
    const runLength = parseCellNumber(cells[to] ?? '') - parseCellNumber(cells[from] ?? '');
    if (runLength > 0 && measures.push({ value, runLength }) === ROWS_LOOKED_AT) break;
  }
  return measures;
}

const allWhole = (measures: Measure[]): boolean => measures.every(({ value }) => Number.isInteger(value));

function checkLengths({ heading, column }: Match, measures: Measure[]): void {
  const tooLong = measures.filter(({ value, runLength }) => value > 2 * runLength).length;
  if (column.name === 'pieces_m' && tooLong > 0 && allWhole(measures)) {
    throw new Refusal(
      `"${heading}" looks like a count. Remove it, or give its unit, as in "${heading} (cm)".`,
    );
  }
  if (tooLong > 1 && tooLong > measures.length / 2) {
    throw new Refusal(
      `"${heading}" is too large for metres. Give its unit, as in "${heading} (%)" or "${heading} (cm)".`,
    );
  }
}

function checkPercentages({ heading, unit }: Match, measures: Measure[]): void {
  if (allWhole(measures)) return;
  if (measures.every(({ value }) => value <= 1)) {
    throw new Refusal(
      `"${heading}" has no value over 1. Multiply fractions by 100, or put a length's unit in the heading.`,
    );
  }
  if (unit === null && measures.every(({ value, runLength }) => value <= 1.1 * runLength)) {
    throw new Refusal(
      `"${heading}" could be lengths or percentages. Name it "${heading} (m)" or "${heading} (%)".`,
    );
  }
}

export function checkRunMeasures(sheet: MatchedRows): void {
  for (const names of PAIRS) {
    const [length, percentage] = names.map((name) => sheet.matches.get(name));
    if (length?.unit === null) checkLengths(length, measuresOf(sheet, length));
    // Beside its length, as in an export, a percentage is beyond doubt.
    if (percentage && !length) checkPercentages(percentage, measuresOf(sheet, percentage));
  }
}
