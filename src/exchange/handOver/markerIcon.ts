// A KMZ carries its own icons, as Google Earth's are fetched from the network.
import { strToU8, zlibSync } from 'fflate';

import { MARKER_OUTLINES, type Outline } from '@/geology/markers/markerShapes';
import type { MarkerShape } from '@/records/kinds/markerStyle';

import { joinBytes } from '../zip/writeZip';

const SIDE_PX = 48;
const PNG_SIGNATURE = Uint8Array.of(137, 80, 78, 71, 13, 10, 26, 10);
/** 8 bits of grey and 8 of alpha. */
const PIXEL_FORMAT = [8, 4, 0, 0, 0];

const word = (value: number): number[] => [24, 16, 8, 0].map((shift) => (value >>> shift) & 255);

function chunk(type: string, data: Uint8Array): Uint8Array {
  const body = joinBytes([strToU8(type), data]);
  let crc = -1;
  for (const byte of body) {
    crc ^= byte;
    for (let bit = 0; bit < 8; bit++) crc = (crc >>> 1) ^ (crc & 1 ? 0xedb88320 : 0);
  }
  return Uint8Array.from([...word(data.length), ...body, ...word(~crc)]);
}

function holds(outline: Outline, x: number, y: number): boolean {
  const crossings = outline.filter(([x1, y1], index) => {
    const [x2, y2] = outline[(index + 1) % outline.length];
    return y1 > y !== y2 > y && x < x1 + ((y - y1) * (x2 - x1)) / (y2 - y1);
  });
  return crossings.length % 2 === 1;
}

/** White with a black edge: the viewer tints it in the style's colour. */
export function markerIcon(shape: MarkerShape): Uint8Array {
  const outline = MARKER_OUTLINES[shape];
  const steps = Array.from({ length: SIDE_PX }, (_, pixel) => (2 * pixel + 1) / SIDE_PX - 1);
  const pixel = (x: number, y: number): number[] => [
    holds(outline, x / 0.8, y / 0.8) ? 255 : 0,
    holds(outline, x, y) ? 255 : 0,
  ];
  const rows = steps.flatMap((y) => [0, ...steps.flatMap((x) => pixel(x, y))]);
  return joinBytes([
    PNG_SIGNATURE,
    chunk('IHDR', Uint8Array.from([...word(SIDE_PX), ...word(SIDE_PX), ...PIXEL_FORMAT])),
    chunk('IDAT', zlibSync(Uint8Array.from(rows))),
    chunk('IEND', new Uint8Array()),
  ]);
}
