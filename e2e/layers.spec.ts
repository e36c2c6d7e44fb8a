import { strToU8, zipSync } from 'fflate';
import {
  button,
  chooseMapTool,
  chooseFile,
  colorAt,
  cutNetwork,
  expect,
  markerOnScreen,
  openMap,
  tapMarker,
  test,
} from './support';
import { downloadRegion } from './support/imagery';
import { openProjectOf, point } from './support/records';

const GREEN = [0, 255, 0];
const MAGENTA = [255, 0, 255];
const GEOLOGY = zipSync({
  'doc.kml': strToU8(`<kml><Placemark><name>Unit A</name>
    <description><p>Grey shale</p>Dips <b>35</b> degrees east<img src="https://example.invalid/a.png"/></description>
    <ExtendedData><Data name="Age"><value>2,600 Ma</value></Data></ExtendedData>
    <Style><PolyStyle><color>ff00ff00</color></PolyStyle></Style>
    <Polygon><outerBoundaryIs><LinearRing><coordinates>
    121.4696,-30.7504 121.4704,-30.7504 121.4704,-30.7496 121.4696,-30.7496
    </coordinates></LinearRing></outerBoundaryIs></Polygon></Placemark><Placemark/></kml>`),
});

async function importFile(page, name, bytes) {
  const file = { name, mimeType: 'application/octet-stream', buffer: Buffer.from(bytes) };
  await chooseFile(page, () => button(page, 'Import KMZ or KML').click(), file);
  await expect(page.getByText(name)).toBeInViewport();
}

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
  await importFile(page, 'Cut.kml', '<kml><Placemark>');
  await expect(page.getByText(/Cut.kml was not imported/)).toBeVisible();
  await importFile(page, 'Geology.kmz', GEOLOGY);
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

test('a tap on an imported polygon shows its name, description and attributes', async ({ page }) => {
  const card = page.getByRole('dialog', { name: 'Unit A' });
  async function tapUnit() {
    const { x, y } = await markerOnScreen(page, 'P1');
    await page.touchscreen.tap(x - 35, y + 35);
  }
  await openProjectOf(page, [point('P1', 0, 0)]);
  await openMap(page);
  await chooseMapTool(page, 'Layers');
  await importFile(page, 'Geology.kmz', GEOLOGY);
  await expectPixel(page, GREEN);
  await tapUnit();
  await expect(card).toContainText('In Geology');
  await expect(card).toContainText('Grey shale Dips 35 degrees east');
  await expect(card.getByRole('group', { name: 'Age 2,600 Ma' })).toBeInViewport();

  await tapMarker(page, 'P1');
  await expect(button(page, 'Open point')).toBeVisible();
  await button(page, 'Close').click();
  await chooseMapTool(page, 'Layers');
  await page.getByRole('switch', { name: 'Geology' }).click();
  await tapUnit();
  // The panel is still open: a hidden layer takes no tap.
  await page.getByRole('switch', { name: 'Geology' }).click();
  await expect(card).toBeHidden();
});

test('a row’s actions are in view when it is opened or moved', async ({ page }) => {
  async function expectActionsInView() {
    await expect(page.getByRole('slider', { name: 'Opacity' })).toBeInViewport({ ratio: 1 });
    await expect(button(page, 'Delete')).toBeInViewport({ ratio: 1 });
  }
  await openProjectOf(page, [point('P1', 0, 0)]);
  await openMap(page);
  await chooseMapTool(page, 'Layers');
  for (const name of ['A', 'B', 'C', 'D']) await importFile(page, `${name}.kmz`, GEOLOGY);
  await button(page, 'D, 1 shape').click();
  await expectActionsInView();
  for (let step = 0; step < 3; step++) await button(page, 'Move down').click();
  await expectActionsInView();
  await importFile(page, 'E.kmz', GEOLOGY);
});
