import { strToU8, Zip, ZipDeflate, ZipPassThrough } from 'fflate';

import { type ByteSource, bytesSource } from '@/storage/media/projectFiles';
import { type OnProgress, progressTicker } from '@/util/progress';

export interface ZipItem {
  name: string;
  content: string | Uint8Array | ByteSource;
  /** Deflating is slow on a phone: use it for text, never for media. */
  deflate?: boolean;
}

const STORED_CHUNK_BYTES = 256 * 1024;
const DEFLATED_CHUNK_BYTES = 64 * 1024;

function sourceOf(content: ZipItem['content']): ByteSource {
  if (typeof content === 'string') return bytesSource(strToU8(content));
  return 'read' in content ? content : bytesSource(content);
}

/** Streams a zip to `write`, holding one chunk at a time. */
export async function writeZip(
  items: readonly ZipItem[],
  write: (bytes: Uint8Array) => Promise<void>,
  onProgress?: OnProgress,
): Promise<void> {
  const ready: Uint8Array[] = [];
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    ready.push(bytes);
  });
  const drain = async (): Promise<void> => {
    for (const bytes of ready.splice(0)) await write(bytes);
  };
  const sources = items.map(({ content }) => sourceOf(content));
  const totalBytes = sources.reduce((sum, { size }) => sum + size, 0);
  const tick = progressTicker(onProgress);
  let doneBytes = 0;
  for (const [place, { name, deflate }] of items.entries()) {
    const source = sources[place];
    const entry = deflate ? new ZipDeflate(name, { level: 1 }) : new ZipPassThrough(name);
    zip.add(entry);
    let offset = 0;
    do {
      const chunk = await source.read(offset, deflate ? DEFLATED_CHUNK_BYTES : STORED_CHUNK_BYTES);
      if (chunk.length === 0 && offset < source.size) throw new Error(`${name} could not be read in full.`);
      offset += chunk.length;
      entry.push(chunk, offset >= source.size);
      await drain();
      await tick((doneBytes += chunk.length), totalBytes);
    } while (offset < source.size);
  }
  zip.end();
  await drain();
}

export function joinBytes(chunks: readonly Uint8Array[]): Uint8Array {
  const whole = new Uint8Array(chunks.reduce((sum, { length }) => sum + length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    whole.set(chunk, offset);
    offset += chunk.length;
  }
  return whole;
}

/** For zips that fit in memory. */
export async function zipBytes(items: readonly ZipItem[], onProgress?: OnProgress): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  await writeZip(items, async (bytes) => void chunks.push(bytes), onProgress);
  return joinBytes(chunks);
}
