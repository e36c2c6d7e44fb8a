import { kindsUnder, parentIdOf } from '@/records/definitions';
import type { Dispute } from '@/records/dispute';
import { tombstoneOf } from '@/records/purgedVersions';
import {
  type AnyRecord,
  type Fields,
  type Kind,
  KINDS,
  type Project,
  type LiveRecords,
  type Stored,
} from '@/records/register';
import { haveSameContent, isOwnDeletion, sidesOf } from '@/records/versions';

import { Listeners } from '@/util/listeners';
import { type OnProgress, progressTicker, stage } from '@/util/progress';
import type { FileStore } from '../files/fileStore';
import { refuseNewerSidecars } from '../files/sidecarFile';
import type { DamageReport } from '../journal/damageReport';
import { Journal } from '../journal/journal';
import { type Author, type Change, type Resolution, type Stamp, stampFor } from './author';
import { restoredAlongside, stampEachSide } from './disputedVersions';
import { RecordIndex } from './recordIndex';
import { WriteQueue } from './writeQueue';

export type { Change };

export class UnreadableProjectError extends Error {
  constructor() {
    super(
      'The files of this project cannot be read, and have been left as they are. Import its archive to mend it.',
    );
  }
}

/** The repository of one project. Memory changes only after the disk has: what is shown is saved. */
export class OpenProject implements LiveRecords {
  /** Rises with every change to the records. */
  revision = 0;
  /** Rises whenever a merge brings or mends files. */
  filesRevision = 0;
  /** For reading only. */
  readonly index = new RecordIndex();
  private readonly journal: Journal;
  private readonly listeners = new Listeners<readonly AnyRecord[]>();

  private constructor(
    readonly files: FileStore,
    readonly folder: string,
    readonly id: string,
    readonly author: Author,
    private readonly queue: WriteQueue,
  ) {
    this.journal = new Journal(files, folder, author);
  }

  static async load(
    files: FileStore,
    folder: string,
    id: string,
    author: Author,
    queue = new WriteQueue(),
    onProgress?: OnProgress,
  ): Promise<OpenProject> {
    await refuseNewerSidecars(files, folder);
    const project = new OpenProject(files, folder, id, author, queue);
    await project.journal.read(project.index, onProgress);
    project.index.review();
    if (!project.get('project', id)) throw new UnreadableProjectError();
    return project;
  }

  get settings(): Project {
    return this.index.get('project', this.id) as Project;
  }

  get damagedFiles(): readonly string[] {
    return this.journal.damagedFiles;
  }

  get damage(): DamageReport {
    return this.journal.damage;
  }

  /** Mends, compacts or tidies the files in the background, where they need it. Never call it during a save. */
  startUpkeep(): void {
    if (this.journal.needsUpkeep) this.queue.startBackground(() => this.journal.upkeep(this.index));
  }

  get<K extends Kind>(kind: K, id: string | null | undefined): Stored<K> | undefined {
    return this.index.get(kind, id);
  }

  all<K extends Kind>(kind: K): readonly Stored<K>[] {
    return this.index.all(kind);
  }

  childrenOf<K extends Kind>(kind: K, parentId: string): readonly Stored<K>[] {
    return this.index.childrenOf(kind, parentId);
  }

  revisionOf(kind: Kind): number {
    return this.index.revisionOf(kind);
  }

  changedParentIds(): readonly string[] {
    return this.index.changedParentIds();
  }

  /** Deleted records too, so that an auto ID is never given twice. */
  everLogged<K extends Kind>(kind: K): Stored<K>[] {
    return this.index.everLogged(kind);
  }

  headsOf(kind: Kind, id: string): readonly AnyRecord[] {
    return this.index.headsOf(kind, id);
  }

  allHeads(): AnyRecord[] {
    return this.index.allHeads();
  }

  disputeOf(id: string): Dispute | undefined {
    return this.index.disputeOf(id);
  }

  newId(): string {
    return this.author.newId();
  }

  /** The listener gets the versions of each commit, once they are on disk. */
  readonly subscribe = this.listeners.subscribe;

  async save<K extends Kind>(kind: K, id: string, fields: Fields<K>): Promise<Stored<K>> {
    await this.saveAll([{ kind, id, fields } as Change]);
    return this.index.latest(kind, id) as Stored<K>;
  }

  /** Saves in one step: all or nothing. An unchanged record gets no new version. */
  saveAll(changes: readonly Change[], onProgress?: OnProgress): Promise<void> {
    return this.commit(
      async (stamp) => {
        const tick = progressTicker(stage(onProgress, 0, 0.4));
        // By id, since a record gets one version in a commit.
        const versions = new Map<string, AnyRecord>();
        for (let done = 0; done < changes.length; done++) {
          if (done % 256 === 255) await tick(done, changes.length);
          const change = changes[done];
          const shown: AnyRecord | undefined = this.get(change.kind, change.id);
          const version = stamp(change, this.leadingSide(change.kind, change.id));
          if (shown && haveSameContent(shown, version)) versions.delete(change.id);
          else versions.set(change.id, version);
        }
        return Array.from(versions.values());
      },
      stage(onProgress, 0.4, 1),
    );
  }

  /** Marks a record as deleted, with all that belongs to it. Its content stays, so `restore` can undo this. */
  remove(id: string): Promise<void> {
    return this.commit(async (stamp) => {
      const records = [...KINDS.flatMap((kind) => this.get(kind, id) ?? []), ...this.descendantsOf(id)];
      const tick = progressTicker();
      const versions: AnyRecord[] = [];
      for (const [done, record] of records.entries()) {
        if (done % 256 === 255) await tick(done, records.length);
        const deletion = { deleted: true, ...(record.id !== id && { deletedWith: id }) };
        versions.push(...stampEachSide(stamp, this.headsOf(record.kind, record.id), deletion));
      }
      return versions;
    });
  }

  /** Brings back a deleted record, and any deleted record above it. What was deleted with them follows. */
  restore(id: string): Promise<void> {
    return this.commit((stamp) => {
      const record = this.index.find(id);
      return (record && !record.purged ? this.index.withAncestors(record) : [])
        .filter(({ deleted }) => deleted)
        .flatMap((each) => stampEachSide(stamp, this.headsOf(each.kind, each.id)));
    });
  }

  /** Ends disputes, all in one step. */
  resolve(resolutions: readonly Resolution[], onProgress?: OnProgress): Promise<void> {
    return this.commit(
      (stamp) => resolutions.map(({ change, replaced }) => stamp(change, replaced)),
      onProgress,
    );
  }

  /** Tells the screens, which may be showing those files as missing. */
  filesArrived(): void {
    this.filesRevision++;
    this.announce([]);
  }

  /** Stores other devices' versions as they are, all or nothing. */
  addVersions(versions: readonly AnyRecord[], onProgress?: OnProgress): Promise<void> {
    return this.queue.run(() => this.store(versions, onProgress));
  }

  /** Strips the content of deleted records from both generations. `choose` is asked once earlier writes are done. */
  purge(choose: () => AnyRecord[], onProgress?: OnProgress): Promise<void> {
    return this.queue.run(async () => {
      // The photos of a missing record would be taken for strays.
      if (this.damage.mayLackRecords)
        throw new Error('Records may be missing after damage. Check them, and dismiss that warning first.');
      await this.queue.backgroundDone();
      const heads = choose().flatMap(({ kind, id }) => this.headsOf(kind, id));
      const tombstones = new Map(heads.map((head) => [head, tombstoneOf(head, this.author.deviceId)]));
      const remaining = this.allHeads().map((head) => tombstones.get(head) ?? head);
      await this.journal.renew(remaining, onProgress);
      this.index.strip(Array.from(tombstones.values()));
      this.announce([]);
    });
  }

  deletedRecords(): AnyRecord[] {
    return KINDS.flatMap((kind) =>
      this.everLogged(kind).filter((record) => record.deleted && !record.purged),
    );
  }

  /** Whether it was deleted by itself, and not only along with a record above it. */
  wasDeletedItself({ kind, id }: AnyRecord): boolean {
    return this.headsOf(kind, id).some(isOwnDeletion);
  }

  /** Resolves when nothing is being written. */
  settled(): Promise<void> {
    return this.queue.settled();
  }

  /** Even if it is deleted. */
  parentOf(record: AnyRecord): AnyRecord | undefined {
    return this.index.find(parentIdOf(record));
  }

  descendantsOf(id: string, kinds: readonly Kind[] = KINDS): AnyRecord[] {
    return kinds
      .flatMap((kind) => this.childrenOf(kind, id))
      .flatMap((child) => [child, ...this.descendantsOf(child.id, kindsUnder(child.kind))]);
  }

  /** The heads that an edit replaces: those behind the content on show. */
  private leadingSide(kind: Kind, id: string): readonly AnyRecord[] {
    const heads = this.index.headsOf(kind, id);
    return heads.length < 2 ? heads : (sidesOf(heads)[0] ?? heads);
  }

  private commit(
    build: (stamp: Stamp) => AnyRecord[] | Promise<AnyRecord[]>,
    onProgress?: OnProgress,
  ): Promise<void> {
    return this.queue.run(async () => {
      const stamp = stampFor(this.author, this.id);
      const built = await build(stamp);
      if (built.length === 0) return;
      await this.store(
        built.concat(restoredAlongside(this.index, built, stamp), this.deviceNameVersion(stamp)),
        onProgress,
      );
    });
  }

  private async store(versions: readonly AnyRecord[], onProgress?: OnProgress): Promise<void> {
    if (versions.length === 0) return;
    await this.journal.append(versions, this.index, onProgress);
    this.index.add(versions);
    this.index.review();
    this.announce(versions);
    this.startUpkeep();
  }

  private announce(versions: readonly AnyRecord[]): void {
    this.revision++;
    this.listeners.tell(versions);
  }

  /** This device's name travels with its first change, so that other devices can say who logged what. */
  private deviceNameVersion(stamp: Stamp): AnyRecord[] {
    const { deviceId } = this.author;
    const name = this.author.deviceName();
    if (this.get('device', deviceId)?.name === name) return [];
    return [stamp({ kind: 'device', id: deviceId, fields: { name } }, this.headsOf('device', deviceId))];
  }
}
