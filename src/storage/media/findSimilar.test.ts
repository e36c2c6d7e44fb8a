import { blankMedia } from '@/records/kinds/media';
import { MemoryFiles } from '@test/support/memoryFiles';
import { atWorkingSize, cropped, drawnRock, turned } from '@test/support/rockPictures';

import { writeFile } from '../files/fileStore';
import { findSimilar, readSpecimens } from './findSimilar';
import { PhotoVectors } from './photoVectors';

const fileOf = (letter) => `media/${letter.repeat(64)}.jpg`;
const photo = (ownerId, letter) => ({
  ...blankMedia(ownerId, 'photo', ''),
  id: letter,
  file: fileOf(letter),
});
const PICTURES = {
  [fileOf('a')]: atWorkingSize(drawnRock('Gneiss')),
  [fileOf('b')]: atWorkingSize(drawnRock('Diorite')),
  [fileOf('c')]: atWorkingSize(turned(cropped(drawnRock('Diorite'), 0.8))),
};
const photos = [photo('Gneiss', 'a'), photo('Diorite', 'b'), photo('Chert', 'f')];
const recordsOf = (all) => ({
  all: () => all.map(({ ownerId }) => ({ id: ownerId, rockName: ownerId })),
  childrenOf: (_kind, id) => all.filter(({ ownerId }) => ownerId === id),
});
const records = recordsOf(photos);

/** A search as after a fresh start of the app. */
async function search(files, query = photo('point', 'c'), among = records) {
  const decoded = [];
  const vectors = new PhotoVectors(files, 'p', async (file) => {
    if (!PICTURES[file]) throw new Error('Not a picture');
    decoded.push(file);
    return PICTURES[file];
  });
  const { matches, unread } = await findSimilar(among, vectors, query);
  return {
    order: matches.map((match) => match.specimenId),
    scores: matches.map((match) => match.score),
    unread,
    decoded,
  };
}

test('a specimen whose photo cannot be read is named, and the rest are ranked', async () => {
  expect(await search(new MemoryFiles())).toMatchObject({ order: ['Diorite', 'Gneiss'], unread: ['Chert'] });
});

test('a photo that cannot be read is refused, and nothing is written', async () => {
  const files = new MemoryFiles();
  await expect(search(files, photo('point', 'e'))).rejects.toThrow('This photo cannot be read');
  expect(await files.list('p')).toEqual([]);
});

test("a specimen's own photo ranks it first, even where another holds the same photo", async () => {
  const among = recordsOf([photo('Twin', 'b'), ...photos]);
  const { order, scores } = await search(new MemoryFiles(), photos[1], among);
  expect(order).toEqual(['Diorite', 'Twin', 'Gneiss']);
  expect(scores[0]).toBeCloseTo(1, 4);
});

test('each photo is described once, across restarts', async () => {
  const files = new MemoryFiles();
  const first = await search(files);
  expect(first.decoded).toHaveLength(3);
  expect(await search(files)).toEqual({ ...first, decoded: [] });
});

test('with the specimens read ahead, a search reads only the field photo', async () => {
  const files = new MemoryFiles();
  await readSpecimens(records, new PhotoVectors(files, 'p', async (file) => PICTURES[file]), records.all());
  expect((await search(files)).decoded).toEqual([fileOf('c')]);
});

test('a cut write costs only its own entry', async () => {
  const files = new MemoryFiles();
  const first = await search(files);
  const path = `p/vectors/${(await files.list('p/vectors'))[0]}`;
  await writeFile(files, path, (await files.readBytes(path)).slice(0, -7));
  expect(await search(files)).toEqual({ ...first, decoded: [fileOf('b')] });
  expect(await search(files)).toEqual({ ...first, decoded: [] });
});

test("an earlier method's vectors are dropped", async () => {
  const files = new MemoryFiles();
  await writeFile(files, 'p/vectors/v0.bin', 'old');
  await search(files);
  expect(await files.list('p/vectors')).not.toContain('v0.bin');
});
