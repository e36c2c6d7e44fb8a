// A plan in words, for the preview and the command line alike.
import { countText } from '@/util/wording';

import type { FilePlan } from './importPlan';

/** "12 new, 3 already there, 1 refused" */
export function countsText({ newCount, sameCount, different, refused }: FilePlan): string {
  const others = [
    sameCount > 0 && `${countText(sameCount)} already there`,
    different.length > 0 && `${countText(different.length)} different`,
    refused.length > 0 && `${countText(refused.length)} refused`,
  ];
  return [`${countText(newCount)} new`, ...others.filter(Boolean)].join(', ');
}

export function notesOf({ notes, unusedColumns }: FilePlan): string[] {
  return unusedColumns.length > 0 ? [...notes, `Columns not used: ${unusedColumns.join(', ')}.`] : notes;
}
