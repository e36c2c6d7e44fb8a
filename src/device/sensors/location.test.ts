import { AppState, Platform } from 'react-native';

import { location, receiver, resetLocation, sendFix, sendGpsError } from '@test/support/phone/location';

const { gpsState, retryGps, watchGps } = require('./location');

const settle = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

let stops;
let changeAppState;

async function listen() {
  const listener = jest.fn();
  const stop = watchGps(listener);
  stops.push(stop);
  await settle();
  return { listener, stop };
}

beforeEach(() => {
  stops = [];
  jest.useFakeTimers();
  jest.clearAllMocks();
  resetLocation();
  AppState.addEventListener.mockImplementation((_event, handler) => {
    changeAppState = handler;
    return { remove: jest.fn() };
  });
});

afterEach(() => stops.forEach((stop) => stop()));

describe.each(['ios', 'android'])('on %s', (platform) => {
  beforeEach(() => (Platform.OS = platform));

  test.each(['denied', 'approximate'])('%s location is a refusal, and starts no watch', async (answer) => {
    location.answer = answer;
    await listen();
    expect(gpsState()).toEqual({ fix: null, problem: 'denied' });
    expect(receiver.startObserving).not.toHaveBeenCalled();
  });

  test('coming back to the app picks up a new permission, and never prompts', async () => {
    location.answer = 'denied';
    await listen();
    changeAppState('active');
    await settle();
    expect(gpsState().problem).toBe('denied');

    location.permission = 'precise';
    changeAppState('active');
    await settle();
    sendFix();
    expect(gpsState()).toMatchObject({ fix: { lon: 121.47 }, problem: null });
    expect(location.prompts).toBe(1);
  });

  test('location that is switched on later, with the app in view, gives fixes', async () => {
    location.switchedOn = false;
    await listen();
    await settle(10_000);
    expect(gpsState()).toEqual({ fix: null, problem: 'unavailable' });
    location.switchedOn = true;
    await settle(3000);
    sendFix();
    expect(gpsState()).toMatchObject({ fix: { lat: -30.75 }, problem: null });
  });

  test('a listener that leaves leaves no watch running, nor a retry', async () => {
    watchGps(jest.fn())();
    await settle();
    expect(receiver.startObserving).not.toHaveBeenCalled();
    location.switchedOn = false;
    (await listen()).stop();
    await settle(10_000);
    expect(receiver.startObserving).toHaveBeenCalledTimes(1);
  });
});

describe('on iOS', () => {
  beforeEach(() => (Platform.OS = 'ios'));

  test('listeners share one precise watch, which ends with the last of them', async () => {
    const [map, editor] = [await listen(), await listen()];
    sendFix({ altitude: 380 }, 5000);
    const fix = { lat: -30.75, lon: 121.47, accuracyM: 4, elevM: 380, timeMs: 5000 };
    expect(map.listener).toHaveBeenLastCalledWith({ fix, problem: null });
    expect(editor.listener).toHaveBeenLastCalledWith({ fix, problem: null });
    expect(receiver.startObserving.mock.calls).toEqual([
      [expect.objectContaining({ enableHighAccuracy: true, distanceFilter: 0 })],
    ]);

    map.stop();
    expect(receiver.stopObserving).not.toHaveBeenCalled();
    editor.stop();
    expect(receiver.stopObserving).toHaveBeenCalledTimes(1);
    expect(gpsState().fix).toBeNull();
  });

  test('what was not measured is not reported', async () => {
    await listen();
    sendFix({ accuracy: -1 });
    expect(gpsState().fix).toBeNull();
    sendFix({ altitude: 0, altitudeAccuracy: -1 });
    expect(gpsState().fix.elevM).toBeNull();
    sendFix({ altitude: 0, altitudeAccuracy: 3 });
    expect(gpsState().fix.elevM).toBe(0);
  });

  test('a lost signal keeps the last fix, and a refusal drops it', async () => {
    await listen();
    sendFix();
    sendGpsError(2);
    expect(gpsState()).toMatchObject({ fix: { lat: -30.75 }, problem: 'unavailable' });
    sendGpsError(1);
    expect(gpsState()).toEqual({ fix: null, problem: 'denied' });
  });
});

describe('on Android', () => {
  beforeEach(() => (Platform.OS = 'android'));

  test('a fix is timed by the phone, and a missing altitude is blank', async () => {
    await listen();
    jest.setSystemTime(900_000);
    sendFix({ altitude: 0, accuracy: 10.100000381 }, 5000);
    expect(gpsState().fix).toMatchObject({ elevM: null, accuracyM: 10.1, timeMs: 900_000 });
  });

  // The expected heights are PROJ's.
  test.each([
    [-30.75, 121.47, 422.9],
    [55.7558, 37.6173, 385.5],
    [10, 78, 495.4],
  ])('400 m above the ellipsoid at %d, %d is %d m above sea level', async (latitude, longitude, elevM) => {
    await listen();
    sendFix({ latitude, longitude, altitude: 400 });
    expect(gpsState().fix.elevM).toBeCloseTo(elevM, 0);
  });

  test('trying again after a refusal asks again', async () => {
    location.answer = 'approximate';
    await listen();
    location.answer = 'precise';
    retryGps();
    await settle();
    expect(gpsState().problem).toBeNull();
    expect(receiver.startObserving).toHaveBeenCalledTimes(1);
  });
});
