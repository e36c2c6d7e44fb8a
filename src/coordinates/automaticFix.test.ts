import { automaticFixDoubt, withLiveFix } from './automaticFix';
import { positionToValues, withFix } from './positionForm';

/** A fix this many hundredths of a degree (1.1 km each) north of the outcrop, this long after the form opened. */
const fixAt = (north, accuracyM, seconds) => ({
  lat: -30.75 + north / 100,
  lon: 121.47,
  elevM: null,
  accuracyM,
  timeMs: seconds * 1000,
});

/** The position after these fixes, each of which comes as it is measured, or as the form opens. */
function after(fixes, moment = {}, start = positionToValues(null, 'm')) {
  const form = { openedMs: 0, resumed: false, described: true, thresholdM: 10, unit: 'm', ...moment };
  const values = fixes.reduce(
    (last, fix) => withLiveFix(last, fix, { ...form, nowMs: Math.max(0, fix.timeMs) }),
    start,
  );
  return JSON.parse(JSON.stringify(values));
}
const doubt = (values) => automaticFixDoubt(values, 'm');

test('the first good fix is taken, and walking on does not move it', () => {
  const values = after([fixAt(0, 40, 0), fixAt(0, 4, 600), fixAt(1, 3, 601)]);
  expect([values.exact.lat, values.exact.accuracyM, doubt(values)]).toEqual([-30.75, 4, null]);
});

test('a good fix far from a weak one is doubted, until the user takes one of them', () => {
  const values = after([fixAt(0, 3000, 0), fixAt(0, 40, 5), fixAt(0.5, 30, 20), fixAt(1, 4, 40)]);
  expect(doubt(values)).toBe('The good fix is 1.109 km from where this was begun.');
  expect(values.begunAt).toEqual(fixAt(0, 40, 5));
  expect(doubt(withFix(values, values.begunAt, 'm'))).toBeNull();
});

test('a draft remembers where it was begun, and one that never knew is doubted', () => {
  const resumed = (draft) => doubt(after([fixAt(10, 30, 0), fixAt(10, 4, 1)], { resumed: true }, draft));
  expect(resumed(after([fixAt(0, 40, 0)]))).toMatch(/^The good fix is 11\.08\d km/);
  expect(resumed(after([fixAt(10, 40, 0)]))).toBeNull();
  expect(resumed(after([]))).toMatch(/long after/);
  expect(after([fixAt(10, 4, 1)], { resumed: true }, after([fixAt(0, 4, -15)])).exact.lat).toBe(-30.75);
});

test('a first fix minutes later is doubted once something has been described', () => {
  expect(doubt(after([fixAt(0, 4, 121)]))).toMatch(/long after/);
  expect(doubt(after([fixAt(0, 2000, 0), fixAt(1, 4, 900)]))).toMatch(/long after/);
  expect(doubt(after([fixAt(0, 4, 119)]))).toBeNull();
  expect(doubt(after([fixAt(0, 4, 121)], { described: false }))).toBeNull();
});

test('a fix 15 s old gives way to the first fresh one, and to no other', () => {
  const old = fixAt(-0.2, 4, -15);
  const taken = (...fixes) => after([old, ...fixes], { described: false });
  expect(taken().fix).toEqual(old);
  expect(taken(fixAt(0, 40, 1), fixAt(0, 5, 2), fixAt(1, 3, 3)).fix).toEqual(fixAt(0, 5, 2));
  expect(doubt(taken(fixAt(0, 5, 2)))).toBeNull();
  expect(taken(fixAt(0, 5, 31)).fix).toEqual(old);
});

test('a stale fix, typed coordinates and a place from the map are left alone', () => {
  expect(after([fixAt(0, 4, -31)])).toEqual(positionToValues(null, 'm'));
  const typing = { ...positionToValues(null, 'm'), typed: { crs: 'WGS84', lat: '-3' } };
  const held = positionToValues({ lat: 1, lon: 2, elevM: null, accuracyM: null, source: 'manual' }, 'm');
  for (const start of [typing, held]) expect(after([fixAt(0, 4, 1)], {}, start)).toEqual(start);
});
