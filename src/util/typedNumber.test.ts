import fc from 'fast-check';

import { numberText, parseTypedNumber } from './typedNumber';

test.each([
  ['2,7', 2.7],
  ['2.7', 2.7],
  [' 2.7 ', 2.7],
  ['.5', 0.5],
  ['3.', 3],
  ['-60', -60],
  ['−60', -60],
  ['0', 0],
  ['-0', 0],
])('"%s" is %d', (text, value) => expect(parseTypedNumber(text)).toBe(value));

test.each(['2.7x', '2,7,1', '1,234.5', '1e3', '0x10', 'Infinity', '-', '.', '2 7'])(
  '"%s" is not a number',
  (text) => expect(parseTypedNumber(text)).toBeNaN(),
);

test('blank is not zero', () => {
  expect(parseTypedNumber('  ')).toBeNull();
  expect(numberText(null)).toBe('');
  expect(numberText(0)).toBe('0');
});

test('a number reads back from its text, with a point or a comma', () => {
  fc.assert(
    fc.property(fc.integer({ min: -1e9, max: 1e9 }), (thousandths) => {
      const value = thousandths / 1000;
      expect(parseTypedNumber(numberText(value))).toBe(value);
      expect(parseTypedNumber(numberText(value).replace('.', ','))).toBe(value);
    }),
  );
});
