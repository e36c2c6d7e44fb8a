// The position columns that points and holes share. Latitude and longitude are WGS 84, and win over the grid.
import { fromGrid, GridError, toGrid } from '@/coordinates/grid';
import type { LatLon, Position } from '@/coordinates/position';
import { type CoordinateSystem, type Hemisphere, systemLabel } from '@/coordinates/system';
import type { Hole, Point } from '@/records/register';

import { type Cells, cellText, column } from '../columns';
import { importKey } from '../importing/staging';
import type { Row } from '../reading/row';
import { Refusal } from '../refusal';
import { type ExportSource, flagsCell, type ImportTable } from '../table';

export const POSITION_COLUMNS = [
  column('lat', 'degrees', 'lat latitude latwgs84 latitudewgs84'),
  column('lon', 'degrees', 'lon longitude long lng lonwgs84 longitudewgs84'),
  column('easting', 'grid', 'easting east utme utmeasting mgaeast xcollar collarx x e'),
  column('northing', 'grid', 'northing north utmn utmnorthing mganorth ycollar collary y n'),
  column('zone', 'text', 'zone utmzone mgazone gkzone gridzone'),
  column('hemisphere', 'text', 'hemisphere hemi'),
  column('elev_m', 'length', 'elev elevation rl collarrl groundlevel altitude alt zcollar collarz z'),
  column('accuracy_m', 'length', 'accuracy gpsaccuracy'),
  column('source', 'text', 'source positionsource'),
];

const POSITION_NEEDS = 'lat and lon, or easting and northing';

/** How a table of named places, points or holes, is recognised and matched with the project's own. */
export function siteRules(
  idColumn: string,
  noun: string,
): Pick<ImportTable<'point' | 'hole'>, 'needs' | 'fits' | 'key' | 'label' | 'compares'> {
  return {
    needs: `${noun} need ${idColumn}, with ${POSITION_NEEDS}`,
    fits: (has, unused) =>
      has(idColumn) &&
      ((has('lat') && has('lon')) || (has('easting') && has('northing'))) &&
      !unused.includes('sampleid'),
    key: ({ name }) => importKey(name),
    label: ({ name }) => name,
    // The place is compared in whichever columns it came.
    compares: (name, _site, has) => name !== idColumn && (name === 'lat' || name === 'lon' || has(name)),
  };
}

export function positionCells({ lat, lon, elevM, accuracyM, source }: Position): Cells {
  return { lat, lon, elev_m: elevM, accuracy_m: accuracyM, source };
}

/** From the degrees as they are exported, so that a table that is imported exports the same again. */
function gridCells({ lat, lon }: LatLon, system: CoordinateSystem): Cells {
  const place = { lat: Number(cellText(lat, 'degrees')), lon: Number(cellText(lon, 'degrees')) };
  return { ...toGrid(place, system) };
}

/** What an export adds to a point's or a hole's own cells. */
export function derivedCells(site: Point | Hole, { system, records }: ExportSource): Cells {
  return { ...gridCells(site, system), flags: flagsCell([], site.id, records) };
}

const HEMISPHERE = /^(n|s)(?:orth|outh)?(?:ern)?$/;

function hemisphereOf(word: string): Hemisphere | null {
  return (HEMISPHERE.exec(word)?.[1].toUpperCase() as Hemisphere | undefined) ?? null;
}

/** A zone may carry its hemisphere or its latitude band: "50 south", "50K". */
function readZone(
  row: Row,
  system: CoordinateSystem,
): { zone: number | null; hemisphere: Hemisphere | null } {
  const stated = hemisphereOf(row.word('hemisphere'));
  if (!stated && row.word('hemisphere')) row.refuse('hemisphere', 'must be N or S');
  if (!row.word('zone')) return { zone: null, hemisphere: stated };
  const [, digits, letters] =
    /^(\d+)(?:[.,]0*)?\s*([a-z]*)$/.exec(row.word('zone')) ?? row.refuse('zone', 'must be 1 to 60');
  const zone = Number(digits);
  if (stated || !letters) return { zone, hemisphere: stated };
  if (letters === 's' && system.hemisphere !== 'S') {
    row.refuse('zone', 'could mean south, or the northern band S. Add a hemisphere column with N or S');
  }
  const band = /^[c-x]$/.test(letters) ? (letters < 'n' ? 'S' : 'N') : null;
  return { zone, hemisphere: hemisphereOf(letters) ?? band ?? row.refuse('zone', 'must be 1 to 60') };
}

function readGrid(row: Row, project: CoordinateSystem): LatLon {
  const [easting, northing] = [row.requiredNumber('easting'), row.requiredNumber('northing')];
  if (Math.abs(easting) <= 180 && Math.abs(northing) <= 180) {
    throw new Refusal('The grid columns look like degrees. Name them lon and lat.');
  }
  const given = readZone(row, project);
  // A hemisphere marks UTM, and an easting that starts with its zone marks Gauss-Krüger.
  const prefixed = given.zone === Math.floor(easting / 1e6);
  const crs = !given.hemisphere && (project.crs === 'GK' || prefixed) ? 'GK' : 'UTM';
  if (crs === 'GK' && /^x/i.test(row.heading('easting'))) {
    throw new Refusal('In Gauss-Krüger, X may be the northing. Name the columns easting and northing.');
  }
  const fixed = crs === project.crs ? project : { zone: null, hemisphere: null };
  const zoneInEasting = crs === 'GK' && easting >= 1e6;
  const zone = given.zone ?? (zoneInEasting ? null : fixed.zone);
  const hemisphere = crs === 'GK' ? null : (given.hemisphere ?? fixed.hemisphere);
  const missing = zone === null && !zoneInEasting ? 'zone' : crs === 'UTM' && !hemisphere && 'hemisphere';
  if (missing) {
    throw new Refusal(`The row has no ${missing}, and the project fixes none. Add a ${missing} column.`);
  }
  if (zone !== given.zone || hemisphere !== given.hemisphere) {
    const label = systemLabel({ crs, zone, hemisphere });
    row.note(`Grid positions without a zone or hemisphere take the project's: ${label}.`);
  }
  try {
    return fromGrid({ easting, northing, zone, hemisphere }, { ...project, crs });
  } catch (error) {
    throw error instanceof GridError ? new Refusal(`${error.message}.`) : error;
  }
}

const SOUTH_OR_WEST = /[([]\s*(?:°|º|deg\w*)?\s*(?:s|south|w|west)\s*[)\]]/i;

/** Under "Latitude (S)", 30.75 and -30.75 both lie south. */
function readDegrees(row: Row, name: 'lat' | 'lon', most: number): number | null {
  const degrees = row.number(name, -most, most);
  return degrees && SOUTH_OR_WEST.test(row.heading(name)) ? -Math.abs(degrees) : degrees;
}

function readPlace(row: Row, system: CoordinateSystem): LatLon {
  const [lat, lon] = [readDegrees(row, 'lat', 90), readDegrees(row, 'lon', 180)];
  if (lat !== null && lon !== null) return { lat, lon };
  if (row.word('easting') || row.word('northing')) return readGrid(row, system);
  if (lat !== null || lon !== null) row.requiredNumber(lat === null ? 'lat' : 'lon');
  throw new Refusal(`The row has no position. Give ${POSITION_NEEDS}.`);
}

export function readPosition(row: Row, system: CoordinateSystem): Position {
  return {
    ...readPlace(row, system),
    elevM: row.number('elev_m'),
    accuracyM: row.number('accuracy_m', 0),
    source: /^(d?gps|gnss)\b/.test(row.word('source')) ? 'gps' : 'manual',
  };
}
