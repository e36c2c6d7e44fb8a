import fc from 'fast-check';
import { fieldsOf } from '@/records/register';
import { readForm } from '@/util/formRules';
import { steppedName } from '@/util/names';
import { runFields } from '@test/support/fields';
import { loggedProject, saveDomain, saveSample } from '@test/support/samples';

import { holeRules } from '../holes/holeForm';
import { linkedInterval, sampleFlags } from './sampleChecks';
import { sampleChange, sampleRules } from './sampleForm';
import { blankSample, nextSampleName, sampleAfter } from './sampleSeries';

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
  const first = await saveSample(project, 'A1', { fromM: 2, toM: 3 });
  expect(typing({ ...AT, name: ' a1 ' }).errors).toEqual({ name: expect.stringContaining('A1') });
  expect(typing({}, first).warnings).toEqual({});
  await saveSample(project, 'A1', { fromM: 0, toM: 1 });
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
  expect(typing({ from: '2.5', to: '3.5' }).warnings).toEqual({});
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

describe('a linked series', () => {
  const context = (saved = undefined) => ({ records: project, saved, unit: 'm' as const });
  const valuesOf = (fields) => sampleRules(context()).toValues(fields);
  const changed = (values, change, saved = undefined) => ({
    ...values,
    ...sampleChange(values, change, context(saved)),
  });
  const saveForm = (values) => saveSample(project, values.name, typing(values).fields);
  const place = ({ from, to, intervalId, type }) => [from, to, intervalId, type];
  const question = (values, saved = undefined) =>
    sampleRules(context(saved)).question(typing(values, saved).fields, values, false);

  let first, second;
  beforeEach(async () => {
    await project.save('run', 'upper', runFields('hole', 15, 18));
    await project.save('run', 'lower', runFields('hole', 18, 20));
    first = await saveSample(project, 'A1', { fromM: 16.9, toM: 17.9, intervalId: 'upper', type: 'core' });
    second = valuesOf(sampleAfter(first, 'A2', project));
  });

  test('links to the run that holds most of a sample, and flags a link to the other', async () => {
    expect(place(second)).toEqual(['17.90', '18.90', 'lower', 'core']);
    const mislinked = await saveForm({ ...second, intervalId: 'upper' });
    expect(sampleFlags(mislinked, project, 'm')).toEqual(['Mostly outside its linked run']);
  });

  test('moves the link with retyped depths, but not that of a saved sample', () => {
    expect(changed(second, { to: '18.05' }).intervalId).toBe('upper');
    expect(changed(second, { to: '' }).intervalId).toBe('lower');
    expect(changed(valuesOf(first), { to: '19.9' }, first).intervalId).toBe('upper');
  });

  test.each(['standard', 'blank'])('goes on after a %s', async (type) => {
    const inserted = changed(second, { type });
    expect(question(inserted)).toBeNull();
    const saved = await saveForm(inserted);
    expect(saved).toMatchObject({ fromM: null, toM: null, intervalId: null });
    expect(place(valuesOf(sampleAfter(saved, 'A3', project)))).toEqual(['17.90', '18.90', 'lower', 'core']);
  });

  test('gives a duplicate the last sample’s depths, and goes on from there', async () => {
    const duplicate = changed(second, { type: 'duplicate' });
    expect(place(duplicate)).toEqual(['16.90', '17.90', 'upper', 'duplicate']);
    expect(changed(duplicate, { type: 'core' })).toEqual(second);
    const saved = await saveForm(duplicate);
    expect(sampleFlags(saved, project, 'm')).toEqual([]);
    expect(place(valuesOf(sampleAfter(saved, 'A3', project)))).toEqual(['17.90', '18.90', 'lower', 'core']);
  });

  test('keeps typed depths through a change of type, or asks before it drops them', () => {
    const typed = changed(second, { to: '19.4' });
    expect(changed(typed, { type: 'duplicate' }).to).toBe('19.4');
    expect(question(changed(typed, { type: 'standard' })).message).toContain('17.90–19.4 m and the link');
    expect(question({ ...valuesOf(first), type: 'blank' }, first).message).toContain('A blank has no depths');
    expect(question({ ...valuesOf(first), holeId: null, pointId: 'point' }, first)).not.toBeNull();
    expect(question(valuesOf(first), first)).toBeNull();
  });

  test('a dispatch date marks a sample as dispatched, unless it has its results', () => {
    expect(changed(second, { dispatchedOn: '2026-03-0' }).status).toBe('collected');
    const sent = changed(second, { dispatchedOn: '2026-03-09' });
    expect(typing(sent).fields).toMatchObject({ status: 'dispatched', dispatchedOn: '2026-03-09' });
    expect(changed(sent, { dispatchedOn: '' }).status).toBe('collected');
    expect(changed({ ...second, status: 'resulted' }, { dispatchedOn: '2026-03-09' }).status).toBe(
      'resulted',
    );
  });
});

test.each([
  [{ from: '1', to: '74' }, 'Unusually long: 73.00 m'],
  [{ from: '37', to: '38' }, 'Below the last run, which ends at 3.50 m'],
])('the slip %j warns, saves and is flagged', async (typed, warning) => {
  await project.save('hole', 'hole', { ...fieldsOf(project.get('hole', 'hole')), totalDepthM: null });
  const { fields, errors, warnings } = typing(typed);
  expect([errors, warnings]).toEqual([{}, { to: warning }]);
  expect(sampleFlags(await saveSample(project, 'A1', fields), project, 'm')).toContain(warning);
});

test('a sample is flagged once if, and only if, it overlaps another that is no duplicate', async () => {
  const cuts = fc.array(fc.tuple(fc.nat(12), fc.integer({ min: 1, max: 6 }), fc.boolean()), { maxLength: 8 });
  await fc.assert(
    fc.asyncProperty(cuts, async (drawn) => {
      const own = await loggedProject();
      for (const [place, [fromM, lengthM, duplicate]] of drawn.entries())
        await saveSample(own, `A${place}`, {
          fromM,
          toM: fromM + lengthM,
          type: duplicate ? 'duplicate' : 'core',
        });
      const cut = own.all('sample').filter(({ type }) => type === 'core');
      for (const sample of own.all('sample')) {
        const overlaps =
          cut.includes(sample) &&
          cut.some((other) => other !== sample && other.fromM < sample.toM && sample.fromM < other.toM);
        expect(sampleFlags(sample, own, 'm').filter((flag) => flag.startsWith('Overlaps'))).toHaveLength(
          Number(overlaps),
        );
      }
    }),
    { numRuns: 40, seed: 1 },
  );
});
