// Archives wait here for the app that they were shared with, which may read them minutes later.
// Each export's folder is named `<time in milliseconds>-<subject>`.
import type { FileStore } from './fileStore';

const OUTBOX = 'outbox';
const KEEP_MS = 24 * 3600 * 1000;
const ROOM_FOR_LOGGING_BYTES = 500e6;

async function clear(files: FileStore, goes: (name: string) => boolean): Promise<void> {
  for (const name of (await files.list(OUTBOX)).filter(goes)) await files.remove(`${OUTBOX}/${name}`);
}

/** A folder for an export. It replaces the last one of its subject, and the others only if it needs their room. */
export async function outboxFolder(
  files: FileStore,
  subject: string,
  neededBytes: number,
  now: Date,
): Promise<string> {
  await clear(files, (name) => name.endsWith(`-${subject}`));
  if ((await files.freeBytes()) < neededBytes + ROOM_FOR_LOGGING_BYTES) await files.remove(OUTBOX);
  return `${OUTBOX}/${now.getTime()}-${subject}`;
}

/** Frees the space of an archive after a day. */
export function clearOldArchives(files: FileStore, now: Date): Promise<void> {
  return clear(files, (name) => !(Math.abs(now.getTime() - parseInt(name, 10)) < KEEP_MS));
}
