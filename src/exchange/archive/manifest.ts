import { z } from 'zod';

import { PROJECT_FILE } from '@/records/kinds/media';

export const MANIFEST = 'archive.json';
export const VIEW = 'view.json';
/** Where a file that no longer has its hash goes. What is left of a photo may still be worth having. */
export const damagedEntry = (file: string): string => `damaged/${file}`;
export const recordsEntry = (place: number): string => `records/${String(place + 1).padStart(6, '0')}.json`;

/** Unlike `z.array`, it stops at the first bad item of millions. */
const textsLike = (pattern: RegExp): z.ZodType<string[]> =>
  z.custom<string[]>(
    (list) => Array.isArray(list) && list.every((text) => typeof text === 'string' && pattern.test(text)),
  );

export const manifestSchema = z.object({
  format: z.number().int().min(1),
  content: z.enum(['project', 'collection']),
  /** It becomes a folder's name. */
  projectId: z.string().regex(/^[\w-]{1,64}$/),
  name: z.string(),
  deviceName: z.string(),
  exportedAt: z.iso.datetime(),
  scope: z.enum(['full', 'database']),
  part: z.number().int().min(1),
  parts: z.number().int().min(1),
  recordEntries: z.number().int().min(0).max(0xffff),
  /** The SHA-256 of each of those entries. Format 1 has only the zip's checksums, which are slow on a phone. */
  recordHashes: textsLike(/^[0-9a-f]{64}$/).default([]),
  /** The files in this part. */
  files: textsLike(PROJECT_FILE),
});
export type Manifest = z.infer<typeof manifestSchema>;
