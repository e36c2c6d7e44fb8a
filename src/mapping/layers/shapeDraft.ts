// A shape that is being drawn or edited. One vertex is selected at a time.
import { z } from 'zod';

import type { LatLon } from '@/coordinates/position';
import { type Part, partSchema, shapeSchema } from '@/records/kinds/layer';

import { pathsOf, placeOf } from './shapes';

const vertices = partSchema.options[1].shape.coordinates;

export const shapeDraftSchema = z.object({
  shapeId: z.string(),
  /** Its layer is made on saving, if there is none of that id. */
  fields: shapeSchema.omit({ parts: true }),
  /** Rings are open here, and a path may still be too short. */
  parts: z.array(z.object({ type: z.enum(['Point', 'LineString', 'Polygon']), paths: z.array(vertices) })),
  held: z.object({ part: z.number(), path: z.number(), vertex: z.number() }).nullable(),
  /** On a new polygon whose first corner has been tapped again. */
  closed: z.boolean().optional(),
});
export type ShapeDraft = z.infer<typeof shapeDraftSchema>;
export type DraftPart = ShapeDraft['parts'][number];
export type VertexIndex = NonNullable<ShapeDraft['held']>;

export function draftParts(parts: readonly Part[]): DraftPart[] {
  return parts.map((part) => ({ type: part.type, paths: pathsOf(part) }));
}

export function draftPlaces({ parts }: ShapeDraft): LatLon[] {
  return parts.flatMap(({ paths }) => paths[0].map(placeOf));
}
