import { accuracyLabel, fixAgeLabel, fixDoubts } from './fix';

const fix = { lat: -30.75, lon: 121.47, elevM: null, accuracyM: 4, timeMs: 0 };

test.each([
  [10, 0, []],
  [10.1, 0, ['inaccurate']],
  [4, 30_000, []],
  [4, 30_001, ['stale']],
  [25, 60_000, ['inaccurate', 'stale']],
])('against 10 m, a fix of %s m that is %s ms old is doubted as %j', (accuracyM, nowMs, doubts) => {
  expect(fixDoubts({ ...fix, accuracyM }, 10, nowMs)).toEqual(doubts);
});

test("the threshold is the user's", () => {
  expect(fixDoubts(fix, 3, 0)).toEqual(['inaccurate']);
});

test('accuracy never reads better than it is', () => {
  expect(accuracyLabel(10.1, 'm')).toBe('±10.1 m');
  expect(accuracyLabel(10.04, 'm')).toBe('±10.1 m');
  expect(accuracyLabel(3.048, 'ft')).toBe('±10.0 ft');
});

test('an age is in seconds, then minutes', () => {
  expect([fixAgeLabel(fix, 30_200), fixAgeLabel(fix, 200_000)]).toEqual(['31 s', '3 min']);
});
