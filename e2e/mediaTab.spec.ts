import { readFileSync } from 'node:fs';

import { blankMedia } from '@/records/kinds/media';
import { BLANK_PROJECT } from '@/records/kinds/project';
import { addProjectFile, bytesSource } from '@/storage/media/projectFiles';

import { desktopLibrary } from '../scripts/support/desktop';
import { expect, openProject, openTab, seedWith, test } from './support';
import { point } from './support/records';

test('2,000 photos scroll on thumbnails, after their folder has moved to this device', async ({ page }) => {
  await seedWith(page, async (root) => {
    const library = desktopLibrary(root);
    const project = await library.create({ ...BLANK_PROJECT, name: 'Photos' });
    const picture = readFileSync('src/assets/images/icon.png');
    const files: string[] = [];
    for (let copy = 0; copy < 40; copy++) {
      files.push(
        await addProjectFile(project, bytesSource(Buffer.concat([picture, Buffer.of(copy)])), 'png'),
      );
    }
    const photos = Array.from({ length: 2000 }, (_, place) => ({
      kind: 'media',
      id: `photo-${place}`,
      fields: {
        ...blankMedia(place === 0 ? 'Oldest' : 'P-1', 'photo', new Date(place * 1000).toISOString()),
        file: files[place % files.length],
      },
    }));
    await project.saveAll([point('Oldest', 0, 0), point('P-1', 1, 0), ...photos] as never);
    await library.close(project.id);
  });
  await openProject(page, 'Photos');
  await openTab(page, 'Media');
  const tiles = page.getByRole('button', { name: /^Photo, / });
  await expect(tiles.first().locator('img')).toHaveJSProperty('naturalWidth', 360);

  const oldest = page.getByRole('button', { name: 'Photo, Oldest' });
  await page.mouse.move(180, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 200_000);
    await expect(oldest).toBeInViewport({ timeout: 500 });
  }).toPass();
  await expect(oldest.locator('img')).toHaveJSProperty('naturalWidth', 360);
  expect(await tiles.count()).toBeLessThan(100);
});
