// Visibility of any record: a run or a structure is hidden with its point or hole.
import { parentIdOf } from '@/records/definitions';
import type { AnyRecord, Structure } from '@/records/register';

import { isDepthIn } from './logs/depthWindow';
import type { ShownSets } from './shownSet';
import { MARKER_KINDS } from './view';

/** The point or hole that a record is, or belongs to. */
export function markerIdOf(record: AnyRecord): string {
  return parentIdOf(record) ?? record.id;
}

/** False for an id that is no point or hole: nothing hides it. */
export function isHidden(shownSets: ShownSets, id: string): boolean {
  return MARKER_KINDS.some((kind) => shownSets[kind].has(id) && !shownSets[kind].isShown(id));
}

export function withoutHidden<R extends AnyRecord>(
  records: readonly R[],
  shownSets: ShownSets,
): readonly R[] {
  if (MARKER_KINDS.every((kind) => shownSets[kind].shownCount === shownSets[kind].total)) return records;
  return records.filter((record) => !isHidden(shownSets, markerIdOf(record)));
}

/** Those of shown points and holes, and in a hole only those in the depth window and the chosen rock. */
export function shownStructures(
  structures: readonly Structure[],
  shownSets: ShownSets,
): readonly Structure[] {
  const shown = withoutHidden(structures, shownSets);
  const { hole: holes } = shownSets;
  if (!holes.reach.window && !holes.reach.chosenRock) return shown;
  return shown.filter(
    ({ holeId, depthM }) =>
      holeId === null || isDepthIn(depthM, holes.logOf(holeId)?.depths(holes.reach) ?? null),
  );
}
