import { blankMedia } from '@/records/kinds/media';
import { fieldsOf } from '@/records/register';
import { addProjectFile, bytesSource } from '@/storage/media/projectFiles';
import { purgeDeleted } from '@/storage/project/purge';
import { exported as fullArchive } from '@test/support/archives';
import { memoryProject, memoryLibrary, reopened } from '@test/support/projects';

import { writeArchive } from './archive/writeArchive';
import { exportCollection, importCollection } from './collections';

const PHOTO = new TextEncoder().encode('the bytes of a photo of granite');
const specimen = (collectionId, rockName) => ({
  collectionId,
  rockName,
  description: 'Coarse',
  notes: 'Quarry',
});
const namesIn = (project) =>
  project
    .all('specimen')
    .map(({ rockName }) => rockName)
    .sort();
const exported = async (project) =>
  project.files.readBytes((await exportCollection(project, project.get('collection', 'c'))).parts[0].path);

async function twoDevices() {
  const own = await memoryProject();
  const file = await addProjectFile(own, bytesSource(PHOTO), 'jpg');
  await own.saveAll([
    { kind: 'collection', id: 'c', fields: { name: 'Type rocks' } },
    { kind: 'collection', id: 'other', fields: { name: 'Private' } },
    { kind: 'specimen', id: 'granite', fields: specimen('c', 'Granite') },
    { kind: 'specimen', id: 'deleted', fields: specimen('c', 'Mistake') },
    { kind: 'specimen', id: 'ore', fields: specimen('other', 'Ore') },
    { kind: 'media', id: 'photo', fields: { ...blankMedia('granite', 'photo', ''), file } },
  ]);
  await own.remove('deleted');
  const other = await memoryProject({}, memoryLibrary({ device: 'tablet-2' }));
  return { own, other, file, zip: await exported(own) };
}

test('a collection reaches another project with its photos, and nothing else does', async () => {
  const { other, file, zip } = await twoDevices();
  expect(await importCollection(other, bytesSource(zip))).toBe('Imported Type rocks: 1 new specimen');
  const opened = await reopened(other);
  expect(opened.everLogged('specimen').map(fieldsOf)).toEqual([specimen('c', 'Granite')]);
  expect(opened.all('collection')).toMatchObject([{ name: 'Type rocks', projectId: other.id }]);
  expect([...(await opened.files.readBytes(`${opened.folder}/${file}`))]).toEqual([...PHOTO]);
});

test('importing twice adds nothing, and a later export adds only what is new', async () => {
  const { own, other, zip } = await twoDevices();
  await importCollection(other, bytesSource(zip));
  const { revision } = other;
  expect(await importCollection(other, bytesSource(zip))).toMatch(/Nothing was added/);
  expect(other.revision).toBe(revision);

  await own.save('specimen', 'slate', specimen('c', 'Slate'));
  await importCollection(other, bytesSource(await exported(own)));
  expect(namesIn(other)).toEqual(['Granite', 'Slate']);
});

describe.each([false, true])('importing again brings back what was deleted (purged: %s)', (purged) => {
  test.each([
    [['c'], 'Restored collection Type rocks, which had been deleted here'],
    [['granite'], 'Imported Type rocks: 1 deleted specimen restored'],
    [['photo'], 'Imported Type rocks: 1 deleted photo restored'],
    [['photo', 'granite', 'c'], 'Restored collection Type rocks, which had been deleted here'],
  ])('%j', async (ids, outcome) => {
    const { own, other, file, zip } = await twoDevices();
    await importCollection(other, bytesSource(zip));
    for (const project of [own, other]) {
      for (const id of ids) await project.remove(id);
      await fullArchive(project);
      if (purged) await purgeDeleted(project);
      expect(await importCollection(project, bytesSource(zip))).toBe(outcome);
      const opened = await reopened(project);
      expect(opened.childrenOf('specimen', 'c').map(fieldsOf)).toEqual([specimen('c', 'Granite')]);
      expect([opened.get('media', 'photo')?.file, opened.index.disputed()]).toEqual([file, []]);
      expect(await opened.files.sizeOf(`${opened.folder}/${file}`)).toBe(PHOTO.length);
    }
  });
});

test('a specimen that comes back keeps the edits made here', async () => {
  const { own, zip } = await twoDevices();
  await own.save('specimen', 'granite', specimen('c', 'Monzogranite'));
  await own.remove('granite');
  await importCollection(own, bytesSource(zip));
  expect(namesIn(own)).toEqual(['Monzogranite', 'Ore']);
});

test.each([
  ['cut short', (zip) => zip.slice(0, zip.length - 40)],
  ['that is no zip', () => PHOTO],
])('a file %s is refused, and changes nothing', async (_title, damage) => {
  const { other, zip } = await twoDevices();
  const before = other.allHeads();
  await expect(importCollection(other, bytesSource(damage(zip)))).rejects.toThrow(
    /damaged|not an archive|cut short/,
  );
  expect((await reopened(other)).allHeads()).toEqual(before);
  expect(await other.files.list(`${other.folder}/media`)).toEqual([]);
});

test('a damaged photo is left out and named, and the rest of the collection arrives', async () => {
  const { other, zip } = await twoDevices();
  zip[Buffer.from(zip).indexOf(PHOTO)] = 0;
  expect(await importCollection(other, bytesSource(zip))).toBe(
    'Imported Type rocks: 1 new specimen. Left out:\nPhoto of specimen Granite: damaged in the archive',
  );
  expect(await other.files.list(`${other.folder}/media`)).toEqual([]);
});

test('a project’s archive is sent to Export/Merge', async () => {
  const { own, other } = await twoDevices();
  const { parts } = await writeArchive(own, {
    content: 'project',
    name: 'Test',
    scope: 'full',
    versions: own.allHeads(),
  });
  await expect(
    importCollection(other, bytesSource(await own.files.readBytes(parts[0].path))),
  ).rejects.toThrow('Export/Merge');
  expect(namesIn(other)).toEqual([]);
});
