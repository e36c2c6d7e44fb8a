import { surveyFlags } from './surveyFlags';

const hole = { azimuthDeg: 90, dipDeg: -60, totalDepthM: 300 };
const flagged = (...rows) =>
  Array.from(
    surveyFlags(
      rows.map(([depthM, azimuthDeg, dipDeg]) => ({ depthM, azimuthDeg, dipDeg })),
      hole,
      'm',
    ),
  ).flatMap(([{ depthM }, flags]) =>
    flags.map(({ message, faulty }) => `${depthM} ${faulty ? 'fault' : 'slip'}: ${message}`),
  );

test('a turn of over 10 degrees in 30 m warns, pro rata between distant stations', () => {
  expect(flagged([30, 90, -50], [90, 90, -30])).toEqual([]);
  expect(flagged([30, 90, -49.9])).toEqual(['30 slip: Turns 10.1° from the collar']);
  expect(flagged([90, 90, -39], [30, 90, -60])).toEqual(['90 slip: Turns 21° from the station at 30.00 m']);
});

test('close stations may wobble, but their turns add up', () => {
  expect(flagged([1, 90, -61], [2, 90, -60])).toEqual([]);
  expect(flagged([10, 90, -56], [20, 90, -52], [30, 90, -48])).toEqual([
    '30 slip: Turns 12° from the collar',
  ]);
});

test('a station at 0 m is compared with the collar, and then replaces it', () => {
  expect(flagged([0, 90, -40], [30, 90, -40])).toEqual(['0 slip: Turns 20° from the collar']);
});

test('what a form would refuse is a fault', () => {
  expect(
    flagged([-1, 90, -60], [9, null, -60], [20, 90, -91], [30, 90, -60], [30, 450, -60], [301, 90, -60]),
  ).toEqual([
    '-1 fault: Depth must be 0 or more',
    '9 fault: Needs an azimuth, unless it is vertical',
    '20 fault: Dip must be 0 to 90',
    '30 fault: Another station has this depth',
    '30 fault: Azimuth must be 0 to 360',
    '30 fault: Another station has this depth',
    "301 fault: Below the hole's total depth of 300.00 m",
  ]);
});
