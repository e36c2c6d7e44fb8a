import {
  type AnyRecord,
  type Kind,
  KINDS,
  parentIdOf,
  type LiveRecords,
  type Stored,
} from '@/geology/records';
import { leadingVersion, withVersion } from '@/geology/versions';

const NONE: readonly never[] = [];
/** Each move copies a family, so a layer of thousands of shapes is quicker grouped afresh. */
const MOST_MOVED_ONE_BY_ONE = 256;

/** One kind's leading versions, with the lists made from them. Lists are built when first asked for. */
interface KindTable {
  leading: Map<string, AnyRecord>;
  edition: number;
  live?: AnyRecord[];
  families?: Map<string, AnyRecord[]>;
}

/** A project's records in memory. */
export class RecordIndex implements LiveRecords {
  private readonly tables = Object.fromEntries(
    KINDS.map((kind) => [kind, { leading: new Map(), edition: 0 }]),
  ) as Record<Kind, KindTable>;
  /** Only the few records with more than one head. */
  private readonly forks = new Map<string, readonly AnyRecord[]>();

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
    table.families ??= groupByParent(this.all(kind));
    return (table.families.get(parentId) as Stored<K>[] | undefined) ?? NONE;
  }

  editionOf(kind: Kind): number {
    return this.tables[kind].edition;
  }

  headsOf(kind: Kind, id: string): readonly AnyRecord[] {
    const leading = this.tables[kind].leading.get(id);
    return this.forks.get(id) ?? (leading ? [leading] : NONE);
  }

  /** Every version that no other replaces: what a snapshot or an archive holds. */
  allHeads(): AnyRecord[] {
    const leading = KINDS.flatMap((kind) => this.everLogged(kind));
    return this.forks.size === 0 ? leading : leading.flatMap((record) => this.forks.get(record.id) ?? record);
  }

  /** Takes in versions in any order, any number of times. */
  add(versions: readonly AnyRecord[]): void {
    for (const version of versions) {
      const table = this.tables[version.kind];
      const before = table.leading.get(version.id);
      const after = before ? this.settle(version) : version;
      if (after === before) continue;
      table.leading.set(after.id, after);
      table.edition++;
      table.live = undefined;
      if (versions.length > MOST_MOVED_ONE_BY_ONE) table.families = undefined;
      if (table.families) moveInFamilies(table.families, before, after);
    }
  }

  private settle(version: AnyRecord): AnyRecord {
    const heads = withVersion(this.headsOf(version.kind, version.id), version);
    if (heads.length > 1) this.forks.set(version.id, heads);
    else this.forks.delete(version.id);
    return leadingVersion(heads);
  }
}

function groupByParent(records: readonly AnyRecord[]): Map<string, AnyRecord[]> {
  const families = new Map<string, AnyRecord[]>();
  for (const record of records) {
    const parentId = parentIdOf(record);
    if (parentId === null) continue;
    const family = families.get(parentId);
    if (family) family.push(record);
    else families.set(parentId, [record]);
  }
  return families;
}

/** A changed family gets a new array and the others keep theirs, so summaries can be cached by array. */
function moveInFamilies(
  families: Map<string, AnyRecord[]>,
  before: AnyRecord | undefined,
  after: AnyRecord,
): void {
  const oldParentId = before && parentIdOf(before);
  const newParentId = after.deleted ? null : parentIdOf(after);
  const oldFamily = (oldParentId && families.get(oldParentId)) || [];
  const place = before ? oldFamily.indexOf(before) : -1;
  if (oldParentId && place !== -1) {
    const stays = oldParentId === newParentId;
    families.set(oldParentId, [
      ...oldFamily.slice(0, place),
      ...(stays ? [after] : []),
      ...oldFamily.slice(place + 1),
    ]);
    if (stays) return;
  }
  if (newParentId) families.set(newParentId, (families.get(newParentId) ?? []).concat(after));
}
