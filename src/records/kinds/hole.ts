// Azimuth is from true north. Dip is negative downward. Either may be unknown.
import { z } from 'zod';

import { positionSchema } from '@/coordinates/position';

export const holeSchema = positionSchema.extend({
  name: z.string(),
  azimuthDeg: z.number().nullable(),
  dipDeg: z.number().nullable(),
  /** Null while drilling. */
  totalDepthM: z.number().nullable(),
  /** The side of the hole that the orientation line on the core marks. */
  coreLine: z.enum(['bottom', 'top']),
  styleId: z.string(),
});
export type HoleFields = z.infer<typeof holeSchema>;
