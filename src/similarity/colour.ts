// The HSV histogram. A pixel is shared between its neighbouring bins, so that a small change of light
// moves the histogram a little, not a whole bin.
import type { Pixels } from './pixels';

const { max, min, sqrt } = Math;

const HUES = 18;
/** Rings of saturation around grey, which has no hue. */
const RINGS = 4;
const VALUES = 4;
const TINTS = 1 + RINGS * HUES;

/** Every third pixel says as much about colour as all of them. */
const STEP_BYTES = 12;

export function colourHistogram({ data }: Pixels): number[] {
  const bins = new Float64Array(TINTS * VALUES);
  for (let at = 0; at < data.length; at += STEP_BYTES) {
    const red = data[at];
    const green = data[at + 1];
    const blue = data[at + 2];
    const most = max(red, green, blue);
    const chroma = most - min(red, green, blue);

    const value = (most / 256) * (VALUES - 1);
    const level = value | 0;
    const lighter = value - level;

    let sixths = 0;
    if (chroma > 0) {
      if (most === red) sixths = 6 + (green - blue) / chroma;
      else sixths = most === green ? 2 + (blue - red) / chroma : 4 + (red - green) / chroma;
    }
    const hue = (sixths * HUES) / 6;
    const sector = hue | 0;
    const onward = hue - sector;

    // Rocks are pale, so the rings crowd near grey. The offset keeps noise in shadows from being colour.
    const saturation = sqrt(chroma / (most + 8)) * RINGS;
    const ring = saturation | 0;
    const outward = saturation - ring;

    for (let corner = 0; corner < 4; corner++) {
      const share = (corner & 1 ? onward : 1 - onward) * (corner & 2 ? outward : 1 - outward);
      const onRing = ring + (corner >> 1);
      const tint = onRing === 0 ? 0 : 1 + (onRing - 1) * HUES + ((sector + (corner & 1)) % HUES);
      bins[tint * VALUES + level] += share * (1 - lighter);
      bins[tint * VALUES + level + 1] += share * lighter;
    }
  }
  return Array.from(bins);
}
