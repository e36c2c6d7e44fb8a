// Finds a column by its values, where no heading names it. Its heading must say nothing against it.
import { type Meaning, rankOf } from '../reading/meaning';
import type { Reading } from '../reading/reading';
import type { FileColumn } from '../sheet/sheet';
import { namesGrade } from '../sheet/words';
import { FROM, TO } from './commonMeanings';

const FEWEST_ROWS = 2;

function unexplained(reading: Reading, { beside }: Meaning): FileColumn[] {
  const allowed = `${beside} 1 2`.split(' ');
  return reading.unused.filter(
    ({ words, values, heading }) =>
      words.terms.every((term) => allowed.includes(term)) && !values.isEmpty && !namesGrade(heading),
  );
}

export function guessOne(reading: Reading, meaning: Meaning, fits: (column: FileColumn) => boolean): void {
  const column = !reading.has(meaning.name) && unexplained(reading, meaning).find(fits);
  if (column) reading.use(column, meaning, 'values');
}

/** Two columns side by side, of which one may be known already. */
export function guessPair(
  reading: Reading,
  meanings: [Meaning, Meaning],
  fit: (a: FileColumn, b: FileColumn) => boolean,
): void {
  const [firsts, seconds] = meanings.map((meaning) =>
    reading.has(meaning.name) ? [reading.columns[meaning.name]!] : unexplained(reading, meaning),
  );
  const pair = firsts
    .flatMap((a) => seconds.map((b) => [a, b]))
    .find(([a, b]) => Math.abs(a.index - b.index) === 1 && fit(a, b));
  pair?.forEach(
    (column, place) => reading.has(meanings[place].name) || reading.use(column, meanings[place], 'values'),
  );
}

const mostOf = (
  values: readonly number[],
  share: number,
  test: (value: number, row: number) => boolean,
): boolean => values.length >= FEWEST_ROWS && values.filter(test).length >= share * values.length;

/** Each ends below its start, and most start where the one before ended. */
export function guessInterval(reading: Reading): void {
  guessPair(
    reading,
    [FROM, TO],
    ({ values: { byRow: from } }, { values: { byRow: to } }) =>
      mostOf(from, 0.9, (depth, row) => depth >= 0 && to[row] > depth) &&
      mostOf(from, 0.4, (depth, row) => depth === to[row - 1]),
  );
}

/** Depths rise down each hole, and start again in the next. */
export function risesDownHoles({ values: { byRow } }: FileColumn): boolean {
  const counts = byRow.every((value, row) => row === 0 || value === byRow[row - 1] + 1);
  return (
    !counts &&
    mostOf(byRow, 0.5, (depth, row) => depth > byRow[row - 1]) &&
    byRow.every((depth) => !(depth < 0))
  );
}

export const holdsNames = ({ index, values }: FileColumn): boolean =>
  index === 0 &&
  !values.areNumbers &&
  values.areDistinct &&
  values.shareThat((text) => /\d/.test(text)) > 0.5;

/** Of "Orig_Grid" and "NAT_Grid", the one that goes with "NAT_East" has its prefix. */
export function followPrefix(reading: Reading, leader: string, followers: readonly Meaning[]): void {
  const prefixOf = (column?: FileColumn): string | undefined => column?.words.unknown.join();
  const { columns, sheet } = reading;
  const lead = columns[leader];
  if (!lead) return;
  const rivals = reading.unused
    .filter((column) => rankOf(column, lead.meaning, sheet) < Infinity)
    .map(prefixOf);
  for (const meaning of followers) {
    const held = columns[meaning.name];
    if (held?.by !== 'heading' || prefixOf(held) === prefixOf(lead) || !rivals.includes(prefixOf(held)))
      continue;
    const own = reading.unused.find(
      (column) => prefixOf(column) === prefixOf(lead) && rankOf(column, meaning, sheet) < Infinity,
    );
    if (own) reading.use(own, meaning, 'heading');
    else if (prefixOf(held) && !meaning.numeric) reading.drop(held);
  }
}
