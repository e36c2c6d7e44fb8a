import { collarLabel } from '@/geology/holeGeometry';
import { summariseHole } from '@/geology/holeSummary';
import { codesLine } from '@/geology/pointText';
import type { LiveRecords } from '@/geology/records';
import { rqdLabel } from '@/geology/recovery';
import type { LengthUnit } from '@/geology/units';
import type { Marker } from '@/visibility/view';

/** A point's codes, or a hole's RQD and course. */
export function markerLine(records: LiveRecords, marker: Marker, unit: LengthUnit): string {
  if (marker.kind === 'point') return codesLine(marker, records.all('code')) || 'No codes yet';
  const { runCount, rqdPct } = summariseHole(records.childrenOf('run', marker.id), marker);
  return [runCount === 0 ? 'No runs yet' : rqdLabel(rqdPct), collarLabel(marker, unit)]
    .filter(Boolean)
    .join('\n');
}
