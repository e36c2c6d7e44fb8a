// Numbers as spreadsheets save them. Only 1,234 and 1.234 can be read in two ways: there the rest of
// the file decides, and a file that does not is never guessed at.
import { parseTypedNumber } from '@/util/typedNumber';

const PLAIN = /^-?\d+(\.\d+)?$/;
const TWO_WAYS = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/;
const GROUPED = /^[+-]?[1-9]\d{0,2}([.,\s'’])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d*)?$/;
const DECIMAL_MARK = /([.,])\d+\D*$/;
const EXPONENT = /^(.+)e([+-]?\d{1,2})$/i;

function withoutGrouping(text: string): string {
  const separator = TWO_WAYS.test(text) ? undefined : GROUPED.exec(text)?.[1];
  return separator ? text.split(separator).join('') : text;
}

/** Learns a file's decimal mark from the numbers that leave no doubt. */
export class NumberStyle {
  private commas = false;
  private points = false;

  constructor(private readonly delimiter: string) {}

  observe(text: string): void {
    if ((this.points || !text.includes('.')) && (this.commas || !text.includes(','))) return;
    if (TWO_WAYS.test(text)) return;
    const mark = DECIMAL_MARK.exec(withoutGrouping(text))?.[1];
    this.commas ||= mark === ',';
    this.points ||= mark === '.';
  }

  isAmbiguous(text: string): boolean {
    const decimalCommas = this.commas && !this.points;
    if (text.includes(',')) return !decimalCommas && TWO_WAYS.test(text);
    return decimalCommas && this.delimiter !== ',' && TWO_WAYS.test(text);
  }
}

/** NaN for what is no number. */
export function parseCellNumber(text: string): number {
  if (PLAIN.test(text)) return Number(text) + 0;
  const [, mantissa = text, exponent = '0'] = EXPONENT.exec(text) ?? [];
  return Number(`${parseTypedNumber(withoutGrouping(mantissa))}e${exponent}`);
}
