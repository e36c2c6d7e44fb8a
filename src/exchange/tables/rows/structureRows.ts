// Alpha and beta win over dip and dip direction, which are then derived from the hole.
import { surveyed, type SurveyedHole } from '@/geology/holes/holePath';
import { isMeasuredOnCore, planeOf, wrapDirection } from '@/geology/structures/orientation';
import { structureFlags } from '@/geology/structures/structureChecks';
import { blankStructure } from '@/geology/structures/structureForm';
import { STRUCTURE_TYPE_LABELS, type StructureFields, type StructureType } from '@/records/kinds/structure';
import type { Hole, Point, RecordSource } from '@/records/register';
import { lengthLabel } from '@/util/units';

import { type Cells, cellText, column } from '../columns';
import type { Staging } from '../importing/staging';
import type { Row } from '../reading/row';
import { Refusal } from '../refusal';
import { type ExportTable, flaggedNote, flagsCell, type Has, type ImportTable } from '../table';
import { HOLE_ID, readDirection } from './holeRows';
import { POINT_ID_ALIASES } from './pointRows';

const VALUE_COLUMNS = [
  column('depth_m', 'length', 'depth at distance structuredepth'),
  column('type', 'text', 'type structuretype structtype structure featuretype feature defecttype'),
  column('dip', 'angle', 'dip dipangle truedip'),
  column('dip_dir', 'angle', 'dipdir dipdirection dipazimuth dipazi ddir dd'),
  column('alpha', 'angle', 'alpha alphaangle'),
  column('beta', 'angle', 'beta betaangle'),
  column('vein_thickness_cm', 'thickness', 'veinthickness veinthick thickness:m'),
  column('vein_mineralogy', 'text', 'veinmineralogy mineralogy veinminerals'),
  column('vein_density_per_m', 'number', 'veindensityperm veindensity veinsperm'),
  column('notes', 'text', 'notes note comments comment remarks description'),
];

const TYPE_WORDS: [StructureType, RegExp][] = [
  ['bedding', /^(bedding|beds?|bdg?|bg|b|s0|so)$/],
  ['joint', /^(joints?|jointing|jnt|jt|jn|j)\d*$/],
  ['fault', /^(faults?|flt|ft|fz|f)$/],
  ['shear', /^(shears?|shearzone|shr|sh|sz)$/],
  ['vein', /^(veins?|veinlets?|veining|vn|v)\d*$/],
  ['foliation', /^(foliation|foln?|fo|s[1-4])$/],
];

function typeNamed(text: string): StructureType {
  const firstWord = /[a-z0-9]+/.exec(text.toLowerCase())?.[0] ?? '';
  return TYPE_WORDS.find(([, words]) => words.test(firstWord))?.[0] ?? 'other';
}

function structureCells(structure: StructureFields, hole: SurveyedHole | undefined): Cells {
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
  };
}

function rowsOf(site: Point | Hole, records: RecordSource): Cells[] {
  const hole = site.kind === 'hole' ? site : undefined;
  const rows = records.childrenOf('structure', site.id).map((structure) => {
    const cells = structureCells(structure, hole && surveyed(hole, records));
    // Ties are ordered by content, so that every device exports the same table.
    const order = VALUE_COLUMNS.map(({ name, type }) => cellText(cells[name], type)).join('\n');
    const flags = flagsCell(structureFlags(structure, hole, 'm'), structure.id, records);
    return { cells: { ...cells, flags }, order, depthM: Number(cellText(structure.depthM, 'length')) };
  });
  rows.sort((a, b) => a.depthM - b.depthM || (a.order < b.order ? -1 : 1));
  return rows.map(({ cells }) => ({ [hole ? 'hole_id' : 'point_id']: site.name, ...cells }));
}

function readParent(row: Row, staging: Staging): Pick<StructureFields, 'pointId' | 'holeId' | 'depthM'> {
  const [point, hole] = [row.text('point_id'), row.text('hole_id')];
  if (point && hole) throw new Refusal('The row names both a point and a hole. Keep one.');
  if (point) return { pointId: staging.parentId('point', point), holeId: null, depthM: null };
  if (!hole) throw new Refusal('The row names no point or hole. Fill in one.');
  return { pointId: null, holeId: staging.parentId('hole', hole), depthM: row.requiredNumber('depth_m') };
}

function readAngles(
  row: Row,
  inHole: boolean,
): Pick<StructureFields, 'dipDeg' | 'dipDirDeg' | 'alphaDeg' | 'betaDeg'> {
  const [alphaDeg, betaDeg] = [row.number('alpha'), readDirection(row, 'beta')];
  const halfMeasured = alphaDeg === null || betaDeg === null;
  // Alpha alone orients nothing, so it gives way to a whole plane.
  const planeWins = (halfMeasured || !inHole) && row.word('dip') !== '' && row.word('dip_dir') !== '';
  if ((alphaDeg !== null || betaDeg !== null) && !planeWins)
    return { dipDeg: null, dipDirDeg: null, alphaDeg, betaDeg };
  if (alphaDeg !== null || betaDeg !== null)
    row.note('Where alpha and beta give no plane, dip and dip direction are used.');
  return {
    dipDeg: row.number('dip'),
    dipDirDeg: readDirection(row, 'dip_dir'),
    alphaDeg: null,
    betaDeg: null,
  };
}

function readStructure(row: Row, staging: Staging): StructureFields {
  const parent = readParent(row, staging);
  const type = typeNamed(row.text('type'));
  const unknownType = type === 'other' && !['', 'other'].includes(row.word('type')) ? row.text('type') : '';
  if (unknownType) row.note('Types that are not listed become Other, and their text goes in the notes.');
  return {
    ...blankStructure(parent, type),
    ...parent,
    ...readAngles(row, parent.holeId !== null),
    veinThicknessCm: row.number('vein_thickness_cm'),
    veinMineralogy: row.text('vein_mineralogy'),
    veinDensityPerM: row.number('vein_density_per_m'),
    notes: [unknownType, row.text('notes')].filter(Boolean).join(': '),
  };
}

/** Only the values that the file has, so that a table without notes still finds its structures. */
function structureKey(structure: StructureFields, staging: Staging, has: Has): string {
  const onCore = has('alpha') && isMeasuredOnCore(structure);
  // Without the hole, alpha and beta give no plane, and editing the collar cannot change the key.
  const cells = structureCells(structure, onCore ? undefined : staging.surveyedHole(structure.holeId));
  const counts = (name: string): boolean => has(name) || (name === 'notes' && structure.type === 'other');
  const values = VALUE_COLUMNS.map(({ name, type }) => (counts(name) ? cellText(cells[name], type) : ''));
  return JSON.stringify([structure.holeId ?? structure.pointId, ...values]);
}

export const structuresTable: ExportTable & ImportTable<'structure'> = {
  name: 'structures',
  title: 'Structures',
  kind: 'structure',
  columns: [column('point_id', 'text', POINT_ID_ALIASES), HOLE_ID, ...VALUE_COLUMNS, column('flags', 'text')],
  batches: ({ sites, records }) =>
    [...sites('point'), ...sites('hole')].map((site) => () => rowsOf(site, records)),

  needs: 'structures need point_id, or hole_id and depth_m, with dip and dip_dir, or alpha',
  fits(has, unused) {
    const inHole = has('hole_id') && has('depth_m');
    if (inHole && has('alpha')) return true;
    // With coordinates, a dip and a direction belong to a collar or to a table of points.
    const placed = unused.some((stem) => /^(lat|latitude|east|easting|x)m?$/.test(stem));
    return has('dip') && has('dip_dir') && (placed ? inHole && has('type') : inHole || has('point_id'));
  },
  read: readStructure,
  key: structureKey,
  keyRepeats: true,
  label({ type, pointId, holeId, depthM }, staging) {
    const site = staging.get('hole', holeId) ?? staging.get('point', pointId);
    return `${STRUCTURE_TYPE_LABELS[type]} at ${site?.name}${holeId ? ` ${lengthLabel(depthM, 'm')}` : ''}`;
  },
  cells: (structure, staging) => structureCells(structure, staging.surveyedHole(structure.holeId)),
  // The key has already compared every value.
  compares: () => false,
  finish: (added, staging) =>
    flaggedNote(
      added.filter(
        (structure) => structureFlags(structure, staging.get('hole', structure.holeId), 'm').length > 0,
      ).length,
    ),
};
