// A track takes a fix that meets the accuracy threshold after 5 s or 5 m, whichever comes first.
// Its line breaks where two vertices are over 60 s apart.
import type { Fix } from '@/coordinates/fix';
import { courseBetween } from '@/coordinates/geodesic';
import type { TrackFields } from '@/records/kinds/track';
import { NO_VERTICES } from '@/records/packedVertices';
import { wholeMm } from '@/util/units';
import { momentLabel } from '@/util/wording';

const STEP_MS = 5000;
const STEP_M = 5;
const SILENCE_MS = 60_000;

/** A clock that was set back breaks the line too. */
export function breaksBetween(last: Fix, next: Fix): boolean {
  return Math.abs(next.timeMs - last.timeMs) > SILENCE_MS;
}

export function takesFix(last: Fix | null, fix: Fix, thresholdM: number): boolean {
  if (wholeMm(fix.accuracyM) > wholeMm(thresholdM)) return false;
  if (!last || breaksBetween(last, fix)) return true;
  if (fix.timeMs <= last.timeMs) return false;
  return (
    fix.timeMs - last.timeMs >= STEP_MS || wholeMm(courseBetween(last, fix).distanceM) >= wholeMm(STEP_M)
  );
}

export function blankTrack(start: Date): TrackFields {
  const startedAt = start.toISOString();
  return { name: momentLabel(startedAt), startedAt, endedAt: null, lengthM: 0, vertices: NO_VERTICES };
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
