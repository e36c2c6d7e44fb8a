// Takes the manual's pictures from the browser build, each in a fresh sample project.
import path from 'node:path';
import type { Page } from '@playwright/test';

import { restart } from '../e2e/support/app';
import { button, openFromMenu, row, tab, typeInto } from '../e2e/support/controls';
import { chooseMapTool, mapAtRest, openMap, tapMarker, zoomMapBy } from '../e2e/support/map';
import {
  openGroup,
  openSection,
  openVisibility,
  sheetButton,
  sheetField,
  sheetSwitch,
} from '../e2e/support/visibility';
import { inDemoProjects } from './support/demoBrowser';

/** For the map to come to rest, and notices to go. */
const SETTLE_MS = 3000;
const SCALE = 1.5;

async function openHole(page: Page, name = 'DDH-005'): Promise<void> {
  await tab(page, 'Drillholes').click();
  await row(page, name).click();
}

async function askForSulphides(page: Page): Promise<void> {
  await openVisibility(page);
  await sheetSwitch(page, 'Points').click();
  await openGroup(page, 'Drillholes', 'Mineralization');
  await sheetButton(page, 'Only PY Pyrite').click();
  await sheetSwitch(page, 'APY Arsenopyrite').click();
  await page.getByRole('radio', { name: /^All: / }).click();
  await sheetButton(page, 'Zoom to shown').click();
}

async function askForBadRock(page: Page): Promise<void> {
  await openVisibility(page);
  await sheetSwitch(page, 'Points').click();
  await openSection(page, 'Drillholes', 'Filters');
  await sheetField(page, 'From depth').fill('100');
  await sheetField(page, 'Any run below RQD').fill('25');
  await sheetButton(page, 'Zoom to shown').click();
}

/** By file name, the steps from the sample project's map to the picture. */
const SHOTS: Record<string, (page: Page) => Promise<void>> = {
  async 'point-geology'(page) {
    await tab(page, 'Points').click();
    await row(page, 'P-001').click();
  },
  'hole-log': openHole,
  async 'strip-log'(page) {
    await openHole(page, 'DDH-003');
    await tab(page, 'Log').click();
  },
  async 'run-form'(page) {
    await openHole(page);
    await button(page, 'New run').click();
    await typeInto(page, { Recovered: '2.7', Solid: '2.4', 'Pieces ≥10 cm': '1.1+0.7' });
  },
  async survey(page) {
    await openHole(page);
    await tab(page, 'Survey').click();
  },
  stereonet: (page) => openFromMenu(page, 'Stereonet'),
  async 'map-card'(page) {
    // A made-up fix, in the sample's invented ground.
    await page.context().setGeolocation({ latitude: -30.7485, longitude: 121.472, accuracy: 4 });
    await page.context().grantPermissions(['geolocation']);
    await restart(page);
    await openMap(page);
    await zoomMapBy(page, 1);
    await tapMarker(page, 'DDH-001');
  },
  async 'map-colours'(page) {
    await button(page, 'Dismiss').click();
    await openVisibility(page);
    await openSection(page, 'Points', 'Display');
    await page.getByRole('switch', { name: 'Strike and dip symbols' }).click();
    for (const kind of ['Points', 'Drillholes'] as const) {
      await openGroup(page, kind, 'Lithology');
      await page.getByLabel('Colour by Lithology').click();
    }
    await page.getByRole('switch', { name: 'Points' }).click();
    await sheetButton(page, 'Close').click();
    await chooseMapTool(page, 'Zoom to shown');
    await mapAtRest(page);
    await button(page, 'Show all').click();
    await zoomMapBy(page, 0.2);
    await page.getByTestId('map').evaluate(({ map }: any) => void map.panBy([0, -66], { duration: 0 }));
    // The offer to undo goes by itself.
    await button(page, 'Undo').waitFor({ state: 'hidden' });
  },
  async 'visibility-groups'(page) {
    await askForSulphides(page);
    await openGroup(page, 'Drillholes', 'Lithology');
    await page.getByLabel('Colour by Lithology').click();
    await openSection(page, 'Drillholes', 'Groups');
    await sheetButton(page, 'Zoom to shown').click();
  },
  async 'visibility-lithology'(page) {
    await openVisibility(page);
    await sheetSwitch(page, 'Drillholes').click();
    await openSection(page, 'Points', 'Display');
    await sheetSwitch(page, 'Strike and dip symbols').click();
    await openGroup(page, 'Points', 'Lithology');
    await page.getByLabel('Colour by Lithology').click();
    await sheetButton(page, /^Only BAS/).click();
    await sheetSwitch(page, 'GRT Granite').click();
    await sheetButton(page, 'Zoom to shown').click();
  },
  'visibility-all': askForSulphides,
  async 'visibility-filters'(page) {
    await askForBadRock(page);
    await sheetButton(page, 'Pause filters').scrollIntoViewIfNeeded();
  },
  async 'visibility-matches'(page) {
    await askForBadRock(page);
    await sheetButton(page, 'Close').click();
    await tab(page, 'Drillholes').click();
    await page.getByRole('radio', { name: 'Shown' }).click();
  },
};

const [dist, folder, ...prefixes] = process.argv.slice(2);
void inDemoProjects(
  dist,
  SHOTS,
  prefixes,
  async (page, name, steps) => {
    await openMap(page);
    await steps(page);
    await page.mouse.move(0, 0);
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({ path: path.join(folder, `${name}.png`) });
  },
  SCALE,
);
