// Coordinates as the text of a form's fields. Degrees show 8 decimals and metres 3: about a millimetre each.
import { FieldReader, type Messages } from '@/util/formRules';
import { numberText, parseTypedNumber } from '@/util/typedNumber';

import { fromGrid, GridError, NO_HEMISPHERE, ownZone, toGrid } from './grid';
import type { LatLon } from './position';
import { type CoordinateSystem, type Crs, type Hemisphere, systemLabel } from './system';

/** Each system uses its own few of these fields, and leaves the rest blank. */
export interface TypedCoordinates {
  crs: Crs;
  lat: string;
  lon: string;
  easting: string;
  northing: string;
  zone: string;
  hemisphere: Hemisphere | null;
}

interface CoordinatesReading {
  place: LatLon | null;
  errors: Messages<TypedCoordinates>;
}

/** A project's settings, seen in another system. A zone that it fixes holds for its own grid only. */
export function systemAs(crs: Crs, project: CoordinateSystem): CoordinateSystem {
  return crs === project.crs ? project : { ...project, crs, zone: null, hemisphere: null };
}

export function coordinatesText(place: LatLon | null, system: CoordinateSystem): TypedCoordinates {
  const { crs } = system;
  const blank = { crs, lat: '', lon: '', easting: '', northing: '', zone: '', hemisphere: null };
  if (crs === 'WGS84') {
    return place ? { ...blank, lat: degreesText(place.lat), lon: degreesText(place.lon) } : blank;
  }
  const { easting, northing, zone, hemisphere } = place
    ? toGrid(place, system)
    : { ...system, easting: null, northing: null };
  const metres = { ...blank, easting: numberText(easting), northing: numberText(northing) };
  return crs === 'UTM' ? { ...metres, zone: numberText(zone), hemisphere } : metres;
}

/** Not numberText, which would write a value within centimetres of the equator as 1e-7. */
function degreesText(degrees: number): string {
  return degrees.toFixed(8).replace(/\.?0+$/, '');
}

function readPlace(
  typed: TypedCoordinates,
  system: CoordinateSystem,
  read: FieldReader<TypedCoordinates>,
): LatLon | null {
  if (typed.crs === 'WGS84') {
    return {
      lat: read.requiredNumber('lat', 'Type the latitude', { min: -90, max: 90 }),
      lon: read.requiredNumber('lon', 'Type the longitude', { min: -180, max: 180 }),
    };
  }
  const entry = {
    easting: read.requiredNumber('easting', 'Type the easting'),
    northing: read.requiredNumber('northing', 'Type the northing'),
    zone: typed.crs === 'UTM' ? read.requiredNumber('zone', 'Type the zone') : null,
    hemisphere: typed.hemisphere,
  };
  if (typed.crs === 'UTM' && !typed.hemisphere) read.fail('hemisphere', NO_HEMISPHERE);
  try {
    return fromGrid(entry, system);
  } catch (error) {
    if (!(error instanceof GridError)) throw error;
    read.fail(error.field, error.message);
    return null;
  }
}

export function readCoordinates(typed: TypedCoordinates, project: CoordinateSystem): CoordinatesReading {
  const read = new FieldReader(typed, 'm');
  const place = readPlace(typed, systemAs(typed.crs, project), read);
  return { place: Object.keys(read.errors).length === 0 ? place : null, errors: read.errors };
}

/** A project on the equator has ground on both sides of it. */
const ACROSS_EQUATOR_DEG = 1;

function isFarOutside(place: LatLon, project: CoordinateSystem): boolean {
  if (project.crs === 'WGS84' || project.zone === null) return false;
  const acrossDeg =
    project.crs === 'UTM' && project.hemisphere ? place.lat * (project.hemisphere === 'S' ? 1 : -1) : 0;
  return acrossDeg > ACROSS_EQUATOR_DEG || toGrid(place, project).zone !== project.zone;
}

/** A place outside its zone can be meant, but is more often a lost digit or minus sign. */
export function zoneWarning(
  place: LatLon,
  typed: TypedCoordinates | null,
  project: CoordinateSystem,
): string | null {
  if (isFarOutside(place, project)) {
    return `This is far outside the project's ${systemLabel(project)}. Check the coordinates.`;
  }
  if (typed?.crs !== 'UTM') return null;
  const zone = ownZone(place, systemAs('UTM', project));
  return zone === parseTypedNumber(typed.zone)
    ? null
    : `This lies in zone ${zone}. Check the easting if that is a surprise.`;
}
