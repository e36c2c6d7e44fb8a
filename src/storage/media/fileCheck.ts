// Whether a stored file still has the hash in its name. The platform's hash takes a whole file, and ours
// is too slow for a long video at every export. So a large file, once known to be good, gets a checksum
// made of the platform's hashes of its pieces.
import { type OnProgress, progressTicker } from '@/util/progress';

import { type FileStore, MOST_HASHED_WHOLE_BYTES, sha256Hex, writeFile } from '../files/fileStore';
import { streamHash } from '../files/streamHash';

export interface ProjectPlace {
  files: FileStore;
  folder: string;
}

const PIECE_BYTES = 4e6;

export const hashOf = (file: string): string => file.slice('media/'.length, 'media/'.length + 64);
export const checksumFileOf = (file: string): string => `checksums/${hashOf(file)}.txt`;

async function eachPiece(
  { files, folder }: ProjectPlace,
  file: string,
  take: (bytes: Uint8Array<ArrayBuffer>) => Promise<unknown>,
  onProgress?: OnProgress,
): Promise<void> {
  const path = `${folder}/${file}`;
  const size = (await files.sizeOf(path)) ?? 0;
  const tick = progressTicker(onProgress);
  for (let offset = 0; offset < size; offset += PIECE_BYTES) {
    await take(
      (await files.readBytes(path, offset, Math.min(PIECE_BYTES, size - offset))) as Uint8Array<ArrayBuffer>,
    );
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

export async function isIntact(
  place: ProjectPlace,
  file: string,
  size: number,
  onProgress?: OnProgress,
): Promise<boolean> {
  const { files, folder } = place;
  if (size <= MOST_HASHED_WHOLE_BYTES) {
    const bytes = (await files.readBytes(`${folder}/${file}`)) as Uint8Array<ArrayBuffer>;
    return (await sha256Hex(files, bytes)) === hashOf(file);
  }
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

/** Those of `listed` that the folder has. */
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
    const intact = await isIntact(place, file, size, (part) => onProgress?.((done + part) / listed.length));
    present.push({ file, size, intact });
  }
  return present;
}
