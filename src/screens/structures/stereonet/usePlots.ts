import { useCallback } from 'react';

import { plotsByType, structuresFrom, type TypePlot } from '@/geology/structures/stereonetPlot';
import { useProject, useProjectRevision } from '@/hooks/project/useProject';
import { useWorkedOut } from '@/hooks/useWorkedOut';
import type { ProgressTick } from '@/util/progress';
import { shownStructures } from '@/visibility/hiddenAmong';
import type { ShownSets } from '@/visibility/shownSet';

interface Plots {
  everyType: TypePlot[];
  /** The structures that the visibility controls hide, and whether the plots leave them out. */
  hidden: { count: number; leftOut: boolean };
}

/** The last plots that were finished, and the progress of the next. */
export function usePlots(
  parent: string,
  shownSets: ShownSets,
  shownOnly: boolean,
): { result?: Plots; progress?: number } {
  const project = useProject();
  const revision = useProjectRevision();
  return useWorkedOut(
    useCallback(
      async (tick: ProgressTick): Promise<Plots> => {
        const all = structuresFrom(project.all('structure'), parent);
        const shown = shownStructures(all, shownSets);
        return {
          everyType: await plotsByType(shownOnly ? shown : all, project, tick),
          hidden: { count: all.length - shown.length, leftOut: shownOnly },
        };
      },
      // eslint-disable-next-line react-hooks/exhaustive-deps -- the revision stands for the records
      [project, revision, parent, shownSets, shownOnly],
    ),
  );
}
