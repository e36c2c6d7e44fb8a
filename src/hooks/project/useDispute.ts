// Hooks for unresolved merge conflicts.
import { distinctName, twinFlag } from '@/geology/twins';
import { DISPUTE_LABELS } from '@/records/dispute';
import type { AnyRecord, Hole, Point } from '@/records/register';

import { useFromProject } from './useProject';

/** What a merge left unsettled about a record: its conflict, its twin, or a conflict in one of its children. */
export function useDisputeText(id: string): string | null {
  return useFromProject(({ index }) => {
    const [record, dispute] = [index.find(id), index.disputeOf(id)];
    const conflict = dispute ? DISPUTE_LABELS[dispute] : index.holdsDispute(id) && 'Holds a merge conflict';
    return [conflict, record && twinFlag(record, index)].filter(Boolean).join('. ') || null;
  });
}

/** A point's or hole's name, and for a twin, whose it is. */
export function useDistinctName(site: Point | Hole): string {
  return useFromProject((project) => distinctName(site, project));
}

/** The conflicting versions of a record after a merge. Empty if it has only one. */
export function useForkedVersions(id: string): readonly AnyRecord[] {
  return useFromProject(({ index }) => index.forkOf(id));
}

/** The record whose dispute settles this one's: itself, or the one above it that it was deleted with. */
export function useRecordToSettle(id: string): AnyRecord | undefined {
  return useFromProject(({ index }) => {
    const record = index.find(id);
    return record && index.withAncestors(record).find((each) => index.disputeOf(each.id) !== 'withParent');
  });
}
