import fc from 'fast-check';

import { SeededRandom } from '@/demo/seededRandom';
import { inventTrack } from '@/demo/tracks';
import { appendVertices, NO_VERTICES, unpackVertices } from '@/records/packedVertices';

import { NOTHING } from '../description';
import { toScreen } from '../viewport';
import { withTracksJoined } from './joinedTracks';
import { EVERY_VERTEX, trackAreaOf, trackLines } from './trackDrawing';

const DAY = inventTrack(0, { points: 1000 }, new SeededRandom(1)).vertices;
const PLACES = unpackVertices(DAY);

const viewOf = (centre, zoom, bearingDeg = 0) => ({ centre, zoom, bearingDeg, width: 360, height: 600 });
const linesIn = (vertices, area) =>
  trackLines(vertices, area).flatMap(({ geometry }) => geometry.coordinates);
const trackOf = (...lonsAndSeconds) =>
  appendVertices(
    NO_VERTICES,
    lonsAndSeconds.map(([lon, second]) => ({
      lat: 0,
      lon,
      accuracyM: 4,
      elevM: null,
      timeMs: second * 1000,
    })),
  );

test('at any zoom and bearing, each vertex on the screen is within 5 points of one that is drawn', () =>
  fc.assert(
    fc.property(fc.nat(8999), fc.integer({ min: 100, max: 210 }), fc.nat(359), (at, tenths, bearingDeg) => {
      const view = viewOf(PLACES[at], tenths / 10, bearingDeg);
      const drawn = linesIn(DAY, trackAreaOf(view))
        .flat()
        .map(([lon, lat]) => toScreen(view, { lat, lon }));
      const missed = PLACES.filter((_, place) => place % 20 === at % 20)
        .map((place) => toScreen(view, place))
        .filter(({ x, y }) => x >= 0 && x <= 360 && y >= 0 && y <= 600)
        .filter(({ x, y }) => !drawn.some((other) => (other.x - x) ** 2 + (other.y - y) ** 2 < 25));
      expect(missed).toEqual([]);
    }),
    { numRuns: 30 },
  ));

test('a day’s track is one feature, with few of its vertices from far off or from close by, and none elsewhere', () => {
  for (const zoom of [11, 19]) {
    const area = trackAreaOf(viewOf(PLACES[4000], zoom));
    expect(trackLines(DAY, area)).toHaveLength(1);
    expect(linesIn(DAY, area).flat().length).toBeLessThan(1500);
  }
  const unreadable = { ...DAY, steps: 'not to be unpacked' };
  expect(trackLines(unreadable, trackAreaOf(viewOf({ lat: -31.5, lon: 121.47 }, 14)))).toEqual([]);
});

test('the line breaks at a silence, and crosses the antimeridian the short way', () => {
  const track = trackOf([179.5, 0], [-179.5, 5], [-179, 70], [-178.5, 75]);
  const lines = linesIn(track, trackAreaOf(viewOf({ lat: 0, lon: -179.9 }, 7)));
  expect(lines.map((line) => line.map(([lon]) => lon))).toEqual([
    [179.5, 180.5],
    [-179, -178.5],
  ]);
});

test('neighbouring tracks share a source, unless another layer or opacity parts them', () => {
  const track = (id, opacity = 1) => ({
    id,
    opacity,
    description: NOTHING,
    trackLines: trackLines(trackOf([1, 0], [2, 5]), EVERY_VERTEX),
  });
  const kmz = { id: 'kmz', opacity: 1, description: NOTHING };
  const stack = [track('a'), track('b'), kmz, track('c'), track('d', 0.5)];
  const parts = withTracksJoined(stack);
  expect(
    parts.map(({ id, opacity, description }) => [id, opacity, description.sources[0]?.data.features.length]),
  ).toEqual([
    ['a', 1, 2],
    ['kmz', 1, undefined],
    ['c', 1, 1],
    ['d', 0.5, 1],
  ]);
  expect(withTracksJoined(stack)[0].description).toBe(parts[0].description);
});
