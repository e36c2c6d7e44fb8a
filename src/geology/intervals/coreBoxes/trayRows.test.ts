import { readForm } from '@/util/formRules';
import { coreBoxRules, nextCoreBox } from './coreBoxForm';
import { trayRows } from './trayRows';

const first = { holeId: 'h', number: 1, fromM: 12, toM: 16, rows: 4 };

function read(typed) {
  const rules = coreBoxRules('h', [first], 30, 'm');
  const start = nextCoreBox('h', [first], null);
  return readForm(rules, start, { ...rules.toValues(start), ...typed }, 'm');
}

test('12-16 m in 4 rows start at 12, 13, 14 and 15', () => {
  expect(trayRows(first).map(({ fromM }) => fromM)).toEqual([12, 13, 14, 15]);
});

test.each([{ rows: 0 }, { rows: 1e9 }, { toM: 12 }])('a merged box with %j has no ticks', (fault) => {
  expect(trayRows({ ...first, ...fault })).toEqual([]);
});

test('a half-filled last row takes half a row’s depth', () => {
  const rows = trayRows({ fromM: 12, toM: 14.5, rows: 3 }, 50);
  expect(rows.flatMap(({ fromM, toM }) => [fromM, toM])).toEqual([12, 13, 13, 14, 14, 14.5]);
});

test('the next box follows the last', () => {
  expect(read({})).toEqual({ fields: { ...first, number: 2, fromM: 16, toM: 20 }, errors: {}, warnings: {} });
});

test.each([
  ['number', '1'],
  ['from', '15.99'],
  ['to', '31'],
  ['rows', '2.5'],
])('%s %s is blocked', (key, text) => {
  expect(Object.keys(read({ [key]: text }).errors)).toEqual([key]);
});

test('a gap only warns', () => {
  expect(read({ from: '16.2' })).toMatchObject({
    errors: {},
    warnings: { from: expect.stringContaining('0.20') },
  });
});
