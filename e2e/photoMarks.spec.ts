import { fromJpeg, toJpeg } from '../test/support/rockPictures';
import { button, createProject, expect, radio, test } from './support';
import { importPhoto, photoTiles, startPointPhotos } from './support/references';

const SENTENCE = 'Quartz vein with pyrite and minor galena, offset 20 cm by a late sinistral fault';

/** 480 by 360: white above, black below. */
const PHOTO = toJpeg({
  width: 480,
  height: 360,
  data: new Uint8Array(480 * 360 * 4).fill(255, 0, 480 * 180 * 4),
});

/** An EXIF segment with orientation 6, a quarter turn clockwise, as from a phone held upright. */
const QUARTER_TURN = Buffer.from(
  'ffe10022457869660000' + '4d4d002a00000008' + '0001011200030000000100060000' + '00000000',
  'hex',
);

test.beforeEach(async ({ page }) => {
  await createProject(page);
  await startPointPhotos(page);
});

test('a long text wraps inside the photo, and a short scale bar reads in millimetres', async ({ page }) => {
  await importPhoto(page, PHOTO);
  await photoTiles(page).click();
  await button(page, 'Annotate').click();
  const area = page.getByRole('img', { name: 'Drawing area' });
  await radio(page, 'Text').click();
  await page.getByRole('textbox', { name: /^Text/ }).fill(SENTENCE);
  await area.click({ position: { x: 10, y: 5 } });
  await radio(page, 'Scale').click();
  await page.getByRole('textbox', { name: /Known length/ }).fill('0.0005');
  await area.dragTo(area, { sourcePosition: { x: 60, y: 200 }, targetPosition: { x: 200, y: 200 } });
  await button(page, 'Save').click();

  await expect(button(page, 'Annotate')).toBeVisible();
  const words = page.getByTestId('zoomable').locator('text[fill]');
  await expect(words.last()).toHaveText('0.5 mm');
  expect((await words.allTextContents()).slice(0, -1).join(' ')).toBe(SENTENCE);
  const margins = await words.evaluateAll((lines) =>
    lines.map((line) => line.getBBox()).flatMap(({ x, y, width }) => [x, y, 480 - x - width]),
  );
  expect(Math.min(...margins)).toBeGreaterThan(-1);
});

test('a photo with an EXIF rotation is upright, and so is its thumbnail', async ({ page }) => {
  await importPhoto(page, Buffer.concat([PHOTO.subarray(0, 2), QUARTER_TURN, PHOTO.subarray(2)]));
  const bytes = await photoTiles(page)
    .locator('img')
    .evaluate(async ({ src }) => [...new Uint8Array(await (await fetch(src)).arrayBuffer())]);
  const { width, height, data } = fromJpeg(Uint8Array.from(bytes));
  expect([width, height]).toEqual([360, 480]);
  const isWhite = (x, y) => data[4 * (y * width + x)] > 128;
  expect([isWhite(90, 20), isWhite(270, 20), isWhite(270, 460)]).toEqual([false, true, true]);

  await photoTiles(page).click();
  await expect(page.getByTestId('zoomable').locator('svg')).toHaveAttribute('viewBox', '0 0 360 480');
});
