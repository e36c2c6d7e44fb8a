import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { serve } from '../scripts/support/server';
import { DIST } from '../scripts/support/webBuild';
import { cutNetwork, expect, restart, test } from './support';

const EMPTY_STATE = 'No projects – create or import one';

test('the app starts again with no network', async ({ page }) => {
  await page.goto('/');
  await cutNetwork(page);
  await restart(page);
  await expect(page.getByText(EMPTY_STATE)).toBeVisible();
});

test('a new build shows at the next start, and is the one kept when the server stops', async ({
  page,
}, testInfo) => {
  const site = testInfo.outputPath('site');
  const edit = (name, from, to) =>
    writeFileSync(path.join(site, name), readFileSync(path.join(site, name), 'utf8').replace(from, to));
  cpSync(DIST, site, { recursive: true });
  const { server, url } = await serve(site, 0);
  try {
    await page.goto(url);
    await page.waitForFunction(() => navigator.serviceWorker.controller !== null);

    edit('index.html', /<title>[^<]*/, '<meta name="build" content="next" />$&');
    edit('sw.js', /BUILD = '\w+'/, "BUILD = 'next'");
    await restart(page);
    await expect(page.locator('meta[name=build]')).toHaveCount(1);
    await expect.poll(() => page.evaluate(() => caches.keys())).toEqual(['build-next']);
  } finally {
    server.close();
    server.closeAllConnections();
  }
  await restart(page);
  await expect(page.locator('meta[name=build]')).toHaveCount(1);
  await expect(page.getByText(EMPTY_STATE)).toBeVisible();
});
