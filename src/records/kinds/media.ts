// Photos, video, audio and sketches. Any record can own them.
// Marks are in the picture's own pixels, from its top left. They are overlays: a photo never changes.
import { z } from 'zod';

/** The only paths that a record, and so an archive, may name in a project's folder. */
export const PROJECT_FILE = /^media\/[0-9a-f]{64}\.[a-z0-9]{1,8}$/;

const spotSchema = z.tuple([z.number(), z.number()]);
export type Spot = z.infer<typeof spotSchema>;

export const markSchema = z.object({
  tool: z.enum(['pen', 'arrow', 'text', 'scale']),
  color: z.string(),
  /** A pen's whole line, the two ends of an arrow or scale bar, or the middle of a text. */
  spots: z.array(spotSchema),
  text: z.string(),
  /** The real length between a scale bar's ends. */
  lengthM: z.number().nullable(),
});
export type Mark = z.infer<typeof markSchema>;

const trayFrameSchema = z.object({
  corners: z.tuple([spotSchema, spotSchema, spotSchema, spotSchema]),
  /** How much of the last row holds core. */
  lastRowPct: z.number().positive().max(100),
});
export type TrayFrame = z.infer<typeof trayFrameSchema>;
export type Corners = TrayFrame['corners'];

export const mediaSchema = z.object({
  ownerId: z.string(),
  type: z.enum(['photo', 'video', 'audio', 'sketch']),
  /** `media/<sha256>.<ext>`. A sketch is only its marks, and has none. */
  file: z.string().regex(PROJECT_FILE).nullable(),
  widthPx: z.number().nullable(),
  heightPx: z.number().nullable(),
  capturedAt: z.string(),
  marks: z.array(markSchema),
  grid: z.boolean(),
  /** On a core box's photo, once its depth ticks are placed. */
  tray: trayFrameSchema.nullable(),
});
export type MediaFields = z.infer<typeof mediaSchema>;
export type MediaType = MediaFields['type'];

export const MEDIA_LABELS: Record<MediaType, string> = {
  photo: 'Photo',
  video: 'Video',
  audio: 'Audio',
  sketch: 'Sketch',
};

export function blankMedia(ownerId: string, type: MediaType, capturedAt: string): MediaFields {
  return {
    ownerId,
    type,
    capturedAt,
    file: null,
    widthPx: null,
    heightPx: null,
    marks: [],
    grid: false,
    tray: null,
  };
}

export function blankSketch(ownerId: string, capturedAt: string): MediaFields {
  return { ...blankMedia(ownerId, 'sketch', capturedAt), widthPx: 1000, heightPx: 1250, grid: true };
}

export interface PictureSize {
  width: number;
  height: number;
}

export function pictureSize({ widthPx, heightPx }: MediaFields): PictureSize {
  return { width: widthPx || 1000, height: heightPx || 1000 };
}

export function newestFirst<T extends { capturedAt: string }>(media: readonly T[]): T[] {
  return [...media].sort((a, b) => Number(a.capturedAt < b.capturedAt) - Number(a.capturedAt > b.capturedAt));
}

/** "1:05" */
export function clockText(seconds: number): string {
  const whole = Number.isFinite(seconds) ? Math.floor(seconds) : 0;
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`;
}
