import { strToU8, zipSync } from 'fflate';
import {
  button,
  chooseMapTool,
  chooseFile,
  colorAt,
  cutNetwork,
  expect,
  mapAtRest,
  openMap,
  restart,
  sharedFile,
  test,
} from './support';
import { downloadRegion } from './support/imagery';
import { openProjectOf, point } from './support/records';

const GREEN = [0, 255, 0];
const MAGENTA = [255, 0, 255];
const upload = (name, bytes) => ({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(bytes) });
const GEOLOGY = zipSync({
  'doc.kml': strToU8(`<kml><Placemark><Style><PolyStyle><color>ff00ff00</color></PolyStyle></Style>
    <Polygon><outerBoundaryIs><LinearRing><coordinates>
    121.4696,-30.7504 121.4704,-30.7504 121.4704,-30.7496 121.4696,-30.7496
    </coordinates></LinearRing></outerBoundaryIs></Polygon></Placemark><Placemark/></kml>`),
});

/** The canvas's own pixel inside the polygon, clear of the marker. */
async function expectPixel(page, colour) {
  const pixel = async () => [
    ...Buffer.from((await colorAt(page, { lat: -30.7503, lon: 121.4697 })).slice(1), 'hex'),
  ];
  await expect.poll(pixel).toEqual(colour.map((channel) => expect.closeTo(channel, -1)));
}

async function dragRow(page, name, rows) {
  const handle = page.getByTestId(`handle ${name}`);
  await handle.hover();
  const { x, y, height } = await handle.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + 22, y + height / 2 + rows * (height + 10), { steps: 12 });
  await page.mouse.up();
}

test('a KMZ is drawn, reordered against imagery, faded and hidden @check-09', async ({ page }) => {
  test.slow();
  await downloadRegion(page, () => openProjectOf(page, [point('P1', 0, 0)]), [0.1, 0.25], [0.9, 0.9]);
  await cutNetwork(page);
  await chooseMapTool(page, 'Layers');
  const choose = (file) => chooseFile(page, () => button(page, 'Import KMZ or KML').click(), file);
  await choose(upload('Cut.kml', '<kml><Placemark>'));
  await expect(page.getByText(/Cut.kml was not imported/)).toBeVisible();
  await choose(upload('Geology.kmz', GEOLOGY));
  await expect(page.getByText(/1 imported, 1 skipped/)).toBeVisible();
  await expectPixel(page, GREEN);

  await page.getByRole('button', { name: /^Geology,/ }).click();
  await button(page, 'Move down').click();
  await expectPixel(page, MAGENTA);
  await dragRow(page, 'Geology', -1);
  await expectPixel(page, GREEN);

  await page.getByRole('button', { name: /^Geology,/ }).click();
  await page.getByRole('slider', { name: 'Opacity' }).click();
  await expectPixel(page, [128, 128, 128]);
  await page.getByRole('switch', { name: 'Geology' }).click();
  await expectPixel(page, MAGENTA);
  // A trial click fails on anything that is covered.
  await page.getByRole('link', { name: '© Mapbox' }).click({ trial: true });

  await button(page, 'Rename').click();
  await page.getByRole('textbox', { name: 'Layer name' }).fill('Sheet 3136');
  await button(page, 'Save').click();
  await page.getByRole('switch', { name: 'Sheet 3136' }).click();
  await expectPixel(page, [128, 128, 128]);
  await button(page, 'Delete').click();
  await expect(page.getByText(/^Delete .*Sheet 3136/)).toBeVisible();
  await button(page, 'Delete').last().click();
  await expectPixel(page, MAGENTA);
  await button(page, 'Undo').click();
  await expectPixel(page, [128, 128, 128]);
});

test('a drawing survives a kill, and is saved, edited, exported and deleted', async ({ page }) => {
  const tap = async (x, y) => {
    await mapAtRest(page);
    await page.touchscreen.tap(x, y);
    // Two quick taps would zoom.
    await page.waitForTimeout(550);
  };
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
  await openProjectOf(page, [point('P1', 0, 0)]);
  await openMap(page);
  await chooseMapTool(page, 'Draw');
  await button(page, 'Polygon').click();
  await tap(100, 150);
  await tap(200, 150);
  await expect(button(page, 'Save')).toBeDisabled();
  await restart(page);
  await openMap(page);
  await tap(100, 250);
  await button(page, 'Name, colour').click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Gossan');
  await page.getByRole('radio', { name: 'Red' }).click();
  await button(page, 'Save').last().click();
  await expect.poll(() => namesAt(125, 175)).toEqual(['Gossan']);
  expect(await namesAt(190, 200)).toEqual([]);

  await chooseMapTool(page, 'Draw');
  await tap(125, 175);
  await tap(100, 250);
  await tap(220, 260);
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
  await tap(190, 200);
  await button(page, 'Delete shape').click();
  await expect.poll(() => namesAt(190, 200)).toEqual([]);
});
