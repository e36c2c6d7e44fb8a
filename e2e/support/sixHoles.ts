import type { Locator, Page } from '@playwright/test';

import { BLANK_PROJECT } from '@/records/kinds/project';
import { ProjectLibrary } from '@/storage/project/projectLibrary';
import { runFields } from '@test/support/fields';
import { sixHoleRecords } from '@test/support/sixHoles';

import { desktopLibrary } from '../../scripts/support/desktop';
import { openMap } from './map';
import { openProject } from './projects';
import { seedWith } from './seed';

/** The six holes are of last week. Today a colleague has logged a run in H4. */
export async function openSixHoles(page: Page): Promise<void> {
  await seedWith(page, async (root) => {
    const { files, author } = desktopLibrary(root);
    let timeMs = Date.now() - 7 * 86_400_000;
    const library = new ProjectLibrary(files, {
      ...author,
      deviceId: 'colleague',
      now: () => new Date(timeMs),
    });
    const project = await library.create({ ...BLANK_PROJECT, name: 'Six' });
    await project.saveAll(sixHoleRecords());
    timeMs = Date.now();
    await project.save('run', 'today', runFields('H4', 200, 203));
    await library.close(project.id);
  });
  await openProject(page, 'Six');
  await openMap(page);
}

/** A place where a hole matches, on its row or card. */
export const match = (page: Page, name: string): Locator => page.getByRole('link', { name, exact: true });
