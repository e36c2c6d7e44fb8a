// Logs put lengths, percentages, fractions and counts under the same headings. Where a column's values do not
// bear its heading out, the user is asked. One odd row among sound ones is only flagged.
import { type Meaning, meaning } from '../reading/meaning';
import type { Reading, UsedColumn } from '../reading/reading';
import type { Row } from '../reading/row';
import { sameQuantity, unitFactor } from '../sheet/units';
import { says } from '../sheet/words';

const length = { unit: 'm', beside: 'core length total sum intact run' } as const;
const percent = { unit: '%', beside: 'core total intact run' } as const;

export const RQD = meaning('rqd', 'RQD', 'rqd', percent);

/** Each measure's question, length and percentage. */
export const MEASURES = [
  [
    'recovery',
    meaning(
      'recovered_m',
      'Recovered length',
      'recovered, recovery length, recovery@, tcr@, tcr length',
      length,
    ),
    meaning('tcr', 'TCR', 'tcr, recovery@, recovered@, recovery', percent),
  ],
  [
    'solid',
    meaning('solid_m', 'Solid length', 'solid, scr@, scr length, solid recovery@', length),
    meaning('scr', 'SCR', 'scr, solid recovery, solid@', percent),
  ],
  [
    'rqd',
    meaning(
      'pieces_m',
      'Length of pieces over 10 cm',
      'pieces@, pieces intact, pieces sum, pieces length, rqd pieces, rqd length, rqd@, pieces, intact!, rqd sum',
      length,
    ),
    RQD,
  ],
] as const;

/** A length and its percentage may differ by this much from rounding. */
const ROUNDING_PCT = 5;

export const disagree = (aPct: number, bPct: number): boolean =>
  Math.abs(Math.min(aPct, 100) - Math.min(bPct, 100)) > ROUNDING_PCT;

/** An export caps a percentage at 100, and gives its value in the flags. */
export function givenPercentage(row: Row, name: string): number | null {
  const pct = row.number(name);
  const flags = pct === 100 && row.text('flags');
  return flags ? Number(new RegExp(`${name} measured ([\\d.]+) %`, 'i').exec(flags)?.[1] ?? pct) : pct;
}

interface Sampled {
  row: number;
  value: number;
  /** The value as a length, over that of its run. */
  ofRun: number;
}

/** The numbers above zero in a column. */
function sampled({ columns }: Reading, { values, unit }: UsedColumn): Sampled[] {
  const [from, to] = [columns.from_m!, columns.to_m!];
  const scale =
    unit !== 'row' && to.unit !== 'row' && sameQuantity(unit, 'm') ? unitFactor(unit!, to.unit ?? 'm') : 1;
  return values.byRow
    .map((value, row) => ({
      row,
      value,
      ofRun: (value * scale) / (to.values.byRow[row] - from.values.byRow[row]),
    }))
    .filter(({ value, ofRun }) => value > 0 && ofRun > 0 && ofRun < Infinity);
}

const allWhole = (all: Sampled[]): boolean => all.every(({ value }) => Number.isInteger(value));
const most = (all: Sampled[], test: (each: Sampled) => boolean): boolean =>
  all.filter(test).length > all.length / 2;
const areFractions = (all: Sampled[]): boolean => all.length > 0 && all.every(({ value }) => value <= 1.5);

function isDoubtful(reading: Reading, column: UsedColumn): boolean {
  const all = sampled(reading, column);
  const stated = column.words.unit !== null || column.by === 'user';
  if (all.length === 0 || (column.by === 'user' && column.unit !== column.words.unit)) return false;
  if (column.meaning.unit === 'm') {
    const tooLong = all.filter(({ ofRun }) => ofRun > 2).length;
    const mayBeCount = column.words.terms.join() === 'pieces' && allWhole(all) && tooLong > 0;
    return !stated && (mayBeCount || tooLong > all.length / 2);
  }
  if (areFractions(all)) return true;
  const mayBeLengths = all.filter(({ ofRun }) => ofRun <= 1.25).length >= 0.9 * all.length;
  return (
    !stated &&
    ((mayBeLengths &&
      (!allWhole(all) || says(column, 'recovery') || all.every(({ value }) => value <= 10))) ||
      most(all, ({ value }) => value > 120))
  );
}

function askWhatItHolds(
  reading: Reading,
  column: UsedColumn,
  [id, asLength, asPercent]: readonly ['recovery' | 'solid' | 'rqd', Meaning, Meaning],
): void {
  const answer = reading.ask(
    id,
    `"${column.heading}" has ${column.values.texts.slice(0, 3).join('; ')}. What are these?`,
  );
  if (answer === 'none') reading.drop(column);
  else if (answer === 'length' || answer === 'cm')
    reading.use(column, asLength, 'user', answer === 'cm' ? 'cm' : reading.columns.to_m!.unit);
  else if (answer) reading.use(column, asPercent, 'user', answer === 'fraction' ? 'fraction' : '%');
}

export function settleRunMeasures(reading: Reading): void {
  // Values say little until their unit is known.
  if (reading.isOwnExport || reading.questions.get('lengths')?.answer === null) return;
  for (const measure of MEASURES) {
    const [lengths, percentages] = [reading.columns[measure[1].name], reading.columns[measure[2].name]];
    const pcts = percentages?.values.byRow ?? [];
    const paired = lengths ? sampled(reading, lengths).filter(({ row }) => pcts[row] >= 0) : [];
    const agreeAt = (scale: number): boolean =>
      !most(paired, ({ row, ofRun }) => disagree(ofRun * 100, pcts[row] * scale));
    if (!lengths || !percentages || paired.length === 0) {
      const doubtful = [lengths, percentages].find((column) => column && isDoubtful(reading, column));
      if (doubtful) askWhatItHolds(reading, doubtful, measure);
    } else if (isDoubtful(reading, lengths)) askWhatItHolds(reading, lengths, measure);
    else if (agreeAt(1)) continue;
    else if (areFractions(sampled(reading, percentages)) && agreeAt(100)) percentages.unit = 'fraction';
    else if (!lengths.words.unit && lengths.by !== 'user') askWhatItHolds(reading, lengths, measure);
  }
}
