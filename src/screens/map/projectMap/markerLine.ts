import { collarLabel } from '@/geology/holes/holeGeometry';
import { summariseHole } from '@/geology/holes/holeSummary';
import { rqdLabel } from '@/geology/intervals/runs/recovery';
import { codesLine } from '@/geology/points/pointText';
import type { LiveRecords } from '@/records/register';
import type { LengthUnit } from '@/util/units';
import type { Marker } from '@/visibility/view';

/** A point's codes, or a hole's RQD and course. */
export function markerLine(records: LiveRecords, marker: Marker, unit: LengthUnit): string {
  if (marker.kind === 'point') return codesLine(marker, records.all('code')) || 'No codes yet';
  const { runCount, rqdPct } = summariseHole(records.childrenOf('run', marker.id), marker);
  return [runCount === 0 ? 'No runs yet' : rqdLabel(rqdPct), collarLabel(marker, unit)]
    .filter(Boolean)
    .join('\n');
}
