// A record must pass every filter. What was not measured passes none that asks about it: an unlogged
// hole is not RQD 0, and a typed position has no accuracy.
import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';

import { courseBetween } from '@/coordinates/geodesic';
import type { LatLon } from '@/coordinates/position';
import { roundPct } from '@/geology/intervals/runs/recovery';
import type { Hole } from '@/records/register';
import { RADIANS_PER_DEGREE } from '@/util/arithmetic';
import { numberText } from '@/util/typedNumber';
import { fromMetres, type LengthUnit, toMetres, wholeMm } from '@/util/units';

import { dayLabel, localDay } from './logs/days';
import type { MarkerLog, Reach, RunFigures, Work } from './logs/markerLog';
import { TextSearch } from './logs/textSearch';
import type { Choices, FilterKey, Filters, MarkerKind } from './view';

/** Where and when the user is. */
export interface PlaceAndDay {
  /** With no fix the distance filter waits, and hides nothing. */
  here: LatLon | null;
  /** YYYY-MM-DD in the phone's time zone. */
  today: string;
}

type Surroundings = PlaceAndDay & Reach;

interface Filter<Setting> {
  holesOnly?: boolean;
  /** It looks only at the depth window, and the chosen rock. */
  followsWindow?: boolean;
  /** Its answer changes with this, though no record does. */
  follows?: keyof PlaceAndDay;
  testFor(setting: Setting, surroundings: Surroundings): (log: MarkerLog) => boolean;
  describe(setting: Setting, unit: LengthUnit): string;
  /** For a filter on when work was done. */
  workTestFor?(setting: Setting, placeAndDay: PlaceAndDay): (work: Work) => boolean;
  /** For a filter on single runs: which pass, and what to call them. */
  runTestFor?(setting: Setting): (run: RunFigures) => boolean;
  runLabel?(setting: Setting, unit: LengthUnit): string;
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

const FLOAT_NOISE = 1e-5;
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

/** With some of what `count` counts, or with none. */
function presence(noun: string, count: (log: MarkerLog, reach: Reach) => number): Filter<boolean> {
  return {
    testFor: (wanted, reach) => (log) => count(log, reach) > 0 === wanted,
    describe: (wanted) => `${wanted ? 'With' : 'Without'} ${noun}`,
  };
}

function onDays<Setting>(
  daysOf: (setting: Setting, today: string) => Range<string>,
): Pick<Filter<Setting>, 'testFor' | 'workTestFor'> {
  const workTestFor = (setting: Setting, { today }: PlaceAndDay): ((work: Work) => boolean) => {
    const days = daysOf(setting, today);
    return ({ day }) => inRange(day, days);
  };
  return {
    workTestFor,
    testFor(setting, surroundings) {
      const passes = workTestFor(setting, surroundings);
      return (log) => log.work(surroundings).some(passes);
    },
  };
}

function anyRun(
  runTestFor: (limit: number) => (run: RunFigures) => boolean,
): Pick<Filter<number>, 'holesOnly' | 'followsWindow' | 'testFor' | 'runTestFor'> {
  return {
    holesOnly: true,
    followsWindow: true,
    runTestFor,
    testFor(limit, reach) {
      const passes = runTestFor(limit);
      return (log) => log.runs(reach).some(passes);
    },
  };
}

/** A frequency per metre is a length's inverse, so it converts the other way. */
const shortFrequency = (perM: number, unit: LengthUnit): string =>
  `${numberText(toMetres(perM, unit), 2)} fractures per ${unit}`;

/** "between 100 and 300 m", "below 100 m" */
export function depthWindowText({ min, max }: Range<number>, unit: LengthUnit): string {
  if (min === null) return `above ${shortLength(max as number, unit)}`;
  if (max === null) return `below ${shortLength(min, unit)}`;
  if (min === max) return `at ${shortLength(min, unit)}`;
  return `between ${numberText(fromMetres(min, unit), 2)} and ${shortLength(max, unit)}`;
}

const FILTERS: { [Key in FilterKey]-?: Filter<Required<Filters>[Key]> } = {
  depthWindowM: {
    holesOnly: true,
    testFor:
      ({ min }) =>
      (log) =>
        log.reaches(min ?? 0),
    describe: (range, unit) => `Drilled ${depthWindowText(range, unit)}`,
  },
  // It narrows what the others look at, and hides nothing by itself.
  inChosenRock: { holesOnly: true, testFor: () => () => true, describe: () => 'In the chosen rock' },
  text: {
    followsWindow: true,
    testFor(text, reach) {
      const search = new TextSearch(text, reach);
      return (log) => search.finds(log);
    },
    describe: (text) => `Text "${text}"`,
  },
  days: {
    ...onDays((days: Range<string>) => days),
    describe: (days) => `Logged ${rangeText(days, dayLabel)}`,
  },
  recentDays: {
    follows: 'today',
    ...onDays((count: number, today) => ({
      min: localDay(subDays(parseISO(today), count - 1).getTime()),
      max: today,
    })),
    describe: (count) => (count === 1 ? 'Logged today' : `Logged in the last ${count} days`),
  },
  maxAccuracyM: {
    testFor:
      (max) =>
      ({ marker }) =>
        inRange(marker.accuracyM, { min: null, max }),
    describe: (maxM, unit) => `GPS within ${shortLength(maxM, unit)}`,
  },
  hasStructures: {
    ...presence('structures', (log, reach) => log.structures(reach).length),
    followsWindow: true,
  },
  hasSamples: { ...presence('samples', (log, reach) => log.samples(reach).length), followsWindow: true },
  hasPhotos: presence('photos', (log) => log.photoCount),
  withinM: {
    follows: 'here',
    testFor:
      (limitM, { here }) =>
      ({ marker }) =>
        here === null || isWithin(here, marker, limitM),
    describe: (limitM, unit) => `Within ${shortLength(limitM, unit)} of me`,
  },
  totalDepthM: {
    holesOnly: true,
    testFor({ min, max }) {
      const rangeMm = { min: unlessNull(min, wholeMm), max: unlessNull(max, wholeMm) };
      return ({ marker }) => inRange(unlessNull((marker as Hole).totalDepthM, wholeMm), rangeMm);
    },
    describe: (range, unit) => `Total depth ${rangeText(range, (depthM) => shortLength(depthM, unit))}`,
  },
  weightedRqdPct: {
    holesOnly: true,
    followsWindow: true,
    testFor: (range, reach) => (log) => inRange(unlessNull(log.rqdPct(reach), roundPct), range),
    describe: (range) => `Hole RQD ${rangeText(range, String)}`,
  },
  anyRunBelowPct: {
    ...anyRun(
      (limitPct) =>
        ({ shownRqdPct }) =>
          shownRqdPct !== null && shownRqdPct < limitPct,
    ),
    describe: (limitPct) => `Needs a run with RQD under ${limitPct}`,
    runLabel: (limitPct) => `RQD under ${limitPct}`,
  },
  anyRunAbovePerM: {
    ...anyRun(
      (limitPerM) =>
        ({ fracturesPerM }) =>
          fracturesPerM !== null && fracturesPerM > limitPerM + FLOAT_NOISE,
    ),
    describe: (limitPerM, unit) => `Needs a run with over ${shortFrequency(limitPerM, unit)}`,
    runLabel: (limitPerM, unit) => `Over ${shortFrequency(limitPerM, unit)}`,
  },
};

export const FILTER_KEYS = Object.keys(FILTERS) as FilterKey[];

/** One filter, whatever its setting. */
export function filterOf(key: FilterKey): Filter<unknown> {
  return FILTERS[key] as Filter<unknown>;
}

/** The filters that are set, and not paused. */
export function appliedFilters(kind: MarkerKind, { filters, filtersPaused }: Choices): FilterKey[] {
  if (filtersPaused) return [];
  return FILTER_KEYS.filter(
    (key) => filters[key] !== undefined && (kind === 'hole' || !FILTERS[key].holesOnly),
  );
}

/** The part of the place and day that a filter's answer depends on, if any. */
export function followedBy(key: FilterKey, placeAndDay: PlaceAndDay): unknown {
  const { follows } = FILTERS[key];
  return follows && placeAndDay[follows];
}
