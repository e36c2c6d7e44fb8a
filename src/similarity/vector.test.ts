import { readFileSync } from 'node:fs';
import fc from 'fast-check';

import { describeWithReference, referencePath, referenceRows } from '@test/support/reference';
import {
  atWorkingSize,
  cropped,
  darkened,
  drawnRock,
  fromJpeg,
  ROCK_NAMES,
  stripes,
  turned,
} from '@test/support/rockPictures';

import { edgeHarmonics } from './edges';
import { greyOf, workingSize } from './pixels';
import { rankSpecimens } from './ranking';
import { cosine, featureVector } from './vector';

const vectorOf = (picture) => featureVector(atWorkingSize(picture));

test('any picture gives a vector of length 1, with nothing negative', () => {
  const side = fc.integer({ min: 24, max: 40 });
  fc.assert(
    fc.property(side, side, fc.uint8Array({ minLength: 1 }), (width, height, bytes) => {
      const data = Uint8Array.from({ length: width * height * 4 }, (_, at) => bytes[at % bytes.length]);
      const vector = featureVector({ width, height, data });
      expect(Math.hypot(...vector)).toBeCloseTo(1, 6);
      expect(Math.min(...vector)).toBeGreaterThanOrEqual(0);
    }),
  );
});

test('a sliver of a picture still gives numbers', () => {
  expect(featureVector({ width: 300, height: 1, data: new Uint8Array(1200) }).every(Number.isFinite)).toBe(
    true,
  );
});

test('the working size keeps the shape of the photo', () => {
  expect(workingSize(4000, 1000)).toEqual({ width: 512, height: 128 });
});

test.each([17, 45, 90, 133])('veins turned by %d degrees have the same orientation block', (angleDeg) => {
  const upright = edgeHarmonics(greyOf(stripes(0)));
  edgeHarmonics(greyOf(stripes(angleDeg))).forEach((size, at) => expect(size).toBeCloseTo(upright[at], 1));
});

test('a banded rock has a stronger first harmonic than a massive one', () => {
  expect(edgeHarmonics(greyOf(drawnRock('Gneiss')))[1]).toBeGreaterThan(0.4);
  expect(edgeHarmonics(greyOf(drawnRock('Diorite')))[1]).toBeLessThan(0.1);
});

test('each drawn rock is found from a cropped and turned picture of it', () => {
  const collection = ROCK_NAMES.map((name) => ({ specimenId: name, vector: vectorOf(drawnRock(name)) }));
  const found = ROCK_NAMES.map(
    (name) => rankSpecimens(vectorOf(turned(cropped(drawnRock(name), 0.75))), collection)[0],
  );
  expect(found.map((match) => match.specimenId)).toEqual(ROCK_NAMES);
});

test('the ranking holds ten specimens, each once and by its best photo', () => {
  const at = (angle) => [Math.cos(angle), Math.sin(angle)];
  const photos = Array.from({ length: 12 }, (_, n) => ({ specimenId: `s${n}`, vector: at(1.2 - n / 10) }));
  const ranked = rankSpecimens(at(0), [...photos, { specimenId: 's0', vector: at(0) }]);
  expect(ranked.map((match) => match.specimenId).join(' ')).toBe('s0 s11 s10 s9 s8 s7 s6 s5 s4 s3');
  expect(ranked[1].score).toBeCloseTo(Math.cos(0.1));
  expect(cosine([1, 0], [0, 1])).toBe(0);
});

describeWithReference('halves of 14 rock photographs', () => {
  const names = [...new Set(referenceRows('photos/photos.csv').map((row) => row.specimen))];
  const half = (name, side) => fromJpeg(readFileSync(referencePath(`photos/${name}-${side}.jpg`)));
  const collection = names.map((name) => ({ specimenId: name, vector: vectorOf(half(name, 'a')) }));

  test.each([
    ['as they are', 14, (picture) => picture],
    ['turned 90 degrees', 13, turned],
    ['20 % darker', 13, (picture) => darkened(picture, 0.2)],
  ])('%s, at least %d find their other half first', (_title, least, change) => {
    const found = names.filter(
      (name) => rankSpecimens(vectorOf(change(half(name, 'b'))), collection)[0].specimenId === name,
    );
    expect(names).toHaveLength(14);
    expect(found.length).toBeGreaterThanOrEqual(least);
  });
});
