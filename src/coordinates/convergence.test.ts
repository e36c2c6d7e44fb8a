import { BLANK_PROJECT } from '@/records/kinds/project';

import { convergenceDeg } from './convergence';

// To first order, convergence is the longitude from the central meridian times the sine of the latitude.
test.each([
  [-30.75, 121.47, {}, 123],
  [-30.75, 121.47, { zone: 50, hemisphere: 'S' }, 117],
  [55.7558, 37.6173, { crs: 'GK' }, 39],
  [55.7558, 40.5, { crs: 'WGS84' }, 39],
  [0.00001, 31, {}, 33],
])('convergence at %d, %d in %j', (lat, lon, system, meridian) => {
  const expected = (lon - meridian) * Math.sin((lat * Math.PI) / 180);
  expect(convergenceDeg({ lat, lon }, { ...BLANK_PROJECT, ...system })).toBeCloseTo(expected, 1);
});
