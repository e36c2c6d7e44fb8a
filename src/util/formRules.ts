// The shape of an editor's rules, free of React: fields become typed text, and text becomes fields.
import sameContent from 'fast-deep-equal';

import { parseTypedNumber } from './typedNumber';
import { type LengthUnit, toMetres } from './units';

export type Messages<V> = Partial<Record<keyof V, string>>;

export interface Findings<V> {
  /** These block saving. */
  errors: Messages<V>;
  warnings: Messages<V>;
}

export interface SaveQuestion {
  title: string;
  message: string;
  /** Goes on with the save. */
  confirmLabel: string;
  cancelLabel?: string;
}

/** How a form came by its fields. */
export interface Typing<F> {
  /** What the form opened with. */
  start: F;
  /** Every field as it reads on screen, where rounding may set it apart from its stored value. */
  shown: F;
}

export interface FormRules<F, V> {
  toValues(fields: F): V;
  /** Always returns fields. What cannot be read is reported through `read`, and comes back blank. */
  parse(values: V, read: FieldReader<V>): F;
  /** Exact values for typed fields that only rounding sets apart from something already logged. */
  exact?(fields: F, typing: Typing<F>): Partial<F>;
  /** Rules across fields and records. Runs once everything typed is readable. */
  check?(fields: F): Partial<Findings<V>>;
  /** What to ask before a save that has no errors, such as one that would drop a value. */
  question?(fields: F, values: V, untouched: boolean): SaveQuestion | null;
}

interface Bounds {
  min?: number;
  max?: number;
  whole?: boolean;
  /** The value can be over 1,000 or under 10, so `1,250` could be either. */
  mayBeThousands?: boolean;
}

export type TextKey<V> = { [K in keyof V]: V[K] extends string ? K : never }[keyof V];

const THOUSANDS = /^[-−+]?[1-9]\d{0,2},\d{3}$/;

/** Reads typed values, and collects an error for each field that cannot be read. */
export class FieldReader<V> {
  readonly errors: Messages<V> = {};

  constructor(
    private readonly values: V,
    readonly unit: LengthUnit,
  ) {}

  fail(key: keyof V, message: string): void {
    this.errors[key] ??= message;
  }

  text(key: TextKey<V>): string {
    return (this.values[key] as string).trim();
  }

  requiredText(key: TextKey<V>, whenBlank: string): string {
    if (this.text(key) === '') this.fail(key, whenBlank);
    return this.text(key);
  }

  number(
    key: TextKey<V>,
    { min = -Infinity, max = Infinity, whole, mayBeThousands }: Bounds = {},
  ): number | null {
    const value = parseTypedNumber(this.text(key));
    if (value === null) return null;
    if (Number.isNaN(value)) this.fail(key, 'Type a number, such as 2.7');
    else if (mayBeThousands && THOUSANDS.test(this.text(key)))
      this.fail(key, `Type ${this.text(key).replace(',', '')} or ${value}`);
    else if (whole && !Number.isInteger(value)) this.fail(key, 'Type a whole number');
    else if (value >= min && value <= max) return value;
    else if (max === Infinity) this.fail(key, `Type ${min} or more`);
    else this.fail(key, min === -Infinity ? `Type ${max} or less` : `Type ${min} to ${max}`);
    return null;
  }

  /** NaN where the field is blank or unreadable, which has then been reported. */
  requiredNumber(key: TextKey<V>, whenBlank: string, bounds?: Bounds): number {
    this.requiredText(key, whenBlank);
    return this.number(key, bounds) ?? NaN;
  }

  /** A length typed in the user's unit, as metres. Negative lengths are refused unless `bounds` allows them. */
  lengthM(key: TextKey<V>, bounds?: Bounds): number | null {
    const length = this.number(key, { min: 0, ...bounds });
    return length === null ? null : toMetres(length, this.unit);
  }

  requiredLengthM(key: TextKey<V>, whenBlank: string): number {
    this.requiredText(key, whenBlank);
    return this.lengthM(key) ?? NaN;
  }
}

export interface FormReading<F, V> extends Findings<V> {
  fields: F;
}

/** What a form's values mean. A field that reads as it did at the start keeps its exact stored value. */
export function readForm<F extends object, V>(
  rules: FormRules<F, V>,
  start: F,
  values: V,
  unit: LengthUnit,
): FormReading<F, V> {
  const read = new FieldReader(values, unit);
  const shown = rules.parse(values, read);
  const fields = { ...shown };
  const startValues = rules.toValues(start);
  const untouched = rules.parse(startValues, new FieldReader(startValues, unit));
  const typed: (keyof F)[] = [];
  for (const key of Object.keys(fields) as (keyof F)[]) {
    // Blanks are skipped: an unreadable stored value also parses as blank, and must stay clearable.
    if (fields[key] !== null && sameContent(fields[key], untouched[key])) fields[key] = start[key];
    else typed.push(key);
  }
  const exact = rules.exact?.(fields, { start, shown });
  for (const key of typed) fields[key] = exact?.[key] ?? fields[key];
  const findings = Object.keys(read.errors).length === 0 ? rules.check?.(fields) : undefined;
  return { fields, errors: { ...findings?.errors, ...read.errors }, warnings: findings?.warnings ?? {} };
}
