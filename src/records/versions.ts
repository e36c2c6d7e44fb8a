// A record's "heads" are its versions that no other replaces: one, or several after a merge.
// This device's own side comes first, and an edit takes the place of the side that it replaces.
import sameContent from 'fast-deep-equal';

import { groupBy } from '@/util/groupBy';

import { agreeOn, changedAlone, fieldGroupsOf, hasSeen } from './fieldChanges';
import { holdsMore } from './purgedVersions';
import { type AnyRecord, fieldsOf } from './register';

/** The heads once `incoming` is known. The same array where it brings nothing new. */
export function withVersion(heads: readonly AnyRecord[], incoming: AnyRecord): readonly AnyRecord[] {
  const poorer = heads.find((head) => head.version === incoming.version && holdsMore(incoming, head));
  if (poorer) return heads.map((head) => (head === poorer ? incoming : head));
  if (heads.some((head) => hasSeen(head, incoming.version))) return heads;
  const isReplaced = (head: AnyRecord): boolean => incoming.replaces.includes(head.version);
  const place = heads.findIndex(isReplaced);
  const kept = heads.filter((head) => !isReplaced(head));
  kept.splice(place === -1 ? kept.length : place, 0, incoming);
  return kept;
}

/** A deletion of the record itself. One that only went with a record above it holds while that one is deleted. */
export function isOwnDeletion(head: AnyRecord): boolean {
  return head.deleted && !head.deletedWith;
}

export function haveSameContent(a: AnyRecord, b: AnyRecord): boolean {
  return sameContent(fieldsOf(a), fieldsOf(b));
}

/** What a version that replaces all of `heads` must list. Each comes after those that it replaced. */
export function ancestryOf(heads: readonly AnyRecord[]): string[] {
  return [...new Set(heads.flatMap((head) => [...head.replaces, head.version]))];
}

/** Whether `older` has no change that `newer` lacks, as when it was only deleted and restored. */
function overtakes(newer: AnyRecord, older: AnyRecord): boolean {
  return fieldGroupsOf([newer, older]).every(
    ({ keys }) => agreeOn(keys, newer, older) || changedAlone(keys, newer, older),
  );
}

/**
 * The contents that a record's heads offer, each with the heads that stand behind it: first those that say
 * it, then those that it overtakes. More than one side is a conflict. An edit outlives a deletion made beside it.
 */
export function sidesOf(heads: readonly AnyRecord[]): AnyRecord[][] {
  const alive = heads.some((head) => !head.deleted);
  const alike: AnyRecord[][] = [];
  for (const head of heads) {
    if (head.purged || (alive && isOwnDeletion(head))) continue;
    const same = alike.find(([first]) => haveSameContent(first, head));
    if (same) same.push(head);
    else alike.push([head]);
  }
  if (alike.length < 2) return alike;

  const covers = (newer: AnyRecord[], older: AnyRecord[]): boolean =>
    newer !== older && older.every((old) => newer.some((head) => overtakes(head, old)));
  const newest = alike.filter((group) => !alike.some((other) => covers(other, group)));
  const sides = groupBy(alike, (group) => newest.find((other) => covers(other, group)) ?? group);
  return Array.from(sides, ([first, groups]) => first.concat(...groups.filter((group) => group !== first)));
}

/** The version that lists, totals and tables use. It is deleted only if every head is. */
export function leadingVersion(heads: readonly AnyRecord[], sides = sidesOf(heads)): AnyRecord {
  const leading = sides[0]?.[0] ?? heads[0];
  return leading.deleted && heads.some((head) => !head.deleted) ? { ...leading, deleted: false } : leading;
}
