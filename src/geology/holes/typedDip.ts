// A hole's dip is typed as a size with a Down/Up switch, and stored negative downward.
import type { FieldReader } from '@/util/formRules';
import { numberText } from '@/util/typedNumber';

export type Pointing = 'down' | 'up';

export interface DipValues {
  dip: string;
  pointing: Pointing;
}

export const pointingOf = (dipDeg: number | null): Pointing =>
  dipDeg !== null && dipDeg > 0 ? 'up' : 'down';

export function dipValues(dipDeg: number | null): DipValues {
  return { dip: numberText(dipDeg === null ? null : Math.abs(dipDeg)), pointing: pointingOf(dipDeg) };
}

export function readDip({ pointing }: DipValues, read: FieldReader<DipValues>): number | null {
  if (/^[-−]/.test(read.text('dip'))) read.fail('dip', 'Type the dip without a sign, and choose Down or Up');
  const sizeDeg = read.number('dip', { min: 0, max: 90 });
  return sizeDeg && pointing === 'down' ? -sizeDeg : sizeDeg;
}
