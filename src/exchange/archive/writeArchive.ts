import { type AnyRecord, filesOf } from '@/geology/records';
import { writeWhole } from '@/storage/fileStore';
import { asciiJson, FORMAT_VERSION } from '@/storage/format';
import type { OpenProject } from '@/storage/openProject';
import { OUTBOX, outboxPath } from '@/storage/outbox';
import { type OnProgress, pacer, stage } from '@/storage/pacing';

import { checkRoom, MAX_UNPACKED_BYTES } from '../zip/readZip';
import { writeZip, type ZipItem } from '../zip/writeZip';
import { MANIFEST, type Manifest, recordsEntry, VIEW } from './manifest';

export interface ArchiveOrder extends Pick<Manifest, 'content' | 'name' | 'scope'> {
  versions: readonly AnyRecord[];
  view?: unknown;
  maxPartBytes?: number;
}

export interface WrittenArchive {
  /** To share. They stay for a day, or until the next export. */
  parts: { name: string; path: string }[];
  /** Files that records list and this device does not have. */
  absentFiles: number;
}

interface SizedFile {
  file: string;
  size: number;
}

const ENTRY_BYTES = 1e6;
/** A zip holds 65,535 entries at most. */
const FILES_PER_PART = 50_000;
/** Room for the manifest and the zip's own headers. */
const MAX_PART_BYTES = MAX_UNPACKED_BYTES - 50e6;

async function recordTexts(versions: readonly AnyRecord[], onProgress: OnProgress): Promise<string[]> {
  const pace = pacer(onProgress);
  const texts: string[] = [];
  for (let next = 0; next < versions.length;) {
    const lines: string[] = [];
    for (let bytes = 0; bytes < ENTRY_BYTES && next < versions.length; next++) {
      lines.push(asciiJson(versions[next]));
      bytes += lines[lines.length - 1].length;
    }
    texts.push(`[\n${lines.join(',\n')}\n]`);
    await pace(next, versions.length);
  }
  return texts;
}

function sharesOf(files: readonly SizedFile[], roomBytes: number): SizedFile[][] {
  const shares: SizedFile[][] = [[]];
  let usedBytes = 0;
  for (const file of files) {
    if (file.size > roomBytes) throw new Error(`${file.file} is too large for an archive, which holds 4 GB.`);
    if (usedBytes + file.size > roomBytes || shares[shares.length - 1].length === FILES_PER_PART) {
      shares.push([]);
      usedBytes = 0;
    }
    shares[shares.length - 1].push(file);
    usedBytes += file.size;
  }
  return shares;
}

/** At most 80 letters, which any system takes. */
function fileNameOf({ name, deviceName, exportedAt, scope, part, parts }: Manifest): string {
  const words = [name.slice(0, 30), deviceName.slice(0, 15), exportedAt.slice(0, 16).replace(':', '')];
  if (scope === 'database') words.push('database');
  if (parts > 1) words.push(`part ${part} of ${parts}`);
  return `${words.join(' ').replace(/[^\p{L}\p{N}]+/gu, '-')}.zip`;
}

/** Writes any set of versions with their files. Each part has all the records and a share of the files. */
export async function writeArchive(
  { files, folder, id, author }: OpenProject,
  { versions, view = null, maxPartBytes = MAX_PART_BYTES, ...about }: ArchiveOrder,
  onProgress?: OnProgress,
): Promise<WrittenArchive> {
  const texts = await recordTexts(versions, stage(onProgress, 0, 0.1));
  const listed = new Set(about.scope === 'full' ? versions.flatMap(filesOf) : []);
  const present: SizedFile[] = [];
  const pace = pacer(stage(onProgress, 0.1, 0.1));
  for (const file of listed) {
    await pace(0, 1);
    const size = await files.sizeOf(`${folder}/${file}`);
    if (size !== null) present.push({ file, size });
  }
  const recordBytes = texts.reduce((sum, { length }) => sum + length, 0);
  const shares = sharesOf(present, maxPartBytes - recordBytes);
  await files.remove(OUTBOX);
  checkRoom(
    present.reduce((sum, { size }) => sum + size, recordBytes * shares.length),
    await files.freeBytes(),
  );

  // Deflating takes ten times as long. It pays where the archive is made small on purpose, for a thin link.
  const deflate = about.scope === 'database';
  const exportedAt = author.now().toISOString();
  const parts: WrittenArchive['parts'] = [];
  try {
    for (const [place, share] of shares.entries()) {
      const manifest: Manifest = {
        format: FORMAT_VERSION,
        ...about,
        projectId: id,
        deviceName: author.deviceName(),
        exportedAt,
        part: place + 1,
        parts: shares.length,
        recordEntries: texts.length,
        files: share.map(({ file }) => file),
      };
      const items: ZipItem[] = [
        { name: MANIFEST, content: asciiJson(manifest), deflate: true },
        { name: VIEW, content: asciiJson(view), deflate: true },
        ...texts.map((content, entry) => ({ name: recordsEntry(entry), content, deflate })),
        ...share.map(({ file, size }) => ({
          name: file,
          content: {
            size,
            read: (offset: number, length: number) =>
              files.readBytes(`${folder}/${file}`, offset, Math.min(length, size - offset)),
          },
        })),
      ];
      const name = fileNameOf(manifest);
      const path = outboxPath(name, new Date(exportedAt));
      const progress = stage(stage(onProgress, 0.1, 1), place / shares.length, (place + 1) / shares.length);
      await writeWhole(files, path, (write) => writeZip(items, write, progress));
      parts.push({ name, path });
    }
  } catch (cause) {
    await files.remove(OUTBOX).catch(() => undefined);
    throw cause;
  }
  return { parts, absentFiles: listed.size - present.length };
}
