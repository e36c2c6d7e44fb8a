import { Platform } from 'react-native';

import { writeChunks, writeFile } from '@/storage/files/fileStore';
import { pointFields } from '@test/support/fields';
import { memoryProject, memoryLibrary } from '@test/support/projects';

import { deviceFiles as files } from './files';

test('a project is created, saved to, reopened and removed through expo-file-system', async () => {
  const project = await memoryProject({ name: 'Ünzen' }, memoryLibrary({ files }));
  await project.save('point', 'a', pointFields({ name: 'A' }));
  await project.save('point', 'b', pointFields({ name: 'B' }));

  const library = memoryLibrary({ files });
  expect((await library.list())[0].summary).toMatchObject({ pointCount: 2, settings: { name: 'Ünzen' } });
  await library.remove(project.id);
  expect(await library.list()).toEqual([]);
});

test('replacing shortens a file, appending keeps it, and a range can be read', async () => {
  await writeFile(files, 'new/folder/file', 'a longer text');
  await writeFile(files, 'new/folder/file', 'abc');
  await writeChunks(files, 'new/folder/file', 'append', (write) => write('def'));
  expect(await files.readText('new/folder/file', 1, 5)).toBe('bcdef');
  expect([...(await files.readBytes('new/folder/file', 2, 2))]).toEqual([99, 100]);
});

test('a file moves into a new folder, and a folder goes with all in it', async () => {
  await writeFile(files, 'from/a.part', 'abc');
  await files.move('from/a.part', 'to/deep/a');
  expect([await files.list('from'), await files.list('to'), await files.sizeOf('to/deep/a')]).toEqual([
    [],
    ['deep'],
    3,
  ]);
  await files.remove('to');
  expect(await files.sizeOf('to/deep/a')).toBeNull();
});

test('what is missing has no size, lists as empty, and can be removed', async () => {
  expect([await files.sizeOf('none'), await files.list('none')]).toEqual([null, []]);
  await expect(files.remove('none')).resolves.toBeUndefined();
});

test('on Android, free space is what an app may use', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  // The stand-ins have 500 MB of free blocks, of which 400 MB are available.
  expect(await files.freeBytes()).toBe(400e6);
  platform.restore();
});
