// A project's records on disk: snapshot N holds everything from before journal N. So where a snapshot is
// damaged, an older one and the journals since hold the same.
import type { OnProgress } from '@/util/progress';
import type { FileStore } from '../files/fileStore';
import { type Commits, readCommits } from './commitLines';
import { type Loss, lossAmong } from './damageReport';

export interface RecordFile {
  name: string;
  role: 'snapshot' | 'journal';
  generation: number;
}

export type ReadFile = RecordFile & Commits;

export function fileName(role: RecordFile['role'], generation: number): string {
  return `${role}-${String(generation).padStart(6, '0')}.jsonl`;
}

/** A folder's snapshots and journals, oldest first. */
export async function recordFilesIn(files: FileStore, folder: string): Promise<RecordFile[]> {
  return (await files.list(folder))
    .flatMap((name) => {
      const match = /^(snapshot|journal)-(\d+)\.jsonl$/.exec(name);
      return match ? [{ name, role: match[1] as RecordFile['role'], generation: Number(match[2]) }] : [];
    })
    .sort((a, b) => a.generation - b.generation || (a.role === 'snapshot' ? -1 : 1));
}

const isWholeSnapshot = (file?: ReadFile): boolean => file?.role === 'snapshot' && !file.damaged;

/** The newest whole snapshot and every file after it, or all the files where there is none. Oldest first. */
export async function readNeededFiles(
  files: FileStore,
  folder: string,
  recordFiles: readonly RecordFile[],
  onProgress?: OnProgress,
): Promise<ReadFile[]> {
  const read: ReadFile[] = [];
  for (const file of [...recordFiles].reverse()) {
    // A journal is small beside its snapshot.
    const commits = await readCommits(
      files,
      `${folder}/${file.name}`,
      file.role === 'snapshot' ? onProgress : undefined,
    );
    const damaged = commits.damaged || (file.role === 'snapshot' && commits.lastCommit === 0);
    read.unshift({ ...file, ...commits, damaged });
    if (isWholeSnapshot(read[0])) break;
  }
  // A journal appears together with its first commit. In format 1, a kill could leave one without.
  if (!read[0]?.unchecked) for (const file of read) file.damaged ||= file.lastCommit === 0;
  return read;
}

/** When the work was saved that none of these files still holds. Null if they hold all of it. */
export function lossIn(read: readonly ReadFile[], now: Date): Loss | null {
  const hasBase = isWholeSnapshot(read[0]);
  const needed = read.filter(({ role, damaged }) => !(hasBase && damaged && role === 'snapshot'));
  if (hasBase && !needed.some(({ damaged }) => damaged)) return null;
  // A file that lacks lines, with no trace of where they were, is in doubt from end to end.
  const timesMs = needed.flatMap(({ damaged, timesMs }) =>
    damaged && !timesMs.includes(null) ? [null] : timesMs,
  );
  return lossAmong(hasBase ? timesMs : [null, ...timesMs], now);
}
