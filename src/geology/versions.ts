// A record's "heads" are its versions that no other replaces: one, or several after a merge.
// This device's own side comes first, and an edit takes the place of the side that it replaces.
import sameContent from 'fast-deep-equal';

import { type AnyRecord, fieldsOf } from './records';

/** The heads once `incoming` is known. The same array where it brings nothing new. */
export function withVersion(heads: readonly AnyRecord[], incoming: AnyRecord): readonly AnyRecord[] {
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
  return heads.find((head) => !head.deleted) ?? heads[0];
}

export function saySame(a: AnyRecord, b: AnyRecord): boolean {
  return a.deleted === b.deleted && sameContent(fieldsOf(a), fieldsOf(b));
}

/** What a version that replaces all of `heads` must list. */
export function ancestryOf(heads: readonly AnyRecord[]): string[] {
  return [...new Set(heads.flatMap((head) => [...head.replaces, head.version]))];
}
