// Which versions have left this device in an archive. The versions of one commit share their id.
import { z } from 'zod';

import { filesOf } from '@/records/definitions';
import { type AnyRecord } from '@/records/register';

import { SidecarFile } from '../files/sidecarFile';
import type { OpenProject } from './openProject';

const logSchema = z.object({ full: z.array(z.string()), database: z.array(z.string()) });
type ExportLog = z.infer<typeof logSchema>;
export type ArchiveScope = keyof ExportLog;

const NEVER_EXPORTED: ExportLog = { full: [], database: [] };

function logFile({ files, folder }: OpenProject): SidecarFile<ExportLog> {
  return new SidecarFile(files, `${folder}/exported`, logSchema);
}

export async function noteExport(
  project: OpenProject,
  scope: ArchiveScope,
  versions: readonly AnyRecord[],
): Promise<void> {
  const file = logFile(project);
  const before = await file.read();
  const ids = [...new Set(versions.map(({ version }) => version))];
  await file.write({
    full: scope === 'full' ? ids : (before?.full ?? []),
    database: scope === 'full' ? [] : ids,
  });
  // The card's summary is otherwise made again only when the records change.
  await new SidecarFile(project.files, `${project.folder}/summary`, z.unknown()).remove();
}

/** Records that this device changed and no archive holds. A database archive does not save a photo. */
export async function countUnexported(project: OpenProject): Promise<number> {
  const log = (await logFile(project).read()) ?? NEVER_EXPORTED;
  const [full, database] = [new Set(log.full), new Set(log.database)];
  const isUnexported = (head: AnyRecord): boolean =>
    head.kind !== 'device' &&
    head.deviceId === project.author.deviceId &&
    !full.has(head.version) &&
    (!database.has(head.version) || filesOf(head).length > 0);
  return new Set(
    project
      .allHeads()
      .filter(isUnexported)
      .map(({ id }) => id),
  ).size;
}

export async function inFullArchive(project: OpenProject): Promise<(head: AnyRecord) => boolean> {
  const full = new Set((await logFile(project).read())?.full);
  return ({ version }) => full.has(version);
}
