// A record's "heads" are its versions that no other replaces: one, or several after a merge.
// This device's own side comes first, and an edit takes the place of the side that it replaces.
import sameContent from 'fast-deep-equal';

import { envelopeSchema } from './envelope';
import { type AnyRecord, fieldsOf } from './register';

/** The heads once `incoming` is known. The same array where it brings nothing new. */
export function withVersion(heads: readonly AnyRecord[], incoming: AnyRecord): readonly AnyRecord[] {
  const tombstone = heads.find((head) => head.purged && head.version === incoming.version);
  if (tombstone && !incoming.purged) return heads.map((head) => (head === tombstone ? incoming : head));
  if (heads.some((head) => head.version === incoming.version || head.replaces.includes(incoming.version))) {
    return heads;
  }
  const isReplaced = (head: AnyRecord): boolean => incoming.replaces.includes(head.version);
  const place = heads.findIndex(isReplaced);
  const kept = heads.filter((head) => !isReplaced(head));
  kept.splice(place === -1 ? kept.length : place, 0, incoming);
  return kept;
}

/** The version that lists, totals and tables use. An edit outlives a deletion made beside it. */
export function leadingVersion(heads: readonly AnyRecord[]): AnyRecord {
  return heads.find((head) => !head.deleted) ?? heads.find((head) => !head.purged) ?? heads[0];
}

export function haveSameContent(a: AnyRecord, b: AnyRecord): boolean {
  return a.deleted === b.deleted && sameContent(fieldsOf(a), fieldsOf(b));
}

/** What a version that replaces all of `heads` must list. */
export function ancestryOf(heads: readonly AnyRecord[]): string[] {
  return [...new Set(heads.flatMap((head) => [...head.replaces, head.version]))];
}

/** The heads, with those that say the same put together. */
export function sidesOf(heads: readonly AnyRecord[]): AnyRecord[][] {
  const sides: AnyRecord[][] = [];
  for (const head of heads) {
    const side = sides.find(([first]) => haveSameContent(first, head));
    if (side) side.push(head);
    else sides.push([head]);
  }
  return sides;
}

/** A deletion without its content. The name stays, so that an auto ID is never given twice. */
export function tombstoneOf(deletion: AnyRecord): AnyRecord {
  const name = 'name' in deletion && { name: deletion.name };
  return { ...envelopeSchema.parse(deletion), ...name, kind: deletion.kind, purged: true } as AnyRecord;
}

/** A purged deletion with its content back, if one of `donors` is that version or one that it replaced. */
export function refilled(tombstone: AnyRecord, donors: readonly AnyRecord[]): AnyRecord {
  const whole = donors.filter((donor) => !donor.purged);
  const donor =
    whole.find(({ version }) => version === tombstone.version) ??
    whole.find(({ version }) => tombstone.replaces.includes(version));
  if (!donor) return tombstone;
  const { purged: _, ...envelope } = tombstone;
  return { ...envelope, ...fieldsOf(donor) } as AnyRecord;
}
