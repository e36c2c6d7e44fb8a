// A track takes a fix that meets the accuracy threshold after 5 s or 5 m, whichever comes first.
// Its line breaks where two vertices are over 60 s apart, and a break adds nothing to its length.
import type { Fix } from '@/coordinates/fix';
import { courseBetween } from '@/coordinates/geodesic';
import type { TrackFields } from '@/records/kinds/track';
import { wholeMm } from '@/util/units';

const STEP_MS = 5000;
const STEP_M = 5;
const SILENCE_MS = 60_000;

/** A clock that was set back breaks the line too. */
export function breaksBetween(last: Fix, next: Fix): boolean {
  return Math.abs(next.timeMs - last.timeMs) > SILENCE_MS;
}

export function takesFix(last: Fix | undefined, fix: Fix, thresholdM: number): boolean {
  if (wholeMm(fix.accuracyM) > wholeMm(thresholdM)) return false;
  if (!last || breaksBetween(last, fix)) return true;
  if (fix.timeMs <= last.timeMs) return false;
  return (
    fix.timeMs - last.timeMs >= STEP_MS || wholeMm(courseBetween(last, fix).distanceM) >= wholeMm(STEP_M)
  );
}

export function withVertices(track: TrackFields, added: readonly Fix[]): TrackFields {
  let { lengthM } = track;
  let last = track.vertices.at(-1);
  for (const vertex of added) {
    if (last && !breaksBetween(last, vertex)) lengthM += courseBetween(last, vertex).distanceM;
    last = vertex;
  }
  return { ...track, lengthM, vertices: track.vertices.concat(added) };
}

/** The unbroken stretches, in order. One may be a single vertex. */
export function stretchesOf(vertices: readonly Fix[]): Fix[][] {
  const stretches: Fix[][] = [];
  vertices.forEach((vertex, index) => {
    if (index === 0 || breaksBetween(vertices[index - 1], vertex)) stretches.push([]);
    stretches[stretches.length - 1].push(vertex);
  });
  return stretches;
}
