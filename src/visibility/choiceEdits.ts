// Each way that a user changes what is shown, as a plain function from choices to choices.
// Lists are kept sorted and empty groups dropped, so that the same state always compares equal.
import type { Group } from './groups';
import type { ShownSet } from './shownSet';
import { type Choices, type Filters, NOTHING_HIDDEN } from './view';

function amended(list: readonly string[], added: readonly string[], removed: readonly string[]): string[] {
  const members = new Set(list);
  removed.forEach((member) => members.delete(member));
  added.forEach((member) => members.add(member));
  return [...members].sort();
}

/** Keeps every choice beneath it, but ends the pins. */
export function withMaster(choices: Choices, on: boolean): Choices {
  return { ...choices, on, pinnedIds: [] };
}

export function withHiddenValues(choices: Choices, group: Group, values: readonly string[]): Choices {
  const hiddenValues = { ...choices.hiddenValues, [group.key]: [...values].sort() };
  if (values.length === 0) delete hiddenValues[group.key];
  return { ...choices, hiddenValues };
}

export function withValue(choices: Choices, group: Group, value: string, on: boolean): Choices {
  const off = choices.hiddenValues[group.key] ?? [];
  return withHiddenValues(choices, group, on ? amended(off, [], [value]) : amended(off, [value], []));
}

/** Turns the group's other values off, and the master switch on, or it would show nothing. */
export function withOnlyValue(shownSet: ShownSet, group: Group, value: string): Choices {
  const others = shownSet.rowsOf(group).flatMap((row) => (row.value === value ? [] : row.value));
  return withHiddenValues(
    shownSet.choices.on ? shownSet.choices : withMaster(shownSet.choices, true),
    group,
    others,
  );
}

/** Undefined, blank text or a range open at both ends takes a filter off. Setting one ends a pause. */
export function withFilters(choices: Choices, patch: Filters): Choices {
  const isSet = (setting: Filters[keyof Filters]): boolean =>
    typeof setting === 'object'
      ? setting.min !== null || setting.max !== null
      : setting !== undefined && setting !== '';
  const filters = { ...choices.filters, ...patch };
  // Two ways to say when: together they would mostly show nothing.
  if (isSet(patch.days)) delete filters.recentDays;
  if (isSet(patch.recentDays)) delete filters.days;
  const kept = Object.entries(filters).filter(([, setting]) => isSet(setting));
  const filtersPaused = choices.filtersPaused && kept.length > 0 && !Object.values(patch).some(isSet);
  return { ...choices, filters: Object.fromEntries(kept), filtersPaused };
}

/** Uses the records' own eyes. One that something else would still hide is pinned. */
export function withEyes(shownSet: ShownSet, show: readonly string[], hide: readonly string[]): Choices {
  const { choices } = shownSet;
  const pins = show.filter((id) => shownSet.needsPin(id));
  return {
    ...choices,
    hiddenIds: amended(choices.hiddenIds, hide, show),
    pinnedIds: amended(choices.pinnedIds, pins, [...show, ...hide]),
  };
}

export function withInverted(shownSet: ShownSet, ids: readonly string[]): Choices {
  return withEyes(
    shownSet,
    ids.filter((id) => !shownSet.isShown(id)),
    ids.filter((id) => shownSet.isShown(id)),
  );
}

/** Exactly these show: the groups are cleared and the filters paused, so that nothing stands in their way. */
export function withOnlyThese(shownSet: ShownSet, ids: readonly string[]): Choices {
  const { filters } = shownSet.choices;
  const everyId = shownSet.markers.map((marker) => marker.id);
  return {
    ...NOTHING_HIDDEN,
    filters,
    filtersPaused: Object.keys(filters).length > 0,
    hiddenIds: amended(everyId, [], ids),
  };
}
