import {
  button,
  chooseMapTool,
  drawn,
  drawnFeatures,
  expect,
  field,
  mapAtRest,
  markerOnScreen,
  openMap,
  openTab,
  radio,
  row,
  tab,
  tapMarker,
  test,
  zoomMapBy,
} from './support';
import { bedding, hole, openProjectOf, point, run } from './support/records';
import {
  openGroup,
  openSection,
  openVisibility,
  saveView,
  sheetButton,
  sheetSwitch,
  visibilitySheet,
} from './support/visibility';

const expectDrawn = (page, what, names) => expect.poll(() => drawn(page, what)).toEqual(names);
const labelBy = (page, name) => radio(visibilitySheet(page), name).click();

const PROSPECT = [
  point('P1', 0, 0, { lithology: 'GRT' }),
  point('P2', 3, 0, { lithology: 'BAS' }),
  point('P3', 6, 0, { lithology: 'BAS' }),
  bedding('P1', 120, 45),
  hole('DH1', 1, 2, { totalDepthM: 200 }),
  hole('DH2', 5, 2, { totalDepthM: 80.5, dipDeg: -90 }),
  run('DH1', 10, 13, 1.8),
];
const ALL = ['DH1', 'DH2', 'P1', 'P2', 'P3'];

test.describe('@visibility on the map', () => {
  test.beforeEach(async ({ page }) => {
    await openProjectOf(page, PROSPECT);
    await openMap(page);
  });

  test('control 5: labels, traces and symbols follow their choices', async ({ page }) => {
    await expectDrawn(page, 'labels', ALL);
    await expectDrawn(page, 'traces', ['DH1']);
    await expectDrawn(page, 'figures', ['45']);
    expect((await drawnFeatures(page, 'symbols')).map(({ properties }) => properties.directionDeg)).toEqual([
      120,
    ]);

    await openVisibility(page);
    await openSection(page, 'Points', 'Display');
    await labelBy(page, 'Lithology');
    await expectDrawn(page, 'labels', ['BAS', 'DH1', 'DH2', 'GRT']);
    await labelBy(page, 'Off');
    await sheetSwitch(page, 'Strike and dip symbols').click();
    await expectDrawn(page, 'symbols', []);
    await expectDrawn(page, 'figures', []);

    await openSection(page, 'Drillholes', 'Display');
    await labelBy(page, 'Depth');
    await expectDrawn(page, 'labels', ['200 m', '80.5 m']);
    await labelBy(page, 'RQD');
    await expectDrawn(page, 'labels', ['RQD 60']);
    await sheetSwitch(page, 'Hole traces').click();
    await expectDrawn(page, 'traces', []);
    await expectDrawn(page, 'markers', ALL);
  });

  test('control 5: labels thin out with zoom, and markers never do', async ({ page }) => {
    await expectDrawn(page, 'labels', ALL);
    await zoomMapBy(page, -6);
    await expect.poll(async () => (await drawn(page, 'labels')).length).toBeLessThan(ALL.length);
    await expectDrawn(page, 'markers', ALL);
  });

  test('two taps hide a marker with its label, trace and symbol, and one shows all', async ({ page }) => {
    for (const name of ['DH1', 'P1']) {
      await tapMarker(page, name);
      await button(page, `Hide ${name}`).click();
      await expect(page.getByRole('dialog', { name })).toContainText('Hidden by: Its own eye');
      await button(page, 'Close').click();
    }
    await expectDrawn(page, 'markers', ['DH2', 'P2', 'P3']);
    await expectDrawn(page, 'labels', ['DH2', 'P2', 'P3']);
    for (const what of ['traces', 'symbols', 'figures', 'ghosts']) await expectDrawn(page, what, []);
    await expect(page.getByText('3 of 5 shown').last()).toBeVisible();
    await button(page, 'Show all').click();
    await expectDrawn(page, 'markers', ALL);
    await expectDrawn(page, 'traces', ['DH1']);
  });

  test('control 5: a hidden marker can be a ghost, and cannot be tapped', async ({ page }) => {
    await tapMarker(page, 'P2');
    await button(page, 'Hide P2').click();
    await button(page, 'Close').click();
    await openVisibility(page);
    await openSection(page, 'Points', 'Display');
    await sheetSwitch(page, 'Ghosts').click();
    await sheetButton(page, 'Close').click();
    await expectDrawn(page, 'ghosts', ['P2']);

    // The tap closes another marker's card, which shows that it landed.
    await tapMarker(page, 'P3');
    await expect(page.getByRole('dialog', { name: 'P3' })).toBeVisible();
    const { x, y } = await markerOnScreen(page, 'P2', 'ghosts');
    await page.touchscreen.tap(x, y);
    await expect(page.getByRole('dialog')).toBeHidden();
  });

  test('four taps show one lithology, Zoom to shown fits it, and a saved view is two taps away', async ({
    page,
  }) => {
    await openVisibility(page);
    await sheetButton(page, 'Lithology').click();
    await sheetButton(page, /^Only .*Basalt/).click();
    await expectDrawn(page, 'markers', ['DH1', 'DH2', 'P2', 'P3']);
    await sheetSwitch(page, 'Drillholes').click();
    await saveView(page, 'Basalt');

    const apart = async () => (await markerOnScreen(page, 'P3')).x - (await markerOnScreen(page, 'P2')).x;
    const before = await apart();
    await sheetButton(page, 'Zoom to shown').click();
    await expect.poll(apart).toBeGreaterThan(before * 1.9);
    expect((await markerOnScreen(page, 'P2')).y).toBeLessThan((await visibilitySheet(page).boundingBox()).y);

    await sheetButton(page, 'Show all').click();
    await sheetButton(page, 'Close').click();
    await chooseMapTool(page, 'Zoom to shown');
    await expectDrawn(page, 'markers', ALL);
    await button(page, 'Saved views').click();
    await page.getByRole('radio', { name: 'Basalt' }).click();
    await expectDrawn(page, 'markers', ['P2', 'P3']);
  });

  test('control 4: a box selects markers of both kinds, and a tap drops one', async ({ page }) => {
    await chooseMapTool(page, 'Select with a box');
    const [from, to] = [await markerOnScreen(page, 'P2'), await markerOnScreen(page, 'DH2')];
    await page.mouse.move(from.x - 20, from.y + 20);
    await page.mouse.down();
    await page.mouse.move(340, to.y - 20, { steps: 20 });
    await page.mouse.up();
    await expect(page.getByText('3 selected')).toBeVisible();
    await tapMarker(page, 'P3');
    await expect(page.getByText('2 selected')).toBeVisible();

    // An edit makes a new version of a selected marker, which is still the one marker.
    await openTab(page, 'Points');
    await row(page, 'P2').click();
    await tab(page, 'Geology').click();
    await field(page, 'Description').fill('Pillowed');
    await button(page, 'Save').click();
    await openMap(page);
    await tapMarker(page, 'P2');
    await expect(page.getByText('1 selected')).toBeVisible();
    await tapMarker(page, 'P3');
    await button(page, 'Only these').click();
    await expectDrawn(page, 'markers', ['DH2', 'P3']);
  });

  test('a switch does not send the markers again', async ({ page }, { project }) => {
    await openVisibility(page);
    await openGroup(page, 'Points', 'Lithology');
    await mapAtRest(page);
    const sent = await page.getByTestId('map').evaluateHandle(({ map }) => {
      const ids = new Set();
      map.on(
        'sourcedata',
        ({ sourceId, sourceDataType }) => sourceDataType === 'content' && ids.add(sourceId),
      );
      return ids;
    });
    await visibilitySheet(page).getByRole('switch', { name: 'Basalt' }).click();
    await expectDrawn(page, 'labels', ['DH1', 'DH2', 'P1']);
    expect(await sent.evaluate((ids) => [...ids].sort())).toEqual(['labels', 'symbols']);
    const filter = await page.getByTestId('map').evaluate(({ map }) => map.getFilter('point-markers-round'));
    expect(JSON.stringify(filter).includes('["get","n"]')).toBe(project.name === 'phone masking');
  });
});
