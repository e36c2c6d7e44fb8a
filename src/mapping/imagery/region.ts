// A region of stored imagery belongs to the device. It is no record, and never enters an archive.
import { z } from 'zod';

import { counted, countText } from '@/util/wording';

import { bboxSchema, tileCount } from './tiles';

export const MAX_REGION_BYTES = 2e9;
/** Left free, so that imagery never takes the disk space that records need. */
export const RESERVED_BYTES = 200e6;
/** For the estimate only: real tiles vary with the ground. */
export const TYPICAL_TILE_BYTES = 70e3;
export const MAX_TILE_ZOOM = 19;

export const regionSchema = z.object({
  id: z.string(),
  name: z.string(),
  bbox: bboxSchema,
  minZoom: z.int(),
  maxZoom: z.int(),
  createdAt: z.iso.datetime(),
  /** Complete once every tile has been asked for, even if some did not arrive. */
  status: z.enum(['downloading', 'paused', 'complete']),
  /** Why it paused by itself, or why tiles failed. */
  problem: z.string().nullable(),
  stored: z.int(),
  /** Tiles that the provider does not have. */
  missing: z.int(),
  bytes: z.int(),
  /** A launch has looked its tiles over since the last of them was written. */
  checked: z.boolean().optional(),
});
export type Region = z.infer<typeof regionSchema>;

export function regionFolder(id: string): string {
  return `imagery/${id}`;
}

export function megabytesText(bytes: number): string {
  return `${bytes < 10e6 ? (Math.ceil(bytes / 1e5) / 10).toFixed(1) : countText(Math.round(bytes / 1e6))} MB`;
}

export function progressText(region: Region): string {
  return `${countText(region.stored)} of ${counted(tileCount(region), 'tile')}, ${megabytesText(region.bytes)}`;
}

/** Why a download that has ended lacks tiles. Null if it has them all, or has not ended. */
export function gapsNote({ status, problem, missing }: Region): string | null {
  const causes = [problem, missing > 0 && `Mapbox has no imagery for ${counted(missing, 'tile')} (404).`];
  return (status === 'complete' && causes.filter(Boolean).join(' ')) || null;
}

/** Mapbox's terms are reported to limit stored tiles to this. The app never removes them: the user may be far from a network. */
const MAX_AGE_DAYS = 30;

export function ageNote({ createdAt }: Pick<Region, 'createdAt'>, nowMs: number): string | null {
  const days = (nowMs - Date.parse(createdAt)) / 86_400_000;
  return days > MAX_AGE_DAYS
    ? `Over ${MAX_AGE_DAYS} days old. Download it again when you have a network.`
    : null;
}
