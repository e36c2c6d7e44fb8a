import { useCallback, useMemo } from 'react';

import { plotsByType, structuresFrom, type TypePlot } from '@/geology/structures/stereonetPlot';
import { useProject, useProjectRevision, useRecords } from '@/hooks/project/useProject';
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
  const structures = useRecords('structure');
  const all = useMemo(() => structuresFrom(structures, parent), [structures, parent]);
  const shown = useMemo(() => shownStructures(all, shownSets), [all, shownSets]);
  return useWorkedOut(
    useCallback(
      async (tick: ProgressTick): Promise<Plots> => ({
        everyType: await plotsByType(shownOnly ? shown : all, project, tick),
        hidden: { count: all.length - shown.length, leftOut: shownOnly },
      }),
      // eslint-disable-next-line react-hooks/exhaustive-deps -- the revision stands for collars and surveys
      [project, revision, all, shown, shownOnly],
    ),
  );
}
