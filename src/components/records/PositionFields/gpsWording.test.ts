import { captureQuestion, gpsStatus } from './gpsWording';

const settings = { gpsThresholdM: 10, lengthUnit: 'm' };
const fix = { lat: -30.75, lon: 121.47, elevM: null, accuracyM: 4, timeMs: 0 };

test('a doubtful fix says why in words, not by colour alone', () => {
  const status = (change, nowMs) => gpsStatus({ fix: { ...fix, ...change }, problem: null }, settings, nowMs);
  expect(status({}, 0)).toEqual({ text: 'GPS now: ±4.0 m', doubtful: false });
  expect(status({ accuracyM: 25 }, 0)).toEqual({ text: 'GPS now: ±25.0 m, weak', doubtful: true });
  expect(status({}, 15_000)).toEqual({ text: 'GPS 15 s ago: ±4.0 m', doubtful: false });
  expect(status({}, 45_000)).toEqual({ text: 'GPS 45 s ago: ±4.0 m', doubtful: true });
});

test('the question gives every reason', () => {
  expect(captureQuestion(fix, null, settings, 0)).toBeNull();
  expect(captureQuestion({ ...fix, accuracyM: 25 }, null, settings, 45_000).message).toMatch(
    /±25\.0 m.*±10\.0 m.*45 s old/,
  );
});

test('a move of kilometres is asked about, and one of a few steps is not', () => {
  const at = (lat, lon) => ({ lat, lon, elevM: null, accuracyM: null });
  expect(captureQuestion(fix, at(-30.7, 121.53), settings, 0).title).toBe('Move it by 7.984 km?');
  expect(captureQuestion(fix, at(-30.7502, 121.47), settings, 0)).toBeNull();
});
