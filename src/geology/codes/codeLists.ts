// The codes that a project can use: the starter lists, then its own. A code belongs to one field,
// and is matched whatever its case. Weathering, roughness and infill follow the ISRM terms. A starter list
// that the project has replaced is no longer offered, but still gives the meaning of codes already logged.
import alteration from '@/assets/codes/alteration.json';
import infill from '@/assets/codes/infill.json';
import lithology from '@/assets/codes/lithology.json';
import mineralization from '@/assets/codes/mineralization.json';
import roughness from '@/assets/codes/roughness.json';
import weathering from '@/assets/codes/weathering.json';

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

/** The codes on offer, each once. Where the project defines a starter code anew, its meaning wins. */
export function codesFor(
  field: CodeField,
  custom = NO_CODES,
  replaced: readonly CodeField[] = [],
): CodeFields[] {
  const codes = [...indexOf(field, custom).values()];
  return replaced.includes(field) ? codes.filter((entry) => !BUILT_IN_CODES[field].includes(entry)) : codes;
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
