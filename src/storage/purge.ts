// Purging frees the space of deleted records, once a full archive holds them.
import { filesOf } from '@/geology/records';

import { inFullArchive } from './exportLog';
import type { OpenProject } from './openProject';
import { type OnProgress, pacer, stage } from './pacing';

const FILE_FOLDERS = ['media', 'thumbnails'];

const hashOf = (name: string): string | undefined => /[0-9a-f]{64}/.exec(name)?.[0];

/** The deleted records that the last full archive holds. What was deleted with one is not counted again. */
export async function countPurgeable(project: OpenProject): Promise<number> {
  const allowed = await inFullArchive(project);
  return project
    .deletedRecords()
    .filter(({ kind, id, deletedWith }) => !deletedWith && project.headsOf(kind, id).every(allowed)).length;
}

/** Removes their content for good, then every file that no record lists, such as a copy cut short. */
export async function purgeDeleted(project: OpenProject, onProgress?: OnProgress): Promise<void> {
  const { files, folder } = project;
  // Listed first: a file that arrives during the purge may not have its record yet.
  const stored: string[] = [];
  for (const name of FILE_FOLDERS)
    for (const file of await files.list(`${folder}/${name}`)) stored.push(`${name}/${file}`);

  await project.purge(await inFullArchive(project), stage(onProgress, 0, 0.9));
  await project.settled();

  const listed = project.allHeads().flatMap(filesOf);
  const kept = new Set([...listed, ...listed.map((file) => `thumbnails/${hashOf(file)}.jpg`)]);
  const pace = pacer(stage(onProgress, 0.9, 1));
  for (const [done, file] of stored.entries()) {
    if (!kept.has(file)) await files.remove(`${folder}/${file}`);
    await pace(done, stored.length);
  }
}
