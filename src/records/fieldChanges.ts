// Which side of a conflict changed which field. A version's `changedIn` names, for each field, the version
// that last changed it. A side has changed a field if that version is not in the other side's ancestry.
// Without `changedIn`, as in format 1, any field may have changed in the version itself.
import sameContent from 'fast-deep-equal';

import { groupBy } from '@/util/groupBy';

import { EXTRA_CODE_KEYS } from './kinds/rockCodes';
import { type AnyRecord, fieldsOf } from './register';

/** In `changedIn`, every field that is not named. */
const OTHER_FIELDS = '*';

/** Fields that only make sense together, in whichever kind has them. Each group is named as a field is. */
const FIELD_GROUPS: Record<string, readonly string[]> = {
  position: ['lat', 'lon', 'elevM', 'accuracyM', 'source'],
  place: ['holeId', 'pointId', 'intervalId', 'depthM', 'fromM', 'toM'],
  orientation: ['azimuthDeg', 'dipDeg', 'dipDirDeg', 'alphaDeg', 'betaDeg', 'compass'],
  line: ['trendDeg', 'plungeDeg'],
  recovered: ['recoveredM', 'givenTcrPct'],
  solid: ['solidM', 'givenScrPct'],
  pieces: ['piecesM', 'pieceLengthsM', 'givenRqdPct'],
  crs: ['crs', 'zone', 'hemisphere'],
  code: ['field', 'code'],
  route: ['vertices', 'lengthM', 'startedAt', 'endedAt'],
  picture: ['file', 'widthPx', 'heightPx'],
  ...Object.fromEntries(Object.entries(EXTRA_CODE_KEYS).map(([main, extra]) => [main, [main, extra]])),
};
const GROUP_OF = new Map(
  Object.entries(FIELD_GROUPS).flatMap(([name, keys]) => keys.map((key) => [key, name] as const)),
);

export interface FieldGroup {
  name: string;
  keys: string[];
}

export const valueIn = (fields: object, key: string): unknown => (fields as Record<string, unknown>)[key];

/** The fields of these versions. One that stands alone is a group of its own. */
export function fieldGroupsOf(versions: readonly AnyRecord[]): FieldGroup[] {
  // An optional field may be on one side only.
  const keys = [...new Set(versions.flatMap((version) => Object.keys(fieldsOf(version))))];
  const groups = groupBy(keys, (key) => GROUP_OF.get(key) ?? key);
  return Array.from(groups, ([name, members]) => ({ name, keys: members }));
}

export function agreeOn(keys: readonly string[], a: object, b: object): boolean {
  return keys.every((key) => sameContent(valueIn(a, key), valueIn(b, key)));
}

export function hasSeen(head: AnyRecord, version: string): boolean {
  return head.version === version || head.replaces.includes(version);
}

function lastChangeOf({ contentOf, changedIn, version }: AnyRecord, key: string): string {
  return contentOf ?? changedIn?.[key] ?? changedIn?.[OTHER_FIELDS] ?? version;
}

/** Whether `side` changed these fields since it parted from `other`, which left them alone. */
export function changedAlone(keys: readonly string[], side: AnyRecord, other: AnyRecord): boolean {
  const changed = (one: AnyRecord, against: AnyRecord): boolean =>
    keys.some((key) => !hasSeen(against, lastChangeOf(one, key)));
  return changed(side, other) && !changed(other, side);
}

/** Those of `heads` whose value for these fields no other head has moved on from. */
export function latestOn(keys: readonly string[], heads: readonly AnyRecord[]): AnyRecord[] {
  return heads.filter(
    (head) =>
      !heads.some(
        (other) => other !== head && !agreeOn(keys, head, other) && changedAlone(keys, other, head),
      ),
  );
}

/** The `changedIn` of a new version with these fields. None where it replaces no content. */
export function changesIn(
  version: string,
  fields: object,
  replaced: readonly AnyRecord[],
): Pick<AnyRecord, 'changedIn'> {
  const heads = replaced.filter((head) => !head.purged);
  if (heads.length === 0) return {};
  const changedIn = { [OTHER_FIELDS]: lastChangeOf(heads[0], OTHER_FIELDS) } as Record<string, string>;
  for (const key of Object.keys(fields)) {
    const keptFrom = latestOn([key], heads).find((head) => agreeOn([key], head, fields));
    const lastChange = keptFrom ? lastChangeOf(keptFrom, key) : version;
    if (lastChange !== changedIn[OTHER_FIELDS]) changedIn[key] = lastChange;
  }
  return { changedIn };
}
