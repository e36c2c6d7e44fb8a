// A hole's dip is negative downward, in tables as in storage.
import { distinctName } from '@/geology/twins';
import type { HoleFields } from '@/records/kinds/hole';

import { type Cells, column } from '../columns';
import type { ExportTable } from '../table';
import { derivedCells, POSITION_COLUMNS, positionCells } from './positionColumns';

export function holeCells(hole: HoleFields): Cells {
  return {
    ...positionCells(hole),
    azimuth: hole.azimuthDeg,
    dip: hole.dipDeg,
    total_depth_m: hole.totalDepthM,
    core_line: hole.coreLine,
  };
}

export const holesTable: ExportTable = {
  name: 'holes',
  title: 'Drillholes',
  kind: 'hole',
  columns: [
    column('hole_id', 'text'),
    ...POSITION_COLUMNS,
    column('azimuth', 'angle'),
    column('dip', 'angle'),
    column('total_depth_m', 'length'),
    column('core_line', 'text'),
    column('flags', 'text'),
  ],
  batches: (source) =>
    source
      .sites('hole')
      .map((hole) => () => [
        { hole_id: distinctName(hole, source.records), ...holeCells(hole), ...derivedCells(hole, source) },
      ]),
};
