// The library's own JavaScript runs; only its native module is a stand-in.
import { AppState, DeviceEventEmitter, NativeModules, PermissionsAndroid, Platform } from 'react-native';

const native = {
  setConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
  startObserving: jest.fn(),
  stopObserving: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
NativeModules.RNCGeolocation = native;
const { gpsState, retryGps, watchGps } = require('./location');

const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';

const failure = (code) => ({ code, PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3 });
const settle = () => new Promise((resolve) => setTimeout(resolve));
const sendFix = (coords = {}) =>
  DeviceEventEmitter.emit('geolocationDidChange', {
    coords: { latitude: -30.75, longitude: 121.47, accuracy: 4, altitude: 380, ...coords },
    timestamp: 5000,
  });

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
  jest.clearAllMocks();
  native.getCurrentPosition.mockImplementation((_options, _success, fail) => fail(failure(3)));
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_event, handler) => {
    changeAppState = handler;
    return { remove: jest.fn() };
  });
});

afterEach(() => {
  stops.forEach((stop) => stop());
  jest.restoreAllMocks();
});

describe('on iOS', () => {
  test('listeners share one precise watch, which ends with the last of them', async () => {
    const [map, editor] = [await listen(), await listen()];
    sendFix();
    const fix = { lat: -30.75, lon: 121.47, accuracyM: 4, elevM: 380, timeMs: 5000 };
    expect(map.listener).toHaveBeenLastCalledWith({ fix, problem: null });
    expect(editor.listener).toHaveBeenLastCalledWith({ fix, problem: null });
    expect(native.startObserving.mock.calls).toEqual([
      [expect.objectContaining({ enableHighAccuracy: true, distanceFilter: 0 })],
    ]);

    map.stop();
    expect(native.stopObserving).not.toHaveBeenCalled();
    editor.stop();
    expect(native.stopObserving).toHaveBeenCalledTimes(1);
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
    DeviceEventEmitter.emit('geolocationError', failure(2));
    expect(gpsState()).toMatchObject({ fix: { lat: -30.75 }, problem: 'unavailable' });
    DeviceEventEmitter.emit('geolocationError', failure(1));
    expect(gpsState()).toEqual({ fix: null, problem: 'denied' });
  });

  test('an earlier refusal is reported, though the watch would stay silent', async () => {
    native.getCurrentPosition.mockImplementation((_options, _success, fail) => fail(failure(1)));
    await listen();
    expect(gpsState().problem).toBe('denied');
  });

  test('a listener that leaves at once leaves no watch running', async () => {
    watchGps(jest.fn())();
    await settle();
    expect(native.startObserving).not.toHaveBeenCalled();
  });
});

describe('on Android', () => {
  let check;
  let ask;

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    check = jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
    ask = jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({ [FINE]: 'granted' });
  });

  test('a fix is timed by the phone, and a missing altitude is blank', async () => {
    await listen();
    jest.spyOn(Date, 'now').mockReturnValue(900_000);
    sendFix({ altitude: 0, accuracy: 10.100000381 });
    expect(gpsState().fix).toMatchObject({ elevM: null, accuracyM: 10.1, timeMs: 900_000 });
  });

  test('approximate location counts as a refusal, and trying again asks again', async () => {
    ask.mockResolvedValueOnce({ [FINE]: 'denied', [COARSE]: 'granted' });
    await listen();
    expect(ask).toHaveBeenCalledWith([FINE, COARSE]);
    expect(gpsState().problem).toBe('denied');
    retryGps();
    await settle();
    expect(gpsState().problem).toBeNull();
    expect(native.startObserving).toHaveBeenCalledTimes(1);
  });

  test('coming back to the app picks up a new permission, and never prompts', async () => {
    ask.mockResolvedValue({ [FINE]: 'denied' });
    await listen();
    changeAppState('active');
    await settle();
    expect(gpsState().problem).toBe('denied');

    check.mockResolvedValue(true);
    changeAppState('active');
    await settle();
    sendFix();
    expect(gpsState()).toMatchObject({ fix: { lon: 121.47 }, problem: null });
    expect(ask).toHaveBeenCalledTimes(1);
  });
});
