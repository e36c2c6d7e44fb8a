// Visibility in a few words, for notices and rows.
import type { LengthUnit } from '@/util/units';
import { counted, countText } from '@/util/wording';

import type { VisibilityAction } from './actions';
import type { ShownSet, ShownSets } from './shownSet';
import { MARKER_KINDS, type MarkerKind } from './view';

export const MARKER_NOUNS: Record<MarkerKind, string> = { point: 'point', hole: 'drillhole' };

/** "P3", "12 points", "3 points and 1 drillhole" */
function named(ids: readonly string[], shownSets: ShownSets): string {
  if (ids.length === 1) {
    const marker = MARKER_KINDS.flatMap(
      (kind) => shownSets[kind].markers.find(({ id }) => id === ids[0]) ?? [],
    );
    if (marker.length > 0) return marker[0].name;
  }
  return MARKER_KINDS.flatMap((kind) => {
    const count = ids.filter((id) => shownSets[kind].has(id)).length;
    return count > 0 ? counted(count, MARKER_NOUNS[kind]) : [];
  }).join(' and ');
}

/** `after` are the shown sets once the action is done. */
export function outcomeOf(action: VisibilityAction, after: ShownSets): string {
  if (action.type === 'showAll')
    return action.kind ? `Showing all ${MARKER_NOUNS[action.kind]}s` : 'Showing all';
  if (!('ids' in action)) return 'View changed';
  const { type, ids } = action;
  if (type === 'invert') {
    const shown = ids.filter((id) => MARKER_KINDS.some((kind) => after[kind].isShown(id))).length;
    return `Inverted: ${countText(shown)} shown, ${countText(ids.length - shown)} hidden`;
  }
  return `${{ hide: 'Hid', show: 'Showing', onlyThese: 'Showing only' }[type]} ${named(ids, after)}`;
}

/** "Hidden by: Lithology GRT; Points off". Null where nothing is against the record. */
export function reasonLine(shownSet: ShownSet, id: string, unit: LengthUnit): string | null {
  const reasons = shownSet.reasonsFor(id, unit).join('; ');
  if (reasons === '') return null;
  return shownSet.isShown(id) ? `Pinned: shown despite ${reasons}` : `Hidden by: ${reasons}`;
}

/** "2 of the 5 points in this import are hidden". `hiddenIds` are some of `ids`, and at least one. */
export function hiddenAmongText(
  hiddenIds: readonly string[],
  ids: readonly string[],
  where: string,
  shownSets: ShownSets,
): string {
  const all = named(ids, shownSets);
  if (ids.length === 1) return `${all} is hidden`;
  if (hiddenIds.length === ids.length) return `All ${all} ${where} are hidden`;
  return `${countText(hiddenIds.length)} of the ${all} ${where} ${hiddenIds.length === 1 ? 'is' : 'are'} hidden`;
}
