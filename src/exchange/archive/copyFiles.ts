// An archive's files on their way into a project's folder, each checked against the hash in its name.
import { filesOf } from '@/records/definitions';
import { type AnyRecord } from '@/records/register';
import { type FileStore, MOST_HASHED_WHOLE_BYTES, sha256Hex, writeWhole } from '@/storage/files/fileStore';
import { checkFreeSpace } from '@/storage/files/freeSpace';
import { streamHash } from '@/storage/files/streamHash';
import { hashOf } from '@/storage/media/projectFiles';
import { type OnProgress, progressTicker } from '@/util/progress';

import type { ZipEntry } from '../zip/readZip';
import { type Archive, damaged } from './readArchive';

interface Destination {
  files: FileStore;
  folder: string;
}

interface FileHash {
  add(bytes: Uint8Array): Promise<void> | void;
  finish(): Promise<string> | string;
}

function wholeHash(files: FileStore, buffer: Uint8Array<ArrayBuffer>): FileHash {
  let filled = 0;
  return {
    add(bytes) {
      buffer.set(bytes, filled);
      filled += bytes.length;
    },
    finish: () => sha256Hex(files, buffer.subarray(0, filled)),
  };
}

/** The files that these versions list and the folder lacks. */
export async function absentFiles(
  versions: readonly AnyRecord[],
  { files, folder }: Destination,
): Promise<string[]> {
  const present = new Set((await files.list(`${folder}/media`)).map((name) => `media/${name}`));
  return [...new Set(versions.flatMap(filesOf))].filter((file) => !present.has(file));
}

export async function filesToCopy(
  archive: Archive,
  versions: readonly AnyRecord[],
  destination: Destination,
): Promise<ZipEntry[]> {
  return (await absentFiles(versions, destination)).flatMap((file) => archive.files.get(file) ?? []);
}

/** A failed copy leaves none of them. */
export async function copyFiles(
  entries: readonly ZipEntry[],
  { files, folder }: Destination,
  onProgress?: OnProgress,
): Promise<void> {
  const totalBytes = entries.reduce((sum, { size }) => sum + size, 0);
  checkFreeSpace(totalBytes, await files.freeBytes());
  const buffer = new Uint8Array(Math.min(totalBytes, MOST_HASHED_WHOLE_BYTES));
  const tick = progressTicker(onProgress);
  const copied: string[] = [];
  let doneBytes = 0;
  try {
    for (const entry of entries) {
      const path = `${folder}/${entry.name}`;
      await writeWhole(files, path, async (write) => {
        const hash = entry.size <= buffer.length ? wholeHash(files, buffer) : streamHash();
        const take = async (bytes: Uint8Array): Promise<void> => {
          await hash.add(bytes);
          await write(bytes);
          await tick((doneBytes += bytes.length), totalBytes);
        };
        await entry.stream(take, { skipChecksum: true });
        if ((await hash.finish()) !== hashOf(entry.name))
          throw damaged('a media file in it has been altered');
      });
      copied.push(path);
    }
  } catch (cause) {
    for (const path of copied) await files.remove(path).catch(() => undefined);
    throw cause;
  }
}
