// A photo's feature vector: colour, texture and edge orientation. Each block is scaled to length 1 and
// then by the root of its share, so the vector has length 1, and a cosine is the blocks' weighted mean.
// No entry is negative, so cosines run from 0 to 1.
import { colourHistogram } from './colour';
import { edgeHarmonics } from './edges';
import { greyOf, halved, type Pixels } from './pixels';
import { patternHistogram } from './texture';

/** Raise it with any change to how a vector is made: devices then drop those that they have kept. */
export const METHOD_VERSION = 1;

const SHARES = { colour: 0.5, texture: 0.3, edges: 0.2 };

export type Vector = ArrayLike<number>;

function scaled(block: number[], share = 1): number[] {
  const length = Math.hypot(...block) || 1;
  return block.map((entry) => (entry / length) * Math.sqrt(share));
}

/** Roots keep one full bin, such as a plain background, from deciding the whole match. */
const evened = (histogram: number[]): number[] => scaled(histogram.map(Math.sqrt));

/** Takes a photo at its `workingSize`. */
export function featureVector(pixels: Pixels): number[] {
  // Three grain sizes. The full size is left out: it shows the camera's noise more than the rock.
  const fine = halved(greyOf(pixels));
  const medium = halved(fine);
  const coarse = halved(medium);
  return [
    ...scaled(evened(colourHistogram(pixels)), SHARES.colour),
    ...scaled([fine, medium, coarse].map(patternHistogram).flatMap(evened), SHARES.texture),
    ...scaled([fine, medium].flatMap(edgeHarmonics), SHARES.edges),
  ];
}

/** For vectors of length 1, as `featureVector` gives them. */
export function cosine(a: Vector, b: Vector): number {
  let sum = 0;
  for (let at = 0, end = a.length; at < end; at++) sum += a[at] * b[at];
  return sum;
}
