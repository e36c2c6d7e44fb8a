// One GPS watch, shared by every listener, and running only while there is one.
import Geolocation, {
  type GeolocationError,
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import { AppState, type NativeEventSubscription, Platform } from 'react-native';

import type { Fix } from '@/coordinates/fix';

import { hasLocationAccess } from './locationAccess';
import { aboveSeaLevelM } from './seaLevel';

export interface GpsState {
  /** The latest fix, which may have grown old. */
  fix: Fix | null;
  /** Denied: location is refused, or is only approximate. Unavailable: location is switched off, or no satellites are in view. */
  problem: 'denied' | 'unavailable' | null;
}

const SEARCHING: GpsState = { fix: null, problem: null };
const DENIED: GpsState = { fix: null, problem: 'denied' };
// The library's default reports only after every 100 m moved.
const WATCH_OPTIONS = { enableHighAccuracy: true, distanceFilter: 0, maximumAge: 0 };
const PHONE_CONFIGURATION = {
  skipPermissionRequests: true,
  authorizationLevel: 'whenInUse',
  enableBackgroundLocationUpdates: false,
  // The receiver itself: Play services would also ask Google.
  locationProvider: 'android',
} as const;
const RETRY_MS = 3000;

const listeners = new Set<(state: GpsState) => void>();
let state = SEARCHING;
let watchId: number | null = null;
let retry: ReturnType<typeof setTimeout> | undefined;
let appStateWatch: NativeEventSubscription | null = null;
/** Counts stops, so that a start that waited for a permission can tell that it is no longer wanted. */
let stops = 0;

function publish(next: GpsState): void {
  state = next;
  listeners.forEach((listener) => listener(next));
}

interface Reading {
  coords: Pick<GeolocationResponse['coords'], 'latitude' | 'longitude' | 'altitude' | 'altitudeAccuracy'> & {
    accuracy: number | null;
  };
  timestamp: number;
}

/** Null for a reading that is no fix. `ageMs` is for the older readings of a batch. */
export function fixOf({ coords, timestamp }: Reading, ageMs = 0): Fix | null {
  // iOS marks what it could not measure with a negative accuracy; Android gives a missing altitude as 0.
  if (coords.accuracy === null || coords.accuracy < 0) return null;
  const android = Platform.OS === 'android';
  const noAltitude = android ? coords.altitude === 0 : (coords.altitudeAccuracy ?? 0) < 0;
  const place = { lat: coords.latitude, lon: coords.longitude };
  return {
    ...place,
    accuracyM: Math.round(coords.accuracy * 1000) / 1000,
    elevM: noAltitude || coords.altitude === null ? null : aboveSeaLevelM(place, coords.altitude),
    // Android's fixes are live but in satellite time, and would all look stale on a phone whose clock is fast.
    timeMs: android ? Date.now() - ageMs : timestamp,
  };
}

function onPosition(reading: GeolocationResponse): void {
  const fix = fixOf(reading);
  if (fix) publish({ fix, problem: null });
}

function onError(error: GeolocationError): void {
  publish(error.code === error.PERMISSION_DENIED ? DENIED : { fix: state.fix, problem: 'unavailable' });
  // With location off, Android's watch is dead after this one error, and nothing says when it is switched on.
  if (Platform.OS === 'android' && state.problem === 'unavailable') {
    clearTimeout(retry);
    retry = setTimeout(watch, RETRY_MS);
  }
}

function stop(): void {
  stops += 1;
  clearTimeout(retry);
  if (watchId !== null) Geolocation.clearWatch(watchId);
  watchId = null;
}

function watch(): void {
  stop();
  if (Platform.OS !== 'web') Geolocation.setRNConfiguration(PHONE_CONFIGURATION);
  watchId = Geolocation.watchPosition(onPosition, onError, WATCH_OPTIONS);
}

async function start(mayAsk: boolean): Promise<void> {
  stop();
  const stopsAtStart = stops;
  const allowed = await hasLocationAccess(mayAsk);
  if (stops !== stopsAtStart) return;
  publish(allowed ? { fix: state.fix, problem: null } : DENIED);
  if (allowed) watch();
}

export function gpsState(): GpsState {
  return state;
}

/** Starts again after a problem, asking for the permission if the phone still allows that. */
export function retryGps(): void {
  if (listeners.size > 0) void start(true);
}

/** Calls the listener at every fix and problem. Returns the function that stops listening. */
export function watchGps(listener: (state: GpsState) => void): () => void {
  listeners.add(listener);
  if (!appStateWatch) {
    appStateWatch = AppState.addEventListener('change', (appState) => {
      // The user may be back from the phone's settings. Asking here would loop: a prompt also changes the state.
      if (appState === 'active' && state.problem) void start(false);
    });
    void start(true);
  }
  return () => {
    listeners.delete(listener);
    if (listeners.size > 0) return;
    stop();
    appStateWatch?.remove();
    appStateWatch = null;
    state = SEARCHING;
  };
}
