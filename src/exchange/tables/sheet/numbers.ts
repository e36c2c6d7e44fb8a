// Numbers as spreadsheets save them. Only 1,234 and 1.234 can be read in two ways: there the rest of
// the file decides, and a file that does not is never guessed at.
import { parseTypedNumber } from '@/util/typedNumber';

export type Mark = '.' | ',';
export type MarkRole = 'decimal' | 'thousands';

const TWO_WAYS = /^[+-]?[1-9]\d{0,2}([.,])\d{3}$/;
const GROUPED = /^[+-]?[1-9]\d{0,2}([.,\s'’])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d*)?$/;
const DECIMAL = /^[+-]?\d*([.,])\d+\s*\D?$/;
const EXPONENT = /^(.+)e([+-]?\d{1,2})$/i;

function withoutGrouping(text: string): string {
  const separator = TWO_WAYS.test(text) ? undefined : GROUPED.exec(text)?.[1];
  return separator ? text.split(separator).join('') : text;
}

/** What each mark is in such a number, going by the numbers that leave no doubt. Null where they do not say. */
export function markRoles(cells: Iterable<string>, delimiter: string): Record<Mark, MarkRole | null> {
  const [decimal, grouping] = [new Set<string | undefined>(), new Set<string | undefined>()];
  for (const text of cells) {
    const known = decimal.has('.') && !text.includes(',') && text.indexOf('.') === text.lastIndexOf('.');
    if (known || TWO_WAYS.test(text)) continue;
    grouping.add(GROUPED.exec(text)?.[1]);
    decimal.add(DECIMAL.exec(withoutGrouping(text))?.[1]);
  }
  const pointStyle = decimal.has('.') || grouping.has(',');
  const commaStyle = decimal.has(',') || grouping.has('.');
  if (!commaStyle) return { '.': 'decimal', ',': pointStyle ? 'thousands' : null };
  const doubted = delimiter === ',' ? 'decimal' : null;
  if (pointStyle) return { '.': grouping.has('.') ? doubted : 'decimal', ',': null };
  return { '.': grouping.has('.') ? 'thousands' : doubted, ',': 'decimal' };
}

/** NaN for what is no number. */
export function parseCellNumber(cell: string, roleOf: (mark: Mark, text: string) => MarkRole | null): number {
  // Full-width digits, as a Chinese or Japanese keyboard types them.
  const text = cell.normalize('NFKC');
  const mark = TWO_WAYS.exec(text)?.[1] as Mark | undefined;
  if (mark) return Number(text.replace(mark, roleOf(mark, text) === 'thousands' ? '' : '.'));
  const [, mantissa = text, exponent = '0'] = EXPONENT.exec(text) ?? [];
  return Number(`${parseTypedNumber(withoutGrouping(mantissa))}e${exponent}`);
}

/** The quick way with the usual cell, in a file with decimal points. NaN for any other. */
export function plainNumber(text: string): number {
  // JavaScript reads 0x1F, and a blank, as numbers too.
  return text === '' || text.charCodeAt(1) > 57 ? NaN : +text + 0;
}
