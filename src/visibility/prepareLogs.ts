import { progressTicker } from '@/util/progress';

import { GROUPS } from './groups';
import type { ShownSet } from './shownSet';

/** Has each log work out what the groups will ask of it, in slices that let the screen draw. */
export async function prepareLogs(shownSet: ShownSet, isWanted: () => boolean): Promise<void> {
  const { kind, markers, reach } = shownSet;
  const pace = progressTicker();
  for (const group of GROUPS[kind]) {
    for (const [place, { id }] of markers.entries()) {
      if (!isWanted()) return;
      group.valuesOf(shownSet.logOf(id)!, reach);
      await pace(place, markers.length);
    }
  }
}
