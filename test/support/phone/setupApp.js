// The rest of the native side, for tests of the whole app. None of the app's own code is replaced, except
// the index of the manual, which only Metro can build.
const { NativeModules } = require('react-native');

require('@rnmapbox/maps/setup-jest');
require('./location');

// The makers' mock lacks this event, which both native modules export.
NativeModules.RNMBXModule.EventTypes.CameraChanged = 'camerachanged';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA1: 'sha1', SHA256: 'sha256' },
    digest: async (algorithm, bytes) =>
      Uint8Array.from(crypto.createHash(algorithm).update(Buffer.from(bytes)).digest()).buffer,
    getRandomValues: (bytes) => (bytes.set(crypto.randomBytes(bytes.length)), bytes),
  };
});
jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: async () => ({ granted: true }) },
  CameraView: 'CameraView',
}));
jest.mock('expo-audio', () => ({
  RecordingPresets: {},
  requestRecordingPermissionsAsync: async () => ({ granted: true }),
  setAudioModeAsync: async () => undefined,
  useAudioRecorder: () => ({}),
  useAudioRecorderState: () => ({ durationMillis: 0, isRecording: false }),
}));
jest.mock('expo-video', () => {
  const player = { play() {}, addListener: () => ({ remove() {} }) };
  return { useVideoPlayer: () => player, VideoView: 'VideoView' };
});

jest.mock('@/assets/manual', () => {
  const { existsSync, readFileSync } = require('node:fs');
  return {
    MANUAL_INDEX: 'README.md',
    inManual: (path) => existsSync(`docs/manual/${path}`),
    manualPage: (path) => require('marked').lexer(readFileSync(`docs/manual/${path}`, 'utf8')),
    manualAsset: () => 1,
  };
});

// Tests reach the navigator that is on screen through `navigation`.
jest.mock('@react-navigation/native', () => {
  const actual = jest.requireActual('@react-navigation/native');
  const navigation = actual.createNavigationContainerRef();
  const NavigationContainer = (props) =>
    require('react').createElement(actual.NavigationContainer, { ...props, ref: navigation });
  return { ...actual, NavigationContainer, navigation };
});

// jest-expo lacks this Android module, which expo-sensors loads though the app never uses it.
require('expo-modules-core');
globalThis.expo.modules.ExpoLightSensor = {};

// Nothing is laid out here, so lists are told their size. The makers' own setup file does not fit this version.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 360, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(600),
    measureFirstChildLayout: sized(600),
    measureItemLayout: sized(90),
  };
});
