import { useEffect, useState } from 'react';

import { prepareChecks } from '@/geology/projectChecks';
import { preparedSamples } from '@/geology/samples/sampleSearch';
import { plotsByType } from '@/geology/structures/stereonetPlot';
import { countUnexported } from '@/storage/project/exportLog';
import { IN_BACKGROUND, progressTicker } from '@/util/progress';

import { useSettings } from '../useSettings';
import { useProject } from './useProject';

/** Long enough for the first list to draw, and to get its own search ready. */
const START_MS = 1000;
/** A commit of more versions than this is an import or a merge. */
const MANY_VERSIONS = 100;

/** Sorts samples, checks holes, orients structures and counts changes, so that their screens open at once. */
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
    async function read(): Promise<void> {
      const tick = progressTicker(() => {
        if (!wanted) throw new Error('No longer wanted');
      }, IN_BACKGROUND);
      await preparedSamples(project.all('sample'), tick);
      await prepareChecks(project, lengthUnit, tick);
      await plotsByType(project.all('structure'), project, tick);
      await countUnexported(project, tick);
    }
    // A screen that needs what was left undone does it itself, and shows any failure.
    const timer = setTimeout(() => read().catch(() => {}), START_MS);
    return () => {
      wanted = false;
      clearTimeout(timer);
    };
  }, [project, lengthUnit, arrivals]);
}
