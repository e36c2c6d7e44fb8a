// The codes that a project can use: the starter lists, then its own. A code belongs to one field,
// and is matched whatever its case. Weathering, roughness and infill follow the ISRM terms.
import alteration from '@/assets/codes/alteration.json';
import infill from '@/assets/codes/infill.json';
import lithology from '@/assets/codes/lithology.json';
import mineralization from '@/assets/codes/mineralization.json';
import roughness from '@/assets/codes/roughness.json';
import weathering from '@/assets/codes/weathering.json';

import type { Envelope } from '@/records/envelope';
import type { CodeField, CodeFields } from '@/records/kinds/code';
import { nameKey, sameName } from '@/util/names';

function listOf(field: CodeField, labels: Record<string, string>): readonly CodeFields[] {
  return Object.entries(labels).map(([code, label]) => ({ field, code, label }));
}

export const BUILT_IN_CODES: Record<CodeField, readonly CodeFields[]> = {
  lithology: listOf('lithology', lithology),
  mineralization: listOf('mineralization', mineralization),
  alteration: listOf('alteration', alteration),
  weathering: listOf('weathering', weathering),
  roughness: listOf('roughness', roughness),
  infill: listOf('infill', infill),
};

const NO_CODES: readonly CodeFields[] = [];
const indexes = new WeakMap<readonly CodeFields[], Partial<Record<CodeField, Map<string, CodeFields>>>>();

function indexOf(field: CodeField, custom: readonly CodeFields[]): Map<string, CodeFields> {
  const byField = indexes.get(custom) ?? {};
  indexes.set(custom, byField);
  return (byField[field] ??= new Map(
    [...BUILT_IN_CODES[field], ...custom.filter((entry) => entry.field === field)].map((entry) => [
      nameKey(entry.code),
      entry,
    ]),
  ));
}

/** Each code once. Where the project defines a starter code anew, its meaning wins. */
export function codesFor(field: CodeField, custom = NO_CODES): CodeFields[] {
  return [...indexOf(field, custom).values()];
}

export function findCode(field: CodeField, code: string, custom = NO_CODES): CodeFields | undefined {
  return indexOf(field, custom).get(nameKey(code));
}

/** "Granite" for GRT. A code with no label stands for itself. */
export function codeLabel(field: CodeField, code: string, custom = NO_CODES): string {
  return findCode(field, code, custom)?.label || code;
}

/** "GRT Granite", or the code alone where it has no label. */
export function codeWithLabel(field: CodeField, code: string, custom = NO_CODES): string {
  const label = codeLabel(field, code, custom);
  return sameName(label, code) ? code : `${code} ${label}`;
}

/**
 * The code that typed text would add, or null if the list has it, as a code or as a label.
 * "QFP Quartz porphyry" is a code and its label; anything else is all code.
 */
export function newCodeFrom(field: CodeField, typed: string, custom = NO_CODES): CodeFields | null {
  const text = typed.trim().replace(/\s+/g, ' ');
  const [, code = text, label = ''] = /^([A-Z][A-Z\d]{1,5}) (.*[a-z].*)$/.exec(text) ?? [];
  const known =
    findCode(field, code, custom) || codesFor(field, custom).some((entry) => sameName(entry.label, text));
  return code === '' || known ? null : { field, code, label };
}

/** The codes of the most recently saved records, newest first, each once. */
export function recentCodes<F extends CodeField>(
  field: F,
  records: readonly (Record<F, string | null> & { updatedAt: Envelope['updatedAt'] })[],
  most: number,
): string[] {
  const lastUsed = new Map<string, Envelope['updatedAt']>();
  for (const { [field]: code, updatedAt } of records) {
    if (code !== null && updatedAt >= (lastUsed.get(code) ?? updatedAt)) lastUsed.set(code, updatedAt);
  }
  return [...lastUsed]
    .sort(([, a], [, b]) => (a < b ? 1 : a > b ? -1 : 0))
    .slice(0, most)
    .map(([code]) => code);
}
