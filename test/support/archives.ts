import { applyMerge, planMerge } from '@/exchange/archive/merge';
import { writeProjectArchive } from '@/exchange/archive/projectArchive';
import { readArchive } from '@/exchange/archive/readArchive';
import { bytesSource } from '@/storage/media/projectFiles';
import { noteExport } from '@/storage/project/exportLog';

import { memoryLibrary } from './projects';

export async function exported(project, scope: 'full' | 'database' = 'full') {
  const { parts, versions } = await writeProjectArchive(project, scope);
  await noteExport(project, scope, versions);
  return project.files.readBytes(parts[0].path);
}

export async function merged(bytes, into) {
  const plan = await planMerge(await readArchive(bytesSource(bytes)), into);
  return { ...plan, damagedFiles: await applyMerge(plan) };
}

export const send = async (from, to) => merged(await exported(from), to);

/** The project on another device. */
export async function cloned(project, device, now = () => new Date()) {
  const library = memoryLibrary({ device, now });
  await send(project, library);
  return library.open(project.id);
}

export const versionsOf = (project) =>
  project
    .allHeads()
    .map(({ id, version }) => `${id} ${version}`)
    .sort();
