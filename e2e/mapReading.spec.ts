import { structureColours } from '@/assets/theme';

import {
  button,
  chooseMapTool,
  colorAt,
  drawn,
  drawnFeatures,
  expect,
  markerOnScreen,
  openDemoProject,
  openMap,
  tapMarker,
  test,
  zoomMapBy,
} from './support';
import { hole, openProjectOf, point, structure } from './support/records';

/** For each label, the markers whose edges the drawn text comes within a few points of. */
const markersByLabel = (page) =>
  page.getByTestId('map').evaluate(({ map }) => {
    const layers = (pattern) => ({ layers: map.getLayersOrder().filter((id) => pattern.test(id)) });
    const touching = {};
    for (const { properties, geometry } of map.queryRenderedFeatures(layers(/-markers-/))) {
      const { x, y } = map.project(geometry.coordinates);
      const reach = properties.sizePx / 2 + 6;
      for (let turn = 0; turn < 16; turn++) {
        const at = [x + reach * Math.sin((turn * Math.PI) / 8), y + reach * Math.cos((turn * Math.PI) / 8)];
        for (const label of map.queryRenderedFeatures(at, layers(/-labels$/)))
          touching[label.properties.name] = [
            ...new Set([...(touching[label.properties.name] ?? []), properties.name]),
          ];
      }
    }
    return touching;
  });

/** The labels and figures that reach an edge of the map. */
const cutTexts = (page) =>
  page.getByTestId('map').evaluate(({ map, clientWidth: right, clientHeight: bottom }) => {
    const layers = map.getLayersOrder().filter((id) => /-labels$|^figures$/.test(id));
    const corners = [
      [-1, -1],
      [right + 1, -1],
      [right + 1, bottom + 1],
      [-1, bottom + 1],
    ];
    return corners
      .flatMap((corner, place) => map.queryRenderedFeatures([corner, corners.at(place - 1)], { layers }))
      .map(({ properties }) => properties.text);
  });

test.describe('@visibility part 7', () => {
  test('in the sample project every label is whole, and lies against its own marker alone', async ({
    page,
  }) => {
    await openDemoProject(page);
    await openMap(page);
    for (const levels of [0, 1, 1]) {
      await zoomMapBy(page, levels);
      await expect(async () => {
        const found = Object.entries(await markersByLabel(page));
        expect(found.length).toBeGreaterThan(4);
        expect(found).toEqual(found.map(([name]) => [name, [name]]));
        expect(await cutTexts(page)).toEqual([]);
      }).toPass({ timeout: 15_000 });
    }
    await expect.poll(() => drawn(page, 'labels')).toContain('DDH-003');
  });

  test('a huge marker shows its ticks, its line, every figure and its ring', async ({ page }) => {
    const huge = {
      kind: 'markerStyle',
      id: 'huge',
      fields: { name: 'Huge', shape: 'square', color: '#FF4545', sizePx: 28 },
    };
    const station = point('P1', 0, 0, { styleId: 'huge' });
    await openProjectOf(page, [
      huge,
      station,
      structure('P1', 'bedding', { dipDirDeg: 90, dipDeg: 45 }),
      structure('P1', 'joint', { dipDirDeg: 95, dipDeg: 70 }),
      structure('P1', 'foliation', { dipDirDeg: 100, dipDeg: 82 }),
      structure('P1', 'other', { trendDeg: 300, plungeDeg: 25 }),
    ]);
    await openMap(page);
    for (const levels of [0, -4]) {
      await zoomMapBy(page, levels);
      await expect.poll(() => drawn(page, 'figures')).toEqual(['25', '45', '70', '82']);
    }
    const symbols = (await drawnFeatures(page, 'symbols')).map(
      ({ properties }) => `${properties.icon} ${properties.directionDeg}`,
    );
    expect(symbols.sort()).toEqual(['inclined 100', 'inclined 90', 'inclined 95', 'plungingLine 300']);

    // The square's edge is 14 points from its centre.
    const at = (x, y) => colorAt(page, station.fields, { x, y });
    const { bedding, joint, foliation } = structureColours;
    expect([bedding, joint, foliation]).toContain(await at(20, 0));
    expect(await at(-26, -15)).toBe(structureColours.other);
    await tapMarker(page, 'P1');
    await expect.poll(() => at(-16, 16)).toBe('#5CFFB0');
  });

  test('on a short screen, a marker stays in sight above its card', async ({ page }) => {
    await page.setViewportSize({ width: 360, height: 560 });
    await openProjectOf(page, [point('P1', 0, 5), hole('DH1', 0, 0, { totalDepthM: 100 })]);
    await openMap(page);
    await tapMarker(page, 'DH1');
    await button(page, 'Open log').click({ trial: true });
    const { y: cardTop } = await page.getByRole('dialog', { name: 'DH1' }).boundingBox();
    await expect.poll(async () => cardTop - (await markerOnScreen(page, 'DH1')).y).toBeGreaterThan(30);
  });

  test('four buttons with names lie on the map, clear of each other and the legend on a short screen too', async ({
    page,
  }) => {
    await openProjectOf(page, [point('P1', 0, 0, { lithology: 'GRT' })]);
    await openMap(page);
    await button(page, 'Visibility').click();
    await button(page, 'Lithology').click();
    await page.getByLabel('Colour by Lithology').click();
    await button(page, 'Close').click();
    for (const viewport of [
      { width: 320, height: 480 },
      { width: 740, height: 360 },
    ]) {
      await page.setViewportSize(viewport);
      for (const name of ['Visibility', 'Locate me', 'Tools'])
        await expect(button(page, name)).toContainText(name);
      await expect(async () => {
        const controls = [
          ...['Visibility', 'Locate me', 'Tools', 'New point here'].map((name) => button(page, name)),
          page.getByRole('group', { name: 'Legend' }),
        ];
        const boxes = await Promise.all(controls.map((control) => control.boundingBox()));
        const inside = (a, b, start, length) =>
          a[start] + 0.5 < b[start] + b[length] && b[start] + 0.5 < a[start] + a[length];
        for (const [place, box] of boxes.entries()) {
          expect(Math.min(box.width, box.height)).toBeGreaterThanOrEqual(44);
          expect(
            boxes
              .slice(0, place)
              .filter((other) => inside(box, other, 'x', 'width') && inside(box, other, 'y', 'height')),
          ).toEqual([]);
        }
      }).toPass({ timeout: 15_000 });
      await chooseMapTool(page, 'Offline download');
      await button(page, 'Back').click();
    }
  });
});
