// The map says nothing of a picture that it cannot draw, so each is checked here. Decoding a scan in
// JavaScript would take a phone minutes: a PNG is checked by its checksums, and a JPEG by its structure.
import { progressTicker } from '@/util/progress';
import { Crc32 } from '../zip/crc32';
import { DamagedEntryError, viewOf } from '../zip/readZip';

import type { BundledFile } from './kmlBundle';

export interface PictureFile {
  bytes: Uint8Array;
  extension: 'png' | 'jpg';
  pixels: number;
}
export type PictureFault = 'pictureType' | 'pictureDamaged';

const PNG_START = '\x89PNG\r\n\x1a\n';
const STEP_BYTES = 256 * 1024;

/** 0 if it is damaged. A chunk is its length, its type, its data, and a checksum of the last two. */
async function pngPixels(bytes: Uint8Array): Promise<number> {
  const [view, tick] = [viewOf(bytes), progressTicker()];
  if (String.fromCharCode(...bytes.subarray(0, 8)) !== PNG_START) return 0;
  let [pixels, hasData] = [0, false];
  for (let at = 8; at + 12 <= bytes.length;) {
    const end = at + 8 + view.getUint32(at);
    if (end + 4 > bytes.length) return 0;
    const type = String.fromCharCode(...bytes.subarray(at + 4, at + 8));
    if (type === 'IEND') return hasData ? pixels : 0;
    // Decoders pass over a fault in any other chunk.
    if (['IHDR', 'PLTE', 'IDAT'].includes(type)) {
      const checksum = new Crc32();
      for (let start = at + 4; start < end; start += STEP_BYTES) {
        checksum.add(bytes.subarray(start, Math.min(start + STEP_BYTES, end)));
        await tick(start, bytes.length);
      }
      if (checksum.finish() !== view.getInt32(end)) return 0;
    }
    if (type === 'IHDR' && end >= at + 16) pixels = view.getUint32(at + 8) * view.getUint32(at + 12);
    hasData ||= type === 'IDAT';
    at = end + 4;
  }
  return 0;
}

const JPEG = { marker: 0xff, frames: [0xc0, 0xc1, 0xc2], scan: 0xda, end: 0xd9 };

/** 0 if its headers are damaged, or it is cut short. */
function jpegPixels(bytes: Uint8Array): number {
  const view = viewOf(bytes);
  let [at, pixels] = [2, 0];
  while (bytes[at + 1] !== JPEG.scan) {
    if (at + 9 > bytes.length || bytes[at] !== JPEG.marker) return 0;
    if (JPEG.frames.includes(bytes[at + 1])) pixels = view.getUint16(at + 5) * view.getUint16(at + 7);
    at += bytes[at + 1] === JPEG.marker ? 1 : 2 + view.getUint16(at + 2);
  }
  // Some programs write more after the end marker.
  for (let end = bytes.length; (end = bytes.lastIndexOf(JPEG.end, end - 1)) > at;)
    if (bytes[end - 1] === JPEG.marker) return pixels;
  return 0;
}

export async function readPicture(file: BundledFile): Promise<PictureFile | PictureFault> {
  const bytes = await file
    .bytes()
    .catch((cause) => (cause instanceof DamagedEntryError ? null : Promise.reject(cause)));
  if (!bytes?.length) return 'pictureDamaged';
  const isPng = bytes[0] === 0x89 && bytes[1] === 0x50;
  if (!isPng && !(bytes[0] === JPEG.marker && bytes[1] === 0xd8)) return 'pictureType';
  const pixels = isPng ? await pngPixels(bytes) : jpegPixels(bytes);
  return pixels > 0 ? { bytes, extension: isPng ? 'png' : 'jpg', pixels } : 'pictureDamaged';
}
