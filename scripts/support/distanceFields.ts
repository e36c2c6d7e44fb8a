// Signed distance fields as map libraries read them: 191 on the edge, falling by 255 over 8 pixels outward.
// These functions run in a browser page, so each stands alone.

interface Field {
  width: number;
  height: number;
  /** A byte a pixel, in base 64. */
  values: string;
}

/** A letter or a path, with its origin at (x, y) in a field of this size. */
export interface Figure {
  width: number;
  height: number;
  x: number;
  y: number;
  letter?: string;
  path?: string;
  /** Strokes the path at this width, instead of filling it. */
  strokeWidth?: number;
}

export function distanceFields({ figures, font }: { figures: Figure[]; font: string }): Field[] {
  const FINE = 4;
  return figures.map(({ width, height, x, y, letter, path, strokeWidth }) => {
    const [across, down] = [width * FINE, height * FINE];
    const pen = new OffscreenCanvas(across, down).getContext('2d', { willReadFrequently: true })!;
    pen.setTransform(FINE, 0, 0, FINE, x * FINE, y * FINE);
    Object.assign(pen, { font, lineWidth: strokeWidth, lineCap: 'round' });
    if (letter) pen.fillText(letter, 0, 0);
    else if (strokeWidth) pen.stroke(new Path2D(path));
    else pen.fill(new Path2D(path));
    const { data } = pen.getImageData(0, 0, across, down);
    const inked = (column: number, row: number): boolean => data[(row * across + column) * 4 + 3] > 127;

    const edge: number[] = [];
    for (let row = 1; row < down; row++) {
      for (let column = 1; column < across; column++) {
        if (inked(column, row) !== inked(column - 1, row)) edge.push(column, row + 0.5);
        if (inked(column, row) !== inked(column, row - 1)) edge.push(column + 0.5, row);
      }
    }
    const values = Array.from({ length: width * height }, (_, index) => {
      const [column, row] = [((index % width) + 0.5) * FINE, (Math.floor(index / width) + 0.5) * FINE];
      let nearest = Infinity;
      for (let at = 0; at < edge.length; at += 2) {
        const east = edge[at] - column;
        const south = edge[at + 1] - row;
        nearest = Math.min(nearest, east * east + south * south);
      }
      const outwardPx = (Math.sqrt(nearest) / FINE) * (inked(column, row) ? -1 : 1);
      return Math.max(0, Math.min(255, Math.round(255 * (0.75 - outwardPx / 8))));
    });
    return { width, height, values: btoa(String.fromCharCode(...values)) };
  });
}

/** The field as the alpha of a PNG, in base 64. */
export function fieldAsPng({ width, height, values }: Field): string {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const pixels = new ImageData(
    Uint8ClampedArray.from([...atob(values)].flatMap((byte) => [0, 0, 0, byte.charCodeAt(0)])),
    width,
  );
  canvas.getContext('2d')!.putImageData(pixels, 0, 0);
  return canvas.toDataURL().split(',')[1];
}
