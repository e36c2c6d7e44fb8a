// A structure in a line or two, for lists.
import { STRUCTURE_TYPE_LABELS, type StructureFields } from '@/records/kinds/structure';
import type { Structure } from '@/records/register';
import { numberText } from '@/util/typedNumber';
import type { SurveyedHole } from '../holes/holePath';
import {
  DIRECTION_NAMES,
  directionIn,
  isMeasuredOnCore,
  lineLabel,
  lineOf,
  planeLabel,
  type PlaneNotation,
  planeOf,
} from './orientation';

/** "Vein 120/45", "Fault 120/45, line 150/41", "Lineation 300/45", or "Joint, unoriented". */
export function structureTitle(
  structure: StructureFields,
  hole: SurveyedHole | undefined,
  notation?: PlaneNotation,
): string {
  const [plane, line] = [planeOf(structure, hole), lineOf(structure)];
  const type = STRUCTURE_TYPE_LABELS[structure.type];
  if (!plane && !line) return `${type}, unoriented`;
  if (!plane && line && structure.type === 'other') return `Lineation ${lineLabel(line)}`;
  return type + (plane ? ` ${planeLabel(plane, notation)}` : '') + (line ? `, line ${lineLabel(line)}` : '');
}

/** What was logged beyond the title: "α 45° · β 90° · PR · CLY · 2 mm · high confidence". */
export function structureDetails(
  structure: StructureFields,
  notation: PlaneNotation = 'dipDirection',
): string {
  const { dipDirDeg, confidence } = structure;
  const measured = (before: string, value: number | null, after: string): string =>
    value === null ? '' : before + numberText(value) + after;
  const planeNotInTitle = !isMeasuredOnCore(structure) && planeOf(structure) === null;
  const lineNotInTitle = lineOf(structure) === null;
  return [
    measured('α ', structure.alphaDeg, '°'),
    measured('β ', structure.betaDeg, '°'),
    planeNotInTitle && measured(`${DIRECTION_NAMES[notation]} `, directionIn(notation, dipDirDeg), '°'),
    planeNotInTitle && measured('Dip ', structure.dipDeg, '°'),
    lineNotInTitle && measured('Trend ', structure.trendDeg, '°'),
    lineNotInTitle && measured('Plunge ', structure.plungeDeg, '°'),
    structure.roughness,
    structure.infill,
    measured('', structure.widthMm, ' mm'),
    measured('', structure.veinThicknessCm, ' cm'),
    structure.veinMineralogy,
    measured('', structure.veinDensityPerM, ' per m'),
    confidence && `${confidence} confidence`,
    structure.notes,
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Down the hole, and in the order of logging where depths are equal or absent. */
export function inLogOrder(structures: readonly Structure[]): Structure[] {
  return [...structures].sort(
    (a, b) =>
      (a.depthM ?? 0) - (b.depthM ?? 0) ||
      Number(a.createdAt > b.createdAt) - Number(a.createdAt < b.createdAt),
  );
}
