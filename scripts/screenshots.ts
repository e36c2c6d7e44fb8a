// Takes the manual's pictures from the browser build, each in a fresh sample project.
import path from 'node:path';
import type { Page } from '@playwright/test';

import { openMap } from '../e2e/support/map';
import { openGroup, openSection, openVisibility, sheetButton, sheetField } from '../e2e/support/visibility';
import { inSampleProjects } from './support/sampleBrowser';

/** For the map to come to rest, and notices to go. */
const SETTLE_MS = 3000;

/** By file name, the steps from the sample project's map to the picture. */
const SHOTS: Record<string, (page: Page) => Promise<void>> = {
  async 'visibility-groups'(page) {
    await openVisibility(page);
    await openGroup(page, 'Points', 'Alteration');
    await page.getByRole('switch', { name: '(none)' }).click();
    await openSection(page, 'Points', 'Groups');
    await sheetButton(page, 'Zoom to shown').click();
  },
  async 'visibility-lithology'(page) {
    await openVisibility(page);
    await openGroup(page, 'Points', 'Lithology');
    await sheetButton(page, /^Only BAS/).click();
    await sheetButton(page, 'Zoom to shown').click();
  },
  async 'visibility-filters'(page) {
    await openVisibility(page);
    await page.getByRole('switch', { name: 'Points' }).click();
    await openSection(page, 'Drillholes', 'Filters');
    await sheetField(page, 'Any run below RQD').fill('25');
    await sheetButton(page, 'Zoom to shown').click();
  },
};

const [dist, folder, ...prefixes] = process.argv.slice(2);
void inSampleProjects(dist, SHOTS, prefixes, async (page, name, steps) => {
  await openMap(page);
  await steps(page);
  await page.mouse.move(0, 0);
  await page.waitForTimeout(SETTLE_MS);
  await page.screenshot({ path: path.join(folder, `${name}.png`) });
});
