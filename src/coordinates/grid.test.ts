import fc from 'fast-check';
import { fixtureTable } from '@test/support/fixtureTable';

import { courseBetween } from './geodesic';
import { fromGrid, toGrid } from './grid';
import { positionLabel } from './positionLabel';
import { DEFAULT_PULKOVO_SHIFT } from './system';

const UTM = { crs: 'UTM', zone: null, hemisphere: null, pulkovoShift: DEFAULT_PULKOVO_SHIFT };
const GK = { ...UTM, crs: 'GK' };
const KALGOORLIE = { lat: -30.75, lon: 121.47 };
const MOSCOW = { lat: 55.7558, lon: 37.6173 };

const apartM = (a, b) => courseBetween(a, b).distanceM;

describe.each([
  ['utm.csv', UTM, 202],
  ['gauss-kruger.csv', GK, 204],
])('%s, computed with PROJ', (file, system, count) => {
  const rows = fixtureTable(file).map((row) => ({ hemisphere: null, ...row }));

  test('every place gives its zone and grid position within 0.01 m', () => {
    expect(rows).toHaveLength(count);
    for (const row of rows) {
      const { zone, hemisphere } = row;
      const grid = toGrid(row, row.case.startsWith('override') ? { ...system, zone, hemisphere } : system);
      expect(grid).toMatchObject({ zone, hemisphere });
      expect(Math.hypot(grid.easting - row.easting, grid.northing - row.northing)).toBeLessThan(0.01);
    }
  });

  test('every grid position gives its place within 0.01 m', () => {
    for (const row of rows) expect(apartM(fromGrid(row, system), row)).toBeLessThan(0.01);
  });
});

test('labels name the zone, and the hemisphere in a word', () => {
  expect(positionLabel(KALGOORLIE, UTM, 3)).toBe('51 south, E 353548.897, N 6597103.888');
  expect(positionLabel(MOSCOW, GK, 3)).toBe('X 6182341.067, Y 7413305.557');
  expect(positionLabel({ lat: -30.75, lon: -1e-9 }, { ...UTM, crs: 'WGS84' })).toBe('-30.75000, 0.00000');
});

test("the project's datum shift is the one applied", () => {
  // Moving the datum 100 m up the Earth's axis moves a place 100 cos(latitude) m south on its grid.
  const pulkovoShift = { ...DEFAULT_PULKOVO_SHIFT, dzM: DEFAULT_PULKOVO_SHIFT.dzM + 100 };
  expect(toGrid(MOSCOW, { ...GK, pulkovoShift }).northing).toBeCloseTo(6182341.067 - 56.27, 1);
});

test('a place too far from the fixed zone takes its own', () => {
  expect(toGrid(KALGOORLIE, { ...UTM, zone: 30, hemisphere: 'N' })).toMatchObject({
    zone: 51,
    hemisphere: 'S',
  });
  // In zone 9 its easting would start with 8, and so name another place.
  expect(toGrid(MOSCOW, { ...GK, zone: 9 }).zone).toBe(7);
});

test('a Gauss-Krüger easting needs its prefix or a zone beside it', () => {
  const entry = { northing: 6182341.067, hemisphere: null };
  expect(apartM(fromGrid({ ...entry, easting: 7413305.557, zone: null }, GK), MOSCOW)).toBeLessThan(0.01);
  expect(apartM(fromGrid({ ...entry, easting: 413305.557, zone: 7 }, GK), MOSCOW)).toBeLessThan(0.01);
});

test.each([
  ['easting and northing swapped', UTM, { easting: 6597103, northing: 353548 }, 'easting'],
  ['a digit too many in the northing', UTM, { northing: 65971038 }, 'northing'],
  ['a negative southern northing', UTM, { northing: -3402896 }, 'northing'],
  ['zone 61', UTM, { zone: 61 }, 'zone'],
  ['no hemisphere', UTM, { hemisphere: null }, 'hemisphere'],
  ['no zone prefix', GK, { zone: null }, 'easting'],
  ['zone prefix 74', GK, { easting: 74133055, zone: null }, 'easting'],
  ['a prefix that contradicts the zone', GK, { easting: 7413305, zone: 8 }, 'zone'],
])('%s is refused', (_title, system, change, field) => {
  const entry = { easting: 353548, northing: 6597103, zone: 51, hemisphere: 'S', ...change };
  expect(() => fromGrid(entry, system)).toThrow(expect.objectContaining({ field }));
});

test('any place comes back from any zone of either grid within a millimetre', () => {
  const degrees = (limit) => fc.integer({ min: -limit * 1e6, max: limit * 1e6 }).map((micro) => micro / 1e6);
  const places = fc.record({ lat: degrees(90), lon: degrees(180) });
  const systems = fc.record({
    crs: fc.constantFrom('UTM', 'GK'),
    zone: fc.option(fc.integer({ min: 1, max: 60 })),
    hemisphere: fc.constantFrom('N', 'S', null),
    pulkovoShift: fc.constant(DEFAULT_PULKOVO_SHIFT),
  });
  fc.assert(
    fc.property(places, systems, (place, system) => {
      expect(apartM(fromGrid(toGrid(place, system), system), place)).toBeLessThan(0.001);
    }),
    { numRuns: 3000 },
  );
});
