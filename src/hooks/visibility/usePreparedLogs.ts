import { useEffect } from 'react';

import { currentShownSets } from '@/state/shownSets';
import { startPreparing } from '@/visibility/preparing';
import type { ShownSet } from '@/visibility/shownSet';
import type { MarkerKind } from '@/visibility/view';

import { useProject } from '../project/useProject';

/** Long enough for a sheet to slide up. */
const START_MS = 160;

/** Reads the logs while the user chooses, the kind in sight first. Null reads none. */
export function usePreparedLogs(first: MarkerKind | null): void {
  const project = useProject();
  useEffect(() => {
    if (!first) return;
    const inTurn = (): ShownSet[] => {
      const { point, hole } = currentShownSets(project);
      return first === 'point' ? [point, hole] : [hole, point];
    };
    return startPreparing(inTurn, START_MS);
  }, [project, first]);
}
