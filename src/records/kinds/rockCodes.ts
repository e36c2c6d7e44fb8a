// The codes of a point or a domain. A field holds its main code, and three fields take up to two more.
import { z } from 'zod';

import type { CodeField } from './code';

export const MAX_CODES_PER_FIELD = 3;

/** Where a field's second and third codes are kept. */
export const EXTRA_CODE_KEYS = {
  lithology: 'extraLithology',
  mineralization: 'extraMineralization',
  alteration: 'extraAlteration',
} as const;

export const rockCodesSchema = z.object({
  lithology: z.string().nullable(),
  extraLithology: z.array(z.string()),
  mineralization: z.string().nullable(),
  extraMineralization: z.array(z.string()),
  alteration: z.string().nullable(),
  extraAlteration: z.array(z.string()),
  weathering: z.string().nullable(),
});
export type RockCodes = z.infer<typeof rockCodesSchema>;

export const NO_ROCK_CODES: RockCodes = {
  lithology: null,
  extraLithology: [],
  mineralization: null,
  extraMineralization: [],
  alteration: null,
  extraAlteration: [],
  weathering: null,
};

/** Any record, of which some kinds have code fields. */
export type Coded = Partial<RockCodes & Record<CodeField, string | null>>;

/** A field's codes, the main one first. */
export function codesOf(record: Coded, field: CodeField): string[] {
  const main = record[field];
  const extra = record[EXTRA_CODE_KEYS[field as keyof typeof EXTRA_CODE_KEYS]] ?? [];
  return main ? [main, ...extra] : extra;
}

export function mostCodesIn(field: CodeField): number {
  return field in EXTRA_CODE_KEYS ? MAX_CODES_PER_FIELD : 1;
}

/** The fields that hold these codes, the main one first. */
export function asCodeFields(field: CodeField, [main, ...extra]: readonly string[]): Coded {
  const extraKey = EXTRA_CODE_KEYS[field as keyof typeof EXTRA_CODE_KEYS];
  return { [field]: main ?? null, ...(extraKey && { [extraKey]: extra }) };
}

/** Only the codes of a point or a domain. */
export function rockCodesOf(record: RockCodes): RockCodes {
  const keys = Object.keys(NO_ROCK_CODES) as (keyof RockCodes)[];
  return Object.fromEntries(keys.map((key) => [key, record[key]])) as RockCodes;
}
