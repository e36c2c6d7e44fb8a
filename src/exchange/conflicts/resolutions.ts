// The ways out of a conflict. Each gives the same content and ids on every device, so that the same choice
// made on two of them settles it.
import { agreeOn, type FieldGroup, fieldGroupsOf, hasSeen, latestOn, valueIn } from '@/records/fieldChanges';
import { type AnyRecord, fieldsOf } from '@/records/register';
import { ancestryOf, isOwnDeletion, sidesOf } from '@/records/versions';
import { type Change, changeOf, type Resolution } from '@/storage/project/author';
import type { OpenProject } from '@/storage/project/openProject';

import { disputesOf, writerOf } from '../archive/review';
import { nameUuid } from '../tables/importing/derivedId';

/** Fields on which the sides differ. */
export interface Difference extends FieldGroup {
  /** The place of the side to take, unless the user says otherwise. Null where only the user can tell. */
  suggested: number | null;
  /** More than one side changed these fields, or may have. */
  clash: boolean;
}

/** For each difference, by name, the place of the side that is taken. */
export type Picks = Record<string, number | null>;

const isBlank = (value: unknown): boolean => (value ?? '') === '' || (Array.isArray(value) && !value.length);

export function differencesOf(heads: readonly AnyRecord[]): Difference[] {
  const sides = sidesOf(heads);
  const shown = sides.map(([first]) => first);
  return fieldGroupsOf(shown).flatMap(({ name, keys }): Difference[] => {
    if (shown.every((side) => agreeOn(keys, side, shown[0]))) return [];
    const placeOf = (head: AnyRecord): number => shown.findIndex((side) => agreeOn(keys, side, head));
    const places = [...new Set(latestOn(keys, sides.flat()).map(placeOf))].filter((place) => place !== -1);
    const clash = places.length !== 1;
    // In a clash, a value that stands against blanks alone is the likely one.
    const likely = places.filter(
      (place) => !clash || keys.some((key) => !isBlank(valueIn(shown[place], key))),
    );
    return [{ name, keys, clash, suggested: likely.length === 1 ? likely[0] : null }];
  });
}

/** One side's content, in place of all the heads. */
export function keeping(kept: AnyRecord, heads: readonly AnyRecord[]): Resolution {
  return { change: changeOf(kept), replaced: heads };
}

/** The sides combined, as picked or else as suggested. Null while a difference has neither. */
export function combining(heads: readonly AnyRecord[], picks: Picks = {}): Resolution | null {
  const shown = sidesOf(heads).map(([first]) => first);
  const fields: Record<string, unknown> = fieldsOf(shown[0]);
  for (const { name, keys, suggested } of differencesOf(heads)) {
    const place = picks[name] ?? suggested;
    if (place === null) return null;
    for (const key of keys) fields[key] = valueIn(shown[place], key);
  }
  return { change: { ...changeOf(shown[0]), fields } as Change, replaced: heads };
}

/** The conflicts that can be combined without dropping anyone's change, a deletion included. */
export function combiningAllWithoutClash(project: OpenProject): Resolution[] {
  return disputesOf(project).flatMap(({ kind, id }) => {
    const heads = project.headsOf(kind, id);
    const safe = !heads.some(isOwnDeletion) && !differencesOf(heads).some(({ clash }) => clash);
    return (safe && combining(heads)) || [];
  });
}

/** The logger's own version first, then by device. Unlike the order of heads, it is the same everywhere. */
function inSharedOrder(heads: readonly AnyRecord[]): AnyRecord[] {
  const keyOf = ({ deviceId, createdBy, version }: AnyRecord): string =>
    `${deviceId === createdBy ? 0 : 1} ${deviceId} ${version}`;
  return [...heads].sort((a, b) => (keyOf(a) < keyOf(b) ? -1 : 1));
}

/**
 * The side of whoever logged the record stays, and each other becomes a record of its own, named after its
 * device. A sample keeps its number, which is on a bag.
 */
export function keepingAll(project: OpenProject, heads: readonly AnyRecord[]): Resolution[] {
  const [kept, ...others] = sidesOf(inSharedOrder(heads)).map(([first]) => first);
  const copies = others.map((side): Resolution => {
    // The version with which this side parted from the rest, so that its later edits lead to the same copy.
    const rest = [kept, ...others].filter((other) => other !== side);
    const parting = ancestryOf([side]).find((version) => !rest.some((other) => hasSeen(other, version)));
    const renamed = 'name' in side &&
      side.kind !== 'sample' && { name: `${side.name} (${writerOf(project, side)})` };
    const id = nameUuid(`${side.id} ${parting}`);
    return { change: changeOf({ ...side, ...renamed, id }), replaced: [side] };
  });
  return [keeping(kept, heads), ...copies];
}
