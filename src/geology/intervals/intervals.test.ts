import fc from 'fast-check';

import { intervalFaults } from './intervals';

const intervals = fc.array(
  fc
    .tuple(fc.nat(60), fc.integer({ min: 1, max: 15 }))
    .map(([fromM, lengthM]) => ({ fromM, toM: fromM + lengthM })),
  { minLength: 1, maxLength: 8 },
);

test('an interval is flagged exactly when it overlaps another, and the flag names one that it overlaps', () => {
  fc.assert(
    fc.property(intervals, (all) => {
      const faults = intervalFaults(all, null);
      for (const one of all) {
        const overlapping = all.filter(
          (other) => other !== one && other.fromM < one.toM && one.fromM < other.toM,
        );
        const named = (faults.get(one) ?? [])
          .filter(({ code }) => code === 'overlap')
          .map(({ other }) => other);
        expect(named.length > 0).toBe(overlapping.length > 0);
        expect(overlapping).toEqual(expect.arrayContaining(named));
      }
    }),
  );
});

test('gaps are the ground between the first and last interval that none covers', () => {
  const metresOf = ({ fromM, toM }) => Array.from({ length: toM - fromM }, (_, step) => fromM + step);
  fc.assert(
    fc.property(intervals, (all) => {
      const covered = all.flatMap(metresOf);
      const bare = metresOf({ fromM: Math.min(...covered), toM: Math.max(...covered) }).filter(
        (m) => !covered.includes(m),
      );
      const gaps = [...intervalFaults(all, null).values()].flat().filter(({ code }) => code === 'gap');
      expect(gaps.flatMap(({ gap }) => metresOf(gap)).sort((a, b) => a - b)).toEqual(bare);
    }),
  );
});

test('float noise makes neither a gap nor an overlap', () => {
  expect(
    intervalFaults(
      [
        { fromM: 0, toM: 0.1 + 0.2 },
        { fromM: 0.3, toM: 1.0999999 },
        { fromM: 1.1, toM: 2.0000001 },
      ],
      2,
    ).size,
  ).toBe(0);
});
