// A length without a unit is in its row's unit, or else metres. At a sign of feet, the user is asked.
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

/** Depths in feet, taken for metres, run on to over three times their hole's total depth. */
function fitsHolesAsFeet({ columns, staging }: Reading): boolean {
  const [depths, names] = [columns.to_m ?? columns.depth_m, columns.hole_id?.values.texts];
  if (!depths || depths.unit || names?.length !== depths.values.byRow.length) return false;
  const shares = names
    .map(
      (name, row) =>
        depths.values.byRow[row] /
        (staging.get('hole', staging.idsNamed('hole', name)[0] ?? null)?.totalDepthM ?? NaN),
    )
    .filter(Number.isFinite);
  return shares.filter((share) => share > 1.5 && share < 3.4).length > shares.length / 4;
}

export function settleLengthUnits(reading: Reading): void {
  const unitless = (): UsedColumn[] =>
    reading.used.filter((column) => column.meaning.unit === 'm' && !column.unit && !isGrid(column));
  if (reading.holds('units')) for (const column of unitless().filter(isDownHole)) column.unit = 'row';
  const bare = unitless().filter(({ values }) => !values.isEmpty);
  const cause = mentionsFeet(reading, bare)
    ? 'The file mentions feet. '
    : fitsHolesAsFeet(reading)
      ? 'As metres, these depths run far past the ends of their holes. '
      : '';
  if (bare.length === 0 || !(cause || reading.answers.lengths)) return;
  const headings = someOf(bare.map(({ heading }) => heading));
  const answer = reading.ask('lengths', `${cause}What is the unit of ${headings}?`);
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
