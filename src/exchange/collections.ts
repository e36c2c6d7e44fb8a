// A collection travels as an archive of its own records. Ids are kept, so importing it again is a
// merge: it adds only what is new.
import type { AnyRecord, Collection } from '@/records/register';
import type { ByteSource } from '@/storage/media/projectFiles';
import type { OpenProject } from '@/storage/project/openProject';
import { type OnProgress, stage } from '@/util/progress';
import { counted } from '@/util/wording';

import { applyMerge, planMerge } from './archive/merge';
import { readArchive } from './archive/readArchive';
import { writeArchive, type WrittenArchive } from './archive/writeArchive';

const COLLECTION_KINDS: AnyRecord['kind'][] = ['collection', 'specimen', 'media', 'device'];

/** Only what the collection shows: it may go to strangers, so deleted specimens stay behind. */
export function exportCollection(
  project: OpenProject,
  collection: Collection,
  onProgress?: OnProgress,
): Promise<WrittenArchive> {
  const records = [collection, ...project.descendantsOf(collection.id)];
  const authors = project.all('device').filter(({ id }) => records.some(({ deviceId }) => deviceId === id));
  const versions = [...records, ...authors];
  return writeArchive(
    project,
    { content: 'collection', name: collection.name, scope: 'full', versions },
    onProgress,
  );
}

/** All or nothing. Returns what to tell the user. */
export async function importCollection(
  project: OpenProject,
  source: ByteSource,
  onProgress?: OnProgress,
): Promise<string> {
  const archive = await readArchive(source, stage(onProgress, 0, 0.1));
  const { content, name } = archive.manifest;
  const collection = archive.versions.find(({ kind }) => kind === 'collection');
  if (
    content !== 'collection' ||
    !collection ||
    archive.versions.some(({ kind }) => !COLLECTION_KINDS.includes(kind))
  ) {
    throw new Error('This is a project’s archive, not a collection. Merge it from Export/Merge in the menu.');
  }
  // A deletion outlives older copies, but whoever imports a collection wants to see it.
  const wantedBack = project.get('collection', collection.id) ? [] : [collection];
  const plan = await planMerge(archive, project, stage(onProgress, 0.1, 0.2), wantedBack);
  await applyMerge(plan, stage(onProgress, 0.2, 1));

  if (!project.get('collection', collection.id)) {
    await project.restore(collection.id);
    return `Restored collection ${name}, which had been deleted here`;
  }
  if (plan.versions.length === 0 && plan.files.length === 0)
    return `Collection ${name} is already here. Nothing was added`;
  const added = archive.versions.filter(({ kind, id }) => kind === 'specimen' && plan.newIds.has(id));
  const { updated, conflicting } = plan.counts;
  return [
    `Imported ${name}: ${counted(added.length, 'new specimen')}`,
    ...(updated > 0 ? [`${counted(updated, 'record')} updated`] : []),
    ...(conflicting > 0 ? [`${counted(conflicting, 'conflict')} with both versions kept`] : []),
  ].join(', ');
}
