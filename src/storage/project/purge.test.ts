import { blankMedia } from '@/records/kinds/media';
import { cloned, exported, send } from '@test/support/archives';
import { holeFields, runFields } from '@test/support/fields';
import { memoryProject, reopened } from '@test/support/projects';

import { writeFile } from '../files/fileStore';
import { saveMedia } from '../media/mediaFiles';
import { addProjectFile, bytesSource } from '../media/projectFiles';
import { countPurgeable, purgeDeleted } from './purge';

const addPhoto = (project, id, ownerId) =>
  saveMedia(project, id, blankMedia(ownerId, 'photo', ''), {
    ...bytesSource(Buffer.from('pixels')),
    name: 'core.jpg',
  });

async function pair() {
  const a = await memoryProject();
  await a.save('hole', 'h', holeFields());
  return [a, await cloned(a, 'tablet-2')];
}

test('a hole that is not purged keeps the runs that were deleted with it', async () => {
  const [a, b] = await pair();
  await a.save('run', 'r', runFields('h', 0, 3));
  await a.remove('h');
  await exported(a);
  await b.remove('h');
  await send(b, a);
  await purgeDeleted(a);
  await a.restore('h');
  expect(a.childrenOf('run', 'h').map(({ toM }) => toM)).toEqual([3]);
});

test('a deleted run that is in no archive keeps its hole from being purged', async () => {
  const [a, b] = await pair();
  await a.remove('h');
  await exported(a);
  await b.save('run', 'r', runFields('h', 0, 3));
  await b.remove('r');
  await send(b, a);
  expect(await countPurgeable(a)).toBe(0);
  await purgeDeleted(a);
  await a.restore('r');
  expect(a.get('hole', 'h')?.dipDeg).toBe(-60);
});

test('a file stays while a conflict’s other side, or a deletion in no archive, lists it', async () => {
  const [a, b] = await pair();
  const { file } = await addPhoto(a, 'purged', 'h');
  await a.remove('purged');
  await exported(a);
  await addPhoto(b, 'm', 'h');
  await a.save('media', 'm', blankMedia('h', 'sketch', ''));
  await send(b, a);
  for (const step of [() => undefined, () => a.remove('m')]) {
    await step();
    await purgeDeleted(a);
    expect(await a.files.sizeOf(`${a.folder}/${file}`)).toBe(6);
  }
  expect(a.headsOf('media', 'purged')[0].purged).toBe(true);
});

test('saves made during a purge and an export are kept, with their files', async () => {
  const [a] = await pair();
  await addPhoto(a, 'old', 'h');
  await a.remove('old');
  await exported(a);
  const [, again] = await Promise.all([purgeDeleted(a), addPhoto(a, 'again', 'h')]);
  await Promise.all([exported(a), a.save('run', 'r', runFields('h', 0, 3))]);
  const next = await reopened(a);
  expect([next.all('run').length, next.all('media').length]).toEqual([1, 1]);
  expect(await next.files.sizeOf(`${a.folder}/${again.file}`)).toBe(6);
});

test('a purge clears thumbnails and stray files, and keeps those of other records', async () => {
  const [a] = await pair();
  const gone = `${a.folder}/${(await addPhoto(a, 'm', 'h')).file}`;
  const file = await addProjectFile(a, bytesSource(Buffer.from('core')), 'jpg');
  await a.save('media', 'core', { ...blankMedia('h', 'photo', ''), file });
  const kept = `${a.folder}/${file}`;
  const thumbnailOf = (path) => path.replace(/media\/(\w+)/, 'thumbnails/$1.upright');
  const strays = [`${kept}.part`, `${a.folder}/media/${'0'.repeat(64)}.jpg`, thumbnailOf(gone)];
  for (const path of [...strays, thumbnailOf(kept)]) await writeFile(a.files, path, 'x');
  await a.remove('m');
  await exported(a);
  await purgeDeleted(a);
  const left = [...(a.files as any).contents.keys()].filter((path) => /media|thumbnails/.test(path));
  expect(left).toEqual([kept, thumbnailOf(kept)]);
});
