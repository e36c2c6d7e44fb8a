import { kindsUnder, parentIdOf } from '@/records/definitions';
import type { Dispute } from '@/records/dispute';
import { type AnyRecord, type Kind, KINDS, type LiveRecords, type Stored } from '@/records/register';
import { isOwnDeletion, leadingVersion, sidesOf, withVersion } from '@/records/versions';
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
  /** The forks whose heads differ in content, or in whether the record is deleted. */
  private readonly splits = new Map<string, 'content' | 'deletion'>();
  private disputes = new Map<string, Dispute>();
  private ancestorsOfDisputes = new Set<string>();
  /** A fork, a deletion or a child of one has changed since the last review. */
  private inDoubt = false;
  /** The records that are shown although they were deleted, because work under them is alive. */
  broughtBack: readonly AnyRecord[] = NONE;
  private changedParents?: string[];

  /** An index to try a merge on, far quicker than one built from the versions. */
  copy(): RecordIndex {
    const copy = new RecordIndex();
    for (const kind of KINDS) {
      const { leading, childrenByParent, ...table } = this.tables[kind];
      copy.tables[kind] = {
        ...table,
        leading: new Map(leading),
        childrenByParent: childrenByParent && new Map(childrenByParent),
      };
    }
    const { forks, deletions, splits } = this;
    return Object.assign(copy, {
      forks: new Map(forks),
      deletions: new Map(deletions),
      splits: new Map(splits),
      inDoubt: true,
    });
  }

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

  changedParentIds(): readonly string[] {
    return (this.changedParents ??= []);
  }

  headsOf(kind: Kind, id: string): readonly AnyRecord[] {
    const leading = this.deletions.get(id) ?? this.tables[kind].leading.get(id);
    return this.forks.get(id) ?? (leading ? [leading] : NONE);
  }

  /** Every version that no other replaces: what a snapshot or an archive holds. */
  allHeads(): AnyRecord[] {
    const leading = KINDS.flatMap((kind) => this.everLogged(kind));
    if (this.forks.size + this.deletions.size === 0) return leading;
    return leading.flatMap((record) => this.forks.get(record.id) ?? this.deletions.get(record.id) ?? record);
  }

  /** Takes in versions in any order, any number of times. Call `review` after the last of them. */
  add(versions: readonly AnyRecord[]): void {
    for (const version of versions) {
      const before = this.latest(version.kind, version.id);
      if (before) this.inDoubt ||= this.bearsOnDisputes(before);
      const after = before ? this.settle(version) : version;
      if (after.deleted) this.deletions.set(after.id, after);
      else if (before) this.deletions.delete(after.id);
      this.inDoubt ||= this.bearsOnDisputes(after);
      this.show(after, versions.length);
    }
  }

  /** Puts tombstones in the place of the heads of deleted records. */
  strip(tombstones: readonly AnyRecord[]): void {
    for (const tombstone of tombstones) {
      this.forks.delete(tombstone.id);
      this.deletions.set(tombstone.id, tombstone);
      this.show(tombstone, tombstones.length);
    }
    this.add(tombstones);
  }

  /**
   * Works out what is shown of the deleted records, and the disputes. Both are derived and never stored, so
   * archives merge alike in any order. A record that went with its parent is shown whenever the parent is.
   * - `conflict`: a record is shown, and has sides that differ.
   * - `editedAndDeleted`: one device edited what another deleted. The edit is shown.
   * - `broughtBack`: a record is deleted on every side, but is shown, because work under it is alive.
   * - `withParent`: a record went with one above it whose deletion is disputed.
   */
  review(): void {
    if (!this.inDoubt) return;
    this.inDoubt = false;
    const deletions = Array.from(this.deletions.values()).filter((deletion) => !deletion.purged);
    const inUse = new Set(
      deletions
        .filter((deletion) => this.hasLiveChild(deletion))
        .flatMap((deletion) => this.withAncestors(deletion).map(({ id }) => id)),
    );
    const isAlive = ({ id, purged }: AnyRecord): boolean =>
      !purged && (inUse.has(id) || !this.deletions.has(id));
    const deletedItself = ({ kind, id }: AnyRecord): boolean => this.headsOf(kind, id).some(isOwnDeletion);

    const unsettled = new Set(this.splits.keys());
    const changed: AnyRecord[] = [];
    // Parent by parent, as a layer goes with thousands of shapes.
    for (const siblings of groupBy(deletions, parentIdOf).values()) {
      const above = this.withAncestors(siblings[0]).slice(1);
      const decider = above.find((record) => isAlive(record) || deletedItself(record));
      const [parentShown, parentDeleted] = [!!decider && isAlive(decider), above.some(deletedItself)];
      for (const deletion of siblings) {
        const { kind, id } = deletion;
        const itself = this.forks.has(id) ? deletedItself(deletion) : isOwnDeletion(deletion);
        const back = inUse.has(id) || (parentShown && !itself);
        if (!back) unsettled.delete(id);
        else if (itself || parentDeleted) unsettled.add(id);
        if (this.latest(kind, id)?.deleted === back)
          changed.push(back ? { ...deletion, deleted: false } : deletion);
      }
    }
    for (const record of changed) this.show(record, changed.length);

    const disputes = new Map<string, Dispute>();
    const records = Array.from(unsettled).flatMap((id) => this.find(id) ?? []);
    for (const record of records) {
      const { id } = record;
      if (this.splits.get(id) === 'content') disputes.set(id, 'conflict');
      else if (deletedItself(record))
        disputes.set(id, this.deletions.has(id) ? 'broughtBack' : 'editedAndDeleted');
      else if (this.withAncestors(record).some(deletedItself)) disputes.set(id, 'withParent');
    }
    this.broughtBack = records.filter((record) => this.deletions.has(record.id) && deletedItself(record));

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

  private bearsOnDisputes(record: AnyRecord): boolean {
    if (this.splits.size + this.deletions.size === 0) return false;
    const { id } = record;
    return this.splits.has(id) || this.deletions.has(id) || this.deletions.has(parentIdOf(record) ?? '');
  }

  private hasLiveChild({ kind, id }: AnyRecord): boolean {
    for (const childKind of kindsUnder(kind)) {
      const children = this.childrenOf(childKind, id);
      if (children.length > 0 && children.some((child) => !this.deletions.has(child.id))) return true;
    }
    return false;
  }

  private show(after: AnyRecord, batchSize: number): void {
    const table = this.tables[after.kind];
    const before = table.leading.get(after.id);
    if (after === before) return;
    table.leading.set(after.id, after);
    table.revision++;
    table.live = undefined;
    if (batchSize > MOST_MOVED_ONE_BY_ONE) table.childrenByParent = undefined;
    if (table.childrenByParent) moveAmongChildren(table.childrenByParent, before, after);
    if (!this.changedParents) return;
    for (const id of [before && parentIdOf(before), parentIdOf(after)]) if (id) this.changedParents.push(id);
  }

  private settle(version: AnyRecord): AnyRecord {
    const heads = withVersion(this.headsOf(version.kind, version.id), version);
    this.splits.delete(version.id);
    if (heads.length === 1) {
      this.forks.delete(version.id);
      return heads[0];
    }
    const sides = sidesOf(heads);
    this.forks.set(version.id, heads);
    if (sides.length > 1) this.splits.set(version.id, 'content');
    else if (heads.some((head) => head.deleted !== heads[0].deleted)) this.splits.set(version.id, 'deletion');
    return leadingVersion(heads, sides);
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
