// Archives wait here for the app that they were shared with, which may read them minutes later.
// Each export's folder is named `<time in milliseconds>-<subject>`.
import type { FileStore } from './fileStore';

const EXPORTS_FOLDER = 'outbox';
const KEEP_MS = 24 * 3600 * 1000;
const LOGGING_RESERVE_BYTES = 500e6;

async function clear(files: FileStore, goes: (name: string) => boolean): Promise<void> {
  for (const name of (await files.list(EXPORTS_FOLDER)).filter(goes))
    await files.remove(`${EXPORTS_FOLDER}/${name}`);
}

/** A folder for an export. It replaces the last one of its subject, and the others only if it needs their space. */
export async function newExportFolder(
  files: FileStore,
  subject: string,
  neededBytes: number,
  now: Date,
): Promise<string> {
  await clear(files, (name) => name.endsWith(`-${subject}`));
  if ((await files.freeBytes()) < neededBytes + LOGGING_RESERVE_BYTES) await files.remove(EXPORTS_FOLDER);
  return `${EXPORTS_FOLDER}/${now.getTime()}-${subject}`;
}

/** Frees the space of an archive after a day. */
export function clearOldArchives(files: FileStore, now: Date): Promise<void> {
  return clear(files, (name) => !(Math.abs(now.getTime() - parseInt(name, 10)) < KEEP_MS));
}

/** Removes the archives whose subject starts with this project's id. */
export function clearArchivesOf(files: FileStore, projectId: string): Promise<void> {
  return clear(files, (name) => name.includes(`-${projectId}-`));
}
