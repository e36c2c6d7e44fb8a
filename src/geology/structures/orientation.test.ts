import fc from 'fast-check';

import { fixtureTable } from '@test/support/fixtureTable';
import { inclinedHole, structureWith, turnBetween } from '@test/support/structures';

import { planeLabel, planeOf, wrapDirection } from './orientation';
import { poleOf, towards } from './stereonet';

const onCore = (alphaDeg: number | null, betaDeg: number | null) =>
  structureWith({ holeId: 'hole', alphaDeg, betaDeg });
const degrees = (min: number, max: number) => fc.integer({ min: min * 10, max: max * 10 }).map((n) => n / 10);

test.each([
  [360, 0],
  [359.96, 0],
  [359.94, 359.9],
  [385, 25],
  [-10, 350],
  [-0.04, 0],
  [720.26, 0.3],
])('direction %p wraps to %p', (typed, wrapped) => {
  expect(wrapDirection(typed)).toBe(wrapped);
});

test('a wrapped direction is below 360, within the rounding, and wraps to itself', () => {
  fc.assert(
    fc.property(fc.double({ min: -170, max: 1000, noNaN: true }), (direction) => {
      const wrapped = wrapDirection(direction);
      expect(wrapped).toBeGreaterThanOrEqual(0);
      expect(wrapped).toBeLessThan(360);
      expect(turnBetween(direction, wrapped)).toBeLessThan(0.0501);
      expect(wrapDirection(wrapped)).toBe(wrapped);
    }),
  );
});

test.each([
  [0, '270/75'],
  [90, '333.4/52.2'],
  [270, '206.6/52.2'],
])('in hole 090/-60, alpha 45 and beta %p give %s', (beta, label) => {
  expect(planeLabel(planeOf(onCore(45, beta), inclinedHole())!)).toBe(label);
});

test('a line on top of the core turns beta by 180', () => {
  expect(planeLabel(planeOf(onCore(45, 270), inclinedHole({ coreLine: 'top' }))!)).toBe('333.4/52.2');
});

test('every row of oriented-core.csv matches', () => {
  const rows = fixtureTable('oriented-core.csv');
  expect(rows).toHaveLength(150);
  for (const row of rows) {
    const hole = inclinedHole({ azimuthDeg: row.hole_azimuth, dipDeg: row.hole_dip });
    const plane = planeOf(onCore(row.alpha, row.beta), hole)!;
    expect(plane.dipDeg).toBeCloseTo(row.dip, 3);
    if (row.dip === 0) continue;
    const turn = turnBetween(plane.dipDirDeg, row.dip_dir);
    expect(row.dip === 90 ? Math.min(turn, 180 - turn) : turn).toBeLessThan(0.001);
  }
});

test('the derived plane meets the hole at alpha', () => {
  fc.assert(
    fc.property(
      degrees(0, 359),
      degrees(-89, 89),
      degrees(0, 90),
      degrees(0, 359),
      (azimuthDeg, dipDeg, alpha, beta) => {
        const pole = towards(poleOf(planeOf(onCore(alpha, beta), inclinedHole({ azimuthDeg, dipDeg }))!));
        const axis = towards({ trendDeg: azimuthDeg, plungeDeg: -dipDeg });
        const sine = Math.abs(pole.east * axis.east + pole.north * axis.north + pole.up * axis.up);
        expect(sine).toBeCloseTo(Math.sin((alpha * Math.PI) / 180), 7);
      },
    ),
  );
});

test.each([
  ['alpha alone', onCore(45, null), inclinedHole()],
  ['a vertical hole', onCore(45, 90), inclinedHole({ dipDeg: -90 })],
  ['a hole of unknown azimuth', onCore(45, 90), inclinedHole({ azimuthDeg: null })],
  ['a hole of unknown dip', onCore(45, 90), inclinedHole({ dipDeg: null })],
  ['a dip alone', structureWith({ dipDeg: 30 }), undefined],
  ['an imported dip of 91', structureWith({ dipDeg: 91, dipDirDeg: 10 }), undefined],
])('%s is unoriented', (_, structure, hole) => {
  expect(planeOf(structure, hole)).toBeNull();
});

test('alpha and beta win over dip and dip direction', () => {
  const both = { ...onCore(45, 0), dipDeg: 10, dipDirDeg: 20 };
  expect(planeLabel(planeOf(both, inclinedHole())!)).toBe('270/75');
});

test('a level plane needs no direction', () => {
  expect(planeOf(structureWith({ dipDeg: 0 }))).toEqual({ dipDirDeg: 0, dipDeg: 0 });
});

test('a label is padded as in a notebook, and never says 360', () => {
  expect(planeLabel({ dipDirDeg: 359.97, dipDeg: 5 })).toBe('000/05');
});
