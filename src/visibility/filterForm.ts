// The filters that are typed: their fields, and the way between a setting and its text.
// Lengths are typed in the user's unit and kept in metres, and a frequency converts the other way.
// A blank leaves that end open.
import { dayError } from '@/util/typedDay';
import { numberText, parseTypedNumber } from '@/util/typedNumber';
import { fromMetres, type LengthUnit, toMetres } from '@/util/units';

import type { Filters } from './view';

type Measure = 'words' | 'day' | 'length' | 'percent' | 'frequency';

/** One label is a single value; two are the ends of a range. */
export const TYPED_FILTERS = {
  text: { measure: 'words', labels: ['Text'] },
  days: { measure: 'day', labels: ['Logged from', 'Logged to'] },
  withinM: { measure: 'length', labels: ['Distance from me'] },
  maxAccuracyM: { measure: 'length', labels: ['GPS accuracy'] },
  totalDepthM: { measure: 'length', labels: ['Total depth from', 'Total depth to'] },
  weightedRqdPct: { measure: 'percent', labels: ['Hole RQD from', 'Hole RQD to'] },
  anyRunBelowPct: { measure: 'percent', labels: ['Any run below RQD'] },
  anyRunAbovePerM: { measure: 'frequency', labels: ['Any run’s fractures over'] },
  depthWindowM: { measure: 'length', labels: ['From depth', 'To depth'] },
} satisfies { [Key in keyof Filters]: { measure: Measure; labels: string[] } };
export type TypedFilterKey = keyof typeof TYPED_FILTERS;

/** The filters that ask "with or without". */
export const PRESENCE_FILTERS = [
  { key: 'hasStructures', label: 'Structures' },
  { key: 'hasSamples', label: 'Samples' },
  { key: 'hasPhotos', label: 'Photos' },
] as const;

type End = string | number | null;
type Reading = { value: End; error?: string };

const refused = (error: string): Reading => ({ value: null, error });

function readEnd(typed: string, measure: Measure, unit: LengthUnit): Reading {
  const text = typed.trim();
  if (text === '') return { value: null };
  if (measure === 'words') return { value: text };
  if (measure === 'day') {
    const error = dayError(text);
    return error ? refused(error) : { value: text };
  }
  const number = parseTypedNumber(text) as number;
  if (measure === 'percent')
    return number >= 0 && number <= 100 ? { value: number } : refused('Type 0 to 100');
  // As a decimal comma it would make a kilometre one metre.
  if (/^[1-9]\d{0,2},\d{3}$/.test(text)) return refused(`Type ${text.replace(',', '')} or use a point`);
  const value = (measure === 'length' ? toMetres : fromMetres)(number, unit);
  return value >= 0 && Number.isFinite(value) ? { value } : refused('Type a number, 0 or more');
}

export function filterTexts(key: TypedFilterKey, filters: Filters, unit: LengthUnit): string[] {
  const { measure, labels } = TYPED_FILTERS[key];
  const setting = filters[key];
  if (setting === undefined) return labels.map(() => '');
  const ends: End[] = typeof setting === 'object' ? [setting.min, setting.max] : [setting];
  return ends.map((end) => {
    if (typeof end !== 'number') return end ?? '';
    return numberText(
      measure === 'percent' ? end : (measure === 'length' ? fromMetres : toMetres)(end, unit),
    );
  });
}

/** Gives the patch only where every field is good. `errors` go by field. */
export function readFilter(
  key: TypedFilterKey,
  texts: readonly string[],
  unit: LengthUnit,
): { patch: Filters | null; errors: (string | undefined)[] } {
  const { measure } = TYPED_FILTERS[key];
  const readings = texts.map((text) => readEnd(text, measure, unit));
  const errors = readings.map(({ error }) => error);
  if (errors.some(Boolean)) return { patch: null, errors };

  const [min, max] = readings.map(({ value }) => value);
  if (readings.length === 1) return { patch: { [key]: min ?? undefined }, errors };
  if (min !== null && max !== null && max < min)
    return {
      patch: null,
      errors: [undefined, `Type ${texts[0].trim()} or ${measure === 'day' ? 'later' : 'more'}`],
    };
  return { patch: { [key]: { min, max } }, errors };
}
