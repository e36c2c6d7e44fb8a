// Drawn rock textures, and the changes that a second photograph would bring.
import { decode, encode } from 'jpeg-js';

import { type Pixels, workingSize } from '../../src/similarity/pixels';

// Jest's sandbox is slow to find a global.
const { floor, sin } = Math;

function drawn(width: number, height: number, colourAt: (x: number, y: number) => ArrayLike<number>): Pixels {
  const data = new Uint8ClampedArray(width * height * 4).fill(255);
  for (let at = 0; at < width * height; at++) data.set(colourAt(at % width, floor(at / width)), at * 4);
  return { width, height, data: new Uint8Array(data.buffer) };
}

function colourOf({ width, data }: Pixels, x: number, y: number): Uint8Array {
  return data.subarray((y * width + x) * 4, (y * width + x) * 4 + 3);
}

export const turned = (picture: Pixels): Pixels =>
  drawn(picture.height, picture.width, (x, y) => colourOf(picture, y, picture.height - 1 - x));

export const darkened = (picture: Pixels, share: number): Pixels =>
  drawn(picture.width, picture.height, (x, y) => colourOf(picture, x, y).map((level) => level * (1 - share)));

/** Keeps that share of each side, from the bottom right corner. */
export function cropped(picture: Pixels, share: number): Pixels {
  const [width, height] = [picture.width, picture.height].map((side) => Math.round(side * share));
  return drawn(width, height, (x, y) =>
    colourOf(picture, x + picture.width - width, y + picture.height - height),
  );
}

/** What the device's resizing does, by averaging nine samples to a pixel. */
export function atWorkingSize(picture: Pixels): Pixels {
  const { width, height } = workingSize(picture.width, picture.height);
  return drawn(width, height, (x, y) => {
    const sum = [0, 0, 0];
    for (let sample = 0; sample < 9; sample++) {
      const column = floor(((x + ((sample % 3) + 0.5) / 3) * picture.width) / width);
      const row = floor(((y + (floor(sample / 3) + 0.5) / 3) * picture.height) / height);
      for (let band = 0; band < 3; band++)
        sum[band] += picture.data[(row * picture.width + column) * 4 + band] / 9;
    }
    return sum;
  });
}

export const toJpeg = (picture: Pixels): Buffer => encode(picture, 90).data;
export const fromJpeg = (bytes: Uint8Array): Pixels => decode(bytes, { useTArray: true });

/** From 0 to 1, and the same for the same cell. */
function noise(x: number, y: number): number {
  const wave = sin(floor(x) * 127.1 + floor(y) * 311.7) * 43758.5453;
  return wave - floor(wave);
}

const shaded = (colour: number[], light: number): number[] => colour.map((level) => level * light);
const GREY = [140, 138, 132];

/** Three of the five are the same grey, so colour alone cannot tell them apart. */
const ROCKS = {
  Granite: (x: number, y: number) =>
    shaded([205, 160, 145], noise(x / 9, y / 9) < 0.2 ? 0.2 : 0.8 + 0.4 * noise(x / 13, y / 13)),
  Basalt: (x: number, y: number) => shaded([55, 58, 62], 0.85 + 0.3 * noise(x / 3, y / 3)),
  Diorite: (x: number, y: number) => shaded(GREY, 0.6 + 0.8 * noise(x / 5, y / 5)),
  Gneiss: (x: number, y: number) =>
    shaded(GREY, 0.55 + 0.8 * noise(0, (y + x / 4) / 11) + 0.1 * noise(x / 3, y / 3)),
  Breccia: (x: number, y: number) =>
    shaded(GREY, 0.55 + 0.8 * noise((x + y / 3) / 37, (y - x / 5) / 41) + 0.1 * noise(x / 3, y / 3)),
};

export const ROCK_NAMES = Object.keys(ROCKS) as (keyof typeof ROCKS)[];

export const drawnRock = (name: keyof typeof ROCKS): Pixels => drawn(480, 360, ROCKS[name]);

/** Even stripes at an angle. */
export function stripes(angleDeg: number): Pixels {
  const [across, down] = [Math.cos, sin].map((part) => part((angleDeg * Math.PI) / 180));
  return drawn(256, 256, (x, y) => shaded(GREY, 1 + 0.5 * sin((x * across + y * down) / 4)));
}
