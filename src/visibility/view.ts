// A view says what this device draws. It stores what is hidden, so that new codes and merged
// records show by default. It is never part of a record, and so never an edit.
import { z } from 'zod';

import type { Hole, Point } from '@/records/register';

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
  })
  .partial();
export type Filters = z.infer<typeof filtersSchema>;
export type FilterKey = keyof Filters;

export const LABEL_CHOICES = {
  point: ['off', 'id', 'lithology'],
  hole: ['off', 'id', 'depth', 'rqd'],
} as const;

const drawingSchema = z.object({
  label: z.enum([...LABEL_CHOICES.point, ...LABEL_CHOICES.hole]),
  /** Strike-and-dip symbols on points; traces in plan on holes. */
  orientation: z.boolean(),
  /** Hidden records drawn faintly. They still cannot be tapped. */
  ghosts: z.boolean(),
});
export type Drawing = z.infer<typeof drawingSchema>;

/** What decides whether each record of one kind is shown. */
const choicesSchema = z.object({
  on: z.boolean(),
  /** By group, the values that are off. */
  hiddenValues: z.record(z.string(), z.array(z.string())),
  filters: filtersSchema,
  filtersPaused: z.boolean(),
  hiddenIds: z.array(z.string()),
  /** Shown whatever the switch, the groups and the filters say. */
  pinnedIds: z.array(z.string()),
});
export type Choices = z.infer<typeof choicesSchema>;

const viewSchema = z.object({
  choices: z.record(z.enum(MARKER_KINDS), choicesSchema),
  drawing: z.record(z.enum(MARKER_KINDS), drawingSchema),
});
export type View = z.infer<typeof viewSchema>;

const savedViewSchema = z.object({ id: z.string(), name: z.string(), view: viewSchema });
export type SavedView = z.infer<typeof savedViewSchema>;

export const NOTHING_HIDDEN: Choices = {
  on: true,
  hiddenValues: {},
  filters: {},
  filtersPaused: false,
  hiddenIds: [],
  pinnedIds: [],
};

const FIRST_VIEW: View = {
  choices: { point: NOTHING_HIDDEN, hole: NOTHING_HIDDEN },
  drawing: {
    point: { label: 'id', orientation: true, ghosts: false },
    hole: { label: 'id', orientation: true, ghosts: false },
  },
};

/** Each part falls back on its own: a damaged view shows everything, and keeps the saved ones. */
export const visibilitySchema = z.object({
  view: viewSchema.catch(FIRST_VIEW),
  savedViews: z.array(savedViewSchema).catch([]),
  /** The saved view that `view` was last set from. It may have moved since. */
  savedViewId: z.string().nullable().catch(null),
});
export type Visibility = z.infer<typeof visibilitySchema>;

export const FIRST_VISIBILITY: Visibility = { view: FIRST_VIEW, savedViews: [], savedViewId: null };
