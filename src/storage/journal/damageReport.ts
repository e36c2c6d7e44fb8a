import { z } from 'zod';

import { Listeners } from '@/util/listeners';
import { momentLabel } from '@/util/wording';
import type { FileStore } from '../files/fileStore';
import { SidecarFile } from '../files/sidecarFile';

/** Work saved between these times may be missing. */
const lossSchema = z.object({ fromMs: z.number().nullable(), untilMs: z.number() });
export type Loss = z.infer<typeof lossSchema>;

const noteSchema = z.object({ loss: lossSchema.nullable(), keptFiles: z.array(z.string()) });
type Note = z.infer<typeof noteSchema>;

/** `mended` is damage that the spare generation made good in full. */
export type Damage = Loss | 'mended';

/** What the user is told of damage. It outlives the damaged files: a loss stands until it is dismissed. */
export class DamageReport {
  private note: Note = { loss: null, keptFiles: [] };
  private stored = this.note;
  private mended = false;
  private readonly file: SidecarFile<Note>;
  private readonly listeners = new Listeners();

  constructor(files: FileStore, folder: string) {
    this.file = new SidecarFile(files, `${folder}/damage`, noteSchema);
  }

  readonly subscribe = this.listeners.subscribe;

  readonly current = (): Damage | null => this.note.loss ?? (this.mended ? 'mended' : null);

  get loss(): Loss | null {
    return this.note.loss;
  }

  get mayLackRecords(): boolean {
    return this.note.loss !== null;
  }

  /** Takes up what earlier openings found. */
  async read(): Promise<void> {
    this.note = this.stored = (await this.file.read()) ?? this.note;
  }

  /** `found` is null where nothing is missing. It writes nothing until `save`. */
  add(found: Loss | null, damagedFiles: readonly string[] = []): void {
    const { loss, keptFiles } = this.note;
    if (found)
      this.note = {
        loss: spanning(found, loss ?? found),
        keptFiles: [...new Set([...keptFiles, ...damagedFiles])],
      };
    else this.mended = true;
    this.listeners.tell();
  }

  /** The file may be all that is left of some work, so it is never removed. */
  keeps(fileName: string): boolean {
    return this.note.keptFiles.includes(fileName);
  }

  async save(): Promise<void> {
    const { note } = this;
    if (note === this.stored) return;
    await this.file.write(note);
    this.stored = note;
  }

  dismiss(): Promise<void> {
    this.mended = false;
    if (this.note.loss) this.note = { ...this.note, loss: null };
    this.listeners.tell();
    return this.save();
  }
}

/** From the times of a file's lines, with null for each that is damaged. */
export function lossAmong(timesMs: readonly (number | null)[], now: Date): Loss {
  return {
    fromMs: timesMs[timesMs.indexOf(null) - 1] ?? null,
    untilMs: timesMs[timesMs.lastIndexOf(null) + 1] ?? now.getTime(),
  };
}

function spanning(a: Loss, b: Loss): Loss {
  return {
    fromMs: a.fromMs === null || b.fromMs === null ? null : Math.min(a.fromMs, b.fromMs),
    untilMs: Math.max(a.untilMs, b.untilMs),
  };
}

/** "between … and …" */
export function periodText({ fromMs, untilMs }: Loss): string {
  const label = (timeMs: number): string => momentLabel(new Date(timeMs).toISOString());
  if (fromMs === null) return `before ${label(untilMs)}`;
  return label(fromMs) === label(untilMs)
    ? `on ${label(fromMs)}`
    : `between ${label(fromMs)} and ${label(untilMs)}`;
}

export function damageText(damage: Damage): string {
  return damage === 'mended'
    ? 'A damaged file was mended from its spare copy. Nothing was lost.'
    : `A file was damaged: work saved ${periodText(damage)} may be missing. Merge an archive that holds it, or log it again. New work is saved as usual.`;
}
