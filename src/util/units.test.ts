import fc from 'fast-check';

import { lengthLabel, lengthText, toMetres, wholeMm } from './units';

test('a foot is 0.3048 m, stored without float noise', () => {
  expect([1, 100, 110].map((feet) => toMetres(feet, 'ft'))).toEqual([0.3048, 30.48, 33.528]);
});

test('lengths are compared in whole millimetres', () => {
  expect([wholeMm(4.1 - 1.1), wholeMm(33.3 - 30.3)]).toEqual([3000, 3000]);
});

test('a length shows two decimals, or three where the third is measured', () => {
  expect([2.7, 2.705, 0].map((lengthM) => lengthText(lengthM, 'm'))).toEqual(['2.70', '2.705', '0.00']);
  expect(lengthLabel(33.528, 'ft')).toBe('110.00 ft');
});

test('a blank is an empty field, and a dash in a label', () => {
  expect([lengthText(null, 'm'), lengthLabel(null, 'm')]).toEqual(['', '–']);
});

test('what is typed in either unit is shown again as typed', () => {
  fc.assert(
    fc.property(fc.nat(1e6), fc.constantFrom('m', 'ft'), (hundredths, unit) => {
      expect(lengthText(toMetres(hundredths / 100, unit), unit)).toBe((hundredths / 100).toFixed(2));
    }),
  );
});
