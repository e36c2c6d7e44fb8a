// Visibility of any record: a run or a structure is hidden with its point or hole.
import { parentIdOf } from '@/records/definitions';
import type { AnyRecord, Structure } from '@/records/register';

import { isDepthIn } from './logs/depthWindow';
import type { ShownSet, ShownSets } from './shownSet';
import { MARKER_KINDS } from './view';

/** The point or hole that a record is, or belongs to. */
export function markerIdOf(record: AnyRecord): string {
  return parentIdOf(record) ?? record.id;
}

const hides = (shownSet: ShownSet, id: string): boolean => !shownSet.isShown(id) && shownSet.has(id);

const hidesNone = (shownSets: ShownSets): boolean =>
  MARKER_KINDS.every((kind) => shownSets[kind].shownCount === shownSets[kind].total);

/** False for an id that is no point or hole: nothing hides it. */
export function isHidden(shownSets: ShownSets, id: string): boolean {
  return MARKER_KINDS.some((kind) => hides(shownSets[kind], id));
}

export function withoutHidden<R extends AnyRecord>(
  records: readonly R[],
  shownSets: ShownSets,
): readonly R[] {
  if (hidesNone(shownSets)) return records;
  return records.filter((record) => !isHidden(shownSets, markerIdOf(record)));
}

/** Those of shown points and holes, and in a hole only those in the depth window and the chosen rock. */
export function shownStructures(
  structures: readonly Structure[],
  shownSets: ShownSets,
): readonly Structure[] {
  const { point: points, hole: holes } = shownSets;
  // A structure knows its parent's kind, so this takes a third of the look-ups of `withoutHidden`.
  const shown = hidesNone(shownSets)
    ? structures
    : structures.filter(
        ({ holeId, pointId }) => !(holeId === null ? hides(points, pointId!) : hides(holes, holeId)),
      );
  if (!holes.reach.window && !holes.reach.chosenRock) return shown;
  return shown.filter(
    ({ holeId, depthM }) =>
      holeId === null || isDepthIn(depthM, holes.logOf(holeId)?.depths(holes.reach) ?? null),
  );
}
