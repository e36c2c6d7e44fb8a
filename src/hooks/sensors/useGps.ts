import { useSyncExternalStore } from 'react';

import { gpsState, type GpsState, watchGps } from '@/device/sensors/location';

/** The latest fix, or what stands in its way. The receiver runs while any mounted component uses this. */
export function useGps(): GpsState {
  return useSyncExternalStore(watchGps, gpsState);
}
