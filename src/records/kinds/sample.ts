// A sample has one parent: a point, or a hole and [fromM, toM). Its name is the number on its bag.
// Standards and blanks are not cut from the ground, so they have no depths.
import { z } from 'zod';

export const SAMPLE_TYPE_LABELS = {
  rock: 'Rock chip',
  channel: 'Channel',
  soil: 'Soil',
  sediment: 'Stream sediment',
  core: 'Whole core',
  halfCore: 'Half core',
  quarterCore: 'Quarter core',
  chips: 'Drill chips',
  duplicate: 'Duplicate',
  standard: 'Standard',
  blank: 'Blank',
  other: 'Other',
};
type SampleType = keyof typeof SAMPLE_TYPE_LABELS;
export const SAMPLE_TYPES = Object.keys(SAMPLE_TYPE_LABELS) as SampleType[];

export const SAMPLE_STATUSES = ['collected', 'dispatched', 'resulted'] as const;

export const sampleSchema = z.object({
  name: z.string(),
  pointId: z.string().nullable(),
  holeId: z.string().nullable(),
  /** A run or a domain of the hole. It outlives that record's deletion, so that restoring mends the link. */
  intervalId: z.string().nullable(),
  fromM: z.number().nullable(),
  toM: z.number().nullable(),
  type: z.enum(SAMPLE_TYPES),
  weightKg: z.number().nullable(),
  bagNumber: z.string(),
  lab: z.string(),
  /** A day, as YYYY-MM-DD, in no time zone. */
  dispatchedOn: z.string().nullable(),
  status: z.enum(SAMPLE_STATUSES),
  notes: z.string(),
});
export type SampleFields = z.infer<typeof sampleSchema>;

export function takesDepths({ holeId, type }: Pick<SampleFields, 'holeId' | 'type'>): boolean {
  return holeId !== null && type !== 'standard' && type !== 'blank';
}

export function hasDepths<T extends SampleFields>(sample: T): sample is T & { fromM: number; toM: number } {
  return sample.fromM !== null && sample.toM !== null;
}
