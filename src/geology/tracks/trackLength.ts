// A receiver that stands still wanders by metres, and the sum of those steps would be kilometres an hour.
// So a track is measured in straight legs, each longer than the wander: 10 m, or the accuracies of its
// two ends added together if that is more. A break in the line adds nothing.
import type { Fix } from '@/coordinates/fix';
import { courseBetween } from '@/coordinates/geodesic';
import type { TrackFields } from '@/records/kinds/track';
import { appendVertices, unpackVertices } from '@/records/packedVertices';

import { breaksBetween } from './trackRules';

const LEAST_LEG_M = 10;

interface Odometer {
  last: Fix;
  legStart: Fix;
  /** Up to `legStart`. */
  legsM: number;
  /** True once this stretch has a whole leg. From then on, what there is of the next leg counts too. */
  hasMoved: boolean;
  lengthM: number;
}

function advanced(odometer: Odometer | null, fix: Fix): Odometer {
  if (!odometer || breaksBetween(odometer.last, fix)) {
    const lengthM = odometer?.lengthM ?? 0;
    return { last: fix, legStart: fix, legsM: lengthM, hasMoved: false, lengthM };
  }
  const { legStart, legsM, hasMoved } = odometer;
  const legM = courseBetween(legStart, fix).distanceM;
  const lengthM = legsM + legM;
  return legM >= Math.max(LEAST_LEG_M, legStart.accuracyM + fix.accuracyM)
    ? { last: fix, legStart: fix, legsM: lengthM, hasMoved: true, lengthM }
    : { ...odometer, last: fix, lengthM: hasMoved ? lengthM : legsM };
}

/** So that a growing track is not measured from its start at each vertex. */
const odometers = new WeakMap<TrackFields, Odometer | null>();

export function withVertices(track: TrackFields, added: readonly Fix[]): TrackFields {
  const before = odometers.get(track) ?? unpackVertices(track.vertices).reduce(advanced, null);
  const odometer = added.reduce(advanced, before);
  const longer = {
    ...track,
    lengthM: odometer?.lengthM ?? 0,
    vertices: appendVertices(track.vertices, added),
  };
  odometers.set(longer, odometer);
  return longer;
}
