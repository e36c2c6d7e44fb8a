import sameContent from 'fast-deep-equal';

import { applyAction, type VisibilityAction } from './actions';
import type { ShownSets } from './shownSet';
import type { Visibility } from './view';

export interface VisibilityHistory {
  present: Visibility;
  /** Oldest first. */
  past: Visibility[];
  /** The filter that the last action typed into. Typing on in it is one step to undo. */
  typingIn: string | null;
}

const STEPS_KEPT = 100;

export function historyFrom(present: Visibility): VisibilityHistory {
  return { present, past: [], typingIn: null };
}

export function withAction(
  history: VisibilityHistory,
  action: VisibilityAction,
  shownSets: ShownSets,
): VisibilityHistory {
  const present = applyAction(history.present, action, shownSets);
  if (sameContent(present, history.present)) return history;
  const typingIn =
    action.type === 'filters' && action.typed ? `${action.kind} ${Object.keys(action.patch)}` : null;
  const sameStep = typingIn !== null && typingIn === history.typingIn;
  return {
    present,
    past: sameStep ? history.past : [...history.past, history.present].slice(-STEPS_KEPT),
    typingIn,
  };
}

export function undone(history: VisibilityHistory): VisibilityHistory {
  const { past } = history;
  return past.length === 0
    ? history
    : { present: past[past.length - 1], past: past.slice(0, -1), typingIn: null };
}
