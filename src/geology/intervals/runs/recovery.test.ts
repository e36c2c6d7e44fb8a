import fc from 'fast-check';
import { givenRun, measuredRun } from '@test/support/runs';

import { percentLabel, rqdClassOf, weightedPercentages } from './recovery';

test.each([
  [0, 'veryPoor'],
  [24.9, 'veryPoor'],
  [25, 'poor'],
  [49.9, 'poor'],
  [50, 'fair'],
  [74.9, 'fair'],
  [75, 'good'],
  [89.9, 'good'],
  [90, 'excellent'],
  [100, 'excellent'],
])('RQD %d is %s', (rqdPct, rqdClass) => expect(rqdClassOf(rqdPct)).toBe(rqdClass));

test('the class agrees with the figure shown', () => {
  expect([percentLabel(74.97), rqdClassOf(74.97)]).toEqual(['75', 'good']);
});

test('a blank shows as a dash', () => expect(percentLabel(null)).toBe('–'));

test('RQD is weighted by length', () => {
  expect(weightedPercentages([measuredRun(0, 3, 3, 3, 3), givenRun(3, 3.5, 100, 0, 0)]).rqdPct).toBeCloseTo(
    85.7,
    1,
  );
});

test('blanks stay out of the mean, and over-recovery counts as 100', () => {
  expect(weightedPercentages([measuredRun(0, 3, 3.05, null, 1.8), measuredRun(3, 6, 1.5)])).toEqual({
    tcrPct: 75,
    scrPct: null,
    rqdPct: 60,
  });
});

test('runs that straddle a range are shared pro rata', () => {
  const runs = [givenRun(0, 3, 100, 100, 100), givenRun(3, 6, 100, 40, 20)];
  expect(weightedPercentages(runs, { fromM: 2, toM: 6 }).rqdPct).toBe(40);
  expect(weightedPercentages(runs, { fromM: 6, toM: 9 }).rqdPct).toBeNull();
});

test('cutting a run in two changes no mean', () => {
  const [cm, pct] = [fc.integer({ min: 1, max: 300 }), fc.nat(100)];
  fc.assert(
    fc.property(cm, cm, pct, pct, (upperCm, lowerCm, rqd, otherRqd) => {
      const [cutM, toM] = [3 + upperCm / 100, 3 + (upperCm + lowerCm) / 100];
      const [other, whole, upper, lower] = [
        [0, 3, otherRqd],
        [3, toM, rqd],
        [3, cutM, rqd],
        [cutM, toM, rqd],
      ].map(([from, to, given]) => givenRun(from, to, 100, 100, given));
      expect(weightedPercentages([other, upper, lower]).rqdPct).toBeCloseTo(
        weightedPercentages([other, whole]).rqdPct,
        4,
      );
    }),
  );
});
