// A merge is the union of both sides' versions, less those that another replaces. It writes no
// version of its own and reads no clock, so archives give the same result in any order.
import type { AnyRecord } from '@/records/register';
import { refilled, haveSameContent, withVersion } from '@/records/versions';
import type { OpenProject } from '@/storage/project/openProject';
import { folderOf, type ProjectLibrary } from '@/storage/project/projectLibrary';
import { RecordIndex } from '@/storage/project/recordIndex';
import { type OnProgress, progressTicker, stage } from '@/util/progress';

import type { ZipEntry } from '../zip/readZip';
import { copyFiles, filesToCopy } from './copyFiles';
import type { Archive } from './readArchive';

type Outcome = 'new' | 'identical' | 'updated' | 'deleted' | 'conflicting';

export interface MergePlan {
  /** Of the archive's records. One that is older than this device's counts as identical. */
  counts: Record<Outcome, number>;
  newIds: Set<string>;
  versions: AnyRecord[];
  files: ZipEntry[];
  into: OpenProject | ProjectLibrary;
  projectId: string;
  /** Null for a project that is new to this device. */
  project: OpenProject | null;
}

const VERSIONS_AT_ONCE = 1000;

/** Null for the deletion of a record that this device never had. */
function outcomeOf(
  { kind, id }: AnyRecord,
  changed: boolean,
  before: RecordIndex,
  after: RecordIndex,
): Outcome | null {
  const [was, is] = [before.get(kind, id), after.get(kind, id)];
  // What came back with its parent is part of the parent's conflict.
  if (after.disputeOf(id) && !is?.deletedWith && (changed || !before.disputeOf(id))) return 'conflicting';
  if (!is) return was ? 'deleted' : before.latest(kind, id) ? 'identical' : null;
  if (!was) return 'new';
  return was === is || haveSameContent(was, is) ? 'identical' : 'updated';
}

/** What to store of an arriving version, given this device's heads of its record. Null if it brings nothing. */
function newsIn(version: AnyRecord, heads: readonly AnyRecord[]): AnyRecord | null {
  if (heads.some((head) => head.version === version.version)) return null;
  if (heads.length === 0) return version;
  if (withVersion(heads, version) === heads) return null;
  // Another device's purge takes no content from this one.
  if (version.purged) return refilled(version, heads);
  return version;
}

/** This device's purged records that arriving work needs back, with the archive's content for them. */
function neededBack(
  wanted: readonly AnyRecord[],
  incoming: readonly AnyRecord[],
  before: RecordIndex,
): AnyRecord[] {
  const tombstones = before.allHeads().filter((head) => head.purged);
  if (tombstones.length === 0) return [];
  const theirs = new RecordIndex();
  theirs.add(incoming);
  const needed = new Set<string | undefined>(
    wanted.flatMap((version) => (version.deleted ? [] : theirs.withAncestors(version).map(({ id }) => id))),
  );
  return tombstones
    .filter(({ id, deletedWith }) => needed.has(id) || needed.has(deletedWith))
    .map((tombstone) => refilled(tombstone, theirs.headsOf(tombstone.kind, tombstone.id)))
    .filter((version) => !version.purged);
}

/**
 * What merging would do. Into another project, the archive's own settings are left out. `wantedBack` are
 * versions in the archive whose content is taken back even though it was purged here.
 */
export async function planMerge(
  archive: Archive,
  into: OpenProject | ProjectLibrary,
  onProgress?: OnProgress,
  wantedBack: readonly AnyRecord[] = [],
): Promise<MergePlan> {
  const project = 'index' in into ? into : null;
  const projectId = project?.id ?? archive.manifest.projectId;
  const before = project?.index ?? new RecordIndex();
  const incoming = archive.versions
    .filter(({ kind, id }) => kind !== 'project' || id === projectId)
    .map((version) => (version.projectId === projectId ? version : { ...version, projectId }));
  const tick = progressTicker(onProgress);

  const news: AnyRecord[] = [];
  for (const [done, version] of incoming.entries()) {
    if (done % VERSIONS_AT_ONCE === 0) await tick(done, 3 * incoming.length);
    if ((before.find(version.id) ?? version).kind !== version.kind)
      throw new Error('The archive is damaged: two different records share an id. Export it again.');
    const fresh = newsIn(version, before.headsOf(version.kind, version.id));
    if (fresh) news.push(fresh);
  }
  const versions = news.concat(neededBack(news.concat(wantedBack), incoming, before));

  const after = new RecordIndex();
  const all = before.allHeads().concat(versions);
  for (let done = 0; done < all.length; done += VERSIONS_AT_ONCE) {
    after.add(all.slice(done, done + VERSIONS_AT_ONCE));
    await tick(all.length + done, 3 * all.length);
  }
  after.review();

  const counts = { new: 0, identical: 0, updated: 0, deleted: 0, conflicting: 0 };
  const changedIds = new Set(news.map(({ id }) => id));
  const [seen, newIds] = [new Set<string>(), new Set<string>()];
  for (const [done, version] of incoming.entries()) {
    if (done % VERSIONS_AT_ONCE === 0) await tick(2 * incoming.length + done, 3 * incoming.length);
    if (version.kind === 'device' || seen.has(version.id)) continue;
    seen.add(version.id);
    const outcome = outcomeOf(version, changedIds.has(version.id), before, after);
    // The project's own settings are a record only to the user who must choose between two.
    const matters = version.kind !== 'project' || outcome === 'updated' || outcome === 'conflicting';
    if (outcome && matters) counts[outcome]++;
    if (!before.latest(version.kind, version.id)) newIds.add(version.id);
  }
  // Files that are about to be cleared away must not be counted on.
  if (!('index' in into)) await into.tidied();
  const files = await filesToCopy(archive, after.allHeads(), {
    files: into.files,
    folder: folderOf(projectId),
  });
  return { counts, newIds, versions, files, into, projectId, project };
}

/** Files first, then one commit: a kill at any point leaves the records wholly before or wholly after. */
export async function applyMerge(
  { into, projectId, versions, files }: MergePlan,
  onProgress?: OnProgress,
): Promise<void> {
  const split = files.length > 0 ? 0.8 : 0;
  const addFiles = (): Promise<void> =>
    copyFiles(files, { files: into.files, folder: folderOf(projectId) }, stage(onProgress, 0, split));
  if (!('index' in into)) return into.receive(projectId, versions, addFiles, stage(onProgress, split, 1));
  await addFiles();
  // The files stay if this fails: a commit that reports a failure may yet have reached the disk.
  await into.addVersions(versions, stage(onProgress, split, 1));
}
