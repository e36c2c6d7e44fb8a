import fc from 'fast-check';
import { readForm } from '@/util/formRules';
import { givenRun, measuredRun } from '@test/support/runs';

import { piecesNote } from './pieces';
import { runPercentages } from './recovery';
import { blocksSaving, runFlags } from './runFlags';
import { blankRun, runRules } from './runForm';

function typing(typed, { start = blankRun('hole'), otherRuns = [], totalDepthM = null, unit = 'm' } = {}) {
  const rules = runRules({ holeId: 'hole', totalDepthM, otherRuns, unit });
  const reading = readForm(rules, start, { ...rules.toValues(start), ...typed }, unit);
  return { ...reading, shown: Object.values(runPercentages(reading.fields)) };
}
const at10 = { from: '10', to: '13' };

test.each([
  ['m', { ...at10, recovered: '2.7', solid: '2,4', pieces: '1.8' }],
  ['ft', { from: '100', to: '110', recovered: '9', solid: '8', pieces: '6' }],
])('a run typed in %s gives TCR 90, SCR 80 and RQD 60', (unit, typed) => {
  const { shown, errors, warnings } = typing(typed, { unit });
  expect([shown, errors, warnings]).toEqual([[90, 80, 60], {}, {}]);
});

describe.each([
  ['1.1', '4.1'],
  ['30.3', '33.3'],
  ['10', '13'],
])('the run %s-%s', (from, to) => {
  test('saves 3.00 recovered with no warning', () => {
    const { shown, errors, warnings } = typing({ from, to, recovered: '3.00' });
    expect([shown[0], errors, warnings]).toEqual([100, {}, {}]);
  });
  test('saves 3.05, shows 100 and warns with 101.7', () => {
    const { shown, errors, warnings } = typing({ from, to, recovered: '3.05' });
    expect([shown[0], errors, warnings]).toEqual([100, {}, { recovered: expect.stringContaining('101.7') }]);
  });
  test('blocks 3.06, and says where the excess belongs', () => {
    expect(typing({ from, to, recovered: '3.06' }).errors.recovered).toMatch(
      /excess to the run it was drilled in/,
    );
  });
});

test('full recovery of up to 10 never warns, at any depth in either unit', () => {
  fc.assert(
    fc.property(
      fc.nat(300_000),
      fc.integer({ min: 1, max: 1000 }),
      fc.constantFrom('m', 'ft'),
      (top, length, unit) => {
        const [from, to, recovered] = [top, top + length, length].map((hundredths) =>
          String(hundredths / 100),
        );
        const { shown, errors, warnings } = typing({ from, to, recovered }, { unit });
        expect([shown[0], errors, warnings]).toEqual([100, {}, {}]);
      },
    ),
  );
});

test('blank lengths are not measured, and zeros are total core loss', () => {
  expect([typing(at10).shown, typing(at10).errors]).toEqual([[null, null, null], {}]);
  const lost = typing({ ...at10, recovered: '0', solid: '0', pieces: '0' });
  expect([lost.shown, lost.errors, lost.warnings]).toEqual([[0, 0, 0], {}, {}]);
});

test.each([
  [{ to: '10' }, 'to'],
  [{ to: '9' }, 'to'],
  [{ from: '' }, 'from'],
  [{ from: '-1' }, 'from'],
  [{ recovered: '2.7x' }, 'recovered'],
  [{ recovered: '-1' }, 'recovered'],
  [{ solid: '2,7,1' }, 'solid'],
  [{ solid: '3.2' }, 'solid'],
  [{ pieces: '1+-0.2' }, 'pieces'],
  [{ pieces: '1+x' }, 'pieces'],
  [{ recovered: '2', solid: '2.001' }, 'solid'],
  [{ recovered: '2', pieces: '2.001' }, 'pieces'],
])('%j is blocked at %s', (typed, field) =>
  expect(Object.keys(typing({ ...at10, ...typed }).errors)).toEqual([field]),
);

test('pieces over solid only warns', () => {
  const { errors, warnings } = typing({ ...at10, recovered: '2.7', solid: '1.5', pieces: '1.8' });
  expect([errors, Object.keys(warnings)]).toEqual([{}, ['pieces']]);
});

describe('a sum of pieces', () => {
  test('leaves out terms under 0.10 m, and says so', () => {
    expect(typing({ from: '0', to: '1', pieces: '0.10+0.09+0.45' }).shown[2]).toBe(55);
    expect(piecesNote('0.10+0.09+0.45', 'm')).toBe('Sum 0.55 m. Under 0.10 m, not counted: 0.09');
  });
  test('keeps the 0.10 m limit in feet', () => {
    expect(typing({ from: '0', to: '10', pieces: '0.3+0.5+2' }, { unit: 'ft' }).shown[2]).toBe(25);
  });
  test('can end in a plus', () => expect(typing({ ...at10, pieces: '0,6 + 0,9+' }).shown[2]).toBe(50));
  test('is kept piece by piece, until a total replaces it', () => {
    const start = typing({ ...at10, pieces: '0.10+0.09+0.45+0,3' }).fields;
    expect([start.pieceLengthsM, start.piecesM]).toEqual([[0.1, 0.09, 0.45, 0.3], 0.85]);
    expect(piecesNote('0.1+0.45+0.3', 'm')).toBe('Sum 0.85 m: 0.10 + 0.45 + 0.30');
    expect(typing({ pieces: '0.85' }, { start }).fields).toEqual({ ...start, pieceLengthsM: null });
  });
  test('needs no note for a plain total', () => expect(piecesNote('1.8', 'm')).toBeUndefined());
});

test('a run that is opened and saved, in either unit, does not change', () => {
  const term = fc.nat(900).map((mm) => String(mm / 1000));
  const unit = fc.constantFrom('m', 'ft');
  fc.assert(
    fc.property(fc.array(term), fc.constantFrom('', '+'), unit, unit, (terms, end, typedIn, openedIn) => {
      const typed = { ...at10, fractures: '7', pieces: terms.join('+') + end };
      const start = typing(typed, { unit: typedIn }).fields;
      expect(typing({}, { start, unit: openedIn }).fields).toEqual(start);
    }),
  );
});

test('a fracture count is whole, and blank is not zero', () => {
  const counts = ['7', '0', ''].map((fractures) => typing({ ...at10, fractures }).fields.fractureCount);
  expect(counts).toEqual([7, 0, null]);
  expect(typing({ ...at10, fractures: '2.5' }).errors).toEqual({ fractures: 'Type a whole number' });
});

test('381 for 318 warns, and still saves', () => {
  const { errors, warnings } = typing({ from: '315', to: '381' });
  expect([errors, warnings]).toEqual([{}, { to: 'Unusually long: 66.00 m' }]);
});

describe('after the run 10-13', () => {
  const otherRuns = [measuredRun(10, 13)];
  test('13-16 is fine', () => {
    const { errors, warnings } = typing({ from: '13', to: '16' }, { otherRuns });
    expect([errors, warnings]).toEqual([{}, {}]);
  });
  test.each([
    ['12.99', '16', 'from'],
    ['7', '10.01', 'to'],
    ['10', '13', 'from'],
    ['9', '14', 'to'],
  ])('%s-%s is blocked at %s, naming the other run', (from, to, field) => {
    expect(typing({ from, to }, { otherRuns }).errors).toEqual({
      [field]: expect.stringContaining('10.00–13.00 m'),
    });
  });
  test('13.2-16 saves, and flags a gap of 0.20', () => {
    const { errors, warnings } = typing({ from: '13.2', to: '16' }, { otherRuns });
    expect([errors, warnings]).toEqual([{}, { from: expect.stringContaining('gap of 0.20 m') }]);
  });
});

test('a run may reach total depth, and not pass it', () => {
  expect(typing(at10, { totalDepthM: 13 }).errors).toEqual({});
  expect(typing(at10, { totalDepthM: 12.99 }).errors.to).toMatch(/total depth of 12.99 m/);
});

describe('a run imported with percentages only', () => {
  const start = givenRun(10, 13, 87, 70, 11.25);
  test('keeps them through an edit, and gains no lengths', () => {
    expect(typing({ to: '12.5' }, { start }).fields).toEqual({ ...start, toM: 12.5 });
  });
  test('uses a length once one is typed', () =>
    expect(typing({ recovered: '2.7' }, { start }).shown).toEqual([90, 70, 11.25]));
  test('can be corrected where it is impossible', () => {
    const impossible = givenRun(17.1, 20.1, 3, 70, 0);
    expect(Object.keys(typing({}, { start: impossible }).errors)).toEqual(['givenScr']);
    expect(typing({ givenTcr: '93' }, { start: impossible }).errors).toEqual({});
  });
});

test('the form blocks exactly the runs that the log would flag as faulty', () => {
  const tenths = (max) => fc.nat(max).map((n) => n / 10);
  const length = fc.option(tenths(40));
  const run = fc
    .tuple(tenths(200), tenths(40), length, length, length)
    .map(([fromM, lengthM, ...lengths]) => measuredRun(fromM, fromM + lengthM, ...lengths));
  fc.assert(
    fc.property(
      run,
      fc.array(run, { maxLength: 3 }),
      fc.option(tenths(300)),
      (start, otherRuns, totalDepthM) => {
        const flags = runFlags([start, ...otherRuns], { totalDepthM }).get(start) ?? [];
        expect(Object.keys(typing({}, { start, otherRuns, totalDepthM }).errors).length > 0).toBe(
          flags.some(blocksSaving),
        );
      },
    ),
  );
});
