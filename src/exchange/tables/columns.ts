// A cell holds text, a number in its column's unit, or null for "not recorded", which is not zero.
// Lengths are metres, whatever unit a file or the user's settings have.
import { numberText } from '@/util/typedNumber';

export type Cell = string | number | null;
/** One row, by column name. */
export type Cells = Record<string, Cell>;

const DECIMALS = { degrees: 8, length: 3, grid: 3, angle: 1, percent: 1, frequency: 1 };
/** A thickness is centimetres and a width millimetres. They and plain numbers have no trailing zeros. */
type ColumnType = 'text' | 'thickness' | 'width' | 'number' | keyof typeof DECIMALS;

export interface Column {
  name: string;
  type: ColumnType;
}

export function column(name: string, type: ColumnType): Column {
  return { name, type };
}

/** A cell at the precision of an export, before any quoting. */
export function cellText(cell: Cell | undefined, type: ColumnType): string {
  if (typeof cell !== 'number') return cell ?? '';
  const decimals = DECIMALS[type as keyof typeof DECIMALS];
  if (decimals === undefined) return numberText(cell);
  const text = cell.toFixed(decimals);
  return cell < 0 && Number(text) === 0 ? text.slice(1) : text;
}

/** About a centimetre: the same place, once it has been through a grid and back. */
const SAME_PLACE_DEG = 1e-7;

/** Whether two cells agree as far as a table can tell. */
export function sameCell(a: Cell, b: Cell, type: ColumnType): boolean {
  if (a === b) return true;
  if (type === 'degrees') return Math.abs(Number(a) - Number(b)) <= SAME_PLACE_DEG;
  return cellText(a, type) === cellText(b, type);
}

// A spreadsheet runs text that starts with = + - or @, unless an apostrophe comes first. Text that
// already has apostrophes there gets one more, so that taking one off always gives the original.
const FORMULA = /^['\s]*[=+\-@]/;

export function guardFormula(text: string): string {
  return FORMULA.test(text) ? `'${text}` : text;
}

export function unguardFormula(text: string): string {
  return text[0] === "'" && FORMULA.test(text) ? text.slice(1) : text;
}
