// What the visibility controls say about their state.
import { sameName } from '@/util/names';
import type { LengthUnit } from '@/util/units';
import { countText } from '@/util/wording';

import { appliedFilters, depthWindowText, filterOf } from './filters';
import { choiceText } from './groupChoice';
import { type Group, GROUPS } from './groups';
import type { ShownSet } from './shownSet';
import { chosenRockOf } from './together';
import type { SavedView } from './view';

/** "28 / 40" */
export function shareText({ shownCount, total }: { shownCount: number; total: number }): string {
  return `${countText(shownCount)} / ${countText(total)}`;
}

/** "Only GRT", "PY and CPY", "Without BIF", "BAS off", "3 of 30 off". Null for a group that hides nothing, which is not counted at all. */
export function groupSummary(shownSet: ShownSet, group: Group): string | null {
  const choice = shownSet.choices.groups[group.key];
  if (!choice) return null;
  const { mode, values } = choice;
  const names = choiceText(group, choice, shownSet.reach.source);
  if (mode === 'without') return `Without ${names}`;
  if (mode === 'except')
    return values.length === 1 ? `${names} off` : `${values.length} of ${shownSet.rowsOf(group).length} off`;
  if (values.length === 0) return 'All off';
  return values.length === 1 ? `Only ${names}` : names;
}

/** What neither a group nor a filter accounts for. Empty where there is none. */
export function singledOutText(shownSet: ShownSet): string {
  const hidden = shownSet.choices.hiddenIds.filter((id) => shownSet.has(id)).length;
  const pinned = shownSet.choices.pinnedIds.filter((id) => shownSet.isPinned(id)).length;
  return [
    hidden > 0 && `${countText(hidden)} hidden by ${hidden === 1 ? 'its' : 'their'} own eye`,
    pinned > 0 && `${countText(pinned)} pinned`,
  ]
    .filter(Boolean)
    .join(', ');
}

export function viewNameError(name: string, others: readonly SavedView[]): string | undefined {
  if (name.trim() === '') return 'Type a name for the view';
  const namesake = others.find((other) => sameName(other.name, name));
  return namesake && `There is already a view called ${namesake.name}`;
}

/** "in GRT between 100 and 300 m". Null while the whole of each hole is looked at. */
export function reachText(
  { choices, reach: { window, chosenRock } }: ShownSet,
  unit: LengthUnit,
): string | null {
  const parts = [
    chosenRock && `in ${chosenRock.label}`,
    window && depthWindowText(choices.filters.depthWindowM!, unit),
  ];
  return parts.filter(Boolean).join(' ') || null;
}

/**
 * "GRT", where rock is chosen and runs, structures or samples are asked about too, but in any rock. The user may
 * have meant faults in the granite, or holes with both.
 */
export function rockToOffer({ kind, choices, reach }: ShownSet, openGroup: Group | null): string | null {
  if (kind !== 'hole' || reach.chosenRock) return null;
  const asked = openGroup ? [openGroup] : GROUPS.hole.filter(({ key }) => choices.groups[key]);
  const asksMore =
    asked.some((group) => group.followsWindow && !group.valuesOfRock) ||
    (!openGroup && appliedFilters(kind, choices).some((key) => filterOf(key).followsWindow));
  return (asksMore && chosenRockOf(choices, reach.source)?.label) || null;
}

/** What an Undo or a Redo did to the saved views, which cannot be seen on the map. Null if nothing. */
export function savedViewsChange(before: readonly SavedView[], after: readonly SavedView[]): string | null {
  const [changed] = after.filter((saved) => !before.includes(saved));
  const [was] = before.filter((saved) => !after.includes(saved));
  if (!changed) return was ? `Deleted the view ${was.name}` : null;
  if (!was) return `Brought back the view ${changed.name}`;
  return was.name === changed.name
    ? `Changed the view ${changed.name}`
    : `Renamed ${was.name} to ${changed.name}`;
}
