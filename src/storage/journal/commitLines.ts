// Journals and snapshots are JSON lines. A commit is one or more lines, and counts only when all of
// them are there. Each line starts with its line break, so a cut write never spoils the next one.
import type { AnyRecord } from '@/records/register';
import { upgraded } from '@/records/upgrade';

import { addTo } from '@/util/groupBy';
import { type OnProgress, progressTicker, stage } from '@/util/progress';
import { asciiJsonLists, FORMAT_VERSION, NewerFormatError, parseJsonOrNull } from '../files/format';

interface Line {
  format: number;
  commit: number;
  versions: AnyRecord[];
  part: number;
  parts: number;
}

const LINE_START = '{"format":';
const LINE_END = /"parts":\d+\}$/;

export async function writeCommit(
  write: (text: string) => Promise<void>,
  commit: number,
  versions: readonly AnyRecord[],
  onProgress?: OnProgress,
): Promise<void> {
  // All are made first, since the first line must say how many there are.
  const lists = await asciiJsonLists(versions, ',', stage(onProgress, 0, 0.6));
  const tick = progressTicker(stage(onProgress, 0.6, 1));
  for (const [done, list] of lists.entries()) {
    await tick(done, lists.length);
    await write(
      `\n${LINE_START}${FORMAT_VERSION},"commit":${commit},"versions":${list},"part":${done + 1},"parts":${lists.length}}`,
    );
  }
}

interface Commits {
  /** The versions of each finished commit, line by line, in order. */
  batches: AnyRecord[][];
  lastCommit: number;
  /** Something is wrong that an interrupted write cannot explain. */
  damaged: boolean;
  /** Readable lines of commits that are not whole. */
  leftovers: AnyRecord[][];
}

function versionsOf({ versions, format }: Line): AnyRecord[] {
  return format === FORMAT_VERSION ? versions : versions.map((version) => upgraded(version, format));
}

function isCutShort(text: string): boolean {
  return LINE_START.startsWith(text) || (text.startsWith(LINE_START) && !LINE_END.test(text));
}

export function readCommits(fileText: string): Commits {
  // A commit that was reported as failed has its number used again, and gives way to the later one.
  const commits = new Map<number, Line[]>();
  // The app writes only ASCII, so this is a byte that could not be read.
  let damaged = fileText.includes('\ufffd');
  for (const text of fileText.split('\n')) {
    const line = parseJsonOrNull(text) as Line | null;
    if (line && line.format > FORMAT_VERSION) throw new NewerFormatError(line.format);
    if (!line || !Array.isArray(line.versions)) damaged ||= !isCutShort(text);
    else if (line.part === 1) commits.set(line.commit, [line]);
    else addTo(commits, line.commit, line);
  }

  const read: Commits = { batches: [], lastCommit: 0, damaged, leftovers: [] };
  for (const [commit, lines] of commits) {
    const whole = lines.length === lines[0].parts;
    (whole ? read.batches : read.leftovers).push(...lines.map(versionsOf));
    if (!whole) continue;
    if (commit !== read.lastCommit + 1) read.damaged = true;
    read.lastCommit = commit;
  }
  return read;
}
