// Joins the recorder to the GPS. It lives outside React, so that no change of screen can stop it.
import { type Fix, MAX_FIX_AGE_MS } from '@/coordinates/fix';
import { gpsState, type GpsState, watchGps } from '@/device/sensors/location';
import { hasLocationAccess } from '@/device/sensors/locationAccess';
import { startScreenOffFixes, stopScreenOffFixes } from '@/device/sensors/screenOffFixes';
import { TrackRecorder } from '@/mapping/tracks/trackRecorder';
import { failureText } from '@/storage/files/failure';
import { recoverTracks } from '@/storage/journal/trackLog';
import type { OpenProject } from '@/storage/project/openProject';
import { counted } from '@/util/wording';

import { notify } from './notify';
import { ask } from './questions';
import { store } from './store';

/** The two feeds differ by a few metres, so the second is heard only while the first is silent. */
const QUIET_MS = 3000;

export const trackRecorder = new TrackRecorder();

let stopWatching: (() => void) | null = null;

const offer = (fix: Fix): Promise<void> => trackRecorder.offer(fix, store.getState().settings.gpsThresholdM);

async function onScreenOffFixes(fixes: Fix[]): Promise<void> {
  if (Date.now() - (gpsState().fix?.timeMs ?? 0) > QUIET_MS) await Promise.all(fixes.map(offer));
}

function listenToGps(): () => void {
  let [serviceStarted, warned] = [false, false];
  function startService(): void {
    if (serviceStarted) return;
    serviceStarted = true;
    startScreenOffFixes(onScreenOffFixes).catch(() => {
      if (!warned) notify.failed('This phone may not record with the screen off. Keep the app open.');
      [warned, serviceStarted] = [true, false];
    });
  }
  function onGps({ fix, problem }: GpsState): void {
    if (!fix || problem) return;
    if (Date.now() - fix.timeMs <= MAX_FIX_AGE_MS) void offer(fix);
    // Again, if it failed while location was off.
    startService();
  }
  // At once: the phone may be in a pocket before the first fix, and the service starts only in the open app.
  startService();
  onGps(gpsState());
  return watchGps(onGps);
}

export async function startTrack(project: OpenProject): Promise<void> {
  try {
    if (!(await hasLocationAccess(true))) throw new Error('Allow precise location in the phone’s settings.');
    if (await trackRecorder.start(project)) stopWatching = listenToGps();
  } catch (cause) {
    notify.failed(`The track did not start. ${failureText(cause)}`);
  }
}

export async function stopTrack(): Promise<void> {
  try {
    const count = (await trackRecorder.stop())?.vertices.count;
    if (count) notify.saved(`Stopped and saved the track: ${counted(count, 'vertex', 'vertices')}`);
    else if (count === 0) notify.info('No good GPS fix came, so there is no track to save.');
  } catch (cause) {
    notify.failed(
      `The track is kept, and will appear when the project is next opened. ${failureText(cause)}`,
    );
  }
  stopWatching?.();
  stopWatching = null;
  // If this fails, the task stops itself at its next fix.
  await stopScreenOffFixes().catch(() => undefined);
}

/** True at once where no track is being recorded. */
export async function mayStopTrack(message: string): Promise<boolean> {
  if (!trackRecorder.current()) return true;
  return ask({
    title: 'Stop the track?',
    message,
    icon: 'footsteps-outline',
    confirmLabel: 'Stop',
    cancelLabel: 'Keep on',
  });
}

export async function keepInterruptedTracks(project: OpenProject): Promise<void> {
  try {
    const [name] = await recoverTracks(project);
    // At launch the notices are not on screen yet, whereas a question waits for its dialog.
    if (name === undefined) return;
    void ask({
      title: 'The track stopped',
      message: `The app closed while track ${name} was being recorded. It is saved up to its last vertex.`,
      icon: 'footsteps-outline',
      confirmLabel: 'New track',
      cancelLabel: 'Close',
    }).then((again) => (again ? startTrack(project) : undefined));
  } catch (cause) {
    notify.failed(`An interrupted track is kept, but could not be read in yet. ${failureText(cause)}`);
  }
}
