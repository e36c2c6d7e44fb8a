// This device's feature vectors, in vectors/v<method>.bin in the project's folder: for each photo, the
// 64 letters of its hash, then 32-bit floats. It is only a cache: it never travels, and may be lost.
import type { Pixels } from '@/similarity/pixels';
import { cosine, featureVector, METHOD_VERSION, type Vector } from '@/similarity/vector';

import { type FileStore, writeChunks, writeFile } from '../files/fileStore';
import { hashOf } from './fileCheck';

const HASH_BYTES = 64;
const VECTOR_LENGTH = featureVector({ width: 1, height: 1, data: new Uint8Array(4) }).length;
const ENTRY_BYTES = HASH_BYTES + 4 * VECTOR_LENGTH;
const FILE_NAME = `v${METHOD_VERSION}.bin`;

export class PhotoVectors {
  private readonly known = new Map<string, Vector>();
  private loaded: Promise<void> | null = null;
  private appends: Promise<void> = Promise.resolve();
  private readonly folder: string;

  constructor(
    private readonly files: FileStore,
    projectFolder: string,
    private readonly readPixels: (file: string) => Promise<Pixels>,
  ) {
    this.folder = `${projectFolder}/vectors`;
  }

  /** Call it before `kept` and `of`. */
  load(): Promise<void> {
    return (this.loaded ??= this.read().catch(() => undefined));
  }

  kept(file: string): Vector | undefined {
    return this.known.get(hashOf(file));
  }

  /** Fails where the photo cannot be read. */
  async of(file: string): Promise<Vector> {
    const kept = this.kept(file);
    if (kept) return kept;
    const vector = Float32Array.from(featureVector(await this.readPixels(file)));
    this.known.set(hashOf(file), vector);

    const entry = new Uint8Array(ENTRY_BYTES);
    entry.set(new TextEncoder().encode(hashOf(file)));
    entry.set(new Uint8Array(vector.buffer), HASH_BYTES);
    // After a failed write the chain stays rejected: later entries would lie out of step.
    this.appends = this.appends.then(() =>
      writeChunks(this.files, `${this.folder}/${FILE_NAME}`, 'append', (write) => write(entry)),
    );
    await this.appends.catch(() => undefined);
    return vector;
  }

  private async read(): Promise<void> {
    const names = await this.files.list(this.folder);
    if (!names.includes(FILE_NAME)) return this.files.remove(this.folder);

    const path = `${this.folder}/${FILE_NAME}`;
    // A copy, as floats must start on a multiple of four bytes.
    const bytes = new Uint8Array(await this.files.readBytes(path));
    const whole = bytes.length - (bytes.length % ENTRY_BYTES);
    for (let at = 0; at < whole; at += ENTRY_BYTES) {
      const vector = new Float32Array(bytes.buffer, at + HASH_BYTES, VECTOR_LENGTH);
      const intact = Math.abs(cosine(vector, vector) - 1) < 1e-4;
      if (intact) this.known.set(String.fromCharCode(...bytes.subarray(at, at + HASH_BYTES)), vector);
    }
    if (whole < bytes.length) await writeFile(this.files, path, bytes.subarray(0, whole));
  }
}
