// Days as spreadsheets write them. Only 01/02/2026 can be read in two ways: the column decides, or the user.
import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';

import type { Reading } from '../reading/reading';
import { byText, type Row } from '../reading/row';

const NAME = 'dispatch_date';
const TIME = /[T ]\d\d?:\d\d.*$/;
const IN_FIGURES = /^(\d\d?) (\d\d?) (\d\d|\d{4})$/;
/** Two figures for a year are read as the nearest to this one. */
const REFERENCE = new Date(2000, 0, 1);

const partsOf = (text: string): string =>
  text
    .replace(TIME, '')
    .replace(/[\s,./-]+/g, ' ')
    .trim();

function dayComesFirst(reading: Reading, text: string): boolean {
  const days = [text, ...reading.columns[NAME]!.values.texts].map(
    (each) => IN_FIGURES.exec(partsOf(each)) ?? [],
  );
  const [first, second] = [1, 2].map((place) => days.some((parts) => Number(parts[place]) > 12));
  // Nobody writes the month first with points.
  const shown = first !== second ? (first ? 'dmy' : 'mdy') : !first && text.includes('.') ? 'dmy' : null;
  return reading.ask('dates', `Which comes first in ${text}?`, shown, 'the values') !== 'mdy';
}

/** As YYYY-MM-DD. */
export function dispatchDays(reading: Reading): (row: Row) => string | null {
  return byText(NAME, (row) => {
    if (!row.word(NAME)) return null;
    const parts = partsOf(row.text(NAME));
    const year = /\d{4}/.test(parts) ? 'yyyy' : 'yy';
    const patterns = IN_FIGURES.test(parts)
      ? [dayComesFirst(reading, row.text(NAME)) ? `d M ${year}` : `M d ${year}`]
      : [/^\d{8}$/.test(parts) ? 'yyyyMMdd' : 'yyyy M d', `d MMMM ${year}`, `MMMM d ${year}`];
    const day = patterns.map((pattern) => parse(parts, pattern, REFERENCE)).find(isValid);
    return day ? format(day, 'yyyy-MM-dd') : row.refuse(NAME, 'is not a date. Write it as 2026-03-09');
  });
}
