// Depths to heights on a drawing. y runs down, in points.
import { clamp } from '@/util/arithmetic';
import type { Interval } from '../intervals/intervals';

/** Entries that share one bar, because each alone would be too thin to see. */
export interface Band<T> {
  top: number;
  bottom: number;
  entries: T[];
}

const THINNEST_BAND = 2;

export class DepthScale {
  readonly bottom: number;
  readonly pointsPerM: number;

  constructor(
    readonly view: Interval,
    readonly top: number,
    readonly height: number,
  ) {
    this.bottom = top + height;
    this.pointsPerM = height / (view.toM - view.fromM);
  }

  /** A depth that is out of view lands on the edge. */
  yOf(depthM: number): number {
    return clamp(this.top + (depthM - this.view.fromM) * this.pointsPerM, this.top, this.bottom);
  }

  /** The intervals that show, and the single depths in view or on its edge. */
  inView<T extends Interval>(entries: readonly T[]): T[] {
    const { fromM: topM, toM: bottomM } = this.view;
    return entries.filter(({ fromM, toM }) =>
      fromM === toM ? fromM >= topM && fromM <= bottomM : fromM < toM && fromM < bottomM && toM > topM,
    );
  }

  /** However many entries there are, the bands are no more than the drawing has room for. */
  bands<T extends Interval>(downTheHole: readonly T[]): Band<T>[] {
    const thinnestM = THINNEST_BAND / this.pointsPerM;
    const groups: (Interval & { entries: T[] })[] = [];
    let last: (typeof groups)[number] | undefined;
    for (const entry of this.inView(downTheHole)) {
      if (last && entry.fromM < last.fromM + thinnestM && entry.toM - entry.fromM < thinnestM) {
        last.entries.push(entry);
        last.toM = Math.max(last.toM, entry.toM);
      } else groups.push((last = { fromM: entry.fromM, toM: entry.toM, entries: [entry] }));
    }
    return groups.map(({ fromM, toM, entries }) => ({
      top: this.yOf(fromM),
      bottom: Math.max(this.yOf(toM), this.yOf(fromM) + THINNEST_BAND / 2),
      entries,
    }));
  }
}

/** The least of 1, 2, 5, 10, 20, 50 and so on, or of their tenths, that is at least `value`. */
export function roundStep(value: number): number {
  const decade = 10 ** Math.floor(Math.log10(value));
  return decade * ([1, 2, 5].find((step) => step * decade >= value) ?? 10);
}
