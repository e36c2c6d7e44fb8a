import { SidecarFile } from '@/storage/files/sidecarFile';
import type { OpenProject } from '@/storage/project/openProject';

import { interruptedDraft } from './drafts';
import { projectOpened } from './projectOpened';
import { settingsChanged } from './settings';
import { PROJECT_SLICES, store } from './store';

export interface KeptSlices {
  /** Resolves when the present state is on disk. */
  flush(): Promise<void>;
  release(): Promise<void>;
}

/** A draft holds lengths as they were typed, and the unit may have been switched in another project since. */
function followDraftUnit(): void {
  const lengthUnit = interruptedDraft(store.getState().drafts)?.unit;
  if (lengthUnit) store.dispatch(settingsChanged({ lengthUnit }));
}

/** Loads a project's slices into the store, and from then on writes each one as it changes. */
export async function keepProjectSlices(
  project: OpenProject,
  onFailure: (cause: unknown) => void,
): Promise<KeptSlices> {
  const kept = Object.entries(PROJECT_SLICES).map(([name, { schema, select }]) => ({
    name,
    select,
    file: new SidecarFile(project.files, `${project.folder}/${name}`, schema),
  }));
  const loaded = await Promise.all(kept.map(async ({ name, file }) => [name, await file.read()]));
  store.dispatch(projectOpened(Object.fromEntries(loaded)));
  followDraftUnit();

  let written = store.getState();
  let failing = false;
  const unsubscribe = store.subscribe(() => {
    const state = store.getState();
    for (const { select, file } of kept) {
      if (select(state) === select(written)) continue;
      file.write(select(state)).then(
        () => (failing = false),
        (cause) => {
          // Once, not on every keystroke.
          if (!failing) onFailure(cause);
          failing = true;
        },
      );
    }
    written = state;
  });

  const flush = async (): Promise<void> => {
    await Promise.all(kept.map(({ file }) => file.settled()));
  };
  return {
    flush,
    release: () => {
      unsubscribe();
      return flush();
    },
  };
}
