import { readFileSync } from 'node:fs';

import { readKml } from '@/exchange/kml/readKml';
import { kmlFile } from '@test/support/kml';
import { referencePath, testWithReference } from '@test/support/reference';

import { toPlace, toScreen } from '../viewport';
import { shapeAt } from './shapePicking';
import { PLAIN_STYLE } from './shapes';

const viewAt = (lat, lon, bearingDeg = 0) => ({
  centre: { lat, lon },
  zoom: 14,
  bearingDeg,
  width: 360,
  height: 600,
});
const MIDDLE = { x: 180, y: 300 };
const shape = (type, coordinates) => ({ ...PLAIN_STYLE, parts: [{ type, coordinates }] });

test.each([0, 45, 90])('a tap reaches a line from 20 points away, with %i° up', (bearingDeg) => {
  const viewport = viewAt(-60, 10, bearingDeg);
  const line = shape('LineString', [
    [10, -60.01],
    [10, -59.99],
  ]);
  const degreesPerPx = 360 / 512 / 2 ** 14;
  const eastBy = (px) => toScreen(viewport, { lat: -60, lon: 10 + px * degreesPerPx });
  expect([19, 21].map((px) => shapeAt([line], viewport, eastBy(px)))).toEqual([line, undefined]);
});

test('a line wins over the polygon that covers it, and a hole in a polygon is not part of it', () => {
  const square = (half) => [
    [-half, -half],
    [half, -half],
    [half, half],
    [-half, half],
    [-half, -half],
  ];
  const line = shape('LineString', [
    [-1, 0],
    [1, 0],
  ]);
  expect(shapeAt([shape('Polygon', [square(1)]), line], viewAt(0, 0), MIDDLE)).toBe(line);
  expect(shapeAt([shape('Polygon', [square(1), square(0.5)])], viewAt(0, 0), MIDDLE)).toBeUndefined();
});

test('a line over the antimeridian can be tapped there', () => {
  const line = shape(
    'LineString',
    [179.99, 180.01].map((lon) => [lon, -16]),
  );
  expect(shapeAt([line], viewAt(-16, -179.995), MIDDLE)).toBe(line);
});

describe('of shapes that are all within reach', () => {
  const viewport = viewAt(-22, 118);
  function vertexAt(x, y) {
    const { lat, lon } = toPlace(viewport, { x, y });
    return [lon, lat];
  }
  const fault = (x) => shape('LineString', [vertexAt(x, 0), vertexAt(x, 600)]);
  const unit = (left, right) =>
    shape('Polygon', [
      [vertexAt(left, 0), vertexAt(right, 0), vertexAt(right, 600), vertexAt(left, 600), vertexAt(left, 0)],
    ]);
  const picked = (shapes, ...xs) => xs.map((x) => shapes.indexOf(shapeAt(shapes, viewport, { x, y: 300 })));

  test('the unit around the tap wins over its neighbours, or else the nearest', () =>
    expect(picked([unit(100, 110), unit(110, 116), unit(116, 120)], 109, 111, 115, 117, 125, 141)).toEqual([
      0, 1, 1, 2, 2, -1,
    ]));

  test('the nearest line wins', () => expect(picked([fault(100), fault(110)], 104, 106)).toEqual([0, 1]));

  test('the upper of two units wins', () =>
    expect(picked([unit(100, 200), unit(0, 300)], 150, 205)).toEqual([0, 1]));

  test('a bare outline leaves its middle to the unit beneath', () =>
    expect(picked([{ ...unit(0, 300), fillOpacity: 0 }, unit(-50, 200)], 10, 150, 250)).toEqual([0, 1, 0]));
});

testWithReference('a tap anywhere on a real map picks a unit that holds it', async () => {
  const file = kmlFile(new Uint8Array(readFileSync(referencePath('kml/gdal-hamersley-geology.kmz'))));
  const { placemarks } = await readKml(file);
  // By the angle that a ring sweeps round the place, where the app counts crossings.
  function encircles(ring, { lat, lon }) {
    const angles = ring.map(([x, y]) => Math.atan2(y - lat, x - lon));
    const turns = angles.slice(1).map((angle, at) => Math.round((angle - angles[at]) / (2 * Math.PI)));
    return turns.reduce((sum, turn) => sum + turn) !== 0;
  }
  const [[lon, lat]] = placemarks[0].parts[0].coordinates[0];
  const viewport = { ...viewAt(lat, lon, 30), zoom: 9 };
  let taps = 0;
  for (let step = 0; step < 400; step++) {
    const at = { x: 85 + (step % 20) * 10, y: 205 + Math.floor(step / 20) * 10 };
    const place = toPlace(viewport, at);
    const holders = placemarks.filter(({ parts }) =>
      parts.some(({ coordinates }) => coordinates.filter((ring) => encircles(ring, place)).length === 1),
    );
    if (holders.length === 0) continue;
    taps++;
    expect(holders.includes(shapeAt(placemarks, viewport, at))).toBe(true);
  }
  expect(taps).toBeGreaterThan(80);
});
