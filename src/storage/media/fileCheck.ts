// Whether a stored file still has the hash in its name. The platform's hash takes a whole file, and ours
// is too slow for a long video at every export. So a large file, once known to be good, gets a checksum
// made of the platform's hashes of its pieces.
import { type OnProgress, progressTicker } from '@/util/progress';

import { failureText } from '../files/failure';
import { type FileStore, MOST_HASHED_WHOLE_BYTES, sha256Hex, writeFile } from '../files/fileStore';
import { streamHash } from '../files/streamHash';

export interface ProjectPlace {
  files: FileStore;
  folder: string;
}

const PIECE_BYTES = 4e6;

export const hashOf = (file: string): string => file.slice('media/'.length, 'media/'.length + 64);
export const checksumFileOf = (file: string): string => `checksums/${hashOf(file)}.txt`;

class UnreadableFileError extends Error {}

async function bytesOf(
  { files, folder }: ProjectPlace,
  file: string,
  start?: number,
  length?: number,
): Promise<Uint8Array<ArrayBuffer>> {
  try {
    return (await files.readBytes(`${folder}/${file}`, start, length)) as Uint8Array<ArrayBuffer>;
  } catch (cause) {
    throw new UnreadableFileError(failureText(cause));
  }
}

async function eachPiece(
  place: ProjectPlace,
  file: string,
  take: (bytes: Uint8Array<ArrayBuffer>) => Promise<unknown>,
  onProgress?: OnProgress,
): Promise<void> {
  const size = (await place.files.sizeOf(`${place.folder}/${file}`)) ?? 0;
  const tick = progressTicker(onProgress);
  for (let offset = 0; offset < size; offset += PIECE_BYTES) {
    await take(await bytesOf(place, file, offset, Math.min(PIECE_BYTES, size - offset)));
    await tick(offset, size);
  }
}

async function checksumOf(place: ProjectPlace, file: string): Promise<string> {
  const hashes: string[] = [];
  await eachPiece(place, file, async (bytes) => hashes.push(await sha256Hex(place.files, bytes)));
  return hashes.join('\n');
}

/** Call it once a file is known to have its hash. */
export async function noteIntact(place: ProjectPlace, file: string, size: number): Promise<void> {
  if (size <= MOST_HASHED_WHOLE_BYTES) return;
  const checksum = await checksumOf(place, file);
  // Only a cache: on a full disk, the next check is a slow one.
  await writeFile(place.files, `${place.folder}/${checksumFileOf(file)}`, checksum).catch(() => undefined);
}

async function isIntact(
  place: ProjectPlace,
  file: string,
  size: number,
  onProgress?: OnProgress,
): Promise<boolean> {
  const { files, folder } = place;
  if (size <= MOST_HASHED_WHOLE_BYTES)
    return (await sha256Hex(files, await bytesOf(place, file))) === hashOf(file);
  const noted = await files.readText(`${folder}/${checksumFileOf(file)}`).catch(() => null);
  if (noted && noted === (await checksumOf(place, file))) return true;
  const hash = streamHash();
  await eachPiece(place, file, hash.add, onProgress);
  if (hash.finish() !== hashOf(file)) return false;
  await noteIntact(place, file, size);
  return true;
}

export interface CheckedFile {
  file: string;
  size: number;
  intact: boolean;
}

/** Those of `listed` that the folder has. One that the system cannot read counts as empty, and stops no backup. */
export async function checkedFiles(
  place: ProjectPlace,
  listed: readonly string[],
  onProgress?: OnProgress,
): Promise<CheckedFile[]> {
  const tick = progressTicker(onProgress);
  const present: CheckedFile[] = [];
  for (const [done, file] of listed.entries()) {
    await tick(done, listed.length);
    const size = await place.files.sizeOf(`${place.folder}/${file}`);
    if (size === null) continue;
    try {
      const intact = await isIntact(place, file, size, (part) => onProgress?.((done + part) / listed.length));
      present.push({ file, size, intact });
    } catch (cause) {
      if (!(cause instanceof UnreadableFileError)) throw cause;
      present.push({ file, size: 0, intact: false });
    }
  }
  return present;
}
