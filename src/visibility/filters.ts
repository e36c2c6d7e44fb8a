// A record must pass every filter. What was not measured passes none that asks about it: an unlogged
// hole is not RQD 0, and a typed position has no accuracy.
import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';

import { courseBetween } from '@/coordinates/geodesic';
import type { LatLon } from '@/coordinates/position';
import { roundPct } from '@/geology/intervals/runs/recovery';
import { pointSearchText } from '@/geology/points/pointText';
import { parentIdOf } from '@/records/definitions';
import { type Hole, type RecordSource, recordWithId } from '@/records/register';
import { RADIANS_PER_DEGREE } from '@/util/arithmetic';
import { wordMatcher } from '@/util/search';
import { numberText } from '@/util/typedNumber';
import { fromMetres, type LengthUnit, wholeMm } from '@/util/units';

import { dayLabel, localDay, summaryOf } from './groups';
import type { FilterKey, Filters, Marker, MarkerKind } from './view';

/** Where and when the user is. */
export interface PlaceAndDay {
  /** With no fix the distance filter waits, and hides nothing. */
  here: LatLon | null;
  /** YYYY-MM-DD in the phone's time zone. */
  today: string;
}

interface Surroundings extends PlaceAndDay {
  source: RecordSource;
}

interface Filter<Setting> {
  holesOnly?: boolean;
  /** Its answer changes with this, though no record does. */
  follows?: keyof PlaceAndDay;
  testFor(setting: Setting, surroundings: Surroundings): (marker: Marker) => boolean;
  describe(setting: Setting, unit: LengthUnit): string;
}

interface Range<T> {
  min: T | null;
  max: T | null;
}

function inRange<T extends string | number>(value: T | null, { min, max }: Range<T>): boolean {
  return value !== null && (min === null || value >= min) && (max === null || value <= max);
}

function rangeText<T>({ min, max }: Range<T>, text: (end: T) => string): string {
  if (min === null) return `up to ${text(max as T)}`;
  if (max === null) return `from ${text(min)}`;
  return min === max ? text(min) : `${text(min)} to ${text(max)}`;
}

const shortLength = (lengthM: number, unit: LengthUnit): string =>
  `${numberText(fromMetres(lengthM, unit), 2)} ${unit}`;
const unlessNull = (value: number | null, round: (value: number) => number): number | null =>
  value === null ? null : round(value);

const MEAN_RADIUS_M = 6371000;
/** A sphere is never further out than 0.6 %. */
const SPHERE_MARGIN = 0.01;

/** Geodesic at the edge, where it matters. Elsewhere a sphere gives the same answer many times faster. */
function isWithin(here: LatLon, place: LatLon, limitM: number): boolean {
  const haversine =
    Math.sin(((place.lat - here.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(here.lat * RADIANS_PER_DEGREE) *
      Math.cos(place.lat * RADIANS_PER_DEGREE) *
      Math.sin(((place.lon - here.lon) * RADIANS_PER_DEGREE) / 2) ** 2;
  const roughM = 2 * MEAN_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
  const nearEdge = Math.abs(roughM - limitM) <= limitM * SPHERE_MARGIN;
  return (nearEdge ? courseBetween(here, place).distanceM : roughM) <= limitM;
}

/** The ids of the records that have a photo, their own or one of anything logged under them. */
function photographed(source: RecordSource): Set<string> {
  const ids = new Set<string>();
  const parentOf = (id: string): string | null => {
    const record = recordWithId(source, id);
    return record ? parentIdOf(record) : null;
  };
  for (const { type, ownerId } of source.all('media')) {
    if (type !== 'photo') continue;
    for (let id: string | null = ownerId; id !== null && !ids.has(id); id = parentOf(id)) ids.add(id);
  }
  return ids;
}

const FILTERS: { [Key in FilterKey]-?: Filter<Required<Filters>[Key]> } = {
  text: {
    testFor(text, { source }) {
      const matches = wordMatcher(text);
      const codes = source.all('code');
      return (marker) => matches(marker.kind === 'point' ? pointSearchText(marker, codes) : marker.name);
    },
    describe: (text) => `Text "${text}"`,
  },
  days: {
    testFor: (days) => (marker) => inRange(localDay(marker.createdAt), days),
    describe: (days) => `Logged ${rangeText(days, dayLabel)}`,
  },
  recentDays: {
    follows: 'today',
    testFor(count, { today }) {
      const days = { min: localDay(subDays(parseISO(today), count - 1).getTime()), max: today };
      return (marker) => inRange(localDay(marker.createdAt), days);
    },
    describe: (count) => (count === 1 ? 'Logged today' : `Logged in the last ${count} days`),
  },
  maxAccuracyM: {
    testFor: (max) => (marker) => inRange(marker.accuracyM, { min: null, max }),
    describe: (maxM, unit) => `GPS within ${shortLength(maxM, unit)}`,
  },
  hasStructures: {
    testFor:
      (wanted, { source }) =>
      (marker) =>
        source.childrenOf('structure', marker.id).length > 0 === wanted,
    describe: (wanted) => (wanted ? 'With structures' : 'Without structures'),
  },
  hasSamples: {
    testFor:
      (wanted, { source }) =>
      (marker) =>
        source.childrenOf('sample', marker.id).length > 0 === wanted,
    describe: (wanted) => (wanted ? 'With samples' : 'Without samples'),
  },
  hasPhotos: {
    testFor(wanted, { source }) {
      const ids = photographed(source);
      return (marker) => ids.has(marker.id) === wanted;
    },
    describe: (wanted) => (wanted ? 'With photos' : 'Without photos'),
  },
  withinM: {
    follows: 'here',
    testFor:
      (limitM, { here }) =>
      (marker) =>
        here === null || isWithin(here, marker, limitM),
    describe: (limitM, unit) => `Within ${shortLength(limitM, unit)} of me`,
  },
  totalDepthM: {
    holesOnly: true,
    testFor({ min, max }) {
      const rangeMm = { min: unlessNull(min, wholeMm), max: unlessNull(max, wholeMm) };
      return (hole) => inRange(unlessNull((hole as Hole).totalDepthM, wholeMm), rangeMm);
    },
    describe: (range, unit) => `Total depth ${rangeText(range, (depthM) => shortLength(depthM, unit))}`,
  },
  weightedRqdPct: {
    holesOnly: true,
    testFor:
      (range, { source }) =>
      (hole) =>
        inRange(unlessNull(summaryOf(hole as Hole, source).rqdPct, roundPct), range),
    describe: (range) => `Hole RQD ${rangeText(range, String)}`,
  },
  anyRunBelowPct: {
    holesOnly: true,
    testFor:
      (limitPct, { source }) =>
      (hole) =>
        (unlessNull(summaryOf(hole as Hole, source).lowestRqdPct, roundPct) ?? Infinity) < limitPct,
    describe: (limitPct) => `Any run below RQD ${limitPct}`,
  },
};

export const FILTER_KEYS = Object.keys(FILTERS) as FilterKey[];

function filterKeysFor(kind: MarkerKind): FilterKey[] {
  return FILTER_KEYS.filter((key) => kind === 'hole' || !FILTERS[key].holesOnly);
}

/** The filters that are set, paused or not. */
export function filtersInUse(kind: MarkerKind, filters: Filters): FilterKey[] {
  return filterKeysFor(kind).filter((key) => filters[key] !== undefined);
}

/** Whether moving between two standpoints leaves a filter's answer as it was. */
export function answersAlike(key: FilterKey, a: PlaceAndDay, b: PlaceAndDay): boolean {
  const { follows } = FILTERS[key];
  return !follows || a[follows] === b[follows];
}

export function filterTest(
  key: FilterKey,
  filters: Filters,
  surroundings: Surroundings,
): (marker: Marker) => boolean {
  return (FILTERS[key] as Filter<unknown>).testFor(filters[key], surroundings);
}

export function describeFilter(key: FilterKey, filters: Filters, unit: LengthUnit): string {
  return (FILTERS[key] as Filter<unknown>).describe(filters[key], unit);
}
