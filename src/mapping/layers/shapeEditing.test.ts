import { toScreen } from '../viewport';
import { afterTap, shapeAt } from './shapeEditing';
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

test('a line drawn over the antimeridian takes the short way, and can be tapped there', () => {
  const draft = { parts: [{ type: 'LineString', paths: [[[179.99, -16]]] }], held: null };
  const [path] = afterTap(draft, true, viewAt(-16, -179.99), MIDDLE).parts[0].paths;
  expect(path[1][0]).toBeCloseTo(180.01, 8);
  expect(shapeAt([shape('LineString', path)], viewAt(-16, -179.995), MIDDLE)).toBeDefined();
});
