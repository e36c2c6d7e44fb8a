import { z } from 'zod';

export const vertexSchema = z.object({
  lat: z.number(),
  lon: z.number(),
  accuracyM: z.number(),
  elevM: z.number().nullable(),
  timeMs: z.number(),
});

/** Lat, lon, accuracy, elevation and time. */
export const NUMBERS_PER_VERTEX = 5;

function holdsVertices({ steps, count }: { steps: string; count: number }): boolean {
  try {
    return !/[^-\d,nul]/.test(steps) && JSON.parse(`[${steps}]`).length === count * NUMBERS_PER_VERTEX;
  } catch {
    return false;
  }
}

/** Made and read by packedVertices.ts. */
const packedVerticesSchema = z
  .object({
    count: z.int(),
    /** West, south, east, north. Across the antimeridian, longitudes run on past 180 or -180. */
    bounds: z.tuple([z.number(), z.number(), z.number(), z.number()]).nullable(),
    /** Unrounded, for the next vertex to be measured from. */
    last: vertexSchema.nullable(),
    steps: z.string(),
  })
  .refine(holdsVertices);
export type PackedVertices = z.infer<typeof packedVerticesSchema>;

export const trackSchema = z.object({
  name: z.string(),
  startedAt: z.iso.datetime(),
  /** Null while it is being recorded, and in an archive made meanwhile. */
  endedAt: z.iso.datetime().nullable(),
  lengthM: z.number(),
  vertices: packedVerticesSchema,
});
export type TrackFields = z.infer<typeof trackSchema>;
