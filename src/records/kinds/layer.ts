// A layer is an imported KML or KMZ, a drawing, or a spectral scene. Each of its shapes is a record of
// its own, so that edits to different shapes on two devices merge. Positions are as in GeoJSON:
// longitude, latitude and, where a file gave one, height in metres. A polygon's rings are closed.
import { z } from 'zod';

const cornerSchema = z.tuple([z.number(), z.number()]);
const colorSchema = z.string().regex(/^#[0-9a-fA-F]{6}$/);
const opacitySchema = z.number().min(0).max(1);

/** A ground overlay or a scene. It is stretched between its corners on the Web Mercator map. */
export const pictureSchema = z.object({
  name: z.string(),
  /** A PNG or JPEG, as `media/<sha256>.<ext>`. */
  file: z.string(),
  /** Longitude and latitude, clockwise from the picture's top left. */
  corners: z.tuple([cornerSchema, cornerSchema, cornerSchema, cornerSchema]),
  opacity: opacitySchema,
});
export type Picture = z.infer<typeof pictureSchema>;

export const COMPOSITES = ['swir_lith', 'clay', 'iron_oxide'] as const;
export type Composite = (typeof COMPOSITES)[number];

export const layerSchema = z.object({
  name: z.string(),
  type: z.enum(['kmz', 'drawing', 'spectral']),
  /** Lowest first, and all beneath the shapes. */
  pictures: z.array(pictureSchema),
  /** For a spectral layer. */
  scene: z
    .object({
      id: z.string(),
      composite: z.enum(COMPOSITES),
      date: z.iso.date(),
      cloudPct: z.number().nullable(),
      synthetic: z.boolean(),
    })
    .nullable(),
});

const vertexSchema = z.array(z.number()).min(2).max(3);
export type Vertex = z.infer<typeof vertexSchema>;

export const partSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Point'), coordinates: vertexSchema }),
  z.object({ type: z.literal('LineString'), coordinates: z.array(vertexSchema) }),
  z.object({ type: z.literal('Polygon'), coordinates: z.array(z.array(vertexSchema)) }),
]);
export type Part = z.infer<typeof partSchema>;

export const shapeSchema = z.object({
  layerId: z.string(),
  /** Within its layer, a higher one is drawn on top. */
  sequence: z.number(),
  name: z.string(),
  description: z.string(),
  /** A file's own attribute table. */
  attributes: z.record(z.string(), z.string()),
  /** More than one for a multi-geometry. */
  parts: z.array(partSchema),
  /** Of points, lines and outlines. */
  color: colorSchema,
  widthPx: z.number().min(0),
  fillColor: colorSchema,
  fillOpacity: opacitySchema,
});
export type ShapeFields = z.infer<typeof shapeSchema>;
