// Reads and writes a project's generations. Nothing is ever rewritten in place, and the generation before
// the newest snapshot is kept as a spare.
import type { AnyRecord } from '@/records/register';

import { type OnProgress, progressTicker } from '@/util/progress';
import { type FileStore, type Produce, writeChunks, writeWhole } from '../files/fileStore';
import { type Commit, isWhole, writeCommit } from './commitLines';
import { DamageReport } from './damageReport';
import { fileName, lossIn, readNeededFiles, type RecordFile, recordFilesIn } from './generations';
import { type HeldVersions, withShortAncestry, withWholeAncestry } from './shortAncestry';

/** The records in memory. */
interface Records extends HeldVersions {
  add(versions: readonly AnyRecord[]): void;
  allHeads(): AnyRecord[];
}

const MIN_COMPACTION_BYTES = 512 * 1024;
/** Nothing here can sync a file to disk. The system does so within about a minute of its writing. */
const LASTS_AFTER_MS = 5 * 60_000;
const SET_ASIDE_FOLDER = 'damaged';

export class Journal {
  /** The files that could not be read in full when the project opened. */
  damagedFiles: string[] = [];
  readonly damage: DamageReport;
  /** A new project starts with generation 1, and 0 as its spare. */
  private generation = -1;
  private lastCommit = 0;
  /** The generations of the snapshots on disk, oldest first. */
  private snapshots: number[] = [];
  private snapshotTimeMs: number | null = null;
  private snapshotBytes = 0;
  private journalBytes = 0;
  /** A file is damaged or has no checks, or there is no spare. */
  private needsRenewal = false;

  constructor(
    private readonly files: FileStore,
    private readonly folder: string,
    private readonly clock: { now(): Date },
  ) {
    this.damage = new DamageReport(files, folder);
  }

  /** Adds every stored version that may still count, oldest first. It writes nothing. */
  async read(records: Records, onProgress?: OnProgress): Promise<void> {
    const recordFiles = await recordFilesIn(this.files, this.folder);
    const read = await readNeededFiles(this.files, this.folder, recordFiles, onProgress);
    const tick = progressTicker();
    for (const { role, name, generation, lastCommit, batches, timesMs } of read) {
      for (const [done, versions] of batches.entries()) {
        records.add(role === 'journal' ? withWholeAncestry(versions, records) : versions);
        await tick(done, batches.length);
      }
      const bytes = (await this.files.sizeOf(`${this.folder}/${name}`)) ?? 0;
      if (role === 'snapshot') [this.snapshotBytes, this.snapshotTimeMs] = [bytes, timesMs[0]];
      else this.journalBytes += bytes;
      this.generation = generation;
      this.lastCommit = role === 'journal' ? lastCommit : 0;
    }
    this.snapshots = recordFiles.flatMap(({ role, generation }) => (role === 'snapshot' ? generation : []));
    this.damagedFiles = read.flatMap(({ name, damaged }) => (damaged ? name : []));
    this.needsRenewal =
      read.some(({ damaged, unchecked }) => damaged || unchecked) || this.snapshots.length < 2;
    if (this.needsRenewal) this.snapshotTimeMs = null;
    await this.damage.read();
    const loss = lossIn(read, this.clock.now());
    if (loss || this.damagedFiles.length > 0) this.damage.add(loss, this.damagedFiles);
  }

  /** Stores the versions all together or not at all. One append at a time, and before `held` has them. */
  async append(versions: readonly AnyRecord[], held: HeldVersions, onProgress?: OnProgress): Promise<void> {
    const path = this.pathOf('journal', this.generation);
    const commit = this.commitOf(this.lastCommit + 1, withShortAncestry(versions, held));
    const produce: Produce = (write) => {
      const counted = (text: string): Promise<void> => {
        this.journalBytes += text.length;
        return write(text);
      };
      return writeCommit(this.files, counted, commit, onProgress);
    };
    // A journal appears with its first commit, so that an empty one can only be damage.
    const isNew = this.lastCommit === 0 && (await this.files.sizeOf(path)) === null;
    await (isNew ? writeWhole(this.files, path, produce) : writeChunks(this.files, path, 'append', produce));
    this.lastCommit++;
  }

  get needsUpkeep(): boolean {
    return this.needsRenewal || this.needsCompaction || this.hasOutlivedFiles;
  }

  /** Mends, compacts and frees space. Start it between appends, which may then go on. A failure loses nothing. */
  upkeep(records: Records): Promise<void> {
    if (this.needsRenewal) return this.renew(records.allHeads());
    return this.needsCompaction ? this.startGeneration(records.allHeads(), 1) : this.removeOutlivedFiles();
  }

  /** Starts the next generation from `versions`, with a spare of its own, so that it needs no earlier file. */
  renew(versions: readonly AnyRecord[], onProgress?: OnProgress): Promise<void> {
    return this.startGeneration(versions, 2, onProgress);
  }

  private get needsCompaction(): boolean {
    return this.journalBytes > Math.max(MIN_COMPACTION_BYTES, this.snapshotBytes / 16);
  }

  /** Generations older than the spare stay until a power cut can no longer empty the newer two. */
  private get hasOutlivedFiles(): boolean {
    if (this.snapshots.length <= 2 || this.snapshotTimeMs === null) return false;
    return Math.abs(this.clock.now().getTime() - this.snapshotTimeMs) > LASTS_AFTER_MS;
  }

  private async startGeneration(
    versions: readonly AnyRecord[],
    copies: 1 | 2,
    onProgress?: OnProgress,
  ): Promise<void> {
    const generations = Array.from({ length: copies }, () => ++this.generation);
    this.lastCommit = 0;
    this.journalBytes = 0;
    this.needsRenewal = false;
    // A new snapshot hides the damage behind it.
    await this.damage.save();
    await this.removeOutlivedFiles();

    const commit = this.commitOf(1, versions);
    const paths = generations.map((generation) => this.pathOf('snapshot', generation));
    await writeCopies(this.files, paths, (write) => writeCommit(this.files, write, commit, onProgress));
    this.snapshots.push(...generations);
    this.snapshotTimeMs = commit.timeMs;
    this.snapshotBytes = (await this.files.sizeOf(paths[0])) ?? 0;
  }

  private async removeOutlivedFiles(): Promise<void> {
    if (!this.hasOutlivedFiles) return;
    const [spare, newest] = this.snapshots.slice(-2);
    if (!(await this.haveLasted(spare, newest))) {
      [this.needsRenewal, this.snapshotTimeMs] = [true, null];
      return;
    }
    // Snapshots go before journals, so that a kill leaves none without the journals that follow it.
    for (const name of (await this.files.list(this.folder)).sort().reverse()) {
      // This also finds files that a kill left unfinished.
      const generation = /^(?:snapshot|journal)-(\d+)\./.exec(name)?.[1];
      if (!generation || Number(generation) >= spare) continue;
      const path = `${this.folder}/${name}`;
      if (this.damage.keeps(name)) await this.files.move(path, `${this.folder}/${SET_ASIDE_FOLDER}/${name}`);
      else await this.files.remove(path);
    }
    this.snapshots = [spare, newest];
  }

  /** Reads both snapshots back, and the journals between them. Opening never looks at a spare that it does not need. */
  private async haveLasted(spare: number, newest: number): Promise<boolean> {
    for (const { role, generation } of await recordFilesIn(this.files, this.folder)) {
      const stays = generation >= spare && (role === 'snapshot' || generation < newest);
      if (stays && !(await isWhole(this.files, this.pathOf(role, generation)))) return false;
    }
    return true;
  }

  private pathOf(role: RecordFile['role'], generation: number): string {
    return `${this.folder}/${fileName(role, generation)}`;
  }

  private commitOf(number: number, versions: readonly AnyRecord[]): Commit {
    return { number, timeMs: this.clock.now().getTime(), versions };
  }
}

/** Makes the content once, and writes it whole under each name. The first name appears first. */
function writeCopies(files: FileStore, [first, second]: readonly string[], produce: Produce): Promise<void> {
  if (!second) return writeWhole(files, first, produce);
  return writeWhole(files, second, (toSecond) =>
    writeWhole(files, first, (toFirst) => produce((chunk) => toFirst(chunk).then(() => toSecond(chunk)))),
  );
}
