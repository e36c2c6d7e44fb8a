// Hooks for unresolved merge conflicts.
import { DISPUTE_LABELS } from '@/records/dispute';
import type { AnyRecord } from '@/records/register';

import { useFromProject } from './useProject';

/** The unresolved merge conflict of a record, or of one of its children. */
export function useDisputeText(id: string): string | null {
  return useFromProject(({ index }) => {
    const dispute = index.disputeOf(id);
    if (dispute) return DISPUTE_LABELS[dispute];
    return index.holdsDispute(id) ? 'Holds a merge conflict' : null;
  });
}

/** The conflicting versions of a record after a merge. Empty if it has only one. */
export function useForkedVersions(id: string): readonly AnyRecord[] {
  return useFromProject(({ index }) => index.forkOf(id));
}

/** A record of any kind, even if it is deleted. */
export function useAnyRecord(id: string): AnyRecord | undefined {
  return useFromProject(({ index }) => index.find(id));
}
