// The versions that a local change needs when a merge has left a record, or one above it, in dispute.
import type { AnyRecord } from '@/records/register';
import { sidesOf } from '@/records/versions';

import { changeOf, type Deletion, type Stamp } from './author';
import type { RecordIndex } from './recordIndex';

/** Deletes or restores each side of a record by itself, so that Undo loses neither, nor whose it is. */
export function stampEachSide(stamp: Stamp, heads: readonly AnyRecord[], deletion?: Deletion): AnyRecord[] {
  const sides = sidesOf(heads);
  if (sides.length === 1)
    return [stamp(changeOf(sides[0][0]), [...new Set([...sides[0], ...heads])], deletion)];
  return sides.map((side, place) => {
    const next = stamp(changeOf(side[0]), side, deletion);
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
  if (index.broughtBack.length === 0) return [];
  const writtenIds = new Set(written.map(({ id }) => id));
  const above = new Set(
    written
      .flatMap((record) => [record, index.find(record.id) ?? record])
      .flatMap((record) => index.withAncestors(record).map(({ id }) => id)),
  );
  return index.broughtBack
    .filter(({ id }) => above.has(id) && !writtenIds.has(id))
    .flatMap(({ kind, id }) => stampEachSide(stamp, index.headsOf(kind, id)));
}
