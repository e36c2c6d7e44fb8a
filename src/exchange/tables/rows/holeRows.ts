// A hole's dip is negative downward, in tables as in storage.
import { wrapDirection } from '@/geology/structures/orientation';
import type { HoleFields } from '@/records/kinds/hole';
import { DEFAULT_HOLE_STYLE_ID } from '@/records/kinds/markerStyle';

import { BARE_NAMES, type Cells, column } from '../columns';
import type { Row } from '../reading/row';
import type { ExportTable, Has, ImportTable } from '../table';
import { derivedCells, POSITION_COLUMNS, positionCells, readPosition, siteRules } from './positionColumns';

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
  if (directionDeg === null) return null;
  if (directionDeg < 0)
    row.note(`${row.heading(name)} has negative values, which are wrapped: -10 becomes 350.`);
  return wrapDirection(directionDeg);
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

/** Outcrops have a dip and a dip direction too, and soil samples a depth, so neither alone makes a hole. */
function describesDrilling(has: Has, headingOf: (columnName: string) => string): boolean {
  const aimed = has('azimuth') && !headingOf('azimuth').startsWith('dipdir');
  if (!has('total_depth_m')) return aimed && has('dip');
  return aimed || has('dip') || /^(total|max|final|hole|end|eoh|td|planned)/.test(headingOf('total_depth_m'));
}

const SITE_RULES = siteRules('hole_id', 'drillholes');

export const holesTable: ExportTable & ImportTable<'hole'> = {
  name: 'holes',
  title: 'Drillholes',
  kind: 'hole',
  columns: [
    { ...HOLE_ID, aliases: [...HOLE_ID.aliases, ...BARE_NAMES] },
    ...POSITION_COLUMNS,
    AZIMUTH,
    DIP,
    column(
      'total_depth_m',
      'length',
      'totaldepth maxdepth finaldepth holedepth enddepth eoh eohdepth td depth length planneddepth',
    ),
    column('core_line', 'text', 'coreline orientationline oriline'),
    column('flags', 'text'),
  ],
  batches: (source) =>
    source.sites('hole').map((hole) => () => [{ ...holeCells(hole), ...derivedCells(hole, source) }]),

  ...SITE_RULES,
  fits: (has, unused, headingOf) =>
    SITE_RULES.fits(has, unused, headingOf) &&
    (!BARE_NAMES.includes(headingOf('hole_id')) || describesDrilling(has, headingOf)),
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
  cells: holeCells,
};

/** Holes are straight, so one station at the collar describes each. */
export const surveyTable: ExportTable = {
  name: 'survey',
  title: 'Survey',
  kind: 'hole',
  columns: [HOLE_ID, column('depth_m', 'length'), AZIMUTH, DIP],
  batches: ({ sites }) => sites('hole').map((hole) => () => [{ ...holeCells(hole), depth_m: 0 }]),
};
