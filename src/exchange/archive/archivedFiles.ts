// A project's files on their way into an archive, and how they are shared among its parts.
import { type FileStore, MOST_HASHED_WHOLE_BYTES, sha256Hex } from '@/storage/files/fileStore';
import { hashOf } from '@/storage/media/projectFiles';
import { type OnProgress, progressTicker } from '@/util/progress';

interface ArchivedFile {
  file: string;
  size: number;
  /** It no longer has the hash in its name, as after a power cut. A merge would refuse an archive that listed it. */
  damaged: boolean;
}

/** A zip holds 65,535 entries at most. */
const FILES_PER_PART = 50_000;

/** Those of `listed` that the folder has. A long video is not checked: its hash would take a phone minutes. */
export async function checkedFiles(
  files: FileStore,
  folder: string,
  listed: readonly string[],
  onProgress: OnProgress,
): Promise<ArchivedFile[]> {
  const tick = progressTicker(onProgress);
  const present: ArchivedFile[] = [];
  for (const [done, file] of listed.entries()) {
    await tick(done, listed.length);
    const path = `${folder}/${file}`;
    const size = await files.sizeOf(path);
    if (size === null) continue;
    const damaged =
      size <= MOST_HASHED_WHOLE_BYTES &&
      (await sha256Hex(files, (await files.readBytes(path)) as Uint8Array<ArrayBuffer>)) !== hashOf(file);
    present.push({ file, size, damaged });
  }
  return present;
}

export function sharesOf(files: readonly ArchivedFile[], capacityBytes: number): ArchivedFile[][] {
  const shares: ArchivedFile[][] = [[]];
  let usedBytes = 0;
  for (const file of files) {
    if (file.size > capacityBytes)
      throw new Error(`${file.file} is too large for an archive, which holds 4 GB.`);
    if (usedBytes + file.size > capacityBytes || shares[shares.length - 1].length === FILES_PER_PART) {
      shares.push([]);
      usedBytes = 0;
    }
    shares[shares.length - 1].push(file);
    usedBytes += file.size;
  }
  return shares;
}
