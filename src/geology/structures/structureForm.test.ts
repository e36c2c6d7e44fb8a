import { readForm } from '@/util/formRules';
import type { LengthUnit } from '@/util/units';
import { inclinedHole, structureWith } from '@test/support/structures';

import { structureFlags } from './structureChecks';
import { structureRules, type StructureValues, usualEntry } from './structureForm';
import { inLogOrder, structureDetails, structureTitle } from './structureSummary';

const inHole = structureWith({ holeId: 'hole' });

function type(typed: Partial<StructureValues>, start = structureWith({}), unit: LengthUnit = 'm') {
  const { pointId, holeId } = start;
  const hole = holeId ? inclinedHole() : undefined;
  const rules = structureRules({ parent: { pointId, holeId }, hole, unit, usualMode: hole ? 'core' : 'dip' });
  return readForm(rules, start, { ...rules.toValues(start), ...typed }, unit);
}

test('a direction is rounded and wrapped, and a decimal comma is read', () => {
  expect(type({ dipDirDeg: '385', dipDeg: '45,5' })).toMatchObject({
    fields: { dipDirDeg: 25, dipDeg: 45.5 },
  });
  expect(type({ dipDirDeg: '359.96', dipDeg: '90' }).fields.dipDirDeg).toBe(0);
});

test('in feet, a structure at the depth shown for the top of a run lies in that run', () => {
  const runs = [{ fromM: 27, toM: 30 }];
  const rules = structureRules({ parent: inHole, hole: inclinedHole(), runs, unit: 'ft', usualMode: 'core' });
  const typed = { ...rules.toValues(inHole), depthM: '88.58', alphaDeg: '45' };
  const { fields, warnings } = readForm(rules, inHole, typed, 'ft');
  expect([fields.depthM, warnings]).toEqual([27, {}]);
});

test.each([
  [{ dipDirDeg: '120', dipDeg: '91' }, ['dipDeg']],
  [{ dipDirDeg: '120', dipDeg: '-1' }, ['dipDeg']],
  [{ dipDirDeg: '12x', dipDeg: '45' }, ['dipDirDeg']],
  [{ dipDirDeg: '120' }, ['dipDeg']],
  [{ dipDeg: '45' }, ['dipDirDeg']],
  [{}, ['dipDeg']],
  [{ type: 'vein', dipDeg: '0', veinThicknessCm: '-2' }, ['veinThicknessCm']],
  [{ dipDeg: '0' }, []],
  [{ notes: 'Crushed zone' }, []],
] as const)('on a point, %j has errors on %j', (typed, keys) => {
  expect(Object.keys(type(typed).errors)).toEqual(keys);
});

test.each([
  [{ depthM: '100', alphaDeg: '45' }, []],
  [{ depthM: '10', mode: 'dip', dipDeg: '45' }, []],
  [{ depthM: '100.001', alphaDeg: '45' }, ['depthM']],
  [{ alphaDeg: '45' }, ['depthM']],
  [{ depthM: '10', alphaDeg: '91' }, ['alphaDeg']],
  [{ depthM: '10', betaDeg: '90' }, ['alphaDeg']],
] as const)('in a hole of 100 m, %j has errors on %j', (typed, keys) => {
  expect(Object.keys(type(typed, inHole).errors)).toEqual(keys);
});

test('only the angles on show are stored, and feet become metres', () => {
  const typed = { depthM: '100', alphaDeg: '45', betaDeg: '360', dipDeg: '10', dipDirDeg: '20' };
  expect(type(typed, inHole, 'ft').fields).toMatchObject({
    depthM: 30.48,
    alphaDeg: 45,
    betaDeg: 0,
    dipDeg: null,
    dipDirDeg: null,
  });
});

test('typing over a compass reading makes it a typed one, and other edits do not', () => {
  const compass = { magneticDipDirDeg: 110, declinationDeg: 10 };
  const reading = structureWith({ dipDirDeg: 120, dipDeg: 45.12345, compass });
  expect(type({ notes: 'Planar' }, reading).fields).toMatchObject({ compass, dipDeg: 45.12345 });
  expect(type({ dipDirDeg: '121' }, reading).fields.compass).toBeNull();
  expect(type({ dipDeg: '46' }, reading).fields.compass).toBeNull();
});

test('a vein that becomes a fault keeps its thickness, mineralogy and density, in sight', () => {
  const filled = { dipDeg: 0, veinThicknessCm: 2, veinMineralogy: 'quartz', veinDensityPerM: 3 };
  expect(type({ type: 'fault' }, structureWith({ ...filled, type: 'vein' })).fields).toMatchObject(filled);
  expect(type({ notes: 'Rough' }, structureWith(filled)).fields).toMatchObject(filled);
});

test('what blocks the form flags an imported structure', () => {
  const imported = { ...inHole, depthM: 120, dipDeg: 95, dipDirDeg: 10 };
  const flags = ["Below the hole's total depth of 100.00 m", 'Dip must be 0 to 90'];
  expect(structureFlags(imported, inclinedHole(), 'm')).toEqual(flags);
  expect(Object.values(type({}, imported).errors)).toEqual(flags);
  expect(structureFlags({ ...imported, dipDeg: 90 }, inclinedHole({ totalDepthM: null }), 'm')).toEqual([]);
});

const first = { ...inHole, createdAt: '2026-01-01T00:00:00Z', depthM: 30, alphaDeg: 45, betaDeg: 90 };
const second = { ...inHole, createdAt: '2026-01-02T00:00:00Z', depthM: 9, type: 'vein' as const, dipDeg: 30 };

test('a new structure starts like the last one logged', () => {
  expect(usualEntry([{ ...second, confidence: 'low' }, first], true)).toEqual({
    type: 'vein',
    mode: 'dip',
    confidence: 'low',
  });
  expect(usualEntry([], true)).toEqual({ type: 'joint', mode: 'core', confidence: null });
  expect(usualEntry([], false)).toEqual({ type: 'bedding', mode: 'dip', confidence: null });
});

test('a list reads down the hole, and shows what was measured', () => {
  const rows = inLogOrder([first, second]).map((row) => [
    structureTitle(row, inclinedHole()),
    structureDetails(row),
  ]);
  expect(rows).toEqual([
    ['Vein, unoriented', 'Dip 30°'],
    ['Joint 333.4/52.2', 'α 45° · β 90°'],
  ]);
});
