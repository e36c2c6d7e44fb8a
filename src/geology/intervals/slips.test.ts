import fc from 'fast-check';

import { longSlip, noRunSlip } from './slips';

const span = (fromM, toM) => ({ fromM, toM });

test.each([
  [span(315, 381), [span(312, 315)], 'Unusually long: 66.00 m'],
  [span(0, 10), [], undefined],
  [span(0, 10.01), [], 'Unusually long: 10.01 m'],
  [span(1.1, 4.4), [span(0, 1.1)], undefined],
  [span(1.1, 4.41), [span(0, 1.1)], '3.31 m long. The longest above is 1.10 m'],
  [span(4, 8), [span(0, 3), span(3, 4)], undefined],
  [span(0, 4), [span(4, 5)], undefined],
])('%j among %j: %s', (interval, others, slip) => expect(longSlip(interval, others, 'm')).toBe(slip));

test.each([
  [10, undefined],
  [13, undefined],
  [20, undefined],
  [54, 'Below the last run, which ends at 20.00 m'],
  [9.9, 'Above the first run, which starts at 10.00 m'],
  [16.5, 'No run at 16.00–17.00 m'],
  [span(10, 16), undefined],
  [span(15, 18), 'No run at 16.00–17.00 m'],
  [span(19, 21), 'Below the last run, which ends at 20.00 m'],
])('%j with runs at 10-16 and 17-20: %s', (place, slip) => {
  expect(noRunSlip(place, [span(17, 20), span(10, 13), span(13, 16)], 'm')).toBe(slip);
});

test('a depth warns exactly where a hole has runs and none of them holds it', () => {
  const run = fc
    .tuple(fc.nat(40), fc.integer({ min: 1, max: 6 }))
    .map(([top, length]) => span(top, top + length));
  fc.assert(
    fc.property(fc.array(run), fc.nat(100), (runs, halves) => {
      const depthM = halves / 2;
      const held = runs.length === 0 || runs.some(({ fromM, toM }) => fromM <= depthM && depthM <= toM);
      expect(noRunSlip(depthM, runs, 'm') === undefined).toBe(held);
    }),
  );
});
