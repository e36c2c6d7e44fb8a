// A collection travels as an archive of its own records. Ids are kept, so importing it again is a
// merge: it adds only what is new, and brings back what was deleted here.
import type { AnyRecord, Collection } from '@/records/register';
import type { ByteSource } from '@/storage/media/projectFiles';
import type { OpenProject } from '@/storage/project/openProject';
import { type OnProgress, stage } from '@/util/progress';
import { counted } from '@/util/wording';

import { faultList } from './archive/faults';
import { applyMerge, damagedFileLines, type MergePlan, planMerge } from './archive/merge';
import { damaged, readArchive, readVersions } from './archive/readArchive';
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
  const versions = [...records, ...authors].flatMap(({ kind, id }) => project.headsOf(kind, id));
  return writeArchive(
    project,
    { content: 'collection', name: collection.name, scope: 'full', versions },
    onProgress,
  );
}

/** Takes all that is sound, in one step. Returns what to tell the user. */
export async function importCollection(
  project: OpenProject,
  source: ByteSource,
  onProgress?: OnProgress,
): Promise<string> {
  const archive = await readArchive(source, stage(onProgress, 0, 0.1));
  const { content, name } = archive.manifest;
  const notACollection = new Error(
    'This is a project’s archive, not a collection. Merge it from Export/Merge in the menu.',
  );
  if (content !== 'collection') throw notACollection;
  const records: Pick<AnyRecord, 'kind' | 'id'>[] = [];
  await readVersions(archive, project.files, ({ kind, id }) => void records.push({ kind, id }));
  if (records.some(({ kind }) => !COLLECTION_KINDS.includes(kind))) throw notACollection;
  if (!records.some(({ kind }) => kind === 'collection')) throw damaged('its collection cannot be read');

  // A deletion outlives older copies, but whoever imports a collection wants to see all of it.
  const ids = records.map(({ id }) => id);
  const deleted = [...new Set(ids)]
    .flatMap((id) => project.index.find(id) ?? [])
    .filter((held) => held.deleted);
  const plan = await planMerge(archive, project, stage(onProgress, 0.1, 0.2), ids);
  const leftOut = plan.leftOut.concat(
    damagedFileLines(project, await applyMerge(plan, stage(onProgress, 0.2, 1))),
  );
  for (const { id } of deleted) await project.restore(id);
  const restored = deleted.filter(({ kind, id }) => project.get(kind, id));
  const outcome = outcomeOf(project, plan, restored, name);
  return leftOut.length === 0 ? outcome : `${outcome}. Left out:\n${faultList(leftOut)}`;
}

function outcomeOf(project: OpenProject, plan: MergePlan, restored: AnyRecord[], name: string): string {
  const restoredOf = (kind: AnyRecord['kind']): number =>
    restored.filter((record) => record.kind === kind && !record.deletedWith).length;
  if (restoredOf('collection') > 0) return `Restored collection ${name}, which had been deleted here`;
  if (plan.versions.length + plan.files.length + restored.length === 0)
    return `Collection ${name} is already here. Nothing was added`;
  const added = project.all('specimen').filter((specimen) => plan.newIds.has(specimen.id));
  const ifAny = (count: number, noun: string, outcome: string): string[] =>
    count > 0 ? [`${counted(count, noun)} ${outcome}`] : [];
  const changes = [
    ...ifAny(restoredOf('specimen'), 'deleted specimen', 'restored'),
    ...ifAny(restoredOf('media'), 'deleted photo', 'restored'),
    ...ifAny(plan.counts.updated, 'record', 'updated'),
    ...ifAny(plan.counts.conflicting, 'conflict', 'with both versions kept'),
  ];
  if (added.length > 0 || changes.length === 0) changes.unshift(counted(added.length, 'new specimen'));
  return `Imported ${name}: ${changes.join(', ')}`;
}
