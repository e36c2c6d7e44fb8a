import { useEffect, useState } from 'react';

import { readAhead } from '@/state/readAhead';
import { IN_BACKGROUND } from '@/util/background';
import { progressTicker } from '@/util/progress';

import { useSettings } from '../useSettings';
import { useProject } from './useProject';

/** Long enough for the first list to draw, and to get its own search ready. */
const START_MS = 1000;
/** A commit of more versions than this is an import or a merge. */
const MANY_VERSIONS = 100;

/** Reads ahead in the background as a project opens, and again after an import or a merge. */
export function useReadAhead(): void {
  const project = useProject();
  const { lengthUnit } = useSettings();
  const [arrivals, setArrivals] = useState(0);
  useEffect(
    () => project.subscribe(({ length }) => length > MANY_VERSIONS && setArrivals((count) => count + 1)),
    [project],
  );
  useEffect(() => {
    let wanted = true;
    const tick = progressTicker(() => {
      if (!wanted) throw new Error('No longer wanted');
    }, IN_BACKGROUND);
    // A screen that needs what was left undone does it itself, and shows any failure.
    const timer = setTimeout(() => readAhead(project, lengthUnit, tick).catch(() => {}), START_MS);
    return () => {
      wanted = false;
      clearTimeout(timer);
    };
  }, [project, lengthUnit, arrivals]);
}
