// The checks on a hole's survey stations. A form refuses a faulty station; one that arrived by import or
// merge is kept, and shows the same flags. Azimuth is from true north, and dip is negative downward.
import { firstIndexWhere } from '@/util/bisect';
import { addTo } from '@/util/groupBy';
import { numberText } from '@/util/typedNumber';
import { lengthLabel, type LengthUnit } from '@/util/units';
import { belowTotalDepthMessage, isBelowTotalDepth, isDeeper } from '../../intervals/intervals';
import { type Drilling, hasDirection, type Station, turnDeg } from '../holePath';

export interface StationFlag {
  /** The value to look at. A fast turn has none, since any of the three may be the slip. */
  field: 'depth' | 'azimuth' | 'dip' | null;
  message: string;
  /** False for a likely slip, which only warns. */
  faulty: boolean;
}

const MOST_TURN_DEG = 10;
const TURN_LENGTH_M = 30;

export function byDepth<T extends { depthM: number }>(stations: readonly T[]): T[] {
  return [...stations].sort((a, b) => a.depthM - b.depthM);
}

function faultsAlone(
  { depthM, azimuthDeg, dipDeg }: Station,
  hole: Drilling,
  unit: LengthUnit,
): StationFlag[] {
  const faults: StationFlag[] = [];
  const report = (field: StationFlag['field'], message: string): void =>
    void faults.push({ field, message, faulty: true });
  if (depthM < 0) report('depth', 'Depth must be 0 or more');
  if (isBelowTotalDepth(depthM, hole.totalDepthM))
    report('depth', belowTotalDepthMessage(hole.totalDepthM!, unit));
  if (Math.abs(dipDeg) > 90) report('dip', 'Dip must be 0 to 90');
  if (azimuthDeg === null && Math.abs(dipDeg) < 90)
    report('azimuth', 'Needs an azimuth, unless it is vertical');
  if (azimuthDeg !== null && (azimuthDeg < 0 || azimuthDeg > 360))
    report('azimuth', 'Azimuth must be 0 to 360');
  return faults;
}

/** Up to 10 degrees is usual in any 30 m or less, and pro rata over a longer stretch. */
function turnsTooFast(above: Station, station: Station): boolean {
  const mostDeg = MOST_TURN_DEG * Math.max(1, (station.depthM - above.depthM) / TURN_LENGTH_M);
  return Math.round(turnDeg(above, station) * 10) / 10 > mostDeg;
}

/** The flags of one hole's stations. A sound one has no entry; a turn belongs to the station under it. */
export function surveyFlags<T extends Station>(
  stations: readonly T[],
  hole: Drilling,
  unit: LengthUnit,
): Map<T, StationFlag[]> {
  const flags = new Map<T, StationFlag[]>();
  const sorted = byDepth(stations);
  const collar = { depthM: 0, azimuthDeg: hole.azimuthDeg, dipDeg: hole.dipDeg };
  const passed: Station[] = hasDirection(collar) ? [collar as Station] : [];

  sorted.forEach((station, place) => {
    for (const fault of faultsAlone(station, hole, unit)) addTo(flags, station, fault);
    const [before, after] = [sorted[place - 1], sorted[place + 1]];
    if (
      (before && !isDeeper(station.depthM, before.depthM)) ||
      (after && !isDeeper(after.depthM, station.depthM))
    )
      addTo(flags, station, { field: 'depth', message: 'Another station has this depth', faulty: true });
    if (station.depthM < 0 || !hasDirection(station)) return;

    // Close stations can each turn a little, so the farthest within 30 m is compared too.
    const farthest = firstIndexWhere(
      passed,
      ({ depthM }) => !isDeeper(station.depthM - depthM, TURN_LENGTH_M),
    );
    const above = [passed.at(-1), passed.at(farthest)].find((each) => each && turnsTooFast(each, station));
    if (above) {
      const from = above === collar ? 'the collar' : `the station at ${lengthLabel(above.depthM, unit)}`;
      const message = `Turns ${numberText(turnDeg(above, station), 1)}° from ${from}`;
      addTo(flags, station, { field: null, message, faulty: false });
    }
    // A station at 0 m replaces the collar.
    if (station.depthM === 0) passed.length = 0;
    passed.push(station);
  });
  return flags;
}
