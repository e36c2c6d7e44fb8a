// A tray's rows are equally long, and read like text: left to right, top to bottom.
import { toMetres } from '@/util/units';

import { type Interval, intervalLengthM } from '../intervals';

export const MOST_ROWS = 20;

/** The depths at the two ends of each row's core. None for a box whose depths or rows make no sense. */
export function trayRows(box: Interval & { rows: number }, lastRowPct = 100): Interval[] {
  const rowM = intervalLengthM(box) / (box.rows - 1 + lastRowPct / 100);
  if (!(rowM > 0 && box.rows >= 1 && box.rows <= MOST_ROWS)) return [];
  const depthM = (row: number): number => Math.min(toMetres(box.fromM + row * rowM, 'm'), box.toM);
  return Array.from({ length: box.rows }, (_, row) => ({ fromM: depthM(row), toM: depthM(row + 1) }));
}
