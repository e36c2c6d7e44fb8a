/** What a merge left for the user to settle. */
export type Dispute = 'conflict' | 'editedAndDeleted' | 'broughtBack';

export const DISPUTE_LABELS: Record<Dispute, string> = {
  conflict: 'Conflict: two versions',
  editedAndDeleted: 'Edited on one device, deleted on another',
  broughtBack: 'Deleted on one device, in use on another',
};
