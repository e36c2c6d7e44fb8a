import { CODE_FIELDS } from '@/geology/code';
import type { Messages } from '@/geology/formRules';
import type { PointValues } from '@/geology/pointForm';

const FIELDS_OF_STEP = {
  Location: ['name', 'position'],
  Geology: [...CODE_FIELDS, 'description'],
  Structures: [],
} satisfies Record<string, (keyof PointValues)[]>;

export type Step = keyof typeof FIELDS_OF_STEP;

export const STEPS = Object.keys(FIELDS_OF_STEP) as Step[];

export function hasError(step: Step, errors: Messages<PointValues>): boolean {
  return FIELDS_OF_STEP[step].some((key) => errors[key]);
}
