import { doubtMessage, gpsStatus } from './gpsWording';

const settings = { gpsThresholdM: 10, lengthUnit: 'm' };
const fix = { lat: -30.75, lon: 121.47, elevM: null, accuracyM: 4, timeMs: 0 };

test('a doubtful fix says why in words, not by colour alone', () => {
  const status = (change, nowMs) => gpsStatus({ fix: { ...fix, ...change }, problem: null }, settings, nowMs);
  expect(status({}, 0)).toEqual({ text: 'GPS now: ±4.0 m', doubtful: false });
  expect(status({ accuracyM: 25 }, 0)).toEqual({ text: 'GPS now: ±25.0 m, weak', doubtful: true });
  expect(status({}, 45_000)).toEqual({ text: 'GPS 45 s ago: ±4.0 m', doubtful: true });
});

test('the question gives every reason', () => {
  expect(doubtMessage(fix, settings, 0)).toBe('');
  expect(doubtMessage({ ...fix, accuracyM: 25 }, settings, 45_000)).toMatch(/±25\.0 m.*±10\.0 m.*45 s old/);
});
