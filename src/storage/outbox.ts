// Archives wait here for the app that they were shared with, which may read them minutes later.
// Each export's folder is named by its time in milliseconds.
import type { FileStore } from './fileStore';

export const OUTBOX = 'outbox';
const KEEP_MS = 24 * 3600 * 1000;

export function outboxPath(name: string, now: Date): string {
  return `${OUTBOX}/${now.getTime()}/${name}`;
}

/** Frees the space of an archive after a day. */
export async function clearOldArchives(files: FileStore, now: Date): Promise<void> {
  for (const name of await files.list(OUTBOX)) {
    const recent = Math.abs(now.getTime() - Number(name)) < KEEP_MS;
    if (!recent) await files.remove(`${OUTBOX}/${name}`);
  }
}
