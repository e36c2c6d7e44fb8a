import { z } from 'zod';

import { positionSchema } from '@/coordinates/position';

export const pointSchema = positionSchema.extend({
  /** The station ID that the geologist sees, such as P-012. */
  name: z.string(),
  lithology: z.string().nullable(),
  mineralization: z.string().nullable(),
  alteration: z.string().nullable(),
  weathering: z.string().nullable(),
  description: z.string(),
  styleId: z.string(),
});
export type PointFields = z.infer<typeof pointSchema>;
