// One set of checks serves the form, where an error blocks saving, and records that arrived by
// import or merge, where the same error is a flag. Each message reads well in both places.
import type { HoleFields } from '@/records/kinds/hole';
import type { StructureFields } from '@/records/kinds/structure';
import type { LengthUnit } from '@/util/units';
import type { SurveyedHole } from '../holes/holePath';
import { belowTotalDepthMessage, isDeeper } from '../intervals/intervals';
import { isInclination, isMeasuredOnCore, isVertical } from './orientation';

type StructureErrors = Partial<Record<keyof StructureFields, string>>;

function depthError(depthM: number | null, hole: HoleFields, unit: LengthUnit): string | undefined {
  if (depthM === null) return 'Type the depth down the hole';
  if (depthM < 0) return 'Depth must be 0 or more';
  if (hole.totalDepthM !== null && isDeeper(depthM, hole.totalDepthM)) {
    return belowTotalDepthMessage(hole.totalDepthM, unit);
  }
  return undefined;
}

export function structureErrors(
  structure: StructureFields,
  hole: HoleFields | undefined,
  unit: LengthUnit,
): StructureErrors {
  const { dipDeg, dipDirDeg, alphaDeg, betaDeg } = structure;
  const errors: StructureErrors = {};
  const depth = hole && depthError(structure.depthM, hole, unit);
  if (depth) errors.depthM = depth;

  if (isMeasuredOnCore(structure)) {
    if (alphaDeg === null) errors.alphaDeg = 'Beta needs an alpha, 0 to 90';
    else if (!isInclination(alphaDeg)) errors.alphaDeg = 'Alpha must be 0 to 90';
    if (betaDeg !== null && structure.holeId === null) errors.betaDeg = 'Alpha and beta need a drillhole';
  } else if (dipDeg === null) {
    if (dipDirDeg !== null) errors.dipDeg = 'A dip direction needs a dip, 0 to 90';
  } else if (!isInclination(dipDeg)) {
    errors.dipDeg = 'Dip must be 0 to 90';
  } else if (dipDirDeg === null && dipDeg > 0 && structure.holeId === null) {
    // Core from a vertical hole gives a dip and no direction. An outcrop always gives both.
    errors.dipDirDeg = 'A dip needs a dip direction, 0 to 360';
  }

  if ((structure.veinThicknessCm ?? 0) < 0) errors.veinThicknessCm = 'Vein thickness must be 0 or more';
  if ((structure.veinDensityPerM ?? 0) < 0) errors.veinDensityPerM = 'Vein density must be 0 or more';
  return errors;
}

/** The rules that a stored structure breaks. */
export function structureFlags(
  structure: StructureFields,
  hole: HoleFields | undefined,
  unit: LengthUnit,
): string[] {
  return Object.values(structureErrors(structure, hole, unit));
}

/** Why a structure that has no plane cannot be plotted. */
export function whyUnoriented(structure: StructureFields, hole: SurveyedHole | undefined): string {
  if (!isMeasuredOnCore(structure)) return 'It takes both a dip and a dip direction to plot.';
  const direction = hole?.path.at(structure.depthM ?? 0);
  if (direction && isVertical(direction)) return 'Core from a vertical hole cannot be oriented.';
  if (!direction) {
    return "It will plot once the collar has the hole's azimuth and dip.";
  }
  return 'It takes both alpha and beta to plot.';
}
