import { z } from 'zod';

import { PROJECT_FILE } from '@/records/kinds/media';

export const MANIFEST = 'archive.json';
export const VIEW = 'view.json';
export const recordsEntry = (place: number): string => `records/${String(place + 1).padStart(6, '0')}.json`;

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
  recordEntries: z.number().int().min(0),
  /** The files in this part. */
  files: z.array(z.string().regex(PROJECT_FILE)),
});
export type Manifest = z.infer<typeof manifestSchema>;
