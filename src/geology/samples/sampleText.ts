import { hasDepths, type SampleFields } from '@/records/kinds/sample';
import type { RecordSource, Sample } from '@/records/register';
import { inNameOrder } from '@/util/names';
import type { LengthUnit } from '@/util/units';
import { downTheHole, intervalLabel } from '../intervals/intervals';
import { distinctName } from '../twins';

export function siteName({ holeId, pointId }: SampleFields, records: RecordSource): string {
  const site = records.get('hole', holeId) ?? records.get('point', pointId);
  return site ? distinctName(site, records) : '';
}

/** "DDH-1, 10.00–11.00 m" */
export function samplePlace(sample: SampleFields, records: RecordSource, unit: LengthUnit): string {
  const site = siteName(sample, records);
  return hasDepths(sample) ? `${site}, ${intervalLabel(sample, unit)}` : site;
}

/** One site's samples: by depth, then those with none, by name. */
export function inSiteOrder(samples: readonly Sample[]): Sample[] {
  const named = inNameOrder(samples);
  return [...downTheHole(named.filter(hasDepths)), ...named.filter((sample) => !hasDepths(sample))];
}
