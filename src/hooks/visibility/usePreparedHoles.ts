import { useEffect } from 'react';

import { currentShownSet } from '@/state/shownSets';
import { prepareLogs } from '@/visibility/prepareLogs';

import { useProject } from '../project/useProject';

/** Long enough for the sheet to slide up. */
const START_MS = 250;

/** Reads the holes' logs while the user chooses, so that the first tap on a group does not wait for them. */
export function usePreparedHoles(): void {
  const project = useProject();
  useEffect(() => {
    let wanted = true;
    const timer = setTimeout(
      () => void prepareLogs(currentShownSet(project, 'hole'), () => wanted),
      START_MS,
    );
    return () => {
      wanted = false;
      clearTimeout(timer);
    };
  }, [project]);
}
