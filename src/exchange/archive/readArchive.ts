import { strFromU8 } from 'fflate';
import { z } from 'zod';

import { filesOf } from '@/records/definitions';
import { envelopeSchema } from '@/records/envelope';
import { PROJECT_FILE } from '@/records/kinds/media';
import { type AnyRecord, KINDS, RECORD_SCHEMAS } from '@/records/register';
import { upgraded } from '@/records/upgrade';
import { FORMAT_VERSION, NewerFormatError, parseJsonOrNull } from '@/storage/files/format';
import { afterArrival, type ByteSource } from '@/storage/media/projectFiles';
import { type OnProgress, progressTicker } from '@/util/progress';

import { NotZipError, readZip, type ZipEntry } from '../zip/readZip';
import { MANIFEST, type Manifest, manifestSchema, recordsEntry, VIEW } from './manifest';

export interface Archive {
  manifest: Manifest;
  versions: AnyRecord[];
  /** The exporting device's view, unchecked. */
  view: unknown;
  /** Not yet unpacked: the source must stay readable. */
  files: Map<string, ZipEntry>;
}

const MAX_JSON_BYTES = 200e6;
const NOT_AN_ARCHIVE = 'This file is not an archive. Choose a .zip that was exported from this app.';

const headSchema = envelopeSchema.extend({ kind: z.enum(KINDS) });
const tombstoneSchema = z.object({ name: z.string().optional() });

export function damaged(what: string): Error {
  return new Error(`The archive is damaged: ${what}. Export it again.`);
}

function versionOf(value: unknown, format: number, entryName: string): AnyRecord {
  const head = headSchema.safeParse(value);
  if (!head.success || (head.data.purged && !head.data.deleted))
    throw damaged(`${entryName} holds a record that this version of the app cannot read`);
  const { kind, purged } = head.data;
  const version = upgraded(value as AnyRecord, format);
  const fields = (purged ? tombstoneSchema : RECORD_SCHEMAS[kind]).safeParse(version);
  if (!fields.success)
    throw damaged(`a ${kind} in ${entryName} has a bad ${fields.error.issues[0].path.join('.')}`);
  if (!filesOf(version).every((file) => PROJECT_FILE.test(file)))
    throw damaged(`a ${kind} names a file outside the media folder`);
  return version;
}

/** Reads and checks all the records. It writes nothing. */
export async function readArchive(source: ByteSource, onProgress?: OnProgress): Promise<Archive> {
  const progress = await afterArrival(source, onProgress);
  const entries = await readZip(source).catch((cause) => {
    throw cause instanceof NotZipError ? new Error(NOT_AN_ARCHIVE) : cause;
  });
  if (!entries.has(MANIFEST)) throw new Error(NOT_AN_ARCHIVE);
  const entryOf = (name: string): ZipEntry => {
    const entry = entries.get(name);
    if (!entry) throw damaged(`${PROJECT_FILE.test(name) ? 'a media file' : name} is missing`);
    return entry;
  };
  const jsonOf = async (name: string): Promise<unknown> => {
    if (entryOf(name).size > MAX_JSON_BYTES) throw damaged(`${name} is too large`);
    return parseJsonOrNull(strFromU8(await entryOf(name).bytes()));
  };

  const stated = (await jsonOf(MANIFEST)) as Manifest | null;
  if (stated && stated.format > FORMAT_VERSION) throw new NewerFormatError(stated.format);
  const manifest = manifestSchema.safeParse(stated).data;
  if (!manifest) throw damaged(`${MANIFEST} cannot be read`);
  const files = new Map(manifest.files.map((file) => [file, entryOf(file)]));

  const tick = progressTicker(progress);
  const versions: AnyRecord[] = [];
  for (let place = 0; place < manifest.recordEntries; place++) {
    const name = recordsEntry(place);
    const values = await jsonOf(name);
    if (!Array.isArray(values)) throw damaged(`${name} cannot be read`);
    for (const [done, value] of values.entries()) {
      versions.push(versionOf(value, manifest.format, name));
      if (done % 128 === 0) await tick(place + done / values.length, manifest.recordEntries);
    }
  }
  const hasSettings = versions.some(
    ({ kind, id, deleted }) => kind === 'project' && id === manifest.projectId && !deleted,
  );
  if (manifest.content === 'project' && !hasSettings) throw damaged('the project’s settings are missing');
  return { manifest, versions, files, view: await jsonOf(VIEW) };
}
