// An archive's files on their way into a project's folder, each checked against the hash in its name.
import { filesOf } from '@/records/definitions';
import { type AnyRecord } from '@/records/register';
import { type FileStore, MOST_HASHED_WHOLE_BYTES, sha256Hex, writeChunks } from '@/storage/files/fileStore';
import { checkFreeSpace } from '@/storage/files/freeSpace';
import { streamHash } from '@/storage/files/streamHash';
import { checkedFiles, hashOf, noteIntact, type ProjectPlace } from '@/storage/media/fileCheck';
import { thumbnailOf } from '@/storage/media/projectFiles';
import { type OnProgress, progressTicker } from '@/util/progress';

import type { ZipEntry } from '../zip/readZip';
import { damagedEntry } from './manifest';
import { type Archive, nullIfDamaged } from './readArchive';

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
  { files, folder }: ProjectPlace,
): Promise<string[]> {
  const present = new Set((await files.list(`${folder}/media`)).map((name) => `media/${name}`));
  return [...new Set(versions.flatMap(filesOf))].filter((file) => !present.has(file));
}

/** The archive's copies of the files that the folder lacks or holds damaged, and why it has none of others. */
export async function filesToCopy(
  { manifest, entries }: Archive,
  versions: readonly AnyRecord[],
  place: ProjectPlace,
  onProgress?: OnProgress,
): Promise<{ copies: ZipEntry[]; faults: Map<string, string> }> {
  const promised = new Set(manifest.files);
  const offered = [...new Set(versions.flatMap(filesOf))].filter(
    (file) => promised.has(file) || entries.has(damagedEntry(file)),
  );
  const sound = new Set(
    (await checkedFiles(place, offered, onProgress)).flatMap(({ file, intact }) => (intact ? file : [])),
  );
  const wanted = offered.filter((file) => !sound.has(file));
  const lacking = wanted.filter((file) => !entries.has(file));
  return {
    copies: wanted.flatMap((file) => entries.get(file) ?? []),
    faults: new Map(
      lacking.map((file) => [
        file,
        promised.has(file) ? 'missing from the archive' : 'damaged before it was exported',
      ]),
    ),
  };
}

/** Gives the names of the entries that turn out to be damaged. A failure leaves no new file behind. */
export async function copyFiles(
  entries: readonly ZipEntry[],
  place: ProjectPlace,
  onProgress?: OnProgress,
): Promise<string[]> {
  const { files, folder } = place;
  const totalBytes = entries.reduce((sum, { size }) => sum + size, 0);
  checkFreeSpace(totalBytes, await files.freeBytes());
  const buffer = new Uint8Array(Math.min(totalBytes, MOST_HASHED_WHOLE_BYTES));
  const tick = progressTicker(onProgress);
  const unfinished = `${folder}/media/arriving.part`;
  const [added, damaged]: string[][] = [[], []];
  let doneBytes = 0;

  async function unpack(entry: ZipEntry): Promise<string> {
    const hash = entry.size <= buffer.length ? wholeHash(files, buffer) : streamHash();
    await writeChunks(files, unfinished, 'replace', (write) => {
      const take = async (bytes: Uint8Array): Promise<void> => {
        await hash.add(bytes);
        await write(bytes);
        await tick((doneBytes += bytes.length), totalBytes);
      };
      return entry.stream(take, { skipChecksum: true });
    });
    return hash.finish();
  }

  try {
    for (const entry of entries) {
      const { name, size } = entry;
      if ((await unpack(entry).catch(nullIfDamaged)) !== hashOf(name)) {
        damaged.push(name);
        continue;
      }
      const path = `${folder}/${name}`;
      if ((await files.sizeOf(path)) === null) added.push(path);
      else for (const spoilt of [`${folder}/${thumbnailOf(name)}`, path]) await files.remove(spoilt);
      await files.move(unfinished, path);
      await noteIntact(place, name, size);
    }
    return damaged;
  } catch (cause) {
    for (const path of added) await files.remove(path).catch(() => undefined);
    throw cause;
  } finally {
    if (entries.length > 0) await files.remove(unfinished).catch(() => undefined);
  }
}
