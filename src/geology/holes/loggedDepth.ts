// How deep a hole is logged, against its total depth.
import { type Hole, KINDS, type RecordSource } from '@/records/register';
import { isBelowTotalDepth } from '../intervals/intervals';

/** The fields of any kind of record. Those in a hole have an interval or a depth. */
interface InHole {
  holeId?: string | null;
  toM?: number | null;
  depthM?: number | null;
}

const bottomM = ({ toM, depthM }: InHole): number => toM ?? depthM ?? 0;

/** The depth of the deepest thing logged in a hole, of any kind. Zero where there is nothing. */
export function deepestRecordM(records: RecordSource, holeId: string): number {
  return KINDS.flatMap((kind) => records.childrenOf(kind, holeId)).reduce(
    (deepestM, record) => Math.max(deepestM, bottomM(record as InHole)),
    0,
  );
}

export interface HoleExtension {
  hole: Hole;
  /** The total depth as it is, and as it would be. */
  fromM: number;
  toM: number;
}

/** What it takes to make room for a record that lies below its hole's total depth. Null for any other. */
export function extensionFor(record: InHole, records: RecordSource): HoleExtension | null {
  const hole = records.get('hole', record.holeId);
  return hole && isBelowTotalDepth(bottomM(record), hole.totalDepthM)
    ? { hole, fromM: hole.totalDepthM!, toM: bottomM(record) }
    : null;
}
