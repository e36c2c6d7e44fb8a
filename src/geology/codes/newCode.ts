// What is typed into a picker's search, read as a code to add.
import type { CodeField, CodeFields } from '@/records/kinds/code';
import { sameName } from '@/util/names';

const CODE_AND_MEANING = /^([^\s:=]+)(?: ?[:=] ?| [-–—] | )(.+)$/;
/** A first word with a digit or a capital inside it, or one that is followed by a capital or a separator. */
const STARTS_WITH_CODE = /^\S+[\p{Lu}\d]\S* |^\S+ [\p{Lu}\-–—]|^\S+ ?[:=]/u;

/**
 * The ways to read the text, the likelier first: "Qal Alluvium" is a code and its meaning, and "black shale"
 * is all code. None if the list has it already, as a code or as a meaning.
 */
export function newCodesFrom(field: CodeField, typed: string, listed: readonly CodeFields[]): CodeFields[] {
  const text = typed.trim().replace(/\s+/g, ' ');
  if (text === '' || listed.some(({ code, label }) => sameName(code, text) || sameName(label, text)))
    return [];
  const whole = { field, code: text, label: '' };
  const [, code, label] = CODE_AND_MEANING.exec(text) ?? [];
  if (!code) return [whole];
  const split = listed.some((entry) => sameName(entry.code, code)) ? null : { field, code, label };
  if (STARTS_WITH_CODE.test(text)) return split ? [split, whole] : [];
  return split ? [whole, split] : [whole];
}
