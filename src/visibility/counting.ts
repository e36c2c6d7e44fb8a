// Counts for a group's rows. Totals change only with the records, and a switch mostly flips few markers, so
// the last counts are carried forward.
import type { Membership } from './markerIndex';

/** By place in a membership's `lists`. */
interface Counts {
  totals: Int32Array;
  shownCounts: Int32Array;
}

const lastCounts = new WeakMap<Membership['listOf'], Counts & { shown: Uint8Array }>();
/** Groups that were last counted together share one comparison. */
let lastFlips: { before: Uint8Array; after: Uint8Array; places: number[] } | undefined;

function flippedPlaces(before: Uint8Array, after: Uint8Array): number[] {
  if (lastFlips?.before === before && lastFlips.after === after) return lastFlips.places;
  const places: number[] = [];
  for (let place = after.length - 1; place >= 0; place--)
    if (before[place] !== after[place]) places.push(place);
  lastFlips = { before, after, places };
  return places;
}

function countAnew({ lists, listOf }: Membership, shown: Uint8Array): Counts {
  const [totals, shownCounts] = [new Int32Array(lists.length), new Int32Array(lists.length)];
  for (let place = listOf.length - 1; place >= 0; place--) {
    totals[listOf[place]]++;
    shownCounts[listOf[place]] += shown[place];
  }
  return { totals, shownCounts };
}

/** How many markers have each list of values, and how many of those are shown. */
export function countsByList(membership: Membership, shown: Uint8Array): Counts {
  const { listOf } = membership;
  const last = lastCounts.get(listOf);
  const counts = last
    ? { totals: last.totals, shownCounts: last.shownCounts.slice() }
    : countAnew(membership, shown);
  if (last)
    flippedPlaces(last.shown, shown).forEach(
      (place) => (counts.shownCounts[listOf[place]] += shown[place] ? 1 : -1),
    );
  lastCounts.set(listOf, { shown, ...counts });
  return counts;
}
