// A length without a unit is in its row's unit, or else metres. Where the file speaks of feet, the user is asked.
import { someOf } from '../refusal';
import { sameQuantity, unitNamed } from '../sheet/units';
import { says } from '../sheet/words';
import { meaning } from './meaning';
import type { Reading, UsedColumn } from './reading';

export const ROW_UNITS = meaning('units', 'Unit of the row’s lengths', 'unit!', {
  beside: 'depth length total interval',
  confirm: ({ values }) => values.shareThat((text) => sameQuantity(unitNamed(text), 'm')) > 0.5,
});

const isGrid = ({ meaning: { name } }: UsedColumn): boolean => name === 'easting' || name === 'northing';
const isDownHole = ({ meaning: { name } }: UsedColumn): boolean => name !== 'elev_m' && name !== 'accuracy_m';

function mentionsFeet({ sheet }: Reading, bare: readonly UsedColumn[]): boolean {
  // "From_ft" beside "From" is the same depth in another unit.
  const said = new Set(bare.map(({ words }) => words.terms.join()));
  return (
    /\b(ft|feet|foot)\b/i.test(sheet.title) ||
    sheet.columns.some((column) =>
      says(column, 'unit')
        ? column.values.texts.some((text) => unitNamed(text) === 'ft')
        : column.words.unit === 'ft' && !said.has(column.words.terms.join()),
    )
  );
}

export function settleLengthUnits(reading: Reading): void {
  const unitless = (): UsedColumn[] =>
    reading.used.filter((column) => column.meaning.unit === 'm' && !column.unit && !isGrid(column));
  if (reading.holds('units')) for (const column of unitless().filter(isDownHole)) column.unit = 'row';
  const bare = unitless().filter(({ values }) => !values.isEmpty);
  if (bare.length === 0 || !(reading.answers.lengths || mentionsFeet(reading, bare))) return;
  const headings = someOf(bare.map(({ heading }) => heading));
  const answer = reading.ask(
    'lengths',
    `The file mentions feet, but gives no unit for ${headings}. Which is it?`,
  );
  for (const column of bare) column.unit = answer === 'ft' ? 'ft' : 'm';
}

const UNIT_LABELS = { m: 'metres', cm: 'centimetres', mm: 'millimetres', kg: 'kilograms' };

export function noteUnits(reading: Reading): void {
  const note = (start: string, applies: (column: UsedColumn) => boolean): void => {
    const headings = reading.used.filter((column) => !column.values.isEmpty && applies(column));
    if (headings.length > 0)
      reading.note(
        `${start}: ${headings
          .sort((a, b) => a.index - b.index)
          .map(({ heading }) => heading)
          .join(', ')}.`,
      );
  };
  note('Converted from feet', ({ unit }) => unit === 'ft');
  for (const [stored, label] of Object.entries(UNIT_LABELS))
    note(
      `No unit given, so taken as ${label}`,
      (column) => !column.unit && column.meaning.unit === stored && !isGrid(column),
    );
  note('Recognised by the values alone, so check the meaning', ({ by }) => by === 'values');
}
