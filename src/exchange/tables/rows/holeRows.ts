import type { HoleFields } from '@/records/kinds/hole';
import { DEFAULT_HOLE_STYLE_ID } from '@/records/kinds/markerStyle';

import { importKey } from '../importing/staging';
import { holeCells, holesTable } from '../kinds/holesTable';
import type { ImportTable, RecordReader } from '../reading/importTable';
import { ROW_UNITS } from '../reading/lengthUnits';
import { meaning } from '../reading/meaning';
import type { Reading } from '../reading/reading';
import type { Row } from '../reading/row';
import { says } from '../sheet/words';
import { HOLE_ID } from './commonMeanings';
import { guessOne, holdsNames } from './guesses';
import { dipReader, DIRECTION_MEANINGS } from './holeDirection';
import { trueDirections } from './position/north';
import { comparesPlace, guessPlace, hasPlace, POSITION_MEANINGS } from './position/positionMeanings';
import { PositionReader } from './position/positionReader';
import { namesStructures } from './structureMeanings';

function readCoreLine(row: Row): HoleFields['coreLine'] {
  const word = row.word('core_line');
  if (/^(top|toh|t$)/.test(word)) return 'top';
  return /^(bottom|boh|b$|$)/.test(word) ? 'bottom' : row.refuse('core_line', 'must be bottom or top');
}

/** Outcrops have a dip and an azimuth too, and soil samples a depth, so neither alone makes a hole. */
function describesDrilling({ columns, sheet }: Reading, namedSo: boolean): boolean {
  const { azimuth, dip, total_depth_m: depth } = columns;
  if (says(depth, 'total final end hole eoh planned')) return true;
  if (sheet.columns.some((column) => says(column, 'strike') || namesStructures(column))) return false;
  if (namedSo) return true;
  const aimed = says(azimuth, 'azimuth');
  if (depth) return aimed || !!dip;
  const ofOutcrops =
    says(columns.hole_id, 'site') || sheet.columns.some((column) => says(column, 'lithology geology rock'));
  return aimed && !!dip && (dip.values.median < 0 || !ofOutcrops);
}

/** A desurveyed log has a position on each row, but not its collar's. */
function movesDownHoles({ columns: { hole_id: names, elev_m: elevations, easting, lat } }: Reading): boolean {
  const [holeCount, ...counts] = [names, elevations, easting, lat].map(
    (column) => new Set(column?.values.texts).size,
  );
  return holeCount > 0 && Math.max(...counts) > 2 * holeCount;
}

function holeReader(reading: Reading): RecordReader<'hole'> {
  const [positions, azimuthOf] = [new PositionReader(reading), trueDirections(reading, 'azimuth')];
  const dips = dipReader<HoleFields>(reading, ({ name }) => name);
  return {
    kind: 'hole',
    read(row) {
      const [name, position] = [row.requiredText('hole_id'), positions.read(row)];
      return {
        name,
        ...position,
        azimuthDeg: azimuthOf(row, position, positions.grid),
        dipDeg: dips.read(row),
        // Databases write 0 for a depth that is not known.
        totalDepthM: row.number('total_depth_m', 0) || null,
        coreLine: readCoreLine(row),
        styleId: DEFAULT_HOLE_STYLE_ID,
      };
    },
    settle: dips.settle,
    key: ({ name }) => importKey(name),
    label: ({ name }) => name,
    cells: holeCells,
    columns: holesTable.columns,
    compares: comparesPlace(reading),
  };
}

export const holeRows: ImportTable = {
  exported: holesTable,
  fileTerms: 'collar hole',
  meanings: [
    HOLE_ID,
    ...POSITION_MEANINGS,
    ...DIRECTION_MEANINGS,
    meaning(
      'total_depth_m',
      'Total depth',
      'total depth, final depth, end depth, eoh, end hole, total length, depth!, length!, longitud!',
      {
        unit: 'm',
        beside: 'hole collar depth total final end planned',
        drawback: (column) => (says(column, 'planned') ? 8 : 0),
      },
    ),
    meaning('core_line', 'Orientation line', 'core line, orientation line'),
    ROW_UNITS,
  ],
  needs: 'hole_id, with lat and lon, or easting and northing',
  guess(reading) {
    guessOne(reading, HOLE_ID, holdsNames);
    guessPlace(reading);
  },
  isComplete: (reading) => reading.has('hole_id') && hasPlace(reading),
  isLikely: (reading, namedSo) =>
    !movesDownHoles(reading) &&
    (reading.used.some((column) => says(column, 'hole collar')) || describesDrilling(reading, namedSo)),
  readers: (reading) => [holeReader(reading)],
};
