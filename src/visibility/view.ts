// A view says what this device draws. It is never part of a record, and so never an edit.
import { z } from 'zod';

import type { Hole, Point } from '@/records/register';

import { upgradedChoices } from './upgradeView';

export const MARKER_KINDS = ['point', 'hole'] as const;
export type MarkerKind = (typeof MARKER_KINDS)[number];
export type Marker = Point | Hole;

export const MARKER_KIND_LABELS: Record<MarkerKind, string> = { point: 'Points', hole: 'Drillholes' };

/** Both ends are included. Null leaves that end open. */
const rangeOf = <T extends z.ZodType>(
  end: T,
): z.ZodObject<{ min: z.ZodNullable<T>; max: z.ZodNullable<T> }> =>
  z.object({ min: end.nullable(), max: end.nullable() });

/** An absent filter is off. */
const filtersSchema = z
  .object({
    text: z.string(),
    /** Days logged, as YYYY-MM-DD in the phone's time zone. */
    days: rangeOf(z.string()),
    /** Today and the days before it, so that a saved view still means "today" tomorrow. */
    recentDays: z.number(),
    maxAccuracyM: z.number(),
    /** True wants the records with some, false those with none. */
    hasStructures: z.boolean(),
    hasSamples: z.boolean(),
    hasPhotos: z.boolean(),
    withinM: z.number(),
    totalDepthM: rangeOf(z.number()),
    weightedRqdPct: rangeOf(z.number()),
    anyRunBelowPct: z.number(),
    anyRunAbovePerM: z.number(),
    /** The part of each hole that its groups and other filters look at. */
    depthWindowM: rangeOf(z.number()),
    /** Narrows that part to the domains that the groups of rock codes and strength choose. */
    inChosenRock: z.literal(true),
  })
  .partial();
export type Filters = z.infer<typeof filtersSchema>;
export type FilterKey = keyof Filters;

export const LABEL_CHOICES = {
  point: ['off', 'id', 'lithology'],
  hole: ['off', 'id', 'depth', 'rqd'],
} as const;

export const TRACE_COLORINGS = ['style', 'lithology', 'rqdClass'] as const;

const drawingSchema = z.object({
  label: z.enum([...LABEL_CHOICES.point, ...LABEL_CHOICES.hole]),
  /** Strike-and-dip symbols on points; traces in plan on holes. */
  orientation: z.boolean(),
  /** Hidden records drawn faintly. They still cannot be tapped. */
  ghosts: z.boolean(),
  /** The key of the group that colours the markers. Null leaves that to their styles. */
  colorBy: z.string().nullable().default(null),
  /** Holes only. */
  traceColorBy: z.enum(TRACE_COLORINGS).default('style'),
});
export type Drawing = z.infer<typeof drawingSchema>;

/**
 * `except`, `without`: the values are off, so one that turns up later is on. They hide a record that has no
 * others, or one that has any of them.
 * `any`, `all`: only the values are on, and a record needs one of them, or every one.
 */
const groupChoiceSchema = z.object({
  mode: z.enum(['except', 'without', 'any', 'all']),
  values: z.array(z.string()),
});
export type GroupChoice = z.infer<typeof groupChoiceSchema>;

/** What decides whether each record of one kind is shown. */
const choicesSchema = z.object({
  on: z.boolean(),
  /** By the group's key. An absent group hides nothing. */
  groups: z.record(z.string(), groupChoiceSchema),
  filters: filtersSchema,
  filtersPaused: z.boolean(),
  hiddenIds: z.array(z.string()),
  /** Shown whatever the switch, the groups and the filters say. */
  pinnedIds: z.array(z.string()),
  /** From format 1: days, devices, text and styles go by the marker's own stored fields alone. */
  ownFieldsOnly: z.literal(true).optional(),
});
export type Choices = z.infer<typeof choicesSchema>;

const viewSchema = z.object({
  choices: z.record(z.enum(MARKER_KINDS), z.preprocess(upgradedChoices, choicesSchema)),
  drawing: z.record(z.enum(MARKER_KINDS), drawingSchema),
});
export type View = z.infer<typeof viewSchema>;

const savedViewSchema = z.object({ id: z.string(), name: z.string(), view: viewSchema });
export type SavedView = z.infer<typeof savedViewSchema>;

export const NOTHING_HIDDEN: Choices = {
  on: true,
  groups: {},
  filters: {},
  filtersPaused: false,
  hiddenIds: [],
  pinnedIds: [],
};

const FIRST_DRAWING: Drawing = {
  label: 'id',
  orientation: true,
  ghosts: false,
  colorBy: null,
  traceColorBy: 'style',
};

const FIRST_VIEW: View = {
  choices: { point: NOTHING_HIDDEN, hole: NOTHING_HIDDEN },
  drawing: { point: FIRST_DRAWING, hole: FIRST_DRAWING },
};

/** Each part falls back on its own: a damaged view shows everything, and keeps the sound saved ones. */
export const visibilitySchema = z.object({
  view: viewSchema.catch(FIRST_VIEW),
  savedViews: z
    .array(savedViewSchema.nullable().catch(null))
    .transform((views) => views.filter((view) => view !== null))
    .catch([]),
  /** The saved view that `view` was last set from. It may have moved since. */
  savedViewId: z.string().nullable().catch(null),
});
export type Visibility = z.infer<typeof visibilitySchema>;

export const FIRST_VISIBILITY: Visibility = { view: FIRST_VIEW, savedViews: [], savedViewId: null };
