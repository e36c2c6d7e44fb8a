import { PROJECT_SIZES, SAMPLE_PROJECT, sampleRecords } from '@/geology/sampleProject';

import { desktopShelf } from './desktop';

export type SizeName = keyof typeof PROJECT_SIZES;

/** Writes a synthetic project into `root` through the app's own storage, and gives its id. */
export async function writeSampleProject(root: string, size: SizeName): Promise<string> {
  const shelf = desktopShelf(root);
  const project = await shelf.create(SAMPLE_PROJECT);
  await project.saveAll(sampleRecords(PROJECT_SIZES[size], () => project.newId()));
  await shelf.close(project.id);
  return project.id;
}
