// One way to read a file: which column has which meaning, and what was asked and assumed on the way.
import type { Staging } from '../importing/staging';
import { someOf } from '../refusal';
import type { Mark, MarkRole } from '../sheet/numbers';
import type { FileColumn, Sheet } from '../sheet/sheet';
import type { Unit } from '../sheet/units';
import { ANSWERS, type Corrections, type QuestionId } from './corrections';
import type { Meaning } from './meaning';

export interface UsedColumn extends FileColumn {
  meaning: Meaning;
  /** The file's unit. Null where it gives none, and "row" where each row gives its own. */
  unit: Unit | 'row' | null;
  /** What the meaning rests on. */
  by: 'heading' | 'values' | 'user';
}

export interface Question {
  id: QuestionId;
  text: string;
  /** Each answer's label. */
  options: Record<string, string>;
  /** Null while it is open: nothing is imported until it has been answered. */
  answer: string | null;
  /** Where the answer came from, if not from the user. */
  source?: string;
}

export class Reading {
  readonly columns: Record<string, UsedColumn | undefined> = {};
  /** Columns that the file has twice, so that the user must choose. */
  readonly ties: [FileColumn, UsedColumn][] = [];
  readonly questions = new Map<QuestionId, Question>();
  /** An export of this app, as it was written. Its signs and codes are beyond doubt. */
  isOwnExport = false;
  private readonly notes = new Set<string>();
  private readonly linesOfNote = new Map<string, Set<number>>();

  constructor(
    readonly sheet: Sheet,
    readonly staging: Staging,
    readonly answers: NonNullable<Corrections['answers']>,
  ) {}

  readonly has = (name: string): boolean => this.columns[name] !== undefined;

  /** Whether any of these columns is there, and has a value. */
  holds(names: string): boolean {
    return names.split(' ').some((name) => this.columns[name]?.values.isEmpty === false);
  }

  get used(): UsedColumn[] {
    return Object.values(this.columns).filter((column) => column !== undefined);
  }

  get unused(): FileColumn[] {
    const indexes = new Set(this.used.map(({ index }) => index));
    return this.sheet.columns.filter(({ index }) => !indexes.has(index));
  }

  use(
    column: FileColumn,
    meaning: Meaning,
    by: UsedColumn['by'],
    unit: UsedColumn['unit'] = column.words.unit,
  ): void {
    this.drop(column);
    this.columns[meaning.name] = { ...column, meaning, unit: meaning.unit && unit, by };
  }

  drop({ index }: FileColumn): void {
    for (const used of this.used) if (used.index === index) this.columns[used.meaning.name] = undefined;
  }

  /** The user's answer, or else the proposed one. Null leaves the question open. */
  ask(id: QuestionId, text: string, proposed?: string | null, source?: string): string | null {
    const answer = this.answers[id] ?? proposed ?? null;
    if (!this.questions.has(id) || answer === null)
      this.questions.set(id, {
        id,
        text,
        options: ANSWERS[id],
        answer,
        source: this.answers[id] || !answer ? undefined : source,
      });
    return answer;
  }

  readonly markRole = (mark: Mark, text: string): MarkRole => {
    const role = this.sheet.markRoles[mark];
    if (role) return role;
    const question = `${text} could be thousands or a decimal. Which is the file’s decimal mark?`;
    const answer = this.ask('decimal', this.questions.get('decimal')?.text ?? question);
    return (answer === 'comma') === (mark === ',') ? 'decimal' : 'thousands';
  };

  /** Tells the user of something that was assumed, once, with the lines that it bears on. */
  note(text: string, line?: number): void {
    this.notes.add(text);
    if (line) this.linesOfNote.set(text, (this.linesOfNote.get(text) ?? new Set<number>()).add(line));
  }

  get noteTexts(): string[] {
    return [...this.notes].map((text) => {
      const lines = [...(this.linesOfNote.get(text) ?? [])];
      return lines.length > 0 ? `${lines.length > 1 ? 'Lines' : 'Line'} ${someOf(lines)}: ${text}` : text;
    });
  }
}
