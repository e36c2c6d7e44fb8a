import { z } from 'zod';

import { positionSchema } from '@/coordinates/position';

import { rockCodesSchema } from './rockCodes';

export const pointSchema = positionSchema.extend({
  /** The station ID that the geologist sees, such as P-012. */
  name: z.string(),
  ...rockCodesSchema.shape,
  description: z.string(),
  styleId: z.string(),
});
export type PointFields = z.infer<typeof pointSchema>;
