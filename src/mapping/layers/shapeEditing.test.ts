import { toScreen } from '../viewport';
import { afterTap, draftMap, withoutVertex } from './shapeEditing';
import { placeOf, PLAIN_STYLE } from './shapes';

const VIEW = { centre: { lat: -16, lon: -179.99 }, zoom: 14, bearingDeg: 0, width: 360, height: 600 };
const begun = (type, path = []) => ({ fields: PLAIN_STYLE, parts: [{ type, paths: [path] }], held: null });

/** Spots on the screen are written "x,y x,y". */
function tapped(draft, spots) {
  const taps = spots.split(' ').map((spot) => spot.split(',').map(Number));
  return taps.reduce((last, [x, y]) => afterTap(last, true, VIEW, { x, y }), draft);
}
function spotsOf(draft) {
  const spots = draft.parts[0].paths[0].map((vertex) => toScreen(VIEW, placeOf(vertex)));
  return spots.map(({ x, y }) => [x, y].map(Math.round)).join(' ');
}
const drawnAs = (draft) => draftMap(draft, true).sources[0].data.features[0].geometry.type;

test.each([
  ['LineString', 16],
  ['LineString', 6],
  ['Polygon', 16],
  ['Polygon', 6],
])('a %s takes twelve taps, %i points apart, as twelve vertices', (type, apartPx) => {
  const spots = Array.from({ length: 12 }, (_, step) => `${50 + step * apartPx},100`).join(' ');
  expect(spotsOf(tapped(begun(type), spots))).toBe(spots);
});

test('a thin dyke is traced back past its own corners', () => {
  const spots = '100,100 116,100 132,100 132,110 116,110 100,110';
  expect(spotsOf(tapped(begun('Polygon'), spots))).toBe(spots);
});

test('a finger that lands twice adds one vertex', () =>
  expect(spotsOf(tapped(begun('LineString'), '100,100 101,102'))).toBe('100,100'));

describe('a tap on a polygon’s first corner', () => {
  const CORNERS = '100,100 200,100 200,200';
  const open = tapped(begun('Polygon'), CORNERS);
  const closed = tapped(open, '110,112');

  test('closes it, and the next tap moves nothing', () => {
    expect([open, closed].map(drawnAs)).toEqual(['LineString', 'Polygon']);
    expect(spotsOf(tapped(closed, '50,300'))).toBe(CORNERS);
  });

  test('lets its corners be moved', () =>
    expect(spotsOf(tapped(closed, '205,105 250,90'))).toBe('100,100 250,90 200,200'));

  test('can be taken back', () =>
    expect(spotsOf(tapped(withoutVertex(closed, true), '50,300'))).toBe(`${CORNERS} 50,300`));

  test('is forgotten once too few corners are left', () => {
    const two = withoutVertex(tapped(closed, '200,200'), true);
    expect(spotsOf(tapped(two, '200,300 50,300'))).toBe('100,100 200,100 200,300 50,300');
  });
});

test('a line drawn over the antimeridian takes the short way', () => {
  const [path] = tapped(begun('LineString', [[179.99, -16]]), '180,300').parts[0].paths;
  expect(path[1][0]).toBeCloseTo(180.01, 8);
});
