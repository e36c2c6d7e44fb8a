import { fromMetres, type LengthUnit } from './units';

export const LONG_UNITS = {
  m: { name: 'km', holds: 1000, decimals: 3 },
  ft: { name: 'mi', holds: 5280, decimals: 4 },
};

/** "84.2 m", "7.984 km": good to a metre at any distance. */
export function distanceLabel(distanceM: number, unit: LengthUnit): string {
  const { name, holds, decimals } = LONG_UNITS[unit];
  const short = fromMetres(distanceM, unit).toFixed(1);
  return Number(short) < holds
    ? `${short} ${unit}`
    : `${(fromMetres(distanceM, unit) / holds).toFixed(decimals)} ${name}`;
}
