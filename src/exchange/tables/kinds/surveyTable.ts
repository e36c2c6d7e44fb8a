// Every station of every hole, the collar's included. Offsets are from the collar, along true east and north.
import { convergenceDeg } from '@/coordinates/convergence';
import { type Drilling, type HolePath, pathOf } from '@/geology/holes/holePath';
import { byDepth } from '@/geology/holes/survey/surveyFlags';
import { wrapDirection } from '@/geology/structures/orientation';
import { distinctName } from '@/geology/twins';
import type { Hole, RecordSource } from '@/records/register';

import { type Cells, column } from '../columns';
import { type ExportSource, type ExportTable, flagsCellsIn } from '../table';

type Aim = Pick<Drilling, 'azimuthDeg' | 'dipDeg'> & { depthM: number };

export function stationCells({ depthM, azimuthDeg, dipDeg }: Aim): Cells {
  return { depth_m: depthM, azimuth: azimuthDeg, dip: dipDeg };
}

/** The direction at 0 m, or as much of it as the collar has. */
export function collarStation({ azimuthDeg, dipDeg }: Drilling, path: HolePath): Aim {
  return path.stations[0] ?? { depthM: 0, azimuthDeg, dipDeg };
}

const lacksCollarStation = (hole: Hole, records: RecordSource): boolean =>
  records.childrenOf('surveyStation', hole.id).every(({ depthM }) => depthM !== 0);

function rowsOf(hole: Hole, { records, system }: ExportSource): Cells[] {
  const [name, path] = [distinctName(hole, records), pathOf(hole, records)];
  const convergence = convergenceDeg(hole, system);
  const flagsOf = flagsCellsIn('surveyStation', hole, records);
  const row = (station: Aim, flags: string): Cells => {
    const place = path.at(station.depthM);
    return {
      hole_id: name,
      ...stationCells(station),
      azimuth_grid: station.azimuthDeg === null ? null : wrapDirection(station.azimuthDeg - convergence),
      east_m: place?.eastM ?? null,
      north_m: place?.northM ?? null,
      up_m: place?.upM ?? null,
      flags,
    };
  };
  return [
    ...(lacksCollarStation(hole, records) ? [row(collarStation(hole, path), '')] : []),
    ...byDepth(records.childrenOf('surveyStation', hole.id)).map((station) => row(station, flagsOf(station))),
  ];
}

export const surveyTable: ExportTable = {
  name: 'survey',
  title: 'Survey',
  kind: 'surveyStation',
  columns: [
    column('hole_id', 'text'),
    column('depth_m', 'length'),
    column('azimuth', 'angle'),
    column('dip', 'angle'),
    column('azimuth_grid', 'angle'),
    column('east_m', 'length'),
    column('north_m', 'length'),
    column('up_m', 'length'),
    column('flags', 'text'),
  ],
  rowRecords: (records) => [
    ...records.all('hole').filter((hole) => lacksCollarStation(hole, records)),
    ...records.all('surveyStation'),
  ],
  batches: (source) => source.sites('hole').map((hole) => () => rowsOf(hole, source)),
};
