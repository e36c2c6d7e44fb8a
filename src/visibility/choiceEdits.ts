// Each way that a user changes what is shown, as a plain function from choices to choices.
// Lists are kept sorted and empty groups dropped, so that the same state always compares equal.
import { EVERY_VALUE, keepsToValues } from './groupChoice';
import type { Group } from './groups';
import type { ShownSet } from './shownSet';
import { readsFurtherNow } from './upgradeView';
import { type Choices, type Filters, type GroupChoice, NOTHING_HIDDEN } from './view';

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

/** Changing what an older view reads differently is a new question, and so is answered by today's rules. */
function edited(choices: Choices, keys: readonly string[]): Choices {
  return keys.some(readsFurtherNow) ? withTodaysRules(choices) : choices;
}

export function withTodaysRules(choices: Choices): Choices {
  const { ownFieldsOnly: _, ...rest } = choices;
  return rest;
}

export function withGroupChoice(choices: Choices, { key }: Group, choice: GroupChoice): Choices {
  const groups = { ...choices.groups, [key]: choice };
  if (!keepsToValues(choice) && choice.values.length === 0) delete groups[key];
  return { ...edited(choices, [key]), groups };
}

export function withValue(choices: Choices, group: Group, value: string, on: boolean): Choices {
  const { mode, values } = choices.groups[group.key] ?? EVERY_VALUE;
  const listed = on === keepsToValues({ mode });
  return withGroupChoice(choices, group, {
    mode,
    values: listed ? amended(values, [value], []) : amended(values, [], [value]),
  });
}

/** Also turns the master switch on, or it would show nothing. */
export function withOnlyValue(choices: Choices, group: Group, value: string): Choices {
  return withGroupChoice(choices.on ? choices : withMaster(choices, true), group, {
    mode: 'any',
    values: [value],
  });
}

/** Changes how a record with several values is judged. Which values are on stays as it is. */
export function withMatch(choices: Choices, group: Group, mode: GroupChoice['mode']): Choices {
  const choice = choices.groups[group.key] ?? EVERY_VALUE;
  return keepsToValues(choice) === keepsToValues({ mode })
    ? withGroupChoice(choices, group, { ...choice, mode })
    : choices;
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
  return { ...edited(choices, Object.keys(patch)), filters: Object.fromEntries(kept), filtersPaused };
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
