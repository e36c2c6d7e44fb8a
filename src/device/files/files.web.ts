// The origin-private file system stands in for expo-file-system, which has no browser build.
import type { FileStore } from '@/storage/files/fileStore';

type ListableFolder = FileSystemDirectoryHandle & { keys(): AsyncIterable<string> };
type MovableFile = FileSystemFileHandle & {
  move(folder: FileSystemDirectoryHandle, name: string): Promise<void>;
};

async function folderAt(names: string[], create = false): Promise<ListableFolder> {
  let folder = await navigator.storage.getDirectory();
  for (const name of names) folder = await folder.getDirectoryHandle(name, { create });
  return folder as ListableFolder;
}

async function placeOf(path: string, create = false): Promise<[ListableFolder, string]> {
  const names = path.split('/');
  return [await folderAt(names.slice(0, -1), create), names[names.length - 1]];
}

async function handleAt(path: string, create = false): Promise<MovableFile> {
  const [folder, name] = await placeOf(path, create);
  return (await folder.getFileHandle(name, { create })) as MovableFile;
}

async function fileAt(path: string): Promise<File> {
  return (await handleAt(path)).getFile();
}

async function partOf(path: string, start = 0, length?: number): Promise<Blob> {
  return (await fileAt(path)).slice(start, length === undefined ? undefined : start + length);
}

function nullIfMissing(cause: DOMException): null {
  if (cause.name === 'NotFoundError') return null;
  throw cause;
}

export const deviceFiles: FileStore = {
  async list(path) {
    const names: string[] = [];
    const folder = await folderAt(path.split('/')).catch(nullIfMissing);
    if (folder) for await (const name of folder.keys()) names.push(name);
    return names;
  },

  sizeOf: (path) => fileAt(path).then((file) => file.size, nullIfMissing),

  readText: async (...range) => (await partOf(...range)).text(),

  readBytes: async (...range) => new Uint8Array(await (await partOf(...range)).arrayBuffer()),

  async openWriter(path, mode) {
    const handle = await handleAt(path, true);
    const start = mode === 'append' ? (await handle.getFile()).size : 0;
    const stream = await handle.createWritable({ keepExistingData: start > 0 });
    await stream.seek(start);
    return { write: (bytes) => stream.write(bytes as Uint8Array<ArrayBuffer>), close: () => stream.close() };
  },

  move: async (from, to) => (await handleAt(from)).move(...(await placeOf(to, true))),

  async remove(path) {
    await placeOf(path)
      .then(([folder, name]) => folder.removeEntry(name, { recursive: true }))
      .catch(nullIfMissing);
  },

  async freeBytes() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },

  sha256: (bytes) => crypto.subtle.digest('SHA-256', bytes),
  sha1: async (bytes) => new Uint8Array(await crypto.subtle.digest('SHA-1', bytes)),

  uriOf: async (path) => URL.createObjectURL(await fileAt(path)),
};

const SECOND_TAB_NOTICE_MS = 500;

/** Resolves when this tab is the only one that writes, and calls `onWait` if another is in the way. */
export function claimFiles(onWait: () => void): Promise<void> {
  const notice = setTimeout(onWait, SECOND_TAB_NOTICE_MS);
  return new Promise((claimed) => {
    void navigator.locks.request('project-files', () => {
      clearTimeout(notice);
      claimed();
      // Held until the tab closes.
      return new Promise<never>(() => undefined);
    });
  });
}
