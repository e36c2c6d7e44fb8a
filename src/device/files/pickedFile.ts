/** A file that the user chose. It is read in ranges, so an archive need never fit in memory. */
export interface PickedFile {
  name: string;
  size: number;
  /** Up to `length` bytes from `offset`; fewer at the end of the file. `read(0, size)` gives all. */
  read(offset: number, length: number): Promise<Uint8Array>;
  /** Frees the app's temporary copy. The user's own file is never touched. */
  release(): void;
}
