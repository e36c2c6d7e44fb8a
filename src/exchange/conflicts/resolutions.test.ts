import { blankSample } from '@/geology/samples/sampleSeries';
import { fieldsOf } from '@/records/register';
import { purgeDeleted } from '@/storage/project/purge';
import { cloned, exported, merged, send } from '@test/support/archives';
import { holeFields, pointFields, runFields } from '@test/support/fields';
import { memoryLibrary, memoryProject, reopened } from '@test/support/projects';

import { disputesOf, remarksOnRestored } from '../archive/review';
import { combining, combiningAllWithoutClash, differencesOf, keeping, keepingAll } from './resolutions';

const change = (project, kind, id, fields) =>
  project.save(kind, id, { ...fieldsOf(project.get(kind, id)), ...fields });
const disputes = (project) => disputesOf(project).map(({ id }) => `${id} ${project.disputeOf(id)}`);
const points = (project) =>
  project
    .all('point')
    .map(({ name, description }) => `${name}: ${description}`)
    .sort();
const verdicts = (heads) =>
  differencesOf(heads).map(({ name, clash, suggested }) => [name, clash, suggested]);

async function swap(a, b) {
  const fromA = await exported(a);
  await send(b, a);
  await merged(fromA, b);
}

async function pair(prepare = async (_) => {}) {
  const a = await memoryProject();
  await a.save('point', 'p', pointFields({ description: 'first' }));
  await a.save('hole', 'h', holeFields());
  await a.save('run', 'r1', runFields('h', 0, 3));
  await prepare(a);
  return [a, await cloned(a, 'tablet-2')];
}

test('the lab on 100 samples and their weights combine in one step, on one device or on both', async () => {
  const ids = Array.from({ length: 100 }, (_, place) => `S-${place}`);
  const [a, b] = await pair((project) =>
    project.saveAll(
      ids.map((id) => ({
        kind: 'sample',
        id,
        fields: blankSample(id, { pointId: 'p', holeId: null }, project),
      })),
    ),
  );
  for (const id of ids)
    await Promise.all([change(a, 'sample', id, { lab: 'ALS' }), change(b, 'sample', id, { weightKg: 2.5 })]);
  await change(b, 'sample', 'S-7', { lab: 'SGS' });
  await swap(a, b);
  expect(disputes(a)).toHaveLength(100);
  for (const device of [a, b]) await device.resolve(combiningAllWithoutClash(device));
  await swap(a, b);
  expect([disputes(a), disputes(b)]).toEqual([['S-7 conflict'], ['S-7 conflict']]);
  expect(b.all('sample').filter(({ lab, weightKg }) => lab === 'ALS' && weightKg === 2.5)).toHaveLength(99);

  const heads = a.headsOf('sample', 'S-7');
  expect(verdicts(heads).sort()).toEqual([
    ['lab', true, null],
    ['weightKg', false, 1],
  ]);
  expect(combining(heads)).toBeNull();
  await a.resolve([combining(heads, { lab: 1 })]);
  expect((await reopened(a)).get('sample', 'S-7')).toMatchObject({ lab: 'SGS', weightKg: 2.5 });
});

test('a cleared value is a change like any other, and project settings combine too', async () => {
  const [a, b] = await pair();
  await change(a, 'point', 'p', { description: '' });
  await change(b, 'point', 'p', { weathering: 'W2' });
  await change(a, 'project', a.id, { declinationDeg: 1.5 });
  await change(b, 'project', a.id, { zone: 51, hemisphere: 'S' });
  await send(b, a);
  await a.resolve(combiningAllWithoutClash(a));
  expect(a.get('point', 'p')).toMatchObject({ description: '', weathering: 'W2' });
  expect(a.settings).toMatchObject({ declinationDeg: 1.5, zone: 51, hemisphere: 'S' });
});

test.each([
  ['point', 'p', 'position', { lat: -31 }, { lon: 122 }],
  ['point', 'p', 'lithology', { lithology: 'BAS' }, { extraLithology: ['GRT'] }],
  ['hole', 'h', 'orientation', { azimuthDeg: 10 }, { dipDeg: -50 }],
  ['run', 'r1', 'pieces', { piecesM: 1 }, { pieceLengthsM: [0.5, 0.2] }],
  ['run', 'r1', 'place', { fromM: 2.5 }, { toM: 2 }],
])('the parts of a %s %s’s %s are never mixed', async (kind, id, name, mine, theirs) => {
  const [a, b] = await pair();
  await change(a, kind, id, mine);
  await change(b, kind, id, theirs);
  await send(b, a);
  expect([verdicts(a.headsOf(kind, id)), combiningAllWithoutClash(a)]).toEqual([[[name, true, null]], []]);
});

test('versions of format 1, which do not say what they changed, are combined only by a person', async () => {
  const [a, b] = await pair();
  await change(a, 'point', 'p', { lithology: 'BAS' });
  await change(b, 'point', 'p', { weathering: 'W2', description: 'second' });
  await send(b, a);
  const [mine, theirs] = a.headsOf('point', 'p');
  const old = (head) => ({ ...head, changedIn: undefined });
  expect(verdicts([old(mine), old(theirs)])).toEqual([
    ['lithology', true, 0],
    ['weathering', true, 1],
    ['description', true, null],
  ]);
  // Against a version of format 2, only what that one changed is in doubt.
  expect(verdicts([mine, old(theirs)])).toEqual([
    ['lithology', true, 0],
    ['weathering', false, 1],
    ['description', false, 1],
  ]);
});

test('a deletion that was undone is no conflict with an edit', async () => {
  const [a, b] = await pair();
  await a.remove('h');
  await a.restore('h');
  await change(b, 'hole', 'h', { dipDeg: -55 });
  await change(b, 'run', 'r1', { recoveredM: 2.7 });
  await swap(a, b);
  for (const device of [a, b])
    expect([
      device.index.disputed(),
      device.get('hole', 'h').dipDeg,
      device.get('run', 'r1').recoveredM,
    ]).toEqual([[], -55, 2.7]);
});

test('Keep both on two devices gives the same two points, even if one was edited meanwhile', async () => {
  const [a, b] = await pair();
  await change(a, 'point', 'p', { description: 'mine' });
  await change(b, 'point', 'p', { description: 'theirs' });
  await swap(a, b);
  await change(b, 'point', 'p', { description: 'theirs again' });
  for (const device of [a, b]) await device.resolve(keepingAll(device, device.headsOf('point', 'p')));
  await swap(a, b);
  for (const device of [a, b])
    expect([points(device), disputes(device)]).toEqual([
      ['P-001 (tablet-2): theirs again', 'P-001: mine'],
      [],
    ]);
});

test('Keep both never renames a sample', async () => {
  const [a, b] = await pair((project) =>
    project.save('sample', 's', blankSample('A1', { pointId: 'p', holeId: null }, project)),
  );
  await change(a, 'sample', 's', { lab: 'ALS' });
  await change(b, 'sample', 's', { lab: 'SGS' });
  await send(b, a);
  await a.resolve(keepingAll(a, a.headsOf('sample', 's')));
  expect(a.all('sample').map(({ name, lab }) => `${name} ${lab}`)).toEqual(['A1 ALS', 'A1 SGS']);
});

test('Delete on one device and Keep on another is one conflict, on the hole, and either choice ends it', async () => {
  const [a, b] = await pair();
  await a.remove('h');
  await b.save('run', 'r2', runFields('h', 3, 6));
  await swap(a, b);
  await a.remove('h');
  await b.resolve([keeping(b.get('hole', 'h'), b.headsOf('hole', 'h'))]);
  await change(b, 'run', 'r1', { recoveredM: 2.7 });
  expect((await send(b, a)).counts.conflicting).toBe(1);
  expect([disputes(a), a.all('run').length]).toEqual([['h editedAndDeleted'], 2]);

  const kept = await reopened(a);
  await kept.resolve([keeping(kept.get('hole', 'h'), kept.headsOf('hole', 'h'))]);
  await a.remove('h');
  expect([a.index.disputed(), a.all('run')]).toEqual([[], []]);
  await a.restore('h');
  for (const device of [a, kept])
    expect([device.index.disputed(), device.all('run').map(({ recoveredM }) => recoveredM)]).toEqual([
      [],
      [2.7, null],
    ]);
});

test('a run in conflict is still in conflict after its hole is deleted and restored', async () => {
  const [a, b] = await pair();
  await change(a, 'run', 'r1', { recoveredM: 2.7 });
  await change(b, 'run', 'r1', { recoveredM: 2.9 });
  await send(b, a);
  await a.remove('h');
  expect(disputes(a)).toEqual([]);
  await a.restore('h');
  expect([disputes(a), a.get('run', 'r1').recoveredM]).toEqual([['r1 conflict'], 2.7]);
});

test('archives from before and after a purge give the corrected point, in either order', async () => {
  const [a, b] = await pair();
  const [c, late] = [await cloned(a, 'phone-3'), await cloned(a, 'phone-4')];
  await change(a, 'point', 'p', { description: 'corrected' });
  await a.remove('p');
  const before = await exported(a);
  await purgeDeleted(a);
  const after = await exported(a);
  const library = memoryLibrary({ device: 'phone-5' });
  await merged(after, library);
  for (const [device, order] of [
    [b, [before, after]],
    [c, [after, before]],
    [await library.open(a.id), [before]],
  ]) {
    for (const archive of order) await merged(archive, device);
    const again = await reopened(device);
    await again.restore('p');
    expect(points(again)).toEqual(['P-001: corrected']);
  }

  await merged(after, late);
  const [deletion] = late.deletedRecords();
  await late.restore('p');
  expect(remarksOnRestored(late, deletion, 'm')).toEqual([
    'Its last edits were purged on another device: check it',
  ]);
});

test('a restore that makes a twin or an overlap says so', async () => {
  const [a] = await pair();
  const restored = async (id) => {
    const deletion = a.index.find(id);
    await a.restore(id);
    return remarksOnRestored(a, deletion, 'm');
  };
  for (const id of ['p', 'r1']) await a.remove(id);
  await a.save('point', 'q', pointFields());
  await a.save('run', 'r2', runFields('h', 2, 5));
  expect(await restored('p')).toEqual(['Point P-001 now shares its name with another']);
  expect(await restored('r1')).toEqual([expect.stringMatching(/^Overlaps/)]);
  await a.remove('h');
  expect(await restored('h')).toEqual([]);
});
