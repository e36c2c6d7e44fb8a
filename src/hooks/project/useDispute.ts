// What a merge left unsettled, for screens.
import { DISPUTE_LABELS } from '@/records/dispute';
import type { AnyRecord } from '@/records/register';

import { useFromProject } from './useProject';

/** What a merge left unsettled about a record, or about something that belongs to it. */
export function useDisputeText(id: string): string | null {
  return useFromProject(({ index }) => {
    const dispute = index.disputeOf(id);
    if (dispute) return DISPUTE_LABELS[dispute];
    return index.holdsDispute(id) ? 'Holds a merge conflict' : null;
  });
}

/** The versions of a record that a merge left side by side. None where it has only one. */
export function useForkedVersions(id: string): readonly AnyRecord[] {
  return useFromProject(({ index }) => index.forkOf(id));
}

/** A record of any kind, even if it is deleted. */
export function useAnyRecord(id: string): AnyRecord | undefined {
  return useFromProject(({ index }) => index.find(id));
}
