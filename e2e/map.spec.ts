import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';

import {
  button,
  cutNetwork,
  drawn,
  drawnFeatures,
  expect,
  field,
  markerOnScreen,
  openMap,
  restart,
  tapMarker,
  test,
} from './support';
import { hole, openProjectOf, point, run } from './support/records';

const FIX = { latitude: -30.75, longitude: 121.47, accuracy: 5 };

test.describe('with a fix', () => {
  test.use({ permissions: ['geolocation'], geolocation: FIX });

  test('a drillhole’s card gives the geodesic distance and true bearing @check-08', async ({
    page,
    context,
  }) => {
    await openProjectOf(page, [hole('DH1', 0, 0, { lat: -30.7, lon: 121.53 }), run('DH1', 10, 13, 1.8)]);
    await openMap(page);
    await tapMarker(page, 'DH1');
    const card = page.getByRole('dialog', { name: 'DH1' });
    // GeographicLib gives 7984.44 m at 46.05°. A sphere gives 7988 m at 45.9°.
    await expect(card.getByRole('group', { name: 'Distance 7.984 km' })).toBeVisible();
    await expect(card.getByRole('group', { name: /^True bearing 046\.[01]°$/ })).toBeVisible();
    await expect(card).toContainText('RQD 60');

    await context.setGeolocation({ ...FIX, latitude: -30.699, longitude: 121.53 });
    await expect(card.getByRole('group', { name: 'Distance 110.9 m' })).toBeVisible();
    await expect(card.getByRole('group', { name: 'True bearing 180.0°' })).toBeVisible();
    await button(page, 'Open log').click();
    await expect(button(page, 'New run')).toBeVisible();
  });

  test('an empty map opens on the fix, and a point saved there appears', async ({ page }) => {
    await openProjectOf(page, []);
    await openMap(page);
    await expect(page.getByRole('img', { name: 'Scale bar, 100 m' })).toBeVisible();
    await expect.poll(() => drawnFeatures(page, 'accuracy')).not.toEqual([]);
    await button(page, 'New point here').click();
    await expect(page.getByRole('button', { name: /^GPS fix.* -30\.75000, / })).toBeVisible();
    await button(page, 'Save').click();
    await expect.poll(() => drawn(page)).toEqual(['P-001']);
    const [[marker], [fix]] = [await drawnFeatures(page, 'markers'), await drawnFeatures(page, 'fix')];
    expect(Math.hypot(marker.x - fix.x, marker.y - fix.y)).toBeLessThan(1);
  });

  test('Locate me goes from the records to the fix', async ({ page }) => {
    await openProjectOf(page, [point('Far', 300, 300)]);
    await openMap(page);
    await expect.poll(() => drawn(page)).toEqual(['Far']);
    await expect(page.getByText('Location is not allowed')).toBeHidden();
    await button(page, 'Locate me').click();
    await expect.poll(() => drawnFeatures(page, 'fix')).toHaveLength(1);
    expect(await drawn(page)).toEqual([]);
  });
});

test('with location denied, a banner says so, and a held place becomes a point', async ({ page }) => {
  await openProjectOf(page, [point('P1', 0, 0), point('P2', 4, 0)]);
  await openMap(page);
  await expect(page.getByRole('alert').filter({ hasText: 'Location is not allowed' })).toBeVisible();
  const [west, east] = [await markerOnScreen(page, 'P1'), await markerOnScreen(page, 'P2')];
  await page.mouse.click((west.x + east.x) / 2, west.y, { delay: 1500 });
  await button(page, 'New point here').click();
  await page.getByRole('tab', { name: 'Location' }).click();
  expect(Number(await field(page, 'Longitude').inputValue())).toBeCloseTo(121.4721, 4);
  expect(Number(await field(page, 'Latitude').inputValue())).toBeCloseTo(-30.75, 4);
});

test('stacked markers open a chooser, and an edit or a deletion shows on the map', async ({ page }) => {
  await openProjectOf(page, [point('P1', 0, 0), point('P2', 0, 0, { lithology: 'GRT' }), point('P3', 3, 0)]);
  await openMap(page);
  await tapMarker(page, 'P1');
  await page.getByRole('dialog', { name: '2 markers here' }).getByRole('button', { name: 'P2' }).click();
  await expect(page.getByRole('dialog', { name: 'P2' })).toContainText('Granite');
  await button(page, 'Open point').click();
  await page.getByRole('tab', { name: 'Location' }).click();
  await field(page, 'Point ID').fill('P9');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog', { name: 'P9' })).toBeVisible();
  await expect.poll(() => drawn(page)).toEqual(['P1', 'P3', 'P9']);

  await button(page, 'Open point').click();
  await page.getByRole('button', { name: /^Delete/ }).click();
  await expect.poll(() => drawn(page)).toEqual(['P1', 'P3']);
  await expect(button(page, 'Locate me')).toBeVisible();
});

test('records on both sides of the antimeridian are framed together', async ({ page }) => {
  await openProjectOf(page, [
    point('W', 0, 0, { lat: -16.8, lon: 179.99 }),
    point('E', 0, 0, { lat: -16.8, lon: -179.99 }),
  ]);
  await openMap(page);
  await expect.poll(() => drawn(page)).toEqual(['E', 'W']);
  await expect(page.getByRole('img', { name: /^Scale bar, (500 m|1 km)$/ })).toBeVisible();
});

test('with a token, satellite tiles and their credits come and go with the network', async ({
  page,
  context,
}) => {
  const asked = [];
  const tiles = createServer((request, response) => {
    asked.push(request.url);
    response
      .writeHead(200, { 'Access-Control-Allow-Origin': '*' })
      .end(readFileSync('src/assets/map/square.png'));
  }).listen(0, '127.0.0.1');
  await once(tiles, 'listening');
  try {
    const settings = {
      mapboxToken: 'pk.test.token',
      mapboxAddress: `http://127.0.0.1:${tiles.address().port}`,
    };
    await page.addInitScript((text) => localStorage.setItem('settings', text), JSON.stringify(settings));
    await openProjectOf(page, [point('P1', 0, 0)]);
    await openMap(page);
    await expect(page.getByRole('link', { name: '© Mapbox' })).toBeVisible();
    expect(asked[0]).toMatch(
      /^\/v4\/mapbox\.satellite\/\d+\/\d+\/\d+@2x\.jpg90\?access_token=pk\.test\.token$/,
    );

    await context.setOffline(true);
    await expect(page.getByRole('link', { name: '© Mapbox' })).toBeHidden();
    await expect.poll(() => drawn(page)).toEqual(['P1']);
    await context.setOffline(false);
    await expect(page.getByRole('link', { name: '© Mapbox' })).toBeVisible();
  } finally {
    tiles.close();
    tiles.closeAllConnections();
  }
});

test('on a first launch with no network, labels draw and markers stay @visibility', async ({ page }) => {
  const names = ['Ørsted-1', 'Πάρος-2', 'Скв-3'];
  await openProjectOf(page, [...names.map((name, index) => point(name, 0, index)), hole('钻孔4', 0, 3)]);
  await cutNetwork(page);
  await restart(page);
  await openMap(page);
  await expect.poll(() => drawn(page)).toEqual([...names, '钻孔4']);
  await expect.poll(() => drawn(page, 'labels')).toEqual(['??4', ...names]);
});
