import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileStore } from '@/storage/fileStore';

// Resolved on each call: the iOS documents path changes between app updates.
const fileAt = (path: string): File => new File(Paths.document, path);
const folderAt = (path: string): Directory => new Directory(Paths.document, path);

export const deviceFiles: FileStore = {
  async list(path) {
    const folder = folderAt(path);
    return folder.exists ? folder.list().map((entry) => entry.name) : [];
  },

  async sizeOf(path) {
    const file = fileAt(path);
    return file.exists ? file.size : null;
  },

  readText: async (path) => fileAt(path).text(),

  async readBytes(path, start = 0, length) {
    const file = fileAt(path);
    const handle = file.open(FileMode.ReadOnly);
    try {
      handle.offset = start;
      return handle.readBytes(length ?? file.size - start);
    } finally {
      handle.close();
    }
  },

  // A handle throws on a full disk, where File.write with `append` raises a native exception on iOS.
  async openWriter(path, mode) {
    const file = fileAt(path);
    if (!file.exists) file.create({ intermediates: true });
    const handle = file.open(mode === 'append' ? FileMode.Append : FileMode.Truncate);
    return { write: async (bytes) => handle.writeBytes(bytes), close: async () => handle.close() };
  },

  async move(from, to) {
    const target = fileAt(to);
    target.parentDirectory.create({ intermediates: true, idempotent: true });
    await fileAt(from).move(target);
  },

  async remove(path) {
    const { exists, isDirectory } = Paths.info(fileAt(path).uri);
    if (exists) (isDirectory ? folderAt(path) : fileAt(path)).delete();
  },

  freeBytes: async () => Paths.availableDiskSpace,

  uriOf: async (path) => fileAt(path).uri,
};

/** Resolves when this copy of the app is the only one that writes. A phone runs just one. */
export async function claimFiles(_onWait: () => void): Promise<void> {}
