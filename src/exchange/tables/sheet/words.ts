// Reads a heading as words: "X_MGA", "Drillhole ID" and "Elev ± m" become terms of the vocabulary, and a unit.
import { withoutSystemNames } from './statedSystem';
import { type Unit, unitNamed } from './units';
import { termOfStem, termOfWord } from './vocabulary';

export interface Words {
  terms: string[];
  /** The terms in brackets, which explain a heading but do not change what it names. */
  remarks: string[];
  unknown: string[];
  unit: Unit | null;
}

const BRACKETS = /[([{][^)\]}]*[)\]}]/g;
/** In "RQD (>10 cm)", this is the shortest piece that counts, and not the column's unit. */
const SHORTEST_PIECE = /(gt|over)?\s*(10\s*cm|100\s*mm|0[.,]10?\s*m|\b4\s*(in(ch(es)?)?|"))(?![a-z])/;
const WORD = /[a-z\u00c0-\u1fff\u3040-\ud7ff]+|\d+|[%°º]|['′"″](?=[)\]]|$)/g;
/** Words that mean this only as a whole heading. */
const ALONE = new Map([
  ['de', 'from'],
  ['a', 'to'],
  ['at', 'depth'],
]);
const LONGEST_COMPOUND = 24;

const isKnown = (word: string): boolean => !!termOfWord(word) || !!unitNamed(word);

/** The known words that "holeid" or "xcollar" is made of. Few single letters count, and only at an end. */
function splitCompound(word: string, atStart = true): string[] | null {
  if (isKnown(word)) return atStart || word.length > 1 || 'xyzm'.includes(word) ? [word] : null;
  for (let cut = word.length - 1; cut >= (atStart && 'xyzm'.includes(word[0]) ? 1 : 2); cut--) {
    const rest = isKnown(word.slice(0, cut)) && splitCompound(word.slice(cut), false);
    if (rest) return [word.slice(0, cut), ...rest];
  }
  return null;
}

function wordsIn(text: string): string[] {
  const words = withoutSystemNames(text).match(WORD) ?? [];
  // "E.O.H." and "Drill hole"
  if (termOfWord(words.join(''))) return [words.join('')];
  return words.flatMap((word) => (word.length <= LONGEST_COMPOUND && splitCompound(word)) || word);
}

/** "in" is inches only as the last word. */
const unitAt = (words: string[], place: number): Unit | null =>
  words[place] === 'in' && place < words.length - 1 ? null : unitNamed(words[place]);

export function wordsOf(heading: string): Words {
  const text = heading
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/±|\+\/-/, ' error ')
    .replace(/\bn[°º]|№|(?!^)#/, ' no ')
    .replace(/rock.?quality.?designation/, 'rqd')
    .replace(SHORTEST_PIECE, ' intact ');
  const [main, bracketed] = [text.replace(BRACKETS, ' '), text.match(BRACKETS)?.join(' ') ?? ''].map(wordsIn);
  const units = [bracketed, main].flatMap((words) => words.map((_, place) => unitAt(words, place)));
  const named = main.filter((_, place) => !unitAt(main, place));
  const termOf = (word: string): string | undefined =>
    (named.length === 1 && named[0] === word && ALONE.get(word)) || termOfWord(word) || termOfStem(word);
  const termsOf = (words: string[]): string[] =>
    words.flatMap((word) => termOf(word) ?? []).filter((term) => term !== 'filler');
  return {
    terms: termsOf(named),
    remarks: termsOf(bracketed),
    unknown: named.filter((word) => !termOf(word)),
    unit: units.find(Boolean) ?? null,
  };
}

/** Whether a heading has any of these terms, in or out of brackets. */
export function says(column: { words: Words } | undefined, terms: string): boolean {
  return terms
    .split(' ')
    .some((term) => column?.words.terms.includes(term) || column?.words.remarks.includes(term));
}

const GRADE =
  /^(au|ag|cu|pb|zn|ni|co|fe|mo|mn|as|sb|sn|pt|pd|cr|al|si|mg|ca|ti|li|u|p|s|loi)(\d*o\d*|t|eq)?([^a-z]|pct|$)|pp[mb]|g[/p_]t|oz\/t|(^|[^a-z])(grade|assay|ley|teor)([^a-z]|$)/i;

/** Au_ppm, Fe2O3, "Cu (%)" */
export function namesGrade(heading: string): boolean {
  return GRADE.test(heading);
}
