import type { z } from 'zod';

import { checkedLine, readLines } from './checkedLines';
import { type FileStore, writeFile } from './fileStore';
import { asciiJson, NewerFormatError } from './format';

interface Slot {
  serial: number;
  value: unknown;
}

/** Throws if a newer app wrote any of a folder's documents, which this one would otherwise write over. */
export async function refuseNewerSidecars(files: FileStore, folder: string): Promise<void> {
  const names = (await files.list(folder)).filter((name) => /\.[ab]\.json$/.test(name));
  const outcomes = await Promise.allSettled(names.map((name) => readLines(files, `${folder}/${name}`)));
  for (const outcome of outcomes)
    if (outcome.status === 'rejected' && outcome.reason instanceof NewerFormatError) throw outcome.reason;
}

/**
 * A small document beside a project's records, such as drafts or what is hidden. It is written to two
 * files by turns, so a cut write or damage leaves the one before it.
 */
export class SidecarFile<T> {
  private serial = 0;
  private waiting: { value: T; written: Promise<void> } | null = null;
  private writes: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly files: FileStore,
    private readonly stem: string,
    private readonly schema: z.ZodType<T>,
  ) {}

  /** The newest readable value, or null. Call it before the first `write`. */
  async read(): Promise<T | null> {
    const slots = (await Promise.all([this.readSlot(0), this.readSlot(1)])).flatMap((slot) => slot ?? []);
    const [newest] = slots.sort((a, b) => b.serial - a.serial);
    this.serial = newest?.serial ?? 0;
    return newest ? (this.schema.safeParse(newest.value).data ?? null) : null;
  }

  /** Values that arrive during a write are merged into one more write, of the last. */
  write(value: T): Promise<void> {
    if (this.waiting) {
      this.waiting.value = value;
      return this.waiting.written;
    }
    const turn = {
      value,
      written: this.writes.then(async () => {
        this.waiting = null;
        const slot: Slot = { serial: this.serial + 1, value: turn.value };
        await writeFile(this.files, this.pathOf(slot.serial), await checkedLine(this.files, asciiJson(slot)));
        this.serial = slot.serial;
      }),
    };
    this.waiting = turn;
    this.writes = turn.written.catch(() => undefined);
    return turn.written;
  }

  async remove(): Promise<void> {
    for (const serial of [0, 1]) await this.files.remove(this.pathOf(serial));
  }

  async settled(): Promise<void> {
    await this.writes;
  }

  private pathOf(serial: number): string {
    return `${this.stem}.${serial % 2 === 0 ? 'a' : 'b'}.json`;
  }

  private async readSlot(serial: number): Promise<Slot | null> {
    const lines = await readLines<Slot>(this.files, this.pathOf(serial)).catch(() => []);
    return lines.find((slot) => Number.isInteger(slot?.serial)) ?? null;
  }
}
