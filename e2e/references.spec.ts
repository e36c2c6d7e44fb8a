import { readFileSync } from 'node:fs';

import { hasReference, NO_REFERENCE, referencePath, referenceRows } from '../test/support/reference';
import { cropped, drawnRock, fromJpeg, ROCK_NAMES, toJpeg, turned } from '../test/support/rockPictures';
import {
  button,
  chooseFile,
  createProject,
  cutNetwork,
  expect,
  field,
  row,
  sharedFile,
  test,
} from './support';
import { addCollection, findSimilarTo, matches, photoTiles, startPointPhotos } from './support/references';

const photosOf = (names) => Object.fromEntries(names.map((name) => [name, toJpeg(drawnRock(name))]));
const retaken = (picture) => toJpeg(turned(cropped(picture, 0.75)));

test(
  'among five specimens, a cropped and turned photo of one ranks it first',
  { tag: '@check-12' },
  async ({ page }) => {
    await createProject(page);
    await cutNetwork(page);
    await addCollection(page, 'Type rocks', photosOf(ROCK_NAMES));
    await page.getByRole('searchbox', { name: 'Search specimens' }).fill('hand gneiss');
    await expect(page.getByText('1 of 5 specimens')).toBeVisible();
    await button(page, 'Back').click();

    await startPointPhotos(page);
    await findSimilarTo(page, retaken(drawnRock('Gneiss')));
    await expect(matches(page)).toHaveCount(5);
    await expect(matches(page).first()).toContainText('1. Gneiss');

    await matches(page).first().click();
    await expect(page.getByRole('group', { name: 'Description Hand specimen of Gneiss' })).toBeVisible();
    for (const [name, width] of [
      ['Your photo', 270],
      ['Reference photo', 480],
    ]) {
      await expect(page.getByRole('img', { name })).toHaveJSProperty('naturalWidth', width);
    }
  },
);

test(
  'a real photo, cropped and turned, finds the other half of its rock',
  { tag: '@check-12' },
  async ({ page }) => {
    test.skip(!hasReference, NO_REFERENCE);
    const half = (name, side) => readFileSync(referencePath(`photos/${name}-${side}.jpg`));
    const names = [...new Set(referenceRows('photos/photos.csv').map((row) => row.specimen))].slice(0, 5);
    await createProject(page);
    await addCollection(page, 'Textbook', Object.fromEntries(names.map((name) => [name, half(name, 'a')])));
    await button(page, 'Back').click();
    await startPointPhotos(page);
    await findSimilarTo(page, retaken(fromJpeg(half(names[0], 'b'))));
    await expect(matches(page).first().getByText(`1. ${names[0]}`, { exact: true })).toBeVisible();
  },
);

test('with no specimens, Find similar says where to add them', async ({ page }) => {
  await createProject(page);
  await startPointPhotos(page);
  await findSimilarTo(page, toJpeg(drawnRock('Basalt')));
  await expect(page.getByText(/Add specimens with photos on the References tab/)).toBeVisible();
});

test('a collection goes to another device once, and a damaged one not at all', async ({
  page,
  openAnotherDevice,
}) => {
  await createProject(page);
  await addCollection(page, 'Type rocks', photosOf(['Granite', 'Basalt']));
  const zip = await sharedFile(page, () => button(page, 'Export collection').click());

  const other = await openAnotherDevice();
  await createProject(other, { name: 'Elsewhere' });
  await other.getByRole('tab', { name: 'References' }).click();
  const bringIn = (file) => chooseFile(other, () => button(other, 'Import a collection').click(), file);
  await bringIn({ ...zip, buffer: zip.buffer.subarray(0, 5000) });
  await expect(other.getByText(/^Not imported\./)).toBeVisible();
  await expect(other.getByText(/No reference collections yet/)).toBeVisible();
  await bringIn(zip);
  await expect(other.getByText('Imported Type rocks: 2 new specimens')).toBeVisible();
  await bringIn(zip);
  await expect(other.getByText(/Nothing was added/)).toBeVisible();
  await expect(other.getByText('2 specimens', { exact: true })).toHaveCount(1);

  await startPointPhotos(other);
  await findSimilarTo(other, retaken(drawnRock('Basalt')));
  await expect(matches(other).first()).toContainText('1. Basalt');
});

test('a specimen’s own photo ranks it first, and a deleted photo leaves the list @check-12', async ({
  page,
}) => {
  await createProject(page);
  await addCollection(page, 'Type rocks', photosOf(ROCK_NAMES));
  await row(page, 'Gneiss').click();
  await photoTiles(page).click();
  await button(page, 'Find similar').click();
  await expect(matches(page)).toHaveCount(5);
  await expect(matches(page).first()).toContainText(/1\. Gneiss.*Score 1\.00/);

  const [, second] = /2\. (\w+)/.exec(await matches(page).nth(1).innerText());
  await matches(page).nth(1).click();
  await button(page, 'Enlarge reference photo').click();
  await button(page, 'Delete photo').click();
  await expect(matches(page)).toHaveCount(4);
  await expect(matches(page).filter({ hasText: second })).toHaveCount(0);
  await button(page, 'Undo').click();
  await expect(matches(page).nth(1)).toContainText(second);

  // With the photo that was searched for gone, there is no list to go back to.
  await matches(page).first().click();
  await button(page, 'Enlarge your photo').click();
  await button(page, 'Delete photo').click();
  await expect(field(page, 'Rock name')).toHaveValue('Gneiss');
  await expect(photoTiles(page)).toHaveCount(0);
});

test('a deleted specimen comes back when its collection is imported again', async ({ page }) => {
  await createProject(page);
  await addCollection(page, 'Type rocks', photosOf(['Granite', 'Basalt']));
  const zip = await sharedFile(page, () => button(page, 'Export collection').click());
  await row(page, 'Basalt').click();
  await button(page, 'Delete specimen').click();
  await button(page, 'Delete').click();
  await expect(row(page, 'Granite')).toBeVisible();
  await button(page, 'Back').click();
  await expect(row(page, 'Type rocks')).toContainText('1 specimen');

  await chooseFile(page, () => button(page, 'Import a collection').click(), zip);
  await expect(page.getByText('Imported Type rocks: 1 deleted specimen restored')).toBeVisible();
  await row(page, 'Type rocks').click();
  await row(page, 'Basalt').click();
  await expect(photoTiles(page)).toHaveCount(1);
});
