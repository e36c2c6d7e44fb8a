// The position columns that points and holes share.
import { toGrid } from '@/coordinates/grid';
import type { Position } from '@/coordinates/position';
import type { Hole, Point } from '@/records/register';

import { type Cells, cellText, column } from '../columns';
import { type ExportSource, flagsCell } from '../table';

export const POSITION_COLUMNS = [
  column('lat', 'degrees'),
  column('lon', 'degrees'),
  column('easting', 'grid'),
  column('northing', 'grid'),
  column('zone', 'text'),
  column('hemisphere', 'text'),
  column('elev_m', 'length'),
  column('accuracy_m', 'length'),
  column('source', 'text'),
];

export function positionCells({ lat, lon, elevM, accuracyM, source }: Position): Cells {
  return { lat, lon, elev_m: elevM, accuracy_m: accuracyM, source };
}

/** What an export adds to a point's or a hole's own cells. */
export function derivedCells(site: Point | Hole, { system, records }: ExportSource): Cells {
  // From the degrees as they are exported, so that a table that is imported exports the same again.
  const place = { lat: Number(cellText(site.lat, 'degrees')), lon: Number(cellText(site.lon, 'degrees')) };
  return { ...toGrid(place, system), flags: flagsCell([], site.id, records) };
}
