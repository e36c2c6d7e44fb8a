import { filesOf } from '@/records/definitions';
import { type AnyRecord } from '@/records/register';
import { newExportFolder } from '@/storage/files/exportFolder';
import { writeWhole } from '@/storage/files/fileStore';
import { asciiJson, asciiJsonLists, FORMAT_VERSION } from '@/storage/files/format';
import { checkFreeSpace } from '@/storage/files/freeSpace';
import type { OpenProject } from '@/storage/project/openProject';
import { type OnProgress, stage } from '@/util/progress';

import { MAX_UNPACKED_BYTES } from '../zip/readZip';
import { writeZip, type ZipItem } from '../zip/writeZip';
import { checkedFiles, sharesOf } from './archivedFiles';
import { MANIFEST, type Manifest, recordsEntry, VIEW } from './manifest';

export interface ArchiveOrder extends Pick<Manifest, 'content' | 'name' | 'scope'> {
  versions: readonly AnyRecord[];
  view?: unknown;
  maxPartBytes?: number;
}

export interface WrittenArchive {
  /** To share. They stay for a day, or until the next export of the same kind. */
  parts: { name: string; path: string }[];
  /** Files that records list and this device does not have, or has only damaged. */
  absentFiles: number;
}

/** Room for the manifest and the zip's own headers. */
const MAX_PART_BYTES = MAX_UNPACKED_BYTES - 50e6;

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
  const texts = await asciiJsonLists(versions, ',\n', stage(onProgress, 0, 0.1));
  const listed = [...new Set(about.scope === 'full' ? versions.flatMap(filesOf) : [])];
  const present = await checkedFiles(files, folder, listed, stage(onProgress, 0.1, 0.2));
  const recordBytes = texts.reduce((sum, { length }) => sum + length, 0);
  const shares = sharesOf(present, maxPartBytes - recordBytes);
  const neededBytes = present.reduce((sum, { size }) => sum + size, recordBytes * shares.length);
  const now = author.now();
  const exportFolder = await newExportFolder(
    files,
    `${id}-${about.content}-${about.scope}`,
    neededBytes,
    now,
  );
  checkFreeSpace(neededBytes, await files.freeBytes());

  // Deflating takes ten times as long. It pays where the archive is made small on purpose, for a thin link.
  const deflate = about.scope === 'database';
  const parts: WrittenArchive['parts'] = [];
  try {
    for (const [place, share] of shares.entries()) {
      const manifest: Manifest = {
        format: FORMAT_VERSION,
        ...about,
        projectId: id,
        deviceName: author.deviceName(),
        exportedAt: now.toISOString(),
        part: place + 1,
        parts: shares.length,
        recordEntries: texts.length,
        files: share.filter(({ damaged }) => !damaged).map(({ file }) => file),
      };
      const items: ZipItem[] = [
        { name: MANIFEST, content: asciiJson(manifest), deflate: true },
        { name: VIEW, content: asciiJson(view), deflate: true },
        ...texts.map((content, entry) => ({ name: recordsEntry(entry), content, deflate })),
        ...share.map(({ file, size, damaged }) => ({
          // What is left of a photo may still be worth having.
          name: damaged ? `damaged/${file}` : file,
          content: {
            size,
            read: (offset: number, length: number) =>
              files.readBytes(`${folder}/${file}`, offset, Math.min(length, size - offset)),
          },
        })),
      ];
      const name = fileNameOf(manifest);
      const path = `${exportFolder}/${name}`;
      const progress = stage(stage(onProgress, 0.2, 1), place / shares.length, (place + 1) / shares.length);
      await writeWhole(files, path, (write) => writeZip(items, write, progress));
      parts.push({ name, path });
    }
  } catch (cause) {
    await files.remove(exportFolder).catch(() => undefined);
    throw cause;
  }
  return { parts, absentFiles: listed.length - present.filter(({ damaged }) => !damaged).length };
}
