// A point in words, for its card and for search.
import { ROCK_CODE_FIELDS, type CodeFields } from '@/records/kinds/code';
import type { PointFields } from '@/records/kinds/point';
import { codesOf, type RockCodes } from '@/records/kinds/rockCodes';
import { codeLabel, codeWithLabel } from '../codes/codeLists';

/** "Granite · PY+CPY · SER · W2": the rock by name, the rest by code. For a point or a domain. */
export function codesLine(record: RockCodes, custom: readonly CodeFields[]): string {
  return ROCK_CODE_FIELDS.map((field) => {
    const codes = codesOf(record, field);
    return field === 'lithology'
      ? codes.map((code) => codeLabel(field, code, custom)).join(' + ')
      : codes.join('+');
  })
    .filter(Boolean)
    .join(' · ');
}

/** All that a point can be found by: its ID, its codes and their meanings, and its description. */
export function pointSearchText(point: PointFields, custom: readonly CodeFields[]): string {
  let text = `${point.name} ${point.description}`;
  for (const field of ROCK_CODE_FIELDS) {
    for (const code of codesOf(point, field)) text += ` ${codeWithLabel(field, code, custom)}`;
  }
  return text;
}
