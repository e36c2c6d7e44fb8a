import fc from 'fast-check';

import { readForm } from '@/util/formRules';
import { fixtureTable } from '@test/support/fixtureTable';
import { inclinedHole, structureWith } from '@test/support/structures';

import { HolePath } from '../holes/holePath';
import { PLANE_MODES, switchedTo } from './angleModes';
import { planeLabel, planeOf } from './orientation';
import { offPlaneDeg, poleOf, projectLine } from './stereonet';
import { planeCaveat } from './structureChecks';
import { readingValues, structureRules, typeValues, valuesAtDepth } from './structureForm';
import { structureDetails, structureTitle } from './structureSummary';

/** Opens a structure, makes each edit in turn, and saves. An edit is a mode to switch to, or typed values. */
function save(
  start,
  edits,
  { notation = 'dipDirection', hole = start.holeId ? inclinedHole() : undefined } = {},
) {
  const parent = { pointId: start.pointId, holeId: start.holeId };
  const runs = [{ fromM: 0, toM: 60 }];
  const rules = structureRules({
    parent,
    hole,
    surveyedHole: hole,
    runs,
    unit: 'm',
    notation,
    usualMode: 'dip',
  });
  let values = rules.toValues(start);
  for (const edit of edits) {
    const { depthM } = readForm(rules, start, values, 'm').fields;
    const patch = typeof edit === 'string' ? switchedTo(edit, values, { hole, depthM }) : edit;
    values = { ...values, ...(typeof patch === 'function' ? patch(values) : patch) };
  }
  const reading = readForm(rules, start, values, 'm');
  return { ...reading, values, question: rules.question(reading.fields, values)?.title };
}

const onPoint = structureWith({});
const inHole = (fields) => structureWith({ holeId: 'hole', depthM: 10, ...fields });
const BY_STRIKE = { notation: 'strike' };

test('a strike of 030/35 is stored as 120/35, and shown with the side that it dips to', () => {
  const { fields } = save(onPoint, [{ strikeDeg: '030', dipDeg: '35' }], BY_STRIKE);
  expect(fields).toMatchObject({ dipDirDeg: 120, dipDeg: 35 });
  expect(structureTitle(fields, undefined, 'strike')).toBe('Joint 030/35 SE');
  expect(planeLabel({ dipDirDeg: 0, dipDeg: 5 }, 'strike')).toBe('270/05 N');
});

test('typed by strike, every plane of stereonet.csv has its pole in place', () => {
  for (const row of fixtureTable('stereonet.csv')) {
    // By the right-hand rule, the pole trends 90 degrees anticlockwise of the strike.
    const typed = { strikeDeg: ((row.pole_trend + 90) % 360).toFixed(1), dipDeg: String(row.dip) };
    const place = projectLine('schmidt', poleOf(planeOf(save(onPoint, [typed], BY_STRIKE).fields)));
    expect([place.x, place.y]).toEqual([expect.closeTo(row.schmidt_x, 5), expect.closeTo(row.schmidt_y, 5)]);
  }
});

test('a draft means the same under the other notation', () => {
  const typed = {
    dipDirection: { dipDirDeg: '120', dipDeg: '35' },
    strike: { strikeDeg: '30', dipDeg: '35' },
  };
  for (const [notation, other] of [
    ['strike', 'dipDirection'],
    ['dipDirection', 'strike'],
  ]) {
    const draft = save(onPoint, [typed[notation]], { notation }).values;
    expect(save(onPoint, [draft], { notation: other }).fields).toMatchObject({ dipDirDeg: 120, dipDeg: 35 });
  }
});

test('a compass reading fills in a strike, and stays a compass reading', () => {
  const reading = { dipDirDeg: 45.3, dipDeg: 20, compass: { magneticDipDirDeg: 35.3, declinationDeg: 10 } };
  const { values, fields } = save(onPoint, [readingValues(reading, 'strike')], BY_STRIKE);
  expect(values.strikeDeg).toBe('315.3');
  expect(fields).toMatchObject(reading);
});

test.each([
  [{ dipDirDeg: '1200', dipDeg: '45' }, 'dipDirDeg'],
  [{ mode: 'strike', strikeDeg: '385', dipDeg: '45' }, 'strikeDeg'],
  [{ trendDeg: '400', plungeDeg: '45' }, 'trendDeg'],
  [{ trendDeg: '300', plungeDeg: '91' }, 'plungeDeg'],
  [{ trendDeg: '300' }, 'plungeDeg'],
  [{ plungeDeg: '45' }, 'trendDeg'],
  [{ dipDeg: '0', widthMm: '-1' }, 'widthMm'],
])('%j is an error on %s', (typed, key) => {
  expect(Object.keys(save(onPoint, [typed]).errors)).toEqual([key]);
});

test('a change of mode carries the plane over, both ways', () => {
  expect(save(inHole({ alphaDeg: 45, betaDeg: 270, notes: 'Open' }), ['dip'])).toMatchObject({
    fields: { dipDirDeg: 206.6, dipDeg: 52.2, alphaDeg: null, betaDeg: null, notes: 'Open' },
    question: undefined,
  });
  const retyped = save(inHole({ alphaDeg: 30, betaDeg: 250 }), [
    'dip',
    { dipDirDeg: '270', dipDeg: '75' },
    'core',
  ]);
  expect(retyped.fields).toMatchObject({ alphaDeg: 45, betaDeg: 0, dipDeg: null });
});

test('angles that cannot be carried over are asked about', () => {
  expect(save(inHole({ alphaDeg: 30, notes: 'Open' }), ['dip']).question).toBe('Save without alpha 30?');
  const vertical = { hole: inclinedHole({ dipDeg: -90 }) };
  expect(save(inHole({ dipDirDeg: 120, dipDeg: 45 }), ['core', { alphaDeg: '45' }], vertical).question).toBe(
    'Save without dip direction 120 and dip 45?',
  );
  expect(save(inHole({ alphaDeg: 30 }), ['dip', 'core']).question).toBeUndefined();
});

describe('in a curved hole', () => {
  const collar = inclinedHole({ totalDepthM: 300 });
  const survey = [
    { depthM: 150, azimuthDeg: 96, dipDeg: -54 },
    { depthM: 300, azimuthDeg: 102, dipDeg: -48 },
  ];
  const hole = { ...collar, path: new HolePath(collar, survey) };
  const depth = (text) => (values) => valuesAtDepth(text, values, { surveyedHole: hole, unit: 'm' });
  const cored = (depthM) => inHole({ depthM, alphaDeg: 45, betaDeg: 90 });

  test.each([null, 22.5])(
    'a plane carried over at depth %s follows the depth that is typed next',
    (depthM) => {
      const saved = (...edits) => save(cored(depthM), ['dip', depth(''), depth('225'), ...edits], { hole });
      expect(saved()).toMatchObject({ fields: { dipDirDeg: 337, dipDeg: 56.6 }, question: undefined });
      expect(saved('core').fields).toMatchObject({ depthM: 225, alphaDeg: 45, betaDeg: 90 });
    },
  );

  test('a plane that was typed over stays as typed at another depth', () => {
    const edits = ['dip', { dipDirDeg: '120', dipDeg: '35' }, depth('225')];
    expect(save(cored(22.5), edits, { hole }).fields).toMatchObject({ dipDirDeg: 120, dipDeg: 35 });
  });

  test('alpha and beta give no plane until there is a depth', () => {
    expect(planeOf(cored(null), hole)).toBeNull();
    expect(planeCaveat(cored(null), hole)).toBe('Unoriented until it has a depth');
  });
});

test('a look at the other mode leaves nothing behind to ask about', () => {
  const edits = ['dip', 'core', { betaDeg: '' }];
  expect(save(inHole({ alphaDeg: 30, betaDeg: 250 }), edits).question).toBeUndefined();
});

const angle = (most) => fc.integer({ min: 0, max: most * 1e4 }).map((parts) => parts / 1e4);
const holes = fc
  .record({
    azimuthDeg: angle(360),
    dipDeg: angle(170).map((deg) => deg - 85),
    coreLine: fc.constantFrom('bottom', 'top'),
  })
  .map(inclinedHole);

test('in any hole, a plane is the same as alpha and beta, to their tenth of a degree', () => {
  fc.assert(
    fc.property(holes, angle(360), angle(90), (hole, dipDirDeg, dipDeg) => {
      const { fields } = save(inHole({ dipDirDeg, dipDeg }), ['core'], { hole });
      expect(fields.dipDeg).toBeNull();
      expect(offPlaneDeg(poleOf({ dipDirDeg, dipDeg }), planeOf(fields, hole))).toBeGreaterThan(89.8);
    }),
  );
});

test('switching mode or type and back, any number of times, changes nothing', () => {
  const angles = fc.oneof(
    fc.record({ alphaDeg: angle(90), betaDeg: fc.option(angle(360)) }),
    fc.record({ dipDeg: angle(90), dipDirDeg: fc.option(angle(360)) }),
  );
  const retype = (type) => (values) => typeValues(type, values);
  fc.assert(
    fc.property(holes, angles, fc.constantFrom('dipDirection', 'strike'), (hole, measured, notation) => {
      const start = inHole({
        ...measured,
        type: 'vein',
        veinThicknessCm: 2,
        trendDeg: 10.25,
        plungeDeg: 5,
        infill: 'QZ',
      });
      const modes =
        'alphaDeg' in measured ? [PLANE_MODES[notation], 'core'] : ['core', PLANE_MODES[notation]];
      const saved = save(start, [...modes, retype('fault'), ...modes, retype('vein')], { hole, notation });
      expect([saved.fields, saved.errors, saved.question]).toEqual([start, {}, undefined]);
    }),
    { numRuns: 500 },
  );
});

test('a line stands alone or on its plane, and warns over 10 degrees off it', () => {
  const lineation = save({ ...onPoint, type: 'other' }, [{ trendDeg: '300', plungeDeg: '45' }]);
  expect([structureTitle(lineation.fields, undefined), lineation.errors]).toEqual(['Lineation 300/45', {}]);
  const fault = (plungeDeg) =>
    save({ ...onPoint, type: 'fault' }, [{ dipDirDeg: '120', dipDeg: '45', trendDeg: '120', plungeDeg }]);
  expect(structureTitle(fault('35').fields, undefined)).toBe('Fault 120/45, line 120/35');
  expect(fault('35').warnings).toEqual({});
  expect(fault('34')).toMatchObject({
    errors: {},
    warnings: { trendDeg: 'The line lies 11° off its plane' },
  });
});

test('a joint takes codes and a width, and warns where the hole has no run', () => {
  const joint = save(inHole({}), [
    { depthM: '94', roughness: 'PR', infill: 'CLY', widthMm: '2', confidence: 'low' },
  ]);
  expect(structureDetails(joint.fields)).toBe('PR · CLY · 2 mm · low confidence');
  expect([joint.errors, joint.warnings]).toEqual([
    {},
    { depthM: 'Below the last run, which ends at 60.00 m' },
  ]);
});

test('a plane says when it rests on the collar alone, or could not be worked out', () => {
  const cored = inHole({ alphaDeg: 45, betaDeg: 90 });
  const collar = inclinedHole();
  const surveyed = { ...collar, path: new HolePath(collar, [{ depthM: 50, azimuthDeg: 92, dipDeg: -58 }]) };
  expect(planeCaveat(cored, surveyed)).toBeNull();
  expect(planeCaveat(cored, collar)).toMatch(/collar direction alone/);
  expect(planeCaveat(inHole({ dipDirDeg: 120, dipDeg: 45 }), collar)).toBeNull();
  expect(planeCaveat(cored, inclinedHole({ dipDeg: -90 }))).toMatch(/^Unoriented: .*vertical/);
  const drifted = new HolePath({ azimuthDeg: null, dipDeg: -90 }, [
    { depthM: 100, azimuthDeg: 200, dipDeg: -89.5 },
  ]);
  expect(planeCaveat(cored, { ...collar, path: drifted })).toMatch(/^Direction unsure: .*nearly vertical/);
  expect(planeCaveat(cored, inclinedHole({ dipDeg: null }))).toMatch(/^Unoriented: .*no azimuth/);
  expect(planeCaveat(inHole({ alphaDeg: 45 }), surveyed)).toMatch(/^Unoriented: .*both alpha and beta/);
});
