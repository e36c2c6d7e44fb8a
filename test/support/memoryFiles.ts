import { createHash } from 'node:crypto';

import type { FileStore } from '@/storage/files/fileStore';

/** Files in memory, on a disk that can fill up or lose power after any number of bytes. */
export class MemoryFiles implements FileStore {
  contents = new Map<string, Buffer>();
  /** Bytes that may still be written. A move or a removal costs one, so that a kill can fall between them. */
  budget = Infinity;
  /** After a kill nothing more happens; on a full disk files can still be moved and removed. */
  fault: 'kill' | 'full' = 'kill';
  bytesSpent = 0;
  writesOpened = 0;

  /** The same disk after a restart. */
  copy() {
    const files = new MemoryFiles();
    files.contents = new Map(this.contents);
    return files;
  }

  private spend(bytes: number) {
    const allowed = Math.min(bytes, this.budget);
    this.budget -= allowed;
    this.bytesSpent += allowed;
    return allowed;
  }

  private fail(): never {
    throw new Error(this.fault === 'full' ? 'ENOSPC: no space left on device' : 'The app was killed');
  }

  private step() {
    if (this.fault === 'kill' && this.spend(1) === 0) this.fail();
  }

  private read(path: string) {
    const content = this.contents.get(path);
    if (!content) throw new Error(`No such file: ${path}`);
    return content;
  }

  async list(folder: string) {
    const inside = [...this.contents.keys()].filter((path) => path.startsWith(`${folder}/`));
    return [...new Set(inside.map((path) => path.slice(folder.length + 1).split('/')[0]))];
  }

  async sizeOf(path: string) {
    return this.contents.get(path)?.length ?? null;
  }

  // Strict about UTF-8, as iOS is.
  async readText(path: string, start = 0, length = Infinity) {
    return new TextDecoder('utf-8', { fatal: true }).decode(this.read(path).subarray(start, start + length));
  }

  async readBytes(path: string, start = 0, length = Infinity) {
    return new Uint8Array(this.read(path).subarray(start, start + length));
  }

  async openWriter(path: string, mode: 'replace' | 'append') {
    this.step();
    this.writesOpened++;
    if (mode === 'replace' || !this.contents.has(path)) this.contents.set(path, Buffer.alloc(0));
    return {
      write: async (bytes: Uint8Array) => {
        const allowed = this.spend(bytes.length);
        this.contents.set(path, Buffer.concat([this.read(path), bytes.subarray(0, allowed)]));
        if (allowed < bytes.length) this.fail();
      },
      close: async () => {},
    };
  }

  async move(from: string, to: string) {
    this.step();
    if (this.contents.has(to)) throw new Error(`Already exists: ${to}`);
    this.contents.set(to, this.read(from));
    this.contents.delete(from);
  }

  async remove(path: string) {
    this.step();
    for (const name of [...this.contents.keys()]) {
      if (name === path || name.startsWith(`${path}/`)) this.contents.delete(name);
    }
  }

  async freeBytes() {
    return this.fault === 'full' ? this.budget : Infinity;
  }

  async sha1(bytes: Uint8Array) {
    return createHash('sha1').update(bytes).digest();
  }

  async sha256(bytes: Uint8Array) {
    return new Uint8Array(createHash('sha256').update(bytes).digest()).buffer;
  }

  async uriOf(path: string) {
    return `memory:${path}`;
  }
}
