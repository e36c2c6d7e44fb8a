// The app's storage over Node's file system, for the command line and the benchmark.
import { createHash, randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import type { FileStore } from '@/storage/files/fileStore';
import { ProjectLibrary } from '@/storage/project/projectLibrary';

/** Synchronous underneath, as expo-file-system's handles and expo-crypto's hash are. */
export function desktopFiles(root: string): FileStore {
  const at = (relative: string): string => path.join(root, relative);
  const withFolder = (relative: string): string => {
    fs.mkdirSync(path.dirname(at(relative)), { recursive: true });
    return at(relative);
  };
  function readRange(file: string, start = 0, length?: number): Uint8Array {
    const descriptor = fs.openSync(at(file), 'r');
    try {
      const bytes = new Uint8Array(length ?? fs.fstatSync(descriptor).size - start);
      return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, bytes.length, start));
    } finally {
      fs.closeSync(descriptor);
    }
  }
  return {
    list: async (folder) => (fs.existsSync(at(folder)) ? fs.readdirSync(at(folder)) : []),
    sizeOf: async (file) => fs.statSync(at(file), { throwIfNoEntry: false })?.size ?? null,
    readText: async (file, start, length) => new TextDecoder().decode(readRange(file, start, length)),
    readBytes: async (file, start, length) => readRange(file, start, length),
    async openWriter(file, mode) {
      const descriptor = fs.openSync(withFolder(file), mode === 'append' ? 'a' : 'w');
      return {
        write: async (bytes) => fs.writeFileSync(descriptor, bytes),
        close: async () => fs.closeSync(descriptor),
      };
    },
    move: async (from, to) => fs.renameSync(at(from), withFolder(to)),
    remove: async (file) => fs.rmSync(at(file), { recursive: true, force: true }),
    async freeBytes() {
      const { bavail, bsize } = fs.statfsSync(root);
      return bavail * bsize;
    },
    sha256: async (bytes) => new Uint8Array(createHash('sha256').update(bytes).digest()).buffer,
    sha1: async (bytes) => createHash('sha1').update(bytes).digest(),
    uriOf: async (file) => pathToFileURL(at(file)).href,
  };
}

export function desktopLibrary(root: string): ProjectLibrary {
  return new ProjectLibrary(desktopFiles(root), {
    deviceId: 'desktop',
    deviceName: () => 'desktop',
    now: () => new Date(),
    newId: randomUUID,
  });
}
