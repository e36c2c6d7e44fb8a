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

export const DEFAULT_STYLE_IDS = { point: DEFAULT_POINT_STYLE_ID, hole: DEFAULT_HOLE_STYLE_ID } as const;
type StyledKind = keyof typeof DEFAULT_STYLE_IDS;

/** A marker whose style was deleted, or has not arrived, is drawn in its kind's default. */
export function styleOrDefault(
  styles: readonly MarkerStyle[],
  styleId: string,
  kind: StyledKind,
): MarkerStyle {
  const withId = (id: string): MarkerStyle | undefined => styles.find((style) => style.id === id);
  return withId(styleId) ?? withId(DEFAULT_STYLE_IDS[kind]) ?? styles[0];
}
