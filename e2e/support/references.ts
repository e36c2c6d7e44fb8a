import { expect, type Page } from '@playwright/test';

import { chooseFile } from './app';
import { button, openTab, tab, typeInto, typePosition } from './controls';

export const photoTiles = (page: Page) => page.getByRole('button', { name: /^Photo, / });
export const matches = (page: Page) => page.getByRole('button').filter({ hasText: /Score \d/ });

export async function importPhoto(page: Page, buffer: Buffer): Promise<void> {
  const before = await photoTiles(page).count();
  await button(page, 'Add photo').click();
  await chooseFile(page, () => button(page, 'Import from files').click(), {
    name: 'rock.jpg',
    mimeType: 'image/jpeg',
    buffer,
  });
  await expect(photoTiles(page)).toHaveCount(before + 1);
}

/** From a project's tabs, to the open collection. `photos` holds a JPEG for each rock name. */
export async function addCollection(page: Page, name: string, photos: Record<string, Buffer>): Promise<void> {
  await openTab(page, 'References');
  await button(page, 'New collection').click();
  await typeInto(page, { 'Collection name': name });
  await button(page, 'Save').click();
  await page.getByRole('button').getByText(name, { exact: true }).click();
  for (const [rockName, photo] of Object.entries(photos)) {
    await button(page, 'New specimen').click();
    await typeInto(page, { 'Rock name': rockName, Description: `Hand specimen of ${rockName}` });
    await importPhoto(page, photo);
    await button(page, 'Save').click();
  }
  await expect(button(page, 'New specimen')).toBeVisible();
}

/** From a project's tabs, to the Media step of a new point. */
export async function startPointPhotos(page: Page): Promise<void> {
  await openTab(page, 'Points');
  await button(page, 'New point').click();
  await typePosition(page);
  await tab(page, 'Media').last().click();
}

/** Adds a photo to the open record, and asks for its matches. */
export async function findSimilarTo(page: Page, photo: Buffer): Promise<void> {
  await importPhoto(page, photo);
  await photoTiles(page).first().click();
  await button(page, 'Find similar').click();
}
