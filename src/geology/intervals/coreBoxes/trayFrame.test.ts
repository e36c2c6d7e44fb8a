import fc from 'fast-check';

import { blankMedia, mediaSchema } from '@/records/kinds/media';
import { nearestCorner, outlinesTray, spotInTray, trayRules, turned, withCornerAt } from './trayFrame';

const LEVEL = [
  [100, 200],
  [900, 200],
  [900, 600],
  [100, 600],
];

test('in a square-on photo, rows and depths are evenly spaced', () => {
  expect(spotInTray(LEVEL, 0.25, 0.5)).toEqual([300, 400]);
  expect(spotInTray(turned(LEVEL), 0.25, 0)).toEqual([900, 300]);
});

test('ticks land where a tilted pinhole camera would see them', () => {
  const share = fc.integer({ min: 0, max: 100 }).map((pct) => pct / 100);
  const tilt = fc.integer({ min: -50, max: 50 }).map((deg) => (deg * Math.PI) / 180);
  fc.assert(
    fc.property(tilt, tilt, share, share, (pitch, yaw, along, down) => {
      // A tray of 1 m by 0.4 m, 1.2 m from the lens.
      function seen(u, v) {
        const [x, y] = [u - 0.5, (v - 0.5) * 0.4];
        const lift = y * Math.sin(pitch);
        const range = 1.2 + lift * Math.cos(yaw) - x * Math.sin(yaw);
        return [x * Math.cos(yaw) + lift * Math.sin(yaw), y * Math.cos(pitch)].map((m) => (3000 * m) / range);
      }
      const spot = spotInTray([seen(0, 0), seen(1, 0), seen(1, 1), seen(0, 1)], along, down);
      seen(along, down).forEach((px, axis) => expect(spot[axis]).toBeCloseTo(px, 5));
    }),
    { seed: 1 },
  );
});

test('a corner moves, unless that would fold the outline', () => {
  expect(nearestCorner(LEVEL, [700, 550])).toBe(2);
  expect(withCornerAt(LEVEL, 2, [950, 650])).toEqual([LEVEL[0], LEVEL[1], [950, 650], LEVEL[3]]);
  expect(withCornerAt(LEVEL, 2, [200, 250])).toBeNull();
  expect(outlinesTray([...LEVEL].reverse())).toBe(false);
});

test('a photo stored with no tray is read unchanged', () => {
  const photo = blankMedia('box', 'photo', '2026-03-09T00:00:00.000Z');
  expect(mediaSchema.parse(photo)).toStrictEqual(photo);
});

test('a retake starts from how full the last row was', () => {
  const retake = blankMedia('box', 'photo', '2026-03-09T10:00:00Z');
  const earlier = { ...retake, tray: { corners: LEVEL, lastRowPct: 40 } };
  expect(trayRules(retake, [retake, earlier]).toValues(retake).lastRowPct).toBe('40');
  expect(trayRules(retake, [retake]).toValues(retake).lastRowPct).toBe('100');
});
