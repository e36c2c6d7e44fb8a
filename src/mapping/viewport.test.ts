import fc from 'fast-check';

import { distanceLabel } from '@/util/distance';

import { bearingLabel, scaleBar } from './measures';
import { cameraFitting, toPlace, toScreen } from './viewport';

const PHONE = { centre: { lat: 0, lon: 0 }, zoom: 0, bearingDeg: 0, width: 360, height: 616 };
const between = (min, max) => fc.integer({ min: min * 1e5, max: max * 1e5 }).map((value) => value / 1e5);

test('east is right, or up when the map is turned to 090', () => {
  expect(toScreen(PHONE, { lat: 0, lon: 90 })).toEqual({ x: 180 + 128, y: 308 });
  const { x, y } = toScreen({ ...PHONE, bearingDeg: 90 }, { lat: 0, lon: 90 });
  expect(x).toBeCloseTo(180);
  expect(y).toBeCloseTo(308 - 128);
});

test('a fitted camera holds every place inside its margins, and screen points lead back to them', () => {
  const margins = { top: 70, right: 90, bottom: 300, left: 40 };
  const offsets = fc.array(fc.tuple(between(-3, 3), between(-3, 3)), { minLength: 1 });
  fc.assert(
    fc.property(
      between(-75, 75),
      fc.constantFrom(-180, 0, 121, 179),
      between(0, 360),
      offsets,
      (lat, lon, bearingDeg, steps) => {
        const places = steps.map(([north, east]) => ({
          lat: lat + north,
          lon: ((lon + east + 540) % 360) - 180,
        }));
        const viewport = {
          ...PHONE,
          bearingDeg,
          ...cameraFitting({ ...PHONE, bearingDeg }, places, margins),
        };
        expect(viewport.zoom).toBeGreaterThan(2);
        for (const place of places) {
          const { x, y } = toScreen(viewport, place);
          expect(Math.abs(x - 155)).toBeLessThan(115.01);
          expect(Math.abs(y - 193)).toBeLessThan(123.01);
          expect(toPlace(viewport, { x, y }).lat).toBeCloseTo(place.lat, 8);
        }
      },
    ),
    { seed: 3 },
  );
});

test('the scale bar is a round length, true at its latitude', () => {
  // At zoom 16 a screen point is 1.1943 m at the equator, and 0.5987 m at 60° on the ellipsoid.
  expect(scaleBar({ ...PHONE, zoom: 16 }, 'm', 120)).toEqual({
    label: '100 m',
    widthPx: expect.closeTo(83.73, 1),
  });
  expect(scaleBar({ ...PHONE, zoom: 16, centre: { lat: 60, lon: 0 } }, 'm', 120)).toEqual({
    label: '50 m',
    widthPx: expect.closeTo(83.52, 1),
  });
  expect(scaleBar({ ...PHONE, zoom: 10 }, 'm', 120).label).toBe('5 km');
  expect(scaleBar({ ...PHONE, zoom: 16 }, 'ft', 120).label).toBe('200 ft');
});

test('distances keep the metre, and bearings never read 360', () => {
  expect([84.24, 999.96, 7984.44].map((metres) => distanceLabel(metres, 'm'))).toEqual([
    '84.2 m',
    '1.000 km',
    '7.984 km',
  ]);
  expect([30.48, 3218.688].map((metres) => distanceLabel(metres, 'ft'))).toEqual(['100.0 ft', '2.0000 mi']);
  expect([5.04, 359.96, null].map(bearingLabel)).toEqual(['005.0°', '000.0°', '–']);
});
