// Joins the view in the store to the records of the open project.
import type { LiveRecords } from '@/records/register';
import type { OpenProject } from '@/storage/project/openProject';
import type { VisibilityAction } from '@/visibility/actions';
import { localDay } from '@/visibility/groups';
import { undone, withAction } from '@/visibility/history';
import { type ShownSet, shownSetOf, type ShownSets } from '@/visibility/shownSet';
import type { MarkerKind } from '@/visibility/view';

import { store } from './store';
import { visibilityChanged } from './visibility';

const MINUTE_MS = 60_000;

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
  const clock = setInterval(listener, MINUTE_MS);
  const stops = [project.subscribe(listener), store.subscribe(listener), () => clearInterval(clock)];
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
