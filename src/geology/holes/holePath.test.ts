import fc from 'fast-check';

import { fixtureTable } from '@test/support/fixtureTable';
import { turnBetween } from '@test/support/structures';

import { planeOf } from '../structures/orientation';
import { HolePath } from './holePath';

const UNKNOWN = { azimuthDeg: null, dipDeg: null };
const station = (depthM, azimuthDeg, dipDeg) => ({ depthM, azimuthDeg, dipDeg });
const tenths = (point, ...keys) => keys.map((key) => Number(point[key].toFixed(1)));

test('direction, place and planes agree with the reference holes', () => {
  const stations = fixtureTable('survey-stations.csv');
  const rows = fixtureTable('survey-expected.csv');
  expect(rows).toHaveLength(96);
  for (const row of rows) {
    const survey = stations
      .filter(({ hole_id }) => hole_id === row.hole_id)
      .map(({ depth_m, azimuth, dip }) => station(depth_m, azimuth, dip));
    const path = new HolePath(UNKNOWN, survey);
    const at = path.at(row.depth_m);
    expect(Math.hypot(at.eastM - row.east_m, at.northM - row.north_m, at.upM - row.up_m)).toBeLessThan(0.01);
    expect(turnBetween(at.azimuthDeg, row.azimuth)).toBeLessThan(0.1);
    expect(Math.abs(at.dipDeg - row.dip)).toBeLessThan(0.1);
    const reading = { depthM: row.depth_m, alphaDeg: row.alpha, betaDeg: row.beta };
    const plane = planeOf(reading, { path, coreLine: 'bottom' });
    expect(turnBetween(plane.dipDirDeg, row.plane_dip_dir)).toBeLessThan(0.1);
    expect(Math.abs(plane.dipDeg - row.plane_dip)).toBeLessThan(0.1);
  }
});

test('the collar is the first station, and stations may come in any order', () => {
  const path = new HolePath({ azimuthDeg: 90, dipDeg: -60 }, [station(300, 102, -48), station(150, 96, -54)]);
  expect(tenths(path.at(300), 'eastM', 'northM', 'upM')).toEqual([174.5, -19.7, -242.3]);
  expect(tenths(path.at(225), 'azimuthDeg', 'dipDeg')).toEqual([99.2, -51]);
  expect(path.surveyed).toBe(true);
});

test('a station at 0 m wins over the collar, and with neither the first station holds from the collar', () => {
  expect(new HolePath({ azimuthDeg: 10, dipDeg: -80 }, [station(0, 90, -60)]).at(0).azimuthDeg).toBe(90);
  const path = new HolePath(UNKNOWN, [station(100, 90, -60)]);
  expect(tenths(path.at(100), 'eastM', 'upM')).toEqual([50, -86.6]);
  expect(new HolePath(UNKNOWN).at(10)).toBeNull();
});

test('a station that points straight back up the hole leaves every place within reach', () => {
  const path = new HolePath({ azimuthDeg: null, dipDeg: -90 }, [station(100, null, 90)]);
  for (const depthM of [20, 50, 80, 100, 120])
    expect(Math.abs(path.at(depthM).upM)).toBeLessThanOrEqual(depthM);
});

test('two stations of one direction give the straight hole', () => {
  const number = (min, max) => fc.double({ min, max, noNaN: true });
  fc.assert(
    fc.property(
      number(0, 359.9),
      number(-90, 90),
      number(1, 900),
      number(0, 2000),
      (azimuth, dip, atM, depthM) => {
        const at = new HolePath(UNKNOWN, [station(0, azimuth, dip), station(atM, azimuth, dip)]).at(depthM);
        const [a, d] = [(azimuth * Math.PI) / 180, (dip * Math.PI) / 180];
        expect(at.eastM).toBeCloseTo(depthM * Math.cos(d) * Math.sin(a), 5);
        expect(at.northM).toBeCloseTo(depthM * Math.cos(d) * Math.cos(a), 5);
        expect(at.upM).toBeCloseTo(depthM * Math.sin(d), 5);
      },
    ),
  );
});
