// Decides what each row is: new, already there, or different from a record, which it never overwrites.
import type { Fields } from '@/records/register';
import { addTo } from '@/util/groupBy';
import { type OnProgress, progressTicker } from '@/util/progress';

import { cellText, sameCell } from '../columns';
import type { ImportKind, RecordReader } from '../reading/importTable';
import { quoted } from '../refusal';
import type { Staged, Staging } from './staging';

type AnyFields = Fields<ImportKind>;

export interface LineReport {
  line: number;
  message: string;
}

export interface ReadRow {
  line: number;
  fields: AnyFields;
}

/** A row's key, with the number of rows so far that have it, and the next derived id to try. */
interface KeyedRow extends ReadRow {
  key: string;
  count: number;
  place: number;
}

export interface Outcome {
  added: Staged<ImportKind>[];
  sameCount: number;
  different: LineReport[];
  refused: LineReport[];
  /** Some rows were imported before, and their records then deleted. */
  wereDeleted: boolean;
}

const ROWS_AT_ONCE = 250;

export class Matcher {
  private readonly outcome: Outcome = {
    added: [],
    sameCount: 0,
    different: [],
    refused: [],
    wereDeleted: false,
  };
  private readonly existing = new Map<string, Staged<ImportKind>[]>();
  /** The first row with each key. */
  private readonly firsts = new Map<string, KeyedRow>();

  constructor(
    private readonly reader: RecordReader,
    private readonly staging: Staging,
    private readonly has: (columnName: string) => boolean,
  ) {}

  async match(rows: readonly ReadRow[], onProgress: OnProgress): Promise<Outcome> {
    const { reader, staging } = this;
    const held = staging.all(reader.kind);
    const tick = progressTicker(onProgress);
    const total = held.length + rows.length;
    for (let done = 0; done < held.length; done++) {
      if (done % ROWS_AT_ONCE === 0) await tick(done, total);
      addTo(this.existing, reader.key(held[done].fields), held[done]);
    }
    for (let done = 0; done < rows.length; done += ROWS_AT_ONCE) {
      await tick(held.length + done, total);
      const fresh = rows
        .slice(done, done + ROWS_AT_ONCE)
        .map((row) => this.ifNew(row))
        .filter((row) => row !== undefined);
      const ids = await staging.idsFor(reader.kind, fresh);
      for (let index = 0; index < fresh.length; index++) {
        if (staging.isTaken(reader.kind, ids[index])) await this.addUnderLaterId(fresh[index], ids[index]);
        else this.add(fresh[index], ids[index]);
      }
    }
    return this.outcome;
  }

  /** Reports a row that is not new. */
  private ifNew({ line, fields }: ReadRow): KeyedRow | undefined {
    const { reader, outcome } = this;
    const key = reader.key(fields);
    const existing = this.existing.get(key);
    let first = this.firsts.get(key);
    if (!first) this.firsts.set(key, (first = { line, fields, key, count: 0, place: 0 }));
    first.count += 1;
    const isFurther = first.count > (existing?.length ?? 1) && reader.keyRepeats?.(fields);
    if (existing && !isFurther) this.compare({ line, fields }, existing);
    else if (first.count > 1 && !isFurther) {
      const message = this.differences(fields, first.fields, `on line ${first.line}`);
      if (message) outcome.refused.push({ line, message: `${message} Keep one of the two rows.` });
      else outcome.sameCount += 1;
    } else if (reader.isImplied?.(fields)) outcome.sameCount += 1;
    else return { line, fields, key, count: first.count, place: first.place++ };
    return undefined;
  }

  private compare(row: ReadRow, existing: Staged<ImportKind>[]): void {
    const { reader, outcome } = this;
    const same = existing.find(({ fields }) => !this.differences(row.fields, fields, ''));
    const { id, fields } = same ?? existing[0];
    if (reader.completes?.(row.fields, fields)) return this.add(row, id);
    if (same) outcome.sameCount += 1;
    else
      outcome.different.push({
        line: row.line,
        message: this.differences(row.fields, fields, 'in the project'),
      });
    reader.matched?.(row.line, id);
  }

  private add({ line, fields }: ReadRow, id: string): void {
    this.outcome.added.push({ id, fields });
    this.reader.matched?.(line, id);
  }

  /** A deleted record keeps its id and content, so that the deletion can be undone: its row takes the next id. */
  private async addUnderLaterId(row: KeyedRow, takenId: string): Promise<void> {
    const { reader, staging, outcome } = this;
    const { key, line } = row;
    let [id, wasDeleted] = [takenId, false];
    while (staging.isTaken(reader.kind, id)) {
      const record = staging.get(reader.kind, id);
      wasDeleted ||= !record;
      if (record && reader.key(record) !== key) {
        const [then, now] = [row.fields, record].map((fields) => reader.label(fields));
        const message = `${then} was imported before, and ${then === now ? 'has been edited since' : `is now ${now}`}.`;
        return void outcome.different.push({ line, message });
      }
      [id] = await staging.idsFor(reader.kind, [{ key, place: this.firsts.get(key)!.place++ }]);
    }
    outcome.wereDeleted ||= wasDeleted;
    this.add(row, id);
  }

  /** Empty where they agree. */
  private differences(row: AnyFields, record: AnyFields, where: string): string {
    const { reader } = this;
    const [given, held] = [reader.cells(row), reader.cells(record)];
    const found: string[] = [];
    for (const { name, type } of reader.columns) {
      if (!(name in given) || sameCell(given[name], held[name], type)) continue;
      if (!(reader.compares?.(name, row) ?? this.has(name))) continue;
      const [here, there] = [given, held].map((cells) => {
        const text = cellText(cells[name], type);
        return text === '' ? 'blank' : type === 'text' ? quoted(text) : text;
      });
      found.push(`${name} is ${here} here and ${there} ${where}`);
    }
    return found.length > 0 ? `${reader.label(row)}: ${found.join('; ')}.` : '';
  }
}
