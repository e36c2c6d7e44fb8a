import { fieldsOf } from '@/records/register';
import { readForm } from '@/util/formRules';
import { memoryProject } from '@test/support/projects';
import { measuredRun } from '@test/support/runs';

import { BLANK_HOLE, holeRules } from './holeForm';

const collar = { ...BLANK_HOLE, name: 'DDH-1', lat: -30.75, lon: 121.47 };
let project;

beforeEach(async () => {
  project = await memoryProject();
  await project.save('hole', 'hole', collar);
  await project.save('run', 'run', measuredRun(10, 13));
});

function typing(typed, { saved = project.get('hole', 'hole'), unit = 'm' } = {}) {
  const rules = holeRules({ records: project, saved, system: project.settings, unit });
  const start = saved ? fieldsOf(saved) : { ...collar, name: '' };
  return readForm(rules, start, { ...rules.toValues(start), ...typed }, unit);
}

test('dip is down unless the switch says up', () => {
  expect(typing({ azimuth: '090', dip: '60', totalDepth: '100' }).fields).toMatchObject({
    azimuthDeg: 90,
    dipDeg: -60,
    totalDepthM: 100,
  });
  expect(typing({ dip: '60', pointing: 'up' }).fields.dipDeg).toBe(60);
  expect(typing({ dip: '0' }).fields.dipDeg).toBe(0);
});

test('orientation and total depth may be unknown', () => {
  expect(typing({})).toEqual({ fields: collar, errors: {}, warnings: {} });
});

test.each([
  ['360', 0],
  ['359.96', 0],
])('azimuth %s is stored as %d', (azimuth, azimuthDeg) => {
  expect(typing({ azimuth }).fields.azimuthDeg).toBe(azimuthDeg);
});

test.each([
  [{ azimuth: '900' }, /0 to 360/],
  [{ azimuth: '385' }, /0 to 360/],
  [{ totalDepth: '1,250' }, /1250 or 1.25/],
  [{ dip: '91' }, /0 to 90/],
  [{ dip: '-60' }, /Down or Up/],
  [{ totalDepth: '0' }, /blank/],
  [{ name: ' ' }, /hole ID/],
])('%j is an error on its field', (typed, message) => {
  expect(typing(typed).errors).toEqual({ [Object.keys(typed)[0]]: expect.stringMatching(message) });
});

test('a new hole cannot take the ID of another', () => {
  expect(typing({ name: 'ddh-1' }, { saved: null }).errors.name).toMatch(/already a hole DDH-1/);
});

test('total depth cannot be lowered above a run or a structure', async () => {
  expect(typing({ totalDepth: '13' }).errors).toEqual({});
  expect(typing({ totalDepth: '12.99' }).errors.totalDepth).toMatch(/13.00 m/);
  await project.save('structure', 'joint', { holeId: 'hole', pointId: null, depthM: 15, type: 'joint' });
  expect(typing({ totalDepth: '14' }).errors.totalDepth).toMatch(/15.00 m/);
});

test('a hole that was imported too short can still be renamed', async () => {
  await project.save('hole', 'hole', { ...collar, totalDepthM: 12 });
  const { errors, warnings } = typing({ name: 'DDH-2' });
  expect([errors, Object.keys(warnings)]).toEqual([{}, ['totalDepth']]);
});

test('saving in feet rewrites nothing that was not touched', async () => {
  const surveyed = { ...collar, azimuthDeg: 90.1234, dipDeg: 60.5678, totalDepthM: 100, elevM: 401.2 };
  await project.save('hole', 'hole', surveyed);
  expect(typing({}, { unit: 'ft' }).fields).toEqual(surveyed);
});
