/** What a merge left for the user to settle. `withParent` is settled with the record above it. */
export type Dispute = 'conflict' | 'editedAndDeleted' | 'broughtBack' | 'withParent';

export const DISPUTE_LABELS: Record<Dispute, string> = {
  conflict: 'Conflict: two versions',
  editedAndDeleted: 'Edited on one device, deleted on another',
  broughtBack: 'Deleted on one device, in use on another',
  withParent: 'Deleted on one device, in use on another',
};
