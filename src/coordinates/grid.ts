// WGS 84 to and from the two grids, in 2D and in metres.
// Zones are plain 6-degree strips, and a boundary belongs to the zone east of it.
// UTM counts zones from 180° W. Gauss-Krüger counts them from Greenwich by the Pulkovo 1942 longitude,
// and writes the zone in front of the easting.
import proj4, { type Converter } from 'proj4';

import type { LatLon } from './position';
import type { CoordinateSystem, DatumShift, Hemisphere } from './system';

interface Grid {
  easting: number;
  northing: number;
  zone: number;
  /** Null for Gauss-Krüger. */
  hemisphere: Hemisphere | null;
}

/** A grid position as typed or imported. A Gauss-Krüger easting carries its zone, so it needs no other. */
type GridEntry = Omit<Grid, 'zone'> & { zone: number | null };

/** Grid values that cannot be a place. The message says what to do. */
export class GridError extends Error {
  constructor(
    readonly field: keyof Grid,
    message: string,
  ) {
    super(message);
  }
}

export const NO_HEMISPHERE = 'Choose north or south';

const FALSE_EASTING_M = 500_000;
export const ZONE_PREFIX_M = 1_000_000;
const SOUTH_FALSE_NORTHING_M = 10_000_000;
/** Equator to pole on each grid, rounded up. */
const POLE_M = { UTM: 9_997_965, GK: 10_002_138 };
/** How far a UTM zone may be stretched from its central meridian, or a southern one over the equator. */
const UTM_REACH_M = 1_000_000;

// Parsing a definition costs far more than converting a point.
const converters = new Map<string, Converter>();

function converterTo(definition: string): Converter {
  const converter = converters.get(definition) ?? proj4('WGS84', definition);
  converters.set(definition, converter);
  return converter;
}

/** PROJ takes position-vector rotations, whose signs are opposite to the coordinate-frame ones. */
function pulkovoDatum({ dxM, dyM, dzM, rxArcsec, ryArcsec, rzArcsec, scalePpm }: DatumShift): string {
  return `+ellps=krass +towgs84=${[dxM, dyM, dzM, -rxArcsec, -ryArcsec, -rzArcsec, scalePpm].join()}`;
}

function zoneConverter(zone: number, hemisphere: Hemisphere | null, system: CoordinateSystem): Converter {
  if (system.crs !== 'GK') {
    return converterTo(`+proj=utm +zone=${zone}${hemisphere === 'S' ? ' +south' : ''} +datum=WGS84`);
  }
  const origin = `+lat_0=0 +lon_0=${zone * 6 - 3} +x_0=${zone * ZONE_PREFIX_M + FALSE_EASTING_M} +y_0=0`;
  return converterTo(`+proj=tmerc ${origin} +k=1 ${pulkovoDatum(system.pulkovoShift)}`);
}

const pulkovoDegrees = ({ pulkovoShift }: CoordinateSystem): Converter =>
  converterTo(`+proj=longlat ${pulkovoDatum(pulkovoShift)}`);

/** The WGS 84 position of a latitude and longitude on Pulkovo 1942. */
export function fromPulkovo(place: LatLon, system: CoordinateSystem): LatLon {
  const [lon, lat] = pulkovoDegrees(system).inverse([place.lon, place.lat]);
  return { lat, lon };
}

/** The zone that a position lies in, whatever zone the system fixes. */
export function ownZone({ lat, lon }: LatLon, system: CoordinateSystem): number {
  if (system.crs !== 'GK') return ((Math.floor(lon / 6) + 30) % 60) + 1;
  const [pulkovoLon] = pulkovoDegrees(system).forward([lon, lat]);
  return ((Math.floor(pulkovoLon / 6) + 60) % 60) + 1;
}

function project(place: LatLon, zone: number, hemisphere: Hemisphere | null, system: CoordinateSystem): Grid {
  const [easting, northing] = zoneConverter(zone, hemisphere, system).forward([place.lon, place.lat]);
  return { easting, northing, zone, hemisphere };
}

/** Which value, if any, lies off the part of the Earth that the grid's zone can describe. */
function offGrid({ easting, northing, zone, hemisphere }: Grid): 'easting' | 'northing' | null {
  const eastingFits = hemisphere
    ? Math.abs(easting - FALSE_EASTING_M) <= UTM_REACH_M
    : Math.floor(easting / ZONE_PREFIX_M) === zone;
  if (!eastingFits) return 'easting';
  const fromEquatorM = northing - (hemisphere === 'S' ? SOUTH_FALSE_NORTHING_M : 0);
  if (hemisphere === 'S' && fromEquatorM > UTM_REACH_M) return 'northing';
  return Math.abs(fromEquatorM) <= POLE_M[hemisphere ? 'UTM' : 'GK'] ? null : 'northing';
}

/**
 * A position on the system's grid; a WGS 84 system gives UTM. A position too far from a fixed zone to be
 * written in it takes its own zone, so always show the zone that comes back.
 */
export function toGrid(place: LatLon, system: CoordinateSystem): Grid {
  const ownHemisphere = system.crs === 'GK' ? null : place.lat < 0 ? 'S' : 'N';
  if (system.crs !== 'WGS84' && system.zone !== null) {
    const fixed = project(place, system.zone, ownHemisphere && (system.hemisphere ?? ownHemisphere), system);
    if (!offGrid(fixed)) return fixed;
  }
  return project(place, ownZone(place, system), ownHemisphere, system);
}

function isZone(zone: number | null): zone is number {
  return zone !== null && Number.isInteger(zone) && zone >= 1 && zone <= 60;
}

function utmGrid({ easting, northing, zone, hemisphere }: GridEntry): Grid {
  if (!isZone(zone)) throw new GridError('zone', 'Give a zone from 1 to 60');
  if (!hemisphere) throw new GridError('hemisphere', NO_HEMISPHERE);
  return { easting, northing, zone, hemisphere };
}

function gaussKrugerGrid({ easting, northing, zone }: GridEntry): Grid {
  const prefix = Math.floor(easting / ZONE_PREFIX_M);
  if (prefix === 0 && isZone(zone)) {
    return { easting: easting + zone * ZONE_PREFIX_M, northing, zone, hemisphere: null };
  }
  if (!isZone(prefix)) {
    throw new GridError('easting', 'Start the easting with its zone: 7413305 is in zone 7');
  }
  if (zone !== null && zone !== prefix) {
    throw new GridError('zone', `The easting starts with zone ${prefix}, not ${zone}. Correct one of them`);
  }
  return { easting, northing, zone: prefix, hemisphere: null };
}

const OFF_GRID = {
  easting: 'The easting is far outside the zone. Check its digits, and that it is not the northing',
  northing: 'The northing is far outside the zone. Check its digits',
};

/** The place at a grid position, in the entry's own zone. Throws a GridError if there is none. */
export function fromGrid(entry: GridEntry, system: CoordinateSystem): LatLon {
  const grid = system.crs === 'GK' ? gaussKrugerGrid(entry) : utmGrid(entry);
  const field = offGrid(grid);
  if (field) throw new GridError(field, OFF_GRID[field]);

  const { easting, northing } = grid;
  const converter = zoneConverter(grid.zone, grid.hemisphere, system);
  // A datum shift without heights is not its own inverse. Aiming off by the miss makes typed values read back.
  const [backEasting, backNorthing] = converter.forward(converter.inverse([easting, northing]));
  const [lon, lat] = converter.inverse([2 * easting - backEasting, 2 * northing - backNorthing]);
  // proj4 lets a longitude overshoot the antimeridian by a rounding error.
  return { lat, lon: Math.max(-180, Math.min(180, lon)) };
}
