import type { z } from 'zod';

import type { OpenProject } from '@/storage/openProject';
import { SideFile } from '@/storage/sideFile';

import { projectOpened } from './projectOpened';
import { type AppState, PROJECT_SLICES, store } from './store';

export interface KeptSlices {
  /** Resolves when the present state is on disk. */
  flush(): Promise<void>;
  release(): Promise<void>;
}

/** Loads a project's slices into the store, and from then on writes each one as it changes. */
export async function keepProjectSlices(project: OpenProject, onFailure: (cause: unknown) => void): Promise<KeptSlices> {
  const kept = Object.entries<z.ZodType>(PROJECT_SLICES).map(([name, schema]) => ({
    name: name as keyof AppState,
    file: new SideFile(project.files, `${project.folder}/${name}`, schema),
  }));
  const loaded = await Promise.all(kept.map(async ({ name, file }) => [name, await file.read()]));
  store.dispatch(projectOpened(Object.fromEntries(loaded)));

  let written = store.getState();
  let failing = false;
  const unsubscribe = store.subscribe(() => {
    const state = store.getState();
    for (const { name, file } of kept) {
      if (state[name] === written[name]) continue;
      file.write(state[name]).then(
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
