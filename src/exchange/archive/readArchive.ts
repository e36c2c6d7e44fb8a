// Reading takes all that is good. Only a file that is no archive, or one past the limits, is refused.
import { strFromU8 } from 'fflate';

import { type AnyRecord, KINDS } from '@/records/register';
import { upgraded } from '@/records/upgrade';
import { type FileStore, sha256Hex } from '@/storage/files/fileStore';
import { FORMAT_VERSION, NewerFormatError, parseJsonOrNull } from '@/storage/files/format';
import { afterArrival, type ByteSource } from '@/storage/media/projectFiles';
import { type OnProgress, progressTicker } from '@/util/progress';
import { counted, countText } from '@/util/wording';

import { DamagedEntryError, NotZipError, readZip, type ZipEntry } from '../zip/readZip';
import { ARCHIVE_LIMITS, fitsOneEntry } from './limits';
import { MANIFEST, type Manifest, manifestSchema, recordsEntry, VIEW } from './manifest';

export interface Archive {
  manifest: Manifest;
  /** The exporting device's view, unchecked. Null if it cannot be read. */
  view: unknown;
  /** Not yet unpacked: the source must stay readable. */
  entries: Map<string, ZipEntry>;
}

const NOT_AN_ARCHIVE = 'This file is not an archive. Choose a .zip that was exported from this app.';
const VERSIONS_AT_ONCE = 250;
const KNOWN_KINDS = new Set<unknown>(KINDS);

export function damaged(what: string): Error {
  return new Error(`The archive is damaged: ${what}. Copy or export it again.`);
}

function tooLarge(what: string): Error {
  return new Error(`The archive holds ${what}, which is more than the app reads or writes in one.`);
}

function checkRecordBytes(bytes: number): void {
  const { recordBytes } = ARCHIVE_LIMITS;
  if (bytes > recordBytes) throw tooLarge(`over ${recordBytes / 1e6} MB of records`);
}

export function nullIfDamaged(cause: unknown): null {
  if (cause instanceof DamagedEntryError) return null;
  throw cause;
}

async function jsonOf(entry: ZipEntry | undefined, mostBytes: number): Promise<unknown> {
  const bytes = entry && entry.size <= mostBytes ? await entry.bytes().catch(nullIfDamaged) : null;
  return bytes && parseJsonOrNull(strFromU8(bytes));
}

/** Reads what the archive says of itself. Its records and files stay packed. */
export async function readArchive(source: ByteSource, onProgress?: OnProgress): Promise<Archive> {
  await afterArrival(source, onProgress);
  const entries = await readZip(source).catch((cause) => {
    throw cause instanceof NotZipError ? new Error(NOT_AN_ARCHIVE) : cause;
  });
  if (!entries.has(MANIFEST)) throw new Error(NOT_AN_ARCHIVE);
  const stated = (await jsonOf(entries.get(MANIFEST), ARCHIVE_LIMITS.manifestBytes)) as Manifest | null;
  if (stated && stated.format > FORMAT_VERSION) throw new NewerFormatError(stated.format);
  const manifest = manifestSchema.safeParse(stated).data;
  if (!manifest) throw damaged(`${MANIFEST} cannot be read`);

  const { entryBytes, viewBytes } = ARCHIVE_LIMITS;
  const sizes = Array.from(entries.values(), ({ name, size }) => (name.startsWith('records/') ? size : 0));
  // The tracks of format 1 shrink fivefold as they are read, so its bytes are counted then.
  if (manifest.format > 1) checkRecordBytes(sizes.reduce((sum, size) => sum + size, 0));
  if (sizes.some((size) => size > entryBytes)) throw tooLarge(`a record of over ${entryBytes / 1e6} MB`);
  return { manifest, entries, view: await jsonOf(entries.get(VIEW), viewBytes) };
}

/** Null where the entry is damaged. */
async function valuesIn(
  entry: ZipEntry,
  hash: string | undefined,
  files: FileStore,
): Promise<unknown[] | null> {
  let bytes = hash ? await entry.bytes({ skipChecksum: true }).catch(nullIfDamaged) : null;
  // The zip's own checksum decides for format 1, and for an entry that was edited and zipped again.
  if (!bytes || (await sha256Hex(files, bytes as Uint8Array<ArrayBuffer>)) !== hash)
    bytes = await entry.bytes().catch(nullIfDamaged);
  if (!bytes) return null;
  const json = strFromU8(bytes);
  if (!fitsOneEntry(json)) throw tooLarge(`a record of over ${countText(ARCHIVE_LIMITS.entryValues)} values`);
  const values = parseJsonOrNull(json);
  return Array.isArray(values) ? values : null;
}

/**
 * Gives each version to `take`, upgraded but with only its kind and id checked, and holds on to none.
 * Returns a line for each stretch that could not be read.
 */
export async function readVersions(
  { manifest: { format, recordEntries, recordHashes }, entries }: Archive,
  files: FileStore,
  take: (version: AnyRecord) => void,
  onProgress?: OnProgress,
): Promise<string[]> {
  const tick = progressTicker(onProgress);
  const unread: string[] = [];
  let [count, unknown, bytes] = [0, 0, 0];
  for (let place = 0; place < recordEntries; place++) {
    const name = recordsEntry(place);
    const entry = entries.get(name);
    const values = entry && (await valuesIn(entry, recordHashes[place], files));
    if (!entry || !values) {
      unread.push(
        `The records in ${name}, one of ${recordEntries} such entries: ${entry ? 'damaged' : 'missing'}`,
      );
      continue;
    }
    if ((count += values.length) > ARCHIVE_LIMITS.versions)
      throw tooLarge(`over ${countText(ARCHIVE_LIMITS.versions)} records`);
    for (let done = 0; done < values.length; done++) {
      const value = values[done] as AnyRecord | null;
      if (value && KNOWN_KINDS.has(value.kind) && typeof value.id === 'string') {
        const version = upgraded(value, format);
        if (version !== value && version.kind === 'track')
          bytes -= JSON.stringify(value).length - JSON.stringify(version).length;
        take(version);
      } else unknown++;
      if (done % VERSIONS_AT_ONCE === 0) await tick(place + done / values.length, recordEntries);
    }
    checkRecordBytes((bytes += entry.size));
  }
  return unknown === 0 ? unread : [...unread, `${counted(unknown, 'record')} of no known kind`];
}
