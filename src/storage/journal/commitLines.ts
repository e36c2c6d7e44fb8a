// A commit is one or more checked lines, and counts only when all of them are there. Its last line says
// how many there are.
import { type AnyRecord, KINDS } from '@/records/register';
import { upgraded } from '@/records/upgrade';

import { addTo } from '@/util/groupBy';
import { type OnProgress, progressTicker } from '@/util/progress';
import { checkedLine, eachLine, type StoredLine } from '../files/checkedLines';
import type { FileStore } from '../files/fileStore';
import { asciiJsonList, FORMAT_VERSION } from '../files/format';

type Line = StoredLine<{
  format: number;
  commit: number;
  /** Not in format 1. */
  timeMs?: number;
  versions: AnyRecord[];
  part: number;
  parts?: number;
}>;

export interface Commit {
  number: number;
  timeMs: number;
  versions: readonly AnyRecord[];
}

export async function writeCommit(
  files: FileStore,
  write: (text: string) => Promise<void>,
  { number, timeMs, versions }: Commit,
  onProgress?: OnProgress,
): Promise<void> {
  const tick = progressTicker(onProgress);
  for (let done = 0, part = 1; done < versions.length; part++) {
    await tick(done, versions.length);
    const { json, end } = asciiJsonList(versions, done, ',');
    const parts = end === versions.length ? `,"parts":${part}` : '';
    await write(
      await checkedLine(
        files,
        `{"commit":${number},"timeMs":${timeMs},"versions":${json},"part":${part}${parts}}`,
      ),
    );
    done = end;
  }
}

export interface Commits {
  /** The versions of each finished commit, line by line. After damage, those of every readable line. */
  batches: AnyRecord[][];
  lastCommit: number;
  /** Something is wrong that an interrupted write cannot explain. */
  damaged: boolean;
  /** Has lines without a check. */
  unchecked: boolean;
  /** When each line was written, with null for each that is damaged or does not say. */
  timesMs: (number | null)[];
}

export async function readCommits(files: FileStore, path: string, onProgress?: OnProgress): Promise<Commits> {
  const lines: (Line | null)[] = [];
  // Upgraded line by line, as a large project does not fit in memory twice.
  await eachLine<Line>(
    files,
    path,
    (line) => lines.push(line && isSound(line) ? upToDate(line) : null),
    onProgress,
  );
  // A commit that was reported as failed has its number used again, and gives way to the later one.
  const commits = new Map<number, Line[]>();
  for (const line of lines) {
    if (line?.part === 1) commits.set(line.commit, [line]);
    else if (line) addTo(commits, line.commit, line);
  }
  const finished = [...commits.values()].filter((parts) => parts.length === parts[parts.length - 1].parts);
  const damaged = lines.includes(null) || finished.some(([{ commit }], place) => commit !== place + 1);

  return {
    batches: (damaged ? [...commits.values()] : finished).flat().map(({ versions }) => versions),
    lastCommit: finished.length,
    damaged,
    unchecked: lines.some((line) => line && !line.check),
    timesMs: lines.map((line) => line?.timeMs ?? null),
  };
}

/** Whether every line passes its check, and the last one ends a commit. It holds on to no version. */
export async function isWhole(files: FileStore, path: string): Promise<boolean> {
  let [damaged, finished] = [false, false];
  await eachLine<Line>(files, path, (line) => {
    damaged ||= !line?.check;
    finished = line?.parts !== undefined;
  });
  return finished && !damaged;
}

function upToDate(line: Line): Line {
  if (line.format === FORMAT_VERSION) return line;
  return { ...line, versions: line.versions.map((version) => upgraded(version, line.format)) };
}

/** Damage to a line without a check must at least not stop the project opening. */
function isSound({ check, versions }: Line): boolean {
  const hasEnvelope = (version: AnyRecord | null): boolean =>
    KINDS.includes(version?.kind as AnyRecord['kind']) &&
    !!version?.id &&
    Array.isArray(version.replaces) &&
    (version.kind !== 'project' || version.id === version.projectId);
  return Array.isArray(versions) && (check !== undefined || versions.every(hasEnvelope));
}
