// A point in words, for its card and for search.
import { ROCK_CODE_FIELDS, type CodeFields } from '@/records/kinds/code';
import type { PointFields } from '@/records/kinds/point';
import { codeLabel, codeWithLabel } from '../codes/codeLists';

/** "Granite · PY · SER · W2": the rock by name, the rest by code. */
export function codesLine(point: PointFields, custom: readonly CodeFields[]): string {
  const { lithology, mineralization, alteration, weathering } = point;
  const rock = lithology && codeLabel('lithology', lithology, custom);
  return [rock, mineralization, alteration, weathering].filter(Boolean).join(' · ');
}

/** All that a point can be found by: its ID, its codes and their meanings, and its description. */
export function pointSearchText(point: PointFields, custom: readonly CodeFields[]): string {
  let text = `${point.name} ${point.description}`;
  for (const field of ROCK_CODE_FIELDS) {
    const code = point[field];
    if (code) text += ` ${codeWithLabel(field, code, custom)}`;
  }
  return text;
}
