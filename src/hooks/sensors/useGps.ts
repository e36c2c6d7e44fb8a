import { useSyncExternalStore } from 'react';

import { gpsState, type GpsState, watchGps } from '@/device/sensors/location';

/** The latest fix, or why there is none. The receiver runs while any mounted component uses this. */
export function useGps(): GpsState {
  return useSyncExternalStore(watchGps, gpsState);
}
