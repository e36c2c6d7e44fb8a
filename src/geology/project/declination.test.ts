import { BLANK_PROJECT } from '@/records/kinds/project';
import { readForm } from '@/util/formRules';
import { referenceRows, testWithReference } from '@test/support/reference';

import { declinationRules, modelField } from './declination';

testWithReference("the model gives NOAA's test values", () => {
  const rows = referenceRows('declination.csv');
  expect(rows).toHaveLength(50);
  for (const row of rows) {
    const field = modelField(
      { lat: +row.lat, lon: +row.lon, elevM: +row.height_km * 1000 },
      +row.decimal_year,
    );
    expect(Math.abs(field.declinationDeg - +row.declination_deg)).toBeLessThan(0.011);
    expect(field.strengthMicrotesla).toBeCloseTo(+row.total_nt / 1000, 2);
  }
});

test('the model says when it is out of date', () => {
  jest.spyOn(console, 'warn').mockImplementation();
  expect([2029.9, 2030].map((year) => modelField({ lat: 0, lon: 0 }, year).outOfDate)).toEqual([false, true]);
});

test('west is negative, blank is not zero, and a side is never assumed', () => {
  const read = (sizeDeg, side) =>
    readForm(declinationRules(BLANK_PROJECT), BLANK_PROJECT, { sizeDeg, side }, 'm');
  expect(read('10,5', 'west').fields.declinationDeg).toBe(-10.5);
  expect(read('', null).fields.declinationDeg).toBeNull();
  expect(read('3', null).errors).toHaveProperty('side');
});
