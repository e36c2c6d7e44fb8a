// Every visibility action, as data, and the one function that applies it. The history is undone
// by putting an earlier state back, so no action needs an inverse.
import sameContent from 'fast-deep-equal';

import {
  withEyes,
  withFilters,
  withGroupChoice,
  withMatch,
  withTodaysRules,
  withInverted,
  withMaster,
  withOnlyThese,
  withOnlyValue,
  withValue,
} from './choiceEdits';
import { EVERY_VALUE, NO_VALUE_ON } from './groupChoice';
import { type Group, groupWithKey } from './groups';
import type { ShownSets } from './shownSet';
import {
  type Choices,
  type Drawing,
  type Filters,
  type GroupChoice,
  MARKER_KINDS,
  type MarkerKind,
  NOTHING_HIDDEN,
  type SavedView,
  TRACE_COLORINGS,
  type Visibility,
} from './view';

type ChoiceAction =
  | { type: 'master'; kind: MarkerKind; on: boolean }
  /** Without a kind, it acts on each kind that has the group. */
  | { type: 'value'; kind?: MarkerKind; group: Group; value: string; on: boolean }
  | { type: 'onlyValue'; kind: MarkerKind; group: Group; value: string }
  | { type: 'wholeGroup'; kind: MarkerKind; group: Group; on: boolean }
  | { type: 'match'; kind: MarkerKind; group: Group; mode: GroupChoice['mode'] }
  /** Consecutive actions of one `edit` are one step to undo. */
  | { type: 'filters'; kind: MarkerKind; patch: Filters; edit?: object }
  | { type: 'todaysRules'; kind: MarkerKind }
  | { type: 'pauseFilters'; kind: MarkerKind; paused: boolean }
  /** Without a kind, these act on both, and the ids may be of both. */
  | { type: 'hide' | 'show' | 'invert' | 'onlyThese'; kind?: MarkerKind; ids: readonly string[] }
  | { type: 'showAll'; kind?: MarkerKind };

type SavedViewAction =
  | { type: 'saveView' | 'renameView'; id: string; name: string }
  | { type: 'useView' | 'updateView' | 'deleteView'; id: string };

type DrawingAction =
  | { type: 'drawing'; kind: MarkerKind; patch: Partial<Drawing> }
  /** Null goes back to marker styles. A hole's trace follows, where it can be coloured by that group. */
  | { type: 'colorBy'; kind: MarkerKind; group: Group | null };

export type VisibilityAction = ChoiceAction | SavedViewAction | DrawingAction;

function nextChoices(action: ChoiceAction, shownSet: ShownSets[MarkerKind]): Choices {
  const { choices } = shownSet;
  const ids = 'ids' in action ? action.ids.filter((id) => shownSet.has(id)) : [];
  switch (action.type) {
    case 'master':
      return withMaster(choices, action.on);
    case 'value':
      return groupWithKey(shownSet.kind, action.group.key)
        ? withValue(choices, action.group, action.value, action.on)
        : choices;
    case 'onlyValue':
      return withOnlyValue(choices, action.group, action.value);
    case 'wholeGroup':
      return withGroupChoice(choices, action.group, action.on ? EVERY_VALUE : NO_VALUE_ON);
    case 'match':
      return withMatch(choices, action.group, action.mode);
    case 'todaysRules':
      return withTodaysRules(choices);
    case 'filters':
      return withFilters(choices, action.patch);
    case 'pauseFilters':
      return { ...choices, filtersPaused: action.paused };
    case 'hide':
      return withEyes(shownSet, [], ids);
    case 'show':
      return withEyes(shownSet, ids, []);
    case 'invert':
      return withInverted(shownSet, ids);
    case 'onlyThese':
      return withOnlyThese(shownSet, ids);
    case 'showAll':
      return NOTHING_HIDDEN;
  }
}

function nextDrawing(action: DrawingAction, drawing: Drawing): Drawing {
  if (action.type === 'drawing') return { ...drawing, ...action.patch };
  const colorBy = action.group?.key ?? null;
  if (action.kind === 'point') return { ...drawing, colorBy };
  const unfollowed = drawing.traceColorBy === drawing.colorBy ? 'style' : drawing.traceColorBy;
  return {
    ...drawing,
    colorBy,
    traceColorBy: TRACE_COLORINGS.find((key) => key === colorBy && key !== 'style') ?? unfollowed,
  };
}

function withSavedViews(state: Visibility, action: SavedViewAction): Visibility {
  const { view, savedViews } = state;
  const amend = (patch: Partial<SavedView>): SavedView[] =>
    savedViews.map((saved) => (saved.id === action.id ? { ...saved, ...patch } : saved));
  switch (action.type) {
    case 'saveView':
      return {
        view,
        savedViews: [...savedViews, { id: action.id, name: action.name, view }],
        savedViewId: action.id,
      };
    case 'renameView':
      return { ...state, savedViews: amend({ name: action.name }) };
    case 'updateView':
      return { view, savedViews: amend({ view }), savedViewId: action.id };
    case 'useView': {
      const saved = savedViews.find(({ id }) => id === action.id);
      return saved ? { view: saved.view, savedViews, savedViewId: saved.id } : state;
    }
    case 'deleteView':
      return {
        view,
        savedViews: savedViews.filter(({ id }) => id !== action.id),
        savedViewId: state.savedViewId === action.id ? null : state.savedViewId,
      };
  }
}

/** `shownSets` are those of `state`. A kind that the action leaves alone keeps its very choices, and so its shown set. */
export function applyAction(state: Visibility, action: VisibilityAction, shownSets: ShownSets): Visibility {
  const { view } = state;
  if ('id' in action) return withSavedViews(state, action);
  if (action.type === 'drawing' || action.type === 'colorBy') {
    const drawing = { ...view.drawing, [action.kind]: nextDrawing(action, view.drawing[action.kind]) };
    return { ...state, view: { ...view, drawing } };
  }
  const choices = { ...view.choices };
  for (const kind of action.kind ? [action.kind] : MARKER_KINDS) {
    const next = nextChoices(action, shownSets[kind]);
    if (!sameContent(next, choices[kind])) choices[kind] = next;
  }
  // Showing everything leaves the saved view behind, rather than counting as a change to it.
  const savedViewId = action.type === 'showAll' && !action.kind ? null : state.savedViewId;
  return { ...state, view: { ...view, choices }, savedViewId };
}

/** The saved view in use, and whether the state has moved from it. */
export function savedViewInUse({
  view,
  savedViews,
  savedViewId,
}: Visibility): (SavedView & { moved: boolean }) | null {
  const saved = savedViews.find(({ id }) => id === savedViewId);
  return saved ? { ...saved, moved: !sameContent(saved.view, view) } : null;
}
