// A project's records on disk: snapshot N holds everything from before journal N. Nothing is ever
// rewritten in place, and the generation before the newest snapshot is kept as a spare.
import type { AnyRecord } from '@/records/register';

import type { OnProgress } from '@/util/progress';
import { type FileStore, writeChunks, writeWhole } from '../files/fileStore';
import { readCommits, writeCommit } from './commitLines';

interface RecordFile {
  name: string;
  role: 'snapshot' | 'journal';
  generation: number;
}

const MIN_COMPACTION_BYTES = 512 * 1024;

function fileName(role: RecordFile['role'], generation: number): string {
  return `${role}-${String(generation).padStart(6, '0')}.jsonl`;
}

/** A folder's snapshots and journals, oldest first. */
export async function recordFilesIn(files: FileStore, folder: string): Promise<RecordFile[]> {
  return (await files.list(folder))
    .flatMap((name) => {
      const match = /^(snapshot|journal)-(\d+)\.jsonl$/.exec(name);
      return match ? [{ name, role: match[1] as RecordFile['role'], generation: Number(match[2]) }] : [];
    })
    .sort((a, b) => a.generation - b.generation || (a.role === 'snapshot' ? -1 : 1));
}

export class Journal {
  /** Files that could not be read in full. They are never written to or removed. */
  readonly damagedFiles: string[] = [];
  private generation = 1;
  private lastCommit = 0;
  private snapshotGeneration = 1;
  private snapshotBytes = 0;
  private journalBytes = 0;

  constructor(
    private readonly files: FileStore,
    private readonly folder: string,
  ) {}

  /** Every stored version that may still count, oldest first. */
  async read(): Promise<AnyRecord[][]> {
    const all = await recordFilesIn(this.files, this.folder);
    const base = Math.max(0, all.map((file) => file.role).lastIndexOf('snapshot'));
    const recent = await this.readFiles(all.slice(base));
    // After damage the spare generation fills in what it can. Reading a version twice is harmless.
    if (this.damagedFiles.length === 0) return recent;
    return [...(await this.readFiles(all.slice(0, base), true)), ...recent];
  }

  private async readFiles(recordFiles: RecordFile[], spare = false): Promise<AnyRecord[][]> {
    const batches: AnyRecord[][][] = [];
    for (const { name, role, generation } of recordFiles) {
      const text = await this.textOf(name);
      const commits = readCommits(text);
      const damaged = commits.damaged || (role === 'snapshot' && commits.lastCommit !== 1);
      batches.push(damaged ? [...commits.batches, ...commits.leftovers] : commits.batches);
      if (damaged) this.damagedFiles.push(name);
      if (spare) continue;
      if (role === 'snapshot') {
        this.snapshotGeneration = generation;
        this.snapshotBytes = text.length;
      } else this.journalBytes += text.length;
      const appendable = role === 'journal' && !damaged;
      this.generation = role === 'journal' && damaged ? generation + 1 : generation;
      this.lastCommit = appendable ? commits.lastCommit : 0;
    }
    return batches.flat();
  }

  /** iOS refuses a whole file as text for one damaged byte. */
  private textOf(name: string): Promise<string> {
    const path = `${this.folder}/${name}`;
    return this.files
      .readText(path)
      .catch(async () => new TextDecoder().decode(await this.files.readBytes(path)));
  }

  /** Stores the versions all together or not at all. One append at a time. */
  async append(versions: readonly AnyRecord[], onProgress?: OnProgress): Promise<void> {
    const path = `${this.folder}/${fileName('journal', this.generation)}`;
    await writeChunks(this.files, path, 'append', (write) => {
      const counted = (text: string): Promise<void> => {
        this.journalBytes += text.length;
        return write(text);
      };
      return writeCommit(counted, this.lastCommit + 1, versions, onProgress);
    });
    this.lastCommit++;
  }

  get needsCompaction(): boolean {
    const limit = Math.max(MIN_COMPACTION_BYTES, this.snapshotBytes / 16);
    return this.journalBytes > limit && this.damagedFiles.length === 0;
  }

  /** Starts the next generation from `versions`. Appends may go on while the snapshot is written. */
  async compact(versions: readonly AnyRecord[], onProgress?: OnProgress): Promise<void> {
    const generation = ++this.generation;
    this.lastCommit = 0;
    this.journalBytes = 0;
    await this.writeSnapshot(generation, versions, onProgress);
    const spare = this.snapshotGeneration;
    this.snapshotGeneration = generation;
    for (const name of await this.files.list(this.folder)) {
      // This also clears snapshots that a kill left unfinished.
      const age = /^(?:snapshot|journal)-(\d+)\./.exec(name);
      if (age && Number(age[1]) < spare) await this.files.remove(`${this.folder}/${name}`);
    }
  }

  /** The first snapshot of a new project. */
  begin(versions: readonly AnyRecord[], onProgress?: OnProgress): Promise<void> {
    return this.writeSnapshot(1, versions, onProgress);
  }

  private async writeSnapshot(
    generation: number,
    versions: readonly AnyRecord[],
    onProgress?: OnProgress,
  ): Promise<void> {
    const path = `${this.folder}/${fileName('snapshot', generation)}`;
    await writeWhole(this.files, path, (write) => writeCommit(write, 1, versions, onProgress));
    this.snapshotBytes = (await this.files.sizeOf(path)) ?? 0;
  }
}
