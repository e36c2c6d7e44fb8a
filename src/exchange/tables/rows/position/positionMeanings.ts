// The columns that give a point or a collar its position.
import { meaning } from '../../reading/meaning';
import type { Reading } from '../../reading/reading';
import type { FileColumn, Sheet } from '../../sheet/sheet';
import { datumTakenAs, statedSystem } from '../../sheet/statedSystem';
import { says } from '../../sheet/words';
import { followPrefix, guessPair } from '../guesses';
import { guessSystem, SYSTEM_MEANINGS } from './datumAndZone';

export const isUtmEasting = ({ values: { median } }: FileColumn): boolean => median > 1e5 && median < 9e5;
export const hasSevenDigits = ({ values: { median } }: FileColumn): boolean => median >= 1e6 && median <= 1e7;

/** Of two sets of coordinates, one that the app can read is better. */
function drawback(column: FileColumn): number {
  const { datum, grid } = statedSystem(column.heading);
  const foreign =
    says(column, 'local') || (datum && !datumTakenAs(datum)) || (grid && !['UTM', 'GK'].includes(grid));
  return foreign || says(column, 'planned') ? 6 : datum || grid ? 0 : 0.2;
}

/** Whole degrees, with their minutes in another column, are no position. */
const inOneColumn = ({ columns }: Sheet): boolean =>
  !columns.some((column) => says(column, 'lat') && says(column, 'min'));

const OF_A_SITE = 'collar hole point site locality local grid survey final planned';
const degrees = (beside: string): Parameters<typeof meaning>[3] => ({
  unit: 'deg',
  beside: `${OF_A_SITE} dd ${beside}`,
  confirm: (_, sheet) => inOneColumn(sheet) && sheet.columns.some((column) => says(column, 'lat')),
  drawback: (column) => drawback(column) + (column.values.areNumbers ? 0 : 1),
});
const metres = (beside: string): Parameters<typeof meaning>[3] => ({
  unit: 'm',
  beside: `${OF_A_SITE} ${beside}`,
  drawback: (column) => drawback(column) + (column.values.median > 1e5 ? 0 : 4),
});

const LAT = meaning('lat', 'Latitude', 'lat', degrees('y north south'));
const LON = meaning('lon', 'Longitude', 'lon, longitud', degrees('x east west'));
const EASTING = meaning('easting', 'Easting', 'east!, x!, east, x', metres('x y'));
const NORTHING = meaning('northing', 'Northing', 'north!, y!, north, y', metres('x y'));

export const POSITION_MEANINGS = [
  LAT,
  LON,
  EASTING,
  NORTHING,
  ...SYSTEM_MEANINGS,
  meaning('elev_m', 'Elevation', 'elevation, ground level, z!, alt!, z, level!', {
    unit: 'm',
    beside: `${OF_A_SITE} ground z`,
    drawback: (column) => (says(column, 'local planned') ? 6 : 0),
  }),
  meaning('accuracy_m', 'Accuracy', 'error horizontal, error!', {
    unit: 'm',
    confirm: ({ values }) => values.areNumbers,
  }),
  meaning('source', 'Source of the position', 'source!'),
];

export const hasPlace = ({ has }: Reading): boolean =>
  (has('lat') && has('lon')) || (has('easting') && has('northing'));

/** Whether a file has coordinates, to a table that does not read them. */
export const namesPlace = ({ sheet: { columns } }: Pick<Reading, 'sheet'>): boolean =>
  ['lon east x', 'lat north y'].every((terms) =>
    columns.some((column) => says(column, terms) && column.values.areNumbers),
  );

/** A local grid can have numbers as small, but not so close together with so many decimals. */
const holdsDegrees = ({ values }: FileColumn, most: number): boolean =>
  values.numbers.every((value) => Math.abs(value) <= most) &&
  values.shareThat((text) => /[.,]\d{4}/.test(text)) > 0.5 &&
  values.median - values.numbers[values.numbers.length >> 2] < 5;

export function guessPlace(reading: Reading): void {
  if (reading.has('lat') && reading.has('lon')) return;
  guessPair(
    reading,
    [EASTING, NORTHING],
    (easting, northing) => isUtmEasting(easting) && hasSevenDigits(northing),
  );
  followPrefix(reading, 'easting', POSITION_MEANINGS);
  guessSystem(reading);
  const { easting, northing } = reading.columns;
  if (easting?.by !== 'heading' || northing?.by !== 'heading') return;
  if (!holdsDegrees(easting, 180) || !holdsDegrees(northing, 90)) return;
  reading.use(easting, LON, 'values', null);
  reading.use(northing, LAT, 'values', null);
}

/** A point's or a collar's place is compared in whichever columns it came. */
export const comparesPlace =
  ({ has }: Reading) =>
  (name: string): boolean =>
    name === 'lat' || name === 'lon' || has(name);
