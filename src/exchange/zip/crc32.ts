import { ZipPassThrough } from 'fflate';

/** The checksum of zip and PNG. fflate exposes it only through a zip entry. */
export class Crc32 {
  private readonly entry = Object.assign(new ZipPassThrough(''), { ondata: () => undefined });

  add(bytes: Uint8Array): void {
    this.entry.push(bytes);
  }

  /** As a signed 32-bit number. */
  finish(): number {
    this.entry.push(new Uint8Array(0), true);
    return this.entry.crc | 0;
  }
}
