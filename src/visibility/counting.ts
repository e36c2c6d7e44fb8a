// Counts for a group's rows. Totals change only with the records, and the rest follows from whichever are
// fewer, the shown or the hidden, so a switch need not pass over every record for every group.
import type { Membership } from './markerIndex';

export interface Fewer {
  areShown: boolean;
  places: number[];
}

export function fewerOf(shown: Uint8Array, shownCount: number): Fewer {
  const areShown = shownCount * 2 < shown.length;
  const flag = Number(areShown);
  const places: number[] = [];
  for (let place = shown.indexOf(flag); place !== -1; place = shown.indexOf(flag, place + 1))
    places.push(place);
  return { areShown, places };
}

const knownTotals = new WeakMap<Membership['listOf'], Int32Array>();

/** How many markers have each list of values, and how many of those are shown. */
export function countsByList(
  { lists, listOf }: Membership,
  { areShown, places }: Fewer,
): Record<'totals' | 'shownCounts', Int32Array> {
  let totals = knownTotals.get(listOf);
  if (!totals) {
    knownTotals.set(listOf, (totals = new Int32Array(lists.length)));
    for (let place = listOf.length - 1; place >= 0; place--) totals[listOf[place]]++;
  }
  const shownCounts = areShown ? new Int32Array(totals.length) : totals.slice();
  const step = areShown ? 1 : -1;
  for (let index = places.length - 1; index >= 0; index--) shownCounts[listOf[places[index]]] += step;
  return { totals, shownCounts };
}
