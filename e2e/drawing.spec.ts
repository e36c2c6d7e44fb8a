import {
  button,
  chooseMapTool,
  drawnFeatures,
  expect,
  mapAtRest,
  openMap,
  restart,
  sharedFile,
  test,
} from './support';
import { openProjectOf, point } from './support/records';

async function begin(page, shape) {
  await openProjectOf(page, [point('P1', 0, 0)]);
  await openMap(page);
  await chooseMapTool(page, 'Draw');
  await button(page, shape).click();
}

async function tap(page, x, y) {
  await mapAtRest(page);
  await page.touchscreen.tap(x, y);
  // A tap counts once no second one has followed.
  await page.evaluate(() => new Promise((done) => setTimeout(done, 350)));
}

const zoomOf = (page) => page.getByTestId('map').evaluate(({ map }) => map.getZoom());

/** As "x,y" in the page. */
async function vertices(page) {
  const features = await drawnFeatures(page, 'vertices');
  return [...new Set(features.map(({ x, y }) => [x, y].map(Math.round).join()))].sort();
}

test('twelve brisk taps along a contact give twelve vertices, and a double tap only zooms', async ({
  page,
}) => {
  await begin(page, 'Line');
  const zoom = await zoomOf(page);
  const xs = Array.from({ length: 12 }, (_, step) => 100 + 16 * step);
  for (const x of xs) await page.touchscreen.tap(x, 250);
  await expect.poll(() => vertices(page)).toEqual(xs.map((x) => `${x},250`));

  await page.mouse.dblclick(180, 300);
  await expect.poll(() => zoomOf(page)).toBeCloseTo(zoom + 1);
  await tap(page, 200, 400);
  await expect
    .poll(async () => (await vertices(page)).filter((spot) => !spot.endsWith(',200')))
    .toEqual(['200,400']);
});

test('an unfinished shape far from the records is in view after a kill', async ({ page }) => {
  await begin(page, 'Polygon');
  await page.getByTestId('map').evaluate(({ map }) => void map.setCenter([122, -31]));
  await tap(page, 100, 150);
  await tap(page, 200, 450);
  await expect(button(page, 'Save')).toBeDisabled();
  await restart(page);
  await openMap(page);
  await expect.poll(() => vertices(page)).toHaveLength(2);
  const sheet = await page.getByRole('dialog', { name: 'New polygon' }).boundingBox();
  for (const { y } of await drawnFeatures(page, 'vertices')) expect(y).toBeLessThan(sheet.y);
  await tap(page, 300, 250);
  await button(page, 'Save').click();
  await expect(page.getByText('Saved in Drawing 1')).toBeVisible();
});

test('a polygon is closed on its first corner, saved, edited, exported and deleted', async ({ page }) => {
  const namesAt = (x, y) =>
    page.getByTestId('map').evaluate(
      (element, at) => {
        const found = element.map.queryRenderedFeatures([at.x, at.y - element.getBoundingClientRect().top]);
        return found
          .filter(({ layer }) => layer.id.endsWith('-fills'))
          .map(({ properties }) => properties.name);
      },
      { x, y },
    );
  await begin(page, 'Polygon');
  await tap(page, 100, 150);
  await tap(page, 200, 150);
  await tap(page, 100, 250);
  await tap(page, 104, 153);
  await expect.poll(() => namesAt(125, 175)).toEqual(['']);
  await tap(page, 300, 400);
  expect(await vertices(page)).toEqual(['100,150', '100,250', '200,150']);
  await button(page, 'Name, colour').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Gossan');
  await page.getByRole('radio', { name: 'Red' }).click();
  await button(page, 'Save').last().click();
  await expect.poll(() => namesAt(125, 175)).toEqual(['Gossan']);
  expect(await namesAt(190, 200)).toEqual([]);

  await tap(page, 125, 175);
  await tap(page, 100, 250);
  await tap(page, 220, 260);
  await button(page, 'Save').click();
  await expect.poll(() => namesAt(190, 200)).toEqual(['Gossan']);

  await button(page, 'Close').click();
  await chooseMapTool(page, 'Layers');
  await page.getByRole('button', { name: 'Drawing 1, 1 shape' }).click();
  const kmz = await sharedFile(page, () => button(page, 'Export as KMZ').click());
  expect(kmz.name).toBe('Drawing 1.kmz');
  expect(kmz.buffer.toString()).toMatch(/<name>Gossan<.*ff4545ff/);
  await button(page, 'Close').click();
  await chooseMapTool(page, 'Draw');
  await tap(page, 190, 200);
  await button(page, 'Delete shape').click();
  await expect.poll(() => namesAt(190, 200)).toEqual([]);
});
