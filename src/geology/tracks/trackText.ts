import type { TrackFields } from '@/records/kinds/track';
import { fromMetres, type LengthUnit } from '@/util/units';
import { countText, counted } from '@/util/wording';

/** "1,204 m · 241 vertices" */
export function trackDetail({ lengthM, vertices }: TrackFields, unit: LengthUnit): string {
  const length = countText(Math.round(fromMetres(lengthM, unit)));
  return `${length} ${unit} · ${counted(vertices.count, 'vertex', 'vertices')}`;
}
