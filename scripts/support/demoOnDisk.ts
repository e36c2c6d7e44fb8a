import { PROJECT_SIZES, DEMO_PROJECT, demoRecords, type ProjectSize } from '@/demo/demoProject';

import { desktopLibrary } from './desktop';

export type SizeName = keyof typeof PROJECT_SIZES;

/** Writes a synthetic project into `root` through the app's own storage, and gives its id. */
export async function writeDemoProject(root: string, size: SizeName | ProjectSize): Promise<string> {
  const library = desktopLibrary(root);
  const project = await library.create(DEMO_PROJECT);
  await project.saveAll(
    demoRecords(typeof size === 'string' ? PROJECT_SIZES[size] : size, () => project.newId()),
  );
  await project.settled();
  // As if an hour had passed, so that no later opening has outgrown files to clear while it is being timed.
  library.author.now = () => new Date(Date.now() + 3_600_000);
  project.startUpkeep();
  await library.close(project.id);
  return project.id;
}
