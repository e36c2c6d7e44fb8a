// Joins the view in the store to the records of the open project.
import type { LiveRecords } from '@/records/register';
import type { OpenProject } from '@/storage/project/openProject';
import type { VisibilityAction } from '@/visibility/actions';
import { redone, undone, withAction } from '@/visibility/history';
import { localDay } from '@/visibility/logs/days';
import { type ShownSet, shownSetOf, type ShownSets } from '@/visibility/shownSet';
import type { MarkerKind } from '@/visibility/view';

import { store } from './store';
import { visibilityChanged } from './visibility';

const MINUTE_MS = 60_000;

const minuteListeners = new Set<() => void>();
let clock: ReturnType<typeof setInterval> | undefined;

/** One timer, however many rows watch it. */
function watchMinutes(listener: () => void): () => void {
  if (minuteListeners.size === 0)
    clock = setInterval(() => minuteListeners.forEach((tell) => tell()), MINUTE_MS);
  minuteListeners.add(listener);
  return () => {
    if (minuteListeners.delete(listener) && minuteListeners.size === 0) clearInterval(clock);
  };
}

export function currentShownSet(source: LiveRecords, kind: MarkerKind): ShownSet {
  const { visibility, here } = store.getState();
  return shownSetOf(source, kind, visibility.present.view.choices[kind], {
    here,
    today: localDay(Date.now()),
  });
}

export function currentShownSets(source: LiveRecords): ShownSets {
  return { point: currentShownSet(source, 'point'), hole: currentShownSet(source, 'hole') };
}

/** Calls back whenever what is shown may have changed: with the records, the choices, or the day. */
export function watchShownSets(project: OpenProject, listener: () => void): () => void {
  const stops = [project.subscribe(listener), store.subscribe(listener), watchMinutes(listener)];
  return () => stops.forEach((stop) => stop());
}

export function changeVisibility(source: LiveRecords, action: VisibilityAction): void {
  store.dispatch(
    visibilityChanged(withAction(store.getState().visibility, action, currentShownSets(source))),
  );
}

export function undoVisibility(): void {
  store.dispatch(visibilityChanged(undone(store.getState().visibility)));
}

export function redoVisibility(): void {
  store.dispatch(visibilityChanged(redone(store.getState().visibility)));
}
