import { z } from 'zod';

export const MARKER_SHAPES = ['circle', 'triangle', 'square', 'star'] as const;
export type MarkerShape = (typeof MARKER_SHAPES)[number];

export const markerStyleSchema = z.object({
  name: z.string(),
  shape: z.enum(MARKER_SHAPES),
  color: z.string().regex(/^#[0-9a-fA-F]{6}$/),
  sizePx: z.number().positive(),
});
export type MarkerStyleFields = z.infer<typeof markerStyleSchema>;

// Built-in styles have fixed ids, so that they mean the same on every device.
export const DEFAULT_POINT_STYLE_ID = 'builtin-point';
export const DEFAULT_HOLE_STYLE_ID = 'builtin-hole';
