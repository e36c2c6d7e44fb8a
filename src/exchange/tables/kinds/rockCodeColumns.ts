// The code columns that points and domains share. A second and a third code go in lithology_2 and lithology_3.
import { ROCK_CODE_FIELDS } from '@/records/kinds/code';
import { EXTRA_CODE_KEYS, type RockCodes } from '@/records/kinds/rockCodes';

import { type Cells, column } from '../columns';

/** Each further code's column, with its field, its list in the record, and its place there. */
export const EXTRA_CODES = (Object.keys(EXTRA_CODE_KEYS) as (keyof typeof EXTRA_CODE_KEYS)[]).flatMap(
  (field) =>
    [0, 1].map((place) => ({ name: `${field}_${place + 2}`, field, key: EXTRA_CODE_KEYS[field], place })),
);

export const EXTRA_CODE_COLUMNS = EXTRA_CODES.map(({ name }) => column(name, 'text'));

export function rockCodeCells(record: RockCodes): Cells {
  const cells: Cells = {};
  for (const field of ROCK_CODE_FIELDS) cells[field] = record[field];
  for (const { name, key, place } of EXTRA_CODES) cells[name] = record[key][place] ?? null;
  return cells;
}
