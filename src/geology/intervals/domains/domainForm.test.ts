import fc from 'fast-check';
import { readForm } from '@/util/formRules';
import { givenRun } from '@test/support/runs';

import { blankDomain, domainAfter, domainRules, nextDomain } from './domainForm';
import { domainRqd } from './domainRqd';

function typing(typed, { start = blankDomain('hole'), unit = 'm' } = {}) {
  const rules = domainRules({ holeId: 'hole', totalDepthM: 40, others: [{ fromM: 10, toM: 13 }], unit });
  return readForm(rules, start, { ...rules.toValues(start), ...typed }, unit);
}
const RUNS = [givenRun(0, 3, null, null, 100), givenRun(3, 3.5, null, null, 0), givenRun(3.5, 6)];

test.each([
  ['13', '16', {}, {}],
  ['12.99', '16', { from: expect.stringContaining('domain 10.00–13.00 m') }, {}],
  ['13,2', '16', {}, { from: expect.stringContaining('gap of 0.20 m') }],
  ['16', '16', { to: expect.stringContaining('deeper') }, {}],
  ['13', '40.01', { to: expect.stringContaining('total depth') }, {}],
])('after 10-13, a domain of %s-%s', (from, to, errors, warnings) => {
  const reading = typing({ from, to });
  expect([reading.errors, reading.warnings]).toEqual([errors, warnings]);
});

test('counts are whole, a blank count is not zero, and a typed RQD is 0 to 100', () => {
  const at = { from: '13', to: '16' };
  expect(typing({ ...at, fractures0To30: '0', fractures60To90: '7' }).fields).toMatchObject({
    fractures0To30: 0,
    fractures30To60: null,
    fractures60To90: 7,
  });
  const { errors } = typing({ ...at, fractures0To30: '1.5', fractures30To60: '-1', rqd: '101' });
  expect(Object.keys(errors)).toEqual(['fractures0To30', 'fractures30To60', 'rqd']);
});

test('feet are stored as metres, and an untouched depth is not rewritten', () => {
  const { fields } = typing({ to: '110' }, { start: blankDomain('hole', 13, 16), unit: 'ft' });
  // 13 m shows as 42.65 ft, so the domain is 67.35 ft long.
  expect([fields.fromM, fields.toM]).toEqual([13, 33.52828]);
});

test('RQD is weighted by length, shares straddling runs, and leaves out blanks', () => {
  const rqd = (fromM, toM) => domainRqd(blankDomain('hole', fromM, toM), RUNS).rqdPct;
  expect(rqd(0, 3.5)).toBeCloseTo(85.7, 1);
  expect([rqd(2.5, 3.5), rqd(2.5, 6), rqd(4, 9)]).toEqual([50, 50, null]);
});

test('a typed RQD overrides the runs and is marked, even if it is 0', () => {
  expect(domainRqd({ fromM: 0, toM: 3, typedRqdPct: 0 }, RUNS)).toEqual({ rqdPct: 0, typed: true });
  expect(domainRqd({ fromM: 0, toM: 3, typedRqdPct: null }, RUNS)).toEqual({ rqdPct: 100, typed: false });
});

test('however runs are split into two domains, the metres of sound core add up', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: 0, max: 100 }), { minLength: 1 }), fc.nat(), (rqds, cut) => {
      const runs = rqds.map((rqd, place) => givenRun(place * 3, place * 3 + 3, null, null, rqd));
      const endM = runs.length * 3;
      const cutM = (1 + (cut % (endM * 100 - 1))) / 100;
      const sound = (fromM, toM) => domainRqd(blankDomain('hole', fromM, toM), runs).rqdPct * (toM - fromM);
      expect(sound(0, cutM) + sound(cutM, endM)).toBeCloseTo(3 * rqds.reduce((a, b) => a + b), 2);
    }),
  );
});

test('a new domain starts at the top of the core, and then where the last one ends', () => {
  const runs = [{ fromM: 6, toM: 9 }];
  expect(nextDomain('hole', [], runs).fromM).toBe(6);
  expect(nextDomain('hole', [{ fromM: 6, toM: 8 }], runs)).toMatchObject({ fromM: 8, toM: NaN });
});

test('codes carry down to the next domain, and what was counted or written does not', () => {
  const codes = {
    lithology: 'BAS',
    alteration: 'SER',
    extraAlteration: ['CHL'],
    mineralization: 'PY',
    strength: 'R4',
  };
  const saved = typing({
    from: '13',
    to: '16',
    ...codes,
    description: 'Pillowed',
    fractures0To30: '4',
    rqd: '50',
  });
  expect(domainAfter(saved.fields)).toEqual({ ...blankDomain('hole', 16), ...codes });
});
