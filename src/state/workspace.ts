import { claimFiles, deviceFiles } from '@/device/files/files';
import { readPreference, writePreference } from '@/device/files/preferences';
import { randomId } from '@/device/files/randomId';
import type { OpenProject } from '@/storage/project/openProject';
import { ProjectLibrary } from '@/storage/project/projectLibrary';
import { Listeners } from '@/util/listeners';
import { type OnProgress, stage } from '@/util/progress';
import { TaskQueue } from '@/util/taskQueue';

import { notify } from './notify';
import { prepareLists } from './prepareLists';
import { keepProjectSlices, type KeptSlices } from './projectSlices';
import { settingsChanged, settingsSchema } from './settings';
import { store } from './store';
import { keepInterruptedTracks, mayStopTrack, stopTrack } from './trackRecording';

/** A project that opens this quickly shows no progress, which would only flash. */
const QUIET_OPENING_MS = 500;

/** The device's projects, and the one that is open. */
export class Workspace {
  project: OpenProject | null = null;
  private slices: KeptSlices | null = null;
  private readonly switching = new TaskQueue();
  private readonly listeners = new Listeners();

  private constructor(
    readonly library: ProjectLibrary,
    private readonly onFailure: (cause: unknown) => void,
  ) {}

  /** Loads the settings and reopens the last project. `onFailure` hears of faults that no screen is waiting on. */
  static async start(
    onWait: () => void,
    onFailure: (cause: unknown) => void,
    onProgress?: OnProgress,
  ): Promise<Workspace> {
    await claimFiles(onWait);
    const deviceId = await loadDeviceId();
    await keepSettings(deviceId, onFailure);
    const library = new ProjectLibrary(deviceFiles, {
      deviceId,
      deviceName: () => store.getState().settings.deviceName,
      now: () => new Date(),
      newId: randomId,
    });
    const workspace = new Workspace(library, onFailure);
    const lastProjectId = await readPreference('lastProjectId');
    // A project that will not open says why on its card in the list.
    if (typeof lastProjectId === 'string')
      await workspace.switchTo(lastProjectId, onProgress).catch(() => undefined);
    return workspace;
  }

  readonly subscribe = this.listeners.subscribe;

  /** Opens a project, or with null goes back to the projects list. */
  switchTo(projectId: string | null, onProgress?: OnProgress): Promise<void> {
    return this.switching.run(async () => {
      const previous = this.project;
      if (projectId === (previous?.id ?? null)) return;
      const next = projectId === null ? null : await this.opened(projectId, onceSlow(onProgress));
      // An Undo left on the screen would act on the project that was closed.
      notify.withdrawAction();
      await stopTrack();
      if (next) await keepInterruptedTracks(next);
      await this.slices?.release();
      if (previous) await this.library.close(previous.id);
      const { lengthUnit } = store.getState().settings;
      this.slices = next && (await keepProjectSlices(next, this.onFailure));
      if (store.getState().settings.lengthUnit !== lengthUnit)
        notify.info(`Lengths are in ${lengthUnit === 'm' ? 'feet' : 'metres'} again, as this form was typed`);
      this.project = next;
      await writePreference('lastProjectId', projectId).catch(this.onFailure);
      this.listeners.tell();
    });
  }

  /** Goes back to the projects list, unless the user would rather go on with a track. */
  async leave(): Promise<void> {
    if (await mayStopTrack('Leaving the project stops the track, and saves it.')) await this.switchTo(null);
  }

  /** Resolves when drafts and view state are on disk. */
  async flush(): Promise<void> {
    await this.slices?.flush();
  }

  private async opened(projectId: string, onProgress: OnProgress): Promise<OpenProject> {
    const project = await this.library.open(projectId, stage(onProgress, 0, 0.85));
    await prepareLists(project, stage(onProgress, 0.85, 1));
    return project;
  }
}

function onceSlow(onProgress?: OnProgress): OnProgress {
  const quietUntilMs = Date.now() + QUIET_OPENING_MS;
  return (fraction) => Date.now() > quietUntilMs && onProgress?.(fraction);
}

async function loadDeviceId(): Promise<string> {
  const stored = await readPreference('deviceId');
  if (typeof stored === 'string') return stored;
  // Short, since every version of every record carries it twice.
  const deviceId = randomId().slice(-12);
  await writePreference('deviceId', deviceId);
  return deviceId;
}

async function keepSettings(deviceId: string, onFailure: (cause: unknown) => void): Promise<void> {
  const stored = settingsSchema.parse({ ...((await readPreference('settings')) as object | null) });
  store.dispatch(
    settingsChanged({ ...stored, deviceName: stored.deviceName || `phone-${deviceId.slice(0, 4)}` }),
  );
  let written = store.getState().settings;
  store.subscribe(() => {
    const { settings } = store.getState();
    if (settings !== written) writePreference('settings', settings).catch(onFailure);
    written = settings;
  });
}
