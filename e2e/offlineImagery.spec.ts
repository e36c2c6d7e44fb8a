import { execFileSync } from 'node:child_process';

import { hasReference, NO_REFERENCE, referencePath, referenceText } from '../test/support/reference';
import {
  button,
  chooseMapTool,
  chooseFile,
  cutNetwork,
  expect,
  mapAtRest,
  openMap,
  openDemoProject,
  restart,
  test,
} from './support';
import { downloadRegion } from './support/imagery';

/** The share of the map's canvas that has the test tile's magenta. */
async function magentaShare(page) {
  await mapAtRest(page);
  return page.getByTestId('map').evaluate(
    ({ map }) =>
      new Promise((resolve) => {
        map.once('render', () => {
          const pen = new OffscreenCanvas(60, 100).getContext('2d');
          pen.drawImage(map.getCanvas(), 0, 0, 60, 100);
          const { data } = pen.getImageData(0, 0, 60, 100);
          resolve(
            data.filter((red, at) => at % 4 === 0 && red > 240 && data[at + 1] < 15 && data[at + 2] > 240)
              .length / 6000,
          );
        });
        map.triggerRepaint();
      }),
  );
}

test('a downloaded region is drawn after a restart with no network @check-10', async ({ page }) => {
  test.slow();
  await downloadRegion(page, () => openDemoProject(page), [0.3, 0.3], [0.7, 0.8]);
  await cutNetwork(page);
  await restart(page);
  await openMap(page);
  await expect.poll(() => magentaShare(page)).toBeGreaterThan(0.03);
  await expect(page.getByRole('link', { name: '© Mapbox' })).toBeVisible();
  await page.getByTestId('map').evaluate(({ map }) => void map.setCenter([122, -31]));
  await expect.poll(() => magentaShare(page)).toBe(0);
});

async function openSpectral(page) {
  await openDemoProject(page);
  await openMap(page);
  await chooseMapTool(page, 'Offline download');
  await page.getByRole('radio', { name: 'Spectral' }).click();
}

async function drawnCorners(page) {
  await expect(page.getByText(/is in the map’s layers/)).toBeVisible();
  await restart(page);
  await openMap(page);
  const found = await page.waitForFunction(() => {
    const { map } = document.querySelector('[data-testid=map]');
    const id = map.getLayersOrder().find((layer) => layer.includes('-picture-'));
    return id && map.getSource(id).loaded() && map.getSource(id).coordinates;
  });
  return found.jsonValue();
}

test('the bundled scene is named as synthetic, and becomes a layer', async ({ page }) => {
  await openSpectral(page);
  await expect(page.getByText('Synthetic: not real ground')).toBeVisible();
  await button(page, 'Download Synthetic sample').click();
  expect((await drawnCorners(page))[0]).toEqual([121.438, -30.718]);
});

test('a real scene made by the script lands on its bounding box', async ({ page }, info) => {
  test.skip(!hasReference, NO_REFERENCE);
  const [{ file, date, bbox_wgs84 }] = JSON.parse(referenceText('satellite/scenes.json'));
  const options = ['--date', date, '--units', 'reflectance', '--out', info.outputDir];
  const made = execFileSync(process.execPath, [
    'scripts/tasks.js',
    'scenes',
    referencePath(`satellite/${file}`),
    ...options,
  ]);
  await openSpectral(page);
  await chooseFile(
    page,
    () => button(page, 'Import a scene file').click(),
    String(made).trim().split('\n').pop(),
  );
  const [[west, north], , [east, south]] = await drawnCorners(page);
  [west, south, east, north].forEach((edge, side) => expect(edge).toBeCloseTo(bbox_wgs84[side], 5));
});
