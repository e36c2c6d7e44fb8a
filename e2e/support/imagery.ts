import { expect, type Page } from '@playwright/test';

import { startTileServer } from '@test/support/tileServer';

import { button, pick } from './controls';
import { chooseMapTool, openMap } from './map';

/** Shares of the map's width and height. */
type Corner = [x: number, y: number];

/** Before the app starts. */
export async function takeTilesFrom(page: Page, mapboxAddress: string): Promise<void> {
  const settings = JSON.stringify({ mapboxToken: 'pk.test.token', mapboxAddress });
  await page.addInitScript((text) => localStorage.setItem('settings', text), settings);
}

export async function openOfflineDownload(page: Page): Promise<void> {
  await openMap(page);
  await chooseMapTool(page, 'Offline download');
}

/** On the download screen. Gives the number of tiles. */
export async function chooseArea(
  page: Page,
  from: Corner,
  to: Corner,
  closestZoom?: number,
): Promise<number> {
  await page.getByText('Draw a rectangle', { exact: true }).click();
  const { x, y, width, height } = (await page.getByTestId('map').last().boundingBox())!;
  await page.mouse.move(x + width * from[0], y + height * from[1]);
  await page.mouse.down();
  await page.mouse.move(x + width * to[0], y + height * to[1], { steps: 5 });
  await page.mouse.up();
  if (closestZoom) await pick(page, 'Closest zoom', String(closestZoom));
  return parseInt(await page.getByText(/tiles?, about/).innerText());
}

/** Starts the app with `open`, and downloads a rectangle from a loopback server. Ends on the map, with the server gone. */
export async function downloadRegion(
  page: Page,
  open: () => Promise<void>,
  from: Corner,
  to: Corner,
): Promise<void> {
  const tiles = await startTileServer();
  try {
    await takeTilesFrom(page, tiles.address);
    await open();
    await openOfflineDownload(page);
    const count = await chooseArea(page, from, to);
    await button(page, 'Download').click();
    // Only the test's own limit applies: each tile is a file, which a busy machine is slow to write.
    await expect(page.getByText(`${count} of ${count} tile`)).toBeVisible({ timeout: 0 });
    await button(page, 'Back').click();
    await expect(button(page, 'Tools')).toBeVisible();
  } finally {
    tiles.stop();
  }
}
