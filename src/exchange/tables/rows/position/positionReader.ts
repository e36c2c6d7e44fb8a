// A row's position. Latitude and longitude win over the grid.
import { fromGrid, fromPulkovo, GridError, ZONE_PREFIX_M } from '@/coordinates/grid';
import { type LatLon, lonNear, type Position } from '@/coordinates/position';
import { type CoordinateSystem, systemLabel } from '@/coordinates/system';

import type { Reading } from '../../reading/reading';
import { byText, type Row } from '../../reading/row';
import { FileRefusal, Refusal } from '../../refusal';
import { says } from '../../sheet/words';
import { datumOf, gridOf, statementsFor, SYSTEM_COLUMNS, zonedSystem } from './datumAndZone';
import { hasSevenDigits, isUtmEasting } from './positionMeanings';

/** A degree beyond UTM's latitudes, and a zone's width outside a zone. */
const UTM_REACH_DEG = { south: -81, north: 85, fromMeridian: 9 };
/** Stands in while a question is open, when nothing is imported. */
const NOWHERE = { lat: 0, lon: 0 };
/** 30°45'10.5"S, S 30 45.2 or 30.75 S */
const SEXAGESIMAL =
  /^([nsew-]?)\s*(\d+(?:[.,]\d+)?)(?:[°º\s:]+(\d+(?:[.,]\d+)?)(?:['′’\s:]+(\d+(?:[.,]\d+)?))?)?[°º'′’"″”\s]*([nsew]?)$/i;

/** Surveyors in many countries call the northing X. */
function settleAxes(reading: Reading, crs: 'UTM' | 'GK', zone: number | null): void {
  const [x, y] = [reading.columns.easting!, reading.columns.northing!];
  if (x.by !== 'heading' || says(x, 'east')) return;
  if (crs === 'UTM' && !(hasSevenDigits(x) && isUtmEasting(y))) return;
  const [xFits, yFits] = [x, y].map(({ values }) =>
    [0, zone].includes(Math.floor(values.median / ZONE_PREFIX_M)),
  );
  const proposed = crs === 'UTM' || xFits === yFits ? null : xFits ? 'easting' : 'northing';
  const caution =
    crs === 'UTM' ? ' It is too large for a UTM easting. A local or national grid is not read.' : '';
  const text = `Is "${x.heading}" the easting or the northing?${caution}`;
  if ((reading.ask('x-axis', text, proposed, 'the values') ?? 'northing') === 'easting') return;
  reading.use(x, y.meaning, x.by, x.unit);
  reading.use(y, x.meaning, y.by, y.unit);
}

function checkIsUtm({ columns }: Reading): void {
  const [easting, northing] = [columns.easting!, columns.northing!];
  const [east, north] = [easting.values.median, northing.values.median];
  const names = `"${easting.heading}" and "${northing.heading}"`;
  if (Math.abs(east) <= 180 && Math.abs(north) <= 180)
    throw new FileRefusal(
      `${names} look like degrees, or a local grid, and are not UTM coordinates. If they are degrees, say that they are lon and lat.`,
    );
  const inMetres = !easting.unit || easting.unit === 'm';
  // A zone may be stretched over its neighbour, but a small northing beside such an easting is no UTM.
  if (inMetres && (north > 1.1e7 || Math.abs(east - 5e5) > (north >= 1e6 ? 1e6 : 3.5e5))) {
    const swapped =
      hasSevenDigits(easting) && isUtmEasting(northing) ? ' Check that the easting is not the northing.' : '';
    throw new FileRefusal(
      `${names} are not UTM coordinates of this or any zone: they lie around ${Math.round(east)}, ${Math.round(north)}.${swapped} A local or national grid is not read: convert it first.`,
    );
  }
}

export class PositionReader {
  /** The grid of the latest row, if its position came from one. */
  grid: CoordinateSystem | null = null;
  private readonly grids = new Map<string, CoordinateSystem | null>();
  private readonly datums = new Map<string, string>();
  private readonly signs: Record<'lat' | 'lon', boolean>;
  private readonly sourceOf = byText('source', (row): Position['source'] =>
    /^(d?gps|gnss)\b/.test(row.word('source')) ? 'gps' : 'manual',
  );

  constructor(private readonly reading: Reading) {
    const { lat, lon } = reading.columns;
    // Under "Latitude (S)", 30.75 and -30.75 both lie south.
    this.signs = {
      lat: says(lat, 'south') && !says(lat, 'north'),
      lon: says(lon, 'west') && !says(lon, 'east'),
    };
  }

  read(row: Row): Position {
    // The sums of a few latitudes and longitudes are a place too.
    if (/^(grand )?totals?:?$/i.test(row.text('point_id') || row.text('hole_id')))
      throw new Refusal('This is a row of totals. Remove it.');
    const { lat, lon } = this.place(row);
    return {
      lat,
      lon,
      elevM: row.number('elev_m'),
      accuracyM: row.number('accuracy_m', 0),
      source: this.sourceOf(row),
    };
  }

  private place(row: Row): LatLon {
    const [lat, lon] = [this.degrees(row, 'lat', 90), this.degrees(row, 'lon', 180)];
    this.grid = null;
    // Databases write 0, 0 for a position that is not known.
    const unknown = lat === 0 && lon === 0 && !this.reading.isOwnExport;
    if (lat !== null && lon !== null && !unknown) return this.onWgs84(row, { lat, lon });
    if (row.number('easting') || row.number('northing')) return this.fromGrid(row);
    if (!unknown && (lat !== null || lon !== null)) row.requiredNumber(lat === null ? 'lat' : 'lon');
    throw new Refusal('The row has no position. Give lat and lon, or easting and northing.');
  }

  private degrees(row: Row, name: 'lat' | 'lon', most: number): number | null {
    const text = row.text(name);
    const [, before, whole, minutes, seconds, after] = (Number.isNaN(+text) && SEXAGESIMAL.exec(text)) || [];
    if (!minutes && !after && !/\w/.test(before ?? '')) {
      const degrees = row.number(name, -most, most);
      return degrees && this.signs[name] ? -Math.abs(degrees) : degrees;
    }
    const parts = [whole, minutes, seconds].map((part = '0') => Number(part.replace(',', '.')));
    const [size, side] = [parts[0] + parts[1] / 60 + parts[2] / 3600, before + after];
    if (parts[1] >= 60 || parts[2] > 60 || size > most || (name === 'lat' ? /[ew]/i : /[ns]/i).test(side))
      row.refuse(name, `is not a ${name === 'lat' ? 'latitude' : 'longitude'}`);
    return /[sw-]/i.test(side) || (!side && this.signs[name]) ? -size : size;
  }

  private onWgs84(row: Row, place: LatLon): LatLon {
    const key = row.text('crs') + row.text('datum');
    if (!this.datums.has(key))
      this.datums.set(key, datumOf(this.reading, statementsFor(row, ['lat', 'lon']), 'wgs84'));
    return this.datums.get(key) === 'pulkovo' ? fromPulkovo(place, this.reading.staging.system) : place;
  }

  private systemOf(row: Row): CoordinateSystem | null {
    const { reading, grids } = this;
    const key = SYSTEM_COLUMNS.map((name) => row.text(name)).join();
    if (grids.has(key)) return grids.get(key)!;
    const statements = statementsFor(row, ['easting', 'northing']);
    const crs = gridOf(reading, statements);
    if (grids.size === 0)
      settleAxes(reading, crs, statements.find(({ zone }) => zone)?.zone ?? reading.staging.system.zone);
    if (crs === 'UTM') checkIsUtm(reading);
    return grids.set(key, zonedSystem(reading, statements, crs)).get(key)!;
  }

  private fromGrid(row: Row): LatLon {
    for (const name of ['easting', 'northing']) row.requiredNumber(name);
    const system = (this.grid = this.systemOf(row));
    if (!system) return NOWHERE;
    const [easting, northing] = [this.coordinate(row, 'easting', 1e5), this.coordinate(row, 'northing', 1e6)];
    let place: LatLon;
    try {
      place = fromGrid({ easting, northing, zone: system.zone, hemisphere: system.hemisphere }, system);
    } catch (error) {
      throw error instanceof GridError ? new Refusal(`${error.message}.`) : error;
    }
    const [meridian, { south, north, fromMeridian }] = [system.zone! * 6 - 183, UTM_REACH_DEG];
    const inReach =
      place.lat >= south &&
      place.lat <= north &&
      Math.abs(lonNear(place.lon, meridian) - meridian) <= fromMeridian;
    if (system.crs === 'GK' || inReach) return place;
    throw new Refusal(
      `This is no position in ${systemLabel(system)}: it would lie at ${place.lat.toFixed(1)}, ${place.lon.toFixed(1)}. Check its digits.`,
    );
  }

  /** A lost digit can still be a place, so it shows only beside the other rows. */
  private coordinate(row: Row, name: string, usualM: number): number {
    const [value, { values, unit }] = [row.requiredNumber(name), this.reading.columns[name]!];
    const inOneZone = (): boolean =>
      SYSTEM_COLUMNS.every((each) => new Set(this.reading.columns[each]?.values.texts).size < 2);
    const lostDigit = (!unit || unit === 'm') && values.median >= usualM && value < values.median / 8;
    return lostDigit && inOneZone()
      ? row.refuse(
          name,
          'is a digit shorter than in the other rows. Check it, and that the two are not swapped',
        )
      : value;
  }
}
