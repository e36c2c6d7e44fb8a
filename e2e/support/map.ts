// What the map really renders, asked of maplibre itself.
import { expect, type Page } from '@playwright/test';
import type { Map as LibreMap } from 'maplibre-gl';

import type { LatLon } from '@/coordinates/position';

import { button, openTab } from './controls';

const LAYERS = {
  markers: /-markers-/,
  ghosts: /-ghosts-/,
  traces: /-full-lines$/,
  faintTraces: /-faint-lines$/,
  traceValues: /^trace-values$/,
  labels: /-labels$/,
  symbols: /^symbols$/,
  figures: /^figures$/,
  fix: /^fix$/,
  vertices: /^vertices$/,
  accuracy: /^accuracy$/,
};
type Drawn = keyof typeof LAYERS;

interface DrawnFeature {
  properties: Record<string, any>;
  /** In the page. For a line, its first end. */
  x: number;
  y: number;
}

/** Waits until the map has drawn all that it was given, and stands still. */
export async function mapAtRest(page: Page): Promise<void> {
  await page.waitForFunction(() => {
    const map = (document.querySelector('[data-testid=map]') as any)?.map;
    return map?.getSource('labels') && map.loaded() && !map.isMoving();
  });
}

export async function openMap(page: Page): Promise<void> {
  await openTab(page, 'Map');
  await mapAtRest(page);
}

export async function chooseMapTool(page: Page, name: string): Promise<void> {
  await button(page, 'Tools').click();
  await button(page.getByRole('dialog', { name: 'Map tools' }), name).click();
}

/** The features on screen. One whose paint came out clear is not drawn, though a query still finds it. */
export async function drawnFeatures(page: Page, what: Drawn): Promise<DrawnFeature[]> {
  await mapAtRest(page);
  return page.getByTestId('map').evaluate((element: any, pattern) => {
    const map: LibreMap = element.map;
    const { left, top } = element.getBoundingClientRect();
    const layers = map.getLayersOrder().filter((id) => new RegExp(pattern).test(id));
    if (layers.length === 0) return [];
    return map
      .queryRenderedFeatures({ layers })
      .filter(
        ({ layer }) =>
          layer.type === 'symbol' ||
          Object.entries(layer.paint!).every(([name, value]) => !name.endsWith('opacity') || value !== 0),
      )
      .filter(({ layer, state, properties }) => {
        // A query works out an icon's paint without its state, so the layer's own "case" is followed here.
        const opacity = layer.type === 'symbol' && map.getPaintProperty(layer.id, 'icon-opacity');
        return !Array.isArray(opacity) || (opacity[1] as unknown[])[2] === (state.mask ?? properties.mask);
      })
      .map(({ properties, geometry }) => {
        const { x, y } = map.project((geometry as any).coordinates.flat(2).slice(0, 2));
        return { properties, x: left + x, y: top + y };
      });
  }, LAYERS[what].source);
}

/** Sorted: the texts of labels, figures and traces’ values, and for the rest their records' names. Use it in `expect.poll`. */
export async function drawn(page: Page, what: Drawn = 'markers'): Promise<string[]> {
  const key = ['labels', 'figures', 'traceValues'].includes(what) ? 'text' : 'name';
  return [...new Set((await drawnFeatures(page, what)).map(({ properties }) => properties[key]))].sort();
}

/** The canvas's own pixel, as "#RRGGBB", at a place or some screen points from it. */
export async function colorAt(page: Page, { lat, lon }: LatLon, offset = { x: 0, y: 0 }): Promise<string> {
  await mapAtRest(page);
  const channels = await page.getByTestId('map').evaluate(
    ({ map }: any, at) =>
      new Promise<number[]>((done) => {
        map.once('render', () => {
          const { x, y } = map.project(at);
          const [canvas, copy] = [map.getCanvas(), new OffscreenCanvas(1, 1).getContext('2d')!];
          const scale = canvas.width / canvas.clientWidth;
          copy.drawImage(canvas, -Math.floor((x + at.x) * scale), -Math.floor((y + at.y) * scale));
          done([...copy.getImageData(0, 0, 1, 1).data.slice(0, 3)]);
        });
        map.triggerRepaint();
      }),
    { lat, lon, ...offset },
  );
  return `#${Buffer.from(channels).toString('hex').toUpperCase()}`;
}

/** These markers are drawn, and no others. */
export async function expectOnMap(page: Page, names: readonly string[]): Promise<void> {
  await expect.poll(() => drawn(page)).toEqual([...names].sort());
}

export async function markerOnScreen(
  page: Page,
  name: string,
  what: Drawn = 'markers',
): Promise<DrawnFeature> {
  await expect.poll(() => drawn(page, what)).toContain(name);
  return (await drawnFeatures(page, what)).find(({ properties }) => properties.name === name)!;
}

export async function tapMarker(page: Page, name: string): Promise<void> {
  const { x, y } = await markerOnScreen(page, name);
  await page.touchscreen.tap(x, y);
}

/** Moves the camera as fingers would, without the wait. */
export async function zoomMapBy(page: Page, levels: number): Promise<void> {
  await mapAtRest(page);
  await page.getByTestId('map').evaluate(({ map }: any, by) => void map.setZoom(map.getZoom() + by), levels);
}
