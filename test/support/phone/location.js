// The phone's location service, as the two libraries' native code reports it. Their JavaScript is real.
const { DeviceEventEmitter, NativeModules, Platform } = require('react-native');

/** `permission` and `answer`, which a prompt gets, are 'precise', 'approximate' or 'denied'. */
const location = { permission: null, answer: null, switchedOn: true, prompts: 0, observing: false };

function resetLocation() {
  Object.assign(location, { permission: null, answer: 'precise', switchedOn: true, prompts: 0 });
}
resetLocation();

function sendGpsError(code) {
  DeviceEventEmitter.emit('geolocationError', {
    code,
    PERMISSION_DENIED: 1,
    POSITION_UNAVAILABLE: 2,
    TIMEOUT: 3,
  });
}

/** Reaches the app only while a listener is registered. */
function sendFix(coords = {}, timestamp = Date.now()) {
  const all = {
    latitude: -30.75,
    longitude: 121.47,
    accuracy: 4,
    altitude: 400,
    altitudeAccuracy: 6,
    ...coords,
  };
  if (location.observing) DeviceEventEmitter.emit('geolocationDidChange', { coords: all, timestamp });
}

const receiver = (NativeModules.RNCGeolocation = {
  setConfiguration: jest.fn(),
  startObserving: jest.fn(() => {
    // With location off, Android sends one error and registers no listener.
    location.observing = location.switchedOn || Platform.OS !== 'android';
    if (!location.switchedOn) void Promise.resolve().then(() => sendGpsError(2));
  }),
  stopObserving: jest.fn(() => (location.observing = false)),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
});

async function getForegroundPermissionsAsync() {
  const granted = location.permission === 'precise' || location.permission === 'approximate';
  const precise = location.permission === 'precise';
  return Platform.OS === 'android'
    ? { granted, android: { accuracy: granted ? (precise ? 'fine' : 'coarse') : 'none' } }
    : {
        granted,
        ios: { scope: granted ? 'whenInUse' : 'none', accuracy: precise || !granted ? 'full' : 'reduced' },
      };
}

const expoLocation = {
  Accuracy: { Highest: 5 },
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync() {
    // iOS prompts only once.
    if (location.permission === null || Platform.OS === 'android') {
      location.prompts++;
      location.permission = location.answer;
    }
    return getForegroundPermissionsAsync();
  },
  startLocationUpdatesAsync: jest.fn(async () => {
    if (!(await getForegroundPermissionsAsync()).granted) throw new Error('Not authorized');
  }),
  hasStartedLocationUpdatesAsync: async () => true,
  stopLocationUpdatesAsync: jest.fn(),
};

module.exports = { expoLocation, location, receiver, resetLocation, sendFix, sendGpsError };
