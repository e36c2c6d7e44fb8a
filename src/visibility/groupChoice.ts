// What a choice in a group means for a record's values.
import type { RecordSource } from '@/records/register';

import { type Group, shortValueLabel } from './groups';
import type { GroupChoice } from './view';

export const EVERY_VALUE: GroupChoice = { mode: 'except', values: [] };
export const NO_VALUE_ON: GroupChoice = { mode: 'any', values: [] };

/** As after Only or None: its values are the ones that are on. */
export function keepsToValues({ mode }: Pick<GroupChoice, 'mode'>): boolean {
  return mode === 'any' || mode === 'all';
}

export function isOn(choice: GroupChoice, value: string): boolean {
  return choice.values.includes(value) === keepsToValues(choice);
}

export function hasAnyOn(choice: GroupChoice, values: readonly string[]): boolean {
  return values.some((value) => isOn(choice, value));
}

export function meets(choice: GroupChoice, values: readonly string[]): boolean {
  if (choice.mode === 'without') return values.every((value) => isOn(choice, value));
  return (
    hasAnyOn(choice, values) &&
    (choice.mode !== 'all' || choice.values.every((value) => values.includes(value)))
  );
}

const MOST_NAMED = 3;

/** "GRT", "PY and CPY", "GRT, BAS, SHL or 2 more" */
export function valuesText(
  group: Group,
  values: readonly string[],
  lastJoint: string,
  source: RecordSource,
): string {
  const names = values.slice(0, MOST_NAMED).map((value) => shortValueLabel(group, value, source));
  if (values.length > MOST_NAMED) names.push(`${values.length - MOST_NAMED} more`);
  return names.length < 2
    ? names.join('')
    : names.slice(0, -1).join(', ') + lastJoint + names[names.length - 1];
}

export function choiceText(group: Group, { mode, values }: GroupChoice, source: RecordSource): string {
  return valuesText(group, values, mode === 'all' ? ' and ' : ' or ', source);
}
