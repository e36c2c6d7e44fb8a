// What the visibility controls say about their state.
import { sameName } from '@/util/names';
import { countText } from '@/util/wording';

import { type Group, NO_VALUE } from './groups';
import type { ShownSet } from './shownSet';
import type { SavedView } from './view';

/** "28 / 40" */
export function shareText({ shownCount, total }: { shownCount: number; total: number }): string {
  return `${countText(shownCount)} / ${countText(total)}`;
}

/** "Only GRT", "BAS off", "3 of 30 off". Null for a group that hides nothing, which is not counted at all. */
export function groupSummary(shownSet: ShownSet, group: Group): string | null {
  if (!shownSet.choices.hiddenValues[group.key]?.length) return null;
  const rows = shownSet.rowsOf(group);
  const on = rows.filter((row) => row.on);
  const off = rows.filter((row) => !row.on);
  const nameOf = ([{ value, label }]: typeof rows): string =>
    (value !== NO_VALUE && group.shortLabelOf?.(value)) || label;
  if (on.length === 0) return 'All off';
  if (on.length === 1) return `Only ${nameOf(on)}`;
  return off.length === 1 ? `${nameOf(off)} off` : `${off.length} of ${rows.length} off`;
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
