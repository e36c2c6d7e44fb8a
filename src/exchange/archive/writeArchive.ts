import { filesOf } from '@/records/definitions';
import { type AnyRecord } from '@/records/register';
import { newExportFolder } from '@/storage/files/exportFolder';
import { sha256Hex, writeWhole } from '@/storage/files/fileStore';
import { asciiJson, FORMAT_VERSION } from '@/storage/files/format';
import { checkFreeSpace } from '@/storage/files/freeSpace';
import { type CheckedFile, checkedFiles } from '@/storage/media/fileCheck';
import type { OpenProject } from '@/storage/project/openProject';
import { type OnProgress, stage } from '@/util/progress';

import { writeZip, type ZipItem } from '../zip/writeZip';
import { fileShares, type RecordShare, recordShares } from './archiveParts';
import { fileFaults, versionFault } from './faults';
import { ARCHIVE_LIMITS, type ArchiveLimits } from './limits';
import { damagedEntry, MANIFEST, type Manifest, recordsEntry, VIEW } from './manifest';

export interface ArchiveOrder extends Pick<Manifest, 'content' | 'name' | 'scope'> {
  versions: readonly AnyRecord[];
  view?: unknown;
  limits?: ArchiveLimits;
}

export interface WrittenArchive {
  /** To share. They stay for a day, or until the next export of the same kind. */
  parts: { name: string; path: string }[];
  /** A line for each record or file that an import of it will not bring back. */
  faults: string[];
}

interface PartContent {
  records: RecordShare;
  media: CheckedFile[];
}

/** At most 80 letters, which any system takes. */
function fileNameOf({ name, deviceName, exportedAt, scope, part, parts }: Manifest): string {
  const words = [name.slice(0, 30), deviceName.slice(0, 15), exportedAt.slice(0, 16).replace(':', '')];
  if (scope === 'database') words.push('database');
  if (parts > 1) words.push(`part ${part} of ${parts}`);
  return `${words.join(' ').replace(/[^\p{L}\p{N}]+/gu, '-')}.zip`;
}

/** Checks the records and their files, and shares them out. Each share of the files goes with all its records. */
async function contentOf(
  project: OpenProject,
  { versions, scope, limits = ARCHIVE_LIMITS }: ArchiveOrder,
  onProgress: OnProgress,
): Promise<{ contents: PartContent[]; faults: string[] }> {
  const contents: PartContent[] = [];
  let faults: string[] = [];
  const onFault = (version: AnyRecord, fault: string): void =>
    void faults.push(versionFault(version, fault, project.index));
  const shares = await recordShares(versions, limits, onFault, stage(onProgress, 0, 0.6));
  for (const [place, records] of shares.entries()) {
    const listed = [...new Set(scope === 'full' ? records.sound.flatMap(filesOf) : [])];
    const progress = stage(stage(onProgress, 0.6, 1), place / shares.length, (place + 1) / shares.length);
    const present = await checkedFiles(project, listed, progress);
    const capacityBytes = limits.contentBytes - records.bytes;
    const lacking = new Map(listed.map((file) => [file, 'not on this device']));
    for (const { file, size, intact } of present) {
      if (size > capacityBytes) lacking.set(file, 'too large for an archive');
      else if (!intact) lacking.set(file, 'damaged on this device');
      else lacking.delete(file);
    }
    faults = faults.concat(fileFaults(records.sound, lacking, project.index));
    const fitting = present.filter(({ size }) => size <= capacityBytes);
    for (const media of fileShares(fitting, capacityBytes, limits.files)) contents.push({ records, media });
  }
  return { contents, faults };
}

function mediaItem({ files, folder }: OpenProject, { file, size, intact }: CheckedFile): ZipItem {
  const read = (offset: number, length: number): Promise<Uint8Array> =>
    files.readBytes(`${folder}/${file}`, offset, Math.min(length, size - offset));
  return { name: intact ? file : damagedEntry(file), content: size > 0 ? { size, read } : '' };
}

/** Writes any set of versions with their files, in as many parts as the limits ask for. */
export async function writeArchive(
  project: OpenProject,
  order: ArchiveOrder,
  onProgress?: OnProgress,
): Promise<WrittenArchive> {
  const { files, id, author } = project;
  const { content, name, scope } = order;
  const { contents, faults } = await contentOf(project, order, stage(onProgress, 0, 0.3));
  const view = asciiJson(order.view ?? null);
  const viewFits = view.length <= ARCHIVE_LIMITS.viewBytes;
  if (!viewFits) faults.push('What is hidden, and the saved views: too large for an archive');
  const neededBytes = contents.reduce(
    (total, { records, media }) => media.reduce((sum, { size }) => sum + size, total + records.bytes),
    0,
  );
  const now = author.now();
  const exportFolder = await newExportFolder(files, `${id}-${content}-${scope}`, neededBytes, now);
  checkFreeSpace(neededBytes, await files.freeBytes());

  // Deflating takes ten times as long. It pays where the archive is made small on purpose, for a thin link.
  const deflate = scope === 'database';
  const parts: WrittenArchive['parts'] = [];
  try {
    for (const [place, { records, media }] of contents.entries()) {
      const recordHashes: string[] = [];
      for (const bytes of records.entries)
        recordHashes.push(await sha256Hex(files, bytes as Uint8Array<ArrayBuffer>));
      const manifest: Manifest = {
        format: FORMAT_VERSION,
        content,
        name,
        scope,
        projectId: id,
        deviceName: author.deviceName(),
        exportedAt: now.toISOString(),
        part: place + 1,
        parts: contents.length,
        recordEntries: records.entries.length,
        recordHashes,
        files: media.filter(({ intact }) => intact).map(({ file }) => file),
      };
      const items: ZipItem[] = [
        { name: MANIFEST, content: asciiJson(manifest), deflate: true },
        { name: VIEW, content: viewFits ? view : 'null', deflate: true },
        ...records.entries.map((bytes, entry) => ({ name: recordsEntry(entry), content: bytes, deflate })),
        ...media.map((file) => mediaItem(project, file)),
      ];
      const fileName = fileNameOf(manifest);
      const path = `${exportFolder}/${fileName}`;
      const progress = stage(
        stage(onProgress, 0.3, 1),
        place / contents.length,
        (place + 1) / contents.length,
      );
      await writeWhole(files, path, (write) => writeZip(items, write, progress));
      parts.push({ name: fileName, path });
    }
  } catch (cause) {
    await files.remove(exportFolder).catch(() => undefined);
    throw cause;
  }
  return { parts, faults };
}
