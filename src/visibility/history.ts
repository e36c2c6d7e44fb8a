import sameContent from 'fast-deep-equal';

import { applyAction, type VisibilityAction } from './actions';
import type { ShownSets } from './shownSet';
import type { Visibility } from './view';

export interface VisibilityHistory {
  present: Visibility;
  /** Oldest first. */
  past: Visibility[];
  /** What Redo brings back, nearest first. */
  future: Visibility[];
  /** The typing that the last action was part of. More of it is the same step. */
  edit?: object;
}

const STEPS_KEPT = 100;

export function historyFrom(present: Visibility): VisibilityHistory {
  return { present, past: [], future: [] };
}

export function withAction(
  history: VisibilityHistory,
  action: VisibilityAction,
  shownSets: ShownSets,
): VisibilityHistory {
  const present = applyAction(history.present, action, shownSets);
  if (sameContent(present, history.present)) return history;
  if (action.type === 'saveView') return withNewView(history, present);
  const edit = action.type === 'filters' ? action.edit : undefined;
  const sameStep = edit !== undefined && edit === history.edit;
  const past = sameStep ? history.past : [...history.past, history.present].slice(-STEPS_KEPT);
  return { present, past, future: [], edit };
}

/** Saving is no step: the new view joins every state, so that neither Undo nor Redo can take it away. */
function withNewView({ past, future }: VisibilityHistory, present: Visibility): VisibilityHistory {
  const joined = (state: Visibility): Visibility => ({
    ...state,
    savedViews: [...state.savedViews, ...present.savedViews.slice(-1)],
  });
  return { present, past: past.map(joined), future: future.map(joined) };
}

export function undone(history: VisibilityHistory): VisibilityHistory {
  const { present, past, future } = history;
  if (past.length === 0) return history;
  return { present: past[past.length - 1], past: past.slice(0, -1), future: [present, ...future] };
}

export function redone(history: VisibilityHistory): VisibilityHistory {
  const { present, past, future } = history;
  if (future.length === 0) return history;
  return { present: future[0], past: [...past, present], future: future.slice(1) };
}
