// Angles are degrees, and directions run clockwise from true north. Vectors are east, north, up.
// A hole's dip is negative downward. Alpha is the angle between a plane and the core axis, so 90 is
// square across the core. Beta runs clockwise, looking down the hole, from the orientation line to
// the down-hole tip of the ellipse that the plane cuts. Strike follows the right-hand rule: it is the
// dip direction less 90, and is never stored. A line's plunge is positive downward.
import type { HoleFields } from '@/records/kinds/hole';
import type { StructureFields } from '@/records/kinds/structure';
import { RADIANS_PER_DEGREE } from '@/util/arithmetic';
import type { SurveyedHole } from '../holes/holePath';

export interface Plane {
  dipDirDeg: number;
  dipDeg: number;
}

export interface Line {
  trendDeg: number;
  plungeDeg: number;
}

/** Which direction stands before the dip, wherever a plane is typed or shown. */
export const PLANE_NOTATIONS = ['dipDirection', 'strike'] as const;
export type PlaneNotation = (typeof PLANE_NOTATIONS)[number];

export const DIRECTION_NAMES: Record<PlaneNotation, string> = {
  dipDirection: 'Dip direction',
  strike: 'Strike',
};

export interface Vector {
  east: number;
  north: number;
  up: number;
}

type StructureAngles = Pick<StructureFields, 'dipDeg' | 'dipDirDeg' | 'alphaDeg' | 'betaDeg' | 'depthM'>;
type HoleOrientation = Pick<HoleFields, 'azimuthDeg' | 'dipDeg' | 'coreLine'>;

/** Rounds to 0.1 and then wraps into [0, 360), so that 359.96 gives 0 and never 360. */
export function wrapDirection(directionDeg: number): number {
  return (((Math.round(directionDeg * 10) % 3600) + 3600) % 3600) / 10;
}

export function strikeOf(dipDirDeg: number): number {
  return wrapDirection(wrapDirection(dipDirDeg) - 90);
}

export function dipDirectionOf(strikeDeg: number): number {
  return wrapDirection(wrapDirection(strikeDeg) + 90);
}

/** The direction that a notation puts before the dip. */
export function directionIn(notation: PlaneNotation, dipDirDeg: number | null): number | null {
  return notation === 'strike' && dipDirDeg !== null ? strikeOf(dipDirDeg) : dipDirDeg;
}

/** The plane square to a vector, whichever way the vector points. A level plane gets direction 0. */
export function planeFromNormal({ east, north, up }: Vector): Plane {
  const level = Math.hypot(east, north);
  if (level < 1e-9 * Math.abs(up)) return { dipDirDeg: 0, dipDeg: 0 };
  // The upward normal leans the way that the plane dips.
  const sign = up < 0 ? -1 : 1;
  return {
    dipDirDeg: (Math.atan2(sign * east, sign * north) / RADIANS_PER_DEGREE + 360) % 360,
    dipDeg: Math.atan2(level, Math.abs(up)) / RADIANS_PER_DEGREE,
  };
}

/** Whether a structure is held as alpha and beta, which win over dip and dip direction. */
export function isMeasuredOnCore({ alphaDeg, betaDeg }: StructureAngles): boolean {
  return alphaDeg !== null || betaDeg !== null;
}

/** A vertical hole has no bottom side, so its core cannot be turned back to where it lay. */
export function isVertical(hole: Pick<HoleOrientation, 'dipDeg'>): boolean {
  return hole.dipDeg !== null && Math.abs(hole.dipDeg) >= 90;
}

/** A unit normal of the plane that alpha and beta describe. Null where they, or the hole, cannot orient it. */
export function normalOnCore(
  { alphaDeg, betaDeg, depthM }: StructureAngles,
  hole?: SurveyedHole | null,
): Vector | null {
  const axis = depthM === null && hole?.path.surveyed ? null : hole?.path.tangentAt(depthM ?? 0);
  if (!hole || !axis || !isInclination(alphaDeg) || betaDeg === null) return null;
  const level = Math.sqrt(axis[0] * axis[0] + axis[1] * axis[1]);
  if (level < 1e-12) return null;
  const alpha = alphaDeg * RADIANS_PER_DEGREE;
  const beta = (hole.coreLine === 'top' ? betaDeg + 180 : betaDeg) * RADIANS_PER_DEGREE;

  // The normal in the core's frame: down the hole, towards its top side, and to the right.
  const along = Math.sin(alpha);
  const across = Math.cos(alpha);
  const topward = across * Math.cos(beta);
  const right = across * Math.sin(beta);

  const ahead = along * level - topward * axis[2];
  return {
    east: (ahead * axis[0] + right * axis[1]) / level,
    north: (ahead * axis[1] - right * axis[0]) / level,
    up: along * axis[2] + topward * level,
  };
}

/** The alpha and beta at which a hole cuts a plane, or null where it cannot orient its core. */
export function coreAnglesOf(
  plane: Plane,
  hole: HoleOrientation,
): { alphaDeg: number; betaDeg: number } | null {
  if (hole.azimuthDeg === null || hole.dipDeg === null || isVertical(hole)) return null;
  const turn = (plane.dipDirDeg - hole.azimuthDeg) * RADIANS_PER_DEGREE;
  const dip = plane.dipDeg * RADIANS_PER_DEGREE;
  const holeDip = hole.dipDeg * RADIANS_PER_DEGREE;

  const ahead = Math.sin(dip) * Math.cos(turn);
  const right = Math.sin(dip) * Math.sin(turn);
  const along = ahead * Math.cos(holeDip) + Math.cos(dip) * Math.sin(holeDip);
  const topward = Math.cos(dip) * Math.cos(holeDip) - ahead * Math.sin(holeDip);
  // Beta is that of the normal which points down the hole.
  const halfTurns = Number(along < 0) + Number(hole.coreLine === 'top');
  return {
    alphaDeg: Math.atan2(Math.abs(along), Math.hypot(right, topward)) / RADIANS_PER_DEGREE,
    betaDeg: (Math.atan2(right, topward) / RADIANS_PER_DEGREE + 180 * halfTurns + 360) % 360,
  };
}

/** A dip or an alpha: 0 to 90, both included. */
export function isInclination(angleDeg: number | null): angleDeg is number {
  return angleDeg !== null && angleDeg >= 0 && angleDeg <= 90;
}

/** A structure's plane in the ground, unrounded, or null where it is unoriented. */
export function planeOf(structure: StructureAngles, hole?: SurveyedHole | null): Plane | null {
  if (isMeasuredOnCore(structure)) {
    const normal = normalOnCore(structure, hole);
    return normal && planeFromNormal(normal);
  }
  const { dipDeg, dipDirDeg } = structure;
  // A level plane needs no direction.
  if (!isInclination(dipDeg) || (dipDirDeg === null && dipDeg > 0)) return null;
  return { dipDirDeg: dipDirDeg ?? 0, dipDeg };
}

/** A structure's line, or null where it has none. A vertical line needs no trend. */
export function lineOf({
  trendDeg,
  plungeDeg,
}: Pick<StructureFields, 'trendDeg' | 'plungeDeg'>): Line | null {
  if (!isInclination(plungeDeg) || (trendDeg === null && plungeDeg < 90)) return null;
  return { trendDeg: trendDeg ?? 0, plungeDeg };
}

function paddedAngle(angleDeg: number, digits: number): string {
  const [whole, tenth] = angleDeg.toFixed(1).split('.');
  return whole!.padStart(digits, '0') + (tenth === '0' ? '' : `.${tenth}`);
}

/** "025" or "333.4". */
export function directionLabel(directionDeg: number): string {
  return paddedAngle(wrapDirection(directionDeg), 3);
}

const QUADRANTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];

/**
 * As in a notebook: "120/35" by dip direction, or "030/35 SE" by strike. The side to which it dips keeps a
 * strike from being taken for a dip direction.
 */
export function planeLabel({ dipDirDeg, dipDeg }: Plane, notation: PlaneNotation = 'dipDirection'): string {
  const dip = paddedAngle(dipDeg, 2);
  if (notation === 'dipDirection') return `${directionLabel(dipDirDeg)}/${dip}`;
  const side = dipDeg === 0 ? '' : ` ${QUADRANTS[Math.round(wrapDirection(dipDirDeg) / 45) % 8]}`;
  return `${directionLabel(strikeOf(dipDirDeg))}/${dip}${side}`;
}

/** Trend, then plunge: "300/45". */
export function lineLabel({ trendDeg, plungeDeg }: Line): string {
  return `${directionLabel(trendDeg)}/${paddedAngle(plungeDeg, 2)}`;
}
