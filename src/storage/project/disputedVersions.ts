// The versions that a local change needs when a merge has left a record, or one above it, in dispute.
import type { AnyRecord } from '@/records/register';
import { sidesOf } from '@/records/versions';

import { changeOf, type Deletion, type Stamp } from './author';
import type { RecordIndex } from './recordIndex';

/** Deletes or restores each side of a record by itself, so that Undo loses neither, nor whose it is. */
export function stampEachSide(stamp: Stamp, heads: readonly AnyRecord[], deletion?: Deletion): AnyRecord[] {
  const tombstones = heads.filter((head) => head.purged);
  return sidesOf(heads.filter((head) => !head.purged)).map((side, place) => {
    const next = stamp(changeOf(side[0]), [...side, ...tombstones], deletion);
    return place === 0 ? next : { ...next, version: `${next.version}-${place}`, deviceId: side[0].deviceId };
  });
}

/**
 * A merge can bring back a deleted hole or point, because another device logged under it. Any change under
 * it then restores it for good. Otherwise, deleting that other work would hide the hole again.
 */
export function restoredAlongside(
  index: RecordIndex,
  written: readonly AnyRecord[],
  stamp: Stamp,
): AnyRecord[] {
  const broughtBack = index.disputed().filter(({ id }) => index.disputeOf(id) === 'broughtBack');
  if (broughtBack.length === 0) return [];
  const topOf = (record: AnyRecord): string | undefined => index.withAncestors(record).pop()?.id;
  const writtenIds = new Set(written.map(({ id }) => id));
  const tops = new Set(written.flatMap((record) => [topOf(record), topOf(index.find(record.id) ?? record)]));
  return broughtBack
    .filter((record) => !writtenIds.has(record.id) && tops.has(topOf(record)))
    .flatMap(({ kind, id }) => stampEachSide(stamp, index.headsOf(kind, id)));
}
