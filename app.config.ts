import type { ExpoConfig } from 'expo/config';

const APP_ID = 'org.geologicalfieldlogging.app';
const IMAGES = './src/assets/images';
// palette.screen. Expo loads this file without the app's modules; a test keeps the two equal.
const BACKGROUND = '#0E2432';

const cameraPermission =
  'The camera photographs and films outcrops and core. Pictures stay on this device unless you export them.';
const microphonePermission =
  'The microphone records your audio notes and videos. They stay on this device unless you export them.';
const photosPermission =
  'The photos and videos that you choose are copied into your project, on this device.';

const config: ExpoConfig = {
  name: 'Geological Field Logging',
  slug: 'geological-field-logging',
  version: '1.0.0',
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND,
  icon: `${IMAGES}/icon.png`,
  updates: { enabled: false },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: `${IMAGES}/emblem.png`, backgroundColor: BACKGROUND },
    // Android would otherwise copy every project to the owner's cloud account.
    allowBackup: false,
    permissions: [
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      // Without it the compass gets about five samples a second.
      'android.permission.HIGH_SAMPLING_RATE_SENSORS',
      // expo-task-manager hands over a track's fixes as persisted jobs, which throw without it.
      'android.permission.RECEIVE_BOOT_COMPLETED',
    ],
    // Expo's template and libraries bring these. Files come and go through the system's pickers.
    blockedPermissions: [
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  ios: {
    bundleIdentifier: APP_ID,
    infoPlist: {
      NSLocationWhenInUseUsageDescription:
        'Your position locates field points and drillhole collars, and draws the tracks that you record. It stays on this device unless you export it, but the online map shows Mapbox the area in view.',
    },
  },
  web: { output: 'single', favicon: `${IMAGES}/icon.png`, themeColor: BACKGROUND },
  plugins: [
    ['expo-splash-screen', { image: `${IMAGES}/emblem.png`, imageWidth: 240, backgroundColor: BACKGROUND }],
    'expo-font',
    ['expo-camera', { cameraPermission, microphonePermission, barcodeScannerEnabled: false }],
    [
      'expo-audio',
      { microphonePermission, enableBackgroundPlayback: false, enableBackgroundRecording: false },
    ],
    ['expo-image-picker', { photosPermission, cameraPermission, microphonePermission }],
    [
      'expo-sensors',
      { motionPermission: 'The motion sensors measure dip and dip direction, and turn the map.' },
    ],
    [
      'expo-location',
      {
        // A track is started in the open app, so "while using the app" covers the screen being off.
        isAndroidForegroundServiceEnabled: true,
        isIosBackgroundLocationEnabled: true,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
      },
    ],
    '@rnmapbox/maps',
    './plugins/withoutBackgroundFetch',
    './plugins/withoutIosBackup',
  ],
};

export default config;
