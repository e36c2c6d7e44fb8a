// Which versions are safe in an archive, whoever wrote them. The versions of one commit share their id.
import { z } from 'zod';

import { filesOf } from '@/records/definitions';
import { type AnyRecord } from '@/records/register';
import { progressTicker } from '@/util/progress';

import { SidecarFile } from '../files/sidecarFile';
import type { ProjectPlace } from '../media/fileCheck';
import type { OpenProject } from './openProject';

const logSchema = z.object({
  full: z.array(z.string()),
  database: z.array(z.string()),
  /** In the archive that this project was imported from. The user may not have kept it. */
  imported: z.array(z.string()).default([]),
});
type ExportLog = z.infer<typeof logSchema>;
export type ArchiveScope = 'full' | 'database';

const NEVER_EXPORTED: ExportLog = { full: [], database: [], imported: [] };
const RECORDS_PER_STEP = 1000;

let logWrites = 0;

function logFile({ files, folder }: ProjectPlace): SidecarFile<ExportLog> {
  return new SidecarFile(files, `${folder}/exported`, logSchema);
}

async function changeLog(place: ProjectPlace, change: Partial<ExportLog>): Promise<void> {
  const file = logFile(place);
  await file.write({ ...NEVER_EXPORTED, ...(await file.read()), ...change });
  logWrites++;
  // The card's summary is now out of date. It stays, to name the project if that cannot be read later.
  const card = new SidecarFile(place.files, `${place.folder}/summary`, z.looseObject({}));
  const cached = await card.read();
  if (cached) await card.write({ ...cached, fingerprint: '' });
}

const idsOf = (versions: readonly AnyRecord[]): string[] => [
  ...new Set(versions.map(({ version }) => version)),
];

/** Call it only once the archive is known to have left the app. */
export function noteExport(
  project: OpenProject,
  scope: ArchiveScope,
  versions: readonly AnyRecord[],
): Promise<void> {
  return changeLog(project, { ...(scope === 'full' && NEVER_EXPORTED), [scope]: idsOf(versions) });
}

export function noteImport(place: ProjectPlace, versions: readonly AnyRecord[]): Promise<void> {
  return changeLog(place, { imported: idsOf(versions) });
}

/**
 * No earlier export holds a version or a file that arrives now. It may hold the rest of that version's
 * commit, or that file's record, as after a damaged or a database-only archive.
 */
export async function noteArrivals(place: ProjectPlace, versions: readonly AnyRecord[]): Promise<void> {
  const { full, database } = (await logFile(place).read()) ?? NEVER_EXPORTED;
  const arriving = new Set(idsOf(versions));
  const stays = (id: string): boolean => !arriving.has(id);
  if (!full.every(stays) || !database.every(stays))
    await changeLog(place, { full: full.filter(stays), database: database.filter(stays) });
}

export interface ExportState {
  /** Records changed here or merged in since this device last exported or first imported the project. */
  unexportedCount: number;
  /** This device's own exports hold everything. */
  backedUp: boolean;
}

type HeadTest = (head: AnyRecord) => boolean;

async function testsOf(project: OpenProject): Promise<{ isUnexported: HeadTest; isChange: HeadTest }> {
  const log = (await logFile(project).read()) ?? NEVER_EXPORTED;
  const [full, database, imported] = [log.full, log.database, log.imported].map((ids) => new Set(ids));
  // A database archive does not save a photo.
  const isUnexported: HeadTest = (head) =>
    head.kind !== 'device' &&
    !full.has(head.version) &&
    !(database.has(head.version) && filesOf(head).length === 0);
  return { isUnexported, isChange: (head) => !imported.has(head.version) && isUnexported(head) };
}

export async function exportStateOf(project: OpenProject): Promise<ExportState> {
  const { isUnexported } = await testsOf(project);
  return {
    unexportedCount: await countUnexported(project),
    backedUp: !project.allHeads().some(isUnexported),
  };
}

interface Changes {
  /** They hold until a log is written again. */
  logWrites: number;
  isChange: HeadTest;
  ids: Set<string>;
  /** The records still to look at: at first all of them, then those of each commit. */
  waiting: AnyRecord[];
}

const changesOf = new WeakMap<OpenProject, Changes>();

/** The first count reads every record. Later ones read only what was saved since. */
export async function countUnexported(project: OpenProject, tick = progressTicker()): Promise<number> {
  if (changesOf.get(project)?.logWrites !== logWrites) {
    const read = { logWrites, ...(await testsOf(project)) };
    if (!changesOf.has(project))
      project.subscribe((versions) =>
        versions.forEach((version) => changesOf.get(project)!.waiting.push(version)),
      );
    changesOf.set(project, { ...read, ids: new Set(), waiting: project.allHeads() });
  }
  const { isChange, ids, waiting } = changesOf.get(project)!;
  while (waiting.length > 0) {
    for (const { kind, id } of waiting.splice(-RECORDS_PER_STEP))
      if (project.headsOf(kind, id).some(isChange)) ids.add(id);
      else ids.delete(id);
    await tick(0, 1);
  }
  return ids.size;
}

export async function inFullArchive(project: OpenProject): Promise<(head: AnyRecord) => boolean> {
  const full = new Set((await logFile(project).read())?.full);
  return ({ version }) => full.has(version);
}
