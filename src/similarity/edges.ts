// The orientation of edges and veins. Turning the phone only shifts this histogram round, so it is
// kept as the sizes of its harmonics, which no shift changes: the first is large for one set of veins
// or beds, the second for two sets at right angles.
import type { GreyImage } from './pixels';

const { atan2, PI, round, sqrt } = Math;

/** Over 180 degrees: a vein has no front or back. */
const DIRECTIONS = 36;
const HARMONICS = 4;
/** Stands for edges that run every way, and sets how much fabric it takes to differ from none. */
const NO_FABRIC = 0.25;

function orientationHistogram({ width, height, values }: GreyImage): Float64Array {
  const bins = new Float64Array(DIRECTIONS);
  for (let y = 1; y < height - 1; y++) {
    for (let at = y * width + 1, end = at + width - 2; at < end; at++) {
      // Scharr's weights, which favour no direction.
      const falling = values[at + width + 1] - values[at - width - 1];
      const rising = values[at - width + 1] - values[at + width - 1];
      const across = 3 * (falling + rising) + 10 * (values[at + 1] - values[at - 1]);
      const down = 3 * (falling - rising) + 10 * (values[at + width] - values[at - width]);
      const direction = round((atan2(down, across) / PI + 1) * DIRECTIONS) % DIRECTIONS;
      bins[direction] += sqrt(across * across + down * down);
    }
  }
  return bins;
}

export function edgeHarmonics(image: GreyImage): number[] {
  const bins = orientationHistogram(image);
  const total = bins.reduce((sum, strength) => sum + strength, 0) || 1;
  const sizes = Array.from({ length: HARMONICS }, (_, index) => {
    const turn = (2 * PI * (index + 1)) / DIRECTIONS;
    const cosine = bins.reduce((sum, strength, bin) => sum + strength * Math.cos(turn * bin), 0);
    const sine = bins.reduce((sum, strength, bin) => sum + strength * Math.sin(turn * bin), 0);
    return Math.hypot(cosine, sine) / total;
  });
  return [NO_FABRIC, ...sizes];
}
