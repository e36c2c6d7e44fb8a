// A save gives a list that is like the last one but for a record or two, so nothing is worked out again for the rest.
import { sharedEnds } from '@/util/sharedEnds';

/** Like `items.map(work)`, but an item that was in the last list keeps its result. */
export class KeptMap<T, R> {
  private items: readonly T[] = [];
  private results: R[] = [];

  constructor(private readonly work: (item: T) => R) {}

  of(items: readonly T[]): R[] {
    const { items: before, results, work } = this;
    if (items === before) return results;
    const { start, end } = sharedEnds(before, items);
    const known = new Map<T, R>();
    for (let place = start; place < before.length - end; place++) known.set(before[place], results[place]);
    const between = items
      .slice(start, items.length - end)
      .map(known.size === 0 ? work : (item) => known.get(item) ?? work(item));
    this.items = items;
    return (this.results = results.slice(0, start).concat(between, results.slice(before.length - end)));
  }

  /** Works out `count` more results than it holds, ahead of need. False once it holds as many as `items`. */
  advance(items: readonly T[], count: number): boolean {
    const isBehind = this.items.length < items.length;
    if (isBehind) this.of(items.slice(0, this.items.length + count));
    return isBehind;
  }

  /** Works out anew the results at some places of the last list. */
  redo(places: readonly number[]): R[] {
    if (places.length > 0) this.results = this.results.slice();
    for (const place of places) this.results[place] = this.work(this.items[place]);
    return this.results;
  }
}
