import { IN_BACKGROUND } from '@/util/background';

import type { ShownSet } from './shownSet';

/** Works out, between frames, what the first tap on a group or the first search would wait for. Returns its stop. */
export function startPreparing(
  shownSets: () => readonly ShownSet[],
  afterMs: number,
  onDone?: () => void,
): () => void {
  let wanted = true;
  function slice(): void {
    if (!wanted) return;
    const endsAt = Date.now() + IN_BACKGROUND.sliceMs;
    while (Date.now() < endsAt)
      if (!shownSets().some((shownSet) => shownSet.prepareSome())) return onDone?.();
    IN_BACKGROUND.later(slice);
  }
  const timer = setTimeout(slice, afterMs);
  return () => {
    wanted = false;
    clearTimeout(timer);
  };
}
