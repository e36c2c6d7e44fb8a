// Directions are stored from true north: true = grid + convergence = magnetic + declination.
import { convergenceDeg } from '@/coordinates/convergence';
import { ownZone } from '@/coordinates/grid';
import type { LatLon } from '@/coordinates/position';
import type { CoordinateSystem } from '@/coordinates/system';
import { declinationLabel, modelField } from '@/geology/project/declination';
import { wrapDirection } from '@/geology/structures/orientation';
import { numberText } from '@/util/typedNumber';

import { meaning } from '../../reading/meaning';
import type { Reading } from '../../reading/reading';
import type { Row } from '../../reading/row';
import { FileRefusal } from '../../refusal';
import type { FileColumn } from '../../sheet/sheet';
import { statedSystem } from '../../sheet/statedSystem';
import { says, wordsOf } from '../../sheet/words';
import { askZone } from './datumAndZone';
import { namesPlace } from './positionMeanings';

type North = 'true' | 'grid' | 'magnetic' | 'local';

/** The terms that may stand in the heading of a direction. */
export const FROM_A_NORTH = 'true grid magnetic local north';

function northNamed(text: string): North | undefined {
  const [named, { datum, grid }] = [{ words: wordsOf(text) }, statedSystem(text)];
  const said = (['local', 'magnetic', 'true', 'grid'] as const).find((north) => says(named, north));
  if (grid && grid !== 'UTM' && grid !== 'GK') return 'local';
  return said ?? (grid || datum ? 'grid' : undefined);
}

/** Of several azimuths, the one that needs the least converting is best. */
export const northDrawback = ({ heading }: FileColumn): number =>
  ({ true: -0.3, unstated: 0, grid: 0.2, magnetic: 0.5, local: 6 })[northNamed(heading) ?? 'unstated'];

export const ROW_NORTH = meaning(
  'north_reference',
  'North of the row',
  'north id, north type, azimuth id, azimuth type, azimuth datum, azimuth grid, north!, grid',
  {
    beside: 'id name type',
    // Beside coordinates, "Grid" is about those.
    confirm: (column, sheet) =>
      (says(column, 'north azimuth') || !namesPlace({ sheet })) &&
      !column.values.areNumbers &&
      column.values.firstFew.some(northNamed),
  },
);

/** As the file has it, before any turning. */
export function readDirection(row: Row, name: string): number | null {
  const directionDeg = row.number(name, -360, 720);
  if (directionDeg !== null && directionDeg < 0)
    row.reading.note(`${row.heading(name)} has negative values, which are wrapped: -10 becomes 350.`);
  return directionDeg;
}

/** Never assumed: the project's is of today, and an old survey's is not. */
function askDeclination(reading: Reading, place: LatLon): number {
  // The model needs the place, which an open question may leave unknown.
  if ([...reading.questions.values()].some(({ answer }) => answer === null)) return 0;
  const { declinationDeg } = reading.staging.project.settings;
  const offers = {
    'the model’s, today': Number(
      numberText(modelField(place, reading.staging.project.author.now()).declinationDeg, 1),
    ),
    'the project’s': declinationDeg,
  };
  const given = Number(reading.answers.declination ?? NaN);
  const options = Object.fromEntries([
    ...(Number.isNaN(given) ? [] : [[reading.answers.declination, declinationLabel(given)]]),
    ...Object.entries(offers).flatMap(([whose, value]) =>
      value === null ? [] : [[value, `${declinationLabel(value)}: ${whose}`]],
    ),
  ]);
  const answer = reading.ask('declination', 'What was the declination when these were measured?');
  reading.questions.get('declination')!.options = options;
  return Number(answer);
}

/** The grid that directions are from, where the row has no grid position to say so. */
function gridAt(reading: Reading, place: LatLon, text: string): CoordinateSystem {
  const { system } = reading.staging;
  const [stated, own] = [statedSystem(text).zone, ownZone(place, system)];
  const crs = system.crs === 'GK' ? 'GK' : 'UTM';
  if (!stated && !reading.answers['file-zone'] && (system.zone ?? own) === own) return system;
  // Outside the project's zone, either zone may be meant.
  return { ...system, crs, zone: askZone(reading, stated ?? null, `"${text}"`) };
}

/** `grid` is the one that the row's own position is on, if any. */
type ReadDirection = (row: Row, place: LatLon, grid?: CoordinateSystem | null) => number | null;

type TurnDeg = (place: LatLon, grid?: CoordinateSystem | null) => number;

/** Reads a column of directions, and turns them to true north. */
export function trueDirections(reading: Reading, name: string): ReadDirection {
  const turns = new Map<string, TurnDeg>();
  const convergences = new Map<LatLon, number>();

  function turnFor(row: Row, firstPlace: LatLon): TurnDeg {
    const [cell, heading] = [row.text('north_reference'), row.heading(name)];
    const inTitle = /(magnetic|grid|true) (north|azimuth|bearing)/i.exec(reading.sheet.title)?.[0] ?? '';
    const sources = [
      [cell, `the column "${row.heading('north_reference')}"`],
      [heading, `the heading "${heading}"`],
      [inTitle, 'the title'],
    ];
    const [text = '', source] = sources.find(([each]) => northNamed(each)) ?? [];
    const north = reading.ask('north', 'North of the directions', northNamed(text) ?? 'true', source);
    if (north === 'true') return () => 0;
    if (north === 'magnetic') {
      const declinationDeg = askDeclination(reading, firstPlace);
      return () => declinationDeg;
    }
    if (north === 'grid') {
      reading.note('Directions from grid north are turned to true north, by the convergence at their place.');
      return (place, grid) => {
        if (!convergences.has(place))
          convergences.set(place, convergenceDeg(place, grid ?? gridAt(reading, place, text)));
        return convergences.get(place)!;
      };
    }
    const fault = 'is a local grid, which the app does not read. Give directions from true north';
    if (text === cell) row.refuse('north_reference', fault);
    throw new FileRefusal(`The north of "${heading}" ${fault}.`);
  }

  return (row, place, grid) => {
    const directionDeg = readDirection(row, name);
    if (directionDeg === null) return null;
    const cell = row.text('north_reference');
    if (!turns.has(cell)) turns.set(cell, turnFor(row, place));
    return wrapDirection(directionDeg + turns.get(cell)!(place, grid));
  };
}
