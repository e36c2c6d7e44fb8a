import fc from 'fast-check';

import { fixtureTable } from '@test/support/fixtureTable';
import { turnBetween } from '@test/support/structures';

import { graticule, greatCircle, lineAt, poleOf, projectLine } from './stereonet';

const NETS = ['schmidt', 'wulff'] as const;

test('120/30 has its pole at 300/60, at radius 0.366 (Schmidt) and 0.268 (Wulff)', () => {
  const pole = poleOf({ dipDirDeg: 120, dipDeg: 30 });
  expect(pole).toEqual({ trendDeg: 300, plungeDeg: 60 });
  const [schmidt, wulff] = NETS.map((net) => projectLine(net, pole)).map(({ x, y }) => Math.hypot(x, y));
  expect(schmidt).toBeCloseTo(0.366, 3);
  expect(wulff).toBeCloseTo(0.268, 3);
});

describe.each(NETS)('%s', (net) => {
  test('every row of stereonet.csv matches', () => {
    const rows = fixtureTable('stereonet.csv');
    expect(rows).toHaveLength(150);
    for (const row of rows) {
      const pole = poleOf({ dipDirDeg: row.dip_dir, dipDeg: row.dip });
      expect(turnBetween(pole.trendDeg, row.pole_trend)).toBeLessThan(0.001);
      expect(pole.plungeDeg).toBeCloseTo(row.pole_plunge, 3);
      expect(projectLine(net, pole).x).toBeCloseTo(row[`${net}_x`], 6);
      expect(projectLine(net, pole).y).toBeCloseTo(row[`${net}_y`], 6);
    }
  });

  test('every row of great-circles.csv matches', () => {
    const rows = fixtureTable('great-circles.csv');
    expect(rows).toHaveLength(171);
    for (const row of rows) {
      const place = greatCircle(net, { dipDirDeg: row.dip_dir, dipDeg: row.dip }, 18)[row.index]!;
      expect(place.x).toBeCloseTo(row[`${net}_x`], 6);
      expect(place.y).toBeCloseTo(row[`${net}_y`], 6);
    }
  });

  test('a level plane traces the whole edge', () => {
    const trace = greatCircle(net, { dipDirDeg: 0, dipDeg: 0 }, 18);
    for (const { x, y } of trace) expect(Math.hypot(x, y)).toBeCloseTo(1, 9);
    expect(Math.min(...trace.map(({ y }) => y))).toBeCloseTo(-1, 9);
    expect(Math.max(...trace.map(({ y }) => y))).toBeCloseTo(1, 9);
  });

  test('a line is read back from where it plots', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 0, max: 359 }),
        fc.integer({ min: 0, max: 89 }),
        (trendDeg, plungeDeg) => {
          const line = lineAt(net, projectLine(net, { trendDeg, plungeDeg }));
          expect(turnBetween(line.trendDeg, trendDeg)).toBeLessThan(1e-6);
          expect(line.plungeDeg).toBeCloseTo(plungeDeg, 6);
        },
      ),
    );
  });

  test('the graticule has 17 great and 17 small circles, each from edge to edge', () => {
    const traces = graticule(net);
    expect(traces).toHaveLength(34);
    for (const { x, y } of traces.flatMap((trace) => [trace[0]!, trace.at(-1)!])) {
      expect(Math.hypot(x, y)).toBeCloseTo(1, 9);
    }
  });
});
