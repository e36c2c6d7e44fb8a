// Decides what each row is: new, already there, or different from a record, which it never overwrites.
import type { Fields } from '@/records/register';

import { addTo } from '@/util/groupBy';
import { cellText, sameCell } from '../columns';
import { quoted } from '../refusal';
import { type Has, type ImportKind, type ImportTable } from '../table';
import { type Staged, type Staging } from './staging';

type AnyFields = Fields<ImportKind>;

type Verdict =
  | { is: 'new'; id: string; wasDeleted: boolean }
  | { is: 'same' }
  | { is: 'different' | 'refused'; message: string };

export class Matcher {
  private readonly existing = new Map<string, Staged<ImportKind>[]>();
  /** For each key in the file: its first row, its rows so far, and the next derived id to try. */
  private readonly seen = new Map<
    string,
    { line: number; fields: AnyFields; count: number; place: number }
  >();

  constructor(
    private readonly table: ImportTable,
    private readonly staging: Staging,
    private readonly has: Has,
  ) {}

  /** Every record of the table's kind comes through here before the first row. */
  know(record: Staged<ImportKind>): void {
    addTo(this.existing, this.keyOf(record), record);
  }

  judge(fields: AnyFields, line: number): Verdict {
    const key = this.keyOf(fields);
    const first = this.seen.get(key) ?? { line, fields, count: 0, place: 0 };
    this.seen.set(key, first);
    first.count += 1;
    const existing = this.existing.get(key) ?? [];
    if (this.table.keyRepeats) {
      if (first.count <= existing.length) return { is: 'same' };
    } else if (existing.length > 0) {
      if (existing.some((record) => !this.differences(fields, record, ''))) return { is: 'same' };
      return { is: 'different', message: this.differences(fields, existing[0], 'in the project') };
    } else if (first.count > 1) {
      const message = this.differences(fields, first.fields, `on line ${first.line}`);
      return message ? { is: 'refused', message: `${message} Keep one of the two rows.` } : { is: 'same' };
    }

    // A deleted record keeps its id and content, so that the deletion can be undone: its row takes the next id.
    for (let wasDeleted = false; ;) {
      const id = this.staging.idFor(this.table.kind, key, first.place++);
      if (!this.staging.isTaken(this.table.kind, id)) return { is: 'new', id, wasDeleted };
      const record = this.staging.get(this.table.kind, id);
      wasDeleted ||= !record;
      if (record && this.keyOf(record) !== key)
        return { is: 'different', message: this.editedSince(fields, record) };
    }
  }

  private keyOf(fields: AnyFields): string {
    return this.table.key(fields, this.staging, this.has);
  }

  private editedSince(row: AnyFields, record: AnyFields): string {
    const [then, now] = [row, record].map((fields) => this.table.label(fields, this.staging));
    return `${then} was imported before, and ${then === now ? 'has been edited since' : `is now ${now}`}.`;
  }

  /** Empty where they agree. */
  private differences(row: AnyFields, record: AnyFields, where: string): string {
    const { table, staging, has } = this;
    const [given, held] = [table.cells(row, staging), table.cells(record, staging)];
    const found: string[] = [];
    for (const { name, type } of table.columns) {
      if (!(name in given) || sameCell(given[name], held[name], type)) continue;
      if (!(table.compares?.(name, row, has) ?? has(name))) continue;
      const [here, there] = [given, held].map((cells) => {
        const text = cellText(cells[name], type);
        return text === '' ? 'blank' : type === 'text' ? quoted(text) : text;
      });
      found.push(`${name} is ${here} here and ${there} ${where}`);
    }
    return found.length > 0 ? `${table.label(row, staging)}: ${found.join('; ')}.` : '';
  }
}
