// A position as one value of an editor's form. It keeps the exact position until coordinates are typed over
// it, and does not know which system is on show, so that looking at another system can change nothing.
import sameContent from 'fast-deep-equal';

import { FieldReader, type Messages } from '@/util/formRules';
import { numberText } from '@/util/typedNumber';
import { fromMetres, type LengthUnit } from '@/util/units';

import type { Fix } from './fix';
import type { LatLon, Position } from './position';
import type { CoordinateSystem } from './system';
import { coordinatesText, readCoordinates, systemAs, type TypedCoordinates } from './typedCoordinates';

/** Plain JSON, since drafts store it. */
export interface PositionValues {
  /** The stored or captured position. */
  exact: Position | null;
  /** Overrides `exact`. */
  typed: TypedCoordinates | null;
  /** In the user's length unit. */
  elevation: string;
  /** `exact` is a fix that the form took by itself. */
  automatic: boolean;
  /** The fix that `exact` came from, if it was taken in this form. */
  fix?: Fix;
  /** Where the phone was as the form was begun, by a fix that was too weak or too old to keep. */
  begunAt?: Fix;
  /** The automatic fix came long after, and nothing shows that the phone had stayed put. */
  late?: boolean;
}

type PositionMessages = Messages<TypedCoordinates & { elevation: string }>;

interface PositionReading {
  /** Null while the coordinates are blank or unreadable. */
  position: Position | null;
  errors: PositionMessages;
}

/** The position of a new record: nowhere yet, which is not 0, 0. */
export const BLANK_POSITION: Position = {
  lat: NaN,
  lon: NaN,
  elevM: null,
  accuracyM: null,
  source: 'manual',
};

/** From below the deepest mines and sea floor to above the highest summit. */
const MAX_ELEVATION: Record<LengthUnit, number> = { m: 12_000, ft: 40_000 };

function elevationText(elevM: number | null, unit: LengthUnit): string {
  return numberText(elevM === null ? null : fromMetres(elevM, unit), unit === 'm' ? 3 : 2);
}

export function positionToValues(position: Position | null, unit: LengthUnit): PositionValues {
  const { lat, lon, elevM, accuracyM, source } = position ?? BLANK_POSITION;
  return {
    exact: Number.isFinite(lat) ? { lat, lon, elevM, accuracyM, source } : null,
    typed: null,
    elevation: elevationText(elevM, unit),
    automatic: false,
  };
}

/** A position chosen by hand, such as a place on the map. */
export function manualPosition({ lat, lon }: LatLon): Position {
  return { ...BLANK_POSITION, lat, lon };
}

/** Typed here or stored before, and not just read from the GPS. */
export function hasOwnElevation(
  { exact, elevation, fix, automatic }: PositionValues,
  unit: LengthUnit,
): boolean {
  if (elevation.trim() === '') return false;
  return !(fix || automatic) || elevation !== elevationText(exact?.elevM ?? null, unit);
}

/** Takes a GPS fix. An elevation that was typed or stored is kept: it is likely to be better than the phone's. */
export function withFix(
  values: PositionValues,
  fix: Fix,
  unit: LengthUnit,
  automatic = false,
): PositionValues {
  const elevM = fix.elevM === null ? null : Math.round(fix.elevM * 10) / 10;
  return {
    exact: { lat: fix.lat, lon: fix.lon, elevM, accuracyM: fix.accuracyM, source: 'gps' },
    typed: null,
    elevation: hasOwnElevation(values, unit) ? values.elevation : elevationText(elevM, unit),
    automatic,
    fix,
  };
}

/** Takes typed coordinates. Typing the old ones back undoes the edit. */
export function withTyped(
  values: PositionValues,
  typed: TypedCoordinates,
  system: CoordinateSystem,
  unit: LengthUnit,
): PositionValues {
  const unchanged = sameContent(typed, coordinatesText(values.exact, systemAs(typed.crs, system)));
  // The height of where the phone happened to be says nothing about a place that is typed in.
  const dropElevation = values.automatic && !unchanged && !hasOwnElevation(values, unit);
  return { ...values, typed: unchanged ? null : typed, elevation: dropElevation ? '' : values.elevation };
}

/** What the values mean, with an error for each field that cannot be read. */
export function readPosition(
  values: PositionValues,
  system: CoordinateSystem,
  unit: LengthUnit,
): PositionReading {
  const read = new FieldReader(values, unit);
  const elevM = read.lengthM('elevation', {
    min: -MAX_ELEVATION[unit],
    max: MAX_ELEVATION[unit],
    mayBeThousands: true,
  });
  if (!values.typed) return { position: values.exact && { ...values.exact, elevM }, errors: read.errors };
  const { place, errors } = readCoordinates(values.typed, system);
  return { position: place && { ...manualPosition(place), elevM }, errors: { ...errors, ...read.errors } };
}

/** For an editor's `parse`: reads its `position` value, and reports the first problem on that key. */
export function parsePosition<V extends { position: PositionValues }>(
  values: PositionValues,
  read: FieldReader<V>,
  system: CoordinateSystem,
): Position {
  const { position, errors } = readPosition(values, system, read.unit);
  const [problem] = Object.values(errors);
  if (!position && !values.typed) read.fail('position', 'Take a GPS fix, or type the coordinates');
  else if (problem) read.fail('position', problem);
  return position ?? BLANK_POSITION;
}
