// A structure measured as alpha and beta also gets its plane, from the hole's direction at its depth.
import { surveyed, type SurveyedHole } from '@/geology/holes/holePath';
import { isMeasuredOnCore, planeOf, strikeOf, wrapDirection } from '@/geology/structures/orientation';
import { lineSlip, planeCaveat, structureFlags } from '@/geology/structures/structureChecks';
import { distinctName } from '@/geology/twins';
import type { StructureFields } from '@/records/kinds/structure';
import type { Hole, Point, RecordSource } from '@/records/register';

import { type Cells, cellText, column } from '../columns';
import { type ExportTable, flagsCell, flagsCellsIn } from '../table';

/** The values of the first release's table. An imported structure's id is derived from these, in this order. */
export const KEY_COLUMNS = [
  column('depth_m', 'length'),
  column('type', 'text'),
  ...['dip', 'dip_dir', 'alpha', 'beta'].map((name) => column(name, 'angle')),
  column('vein_thickness_cm', 'thickness'),
  column('vein_mineralogy', 'text'),
  column('vein_density_per_m', 'number'),
  column('notes', 'text'),
];
const LATER_COLUMNS = [
  ...['strike', 'trend', 'plunge'].map((name) => column(name, 'angle')),
  column('roughness', 'text'),
  column('infill', 'text'),
  column('width_mm', 'width'),
  column('confidence', 'text'),
];
const VALUE_COLUMNS = [...KEY_COLUMNS, ...LATER_COLUMNS];

export function structureCells(structure: StructureFields, hole: SurveyedHole | undefined): Cells {
  const plane = isMeasuredOnCore(structure) ? planeOf(structure, hole) : structure;
  const dipDirDeg = plane?.dipDirDeg ?? null;
  return {
    depth_m: structure.depthM,
    type: structure.type,
    dip: plane?.dipDeg ?? null,
    dip_dir: dipDirDeg === null ? null : wrapDirection(dipDirDeg),
    alpha: structure.alphaDeg,
    beta: structure.betaDeg,
    vein_thickness_cm: structure.veinThicknessCm,
    vein_mineralogy: structure.veinMineralogy,
    vein_density_per_m: structure.veinDensityPerM,
    notes: structure.notes,
    strike: dipDirDeg === null ? null : strikeOf(dipDirDeg),
    trend: structure.trendDeg,
    plunge: structure.plungeDeg,
    roughness: structure.roughness,
    infill: structure.infill,
    width_mm: structure.widthMm,
    confidence: structure.confidence,
  };
}

function rowsOf(site: Point | Hole, records: RecordSource): Cells[] {
  const hole = site.kind === 'hole' ? surveyed(site, records) : undefined;
  const flagsInHole = site.kind === 'hole' && flagsCellsIn('structure', site, records);
  const rows = records.childrenOf('structure', site.id).map((structure) => {
    const cells = structureCells(structure, hole);
    // Ties are ordered by content, so that every device exports the same table.
    const order = VALUE_COLUMNS.map(({ name, type }) => cellText(cells[name], type)).join('\n');
    const doubts = [lineSlip(structure, hole), planeCaveat(structure, hole)];
    cells.flags = flagsInHole
      ? flagsInHole(structure, doubts)
      : flagsCell([...structureFlags(structure, undefined, 'm'), ...doubts], structure.id, records);
    return { cells, order, depthM: Number(cellText(structure.depthM, 'length')) };
  });
  rows.sort((a, b) => a.depthM - b.depthM || (a.order < b.order ? -1 : 1));
  return rows.map(({ cells }) => ({ [`${site.kind}_id`]: distinctName(site, records), ...cells }));
}

export const structuresTable: ExportTable = {
  name: 'structures',
  title: 'Structures',
  kind: 'structure',
  columns: [
    column('point_id', 'text'),
    column('hole_id', 'text'),
    ...KEY_COLUMNS,
    column('flags', 'text'),
    ...LATER_COLUMNS,
  ],
  batches: ({ sites, records }) =>
    [...sites('point'), ...sites('hole')].map((site) => () => rowsOf(site, records)),
};
