// What a column can mean, and how well a file's column fits that. A lower rank is a better fit.
import type { FileColumn, Sheet } from '../sheet/sheet';
import { sameQuantity, type Unit } from '../sheet/units';
import type { Words } from '../sheet/words';

interface Traits {
  /** The unit that it is stored in, or "count" for a plain number. Text has none. */
  unit?: Unit | 'count';
  /** Terms that may stand beside those of a phrase. Any other term of the vocabulary rules a heading out. */
  beside?: string;
  /** Whether the values, and the file's other columns, bear the heading out. */
  confirm?(column: FileColumn, sheet: Sheet): boolean;
  /** Added to the rank, to choose between headings that say the same. */
  drawback?(column: FileColumn): number;
}

export interface Meaning extends Omit<Traits, 'unit'> {
  /** As in an export, and in the command's --column. */
  name: string;
  label: string;
  unit: Unit | null;
  numeric: boolean;
  /** Sets of terms, best first. */
  phrases: { terms: string[]; alone: boolean; needsUnit: boolean }[];
}

/**
 * `phrases` is a list such as "total depth, depth!". One with ! is too vague to count beside an unknown word,
 * and one with @ counts only with a unit.
 */
export function meaning(
  name: string,
  label: string,
  phrases: string,
  { unit, ...traits }: Traits = {},
): Meaning {
  return {
    name,
    label,
    unit: unit === 'count' ? null : (unit ?? null),
    numeric: unit !== undefined,
    phrases: (phrases ? phrases.split(', ') : []).map((phrase) => ({
      terms: phrase.replace(/[!@]/g, '').split(' '),
      alone: phrase.includes('!'),
      needsUnit: phrase.includes('@'),
    })),
    ...traits,
  };
}

const RANK = { ownName: -0.01, furtherTerm: 0.1, feet: 0.05, superseded: 1, unknownWord: 2.5, empty: 20 };

const lettersOf = (text: string): string => text.toLowerCase().replace(/[\s_()[\]-]/g, '');

/** Whether a heading is the name that an export gives a column, in any case and spacing. */
export function isNamed(column: FileColumn, name: string): boolean {
  return lettersOf(column.heading) === lettersOf(name);
}

function rankOfWords({ terms, remarks, unknown, unit }: Words, { phrases, beside = '' }: Meaning): number {
  const said = [...terms, ...remarks, ...unknown];
  const binding = [...terms, ...remarks.filter((term) => term === 'error' || term === 'other')];
  const ranks = phrases.map((phrase, place) => {
    if (!phrase.terms.every((term) => said.includes(term))) return Infinity;
    const [further, strange] = [binding, unknown].map((words) =>
      words.filter((word) => !phrase.terms.includes(word)),
    );
    const fits =
      further.every((term) => beside.split(' ').includes(term)) &&
      !(phrase.alone && strange.length > 0) &&
      !(phrase.needsUnit && !unit);
    return fits ? place + further.length * RANK.furtherTerm + strange.length * RANK.unknownWord : Infinity;
  });
  return Math.min(...ranks);
}

/** Infinity where the column cannot have that meaning. */
export function rankOf(column: FileColumn, candidate: Meaning, sheet: Sheet): number {
  const { words, values } = column;
  const isCount = candidate.numeric && !candidate.unit;
  const unitFits = !words.unit || isCount || sameQuantity(words.unit, candidate.unit);
  const byWords = unitFits ? rankOfWords(words, candidate) : Infinity;
  const rank = isNamed(column, candidate.name)
    ? (byWords === Infinity ? 0 : byWords) + RANK.ownName
    : byWords;
  if (rank === Infinity || values.isEmpty) return rank + RANK.empty;
  if (
    candidate.numeric &&
    values.numbers.length === 0 &&
    values.shareThat((text) => /[\d０-９]/.test(text)) < 0.5
  )
    return Infinity;
  if (candidate.confirm?.(column, sheet) === false) return Infinity;
  const superseded = words.unknown.some((word) => /^(orig|raw$|old$)/.test(word));
  return (
    rank +
    (superseded ? RANK.superseded : 0) +
    (words.unit === 'ft' ? RANK.feet : 0) +
    (candidate.drawback?.(column) ?? 0)
  );
}
