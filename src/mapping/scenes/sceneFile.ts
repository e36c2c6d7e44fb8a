// One composite of one scene: a PNG in Web Mercator that fills its box. See docs/imagery.md.
import { z } from 'zod';

import { type Composite, COMPOSITES } from '@/records/kinds/layer';
import { FORMAT_VERSION, knownFormatSchema, NewerFormatError } from '@/storage/files/format';

import { bboxSchema } from '../imagery/tiles';

export const MAX_SCENE_BYTES = 40e6;

export const COMPOSITE_NAMES: Record<Composite, string> = {
  swir_lith: 'SWIR lithology',
  clay: 'Clay',
  iron_oxide: 'Iron oxide',
};

export const sceneFactsSchema = z.object({
  id: z.string().min(1),
  name: z.string(),
  composite: z.enum(COMPOSITES),
  date: z.iso.date(),
  cloudPct: z.number().min(0).max(100).nullable(),
  synthetic: z.boolean(),
  bbox: bboxSchema.refine(([west, south, east, north]) => west !== east && south < north),
});
type SceneFacts = z.infer<typeof sceneFactsSchema>;

export interface Scene extends SceneFacts {
  picture: Uint8Array;
}

const sceneFileSchema = sceneFactsSchema.extend({ format: knownFormatSchema, png: z.string() });

export const NOT_A_SCENE =
  'This is not a scene file, or it is damaged. Choose a .scene.json file made by the scenes command.';

function decoded(base64: string): string {
  try {
    return atob(base64);
  } catch {
    return '';
  }
}

export function readScene(content: unknown): Scene {
  const format = (content as { format?: unknown } | null)?.format;
  if (typeof format === 'number' && format > FORMAT_VERSION) throw new NewerFormatError(format);
  const { data } = sceneFileSchema.safeParse(content);
  const letters = decoded(data?.png ?? '');
  if (!letters.startsWith('\x89PNG') || !letters.slice(-12).includes('IEND')) throw new Error(NOT_A_SCENE);
  const picture = new Uint8Array(letters.length);
  for (let index = 0; index < letters.length; index++) picture[index] = letters.charCodeAt(index);
  return { ...sceneFactsSchema.parse(data), picture };
}
