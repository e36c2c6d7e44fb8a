// A release may add an optional field within a format, and an older one may leave it out. So a field
// that is absent was unknown to the writer: only null clears one. See docs/formats.md.
import { type AnyRecord, fieldsOf } from '@/records/register';

/** The version, with the fields that it lacks and `others` of its record have. The same object if none. */
export function withFieldsOf(version: AnyRecord, others: readonly AnyRecord[]): AnyRecord {
  if (version.purged) return version;
  let filled = version;
  for (const other of others) {
    if (Object.keys(other).every((key) => key in filled)) continue;
    const lacking = Object.entries(fieldsOf(other)).filter(
      ([key, value]) => value !== undefined && !(key in filled),
    );
    if (lacking.length > 0) filled = { ...filled, ...Object.fromEntries(lacking) };
  }
  return filled;
}
