import { PNG } from 'pngjs';

import type { Outline } from '@/geology/markers/markerShapes';

const SIDE_PX = 48;
/** The white middle, as a share of the whole shape. */
const INNER_SHARE = 0.8;

function isInside(outline: Outline, x: number, y: number): boolean {
  const crossings = outline.filter(([x1, y1], index) => {
    const [x2, y2] = outline[(index + 1) % outline.length];
    return y1 > y !== y2 > y && x < x1 + ((y - y1) * (x2 - x1)) / (y2 - y1);
  });
  return crossings.length % 2 === 1;
}

/** A PNG, white with a black edge: the viewer tints it in the style's colour. */
export function kmzIcon(outline: Outline): Buffer {
  const steps = Array.from({ length: SIDE_PX }, (_, pixel) => (2 * pixel + 1) / SIDE_PX - 1);
  const pixel = (x: number, y: number): number[] => {
    const grey = isInside(outline, x / INNER_SHARE, y / INNER_SHARE) ? 255 : 0;
    return [grey, grey, grey, isInside(outline, x, y) ? 255 : 0];
  };
  const picture = new PNG({ width: SIDE_PX, height: SIDE_PX });
  picture.data.set(steps.flatMap((y) => steps.flatMap((x) => pixel(x, y))));
  return PNG.sync.write(picture);
}
