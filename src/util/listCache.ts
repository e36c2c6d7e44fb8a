// What is worked out from a long list of records, such as their order. Every save makes a new array that
// differs from the last by a record or two, so its result is patched from the last one's, not made afresh.
import type { ProgressTick } from './progress';
import { sharedEnds } from './sharedEnds';

/** Must leave `before` true of its own list. */
type Patch<T, V> = (before: V, gone: readonly T[], added: readonly T[]) => V;

const RECORDS_PER_STEP = 1000;

/** Quick where the two lists start and end alike. */
function difference<T>(before: readonly T[], after: readonly T[]): [gone: T[], added: T[]] {
  const { start, end } = sharedEnds(before, after);
  const [old, now] = [before, after].map((list) => list.slice(start, list.length - end));
  if (old.length === 0 || now.length === 0) return [old, now];
  const [inOld, inNow] = [new Set(old), new Set(now)];
  return [old.filter((record) => !inNow.has(record)), now.filter((record) => !inOld.has(record))];
}

export class ListCache<T extends object, V> {
  private readonly results = new WeakMap<readonly T[], V>();
  /** The last list seen, under each of its first two records: a save changes at most one of them. */
  private readonly latest = new WeakMap<T, readonly T[]>();

  constructor(
    private readonly empty: V,
    private readonly patch: Patch<T, V>,
  ) {}

  of(records: readonly T[]): V {
    let result = this.results.get(records);
    if (result !== undefined) return result;
    const earlier = this.earlierThan(records);
    // A small part of a list, such as one hole's samples, is not its successor.
    const follows = 2 * records.length >= earlier.length;
    const base = follows ? earlier : [];
    result = this.patch(this.results.get(base) ?? this.empty, ...difference(base, records));
    this.results.set(records, result);
    if (follows) for (const record of records.slice(0, 2)) this.latest.set(record, records);
    return result;
  }

  /** Does the work of `of` in steps, between which the screen can draw. */
  async prepare(records: readonly T[], tick: ProgressTick): Promise<void> {
    for (let done = 0; !this.results.has(records);) {
      done = Math.min(records.length, Math.max(done, this.earlierThan(records).length) + RECORDS_PER_STEP);
      this.of(done < records.length ? records.slice(0, done) : records);
      await tick(done, records.length);
    }
  }

  private earlierThan(records: readonly T[]): readonly T[] {
    return this.latest.get(records[0]) ?? this.latest.get(records[1]) ?? [];
  }
}
