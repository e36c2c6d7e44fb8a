import { createHash } from 'node:crypto';

import fc from 'fast-check';

import { blankMedia } from '@/records/kinds/media';
import { pointFields } from '@test/support/fields';
import { memoryProject, memoryLibrary } from '@test/support/projects';

import { writeFile } from '../files/fileStore';
import { streamHash } from '../files/streamHash';
import { saveMedia, thumbnailUri } from './mediaFiles';
import { bytesSource, projectFileUri } from './projectFiles';

const sha256 = (bytes) => createHash('sha256').update(bytes).digest('hex');
const BYTES = Uint8Array.from({ length: 700_001 }, (_, place) => place % 251);
const PHOTO = { ...bytesSource(BYTES), name: 'IMG.1.JPG' };
const addPhoto = (project, ownerId, source = PHOTO) =>
  saveMedia(project, `photo-${ownerId}`, blankMedia(ownerId, 'photo', '2026-01-01T00:00:00Z'), source);

afterEach(() => jest.restoreAllMocks());

test('a stream has the same hash however it is cut', () =>
  fc.assert(
    fc.asyncProperty(fc.array(fc.uint8Array({ maxLength: 200 })), async (chunks) => {
      const hash = streamHash();
      for (const chunk of chunks) await hash.add(chunk);
      expect(hash.finish()).toBe(sha256(Buffer.concat(chunks)));
    }),
    { seed: 1 },
  ));

test('timers run while one large chunk is hashed on a slow phone', async () => {
  let now = 0;
  jest.spyOn(Date, 'now').mockImplementation(() => (now += 10));
  const draw = jest.fn();
  setTimeout(draw, 0);
  await streamHash().add(BYTES);
  expect(draw).toHaveBeenCalled();
});

test('one photo on two points is one file, and survives the deletion of one', async () => {
  const project = await memoryProject();
  for (const id of ['a', 'b']) {
    await project.save('point', id, pointFields({ name: id }));
    await addPhoto(project, id);
  }
  await project.remove('a');
  expect(project.all('media')).toMatchObject([{ ownerId: 'b', file: `media/${sha256(BYTES)}.jpg` }]);
  expect(await project.files.list(`${project.folder}/media`)).toEqual([`${sha256(BYTES)}.jpg`]);
});

test('a moved data folder breaks no photo', async () => {
  const project = await memoryProject();
  await project.save('point', 'a', pointFields());
  await addPhoto(project, 'a');
  const files = project.files.copy();
  files.uriOf = async (path) => `file:///moved/${path}`;
  const moved = await memoryLibrary({ files }).open(project.id);
  const path = `${project.folder}/media/${sha256(BYTES)}.jpg`;
  expect(await projectFileUri(moved, moved.all('media')[0].file)).toBe(`file:///moved/${path}`);
  expect(sha256(await files.readBytes(path))).toBe(sha256(BYTES));
});

test('a failed copy leaves an error, no record and no file, and can be tried again', async () => {
  const project = await memoryProject();
  const read = (offset, length) => (offset ? Promise.reject(new Error('EIO')) : PHOTO.read(offset, length));
  await expect(addPhoto(project, 'a', { ...PHOTO, read })).rejects.toThrow('EIO');
  expect([project.everLogged('media'), await project.files.list(`${project.folder}/media`)]).toEqual([
    [],
    [],
  ]);
  await addPhoto(project, 'a');
  expect(project.everLogged('media')).toHaveLength(1);
});

test('a thumbnail is made once, only if wanted, and again when the cache is gone', async () => {
  const project = await memoryProject();
  const { file } = await addPhoto(project, 'a');
  const shrink = jest.fn(async () => new Uint8Array(3));
  const show = (wanted = true) => thumbnailUri(project, file, shrink, () => wanted);
  expect(await show(false)).toBeNull();
  expect(shrink).not.toHaveBeenCalled();
  await Promise.all([show(), show()]);
  expect(shrink).toHaveBeenCalledTimes(1);
  await project.files.remove(`${project.folder}/thumbnails`);
  await show();
  expect(shrink).toHaveBeenCalledTimes(2);
});

test.each([
  ['of format 1, which may be sideways,', 'jpg', 'sideways'],
  ['that a power cut left empty', 'upright.jpg', ''],
])('a thumbnail %s is replaced', async (_, ending, content) => {
  const project = await memoryProject();
  const { files, folder } = project;
  const { file } = await addPhoto(project, 'a');
  await writeFile(files, `${folder}/thumbnails/${sha256(BYTES)}.${ending}`, content);
  const uri = await thumbnailUri(
    project,
    file,
    async () => Buffer.from('fresh'),
    () => true,
  );
  expect(await files.readText(uri.replace('memory:', ''))).toBe('fresh');
  expect(await files.list(`${folder}/thumbnails`)).toHaveLength(1);
});
