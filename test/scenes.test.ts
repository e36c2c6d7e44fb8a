import { join } from 'node:path';

import { SCENE_FILES, SCENE_INDEX } from '@/assets/scenes';
import { readScene } from '@/mapping/scenes/sceneFile';
import { addSceneLayer } from '@/mapping/scenes/sceneLayer';
import { indexedScenes } from '@/mapping/scenes/sceneSource';

import { readBandStack, ZERO_LEVELS } from '../scripts/scenes/bandStack';
import { FORMULAS, warp } from '../scripts/scenes/composites';
import { memoryProject } from './support/projects';
import { referencePath, referenceText, testWithReference } from './support/reference';

const source = indexedScenes(SCENE_INDEX, SCENE_FILES);
const SAMPLE = [121.46, -30.76, 121.48, -30.74];
const ANY = { from: null, to: null };

testWithReference('real scenes give the reference ratios and bounding boxes', async () => {
  for (const { file, samples, bbox_wgs84 } of JSON.parse(referenceText('satellite/scenes.json'))) {
    const stack = await readBandStack(referencePath(`satellite/${file}`), 0);
    for (const { col, row, values, clay, iron_oxide } of samples) {
      const pixel = stack.at(col, row);
      expect(FORMULAS.clay(pixel)[0]).toBeCloseTo(clay, 5);
      expect(FORMULAS.iron_oxide(pixel)[0]).toBeCloseTo(iron_oxide, 5);
      expect(FORMULAS.swir_lith(pixel)).toEqual([values[5], values[4], values[0]]);
    }
    warp(stack).bbox.forEach((edge, side) => expect(edge).toBeCloseTo(bbox_wgs84[side], 4));
  }
});

describe('a Sentinel-2 stack', () => {
  // Synthetic, from GDAL. Reflectance is 0.10 in blue, 0.25 in red, 0.36 in SWIR1 and 0.24 in SWIR2.
  const stackOf = (name, units) => readBandStack(join(__dirname, 'fixtures', name), ZERO_LEVELS[units]);

  test.each([
    ['in the order of wavelength, with no names', 'sentinel-unnamed.tif'],
    ['in the order of the file names, where B8A comes last', 'sentinel-named.tif'],
  ])('%s gives the ratios of its reflectances', async (_, name) => {
    const pixel = (await stackOf(name, 'sentinel')).at(1, 1);
    expect(FORMULAS.iron_oxide(pixel)[0]).toBeCloseTo(2.5, 9);
    expect(FORMULAS.clay(pixel)[0]).toBeCloseTo(1.5, 9);
  });

  test('is refused under units that its own offset contradicts', async () => {
    await expect(stackOf('sentinel-named.tif', 'reflectance')).rejects.toThrow('zero reflectance at 1000');
  });
});

test('a file that is no GeoTIFF is refused', async () => {
  await expect(readBandStack(__filename, 0)).rejects.toThrow('cannot be read as a GeoTIFF');
});

test('the bundled scene is listed only for its ground and date, and is added once', async () => {
  expect(await source.listScenes([0, 0, 1, 1], 'clay', ANY)).toEqual([]);
  expect(await source.listScenes(SAMPLE, 'clay', { from: '2024-06-02', to: null })).toEqual([]);
  const listed = await source.listScenes(SAMPLE, 'clay', { from: '2024-06-01', to: '2024-06-01' });
  expect(listed).toMatchObject([{ composite: 'clay', synthetic: true }]);
  const project = await memoryProject();
  for (let time = 0; time < 2; time++) await addSceneLayer(project, await source.download(listed[0].id));
  expect(project.all('layer')).toMatchObject([{ type: 'spectral', name: 'Clay, Synthetic sample' }]);
});

test('damaged and newer scene files are refused', () => {
  const good = Object.values(SCENE_FILES)[0]();
  expect(() => readScene(null)).toThrow('not a scene file');
  expect(() => readScene({ ...good, png: good.png.slice(0, 200) })).toThrow('damaged');
  expect(() => readScene({ ...good, format: 3 })).toThrow('newer version');
});
