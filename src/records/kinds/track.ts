import { z } from 'zod';

export const vertexSchema = z.object({
  lat: z.number(),
  lon: z.number(),
  accuracyM: z.number(),
  elevM: z.number().nullable(),
  timeMs: z.number(),
});

export const trackSchema = z.object({
  name: z.string(),
  startedAt: z.iso.datetime(),
  /** Null while it is being recorded, and in an archive made meanwhile. */
  endedAt: z.iso.datetime().nullable(),
  lengthM: z.number(),
  vertices: z.array(vertexSchema),
});
export type TrackFields = z.infer<typeof trackSchema>;
