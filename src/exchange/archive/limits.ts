// What one archive may hold. The reader refuses more before it spends memory on it, and the writer shares
// a larger project among parts, so the app never writes an archive that it would refuse.
import { MOST_RECORDS_PER_PROJECT } from '@/records/limits';

import { MAX_UNPACKED_BYTES } from '../zip/readZip';

export const ARCHIVE_LIMITS = {
  versions: MOST_RECORDS_PER_PROJECT,
  recordBytes: 200e6,
  /** Records and files together. The rest is room for the manifest, the view and the zip's own headers. */
  contentBytes: MAX_UNPACKED_BYTES - 50e6,
  /** A zip holds 65,535 entries at most. */
  files: 50_000,
  manifestBytes: 5e6,
  /** A larger view is ignored, and everything shows. */
  viewBytes: 2e6,
  /** An entry is parsed whole. Only a single huge shape comes near this. */
  entryBytes: 50e6,
  entryValues: 2e6,
};
export type ArchiveLimits = typeof ARCHIVE_LIMITS;

/** Parsed, a short value such as `{}` takes twenty times its text, so an entry's values are counted too. */
export function fitsOneEntry(json: string): boolean {
  const { entryBytes, entryValues } = ARCHIVE_LIMITS;
  if (json.length > entryBytes) return false;
  if (json.length <= entryValues) return true;
  let commas = 0;
  for (let at = json.indexOf(','); at !== -1 && commas < entryValues; at = json.indexOf(',', at + 1))
    commas++;
  return commas < entryValues;
}
