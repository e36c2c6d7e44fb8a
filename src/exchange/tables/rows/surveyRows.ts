import { surveyFlags } from '@/geology/holes/survey/surveyFlags';
import type { SurveyStationFields } from '@/records/kinds/surveyStation';
import { lengthLabel, wholeMm } from '@/util/units';

import { sameCell } from '../columns';
import { collarStation, stationCells, surveyTable } from '../kinds/surveyTable';
import type { ImportTable, RecordReader } from '../reading/importTable';
import { ROW_UNITS } from '../reading/lengthUnits';
import { meaning } from '../reading/meaning';
import type { Reading } from '../reading/reading';
import { says } from '../sheet/words';
import { HOLE_ID } from './commonMeanings';
import { followPrefix, guessOne, risesDownHoles } from './guesses';
import { dipReader, DIRECTION_MEANINGS } from './holeDirection';
import { flagCounter, isDownHoles, parentReader } from './inHoles';
import { trueDirections } from './position/north';

/** A direction that holds from one depth to another is a station at the first. */
const DEPTH = meaning('depth_m', 'Depth', 'depth, distance!, from!, length!, to!', {
  unit: 'm',
  beside: 'survey point hole depth total',
});

function stationReader(reading: Reading): RecordReader<'surveyStation'> {
  const { staging } = reading;
  const holeName = ({ holeId }: SurveyStationFields): string => staging.get('hole', holeId)!.name;
  const [holeOf, azimuthOf] = [parentReader(reading, 'hole'), trueDirections(reading, 'azimuth')];
  const dips = dipReader(reading, holeName);

  /** An export gives every hole a row at 0 m, from its collar if no station is there. */
  function repeatsCollar({ holeId, depthM, azimuthDeg, dipDeg }: SurveyStationFields): boolean {
    if (depthM !== 0) return false;
    const collar = collarStation(staging.get('hole', holeId)!, staging.surveyedHole(holeId)!.path);
    return sameCell(azimuthDeg, collar.azimuthDeg, 'angle') && sameCell(dipDeg, collar.dipDeg, 'angle');
  }

  return {
    kind: 'surveyStation',
    read(row) {
      const holeId = holeOf(row);
      const station = {
        holeId,
        depthM: reading.has('depth_m') ? row.requiredNumber('depth_m') : 0,
        azimuthDeg: azimuthOf(row, staging.get('hole', holeId)!),
        dipDeg: dips.read(row)!,
      };
      if (station.dipDeg === null && !repeatsCollar(station)) row.requiredNumber('dip');
      return station;
    },
    settle: dips.settle,
    key: ({ holeId, depthM }) => `${holeId} ${wholeMm(depthM)}`,
    isImplied: repeatsCollar,
    label: (station) => `${holeName(station)} at ${lengthLabel(station.depthM, 'm')}`,
    cells: stationCells,
    columns: surveyTable.columns,
    finish: flagCounter(reading, 'surveyStation', (all, hole) => {
      const flags = surveyFlags(all, hole!, 'm');
      return (station) => flags.get(station)?.some(({ faulty }) => faulty);
    }),
  };
}

export const surveyRows: ImportTable = {
  exported: surveyTable,
  fileTerms: 'survey',
  meanings: [HOLE_ID, DEPTH, ...DIRECTION_MEANINGS, ROW_UNITS],
  needs: 'hole_id, depth_m, azimuth and dip',
  guess(reading) {
    guessOne(reading, DEPTH, risesDownHoles);
    followPrefix(reading, 'azimuth', DIRECTION_MEANINGS);
  },
  // Vertical holes need no azimuth, and one direction for each hole needs no depth.
  isComplete: ({ has, columns }) =>
    has('hole_id') &&
    has('dip') &&
    (has('azimuth') || Math.abs(columns.dip!.values.median) === 90) &&
    (has('depth_m') || (says(columns.hole_id, 'hole') && columns.hole_id!.values.areDistinct)),
  isLikely: isDownHoles,
  readers: (reading) => [stationReader(reading)],
};
