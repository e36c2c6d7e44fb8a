// A hole's path, seen from above. It ends at the total depth or, while that is blank, at the deepest
// thing logged. The ground about the collar is taken as flat, which moves a toe 1 km off by under 0.3 m
// up to latitude 60. Longitudes may pass 180, so that no line goes round the world.
import { placeAlong } from '@/coordinates/geodesic';
import { type HolePath, pathOf, turnDeg } from '@/geology/holes/holePath';
import { deepestRecordM } from '@/geology/holes/loggedDepth';
import type { Interval } from '@/geology/intervals/intervals';
import type { Hole, RecordSource } from '@/records/register';
import { firstIndexWhere } from '@/util/bisect';

import type { LonLat } from '../description';

/** A curve is drawn as chords, of which none turns more than this from the last. */
const CHORD_TURN_DEG = 2;

function cornerDepthsM({ stations }: HolePath, endM: number): number[] {
  const depthsM = stations.flatMap((station, place) => {
    const next = stations[place + 1] ?? station;
    const chords = Math.max(1, Math.ceil(turnDeg(station, next) / CHORD_TURN_DEG));
    const chordM = (next.depthM - station.depthM) / chords;
    return Array.from({ length: chords }, (_, chord) => station.depthM + chord * chordM);
  });
  return [...depthsM.filter((depthM) => depthM < endM), endM];
}

export class PlanTrace {
  /** From the collar to the toe. */
  readonly line: LonLat[];
  /** How far from the collar it strays. */
  readonly reachM: number = 0;
  private readonly depthsM: number[];

  constructor(
    collar: Hole,
    readonly path: HolePath,
    readonly endM: number,
  ) {
    const lonPerM = placeAlong(collar, 90, 1).lon - collar.lon;
    const latPerM = placeAlong(collar, 0, 1).lat - collar.lat;
    this.depthsM = cornerDepthsM(path, endM);
    this.line = [];
    for (const depthM of this.depthsM) {
      const { eastM, northM } = path.at(depthM)!;
      this.line.push([collar.lon + eastM * lonPerM, collar.lat + northM * latPerM]);
      this.reachM = Math.max(this.reachM, Math.hypot(eastM, northM));
    }
  }

  /** The part between two depths, which lie within the hole. */
  between({ fromM, toM }: Interval): LonLat[] {
    const [first, last] = [this.cornerBelow(fromM), this.cornerBelow(toM)];
    return [this.onChord(first, fromM), ...this.line.slice(first, last), this.onChord(last, toM)];
  }

  private cornerBelow(depthM: number): number {
    const corner = firstIndexWhere(this.depthsM, (cornerM) => cornerM > depthM);
    return Math.min(corner, this.depthsM.length - 1);
  }

  private onChord(corner: number, depthM: number): LonLat {
    const { depthsM, line } = this;
    const share = (depthM - depthsM[corner - 1]) / (depthsM[corner] - depthsM[corner - 1]);
    const [from, to] = [line[corner - 1], line[corner]];
    return [from[0] + share * (to[0] - from[0]), from[1] + share * (to[1] - from[1])];
  }
}

const known = new WeakMap<Hole, PlanTrace>();

/** Null for a hole that is vertical or of unknown course. The same object until its course or length changes. */
export function planTraceOf(hole: Hole, source: RecordSource): PlanTrace | null {
  const path = pathOf(hole, source);
  const endM = hole.totalDepthM ?? deepestRecordM(source, hole.id);
  if (path.stations.length === 0 || !(endM > 0)) return null;
  let trace = known.get(hole);
  if (trace?.path !== path || trace.endM !== endM) known.set(hole, (trace = new PlanTrace(hole, path, endM)));
  return trace.reachM > 0 ? trace : null;
}
