// Each marker shape as one closed outline, for the lists and the map alike. The marker's position is
// at 0, 0, x runs right and y down, and every corner lies within -1 to 1: half the style's size.
import type { MarkerShape } from '@/records/kinds/markerStyle';

export type Outline = readonly (readonly [x: number, y: number])[];

/** Corners at equal angles, clockwise from the top. */
function aroundCentre(corners: number, radiusOf: (corner: number) => number = () => 1): Outline {
  return Array.from({ length: corners }, (_, corner) => {
    const angle = (2 * Math.PI * corner) / corners;
    return [radiusOf(corner) * Math.sin(angle), -radiusOf(corner) * Math.cos(angle)];
  });
}

export const MARKER_OUTLINES: Record<MarkerShape, Outline> = {
  circle: aroundCentre(32),
  triangle: [
    [0, -1],
    [1, 0.75],
    [-1, 0.75],
  ],
  square: [
    [-0.88, -0.88],
    [0.88, -0.88],
    [0.88, 0.88],
    [-0.88, 0.88],
  ],
  star: aroundCentre(10, (corner) => (corner % 2 === 0 ? 1 : 0.48)),
};
