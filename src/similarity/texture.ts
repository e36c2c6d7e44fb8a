// Local binary patterns: which of a pixel's eight neighbours are lighter than it. Patterns that are
// turns of one another share a bin (the "uniform" patterns of Ojala and others), and each is counted
// by its contrast, which tells a smooth rock from a speckled one.
import type { GreyImage } from './pixels';

const { log2, min } = Math;

const PATTERNS = 10;
const CONTRASTS = 4;
/** The lowest contrast level, as a share of the picture's mean grey. Each next one is four times that. */
const FAINTEST = 0.015;

function ones(bits: number): number {
  return bits === 0 ? 0 : (bits & 1) + ones(bits >> 1);
}

/** 0 to 8 for one unbroken arc of that many lighter neighbours; 9 for the rest. */
const PATTERN_OF = Uint8Array.from({ length: 256 }, (_, bits) =>
  ones(bits ^ ((bits >> 1) | ((bits & 1) << 7))) <= 2 ? ones(bits) : PATTERNS - 1,
);

export function patternHistogram({ width, height, values }: GreyImage): number[] {
  const ring = [-width - 1, -width, 1 - width, 1, width + 1, width, width - 1, -1];
  const meanGrey = values.reduce((sum, value) => sum + value, 0) / values.length;
  const faintest = 8 * FAINTEST * (meanGrey + 1);
  const bins = new Float64Array(PATTERNS * CONTRASTS);
  for (let y = 1; y < height - 1; y++) {
    for (let at = y * width + 1, end = at + width - 2; at < end; at++) {
      const centre = values[at];
      let bits = 0;
      let spread = 0;
      for (let neighbour = 0; neighbour < 8; neighbour++) {
        const step = values[at + ring[neighbour]] - centre;
        if (step > 0) bits |= 1 << neighbour;
        spread += step > 0 ? step : -step;
      }
      const contrast = spread > faintest ? min(log2(spread / faintest) / 2, CONTRASTS - 1.001) : 0;
      const level = contrast | 0;
      const bin = PATTERN_OF[bits] * CONTRASTS + level;
      bins[bin] += 1 - (contrast - level);
      bins[bin + 1] += contrast - level;
    }
  }
  return Array.from(bins);
}
