// A version lists every version that it replaces, so a record edited often would write its whole history
// with each edit. In a journal, such a version names only the one that it `follows`.
import sameContent from 'fast-deep-equal';

import type { AnyRecord, Kind } from '@/records/register';
import { ancestryOf } from '@/records/versions';

export interface HeldVersions {
  headsOf(kind: Kind, id: string): readonly AnyRecord[];
}

type Journalled = AnyRecord & { follows?: string };

/** A short history is written whole, and so needs no other line to be readable. */
const MOST_LISTED = 8;

const ancestryAfter = (head: AnyRecord): string[] => head.replaces.concat(head.version);

/** `held` is the state before these versions. */
export function withShortAncestry(versions: readonly AnyRecord[], held: HeldVersions): Journalled[] {
  // When it is read, a record's first version in a commit has replaced what a second would follow.
  const seen = new Set<string>();
  return versions.map((version) => {
    if (version.replaces.length <= MOST_LISTED || seen.has(version.id)) return version;
    seen.add(version.id);
    const heads = held.headsOf(version.kind, version.id);
    const followsOnlyHead = heads.length === 1 && sameContent(version.replaces, ancestryAfter(heads[0]));
    return followsOnlyHead ? { ...version, replaces: [], follows: heads[0].version } : version;
  });
}

export function withWholeAncestry(versions: readonly Journalled[], held: HeldVersions): AnyRecord[] {
  return versions.map((journalled) => {
    if (journalled.follows === undefined) return journalled;
    const { follows, ...version } = journalled;
    const heads = held.headsOf(version.kind, version.id);
    const head = heads.find((each) => each.version === follows);
    // If damage took that version, this one still replaces all that came before it.
    return { ...version, replaces: head ? ancestryAfter(head) : [...ancestryOf(heads), follows] };
  });
}
