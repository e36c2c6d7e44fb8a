// The phone as a compass and clinometer. Its axes: x to the right of the screen, y to the top edge,
// z out of the glass. Directions are from magnetic north until a declination, east-positive, is added.
import type { StructureFields } from '@/records/kinds/structure';
import { RADIANS_PER_DEGREE } from '@/util/arithmetic';
import { type Plane, planeFromNormal, type Vector, wrapDirection } from './orientation';

export interface PhoneAxes {
  x: number;
  y: number;
  z: number;
}

export interface SensorSample {
  /** Points at the sky, in any unit. */
  up: PhoneAxes;
  fieldMicrotesla: PhoneAxes;
}

export interface CompassReading extends Plane {
  compass: NonNullable<StructureFields['compass']>;
}

export type CompassDoubt = 'interference' | 'calibration' | 'unsteady';

/** The weakest field on Earth, over South America, and the strongest, south of Australia. */
const EARTH_MICROTESLA = { least: 22, most: 67 };
const STRENGTH_TOLERANCE = 0.15;
/** A calibrated sensor reads one strength however it is turned. */
const STRENGTH_SWING = 0.12;
const STEADY_DEG = 3;

const lengthOf = ({ x, y, z }: PhoneAxes): number => Math.hypot(x, y, z);
const dot = (a: Vector, b: Vector): number => a.east * b.east + a.north * b.north + a.up * b.up;

function unitCross(a: PhoneAxes, b: PhoneAxes): PhoneAxes {
  const square = { x: a.y * b.z - a.z * b.y, y: a.z * b.x - a.x * b.z, z: a.x * b.y - a.y * b.x };
  const length = lengthOf(square);
  return { x: square.x / length, y: square.y / length, z: square.z / length };
}

/** Where one of the phone's axes points, for each sample that has a north. */
function directionsOf(samples: readonly SensorSample[], axis: keyof PhoneAxes): Vector[] {
  return samples.flatMap(({ up, fieldMicrotesla }) => {
    const east = unitCross(fieldMicrotesla, up);
    const north = unitCross(up, east);
    return Number.isNaN(north.x) ? [] : { east: east[axis], north: north[axis], up: up[axis] / lengthOf(up) };
  });
}

/** A normal and its opposite are one axis, so each is turned to the side of those before it. */
function meanAxis(axes: readonly Vector[]): Vector {
  const sum = { east: 0, north: 0, up: 0 };
  for (const axis of axes) {
    const side = dot(axis, sum) < 0 ? -1 : 1;
    sum.east += side * axis.east;
    sum.north += side * axis.north;
    sum.up += side * axis.up;
  }
  const length = Math.sqrt(dot(sum, sum));
  return { east: sum.east / length, north: sum.north / length, up: sum.up / length };
}

/** The mean plane of the phone. Null where no sample has a north. */
export function magneticPlane(samples: readonly SensorSample[]): Plane | null {
  const normals = directionsOf(samples, 'z');
  return normals.length > 0 ? planeFromNormal(meanAxis(normals)) : null;
}

export function readingOf(magnetic: Plane, declinationDeg: number): CompassReading {
  const magneticDipDirDeg = wrapDirection(magnetic.dipDirDeg);
  return {
    dipDirDeg: wrapDirection(magneticDipDirDeg + declinationDeg),
    dipDeg: Math.round(magnetic.dipDeg * 10) / 10,
    compass: { magneticDipDirDeg, declinationDeg },
  };
}

/** Where the top edge points. As the phone is stood up, the way that its back faces takes over. */
export function trueAzimuthDeg(samples: readonly SensorSample[], declinationDeg: number): number | null {
  const [tops, glasses] = [directionsOf(samples, 'y'), directionsOf(samples, 'z')];
  let [east, north] = [0, 0];
  tops.forEach((top, index) => {
    const upright = Math.max(0, top.up - 0.7) * 10;
    east += top.east - upright * glasses[index].east;
    north += top.north - upright * glasses[index].north;
  });
  return tops.length > 0
    ? wrapDirection(Math.atan2(east, north) / RADIANS_PER_DEGREE + declinationDeg)
    : null;
}

/**
 * The sensors report no accuracy, so it is judged from a few seconds of samples. `expectedMicrotesla`
 * is the model's strength for the place, where that is known.
 */
export function fieldDoubts(samples: readonly SensorSample[], expectedMicrotesla?: number): CompassDoubt[] {
  if (samples.length === 0) return [];
  const strengths = samples.map(({ fieldMicrotesla }) => lengthOf(fieldMicrotesla));
  const [least, most] = [Math.min(...strengths), Math.max(...strengths)];
  // iOS sends a field of zero until it has been calibrated.
  if (least === 0) return ['calibration'];
  const mean = strengths.reduce((sum, strength) => sum + strength) / strengths.length;
  const disturbed = expectedMicrotesla
    ? Math.abs(mean / expectedMicrotesla - 1) > STRENGTH_TOLERANCE
    : mean < EARTH_MICROTESLA.least || mean > EARTH_MICROTESLA.most;
  if (disturbed) return ['interference'];
  return most - least > STRENGTH_SWING * mean ? ['calibration'] : [];
}

/** The doubts about an average, during which the phone should have lain still. */
export function averageDoubts(samples: readonly SensorSample[], expectedMicrotesla?: number): CompassDoubt[] {
  const normals = directionsOf(samples, 'z');
  const mean = meanAxis(normals);
  const spread = normals.reduce((sum, normal) => sum + 1 - dot(normal, mean) ** 2, 0) / normals.length;
  const doubts = fieldDoubts(samples, expectedMicrotesla);
  return spread > Math.sin(STEADY_DEG * RADIANS_PER_DEGREE) ** 2 ? [...doubts, 'unsteady'] : doubts;
}
