// Points. A row with a plane or a line gives a structure too, and a point may then stand on several rows.
import { courseBetween } from '@/coordinates/geodesic';
import { DEFAULT_POINT_STYLE_ID } from '@/records/kinds/markerStyle';
import type { PointFields } from '@/records/kinds/point';
import { nextName, steppedName } from '@/util/names';

import { importKey } from '../importing/staging';
import { pointCells, pointsTable } from '../kinds/pointsTable';
import type { ImportTable, RecordReader } from '../reading/importTable';
import { meaning } from '../reading/meaning';
import type { Reading } from '../reading/reading';
import type { Row } from '../reading/row';
import { says } from '../sheet/words';
import { CodeReader, ROCK_CODE_MEANINGS } from './codeColumns';
import { DESCRIPTION, NAMING, NOTES } from './commonMeanings';
import { guessOne, holdsNames } from './guesses';
import { comparesPlace, guessPlace, hasPlace, POSITION_MEANINGS } from './position/positionMeanings';
import { PositionReader } from './position/positionReader';
import { hasPlaneOrLine, STRUCTURE_MEANINGS } from './structureMeanings';
import { structureReader, structureRows } from './structureRows';

/** Each reading at an outcrop may have its own GPS fix. */
const SAME_OUTCROP_M = 25;
const PLACE = ['lat', 'lon', 'easting', 'northing'];

const hasAngles = (row: Row): boolean =>
  ['dip', 'dip_dir', 'strike', 'trend', 'plunge'].some((name) => row.word(name));
const sameOutcrop = (a: PointFields, b: PointFields): boolean =>
  a === b || courseBetween(a, b).distanceM <= SAME_OUTCROP_M;

const POINT_ID = meaning(
  'point_id',
  'Point ID',
  'point id, point!, site!, name!, id!, sample!, locality!, id, code!, number!',
  {
    beside: `${NAMING} field`,
    // One locality or code may cover many points, and only some have a sample.
    confirm: ({ words, values }) =>
      (values.areDistinct && values.texts.length === values.byRow.length) ||
      /^(name|id)$|point|site/.test([...words.terms, ...words.unknown].join()),
  },
);

const STRUCTURE_NOTES = { ...NOTES, label: 'Notes on the structure', drawback: () => 10 };

interface PointOnRows {
  point: PointFields;
  lines: number[];
}

/** `pointOfLine` is filled for the structures of the same rows. */
function pointReader(reading: Reading, pointOfLine: Map<number, string> | null): RecordReader<'point'> {
  const [positions, codes, named] = [
    new PositionReader(reading),
    new CodeReader(reading),
    reading.has('point_id'),
  ];
  const rockCodesOf = codes.rockCodes();
  // A point with no name is known by its place, to about a decimetre.
  const key = ({ name, lat, lon }: PointFields): string =>
    named ? importKey(name) : `${lat.toFixed(6)} ${lon.toFixed(6)}`;
  const [firstRows, byFirstLine] = [new Map<string, PointOnRows>(), new Map<number, PointOnRows>()];

  const readPoint = (row: Row): PointFields => ({
    name: named ? row.requiredText('point_id') : '',
    ...positions.read(row),
    ...rockCodesOf(row),
    description: row.text('description') || (pointOfLine && !hasAngles(row) ? row.text('notes') : ''),
    styleId: DEFAULT_POINT_STYLE_ID,
  });

  function readFirstOfRows(row: Row): PointFields | null {
    const placeless = !PLACE.some((name) => row.word(name)) && firstRows.get(importKey(row.text('point_id')));
    const point = placeless ? placeless.point : readPoint(row);
    const first = firstRows.get(key(point));
    if (first && sameOutcrop(first.point, point)) {
      reading.note('A point that stands on several rows is as its first row has it.');
      first.lines.push(row.line);
      return null;
    }
    byFirstLine.set(row.line, { point, lines: [row.line] });
    if (!first) firstRows.set(key(point), byFirstLine.get(row.line)!);
    return point;
  }

  return {
    kind: 'point',
    read: pointOfLine ? readFirstOfRows : readPoint,
    key,
    keyRepeats: () => !named && !pointOfLine,
    matched(line, id) {
      const [rows, held] = [byFirstLine.get(line), reading.staging.get('point', id)];
      if (rows && sameOutcrop(rows.point, held ?? rows.point))
        for (const each of rows.lines) pointOfLine?.set(each, id);
    },
    label: (point) => point.name || `The point at ${key(point)}`,
    cells: pointCells,
    columns: pointsTable.columns,
    compares: comparesPlace(reading),
    finish(added) {
      if (!named && added.length > 0) giveNames(reading, added);
      return codes.finish(added);
    },
  };
}

function giveNames(reading: Reading, points: readonly PointFields[]): void {
  const { staging } = reading;
  const used = [...staging.project.everLogged('point'), ...staging.all('point').map(({ fields }) => fields)];
  let name = nextName(
    used.map((point) => point.name),
    { prefix: 'P', initials: staging.options.initials },
  );
  reading.note(`The file names no points, so they take the next IDs, from ${name}.`);
  for (const point of points) [point.name, name] = [name, steppedName(name, [])!];
}

function readers(reading: Reading): RecordReader[] {
  if (!hasPlaneOrLine(reading)) return [pointReader(reading, null)];
  const pointOfLine = new Map<number, string>();
  const structures = structureReader(reading, (row) => {
    const pointId = pointOfLine.get(row.line);
    return pointId && hasAngles(row) ? { pointId, holeId: null } : null;
  });
  return [pointReader(reading, pointOfLine), structures];
}

function guess(reading: Reading): void {
  guessOne(reading, POINT_ID, holdsNames);
  guessPlace(reading);
  const { description, notes, point_id: names } = reading.columns;
  if (!hasPlaneOrLine(reading)) {
    for (const column of reading.used)
      if (column.by !== 'user' && [STRUCTURE_NOTES, ...STRUCTURE_MEANINGS].includes(column.meaning))
        reading.drop(column);
  } else if (
    description?.by === 'heading' &&
    !notes &&
    names &&
    new Set(names.values.texts).size < names.values.texts.length
  ) {
    // Where a point has several rows, each row's remark is about its own structure.
    reading.use(description, STRUCTURE_NOTES, 'heading');
  }
}

export const pointRows: ImportTable = {
  exported: pointsTable,
  alsoGives: structureRows,
  fileTerms: 'point',
  meanings: [
    POINT_ID,
    ...POSITION_MEANINGS,
    ...ROCK_CODE_MEANINGS,
    DESCRIPTION,
    ...STRUCTURE_MEANINGS,
    STRUCTURE_NOTES,
  ],
  needs: 'lat and lon, or easting and northing',
  guess,
  isComplete: hasPlace,
  isLikely: ({ unused }) => !unused.some((column) => says(column, 'hole')),
  readers,
};
