// What a sample of a column's cells shows, to confirm or contradict its heading.
import { type Mark, type MarkRole, parseCellNumber, plainNumber } from './numbers';

/** What spreadsheets, databases and people write where there is no value. */
export const NO_VALUE = /^(-+|–|—|n\/?a|#n\/a|nan|null|<null>|none|\\n)$/i;

export class Values {
  /** The cells that have a value. */
  readonly texts: string[] = [];
  /** One for each row of the sample: NaN where it has no number. */
  readonly byRow: number[];
  /** In rising order. */
  readonly numbers: Float64Array;

  constructor(cells: readonly string[], roles: Record<Mark, MarkRole | null>) {
    const known = new Map<string, number | null>([['', null]]);
    const numberIn = (text: string): number | null => {
      if (!known.has(text)) {
        const digits = /^[^a-z]*\d/i.test(text) ? text.replace(/\s*[%°]$/, '') : null;
        known.set(
          text,
          digits ? parseCellNumber(digits, (mark) => roles[mark]) : NO_VALUE.test(text) ? null : NaN,
        );
      }
      return known.get(text) as number | null;
    };
    this.byRow = cells.map((text) => {
      const value = (roles['.'] === 'decimal' && plainNumber(text)) || numberIn(text);
      if (value !== null) this.texts.push(text);
      return value ?? NaN;
    });
    this.numbers = Float64Array.from(this.byRow.filter(Number.isFinite)).sort();
  }

  get isEmpty(): boolean {
    return this.texts.length === 0;
  }

  get areNumbers(): boolean {
    return this.numbers.length > this.texts.length / 2;
  }

  /** NaN where there are no numbers. */
  get median(): number {
    return this.numbers[this.numbers.length >> 1] ?? NaN;
  }

  /** As names are, but for the odd row that stands twice. */
  get areDistinct(): boolean {
    return new Set(this.texts).size >= 0.9 * this.texts.length;
  }

  /** The first different texts, for a test that is too slow for all. */
  get firstFew(): string[] {
    return [...new Set(this.texts)].slice(0, 10);
  }

  /** From 0 to 1. */
  shareThat(test: (text: string) => unknown): number {
    return this.texts.filter(test).length / (this.texts.length || 1);
  }
}
