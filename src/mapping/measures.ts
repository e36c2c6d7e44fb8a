// Bearings and scales as the map writes them.
import { courseBetween } from '@/coordinates/geodesic';
import { wrapDirection } from '@/geology/structures/orientation';
import { LONG_UNITS } from '@/util/distance';
import { fromMetres, type LengthUnit, toMetres } from '@/util/units';
import { countText } from '@/util/wording';

import { type CameraGoal, toPlace, type Viewport } from './viewport';

/** "046.1°", or a dash from a place to itself. */
export function bearingLabel(bearingDeg: number | null): string {
  return bearingDeg === null ? '–' : `${wrapDirection(bearingDeg).toFixed(1).padStart(5, '0')}°`;
}

/** At the centre of the map. */
export function metresPerPx({ centre, zoom }: CameraGoal): number {
  const beside = toPlace({ centre, zoom, bearingDeg: 0, width: 0, height: 0 }, { x: 1, y: 0 });
  return courseBetween(centre, beside).distanceM;
}

/** The longest round length that fits, true at the centre of the map. */
export function scaleBar(
  viewport: Viewport,
  unit: LengthUnit,
  mostPx: number,
): { label: string; widthPx: number } {
  const scaleM = metresPerPx(viewport);
  const most = fromMetres(scaleM * mostPx, unit);
  const { name, holds } = most < LONG_UNITS[unit].holds ? { name: unit, holds: 1 } : LONG_UNITS[unit];
  const power = 10 ** Math.floor(Math.log10(most / holds));
  const length = ([5, 2].find((digit) => digit * power <= most / holds) ?? 1) * power;
  return { label: `${countText(length)} ${name}`, widthPx: toMetres(length * holds, unit) / scaleM };
}
