import { mapColors } from '@/assets/theme';
import { SeededRandom } from '@/demo/seededRandom';
import { inventTrack } from '@/demo/tracks';
import { unpackVertices } from '@/records/packedVertices';

import {
  button,
  chooseMapTool,
  colorAt,
  createProject,
  expect,
  openFromMenu,
  openMap,
  restart,
  test,
} from './support';
import { openProjectOf, point } from './support/records';

const START = { latitude: -30.75, longitude: 121.47, accuracy: 3 };

const recordingStrip = (page) =>
  page.getByRole('group', { name: 'Track recording' }).filter({ visible: true });
/** Each step is 3.3 m north, so only the passing of 5 s makes it a vertex. */
const latitudeAfter = (steps) => START.latitude + steps * 0.00003;
const expectTrackAt = (page, steps) =>
  expect.poll(() => colorAt(page, { lat: latitudeAfter(steps), lon: START.longitude })).toBe(mapColors.track);

/** Starts a track, and lets a minute pass on the page's clock, with a fix every 5 s. */
async function recordAMinute(page, fixAfter) {
  const context = page.context();
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation(START);
  await page.clock.install();
  // The browser stamps its fixes by the real clock.
  await page.addInitScript(() =>
    Object.defineProperty(GeolocationPosition.prototype, 'timestamp', { get: () => Date.now() }),
  );
  await createProject(page);
  await openMap(page);
  await chooseMapTool(page, 'Record a track');
  const strip = recordingStrip(page);
  await expect(strip).toContainText('1 vertex');
  for (let step = 1; step <= 12; step++) {
    await page.clock.fastForward(5000);
    await context.setGeolocation({ ...START, ...fixAfter(step) });
    await expect(strip).toContainText(`${step + 1} vertices`);
  }
}

test('a minute’s walk is drawn, keeps the accuracy of each vertex, and survives a kill @check-07', async ({
  page,
  context,
}) => {
  await recordAMinute(page, (step) => ({ latitude: latitudeAfter(step), accuracy: 3 + step / 2 }));
  await expectTrackAt(page, 3.5);
  await context.setGeolocation({ ...START, latitude: latitudeAfter(20), accuracy: 25 });
  await expect(recordingStrip(page)).toContainText('Waiting for a better fix than ±25.0 m');

  await restart(page);
  await expect(page.getByText('The track stopped')).toBeVisible();
  await button(page, 'Close').click();
  await openMap(page);
  await expectTrackAt(page, 3.5);

  // The KMZ's question counts a hidden track as hidden.
  await chooseMapTool(page, 'Layers');
  await page.getByRole('listitem').getByRole('switch').last().click();
  await openFromMenu(page, 'Export/Merge');
  await page.getByText('Map (KMZ)').click();
  await expect(page.getByText('All 1, or the 0 shown?')).toBeVisible();
  await button(page, 'Cancel').click();
  await button(page, 'Back').click();
  await openFromMenu(page, 'Tracks');
  await page.getByText('40 m · 13 vertices').click();
  for (const accuracy of ['±3.0 m', '±3.5 m', '±6.0 m']) await expect(page.getByText(accuracy)).toBeVisible();
});

test('a minute of standing still, with 2 m of jitter, adds vertices and no length', async ({ page }) => {
  await recordAMinute(page, (step) => ({ latitude: latitudeAfter(step % 2 ? 0.6 : -0.6) }));
  await expect(recordingStrip(page)).toContainText(/\b0 m · 13 vertices/);
});

test('a recording with location denied saves nothing', async ({ page }) => {
  await createProject(page);
  await openFromMenu(page, 'Tracks');
  await button(page, 'Record a track').click();
  await expect(recordingStrip(page)).toContainText('0 vertices');
  await button(page, 'Stop the track').click();
  await button(page, 'Stop').click();
  await expect(page.getByText('No good GPS fix came')).toBeVisible();
  await expect(page.getByText('No tracks yet')).toBeVisible();
});

test('a day’s stored track is drawn wherever the map is taken along it', async ({ page }) => {
  const fields = inventTrack(0, { points: 1000 }, new SeededRandom(1));
  const vertices = unpackVertices(fields.vertices);
  await openProjectOf(page, [point('Far', 3000, 0), { kind: 'track', id: 'day', fields }]);
  await openMap(page);
  for (const [place, zoom] of [
    [100, 15.5],
    [8900, 19],
    [4500, 17],
  ]) {
    const camera = { center: vertices[place], zoom };
    await page.getByTestId('map').evaluate(({ map }, to) => void map.jumpTo(to), camera);
    const around = [-1, 0, 1].flatMap((x) => [-1, 0, 1].map((y) => ({ x, y })));
    await expect
      .poll(() => Promise.all(around.map((offset) => colorAt(page, vertices[place], offset))))
      .toContain(mapColors.track);
  }
});
