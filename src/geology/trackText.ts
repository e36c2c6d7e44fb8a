import type { TrackFields } from './track';
import { countText, counted } from './wording';
import { fromMetres, type LengthUnit } from './units';

/** "1,204 m · 241 vertices" */
export function trackDetail({ lengthM, vertices }: TrackFields, unit: LengthUnit): string {
  const length = countText(Math.round(fromMetres(lengthM, unit)));
  return `${length} ${unit} · ${counted(vertices.length, 'vertex', 'vertices')}`;
}
