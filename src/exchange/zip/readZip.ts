// A zip is read from its directory, so names and sizes are checked before anything is unpacked.
// fflate's own streaming reader searches for signatures, and is misled by a zip stored inside a zip.
import { Inflate, strFromU8 } from 'fflate';

import type { ByteSource } from '@/storage/media/projectFiles';
import { progressTicker } from '@/util/progress';

import { Crc32 } from './crc32';
import { joinBytes } from './writeZip';

export interface ZipEntry {
  name: string;
  /** Unpacked. An entry that unpacks to any other size is refused. */
  size: number;
  /** The checksum is slow on a phone: a caller with a hash of its own can skip it. */
  stream(take: (bytes: Uint8Array) => Promise<void>, options?: { skipChecksum: boolean }): Promise<void>;
  /** The whole entry in memory: check `size` first. */
  bytes(options?: { skipChecksum: boolean }): Promise<Uint8Array>;
}

interface Placement {
  name: string;
  size: number;
  packedSize: number;
  deflated: boolean;
  crc: number;
  headerOffset: number;
}

export const MAX_UNPACKED_BYTES = 4e9;
const MAX_DIRECTORY_BYTES = 32e6;
const END_BYTES = 22;
const END_SIGNATURE = 0x06054b50;
const ENTRY_SIGNATURE = 0x02014b50;
const CUT_SHORT = 'The file is cut short or damaged. Copy it to this device again.';
const TOO_LARGE = 'The file unpacks to more than 4 GB, which is more than the app reads.';

export class NotZipError extends Error {}
/** One entry cannot be read. The others may be sound. */
export class DamagedEntryError extends Error {}

export const viewOf = (bytes: Uint8Array): DataView =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

/** The files in a zip, by name. */
export async function readZip(source: ByteSource): Promise<Map<string, ZipEntry>> {
  const placements = await readDirectory(source);
  const unpackedBytes = placements.reduce((sum, { size }) => sum + size, 0);
  if (unpackedBytes > MAX_UNPACKED_BYTES) throw new Error(TOO_LARGE);
  const entries = new Map<string, ZipEntry>();
  for (const placement of placements) {
    const { name, size } = placement;
    if (/^(\/|[a-z]:)|(^|\/)\.\.(\/|$)/i.test(name))
      throw new Error(`The file holds a path that leaves its folder (${name}), so it was not opened.`);
    if (name.endsWith('/')) continue;
    const stream: ZipEntry['stream'] = (take, options) =>
      unpack(source, placement, take, !options?.skipChecksum);
    const bytes: ZipEntry['bytes'] = async (options) => {
      const chunks: Uint8Array[] = [];
      await stream(async (chunk) => void chunks.push(chunk), options);
      return joinBytes(chunks);
    };
    entries.set(name, { name, size, stream, bytes });
  }
  return entries;
}

async function readDirectory(source: ByteSource): Promise<Placement[]> {
  if (strFromU8(await source.read(0, 2), true) !== 'PK') throw new NotZipError('This is not a zip file.');
  const tailBytes = Math.min(source.size, END_BYTES + 0xffff);
  const tail = viewOf(await source.read(source.size - tailBytes, tailBytes));
  let end = tail.byteLength - END_BYTES;
  while (end >= 0 && tail.getUint32(end, true) !== END_SIGNATURE) end--;
  if (end < 0) throw new Error(CUT_SHORT);
  const [length, start] = [tail.getUint32(end + 12, true), tail.getUint32(end + 16, true)];
  if (start === 0xffffffff) throw new Error(TOO_LARGE);
  if (length > MAX_DIRECTORY_BYTES || start + length > source.size) throw new Error(CUT_SHORT);

  const bytes = await source.read(start, length);
  const view = viewOf(bytes);
  const placements: Placement[] = [];
  for (let at = 0, left = tail.getUint16(end + 10, true); left > 0; left--) {
    if (at + 46 > bytes.length || view.getUint32(at, true) !== ENTRY_SIGNATURE) throw new Error(CUT_SHORT);
    const [flags, method] = [view.getUint16(at + 8, true), view.getUint16(at + 10, true)];
    if (flags & 1 || (method !== 0 && method !== 8))
      throw new Error('The zip has a password or an unusual compression. Save it as a plain zip.');
    const nameEnd = at + 46 + view.getUint16(at + 28, true);
    placements.push({
      name: strFromU8(bytes.subarray(at + 46, nameEnd)).replaceAll('\\', '/'),
      deflated: method === 8,
      crc: view.getInt32(at + 16, true),
      packedSize: view.getUint32(at + 20, true),
      size: view.getUint32(at + 24, true),
      headerOffset: view.getUint32(at + 42, true),
    });
    at = nameEnd + view.getUint16(at + 30, true) + view.getUint16(at + 32, true);
  }
  return placements;
}

async function unpack(
  source: ByteSource,
  { name, size, packedSize, deflated, crc, headerOffset }: Placement,
  take: (bytes: Uint8Array) => Promise<void>,
  checked: boolean,
): Promise<void> {
  const damaged = (): Error =>
    new DamagedEntryError(`${name} is damaged in this file. Copy or export the file again.`);
  const header = viewOf(await source.read(headerOffset, 30));
  if (header.byteLength < 30) throw damaged();
  const start = headerOffset + 30 + header.getUint16(26, true) + header.getUint16(28, true);
  const checksum = new Crc32();
  const ready: Uint8Array[] = [];
  const inflate = new Inflate((bytes) => ready.push(bytes));
  // Deflate can expand a thousandfold, so it is fed in small steps.
  const stepBytes = deflated ? 16 * 1024 : 256 * 1024;
  const tick = progressTicker();
  let unpackedBytes = 0;
  for (let offset = 0; offset < packedSize;) {
    const chunk = await source.read(start + offset, Math.min(stepBytes, packedSize - offset));
    if (chunk.length === 0) throw damaged();
    offset += chunk.length;
    try {
      if (deflated) inflate.push(chunk, offset === packedSize);
      else ready.push(chunk);
    } catch {
      throw damaged();
    }
    for (const bytes of ready.splice(0)) {
      if ((unpackedBytes += bytes.length) > size) throw damaged();
      if (checked) checksum.add(bytes);
      await take(bytes);
    }
    await tick(offset, packedSize);
  }
  if (unpackedBytes !== size || (checked && checksum.finish() !== crc)) throw damaged();
}
