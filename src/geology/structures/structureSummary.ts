// A structure in a line or two, for lists.
import { STRUCTURE_TYPE_LABELS, type StructureFields } from '@/records/kinds/structure';
import type { Structure } from '@/records/register';
import { numberText } from '@/util/typedNumber';
import type { SurveyedHole } from '../holes/holePath';
import { isMeasuredOnCore, planeLabel, planeOf } from './orientation';

/** "Vein 120/45", or "Joint, unoriented". */
export function structureTitle(structure: StructureFields, hole: SurveyedHole | undefined): string {
  const plane = planeOf(structure, hole);
  return STRUCTURE_TYPE_LABELS[structure.type] + (plane ? ` ${planeLabel(plane)}` : ', unoriented');
}

/** What was logged beyond the title: "α 45° · β 90° · 2 cm · quartz". */
export function structureDetails(structure: StructureFields): string {
  const measured = (before: string, value: number | null, after: string): string =>
    value === null ? '' : before + numberText(value) + after;
  const notInTitle = !isMeasuredOnCore(structure) && planeOf(structure) === null;
  return [
    measured('α ', structure.alphaDeg, '°'),
    measured('β ', structure.betaDeg, '°'),
    notInTitle && measured('Direction ', structure.dipDirDeg, '°'),
    notInTitle && measured('Dip ', structure.dipDeg, '°'),
    measured('', structure.veinThicknessCm, ' cm'),
    structure.veinMineralogy,
    measured('', structure.veinDensityPerM, ' per m'),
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
