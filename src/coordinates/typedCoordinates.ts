// Coordinates as the text of a form's fields. Degrees show 8 decimals and metres 3: about a millimetre each.
import { distanceLabel } from '@/util/distance';
import { FieldReader, type Messages } from '@/util/formRules';
import { numberText, parseTypedNumber } from '@/util/typedNumber';
import type { LengthUnit } from '@/util/units';

import { courseBetween } from './geodesic';
import { fromGrid, GridError, NO_HEMISPHERE, ownZone, toGrid, ZONE_PREFIX_M } from './grid';
import type { LatLon } from './position';
import {
  bandHemisphere,
  type CoordinateSystem,
  HEMISPHERE_LABELS,
  type Crs,
  type Hemisphere,
  systemLabel,
} from './system';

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

/** "51", or with its latitude band, as a GPS receiver shows it: "51J". */
function splitZone(text: string): { zone: number | null; band: Hemisphere | null } {
  const [, digits = text, letter = ''] = /^\s*(\d+)\s*([C-HJ-NP-X])\s*$/i.exec(text) ?? [];
  return { zone: parseTypedNumber(digits), band: bandHemisphere(letter) };
}

/** A band typed after the zone sets the hemisphere too. */
export function withZoneText(typed: TypedCoordinates, zone: string): TypedCoordinates {
  return { ...typed, zone, hemisphere: splitZone(zone).band ?? typed.hemisphere };
}

function readZone(typed: TypedCoordinates, read: FieldReader<TypedCoordinates>): number | null {
  const { zone, band } = splitZone(read.requiredText('zone', 'Type the zone'));
  if (!typed.hemisphere) read.fail('hemisphere', NO_HEMISPHERE);
  else if (band && band !== typed.hemisphere)
    read.fail('hemisphere', `Zone ${read.text('zone')} is ${HEMISPHERE_LABELS[band]}`);
  return zone;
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
  const easting = read.requiredNumber('easting', 'Type the easting');
  const northing = read.requiredNumber('northing', 'Type the northing');
  // A Gauss-Krüger easting that does not start with its zone is in the project's.
  const zone = typed.crs === 'UTM' ? readZone(typed, read) : easting < ZONE_PREFIX_M ? system.zone : null;
  try {
    return fromGrid({ easting, northing, zone, hemisphere: typed.hemisphere }, system);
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
  if (!typed || typed.crs === 'WGS84') return null;
  const system = systemAs(typed.crs, project);
  const zone = ownZone(place, system);
  if (typed.crs === 'UTM') {
    return zone === splitZone(typed.zone).zone
      ? null
      : `This lies in zone ${zone}. Check the easting if that is a surprise.`;
  }
  const typedZone = Math.floor(parseTypedNumber(typed.easting)! / ZONE_PREFIX_M) || system.zone;
  return zone === typedZone && zone === (system.zone ?? zone)
    ? null
    : `This lies in zone ${zone}. If that is a surprise, check the easting, and that X and Y are not swapped.`;
}

const FAR_FROM_LAST_M = 100_000;

/** A slip can also land inside a zone. `last` are the point and the hole that were logged before this one. */
export function distanceWarning(
  place: LatLon,
  last: readonly (LatLon & { name: string })[],
  unit: LengthUnit,
): string | null {
  const distancesM = last.map((site) => courseBetween(site, place).distanceM);
  if (last.length === 0 || Math.min(...distancesM) <= FAR_FROM_LAST_M) return null;
  return `This is ${distanceLabel(distancesM[0], unit)} from ${last[0].name}. Check the coordinates.`;
}
