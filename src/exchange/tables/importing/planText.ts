// A plan in words, for the preview and the command line alike.
import { counted, countText } from '@/util/wording';

import { namesGrade } from '../sheet/words';
import { type ColumnPlan, type FilePlan, openQuestions } from './filePlan';

/** "12 new, 3 already there, 1 refused" */
export function countsText(plan: FilePlan): string {
  const { newCount, sameCount, different, refused } = plan;
  const open = openQuestions(plan).length;
  if (open > 0) return `${counted(open, 'question')} to answer`;
  const others = [
    sameCount > 0 && `${countText(sameCount)} already there`,
    different.length > 0 && `${countText(different.length)} different`,
    refused.length > 0 && `${countText(refused.length)} refused`,
  ];
  return [`${countText(newCount)} new`, ...others.filter(Boolean)].join(', ');
}

export function notesOf({ notes, columns, refusal }: FilePlan): string[] {
  const unused = refusal
    ? []
    : columns.filter(({ meaning, derived }) => !meaning && !derived).map(({ heading }) => heading);
  if (unused.length === 0) return notes;
  return [
    ...notes,
    `Columns not used: ${unused.join(', ')}.${unused.some(namesGrade) ? ' The app keeps no assay values.' : ''}`,
  ];
}

/** "m", or "ft to m". Empty for a column that has no unit. */
export function unitText({ meaning, unit }: ColumnPlan): string {
  const stored = meaning?.unit ?? '';
  if (unit === 'row') return 'by row';
  return unit && unit !== stored ? `${unit} to ${stored}` : stored;
}
