import { PNG } from 'pngjs';

import type { Bbox } from '@/mapping/imagery/tiles';
import { toWorld } from '@/mapping/viewport';
import type { Composite } from '@/records/kinds/layer';

import type { BandStack, Reflectance } from './bandStack';

/** Three values are red, green and blue; one is a ratio. */
export const FORMULAS: Record<Composite, (pixel: Reflectance) => number[]> = {
  swir_lith: ({ swir2, swir1, blue }) => [swir2, swir1, blue],
  clay: ({ swir1, swir2 }) => [swir1 / swir2],
  iron_oxide: ({ red, blue }) => [red / blue],
};

const MAX_SIDE_PX = 2048;
/** From low to high, growing lighter all the way. */
const RAMP = [
  [20, 10, 70],
  [120, 30, 110],
  [215, 75, 65],
  [250, 165, 20],
  [252, 255, 165],
];

interface Warped {
  bbox: Bbox;
  width: number;
  height: number;
  pixels: (Reflectance | null)[];
}

/** To Web Mercator, by nearest neighbour, so that every pixel is one that was measured. */
export function warp(stack: BandStack): Warped {
  const edge = Array.from({ length: 21 }, (_, step) => step / 20)
    .flatMap((share) => [
      [share, 0],
      [share, 1],
      [0, share],
      [1, share],
    ])
    .map(([across, down]) => stack.toLonLat(across * stack.width, down * stack.height));
  const lons = edge.map(([lon]) => lon - 360 * Math.round((lon - edge[0][0]) / 360));
  const lats = edge.map(([, lat]) => lat);
  const [west, south, east, north] = [
    Math.min(...lons),
    Math.min(...lats),
    Math.max(...lons),
    Math.max(...lats),
  ];
  if (!(south > -85 && north < 85)) throw new Error('It lies beyond the map, which ends at 85° of latitude.');
  const [from, to] = [toWorld({ lon: west, lat: north }), toWorld({ lon: east, lat: south })];
  const scale =
    Math.min(MAX_SIDE_PX, 2 * Math.max(stack.width, stack.height)) / Math.max(to.x - from.x, to.y - from.y);
  const [width, height] = [to.x - from.x, to.y - from.y].map((span) => Math.max(1, Math.round(span * scale)));
  const wrapped = (lon: number): number => (Math.abs(lon) > 180 ? lon - 360 * Math.sign(lon) : lon);

  const pixels = Array.from({ length: width * height }, (_, index) => {
    const y = from.y + ((Math.floor(index / width) + 0.5) / height) * (to.y - from.y);
    const lat = (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI;
    const [column, row] = stack
      .toPixel(wrapped(west + (((index % width) + 0.5) / width) * (east - west)), lat)
      .map(Math.floor);
    return column >= 0 && column < stack.width && row >= 0 && row < stack.height
      ? stack.at(column, row)
      : null;
  });
  if (!pixels.some(Boolean))
    throw new Error('No pixel has data in all four bands. Check --units and --bands.');
  return { bbox: [wrapped(west), south, wrapped(east), north], width, height, pixels };
}

function rampColour(share: number): number[] {
  const place = share * (RAMP.length - 1);
  const below = Math.min(RAMP.length - 2, Math.floor(place));
  return RAMP[below].map((level, channel) => level + (RAMP[below + 1][channel] - level) * (place - below));
}

/** A PNG, each value stretched between its 2nd and 98th percentiles, and clear where there is no data. */
export function paint({ width, height, pixels }: Warped, composite: Composite): Buffer {
  const formula = FORMULAS[composite];
  const measured = pixels.filter((pixel) => pixel !== null);
  const ranges = formula(measured[0]).map((_, channel) => {
    const sorted = Float64Array.from(measured, (pixel) => formula(pixel)[channel]).sort();
    return [0.02, 0.98].map((share) => sorted[Math.floor(share * sorted.length)]);
  });
  const picture = new PNG({ width, height });
  pixels.forEach((pixel, index) => {
    if (!pixel) return;
    const shares = formula(pixel).map((value, channel) => {
      const [low, high] = ranges[channel];
      return Math.max(0, Math.min(1, (value - low) / (high - low || 1)));
    });
    const colour = shares.length === 1 ? rampColour(shares[0]) : shares.map((share) => share * 255);
    picture.data.set([...colour.map(Math.round), 255], index * 4);
  });
  return PNG.sync.write(picture);
}
