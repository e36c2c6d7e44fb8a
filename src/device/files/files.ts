import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { getFreeDiskStorageAsync, readAsStringAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';

import type { FileStore, FileWriter, WriteMode } from '@/storage/files/fileStore';

// Resolved on each call: the iOS documents path changes between app updates.
const fileAt = (path: string): File => new File(Paths.document, path);
const folderAt = (path: string): Directory => new Directory(Paths.document, path);

/** Up to `length` bytes: both platforms stop at the end of the file. */
export function readRange(file: File, start: number, length: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = start;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

/** A handle throws on a full disk. File.write may stop short in silence on Android, or crash on iOS. */
export function writerOn(file: File, mode: WriteMode): FileWriter {
  if (!file.exists) {
    file.create({ intermediates: true });
    // iOS does not report a failure here.
    if (!file.exists) throw new Error('A file could not be created. Free some storage and try again.');
  }
  const handle = file.open(mode === 'append' ? FileMode.Append : FileMode.Truncate);
  return { write: async (bytes) => handle.writeBytes(bytes), close: async () => handle.close() };
}

export const deviceFiles: FileStore = {
  async list(path) {
    const folder = folderAt(path);
    return folder.exists ? folder.list().map((entry) => entry.name) : [];
  },

  async sizeOf(path) {
    const file = fileAt(path);
    return file.exists ? file.size : null;
  },

  // Only the legacy module decodes a part of a file.
  readText: (path, position = 0, length) =>
    readAsStringAsync(fileAt(path).uri, { position, length: length ?? fileAt(path).size - position }),

  async readBytes(path, start = 0, length) {
    const file = fileAt(path);
    return readRange(file, start, length ?? file.size - start);
  },

  openWriter: async (path, mode) => writerOn(fileAt(path), mode),

  async move(from, to) {
    const target = fileAt(to);
    target.parentDirectory.create({ intermediates: true, idempotent: true });
    await fileAt(from).move(target);
  },

  async remove(path) {
    // `exists` is false for a File at a folder's path, and for a Directory at a file's.
    [fileAt(path), folderAt(path)].find((entry) => entry.exists)?.delete();
  },

  // On Android `availableDiskSpace` counts blocks that an app cannot use. It is null where iOS cannot tell.
  freeBytes: async () =>
    Platform.OS === 'android' ? getFreeDiskStorageAsync() : (Paths.availableDiskSpace ?? Infinity),

  sha256: (bytes) => digest(CryptoDigestAlgorithm.SHA256, bytes),
  sha1: async (bytes) => new Uint8Array(await digest(CryptoDigestAlgorithm.SHA1, bytes)),

  uriOf: async (path) => fileAt(path).uri,
};

/** Resolves when this copy of the app is the only one that writes. A phone runs just one. */
export async function claimFiles(_onWait: () => void): Promise<void> {}
