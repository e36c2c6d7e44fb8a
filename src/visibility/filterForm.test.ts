import fc from 'fast-check';

import { filterTexts, readFilter } from './filterForm';

describe('typed filters', () => {
  test.each([
    ['text', ['  quartz vein '], 'm', 'quartz vein'],
    ['withinM', ['100'], 'ft', 30.48],
    ['maxAccuracyM', ['2,5'], 'm', 2.5],
    ['withinM', [' '], 'm', undefined],
    ['anyRunBelowPct', ['0'], 'ft', 0],
    ['weightedRqdPct', ['', '50'], 'ft', { min: null, max: 50 }],
    ['totalDepthM', ['9', '110'], 'ft', { min: 2.7432, max: 33.528 }],
    ['days', ['2024-02-29', ''], 'm', { min: '2024-02-29', max: null }],
  ] as const)('%s reads %j in %s', (key, texts, unit, setting) => {
    expect(readFilter(key, texts, unit).patch).toStrictEqual({ [key]: setting });
  });

  test.each([
    ['withinM', ['-5'], ['Type a number, 0 or more']],
    ['withinM', ['far'], ['Type a number, 0 or more']],
    ['withinM', ['9'.repeat(400)], ['Type a number, 0 or more']],
    ['withinM', ['1,000'], ['Type 1000 or use a point']],
    ['anyRunBelowPct', ['100.1'], ['Type 0 to 100']],
    ['weightedRqdPct', ['x', '50'], ['Type 0 to 100', undefined]],
    ['totalDepthM', ['100', '20'], [undefined, 'Type 100 or more']],
    ['days', ['2026-02-29', ''], ['No such day. Type year, month, day', undefined]],
    ['days', ['', '2026-3'], [undefined, 'Type year, month, day: 2026-03-09']],
    ['days', ['2026-03-09', '2026-03-08'], [undefined, 'Type 2026-03-09 or later']],
  ] as const)('%s refuses bad input on its field (%#)', (key, texts, errors) => {
    expect(readFilter(key, texts, 'm')).toEqual({ patch: null, errors });
  });

  test('a length comes back as it was typed, in either unit', () => {
    const typed = fc.nat(5_000_000).map((thousandths) => String(thousandths / 1000));
    fc.assert(
      fc.property(typed, fc.constantFrom('m', 'ft'), (text, unit) => {
        const { patch } = readFilter('totalDepthM', ['', text], unit);
        expect(filterTexts('totalDepthM', patch!, unit)).toEqual(['', text]);
      }),
      { seed: 3 },
    );
  });
});

test('a fracture frequency is typed per foot and kept per metre', () => {
  const { patch } = readFilter('anyRunAbovePerM', ['3.048'], 'ft');
  expect(patch.anyRunAbovePerM).toBeCloseTo(10, 9);
  expect(filterTexts('anyRunAbovePerM', patch, 'ft')).toEqual(['3.048']);
});
