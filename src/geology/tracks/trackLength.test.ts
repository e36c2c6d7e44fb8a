import fc from 'fast-check';

import { placeAlong } from '@/coordinates/geodesic';

import { withVertices } from './trackLength';
import { blankTrack } from './trackRules';

const BLANK = blankTrack(new Date(0));

/** A vertex every 5 s, at each pair of metres east and north. */
const verticesAt = (places) =>
  places.map(([eastM, northM], step) => ({
    ...placeAlong(placeAlong({ lat: -30.75, lon: 121.47 }, 90, eastM), 0, northM),
    accuracyM: 4,
    elevM: null,
    timeMs: step * 5000,
  }));
const lengthOf = (places) => withVertices(BLANK, verticesAt(places)).lengthM;

const upTo2M = fc.integer({ min: -200, max: 200 }).map((cm) => cm / 100);
const jitter = (count) => fc.array(fc.tuple(upTo2M, upTo2M), { minLength: count, maxLength: count });

test('standing still for ten minutes with 2 m of jitter is 0 m, and keeps every vertex', () =>
  fc.assert(
    fc.property(jitter(121), (places) => {
      expect(withVertices(BLANK, verticesAt(places))).toMatchObject({ lengthM: 0, vertices: { count: 121 } });
    }),
    { numRuns: 30 },
  ));

test('a walk of 120 m at 0.2 m/s keeps its length, in that jitter too', () => {
  expect(lengthOf(Array.from({ length: 121 }, (_, step) => [step, 0]))).toBeCloseTo(120, 2);
  fc.assert(
    fc.property(jitter(121), (offsets) => {
      const lengthM = lengthOf(offsets.map(([eastM, northM], step) => [step + eastM, northM]));
      expect(Math.abs(lengthM - 120)).toBeLessThan(9);
    }),
    { numRuns: 30 },
  );
});

test('a slow circle of 314 m loses under 1 %', () => {
  const turns = Array.from({ length: 201 }, (_, step) => (step * Math.PI) / 100);
  const lengthM = lengthOf(turns.map((turn) => [50 * Math.sin(turn), 50 * Math.cos(turn)]));
  expect(lengthM).toBeGreaterThan(311);
  expect(lengthM).toBeLessThan(314.2);
});

test('a halt in a walk adds no more than its jitter, however the vertices arrive', () =>
  fc.assert(
    fc.property(jitter(120), fc.nat(140), (halt, cut) => {
      const leg = (fromM) => Array.from({ length: 10 }, (_, step) => [fromM + 5 * step, 0]);
      const vertices = verticesAt([...leg(-50), ...halt, ...leg(5)]);
      const grown = vertices.reduce((track, vertex) => withVertices(track, [vertex]), BLANK);
      expect(Math.abs(grown.lengthM - 100)).toBeLessThan(2);
      const reread = structuredClone(withVertices(BLANK, vertices.slice(0, cut)));
      expect(Math.abs(withVertices(reread, vertices.slice(cut)).lengthM - 100)).toBeLessThan(2);
    }),
    { numRuns: 20 },
  ));
