// `Magnetometer` is the calibrated stream on both platforms: TYPE_MAGNETIC_FIELD on Android, and the
// device motion's field on iOS. Both are in microtesla, with the same signs.
import { Accelerometer, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';

import type { PhoneAxes, SensorSample } from '@/geology/structures/compass';

const SAMPLE_MS = 50;

/** Returns a function that stops the sensors. `onMissing` is called where either sensor is absent. */
export function watchCompass(onSample: (sample: SensorSample) => void, onMissing: () => void): () => void {
  // Face up, the accelerometer reads z = -1 on iOS and +1 on Android.
  const sign = Platform.OS === 'ios' ? -1 : 1;
  let up: PhoneAxes | undefined;
  let stopped = false;
  Accelerometer.setUpdateInterval(SAMPLE_MS);
  Magnetometer.setUpdateInterval(SAMPLE_MS);
  const subscriptions = [
    Accelerometer.addListener(({ x, y, z }) => (up = { x: sign * x, y: sign * y, z: sign * z })),
    Magnetometer.addListener(({ x, y, z }) => up && onSample({ up, fieldMicrotesla: { x, y, z } })),
  ];
  void Promise.all([Accelerometer.isAvailableAsync(), Magnetometer.isAvailableAsync()]).then(
    (present) => stopped || present.every(Boolean) || onMissing(),
  );
  return () => {
    stopped = true;
    subscriptions.forEach((subscription) => subscription.remove());
  };
}
