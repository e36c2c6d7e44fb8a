import type { DatumShift } from '@/coordinates/system';

import type { ProjectFields } from '@/records/kinds/project';
import type { FormRules } from '@/util/formRules';
import { numberText } from '@/util/typedNumber';

type ShiftValues = Record<keyof DatumShift, string>;

/** The limits are far past any published shift: they catch a lost decimal point. */
export const SHIFT_PARAMETERS: { key: keyof DatumShift; label: string; unit: string; limit: number }[] = [
  { key: 'dxM', label: 'Shift X', unit: 'm', limit: 1000 },
  { key: 'dyM', label: 'Shift Y', unit: 'm', limit: 1000 },
  { key: 'dzM', label: 'Shift Z', unit: 'm', limit: 1000 },
  { key: 'rxArcsec', label: 'Rotation X', unit: 'arcsec', limit: 30 },
  { key: 'ryArcsec', label: 'Rotation Y', unit: 'arcsec', limit: 30 },
  { key: 'rzArcsec', label: 'Rotation Z', unit: 'arcsec', limit: 30 },
  { key: 'scalePpm', label: 'Scale', unit: 'ppm', limit: 50 },
];

export function shiftValues(shift: DatumShift): ShiftValues {
  return Object.fromEntries(
    SHIFT_PARAMETERS.map(({ key }) => [key, numberText(shift[key], 6)]),
  ) as ShiftValues;
}

export function pulkovoRules(project: ProjectFields): FormRules<ProjectFields, ShiftValues> {
  return {
    toValues: ({ pulkovoShift }) => shiftValues(pulkovoShift),
    parse(_, read) {
      const pulkovoShift = { ...project.pulkovoShift };
      for (const { key, limit } of SHIFT_PARAMETERS) {
        pulkovoShift[key] = read.requiredNumber(key, 'Type a number, or 0', { min: -limit, max: limit });
      }
      return { ...project, pulkovoShift };
    },
  };
}
