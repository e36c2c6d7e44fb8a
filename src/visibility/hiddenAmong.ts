// Visibility of any record: a run or a structure is hidden with its point or hole.
import { type AnyRecord, parentIdOf } from '@/geology/records';

import type { Sights } from './sight';
import { MARKER_KINDS } from './view';

/** The point or hole that a record is, or belongs to. */
export function markerIdOf(record: AnyRecord): string {
  return parentIdOf(record) ?? record.id;
}

/** False for an id that is no point or hole: nothing hides it. */
export function isHidden(sights: Sights, id: string): boolean {
  return MARKER_KINDS.some((kind) => sights[kind].has(id) && !sights[kind].isShown(id));
}

export function withoutHidden<R extends AnyRecord>(records: readonly R[], sights: Sights): readonly R[] {
  if (MARKER_KINDS.every((kind) => sights[kind].shownCount === sights[kind].total)) return records;
  return records.filter((record) => !isHidden(sights, markerIdOf(record)));
}
