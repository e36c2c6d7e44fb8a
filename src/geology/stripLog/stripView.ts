// The stretch of a hole that is in view. It never leaves the hole, which runs from 0 to `endM`.
import { clamp } from '@/util/arithmetic';
import type { Interval } from '../intervals/intervals';

export const SHORTEST_VIEW_M = 1;

/** Places are shares of the view's height, from its top. */
export interface ViewMove {
  /** Over 1 comes closer, and 0 goes all the way out. */
  zoom?: number;
  /** The place whose depth a zoom leaves where it is. */
  about?: number;
  /** Positive goes down the hole. */
  shift?: number;
}

function viewFrom(fromM: number, lengthM: number, endM: number): Interval {
  const topM = clamp(fromM, 0, Math.max(0, endM - lengthM));
  return { fromM: topM, toM: topM + lengthM };
}

export function wholeView(endM: number): Interval {
  return viewFrom(0, Math.max(SHORTEST_VIEW_M, endM), endM);
}

export function movedView(
  { fromM, toM }: Interval,
  { zoom = 1, about = 0.5, shift = 0 }: ViewMove,
  endM: number,
): Interval {
  const lengthM = clamp((toM - fromM) / zoom, SHORTEST_VIEW_M, endM);
  return viewFrom(fromM + about * (toM - fromM - lengthM) + shift * lengthM, lengthM, endM);
}

/** Shows an interval with some ground above and below it. */
export function viewAround({ fromM, toM }: Interval, endM: number): Interval {
  const marginM = Math.max(6, (toM - fromM) / 4);
  return movedView({ fromM: fromM - marginM, toM: toM + marginM }, {}, endM);
}
