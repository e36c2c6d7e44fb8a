import { distinctName } from '@/geology/twins';
import { ROCK_CODE_FIELDS } from '@/records/kinds/code';
import type { PointFields } from '@/records/kinds/point';

import { type Cells, column } from '../columns';
import type { ExportTable } from '../table';
import { derivedCells, POSITION_COLUMNS, positionCells } from './positionColumns';
import { EXTRA_CODE_COLUMNS, rockCodeCells } from './rockCodeColumns';

export function pointCells(point: PointFields): Cells {
  return { ...positionCells(point), ...rockCodeCells(point), description: point.description };
}

export const pointsTable: ExportTable = {
  name: 'points',
  title: 'Points',
  kind: 'point',
  columns: [
    column('point_id', 'text'),
    ...POSITION_COLUMNS,
    ...ROCK_CODE_FIELDS.map((field) => column(field, 'text')),
    column('description', 'text'),
    column('flags', 'text'),
    ...EXTRA_CODE_COLUMNS,
  ],
  batches: (source) =>
    source.sites('point').map((point) => () => [
      {
        point_id: distinctName(point, source.records),
        ...pointCells(point),
        ...derivedCells(point, source),
      },
    ]),
};
