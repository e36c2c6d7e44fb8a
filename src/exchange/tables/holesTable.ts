// A hole's dip is negative downward, in tables as in storage.
import type { HoleFields } from '@/geology/hole';
import { DEFAULT_HOLE_STYLE_ID } from '@/geology/markerStyle';
import { wrapDirection } from '@/geology/orientation';

import { type Cells, column } from './columns';
import {
  comparesPosition,
  gridCells,
  hasPosition,
  POSITION_COLUMNS,
  POSITION_NEEDS,
  positionCells,
  readPosition,
} from './positionColumns';
import type { Row } from './row';
import { nameKey } from './staging';
import type { ExportTable, ImportTable } from './table';

export const HOLE_ID = column(
  'hole_id',
  'text',
  'holeid bhid dhid hole holename holeno holenumber drillholeid drillhole boreholeid borehole locaid',
);
const AZIMUTH = column(
  'azimuth',
  'angle',
  'azimuth azi azim az azm bearing brg collarazimuth dipdirection dipdir',
);
const DIP = column('dip', 'angle', 'dip inclination incl collardip plunge');

export function readDirection(row: Row, name: string): number | null {
  const directionDeg = row.number(name, -360, 720);
  return directionDeg === null ? null : wrapDirection(directionDeg);
}

function readCoreLine(row: Row): HoleFields['coreLine'] {
  const word = row.word('core_line');
  if (/^(top|toh|t$)/.test(word)) return 'top';
  return /^(bottom|boh|b$|$)/.test(word) ? 'bottom' : row.refuse('core_line', 'must be bottom or top');
}

function holeCells(hole: HoleFields): Cells {
  return {
    hole_id: hole.name,
    ...positionCells(hole),
    azimuth: hole.azimuthDeg,
    dip: hole.dipDeg,
    total_depth_m: hole.totalDepthM,
    core_line: hole.coreLine,
  };
}

export const holesTable: ExportTable & ImportTable<'hole'> = {
  name: 'holes',
  title: 'Drillholes',
  kind: 'hole',
  columns: [
    HOLE_ID,
    ...POSITION_COLUMNS,
    AZIMUTH,
    DIP,
    column(
      'total_depth_m',
      'length',
      'totaldepth maxdepth finaldepth holedepth enddepth eoh eohdepth td depth length planneddepth',
    ),
    column('core_line', 'text', 'coreline orientationline oriline'),
  ],
  batches: ({ sites, system }) =>
    sites('hole').map((hole) => () => [{ ...holeCells(hole), ...gridCells(hole, system) }]),

  needs: `drillholes need hole_id, with ${POSITION_NEEDS}`,
  fits: (has, unused) => has('hole_id') && hasPosition(has) && !unused.includes('sampleid'),
  read: (row, { system }) => ({
    name: row.requiredText('hole_id'),
    ...readPosition(row, system),
    azimuthDeg: readDirection(row, 'azimuth'),
    dipDeg: row.number('dip', -90, 90),
    // Databases write 0 for a depth that is not known.
    totalDepthM: row.number('total_depth_m', 0) || null,
    coreLine: readCoreLine(row),
    styleId: DEFAULT_HOLE_STYLE_ID,
  }),
  key: (hole) => nameKey(hole.name),
  label: (hole) => hole.name,
  cells: holeCells,
  compares: (name, hole, has) => name !== 'hole_id' && comparesPosition(name, hole, has),
};

/** Holes are straight, so one station at the collar describes each. */
export const surveyTable: ExportTable = {
  name: 'survey',
  title: 'Survey',
  kind: 'hole',
  columns: [HOLE_ID, column('depth_m', 'length'), AZIMUTH, DIP],
  batches: ({ sites }) => sites('hole').map((hole) => () => [{ ...holeCells(hole), depth_m: 0 }]),
};
