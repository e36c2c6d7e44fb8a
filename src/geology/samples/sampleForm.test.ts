import fc from 'fast-check';
import { fieldsOf } from '@/records/register';
import { readForm } from '@/util/formRules';
import { steppedName } from '@/util/names';
import { loggedProject, saveDomain, saveSample } from '@test/support/samples';

import { holeRules } from '../holes/holeForm';
import { linkedInterval, sampleFlags } from './sampleChecks';
import { blankSample, nextSampleName, sampleAfter, sampleRules } from './sampleForm';

let project;
beforeEach(async () => {
  project = await loggedProject();
});

function typing(typed, saved = undefined) {
  const start = saved ? fieldsOf(saved) : blankSample('NEW', { holeId: 'hole', pointId: null }, project);
  const rules = sampleRules({ records: project, saved, unit: 'm' });
  return readForm(rules, start, { ...rules.toValues(start), ...typed }, 'm');
}
const nextName = (initials = '') =>
  nextSampleName(project.everLogged('sample'), project.author.deviceId, initials);
const AT = { from: '1', to: '2' };

test('the next sample steps the ID, the depths and the link, and keeps only the type and the lab', async () => {
  const own = { weightKg: 2, bagNumber: '7', notes: 'x', status: 'dispatched', dispatchedOn: '2026-03-09' };
  const saved = await saveSample(project, 'A00099', {
    fromM: 2.5,
    toM: 3,
    intervalId: 'sound',
    type: 'core',
    lab: 'North',
    ...own,
  });
  expect(sampleAfter(saved, nextName(), project)).toEqual({
    name: 'A00100',
    holeId: 'hole',
    pointId: null,
    fromM: 3,
    toM: 3.5,
    intervalId: 'broken',
    type: 'core',
    lab: 'North',
    weightKg: null,
    bagNumber: '',
    notes: '',
    status: 'collected',
    dispatchedOn: null,
  });
});

test('IDs follow the ticket book in use, and pass over a deleted one', async () => {
  expect([nextName(), nextName('ab')]).toEqual(['S-001', 'AB-S-001']);
  await saveSample(project, 'A00900');
  await project.remove((await saveSample(project, 'a00051')).id);
  await saveSample(project, 'A00050');
  expect(nextName('ab')).toBe('A00052');
});

test('a stepped ID is unused, keeps its padding, and skips only used ones', () => {
  const name = (number) => `A${String(number).padStart(2, '0')}`;
  const numbers = fc.integer({ min: 95, max: 105 });
  fc.assert(
    fc.property(numbers, fc.array(numbers), (last, used) => {
      const free = Array.from({ length: 20 }, (_, step) => last + 1 + step).find(
        (each) => !used.includes(each),
      );
      expect(steppedName(name(last), used.map(name))).toBe(name(free));
    }),
  );
});

test('a duplicate ID is blocked in any case, but twins from a merge are flagged and stay editable', async () => {
  const first = await saveSample(project, 'A1', { fromM: 5, toM: 6 });
  expect(typing({ ...AT, name: ' a1 ' }).errors).toEqual({ name: expect.stringContaining('A1') });
  expect(typing({}, first).warnings).toEqual({});
  await saveSample(project, 'A1');
  expect(sampleFlags(first, project, 'm')).toEqual(['ID used twice']);
  expect(typing({ lab: 'North' }, first).errors).toEqual({});
});

test.each([
  [{}, ['from', 'to']],
  [{ from: '2', to: '2' }, ['to']],
  [{ from: '19', to: '20.01' }, ['to']],
  [{ ...AT, weight: '-1' }, ['weight']],
  [{ ...AT, dispatchedOn: '2026-02-30' }, ['dispatchedOn']],
  [{ ...AT, dispatchedOn: '2026-02' }, ['dispatchedOn']],
  [{ ...AT, dispatchedOn: '2028-02-29', weight: '2,4' }, []],
  [{ holeId: null }, ['holeId']],
  [{ holeId: null, pointId: 'point' }, []],
])('%j has errors on %j', (typed, keys) => {
  expect(Object.keys(typing(typed).errors)).toEqual(keys);
});

test('a standard takes no depths, and the sample after it goes on down the hole', async () => {
  await saveSample(project, 'A1', { fromM: 5, toM: 6 });
  const { fields, errors } = typing({ type: 'standard' });
  expect([fields.fromM, fields.toM, errors]).toEqual([null, null, {}]);
  expect(sampleAfter(await saveSample(project, 'A2', fields), 'A3', project)).toMatchObject({
    fromM: 6,
    toM: 7,
  });
});

test('an overlap only warns, and neither a duplicate nor unsampled ground does', async () => {
  await saveSample(project, 'A1', { fromM: 1, toM: 2 });
  expect(typing(AT).errors).toEqual({});
  expect(typing(AT).warnings.from).toContain('1.00–2.00 m');
  expect(typing({ ...AT, type: 'duplicate' }).warnings).toEqual({});
  expect(typing({ from: '8', to: '9' }).warnings).toEqual({});
});

test('a sample outlives its linked domain, and restoring the domain mends the link', async () => {
  await saveDomain(project, 'domain', 0, 3);
  const sample = await saveSample(project, 'A1', { fromM: 1, toM: 2, intervalId: 'domain' });
  expect(typing({ from: '3', to: '4' }, sample).warnings.intervalId).toBe('Outside its linked domain');
  await project.remove('domain');
  expect(project.all('sample')).toEqual([sample]);
  expect(sampleFlags(sample, project, 'm')).toEqual(['Linked interval was deleted']);
  expect(typing({ lab: 'North' }, sample).errors).toEqual({});
  await project.restore('domain');
  expect([linkedInterval(sample, project).id, sampleFlags(sample, project, 'm')]).toEqual(['domain', []]);
});

test('a sample moved to a point leaves the hole and its depths', async () => {
  const sample = await saveSample(project, 'A1', { fromM: 1, toM: 2, intervalId: 'sound' });
  await project.save('sample', sample.id, typing({ holeId: null, pointId: 'point' }, sample).fields);
  expect(project.childrenOf('sample', 'hole')).toEqual([]);
  expect(project.childrenOf('sample', 'point')).toMatchObject([{ fromM: null, toM: null, intervalId: null }]);
});

test.each([
  ['domain', () => saveDomain(project, 'domain', 0, 15)],
  ['sample', () => saveSample(project, 'A1', { fromM: 14, toM: 15 })],
  [
    'core box',
    () => project.save('coreBox', 'box', { holeId: 'hole', number: 1, fromM: 11, toM: 15, rows: 4 }),
  ],
])('total depth cannot be lowered above a %s', async (_, log) => {
  await log();
  const saved = project.get('hole', 'hole');
  const { check } = holeRules({ records: project, saved, system: project.settings, unit: 'm' });
  expect(check({ ...saved, totalDepthM: 14.99 }).errors.totalDepth).toContain('15.00 m');
  expect(check({ ...saved, totalDepthM: 15 }).errors).toEqual({});
});
