// Matches a file's headings to a table's columns, whatever their case, spacing, units and order.
import type { Column, ColumnType } from '../columns';
import { Refusal } from '../refusal';

export const METRES_PER = { m: 1, cm: 0.01, mm: 0.001, km: 1000, ft: 0.3048, in: 0.0254, yd: 0.9144 };
export type LengthName = keyof typeof METRES_PER;
export type Unit = LengthName | '%' | 'deg';

const UNIT_WORDS: [Unit, RegExp][] = [
  ['m', /^(m|met(re|er)s?|mbgl|maod|masl|mrl)$/],
  ['cm', /^(cm|centimet(re|er)s?)$/],
  ['mm', /^(mm|millimet(re|er)s?)$/],
  ['km', /^km$/],
  ['ft', /^(ft|feet|foot|'|′)$/],
  ['in', /^(in|inch|inches|"|″)$/],
  ['yd', /^(yd|yards?)$/],
  ['%', /^(%|pct|pc|percent)$/],
  ['deg', /^(°|º|deg|degrees?|dd)$/],
];

export function unitNamed(word: string): Unit | null {
  return UNIT_WORDS.find(([, words]) => words.test(word.toLowerCase()))?.[0] ?? null;
}

export function isLength(type: ColumnType): boolean {
  return type === 'length' || type === 'grid' || type === 'thickness';
}

interface Spelling {
  stem: string;
  unit: Unit | null;
}

const BRACKETS = /[([{][^)\]}]*[)\]}]/g;
/** In "RQD (>10 cm)", this is the shortest piece that counts, and not the column's unit. */
const SHORTEST_PIECE = /\b(10\s*cm|100\s*mm|0[.,]10?\s*m|4\s*(in(ch(es)?)?|"))(?![a-z])/;
const WORDS = /[a-z0-9\u00c0-\u1fff]+|[%°]/g;

/** "From (ft)", "from_ft" and "FromFt" all have the stem "from". The whole heading comes first. */
function spellings(heading: string): Spelling[] {
  const spaced = heading.replace(/([a-z])([A-Z])/g, '$1 $2').toLowerCase();
  const remarks = spaced
    .match(BRACKETS)
    ?.join(' ')
    .replace(SHORTEST_PIECE, '')
    .replace(/\bin (?=\w)/, '');
  const bracketUnit =
    (remarks?.match(/[a-z]+|[%°'′]|["″](?=[)\]])/g) ?? /^[^'′]+(['′])$/.exec(spaced)?.slice(1) ?? [])
      .map(unitNamed)
      .find(Boolean) ?? null;
  const words = spaced.replace(BRACKETS, ' ').match(WORDS) ?? [];
  const whole = words.join('');
  const found: Spelling[] = [{ stem: whole, unit: bracketUnit }];
  const [, stem, suffix] =
    /^(.+?)(?:in)?(m|cm|mm|ft|feet|met(?:re|er)s|pct|percent|%|deg|degrees|°)$/.exec(whole) ?? [];
  const lastUnit = unitNamed(words.at(-1) ?? '');
  if (lastUnit) found.push({ stem: words.slice(0, -1).join(''), unit: bracketUnit ?? lastUnit });
  if (stem) found.push({ stem, unit: bracketUnit ?? unitNamed(suffix) });
  if (words[0] === '%') found.push({ stem: words.slice(1).join(''), unit: '%' });
  return found;
}

export function stemOf(heading: string): string {
  return spellings(heading)[0].stem;
}

export interface Match {
  column: Column;
  index: number;
  heading: string;
  unit: Unit | null;
  /** Lower is a surer match. */
  rank: number;
}

/** An alias may insist on a unit: "rqd:m" is a length, and "recovery:%" a percentage. */
function rankOf({ stem, unit }: Spelling, { aliases, type }: Column): number {
  const lengthUnit = unit !== null && unit in METRES_PER;
  if (isLength(type) ? unit !== null && !lengthUnit : lengthUnit && type !== 'number') return -1;
  const withUnit = `${stem}:${lengthUnit ? 'm' : unit}`;
  return aliases.findIndex((alias) => alias === stem || alias === withUnit);
}

/** Every heading that could be each column, best first. Of two lengths, the metric one is better. */
export function matchHeadings(headings: readonly string[], columns: readonly Column[]): Map<string, Match[]> {
  const matches = new Map<string, Match[]>();
  headings.forEach((heading, index) => {
    for (const spelling of spellings(heading)) {
      const column = columns.find((candidate) => rankOf(spelling, candidate) >= 0);
      if (!column) continue;
      const rank = rankOf(spelling, column) + (spelling.unit === 'ft' ? 0.5 : 0);
      const rivals = [
        ...(matches.get(column.name) ?? []),
        { column, index, heading, unit: spelling.unit, rank },
      ];
      matches.set(
        column.name,
        rivals.sort((a, b) => a.rank - b.rank),
      );
      return;
    }
  });
  return matches;
}

/** The one heading to read each column from. */
export function chooseHeadings(matches: Map<string, Match[]>): Map<string, Match> {
  const chosen = new Map<string, Match>();
  for (const [name, [best, next]] of matches) {
    if (next?.rank === best.rank) {
      throw new Refusal(`The columns "${best.heading}" and "${next.heading}" both mean ${name}. Remove one.`);
    }
    chosen.set(name, best);
  }
  return chosen;
}
