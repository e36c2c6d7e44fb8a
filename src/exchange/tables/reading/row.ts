import { unguardFormula } from '../columns';
import { quoted, Refusal } from '../refusal';
import { parseCellNumber, plainNumber } from '../sheet/numbers';
import { trimCell } from '../sheet/sheetRows';
import { sameQuantity, type Unit, unitFactor, unitNamed } from '../sheet/units';
import { NO_VALUE } from '../sheet/values';
import type { Reading, UsedColumn } from './reading';

/** What older databases write for no value. An elevation or a longitude can really be -99. */
const NO_VALUE_CODE = /^-99+([.,]0+)?$/;
const WITH_UNIT = /^(.*\d)\s*([a-z]+|[%°º])$/i;

/** Reads one row's cells by meaning. What cannot be read throws a Refusal. */
export class Row {
  constructor(
    readonly reading: Reading,
    private readonly cells: readonly string[],
    readonly line: number,
  ) {}

  /** The column's heading as the file has it. */
  heading(name: string): string {
    return this.reading.columns[name]?.heading ?? name;
  }

  text(name: string): string {
    const column = this.reading.columns[name];
    const cell = column && this.cells[column.index];
    return cell ? unguardFormula(trimCell(cell)) : '';
  }

  /** Text from a short list of choices, in lower case. Empty where there is no value. */
  word(name: string): string {
    const text = this.text(name);
    return text === '' || NO_VALUE.test(text) ? '' : text.toLowerCase();
  }

  requiredText(name: string): string {
    return this.text(name) || this.refuseBlank(name);
  }

  /** In the unit that is stored, whichever the file uses. */
  number(name: string, min = -Infinity, max = Infinity): number | null {
    const column = this.reading.columns[name];
    const cell = column && this.cells[column.index];
    if (!cell) return null;
    let value: number | null = this.reading.sheet.markRoles['.'] === 'decimal' ? plainNumber(cell) : NaN;
    // A cell of spaces gives 0 too.
    if (!(value > -99 && value < 1e12) || (value === 0 && cell.trim() === ''))
      value = this.unusualNumber(column);
    if (value === null) return null;
    const stored = column.meaning.unit;
    if (stored && column.unit && column.unit !== stored) {
      // Rounded as every stored length is, so that 110 ft carries no float noise.
      value = Math.round(value * unitFactor(this.unitOf(column), stored) * 1e6) / 1e6;
    }
    if (value < min || value > max) {
      this.refuse(name, max === Infinity ? `must be ${min} or more` : `must be ${min} to ${max}`);
    }
    return value;
  }

  requiredNumber(name: string, min?: number, max?: number): number {
    return this.number(name, min, max) ?? this.refuseBlank(name);
  }

  /** Null also for what is no number, in a cell that is only looked at. */
  numberIfAny(name: string): number | null {
    try {
      return this.number(name);
    } catch (error) {
      if (error instanceof Refusal) return null;
      throw error;
    }
  }

  refuse(name: string, fault: string): never {
    throw new Refusal(`${this.heading(name)} ${quoted(this.text(name))} ${fault}.`);
  }

  private refuseBlank(name: string): never {
    if (this.text(name)) this.refuse(name, 'is not a number');
    throw new Refusal(`${this.heading(name)} has no value. Fill it in.`);
  }

  private unitOf({ unit, meaning }: UsedColumn): Unit {
    if (unit !== 'row') return unit ?? meaning.unit!;
    const named = unitNamed(this.requiredText('units'));
    return sameQuantity(named, 'm') ? named! : this.refuse('units', 'is no unit of length');
  }

  private unusualNumber(column: UsedColumn): number | null {
    const { name, unit } = column.meaning;
    const text = this.word(name).replace(/^'/, '');
    if (text === '') return null;
    // "90%", "45°" or "2.7 m", where that is the column's own unit.
    const [, digits = text, word = ''] = WITH_UNIT.exec(text) ?? [];
    const written = unitNamed(word);
    if (written && written !== this.unitOf(column))
      this.refuse(name, "is not in its column's unit. Put the unit in the heading");
    const value = parseCellNumber(written ? digits : text, this.reading.markRole);
    if (!(Math.abs(value) < 1e12)) this.refuse(name, 'is not a number');
    if (value <= (unit === 'm' || name === 'lon' ? -999 : -99) && NO_VALUE_CODE.test(text))
      this.refuse(name, 'looks like a code for no value. Leave the cell empty');
    return value;
  }
}

/** For a column with few different texts: `read` sees each only once. */
export function byText<T>(name: string, read: (row: Row) => T): (row: Row) => T {
  const known = new Map<string, T>();
  return (row) => {
    const text = row.text(name);
    let value = known.get(text);
    if (value === undefined) known.set(text, (value = read(row)));
    return value;
  };
}
