// The phone's library places a layer only as it is added, just above the one that it names. A new key
// adds it again, which makes it flicker, so keys change only where they must.
import { GROUND } from './mapViewProps';

export interface LayerOrder {
  /** Lowest first. */
  ids: readonly string[];
  /** Counts the times that layers changed places. */
  shuffles: number;
}

/** The same object while the ids are the same. */
export function nextOrder(last: LayerOrder, ids: readonly string[]): LayerOrder {
  if (ids.join() === last.ids.join()) return last;
  const shared = (some: readonly string[], others: readonly string[]): string =>
    some.filter((id) => others.includes(id)).join();
  return { ids, shuffles: last.shuffles + (shared(ids, last.ids) === shared(last.ids, ids) ? 0 : 1) };
}

export function placeInOrder({ ids, shuffles }: LayerOrder, index: number): { key: string; above: string } {
  const above = ids[index - 1] ?? GROUND;
  return { key: `${shuffles} ${above} ${ids[index]}`, above };
}
