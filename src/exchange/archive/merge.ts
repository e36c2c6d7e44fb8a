// A merge is the union of both sides' versions, less those that another replaces. It writes no
// version of its own and reads no clock, so archives give the same result in any order.
import { filesOf, KINDS_WITH_FILES } from '@/records/definitions';
import { BLANK_PROJECT } from '@/records/kinds/project';
import { projectLimitProblem } from '@/records/limits';
import type { AnyRecord, Kind } from '@/records/register';
import { haveSameContent } from '@/records/versions';
import { type Author, stampFor } from '@/storage/project/author';
import { noteArrivals, noteImport } from '@/storage/project/exportLog';
import type { OpenProject } from '@/storage/project/openProject';
import { folderOf, type ProjectLibrary } from '@/storage/project/projectLibrary';
import { RecordIndex } from '@/storage/project/recordIndex';
import { type OnProgress, progressTicker, stage } from '@/util/progress';

import type { ZipEntry } from '../zip/readZip';
import { Arrivals } from './arrivals';
import { copyFiles, filesToCopy } from './copyFiles';
import { fileFaults } from './faults';
import type { Manifest } from './manifest';
import { type Archive, damaged, readVersions } from './readArchive';

type Outcome = 'new' | 'identical' | 'updated' | 'deleted' | 'conflicting';

export interface MergePlan {
  /** Of the archive's records. One that is older than this device's counts as identical. */
  counts: Record<Outcome, number>;
  newIds: Set<string>;
  versions: AnyRecord[];
  files: ZipEntry[];
  /** A line for each record or file of the archive that cannot be taken. */
  leftOut: string[];
  /** The archive is of the sample project. */
  synthetic: boolean;
  into: OpenProject | ProjectLibrary;
  projectId: string;
  /** Null for a project that is new to this device. */
  project: OpenProject | null;
}

const VERSIONS_AT_ONCE = 1000;

/** Null for the deletion of a record that this device never had. */
function outcomeOf(
  kind: Kind,
  id: string,
  changed: boolean,
  before: RecordIndex,
  after: RecordIndex,
): Outcome | null {
  const was = before.get(kind, id);
  const is = after.get(kind, id);
  const dispute = after.disputeOf(id);
  if (dispute && dispute !== 'withParent' && (changed || !before.disputeOf(id))) return 'conflicting';
  if (!is) return was ? 'deleted' : before.latest(kind, id) ? 'identical' : null;
  if (!was) return 'new';
  return was === is || haveSameContent(was, is) ? 'identical' : 'updated';
}

async function tally(
  { sameIds, records, news }: Arrivals,
  before: RecordIndex,
  after: RecordIndex,
  onProgress: OnProgress,
): Promise<Pick<MergePlan, 'counts' | 'newIds'>> {
  const tick = progressTicker(onProgress);
  const identical = sameIds.filter((id) => !records.has(id)).length;
  const counts = { new: 0, identical, updated: 0, deleted: 0, conflicting: 0 };
  const changedIds = new Set(news.map(({ id }) => id));
  const newIds = new Set<string>();
  const ids = Array.from(records.keys());
  for (let done = 0; done < ids.length; done++) {
    if (done % VERSIONS_AT_ONCE === 0) await tick(done, ids.length);
    const id = ids[done];
    const kind = records.get(id)!;
    if (kind === 'device') continue;
    const changed = changedIds.has(id);
    const outcome = outcomeOf(kind, id, changed, before, after);
    // The project's own settings are a record only to the user who must choose between two.
    if (outcome && (kind !== 'project' || outcome === 'updated' || outcome === 'conflicting'))
      counts[outcome]++;
    if (changed && !before.latest(kind, id)) newIds.add(id);
  }
  return { counts, newIds };
}

/** The content of what was purged here comes back if it is shown again, or if other content hangs on it. */
function neededBack(
  { news, refills }: Arrivals,
  wantedIds: readonly string[],
  after: RecordIndex,
): AnyRecord[] {
  if (refills.length === 0) return [];
  const above = news.flatMap((version) => (version.purged ? [] : after.withAncestors(version)));
  const needed = new Set<string | undefined>(above.map(({ id }) => id).concat(wantedIds));
  return refills.filter(
    ({ kind, id, deletedWith }) => after.get(kind, id) || needed.has(id) || needed.has(deletedWith),
  );
}

function headsWithFiles(index: RecordIndex): AnyRecord[] {
  return KINDS_WITH_FILES.flatMap((kind) =>
    index.everLogged(kind).flatMap(({ id }) => index.headsOf(kind, id)),
  );
}

/** So that the other records of a backup can still be reached. A sound archive later offers the real ones. */
function standInSettings({ projectId: id, name }: Manifest, author: Author): AnyRecord {
  return stampFor(author, id)({ kind: 'project', id, fields: { ...BLANK_PROJECT, name } }, []);
}

/** What merging would do. The records in `wantedIds` get their content back even if they were purged here. */
export async function planMerge(
  archive: Archive,
  into: OpenProject | ProjectLibrary,
  onProgress?: OnProgress,
  wantedIds: readonly string[] = [],
): Promise<MergePlan> {
  const { manifest } = archive;
  const project = 'index' in into ? into : null;
  const projectId = project?.id ?? manifest.projectId;
  const before = project?.index ?? new RecordIndex();
  const arrivals = new Arrivals(before, projectId, into.author.deviceId);
  let synthetic = false;
  const take = (version: AnyRecord): void => {
    if (version.kind === 'project') synthetic ||= version.synthetic === true;
    arrivals.take(version);
  };
  const unread = await readVersions(archive, into.files, take, stage(onProgress, 0, 0.6));
  if (arrivals.records.size + arrivals.sameIds.length === 0 && unread.length > 0)
    throw damaged('none of its records can be read');

  const after = before.copy();
  const tried = arrivals.news.concat(arrivals.refills);
  const tick = progressTicker(stage(onProgress, 0.6, 0.7));
  for (let done = 0; done < tried.length; done += VERSIONS_AT_ONCE) {
    after.add(tried.slice(done, done + VERSIONS_AT_ONCE));
    await tick(done, tried.length);
  }
  after.review();
  const { counts, newIds } = await tally(arrivals, before, after, stage(onProgress, 0.7, 0.8));
  // A project's own archives always merge: they hold nothing but its loggers' work.
  const overLimit =
    projectId !== manifest.projectId && projectLimitProblem(before.allHeads().length, newIds.size);
  if (overLimit) throw new Error(overLimit);

  const back = neededBack(arrivals, wantedIds, after);
  const versions = arrivals.news.concat(back);
  const leftOut = unread.concat(arrivals.faults(after));
  if (!project && !after.get('project', projectId)) {
    versions.push(standInSettings(manifest, into.author));
    leftOut.unshift('The project’s settings: check its coordinate system and declination');
  }

  // Files that are about to be cleared away must not be counted on.
  if (!('index' in into)) await into.tidied();
  const stillPurged = new Set(arrivals.refills);
  for (const version of back) stillPurged.delete(version);
  const owners = headsWithFiles(after).filter((head) => !stillPurged.has(head));
  const place = { files: into.files, folder: folderOf(projectId) };
  const { copies, faults } = await filesToCopy(archive, owners, place, stage(onProgress, 0.8, 1));
  return {
    ...{ counts, newIds, versions, synthetic, into, projectId, project },
    files: copies,
    leftOut: leftOut.concat(fileFaults(owners, faults, after)),
  };
}

/**
 * Files first, then one commit: a kill at any point leaves the records wholly before or wholly after.
 * Gives the files that turned out to be damaged in the archive, and were left out.
 */
export async function applyMerge(
  { into, projectId, versions, files }: MergePlan,
  onProgress?: OnProgress,
): Promise<string[]> {
  const split = files.length > 0 ? 0.8 : 0;
  const place = { files: into.files, folder: folderOf(projectId) };
  let damagedFiles: string[] = [];
  const addFiles = async (): Promise<void> => {
    damagedFiles = await copyFiles(files, place, stage(onProgress, 0, split));
  };
  if ('index' in into) {
    const names = new Set(files.map(({ name }) => name));
    const owners = headsWithFiles(into.index).filter((head) => filesOf(head).some((file) => names.has(file)));
    await noteArrivals(place, versions.concat(owners));
    await addFiles();
    if (files.length > 0) into.filesArrived();
    // The files stay if this fails: a commit that reports a failure may yet have reached the disk.
    await into.addVersions(versions, stage(onProgress, split, 1));
  } else {
    const prepare = (): Promise<void> => addFiles().then(() => noteImport(place, versions));
    await into.receive(projectId, versions, prepare, stage(onProgress, split, 1));
  }
  return damagedFiles;
}

/** A line for each record of the project that lists one of the files that `applyMerge` left out. */
export function damagedFileLines({ index }: OpenProject, damagedFiles: readonly string[]): string[] {
  const faults = new Map(damagedFiles.map((file) => [file, 'damaged in the archive']));
  return fileFaults(headsWithFiles(index), faults, index);
}
