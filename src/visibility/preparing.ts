import type { ShownSet } from './shownSet';

/** Short enough that a tap meanwhile does not feel it. */
const SLICE_MS = 8;

/** Works out, between frames, what the first tap on a group or the first search would wait for. Returns its stop. */
export function startPreparing(
  shownSets: () => readonly ShownSet[],
  afterMs: number,
  onDone?: () => void,
): () => void {
  function slice(): void {
    const endsAt = Date.now() + SLICE_MS;
    while (Date.now() < endsAt)
      if (!shownSets().some((shownSet) => shownSet.prepareSome())) return onDone?.();
    timer = setTimeout(slice, 0);
  }
  let timer = setTimeout(slice, afterMs);
  return () => clearTimeout(timer);
}
