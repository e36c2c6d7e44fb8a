// Purging frees the space of deleted records, once a full archive holds them.
import { filesOf } from '@/records/definitions';
import { type AnyRecord } from '@/records/register';

import { type OnProgress, progressTicker, stage } from '@/util/progress';
import { checksumFileOf } from '../media/fileCheck';
import { thumbnailOf } from '../media/projectFiles';
import { inFullArchive } from './exportLog';
import type { OpenProject } from './openProject';

const FILE_FOLDERS = ['media', 'thumbnails', 'checksums'];

/** Whatever stays can be restored whole: it keeps the records above it, and those deleted with them. */
function purgeable(project: OpenProject, archived: (head: AnyRecord) => boolean): AnyRecord[] {
  const deleted = project.deletedRecords();
  const staying = new Set<string | undefined>(
    deleted
      .filter(({ kind, id }) => !project.headsOf(kind, id).every(archived))
      .flatMap((record) => project.index.withAncestors(record).map(({ id }) => id)),
  );
  return deleted.filter(({ id, deletedWith }) => !staying.has(id) && !staying.has(deletedWith));
}

/** The deleted records that the last full archive holds. What was deleted with one is not counted again. */
export async function countPurgeable(project: OpenProject): Promise<number> {
  return purgeable(project, await inFullArchive(project)).filter((record) => project.wasDeletedItself(record))
    .length;
}

/** Removes their content for good, then every file that no record lists, such as a copy cut short. */
export async function purgeDeleted(project: OpenProject, onProgress?: OnProgress): Promise<void> {
  const { files, folder } = project;
  // Listed first: a file that arrives during the purge may not have its record yet.
  const stored: string[] = [];
  for (const name of FILE_FOLDERS)
    for (const file of await files.list(`${folder}/${name}`)) stored.push(`${name}/${file}`);

  const archived = await inFullArchive(project);
  await project.purge(() => purgeable(project, archived), stage(onProgress, 0, 0.9));
  await project.settled();

  const listed = project.allHeads().flatMap(filesOf);
  const kept = new Set([...listed, ...listed.map(thumbnailOf), ...listed.map(checksumFileOf)]);
  const tick = progressTicker(stage(onProgress, 0.9, 1));
  for (const [done, file] of stored.entries()) {
    if (!kept.has(file)) await files.remove(`${folder}/${file}`);
    await tick(done, stored.length);
  }
}
