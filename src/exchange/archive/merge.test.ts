import { blankMedia } from '@/records/kinds/media';
import { fieldsOf } from '@/records/register';
import { addProjectFile, bytesSource } from '@/storage/media/projectFiles';
import { countUnexported } from '@/storage/project/exportLog';
import { countPurgeable, purgeDeleted } from '@/storage/project/purge';
import { FIRST_VISIBILITY, NOTHING_HIDDEN } from '@/visibility/view';

import { cloned, exported, merged, send, versionsOf } from '@test/support/archives';
import { holeFields, pointFields, runFields } from '@test/support/fields';
import { memoryProject, memoryLibrary, reopened } from '@test/support/projects';
import { keeping, keepingAll } from '../conflicts/resolutions';
import { withArrivingMarkers } from './projectArchive';
import { findingsOf } from './review';

const edit = (project, description, id = 'p') =>
  project.save('point', id, pointFields({ name: 'P-012', description }));
const said = (project) => project.headsOf('point', 'p').map((head) => head.description);
const runIds = (project) =>
  project
    .childrenOf('run', 'h')
    .map(({ id }) => id)
    .sort();
const hiding = (hiddenIds) => ({
  ...FIRST_VISIBILITY,
  view: {
    ...FIRST_VISIBILITY.view,
    choices: { hole: NOTHING_HIDDEN, point: { ...NOTHING_HIDDEN, hiddenIds } },
  },
});

async function addPhoto(project, ownerId) {
  const file = await addProjectFile(project, bytesSource(Buffer.from('pixels')), 'jpg');
  await project.save('media', 'm', { ...blankMedia(ownerId, 'photo', '2026-01-01T00:00:00Z'), file });
  return `${project.folder}/${file}`;
}

async function team() {
  const a = await memoryProject();
  await edit(a, 'first');
  await a.save('hole', 'h', holeFields());
  await a.save('run', 'r1', runFields('h', 0, 3));
  return [a, await cloned(a, 'tablet-2', () => new Date('2001-01-01')), await cloned(a, 'phone-3')];
}

test('an edit wins though its clock is slow, and the same or an older archive changes nothing', async () => {
  const [a, b] = await team();
  const older = await exported(b);
  await edit(b, 'second');
  expect((await send(b, a)).counts).toEqual({ new: 0, identical: 2, updated: 1, deleted: 0, conflicting: 0 });
  expect([(await send(b, a)).versions, (await merged(older, a)).versions, said(a)]).toEqual([
    [],
    [],
    ['second'],
  ]);
});

test('A to B to C to A with an edit at each hop makes no conflict, nor does the same edit twice', async () => {
  const [a, b, c] = await team();
  for (const [from, to] of [
    [a, b],
    [b, c],
    [c, a],
  ]) {
    await edit(from, from.author.deviceName());
    await send(from, to);
  }
  expect(said(a)).toEqual(['phone-3']);
  await edit(a, 'same');
  await edit(c, 'same');
  expect((await send(c, a)).counts.conflicting).toBe(0);
});

test('a conflict keeps both, counts mine once, survives an edit and Undo, and resolves everywhere', async () => {
  const [a, b] = await team();
  await edit(a, 'mine');
  await edit(b, 'theirs');
  expect((await send(b, a)).counts.conflicting).toBe(1);
  await edit(a, 'mine again');
  await a.remove('p');
  expect(a.all('point')).toEqual([]);
  await a.restore('p');
  expect([said(await reopened(a)), a.all('point').length]).toEqual([['mine again', 'theirs'], 1]);
  await a.resolve(keepingAll(a, a.headsOf('point', 'p')));
  await send(a, b);
  expect(b.all('point').map(({ name }) => name)).toEqual(['P-012', 'P-012 (tablet-2)']);
  expect(findingsOf(b, 'm')).toEqual([]);
});

test('during a conflict, each device’s edit replaces only its own side', async () => {
  const [a, b] = await team();
  await edit(a, 'mine');
  await edit(b, 'theirs');
  await send(b, a);
  await send(a, b);
  await edit(b, 'theirs again');
  await edit(a, 'mine again');
  await send(b, a);
  expect(said(a)).toEqual(['mine again', 'theirs again']);
});

test('a deletion travels, and a third device does not bring the record back', async () => {
  const [a, b, c] = await team();
  await a.remove('p');
  expect((await send(a, b)).counts.deleted).toBe(1);
  await send(c, b);
  expect(b.all('point')).toEqual([]);
  expect((await send(a, memoryLibrary())).counts).toMatchObject({ new: 2, identical: 0, deleted: 0 });
});

test('an edit outlives a deletion, flagged, and an edited hole keeps its runs', async () => {
  const [a, b] = await team();
  await a.remove('h');
  await b.save('hole', 'h', holeFields({ name: 'Renamed' }));
  expect((await send(b, a)).counts.conflicting).toBe(1);
  expect([a.disputeOf('h'), runIds(a)]).toEqual(['editedAndDeleted', ['r1']]);
  await a.resolve([keeping(a.get('hole', 'h'), a.headsOf('hole', 'h'))]);
  expect([a.index.disputed(), runIds(a)]).toEqual([[], ['r1']]);
});

test.each([false, true])(
  'a deleted hole that meets new runs is there with all its runs (purged: %s)',
  async (purged) => {
    const [a, b] = await team();
    await a.remove('h');
    await exported(a);
    if (purged) await purgeDeleted(a);
    await b.save('run', 'r2', runFields('h', 3, 6));
    const fromB = await exported(b);
    await send(a, b);
    await merged(fromB, a);
    for (const project of [a, b, await reopened(a)]) {
      expect([project.disputeOf('h'), runIds(project)]).toEqual(['broughtBack', ['r1', 'r2']]);
      expect(project.get('run', 'r1').toM).toBe(3);
    }
    await a.remove('r2');
    expect([a.all('hole').length, runIds(a)]).toEqual([1, ['r1']]);
  },
);

test('purging waits for a full archive, clears the disk, and takes nothing from another device', async () => {
  const [a, b] = await team();
  await edit(a, 'secret');
  const photo = await addPhoto(a, 'p');
  await send(a, b);
  await a.remove('p');
  await exported(a, 'database');
  expect(await countPurgeable(a)).toBe(0);
  await exported(a);
  await purgeDeleted(a);
  await send(a, b);
  await send(b, a);
  // The generation from before the purge goes once the newer ones have lasted.
  jest.spyOn(a.author, 'now').mockReturnValue(new Date(Date.now() + 600_000));
  a.startUpkeep();
  await a.settled();
  expect([...(a.files as any).contents.values()].join()).not.toContain('secret');
  expect([await a.files.sizeOf(photo), await b.files.sizeOf(photo), b.all('point')]).toEqual([null, 6, []]);
  await b.restore('p');
  expect(said(b)).toEqual(['secret']);
});

test('a field duplicate is no overlap, and unsampled ground no gap', async () => {
  const [a] = await team();
  const sample = (name, fromM, toM, type = 'halfCore') =>
    a.save('sample', name, { name, holeId: 'h', pointId: null, intervalId: null, fromM, toM, type } as never);
  await sample('S1', 0, 1);
  await sample('S1-dup', 0, 1, 'duplicate');
  await sample('S2', 2, 3);
  expect(findingsOf(a, 'm')).toEqual([]);
  await sample('S3', 2.5, 3);
  expect(findingsOf(a, 'm').map(({ record }) => record.id)).toEqual(['S2', 'S3']);
});

test('overlaps and shared names are kept and flagged', async () => {
  const [a, b] = await team();
  await a.save('run', 'r2', runFields('h', 3, 6));
  await b.save('run', 'r3', runFields('h', 5, 8));
  await edit(b, 'namesake', 'q');
  await send(b, a);
  expect(findingsOf(a, 'm').map(({ record }) => record.id)).toEqual(expect.arrayContaining(['p', 'q', 'r3']));
});

test('a database archive removes no photo and does not count as saving one', async () => {
  const [a, b] = await team();
  const photo = await addPhoto(a, 'p');
  await merged(await exported(a, 'database'), b);
  expect([await countUnexported(a), await b.files.sizeOf(photo)]).toEqual([1, null]);
  await send(a, b);
  await merged(await exported(a, 'database'), b);
  expect([await countUnexported(a), await b.files.sizeOf(photo)]).toEqual([0, 6]);
});

test('another project merges in without its settings', async () => {
  const [a] = await team();
  const other = await memoryProject({ name: 'Other' });
  await send(a, other);
  expect(other.all('project').map(({ name }) => name)).toEqual(['Other']);
  expect(other.get('point', 'p')?.projectId).toBe(other.id);
});

test('merging into another project twice, and back again, makes no copy and no conflict', async () => {
  const [a] = await team();
  const other = await memoryProject({ name: 'Other' }, memoryLibrary({ device: 'tablet-2' }));
  await send(a, other);
  expect((await send(a, other)).versions).toEqual([]);
  await edit(other, 'second');
  expect((await send(other, a)).counts).toEqual({
    new: 0,
    identical: 2,
    updated: 1,
    deleted: 0,
    conflicting: 0,
  });
  const back = await reopened(a);
  expect([said(back), back.all('project').length, findingsOf(back, 'm')]).toEqual([['second'], 1, []]);
  expect(new Set(back.allHeads().map(({ projectId }) => projectId))).toEqual(new Set([a.id]));
});

test('in a conflict on the settings, each device keeps its own until one is chosen', async () => {
  const [a, b] = await team();
  const declinations = () =>
    Promise.all([a, b].map(async (each) => (await reopened(each)).settings.declinationDeg));
  await a.save('project', a.id, { ...fieldsOf(a.settings), declinationDeg: 1 });
  await b.save('project', a.id, { ...fieldsOf(b.settings), declinationDeg: 2 });
  expect((await send(b, a)).counts.conflicting).toBe(1);
  await send(a, b);
  expect(await declinations()).toEqual([1, 2]);
  await a.resolve([keeping(a.headsOf('project', a.id)[1], a.headsOf('project', a.id))]);
  await send(a, b);
  expect([await declinations(), findingsOf(b, 'm')]).toEqual([[2, 2], []]);
});

test('a carried view applies only to what is new', () => {
  const next = withArrivingMarkers(hiding(['own']), hiding(['old', 'new']), (id) => id === 'new');
  expect(next.view.choices.point.hiddenIds).toEqual(['own', 'new']);
});

test('a merge killed at each byte ends wholly before or wholly after', async () => {
  const [a, b] = await team();
  await edit(b, 'second');
  const photo = await addPhoto(b, 'p');
  const bytes = await exported(b);
  for (let budget = 0, finished = false; !finished; budget++) {
    const victim = await reopened(a);
    Object.assign(victim.files, { budget });
    finished = await merged(bytes, victim).then(
      () => true,
      () => false,
    );
    const after = await reopened(victim);
    expect(versionsOf(after)).toEqual(versionsOf(finished ? b : a));
    if (finished) expect(await after.files.sizeOf(photo)).toBe(6);
  }
}, 120_000);
