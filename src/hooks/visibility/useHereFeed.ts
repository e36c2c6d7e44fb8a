import { useEffect } from 'react';

import { courseBetween } from '@/coordinates/geodesic';
import { gpsState, type GpsState, watchGps } from '@/device/sensors/location';
import { store } from '@/state/store';
import { hereChanged } from '@/state/visibility';
import { usesDistance } from '@/visibility/shownSet';

import { useAppState } from '../useAppState';

/** Smaller moves are GPS noise, and each new position recomputes the distance to every record. */
const STEP_M = 3;

function follow({ fix }: GpsState): void {
  const { here } = store.getState();
  if (fix && here ? courseBetween(here, fix).distanceM < STEP_M : !fix && !here) return;
  store.dispatch(hereChanged(fix && { lat: fix.lat, lon: fix.lon }));
}

/** Runs the GPS while a distance filter is on, and tells the filter where the user is. */
export function useHereFeed(): void {
  const wanted = useAppState(({ visibility }) =>
    Object.values(visibility.present.view.choices).some(usesDistance),
  );
  useEffect(() => {
    if (!wanted) return;
    const stop = watchGps(follow);
    follow(gpsState());
    return () => {
      stop();
      store.dispatch(hereChanged(null));
    };
  }, [wanted]);
}
