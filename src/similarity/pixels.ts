// Pictures as plain arrays, row by row from the top left. Values run from 0 to 255.

/** Four bytes a pixel: red, green, blue and one that is not read. */
export interface Pixels {
  width: number;
  height: number;
  data: Uint8Array;
}

export interface GreyImage {
  width: number;
  height: number;
  values: Float32Array;
}

const WORKING_AREA = 256 * 256;

/** The size at which a photo is described. Its shape is kept, as stretching would turn every edge. */
export function workingSize(width: number, height: number): { width: number; height: number } {
  const scale = Math.sqrt(WORKING_AREA / (width * height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

export function greyOf({ width, height, data }: Pixels): GreyImage {
  const values = new Float32Array(width * height);
  for (let at = 0, byte = 0; byte < data.length; at++, byte += 4) {
    values[at] = 0.299 * data[byte] + 0.587 * data[byte + 1] + 0.114 * data[byte + 2];
  }
  return { width, height, values };
}

export function halved(image: GreyImage): GreyImage {
  const { width: stride, values: source } = image;
  const width = stride >> 1;
  const height = image.height >> 1;
  const values = new Float32Array(width * height);
  for (let y = 0, to = 0; y < height; y++) {
    for (let x = 0, at = 2 * y * stride; x < width; x++, at += 2) {
      values[to++] = (source[at] + source[at + 1] + source[at + stride] + source[at + stride + 1]) / 4;
    }
  }
  return { width, height, values };
}
