import fc from 'fast-check';

import { blankTrack } from '@/geology/tracks/trackRules';

import { trackSchema } from './kinds/track';
import { appendVertices, cornersOfTrack, NO_VERTICES, unpackVertices } from './packedVertices';

const between = (min, max) => fc.double({ min, max, noNaN: true });
const anyVertex = fc.record({
  lat: between(-90, 90),
  lon: between(-180, 180),
  accuracyM: between(0, 5000),
  elevM: fc.option(between(-400, 9000)),
  timeMs: between(0, 4e12),
});
const fits = (vertices) => trackSchema.safeParse({ ...blankTrack(new Date(0)), vertices }).success;
const vertex = (lat, lon, timeMs = 0) => ({ lat, lon, accuracyM: 4, elevM: null, timeMs });

test('vertices come back to within a millimetre, and pack alike whether at once or bit by bit', () => {
  fc.assert(
    fc.property(fc.array(anyVertex, { maxLength: 30 }), (vertices) => {
      const packed = appendVertices(NO_VERTICES, vertices);
      expect(vertices.reduce((sofar, each) => appendVertices(sofar, [each]), NO_VERTICES)).toEqual(packed);
      expect(fits(packed)).toBe(true);
      const near = (value, limit) => expect.closeTo(value, -Math.log10(2 * limit));
      expect(unpackVertices(packed)).toEqual(
        vertices.map(({ lat, lon, accuracyM, elevM, timeMs }) => ({
          lat: near(lat, 0.51e-8),
          lon: near(lon, 0.51e-8),
          accuracyM: near(accuracyM, 0.00051),
          elevM: elevM === null ? null : near(elevM, 0.00051),
          timeMs: new Date(timeMs).getTime(),
        })),
      );
    }),
  );
});

test('the box of a walk over the antimeridian is a narrow one', () => {
  const packed = appendVertices(NO_VERTICES, [vertex(-17, 179.5), vertex(-16, -179.5)]);
  expect(packed.bounds).toEqual([179.5, -17, 180.5, -16]);
  expect(cornersOfTrack(packed)).toEqual([
    { lat: -17, lon: 179.5 },
    { lat: -16, lon: -179.5 },
  ]);
});

test('a day of 9,000 vertices takes under a quarter of the space of plain JSON', () => {
  const walk = Array.from({ length: 9000 }, (_, n) => ({
    ...vertex(-30.75 + n * 3.1234567e-5, 121.47 - n * 2.7654321e-5, 1.8e12 + n * 5003),
    accuracyM: 5 + 2 * Math.sin(n),
    elevM: 400 + Math.cos(n),
  }));
  expect(JSON.stringify(appendVertices(NO_VERTICES, walk)).length).toBeLessThan(
    JSON.stringify(walk).length / 4,
  );
});

test.each(['1,2,3,4', '1,2,3,4,"5"', '1,2,3,,5'])('an archive cannot bring the steps %s', (steps) => {
  expect(fits({ ...appendVertices(NO_VERTICES, [vertex(0, 0)]), steps })).toBe(false);
});
