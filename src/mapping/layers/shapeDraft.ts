// A shape that is being drawn or edited. One vertex is selected at a time.
import { z } from 'zod';

import { partSchema, shapeSchema } from '@/records/kinds/layer';

const vertices = partSchema.options[1].shape.coordinates;

export const shapeDraftSchema = z.object({
  shapeId: z.string(),
  /** Its layer is made on saving, if there is none of that id. */
  fields: shapeSchema.omit({ parts: true }),
  /** Rings are open here, and a path may still be too short. */
  parts: z.array(z.object({ type: z.enum(['Point', 'LineString', 'Polygon']), paths: z.array(vertices) })),
  held: z.object({ part: z.number(), path: z.number(), vertex: z.number() }).nullable(),
});
export type ShapeDraft = z.infer<typeof shapeDraftSchema>;
