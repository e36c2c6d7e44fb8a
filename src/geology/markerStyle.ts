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

export type MarkerStyle = MarkerStyleFields & { id: string };

export const BUILT_IN_STYLES: readonly MarkerStyle[] = [
  { id: DEFAULT_POINT_STYLE_ID, name: 'Point', shape: 'circle', color: '#FFD60A', sizePx: 14 },
  { id: DEFAULT_HOLE_STYLE_ID, name: 'Drillhole', shape: 'triangle', color: '#25A0E2', sizePx: 18 },
  { id: 'builtin-float', name: 'Float', shape: 'square', color: '#FFFFFF', sizePx: 14 },
  { id: 'builtin-target', name: 'Target', shape: 'star', color: '#FF5FA2', sizePx: 22 },
];

/** The built-in styles, then the project's own. A record with a built-in id is an edit of that style. */
export function markerStylesOf(stored: readonly MarkerStyle[]): MarkerStyle[] {
  return [...new Map([...BUILT_IN_STYLES, ...stored].map((style) => [style.id, style])).values()];
}
