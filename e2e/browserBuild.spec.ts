import { cpSync, existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { serve } from '../scripts/support/server';
import { DIST } from '../scripts/support/webBuild';
import { drawnRock, toJpeg } from '../test/support/rockPictures';
import {
  addHole,
  addRun,
  button,
  createProject,
  cutNetwork,
  expect,
  openFromMenu,
  openTab,
  restart,
  sharedFile,
  test,
} from './support';
import { importPhoto, startPointPhotos } from './support/references';

const EMPTY_STATE = 'No projects – create or import one';

test("with the network on, logging asks only for the build's own files, and the app then starts offline", async ({
  page,
  context,
}) => {
  const requests = [];
  context.on('request', (request) => requests.push(request));
  page.on('websocket', (socket) => requests.push({ method: () => 'SOCKET', url: () => socket.url() }));

  await createProject(page, { name: 'Day one' });
  await startPointPhotos(page);
  await importPhoto(page, toJpeg(drawnRock('Basalt')));
  await button(page, 'Save').click();
  await addHole(page);
  await addRun(page, '10', '13', '2.7', '2.4', '1.8');
  await button(page, 'Back').click();
  await openTab(page, 'Map');
  await expect(page.locator('canvas')).toBeVisible();
  await openFromMenu(page, 'Export/Merge');
  await sharedFile(page, () => button(page, 'Export full archive').click());

  const { origin } = new URL(page.url());
  const isOwnFile = (url) =>
    url.origin === origin && existsSync(path.join(DIST, decodeURIComponent(url.pathname)));
  const asked = requests.filter((request) => !/^(blob|data):/.test(request.url()));
  const others = asked.filter((request) => request.method() !== 'GET' || !isOwnFile(new URL(request.url())));
  expect(asked.length).toBeGreaterThan(0);
  expect(others.map((request) => request.url())).toEqual([]);

  await cutNetwork(page);
  await restart(page);
  await openTab(page, 'Drillholes');
  await expect(page.getByRole('button', { name: /^DDH-1/ })).toBeVisible();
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
