// Fixes with the screen off: a foreground service on Android, background location on iOS.
// Started from the open app, both need only the "while using the app" permission.
import {
  Accuracy,
  hasStartedLocationUpdatesAsync,
  type LocationObject,
  startLocationUpdatesAsync,
  stopLocationUpdatesAsync,
} from 'expo-location';
import { defineTask } from 'expo-task-manager';

import type { Fix } from '@/coordinates/fix';

import { fixOf } from './location';

const TASK = 'track-recording';

let listener: ((fixes: Fix[]) => Promise<unknown>) | null = null;

defineTask<{ locations?: LocationObject[] } | null>(TASK, async ({ data }) => {
  // The system restores the task after a kill, when no track is being recorded any more.
  if (!listener) return stopScreenOffFixes();
  const locations = data?.locations ?? [];
  const newestMs = Math.max(...locations.map(({ timestamp }) => timestamp));
  await listener(locations.flatMap((location) => fixOf(location, newestMs - location.timestamp) ?? []));
});

export async function startScreenOffFixes(onFixes: (fixes: Fix[]) => Promise<unknown>): Promise<void> {
  listener = onFixes;
  await startLocationUpdatesAsync(TASK, {
    accuracy: Accuracy.Highest,
    timeInterval: 1000,
    distanceInterval: 0,
    // iOS would pause at a long stop on an outcrop, and not start again.
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: 'Recording a track',
      notificationBody: 'Open the app to stop it.',
      killServiceOnDestroy: true,
    },
  });
}

export async function stopScreenOffFixes(): Promise<void> {
  listener = null;
  if (await hasStartedLocationUpdatesAsync(TASK)) await stopLocationUpdatesAsync(TASK);
}
