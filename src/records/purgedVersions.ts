// A purge leaves a deletion without its content: a tombstone. It takes nothing from other devices, which
// fill it with the latest content that they have, and say in `contentOf` which version that came from.
// Later content replaces earlier, so that devices agree in whatever order they meet.
import { envelopeSchema } from './envelope';
import { type AnyRecord, fieldsOf } from './register';

/** The name stays, so that an auto ID is never given twice. */
export function tombstoneOf(deletion: AnyRecord, purgedBy: string): AnyRecord {
  const name = 'name' in deletion && { name: deletion.name };
  const { contentOf: _, ...envelope } = envelopeSchema.parse(deletion);
  return { ...envelope, ...name, kind: deletion.kind, purged: true, purgedBy } as AnyRecord;
}

/** A tombstone of format 1 does not say whose it is, and is taken for this device's. */
export function isPurgedBy(deviceId: string, { purged, purgedBy = deviceId }: AnyRecord): boolean {
  return !!purged && purgedBy === deviceId;
}

/** How late the donor's content comes in the ancestry of `version`, or -1 if it is no part of it. */
function contentRank(donor: AnyRecord, { version, replaces }: AnyRecord): number {
  if (donor.purged) return -1;
  const source = donor.contentOf ?? donor.version;
  return source === version ? replaces.length : replaces.indexOf(source);
}

/** Whether `donor` has later content for `version` than it has itself. */
export function holdsMore(donor: AnyRecord, version: AnyRecord): boolean {
  return contentRank(donor, version) > contentRank(version, version);
}

/** Whether a deletion is known to lack edits that were made before it. */
export function lacksLastEdits({ contentOf, changedIn = {}, replaces }: AnyRecord): boolean {
  const lastKnown = contentOf ? replaces.indexOf(contentOf) : Infinity;
  return Object.values(changedIn).some((version) => replaces.indexOf(version) > lastKnown);
}

/** The version with the latest content that `donors` have for it. The same object if they have none later. */
export function refilled(version: AnyRecord, donors: readonly AnyRecord[]): AnyRecord {
  return donors.reduce((best, donor) => {
    if (!holdsMore(donor, best)) return best;
    if (donor.version === best.version) return donor;
    const { purged: _, purgedBy: __, ...envelope } = envelopeSchema.parse(best);
    const contentOf = donor.contentOf ?? donor.version;
    return { ...fieldsOf(donor), ...envelope, kind: best.kind, contentOf } as AnyRecord;
  }, version);
}
