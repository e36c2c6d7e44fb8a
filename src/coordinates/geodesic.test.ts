import { fixtureTable } from '@test/support/fixtureTable';

import { courseBetween } from './geodesic';

const rows = fixtureTable('geodesic.csv').map((row) => ({
  ...row,
  from: { lat: row.lat1, lon: row.lon1 },
  to: { lat: row.lat2, lon: row.lon2 },
}));
const withBearing = rows.filter((row) => row.bearing_deg !== null);

test('distance and bearing are on the ellipsoid', () => {
  const course = courseBetween({ lat: -30.75, lon: 121.47 }, { lat: -30.7, lon: 121.53 });
  expect(course.distanceM).toBeCloseTo(7984.44, 2);
  expect(course.bearingDeg).toBeCloseTo(46.05, 2);
});

test('every row of geodesic.csv matches', () => {
  expect(rows).toHaveLength(194);
  for (const row of rows) expect(courseBetween(row.from, row.to).distanceM).toBeCloseTo(row.distance_m, 3);
  for (const row of withBearing) {
    expect(courseBetween(row.from, row.to).bearingDeg).toBeCloseTo(row.bearing_deg, 4);
  }
});

test('a place has no bearing to itself', () => {
  expect(courseBetween({ lat: 1, lon: 2 }, { lat: 1, lon: 2 })).toEqual({ distanceM: 0, bearingDeg: null });
});
