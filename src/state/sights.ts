// Joins the view in the store to the records of the open project.
import type { LiveRecords } from '@/geology/records';
import type { OpenProject } from '@/storage/openProject';
import type { VisibilityAction } from '@/visibility/actions';
import { localDay } from '@/visibility/groups';
import { undone, withAction } from '@/visibility/history';
import { type Sight, sightOf, type Sights } from '@/visibility/sight';
import type { MarkerKind } from '@/visibility/view';

import { store } from './store';
import { visibilityChanged } from './visibility';

const MINUTE_MS = 60_000;

export function currentSight(source: LiveRecords, kind: MarkerKind): Sight {
  const { visibility, here } = store.getState();
  return sightOf(source, kind, visibility.present.view.choices[kind], { here, today: localDay(Date.now()) });
}

export function currentSights(source: LiveRecords): Sights {
  return { point: currentSight(source, 'point'), hole: currentSight(source, 'hole') };
}

/** Calls back whenever what is shown may have changed: with the records, the choices, or the day. */
export function watchSights(project: OpenProject, listener: () => void): () => void {
  const clock = setInterval(listener, MINUTE_MS);
  const stops = [project.subscribe(listener), store.subscribe(listener), () => clearInterval(clock)];
  return () => stops.forEach((stop) => stop());
}

export function changeVisibility(source: LiveRecords, action: VisibilityAction): void {
  store.dispatch(visibilityChanged(withAction(store.getState().visibility, action, currentSights(source))));
}

export function undoVisibility(): void {
  store.dispatch(visibilityChanged(undone(store.getState().visibility)));
}
