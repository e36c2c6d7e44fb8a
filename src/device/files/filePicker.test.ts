import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';

import { readArchive } from '@/exchange/archive/readArchive';

import { pickFile } from './filePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('./randomId', () => ({ randomId: () => 'id' }));
afterEach(() => (Platform.OS = 'ios'));

function userPicks(name, bytes) {
  const copy = new File(Paths.cache, 'picked-copy');
  copy.write(new Uint8Array(bytes));
  // Android may leave the size out.
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ name, uri: copy.uri }] });
  return copy;
}

test('backing out gives no file', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickFile()).toBeNull();
});

test('a file is read in ranges, in any order, up to its end', async () => {
  userPicks('collars.csv', [1, 2, 3, 4, 5]);
  const file = await pickFile();
  expect(file).toMatchObject({ name: 'collars.csv', size: 5 });
  expect([...(await file.read(3, 100))]).toEqual([4, 5]);
  expect([...(await file.read(0, 2))]).toEqual([1, 2]);
  expect([...(await file.read(9, 2))]).toEqual([]);
});

test('on Android the app makes the copy, and never removes the user’s own file', async () => {
  Platform.OS = 'android';
  const own = userPicks('pit.zip', [1, 2, 3]);
  const file = await pickFile();
  expect(getDocumentAsync).toHaveBeenLastCalledWith({ copyToCacheDirectory: false });
  expect([...(await file.read(1, 9))]).toEqual([2, 3]);
  file.release();
  expect([own.exists, new File(Paths.cache, 'picked-id').exists]).toEqual([true, false]);
});

test('on Android a file that its provider streams, with no size, arrives whole', async () => {
  Platform.OS = 'android';
  userPicks('pit.zip', [1, 2, 3]);
  // As expo-file-system's own copy treats a pipe.
  const copy = jest.spyOn(File.prototype, 'copy').mockImplementation(async (to) => to.write(''));
  const file = await pickFile();
  expect([...(await file.read(0, file.size))]).toEqual([1, 2, 3]);
  file.release();
  copy.mockRestore();
});

describe('while Android copies a large file', () => {
  async function halfCopied() {
    Platform.OS = 'android';
    getDocumentAsync.mockResolvedValue({ assets: [{ name: 'pit.zip', uri: 'file:///pit.zip', size: 4 }] });
    const copy = new File(Paths.cache, 'picked-id');
    const ends = {};
    copyAsync.mockImplementationOnce(() => {
      copy.write(new Uint8Array(2));
      return new Promise((finish, fail) => Object.assign(ends, { finish, fail }));
    });
    return { file: await pickFile(), copy, ...ends };
  }

  test('reading an archive shows how far it has come, and waits for all of it', async () => {
    const { file, copy, finish } = await halfCopied();
    const onProgress = jest.fn(() => {
      copy.write(new Uint8Array([1, 2, 3, 4, 5]));
      finish();
    });
    await expect(readArchive(file, onProgress)).rejects.toThrow('not an archive');
    // Half of the copy, which is half of the job.
    expect(onProgress.mock.calls).toEqual([[0.25]]);
    expect([...(await file.read(0, file.size))]).toEqual([1, 2, 3, 4, 5]);
    file.release();
  });

  test.each(['finish', 'fail'])('a copy that was given up is removed when it comes to %s', async (end) => {
    const { file, copy, ...ends } = await halfCopied();
    file.release();
    ends[end](new Error('ENOSPC'));
    expect(await file.arrive().catch(({ message }) => message)).toBe(end === 'fail' ? 'ENOSPC' : undefined);
    expect(copy.exists).toBe(false);
  });
});

test('releasing removes the copy, and may be repeated', async () => {
  const copy = userPicks('pit.zip', [1]);
  const file = await pickFile();
  file.release();
  file.release();
  expect(copy.exists).toBe(false);
});
