// A hole's direction and place at any depth, by minimum curvature between its survey stations.
// Azimuth is clockwise from true north, dip is negative downward, and offsets are from the collar.
// The collar is the station at 0 m, unless one was surveyed there. With neither, the first station's
// direction holds from the collar. Below the last station the hole is straight.
import type { HoleFields } from '@/records/kinds/hole';
import type { Hole, RecordSource } from '@/records/register';
import { RADIANS_PER_DEGREE } from '@/util/arithmetic';
import { firstIndexWhere } from '@/util/bisect';
import { wholeMm } from '@/util/units';

export interface Direction {
  /** Null only where the hole is vertical. */
  azimuthDeg: number | null;
  dipDeg: number;
}

export interface Station extends Direction {
  depthM: number;
}

export interface Offset {
  eastM: number;
  northM: number;
  /** Negative below the collar. */
  upM: number;
}

export type PathPoint = Station & Offset;

export type Triple = [east: number, north: number, up: number];
type Collar = Pick<HoleFields, 'azimuthDeg' | 'dipDeg'>;
export type Drilling = Collar & Pick<HoleFields, 'totalDepthM'>;

interface Node {
  station: Station;
  tangent: Triple;
  place: Triple;
  /** From the station above, in radians. */
  turn: number;
}

/** Under this turn, in radians, an arc is a straight line to a micrometre. */
const STRAIGHT = 1e-7;

/** No one arc joins opposite directions, as a slip of Up for Down gives in a vertical hole. */
const isArc = (turn: number): boolean => turn >= STRAIGHT && turn < Math.PI - STRAIGHT;

/** A vertical hole needs no azimuth. */
export const hasDirection = ({ azimuthDeg, dipDeg }: Collar): boolean =>
  dipDeg !== null && (Math.abs(dipDeg) === 90 || (azimuthDeg !== null && Math.abs(dipDeg) < 90));

function tangentOf({ azimuthDeg, dipDeg }: Direction): Triple {
  if (Math.abs(dipDeg) === 90) return [0, 0, Math.sign(dipDeg)];
  const [azimuth, dip] = [azimuthDeg! * RADIANS_PER_DEGREE, dipDeg * RADIANS_PER_DEGREE];
  return [Math.cos(dip) * Math.sin(azimuth), Math.cos(dip) * Math.cos(azimuth), Math.sin(dip)];
}

function directionOf([east, north, up]: Triple): Direction {
  const level = Math.hypot(east, north);
  if (level < 1e-12) return { azimuthDeg: null, dipDeg: 90 * Math.sign(up) };
  return {
    azimuthDeg: (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360,
    dipDeg: Math.atan2(up, level) / RADIANS_PER_DEGREE,
  };
}

const blend = (a: Triple, ofA: number, b: Triple, ofB: number): Triple => [
  a[0] * ofA + b[0] * ofB,
  a[1] * ofA + b[1] * ofB,
  a[2] * ofA + b[2] * ofB,
];

function turnBetween(a: Triple, b: Triple): number {
  return 2 * Math.atan2(Math.hypot(...blend(a, 1, b, -1)), Math.hypot(...blend(a, 1, b, 1)));
}

/** The angle between two directions of a hole. */
export function turnDeg(a: Direction, b: Direction): number {
  return turnBetween(tangentOf(a), tangentOf(b)) / RADIANS_PER_DEGREE;
}

/** The end of the arc that leaves `from` and arrives along `tangent` after `lengthM`. */
function endOfArc(from: Node, tangent: Triple, lengthM: number): Triple {
  const turn = turnBetween(from.tangent, tangent);
  const weight = isArc(turn) ? (lengthM * Math.tan(turn / 2)) / turn : lengthM / 2;
  return blend(from.place, 1, blend(from.tangent, 1, tangent, 1), weight);
}

export class HolePath {
  /** Down the hole, from 0 m. None where the hole's direction is unknown. */
  readonly stations: Station[] = [];
  /** False where all rests on the direction at the collar. */
  readonly surveyed: boolean;
  private readonly nodes: Node[] = [];

  /** Stations that give no direction are passed over, and so is a second one at the same depth. */
  constructor(collar: Collar, survey: readonly Station[] = []) {
    const usable = survey
      .filter((station) => station.depthM >= 0 && hasDirection(station))
      .sort(
        (a, b) => a.depthM - b.depthM || a.dipDeg - b.dipDeg || (a.azimuthDeg ?? 0) - (b.azimuthDeg ?? 0),
      );
    this.surveyed = usable.some(({ depthM }) => wholeMm(depthM) > 0);
    const top = usable[0]?.depthM === 0 || !hasDirection(collar) ? usable[0] : (collar as Direction);
    for (const { depthM, azimuthDeg, dipDeg } of top ? [{ ...top, depthM: 0 }, ...usable] : []) {
      const [station, last] = [{ depthM, azimuthDeg, dipDeg }, this.nodes.at(-1)];
      if (last && wholeMm(depthM) === wholeMm(last.station.depthM)) continue;
      const tangent = tangentOf(station);
      const place: Triple = last ? endOfArc(last, tangent, depthM - last.station.depthM) : [0, 0, 0];
      this.nodes.push({ station, tangent, place, turn: last ? turnBetween(last.tangent, tangent) : 0 });
      this.stations.push(station);
    }
  }

  /** The unit vector down the hole. Null where the hole's direction is unknown. */
  tangentAt(depthM: number): Triple | null {
    if (this.nodes.length === 0) return null;
    const place = this.placeAbove(depthM);
    const from = this.nodes[place];
    const to: Node | undefined = this.nodes[place + 1];
    const lengthM = depthM - from.station.depthM;
    if (!to || !(lengthM > 0) || !isArc(to.turn)) return from.tangent;
    const turned = (to.turn * lengthM) / (to.station.depthM - from.station.depthM);
    const sine = Math.sin(to.turn);
    return blend(from.tangent, Math.sin(to.turn - turned) / sine, to.tangent, Math.sin(turned) / sine);
  }

  /** Null where the hole's direction is unknown. */
  at(depthM: number): PathPoint | null {
    const tangent = this.tangentAt(depthM);
    if (!tangent) return null;
    const from = this.nodes[this.placeAbove(depthM)];
    const { azimuthDeg, dipDeg } = tangent === from.tangent ? from.station : directionOf(tangent);
    const [eastM, northM, upM] = endOfArc(from, tangent, depthM - from.station.depthM);
    return { depthM, azimuthDeg, dipDeg, eastM, northM, upM };
  }

  private placeAbove(depthM: number): number {
    return Math.max(0, firstIndexWhere(this.stations, (station) => station.depthM > depthM) - 1);
  }
}

/** All that is needed to turn a hole's core back to where it lay. */
export interface SurveyedHole extends Pick<HoleFields, 'coreLine'> {
  path: HolePath;
}

type Children = Pick<RecordSource, 'childrenOf'>;

const known = new WeakMap<Hole, SurveyedHole & { survey: readonly Station[] }>();

/** The same object until the collar or the survey changes. */
export function surveyed(hole: Hole, source: Children): SurveyedHole {
  const survey = source.childrenOf('surveyStation', hole.id);
  if (known.get(hole)?.survey !== survey)
    known.set(hole, { survey, coreLine: hole.coreLine, path: new HolePath(hole, survey) });
  return known.get(hole)!;
}

export function pathOf(hole: Hole, source: Children): HolePath {
  return surveyed(hole, source).path;
}
