// One set of checks serves the form, where an error blocks saving, and records that arrived by
// import or merge, where the same error is a flag. Each message reads well in both places.
import type { HoleFields } from '@/records/kinds/hole';
import type { StructureFields } from '@/records/kinds/structure';
import type { LengthUnit } from '@/util/units';
import type { SurveyedHole } from '../holes/holePath';
import { belowTotalDepthMessage, isDeeper } from '../intervals/intervals';
import {
  DIRECTION_NAMES,
  isInclination,
  isMeasuredOnCore,
  isVertical,
  lineOf,
  type PlaneNotation,
  planeOf,
} from './orientation';
import { offPlaneDeg } from './stereonet';

type StructureErrors = Partial<Record<keyof StructureFields, string>>;

const MOST_OFF_PLANE_DEG = 10;
/** A hole drilled vertical surveys a degree or two off, in any azimuth, and its core has no sure bottom side. */
const NEAR_VERTICAL_DEG = 88;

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
  notation: PlaneNotation = 'dipDirection',
): StructureErrors {
  const { dipDeg, dipDirDeg, alphaDeg, betaDeg, trendDeg, plungeDeg } = structure;
  const direction = DIRECTION_NAMES[notation].toLowerCase();
  const errors: StructureErrors = {};
  const depth = hole && depthError(structure.depthM, hole, unit);
  if (depth) errors.depthM = depth;

  if (isMeasuredOnCore(structure)) {
    if (alphaDeg === null) errors.alphaDeg = 'Beta needs an alpha, 0 to 90';
    else if (!isInclination(alphaDeg)) errors.alphaDeg = 'Alpha must be 0 to 90';
    if (betaDeg !== null && structure.holeId === null) errors.betaDeg = 'Alpha and beta need a drillhole';
  } else if (dipDeg === null) {
    if (dipDirDeg !== null) errors.dipDeg = `A ${direction} needs a dip, 0 to 90`;
  } else if (!isInclination(dipDeg)) {
    errors.dipDeg = 'Dip must be 0 to 90';
  } else if (dipDirDeg === null && dipDeg > 0 && structure.holeId === null) {
    // Core from a vertical hole gives a dip and no direction. An outcrop always gives both.
    errors.dipDirDeg = `A dip needs a ${direction}, 0 to 360`;
  }

  if (plungeDeg === null) {
    if (trendDeg !== null) errors.plungeDeg = 'A trend needs a plunge, 0 to 90';
  } else if (!isInclination(plungeDeg)) errors.plungeDeg = 'Plunge must be 0 to 90';
  else if (!lineOf(structure)) errors.trendDeg = 'A plunge needs a trend, 0 to 360';

  if ((structure.widthMm ?? 0) < 0) errors.widthMm = 'Width must be 0 or more';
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

/** A warning: slickenlines lie in their fault, so a line well off its plane is a slip in one of the two. */
export function lineSlip(structure: StructureFields, hole: SurveyedHole | undefined): string | undefined {
  const line = lineOf(structure);
  const plane = line && planeOf(structure, hole);
  const offDeg = plane ? Number(offPlaneDeg(line, plane).toFixed(1)) : 0;
  return offDeg > MOST_OFF_PLANE_DEG ? `The line lies ${offDeg}° off its plane` : undefined;
}

/** Why the angles of a structure in a hole give no plane, or one that may be far out. Null if neither. */
export function planeCaveat(structure: StructureFields, hole: SurveyedHole | undefined): string | null {
  if (!hole) return null;
  const plane = planeOf(structure, hole);
  if (!isMeasuredOnCore(structure))
    return plane || structure.dipDeg === null ? null : 'Unoriented: it takes both a dip and its direction';
  if (structure.depthM === null && hole.path.surveyed) return 'Unoriented until it has a depth';
  const direction = hole.path.at(structure.depthM ?? 0);
  if (!direction) return 'Unoriented: the hole has no azimuth and dip';
  if (isVertical(direction)) return 'Unoriented: the hole is vertical here';
  if (!plane) return 'Unoriented: it takes both alpha and beta';
  if (!hole.path.surveyed) return 'From the collar direction alone: the hole has no survey';
  return Math.abs(direction.dipDeg) > NEAR_VERTICAL_DEG
    ? 'Direction unsure: the hole is nearly vertical here'
    : null;
}
