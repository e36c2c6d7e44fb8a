// Names of points, holes and samples. Order is natural (P-2 before P-10) and ignores case.
// It avoids Intl, whose collator is far too slow on Hermes for ten thousand names.

import { firstIndexWhere } from './bisect';
import { ListCache } from './listCache';
import { type ProgressTick, tickStage } from './progress';

interface Named {
  name: string;
  id?: string;
}

const sortKeys = new Map<string, string>();

/** Each run of digits is led by its length, so that plain string order is numeric order. */
function sortKey(name: string): string {
  let key = sortKeys.get(name);
  if (key === undefined) {
    key = name
      .toLowerCase()
      .replace(/0*(\d+)/g, (_, digits: string) => `0${String.fromCharCode(digits.length)}${digits}`);
    sortKeys.set(name, key);
  }
  return key;
}

export function compareNames(a: string, b: string): number {
  const keyA = sortKey(a);
  const keyB = sortKey(b);
  if (keyA !== keyB) return keyA < keyB ? -1 : 1;
  return a === b ? 0 : a < b ? -1 : 1;
}

/** Twins go by their ids, so that an edit does not swap them. */
function compareNamed(a: Named, b: Named): number {
  return compareNames(a.name, b.name) || (a.id === b.id ? 0 : a.id! < b.id! ? -1 : 1);
}

const sortedLists = new ListCache<Named, readonly Named[]>([], (before, gone, added) => {
  const left = new Set(gone);
  const kept = gone.length > 0 ? before.filter((record) => !left.has(record)) : before;
  const incoming = [...added].sort(compareNamed);
  const placeOf = (record: Named): number =>
    firstIndexWhere(kept, (other) => compareNamed(other, record) > 0);
  // New names usually sort last, so most of the list is copied in one piece.
  let taken = incoming.length > 0 ? placeOf(incoming[0]) : 0;
  const sorted = kept.slice(0, taken);
  for (const record of incoming) {
    const place = taken < kept.length ? placeOf(record) : taken;
    while (taken < place) sorted.push(kept[taken++]);
    sorted.push(record);
  }
  return sorted.concat(kept.slice(taken));
});

/** The records in name order, worked out once for each array. */
export function inNameOrder<T extends Named>(records: readonly T[]): readonly T[] {
  return sortedLists.of(records) as readonly T[];
}

/** Names that differ only in case or outer spaces would be one name on a bag or in a spreadsheet. */
export function nameKey(name: string): string {
  return name.trim().toLowerCase();
}

export function sameName(a: string, b: string): boolean {
  return nameKey(a) === nameKey(b);
}

interface NameIndex {
  byKey: Map<string, readonly Named[]>;
  sharedKeys: Set<string>;
}

const nameIndexes = new ListCache<Named, NameIndex>(
  { byKey: new Map(), sharedKeys: new Set() },
  (before, gone, added) => {
    const [byKey, sharedKeys] = [new Map(before.byKey), new Set(before.sharedKeys)];
    for (const record of gone) {
      const key = nameKey(record.name);
      const others = byKey.get(key)!.filter((other) => other !== record);
      byKey.set(key, others);
      if (others.length < 2) sharedKeys.delete(key);
    }
    for (const record of added) {
      const key = nameKey(record.name);
      const others = byKey.get(key);
      byKey.set(key, others ? [...others, record] : [record]);
      if (others?.length) sharedKeys.add(key);
    }
    return { byKey, sharedKeys };
  },
);

/** The records that bear a name. Forms ask at every keystroke, so each array is indexed once. */
export function namesakes<T extends Named>(records: readonly T[], name: string): readonly T[] {
  return (nameIndexes.of(records).byKey.get(nameKey(name)) ?? []) as readonly T[];
}

/** The records that have a namesake, in name order. */
export function withSharedNames<T extends Named>(records: readonly T[]): T[] {
  const { byKey, sharedKeys } = nameIndexes.of(records);
  return [...sharedKeys].flatMap((key) => byKey.get(key) as readonly T[]).sort(compareNamed);
}

/** Sorts and indexes a long list in steps, between which the screen can draw. */
export async function prepareNames(records: readonly Named[], tick: ProgressTick): Promise<void> {
  await sortedLists.prepare(records, tickStage(tick, 0, 0.6));
  await nameIndexes.prepare(records, tickStage(tick, 0.6, 1));
}

interface NameSeries {
  /** Starts the first series: P gives P-001. */
  prefix: string;
  initials?: string;
}

// Longer numbers are not exact in floating point, so their first digits count as part of the stem.
const NUMBERED = /^(.*?)(\d{1,14})$/;

/**
 * Continues the series of the latest numbered name, from the highest number that it ever had.
 * Pass every name ever used, deleted ones too, oldest first. With initials, only a series that
 * starts with them is continued.
 */
export function nextName(existingNames: readonly string[], { prefix, initials = '' }: NameSeries): string {
  const logger = initials.trim().toUpperCase();
  let stem = `${logger && `${logger}-`}${prefix.replace(/-$/, '')}-`;
  let width = 3;
  for (let index = existingNames.length - 1; index >= 0; index--) {
    const name = existingNames[index].trim();
    const parts = bearsInitials(name, logger) && NUMBERED.exec(name);
    if (!parts) continue;
    stem = parts[1];
    width = parts[2].length;
    break;
  }

  const series = stem.toLowerCase();
  let highest = 0;
  for (const existing of existingNames) {
    const name = nameKey(existing);
    const digits = name.startsWith(series) ? name.slice(series.length) : '';
    if (/^\d{1,15}$/.test(digits)) highest = Math.max(highest, Number(digits));
  }
  return stem + String(highest + 1).padStart(width, '0');
}

/** A name-based uuid. */
const IMPORTED_ID = /^.{8}-.{4}-5/;

type Logged = readonly { id: string; name: string; createdBy: string }[];

/**
 * The name whose series this device goes on with, given every record ever logged, oldest first: the last one
 * given here, such as a typed A00099. The app's own series gives way to the initials. An imported name is
 * passed over, as the whole team may hold it.
 */
export function nameToFollow(
  everLogged: Logged,
  deviceId: string,
  { prefix, initials }: NameSeries,
): string | undefined {
  const last = everLogged
    .findLast(
      ({ id, name, createdBy }) =>
        createdBy === deviceId && !IMPORTED_ID.test(id) && NUMBERED.test(name.trim()),
    )
    ?.name.trim();
  const automatic = new RegExp(`^(\\D{1,4}-)?${prefix}-\\d+$`, 'i');
  return last && initials && automatic.test(last) ? undefined : last;
}

/** The next name for this device: one above the highest that its series has had on any device. */
export function nextOwnName(everLogged: Logged, deviceId: string, series: NameSeries): string {
  const names = everLogged.map(({ name }) => name);
  const followed = nameToFollow(everLogged, deviceId, series);
  return followed ? nextName([...names, followed], { prefix: series.prefix }) : nextName(names, series);
}

/** The first unused name after this one, with its padding: A00099 gives A00100. Null where it ends in no number. */
export function steppedName(name: string, usedNames: readonly string[]): string | null {
  const parts = NUMBERED.exec(name.trim());
  if (!parts) return null;
  const used = new Set(usedNames.map(nameKey));
  for (let number = Number(parts[2]) + 1; ; number++) {
    const stepped = parts[1] + String(number).padStart(parts[2].length, '0');
    if (!used.has(nameKey(stepped))) return stepped;
  }
}

/** AB-001 and AB7 bear AB; ABC-001 is someone else's. */
function bearsInitials(name: string, initials: string): boolean {
  if (initials === '') return true;
  const following = name.charAt(initials.length);
  return name.toUpperCase().startsWith(initials) && following.toUpperCase() === following.toLowerCase();
}
