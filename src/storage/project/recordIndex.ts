import { parentIdOf } from '@/records/definitions';
import type { Dispute } from '@/records/dispute';
import { type AnyRecord, type Kind, KINDS, type LiveRecords, type Stored } from '@/records/register';
import { leadingVersion, sidesOf, withVersion } from '@/records/versions';
import { groupBy } from '@/util/groupBy';

/** Records nest a few deep. The bound only stops a circle in a faulty archive. */
const MAX_NESTING = 8;

const NONE: readonly never[] = [];
/** Each move copies a parent's list of children, so a layer of thousands of shapes is quicker grouped afresh. */
const MOST_MOVED_ONE_BY_ONE = 256;

/** One kind's leading versions, with the lists made from them. Lists are built when first asked for. */
interface KindTable {
  leading: Map<string, AnyRecord>;
  revision: number;
  live?: AnyRecord[];
  childrenByParent?: Map<string | null, AnyRecord[]>;
}

/** A project's records in memory. */
export class RecordIndex implements LiveRecords {
  private readonly tables = Object.fromEntries(
    KINDS.map((kind) => [kind, { leading: new Map(), revision: 0 }]),
  ) as Record<Kind, KindTable>;
  /** Only the few records with more than one head. */
  private readonly forks = new Map<string, readonly AnyRecord[]>();
  /** The leading version of each record whose every head is a deletion. */
  private readonly deletions = new Map<string, AnyRecord>();
  private disputes = new Map<string, Dispute>();
  private ancestorsOfDisputes = new Set<string>();
  /** A deletion, or a child of one, has arrived since the last review. */
  private deletionsInDoubt = false;

  /** The leading version, even if it is deleted. */
  latest<K extends Kind>(kind: K, id: string): Stored<K> | undefined {
    return this.tables[kind].leading.get(id) as Stored<K> | undefined;
  }

  get<K extends Kind>(kind: K, id: string | null | undefined): Stored<K> | undefined {
    const record = id ? this.latest(kind, id) : undefined;
    return record?.deleted ? undefined : record;
  }

  all<K extends Kind>(kind: K): readonly Stored<K>[] {
    const table = this.tables[kind];
    table.live ??= this.everLogged(kind).filter((record) => !record.deleted);
    return table.live as Stored<K>[];
  }

  /** Deleted records too. */
  everLogged<K extends Kind>(kind: K): Stored<K>[] {
    return Array.from(this.tables[kind].leading.values()) as Stored<K>[];
  }

  childrenOf<K extends Kind>(kind: K, parentId: string): readonly Stored<K>[] {
    const table = this.tables[kind];
    table.childrenByParent ??= groupBy<string | null, AnyRecord>(this.all(kind), parentIdOf);
    return (table.childrenByParent.get(parentId) as Stored<K>[] | undefined) ?? NONE;
  }

  revisionOf(kind: Kind): number {
    return this.tables[kind].revision;
  }

  headsOf(kind: Kind, id: string): readonly AnyRecord[] {
    const leading = this.deletions.get(id) ?? this.tables[kind].leading.get(id);
    return this.forks.get(id) ?? (leading ? [leading] : NONE);
  }

  /** Every version that no other replaces: what a snapshot or an archive holds. */
  allHeads(): AnyRecord[] {
    const leading = KINDS.flatMap((kind) => this.everLogged(kind));
    if (this.forks.size + this.disputes.size === 0) return leading;
    return leading.flatMap((record) => this.headsOf(record.kind, record.id));
  }

  /** Takes in versions in any order, any number of times. Call `review` after the last of them. */
  add(versions: readonly AnyRecord[]): void {
    for (const version of versions) {
      if (versions.length > MOST_MOVED_ONE_BY_ONE) this.tables[version.kind].childrenByParent = undefined;
      const after = this.latest(version.kind, version.id) ? this.settle(version) : version;
      if (after.deleted) this.deletions.set(after.id, after);
      else this.deletions.delete(after.id);
      this.deletionsInDoubt ||= after.deleted || this.deletions.has(parentIdOf(after) ?? '');
      this.show(after);
    }
  }

  /** Puts tombstones in the place of the heads of deleted records. */
  strip(tombstones: readonly AnyRecord[]): void {
    for (const tombstone of tombstones) {
      this.forks.delete(tombstone.id);
      this.deletions.set(tombstone.id, tombstone);
      this.show(tombstone);
    }
    this.add(tombstones);
  }

  /**
   * Works out the disputes. They are derived and never stored, so archives merge alike in any order.
   * Three things can be unsettled after a merge:
   * - `conflict`: a record has live versions that differ.
   * - `editedAndDeleted`: one device edited what another deleted. The edit is shown.
   * - `broughtBack`: a record is deleted on every side, but is shown, because work under it is alive or
   *   because it was deleted along with a record that is shown.
   */
  review(): void {
    if (!this.deletionsInDoubt && this.forks.size + this.disputes.size === 0) return;
    this.deletionsInDoubt = false;
    const disputes = new Map<string, Dispute>();
    // The ids of the records whose deletion does not hold.
    const contested = new Set<string | undefined>();

    // Records with several heads: do the live ones differ, and is a deletion among them?
    for (const [id, heads] of this.forks) {
      const live = heads.filter((head) => !head.deleted);
      if (live.length > 0 && live.length < heads.length) contested.add(id);
      if (sidesOf(live).length > 1) disputes.set(id, 'conflict');
      else if (contested.has(id)) disputes.set(id, 'editedAndDeleted');
    }

    // A live child contests the deletion of its parent, and of every deleted record above that.
    const deletions = Array.from(this.deletions.values()).filter((deletion) => !deletion.purged);
    for (const deletion of deletions) {
      const inUse = KINDS.some((kind) =>
        this.childrenOf(kind, deletion.id).some((child) => !this.deletions.has(child.id)),
      );
      if (!inUse) continue;
      for (const { id } of this.withAncestors(deletion)) if (this.deletions.has(id)) contested.add(id);
    }

    // Show what is contested, with all that was deleted along with it, and hide what no longer is.
    for (const deletion of deletions) {
      const back = contested.has(deletion.id) || contested.has(deletion.deletedWith);
      if (back) disputes.set(deletion.id, 'broughtBack');
      const shown = this.latest(deletion.kind, deletion.id);
      if (shown?.deleted === back) this.show(back ? { ...deletion, deleted: false } : deletion);
    }

    this.disputes = disputes;
    this.ancestorsOfDisputes = new Set(
      this.disputed().flatMap((record) =>
        this.withAncestors(record)
          .slice(1)
          .map(({ id }) => id),
      ),
    );
  }

  disputeOf(id: string): Dispute | undefined {
    return this.disputes.get(id);
  }

  holdsDispute(id: string): boolean {
    return this.ancestorsOfDisputes.has(id);
  }

  disputed(): AnyRecord[] {
    return Array.from(this.disputes.keys()).flatMap((id) => this.find(id) ?? []);
  }

  forkOf(id: string): readonly AnyRecord[] {
    return this.forks.get(id) ?? NONE;
  }

  /** Of any kind, even if it is deleted. */
  find(id: string | null): AnyRecord | undefined {
    const kind = id === null ? undefined : KINDS.find((each) => this.tables[each].leading.has(id));
    return kind && this.latest(kind, id as string);
  }

  /** The record, then its parent, and so on up. */
  withAncestors(record: AnyRecord): AnyRecord[] {
    const chain: AnyRecord[] = [];
    let next: AnyRecord | undefined = record;
    for (; next && chain.length < MAX_NESTING; next = this.find(parentIdOf(next))) chain.push(next);
    return chain;
  }

  private show(after: AnyRecord): void {
    const table = this.tables[after.kind];
    const before = table.leading.get(after.id);
    if (after === before) return;
    table.leading.set(after.id, after);
    table.revision++;
    table.live = undefined;
    if (table.childrenByParent) moveAmongChildren(table.childrenByParent, before, after);
  }

  private settle(version: AnyRecord): AnyRecord {
    const heads = withVersion(this.headsOf(version.kind, version.id), version);
    if (heads.length > 1) this.forks.set(version.id, heads);
    else this.forks.delete(version.id);
    return leadingVersion(heads);
  }
}

/** A parent whose children changed gets a new array and the others keep theirs, so summaries can be cached by array. */
function moveAmongChildren(
  childrenByParent: Map<string | null, AnyRecord[]>,
  before: AnyRecord | undefined,
  after: AnyRecord,
): void {
  const oldParentId = before && parentIdOf(before);
  const newParentId = after.deleted ? null : parentIdOf(after);
  const oldSiblings = (oldParentId && childrenByParent.get(oldParentId)) || [];
  const place = before ? oldSiblings.indexOf(before) : -1;
  if (oldParentId && place !== -1) {
    const stays = oldParentId === newParentId;
    childrenByParent.set(oldParentId, [
      ...oldSiblings.slice(0, place),
      ...(stays ? [after] : []),
      ...oldSiblings.slice(place + 1),
    ]);
    if (stays) return;
  }
  if (newParentId) childrenByParent.set(newParentId, (childrenByParent.get(newParentId) ?? []).concat(after));
}
