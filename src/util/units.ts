// Lengths are stored in metres. Feet exist only at entry and display.
export type LengthUnit = 'm' | 'ft';

const METRES_PER: Record<LengthUnit, number> = { m: 1, ft: 0.3048 };

/** Rounded to a micrometre, so that 110 ft is stored as 33.528 and not with float noise. */
export function toMetres(length: number, unit: LengthUnit): number {
  return Math.round(length * METRES_PER[unit] * 1e6) / 1e6;
}

export function fromMetres(lengthM: number, unit: LengthUnit): number {
  return lengthM / METRES_PER[unit];
}

/** Depths and lengths are compared in whole millimetres, where 4.1 - 1.1 really is 3. */
export function wholeMm(lengthM: number): number {
  return Math.round(lengthM * 1000);
}

/** Two decimals, or three where the third is measured. A blank is an empty string. */
export function lengthText(lengthM: number | null, unit: LengthUnit): string {
  if (lengthM === null) return '';
  const length = fromMetres(lengthM, unit);
  return unit === 'm' ? length.toFixed(3).replace(/0$/, '') : length.toFixed(2);
}

/** "2.70 m", or a dash for a blank. */
export function lengthLabel(lengthM: number | null, unit: LengthUnit): string {
  return lengthM === null ? '–' : `${lengthText(lengthM, unit)} ${unit}`;
}

/**
 * Feet show to 3 mm, so 20 m shows as 65.62 ft, which is 20.001 m. Someone who types what the app shows for
 * a known length means that length.
 */
export function sameAsShown(
  typedM: number,
  knownM: readonly (number | null)[],
  unit: LengthUnit,
): number | undefined {
  if (unit === 'm') return undefined;
  const shown = (lengthM: number): number => Math.round(fromMetres(lengthM, unit) * 100);
  return knownM.find((each) => each !== null && shown(each) === shown(typedM)) ?? undefined;
}

/** The known length that was meant, or else the typed one. */
export function knownAsShownM<T extends number | null>(
  typedM: T,
  knownM: readonly (number | null)[],
  unit: LengthUnit,
): T {
  return (typedM === null ? null : (sameAsShown(typedM, knownM, unit) ?? typedM)) as T;
}
