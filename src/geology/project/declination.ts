// Declination is east-positive: true = magnetic + declination. It belongs to the project, and is
// null until someone sets it.
import { magneticField, MODEL_EPOCH, MODEL_VALID_UNTIL } from 'magvar';

import type { LatLon } from '@/coordinates/position';

import type { ProjectFields } from '@/records/kinds/project';
import type { FormRules } from '@/util/formRules';
import { numberText } from '@/util/typedNumber';

export const MODEL_YEARS = `${MODEL_EPOCH} to ${MODEL_VALID_UNTIL - 1}`;

interface ModelField {
  declinationDeg: number;
  strengthMicrotesla: number;
  /** The date is outside the years that the model was made for. */
  outOfDate: boolean;
}

/** The World Magnetic Model, for a date or a decimal year. */
export function modelField(place: LatLon & { elevM?: number | null }, when: Date | number): ModelField {
  const { declination, f, decimalYear } = magneticField(
    place.lat,
    place.lon,
    (place.elevM ?? 0) / 1000,
    when,
  );
  return {
    declinationDeg: declination,
    strengthMicrotesla: f / 1000,
    outOfDate: decimalYear < MODEL_EPOCH || decimalYear >= MODEL_VALID_UNTIL,
  };
}

/** "10.5° west". A word, since the sign is what people get wrong. */
export function declinationLabel(declinationDeg: number): string {
  const side = declinationDeg === 0 ? '' : declinationDeg > 0 ? ' east' : ' west';
  return `${numberText(Math.abs(declinationDeg))}°${side}`;
}

interface DeclinationValues {
  sizeDeg: string;
  side: 'east' | 'west' | null;
}

export function declinationValues(declinationDeg: number | null): DeclinationValues {
  if (!declinationDeg) return { sizeDeg: numberText(declinationDeg), side: null };
  return { sizeDeg: numberText(Math.abs(declinationDeg)), side: declinationDeg > 0 ? 'east' : 'west' };
}

export function declinationRules(project: ProjectFields): FormRules<ProjectFields, DeclinationValues> {
  return {
    toValues: ({ declinationDeg }) => declinationValues(declinationDeg),
    parse({ side }, read) {
      if (/^[-−]/.test(read.text('sizeDeg'))) read.fail('sizeDeg', 'Leave out the minus, and choose West');
      const sizeDeg = read.number('sizeDeg', { min: 0, max: 180 });
      if (sizeDeg && !side) read.fail('side', 'Choose east or west');
      return { ...project, declinationDeg: sizeDeg && side === 'west' ? -sizeDeg : sizeDeg };
    },
  };
}
