import { toMetres } from '@/util/units';

import { unguardFormula } from '../columns';
import { quoted, Refusal } from '../refusal';
import { isLength, type LengthName, type Match, METRES_PER, unitNamed } from './headings';
import type { MatchedRows } from './matchedRows';
import { type NumberStyle, parseCellNumber } from './numbers';

/** What spreadsheets, databases and people write where there is no value. */
const NO_VALUE = /^(-+|–|—|n\/?a|#n\/a|nan|null|none|\\n)$/i;
/** What older databases write instead. An elevation or a longitude can really be -99. */
const NO_VALUE_CODE = /^-99+$/;
const WITH_UNIT = /^(.*\d)\s*([a-z]+|[%°º])$/i;

/** Reads one row's cells by column name. What cannot be read throws a Refusal. */
export class Row {
  constructor(
    private readonly sheet: MatchedRows & { numberStyle: NumberStyle },
    private readonly cells: readonly string[],
    /** Tells the user of something that was assumed. The preview says each note once. */
    readonly note: (text: string) => void,
  ) {}

  /** The column's heading as the file has it. */
  heading(name: string): string {
    return this.sheet.matches.get(name)?.heading ?? name;
  }

  text(name: string): string {
    const match = this.sheet.matches.get(name);
    return match ? unguardFormula(this.cells[match.index] ?? '') : '';
  }

  /** Text from a short list of choices, in lower case. Empty where there is no value. */
  word(name: string): string {
    const text = this.text(name);
    return NO_VALUE.test(text) ? '' : text.toLowerCase();
  }

  requiredText(name: string): string {
    return this.text(name) || this.refuseBlank(name);
  }

  /** In the unit of the column, whichever the file uses. */
  number(name: string, min = -Infinity, max = Infinity): number | null {
    const match = this.sheet.matches.get(name);
    const text = match && this.cells[match.index];
    if (!text) return null;
    let [digits, value] = [text, parseCellNumber(text)];
    if (Number.isNaN(value)) {
      if (NO_VALUE.test(text)) return null;
      digits = this.withoutUnit(text, match);
      value = parseCellNumber(digits);
    }
    if (!(Math.abs(value) < 1e12)) this.refuse(name, 'is not a number');
    if (
      value <= (isLength(match.column.type) || match.column.type === 'degrees' ? -999 : -99) &&
      NO_VALUE_CODE.test(text)
    ) {
      this.refuse(name, 'looks like a code for no value. Leave the cell empty');
    }
    if (this.sheet.numberStyle.isAmbiguous(digits)) {
      this.refuse(name, 'could be thousands or a decimal. Use one decimal mark, and no thousands separator');
    }
    if (isLength(match.column.type)) value = inColumnUnit(value, match);
    if (value < min || value > max) {
      this.refuse(name, max === Infinity ? `must be ${min} or more` : `must be ${min} to ${max}`);
    }
    return value;
  }

  requiredNumber(name: string, min?: number, max?: number): number {
    return this.number(name, min, max) ?? this.refuseBlank(name);
  }

  refuse(name: string, fault: string): never {
    throw new Refusal(`${this.heading(name)} ${quoted(this.text(name))} ${fault}.`);
  }

  private refuseBlank(name: string): never {
    if (this.text(name)) this.refuse(name, 'is not a number');
    throw new Refusal(`${this.heading(name)} has no value. Fill it in.`);
  }

  /** "90%", "45°" or "2.7 m", where that is the column's own unit. */
  private withoutUnit(text: string, { column, unit }: Match): string {
    const [, digits = text, word = ''] = WITH_UNIT.exec(text.replace(/^'/, '')) ?? [];
    const written = unitNamed(word);
    if (!written) return unguardFormula(text);
    const usual =
      { percent: '%', angle: 'deg', degrees: 'deg', thickness: 'cm' }[column.type as string] ?? 'm';
    if (written !== (unit ?? usual))
      this.refuse(column.name, "is not in its column's unit. Put the unit in the heading");
    return digits;
  }
}

function inColumnUnit(length: number, { column, unit }: Match): number {
  const own = column.type === 'thickness' ? 'cm' : 'm';
  const factor = METRES_PER[(unit as LengthName | null) ?? own] / METRES_PER[own];
  // Rounded as every stored length is, so that 110 ft carries no float noise.
  return toMetres(length * factor, 'm');
}
