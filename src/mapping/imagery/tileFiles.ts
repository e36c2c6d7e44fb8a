import type { FileStore } from '@/storage/files/fileStore';
import { progressTicker } from '@/util/progress';

const TAIL_BYTES = 16;

const lettersOf = (bytes: Uint8Array): string => String.fromCharCode(...bytes);
const endsPicture = (bytes: Uint8Array): boolean =>
  /\xff\xd9|IEND/.test(lettersOf(bytes.subarray(-TAIL_BYTES)));

/** A JPEG or a PNG, from its first marker to its last. */
export function isWholePicture(bytes: Uint8Array): boolean {
  return /^(\xff\xd8\xff|\x89PNG)/.test(lettersOf(bytes.subarray(0, 4))) && endsPicture(bytes);
}

async function isCutShort(files: FileStore, path: string): Promise<boolean> {
  const size = (await files.sizeOf(path)) ?? 0;
  return size < TAIL_BYTES || !endsPicture(await files.readBytes(path, size - TAIL_BYTES, TAIL_BYTES));
}

/** The tiles of a region's folder that a power cut has left empty or short. */
export async function damagedTiles(
  files: FileStore,
  folder: string,
  wanted: () => boolean,
): Promise<string[]> {
  const within = async (parent: string, names: RegExp): Promise<string[]> =>
    (await files.list(parent)).filter((name) => names.test(name)).map((name) => `${parent}/${name}`);
  const tick = progressTicker();
  const damaged: string[] = [];
  for (const zoom of await within(folder, /^\d+$/)) {
    for (const column of await within(zoom, /^\d+$/)) {
      for (const path of await within(column, /\.jpg$/)) {
        if (!wanted()) return damaged;
        if (await isCutShort(files, path)) damaged.push(path);
        await tick(0, 0);
      }
    }
  }
  return damaged;
}
