// Where a core tray lies in its photo. Spots are the picture's pixels. The corners go clockwise from
// the shallowest core: start and end of the first row, then end and start of the last.
// A tray is a flat rectangle, so its corners fix every spot on it, however the camera was tilted.
import type { Corners, MediaFields, Spot } from '@/records/kinds/media';
import type { FormRules } from '@/util/formRules';
import { numberText } from '@/util/typedNumber';

/** The spot that lies a fraction `along` the rows and `down` across them. */
export function spotInTray(corners: Corners, along: number, down: number): Spot {
  // A projective map: each corner weighs as much as the triangle of the other three.
  const shares = [(1 - along) * (1 - down), along * (1 - down), along * down, (1 - along) * down];
  const weights = shares.map((share, corner) => share * turnAt(corners, (corner + 2) % 4));
  const total = weights.reduce((sum, weight) => sum + weight);
  const mean = (axis: number): number =>
    corners.reduce((sum, spot, corner) => sum + spot[axis] * weights[corner], 0) / total;
  return [mean(0), mean(1)];
}

/** Twice the area between a corner and its neighbours. Positive where the outline turns clockwise. */
function turnAt(corners: Corners, corner: number): number {
  const [[ax, ay], [bx, by], [cx, cy]] = [3, 0, 1].map((step) => corners[(corner + step) % 4]);
  return (bx - ax) * (cy - by) - (by - ay) * (cx - bx);
}

/** False for an outline that is folded or mirrored, as no photo of a tray is. */
export function outlinesTray(corners: Corners): boolean {
  return corners.every((_, corner) => turnAt(corners, corner) > 0);
}

/** A start for the user's own placing. */
export function middleCorners(width: number, height: number): Corners {
  const at = (x: number, y: number): Spot => [Math.round(x * width), Math.round(y * height)];
  return [at(0.1, 0.2), at(0.9, 0.2), at(0.9, 0.8), at(0.1, 0.8)];
}

/** The same outline, with the shallowest core at the next corner: for a photo that lies on its side. */
export function turned([first, ...rest]: Corners): Corners {
  return [...rest, first];
}

export function nearestCorner(corners: Corners, [x, y]: Spot): number {
  const distances = corners.map((spot) => Math.hypot(spot[0] - x, spot[1] - y));
  return distances.indexOf(Math.min(...distances));
}

/** Null where the move would fold the outline. */
export function withCornerAt(corners: Corners, corner: number, spot: Spot): Corners | null {
  const moved = corners.map((old, place) => (place === corner ? spot : old)) as Corners;
  return outlinesTray(moved) ? moved : null;
}

interface TrayValues {
  corners: Corners | null;
  lastRowPct: string;
}

/** A retake starts from how full the last row was in the box's other photos, which come newest first. */
export function trayRules(
  photo: MediaFields,
  others: readonly MediaFields[] = [],
): FormRules<MediaFields, TrayValues> {
  return {
    toValues: ({ tray }) => ({
      corners: tray?.corners ?? null,
      lastRowPct: numberText((tray ?? others.find((other) => other.tray)?.tray)?.lastRowPct ?? 100),
    }),
    parse({ corners }, read) {
      const lastRowPct = read.requiredNumber('lastRowPct', 'Type 100 for a full row', { min: 1, max: 100 });
      return corners ? { ...photo, tray: { corners, lastRowPct: lastRowPct || 100 } } : photo;
    },
  };
}
