import { PNG } from 'pngjs';

import { startTileServer } from '../test/support/tileServer';
import { button, colorAt, cutNetwork, expect, notice, restart, test as base } from './support';
import { chooseArea, openOfflineDownload, takeTilesFrom } from './support/imagery';
import { openProjectOf, point } from './support/records';

const test = base.extend({
  tiles: async ({ page }, use) => {
    const tiles = await startTileServer();
    await takeTilesFrom(page, tiles.address);
    await openProjectOf(page, [point('P1', 0, 0)]);
    await openOfflineDownload(page);
    await use(tiles);
    tiles.stop();
  },
});

/** Round P1. Gives the number of tiles. */
async function download(page, closestZoom = 16, margin = 0.3) {
  const count = await chooseArea(page, [margin, margin], [1 - margin, 1 - margin], closestZoom);
  await button(page, 'Download').click();
  return count;
}

const statusOf = (page, words) => page.getByText(words, { exact: true });

async function expectWhole(page, count) {
  await expect(page.getByText(`${count} of ${count} tiles`)).toBeVisible();
  await expect(statusOf(page, 'Downloaded')).toBeVisible();
}

test('a coarse region blurs neither a sharper one nor the online imagery', async ({ page, tiles }) => {
  // A tile's red is ten times its zoom.
  tiles.answer = (tile) => ({
    body: PNG.sync.write({ width: 1, height: 1, data: Buffer.from([10 * parseInt(tile), 0, 255, 255]) }),
  });
  async function tileZoomShownAt(mapZoom) {
    await page.getByTestId('map').evaluate(({ map }, zoom) => void map.setZoom(zoom), mapZoom);
    const color = await colorAt(page, { lat: -30.75, lon: 121.47 }, { x: -30, y: -30 });
    return parseInt(color.slice(1, 3), 16) / 10;
  }
  await download(page, 16);
  await download(page, 11, 0.05);
  await expect(statusOf(page, 'Downloaded')).toHaveCount(2);
  await button(page, 'Back').click();
  await expect(page.getByTestId('map')).toHaveCount(1);

  // Tiles of 256 points are one zoom closer than the map.
  await expect.poll(() => tileZoomShownAt(17)).toBe(18);
  await cutNetwork(page);
  await expect.poll(() => tileZoomShownAt(17)).toBe(16);
  await expect.poll(() => tileZoomShownAt(13)).toBe(14);
});

test('tiles that answer 500 or 404 hold up no others, are named, and come with Retry', async ({
  page,
  tiles,
}) => {
  tiles.answer = (tile) => ({ status: { '8/214/150': 500, '9/428/301': 404 }[tile] });
  const count = await download(page);
  await expect(notice(page)).toContainText('Region 1 has gaps');
  await expect(statusOf(page, 'Has gaps')).toBeVisible();
  await expect(page.getByText(`${count - 2} of ${count} tiles`)).toBeVisible();
  await expect(
    statusOf(page, '1 tile failed with a server error (500). Mapbox has no imagery for 1 tile (404).'),
  ).toBeVisible();
  tiles.answer = () => ({});
  await button(page, 'Retry').click();
  await expectWhole(page, count);
});

test('a tile file left empty is fetched again at the next start', async ({ page, tiles }) => {
  const storedSize = (emptied = false) =>
    page.evaluate(async (empties) => {
      const imagery = await (await navigator.storage.getDirectory()).getDirectoryHandle('imagery');
      let folder = (await imagery.values().next()).value;
      for (const name of ['8', '214']) folder = await folder.getDirectoryHandle(name);
      const tile = await folder.getFileHandle('150.jpg');
      if (empties) await (await tile.createWritable()).close();
      return (await tile.getFile()).size;
    }, emptied);
  await expectWhole(page, await download(page));
  expect(await storedSize(true)).toBe(0);
  await restart(page);
  await expect(async () => expect(await storedSize()).toBeGreaterThan(0)).toPass();
  expect(tiles.served.filter((tile) => tile === '8/214/150')).toHaveLength(2);
});

test.describe('when the server hangs', () => {
  let count;
  test.beforeEach(async ({ page, tiles }) => {
    // A browser opens only six connections to the stand-in, which the map's own tiles would take.
    await page.waitForFunction(() => {
      const { map } = document.querySelectorAll('[data-testid=map]')[1] ?? {};
      return map?.loaded() && map.getLayersOrder().some((id) => id.startsWith('satellite'));
    });
    tiles.answer = () => ({ hangs: true });
    count = await download(page);
    await expect.poll(() => tiles.asked).toContain('8/214/150');
  });

  test('pause and resume goes on', async ({ page, tiles }) => {
    await button(page, 'Pause Region 1').click();
    await expect(statusOf(page, 'Paused')).toBeVisible();
    tiles.answer = () => ({});
    await button(page, 'Resume Region 1').click();
    await expectWhole(page, count);
  });

  test('a deleted region is gone after a restart', async ({ page, tiles }) => {
    await button(page, 'Delete Region 1').click();
    await button(page, 'Delete').click();
    tiles.answer = () => ({});
    await restart(page);
    await openOfflineDownload(page);
    await expect(page.getByText(/^Draw a rectangle round/)).toBeVisible();
    await expect(page.getByText('On this device')).toBeHidden();
  });
});
