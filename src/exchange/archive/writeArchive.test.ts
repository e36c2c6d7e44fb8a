import { unzipSync } from 'fflate';

import { blankMedia } from '@/records/kinds/media';
import { writeFile } from '@/storage/files/fileStore';
import { saveMedia } from '@/storage/media/mediaFiles';
import { addProjectFile, bytesSource } from '@/storage/media/projectFiles';
import { cloned, exported } from '@test/support/archives';
import { memoryProject, memoryLibrary } from '@test/support/projects';

import { writeProjectArchive } from './projectArchive';

const addPhoto = (project, id, content = id) =>
  saveMedia(project, id, blankMedia('p', 'photo', ''), {
    ...bytesSource(Buffer.from(content)),
    name: 'a.jpg',
  });

test.each([
  ['full', { archive: 8, view: 8, records: 0, media: 0 }],
  ['database', { archive: 8, view: 8, records: 8 }],
])('a %s archive stores (0) or deflates (8) its entries: %j', async (scope, expected) => {
  const project = await memoryProject();
  await addPhoto(project, 'core');
  const methods = {};
  unzipSync(await exported(project, scope), {
    filter: ({ name, compression }) => void (methods[name.split(/\W/)[0]] = compression),
  });
  expect(methods).toEqual(expected);
});

test('a photo that a power cut left short does not make the whole archive unreadable', async () => {
  const project = await memoryProject();
  const [cut, sound] = [await addPhoto(project, 'cut short'), await addPhoto(project, 'sound')];
  await writeFile(project.files, `${project.folder}/${cut.file}`, 'cut');

  const other = await cloned(project, 'tablet-2');
  expect(other.all('media')).toHaveLength(2);
  expect(await other.files.list(`${other.folder}/media`)).toEqual([sound.file.slice('media/'.length)]);
  expect((await writeProjectArchive(project, 'full')).faults).toEqual(['Photo: damaged on this device']);
  expect(unzipSync(await exported(project))[`damaged/${cut.file}`]).toHaveLength(3);
});

test('saving the same photo again mends a copy that was left short', async () => {
  const project = await memoryProject();
  const path = `${project.folder}/${(await addPhoto(project, 'pixels')).file}`;
  await writeFile(project.files, path, '');
  await addPhoto(project, 'pixels');
  expect(await project.files.readText(path)).toBe('pixels');
});

test('an archive that may still be on its way is replaced only by its like, or for room', async () => {
  let nowMs = 1.8e12;
  const library = memoryLibrary({ now: () => new Date((nowMs += 1000)) });
  const [north, south] = [await memoryProject({}, library), await memoryProject({}, library)];
  const paths = [];
  const keptAfter = async (project, scope) => {
    paths.push((await writeProjectArchive(project, scope)).parts[0].path);
    return paths.map((path) => Number(library.files.contents.has(path))).join('');
  };
  await keptAfter(north, 'full');
  expect(await keptAfter(north, 'database')).toBe('11');
  expect(await keptAfter(south, 'full')).toBe('111');
  expect(await keptAfter(north, 'full')).toBe('0111');
  library.files.freeBytes = async () => ((await library.files.list('outbox')).length > 0 ? 0 : 1e6);
  expect(await keptAfter(south, 'database')).toBe('00001');
});

test('a layer’s picture travels with the project, and downloaded tiles and caches never do', async () => {
  const project = await memoryProject();
  const file = await addProjectFile(project, bytesSource(Buffer.from('overlay')), 'png');
  const corners = [121, 122, 122, 121].map((lon, place) => [lon, place < 2 ? -30 : -31]);
  const pictures = [{ name: 'Magnetics', file, corners, opacity: 1 }];
  await project.save('layer', 'l', { name: 'Survey', type: 'kmz', pictures, scene: null });
  for (const path of ['imagery/region-1/14/1/1.jpg', `${project.folder}/vectors/v1.bin`])
    await writeFile(project.files, path, 'local');
  const entries = Object.keys(unzipSync(await exported(project)));
  expect(entries).toEqual(['archive.json', 'view.json', 'records/000001.json', file]);
  const other = await cloned(project, 'tablet-2');
  expect(await other.files.readText(`${other.folder}/${file}`)).toBe('overlay');
});
