// Paths are relative to the app's data folder and use "/". The folder itself may move between launches.

export interface FileWriter {
  write(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

export type WriteMode = 'replace' | 'append';

/** The few file operations that storage needs. No write is assumed to be atomic, except `move`. */
export interface FileStore {
  /** The names in a folder; none if it does not exist. */
  list(folder: string): Promise<string[]>;
  /** Null if the file does not exist. */
  sizeOf(path: string): Promise<number | null>;
  /** Decoded by the platform: on a phone, TextDecoder is slow JavaScript. */
  readText(path: string, start?: number, length?: number): Promise<string>;
  readBytes(path: string, start?: number, length?: number): Promise<Uint8Array>;
  /** Creates the file and its folders where they are missing. */
  openWriter(path: string, mode: WriteMode): Promise<FileWriter>;
  /** Moves a file to a name that is not in use. */
  move(from: string, to: string): Promise<void>;
  /** Removes a file, or a folder with all in it, if it exists. */
  remove(path: string): Promise<void>;
  freeBytes(): Promise<number>;
  /** The platform's own hash, which is far quicker than one in JavaScript but cannot stream. */
  sha256(bytes: Uint8Array<ArrayBuffer>): Promise<ArrayBuffer>;
  /** Likewise, for the ids of imported rows. */
  sha1(bytes: Uint8Array<ArrayBuffer>): Promise<Uint8Array>;
  /** An address that images, players and the share sheet can read. Never store it. */
  uriOf(path: string): Promise<string>;
}

type Chunk = string | Uint8Array;
/** Hands a file's content to `write`, piece by piece. */
export type Produce = (write: (chunk: Chunk) => Promise<void>) => Promise<void>;

const encoder = new TextEncoder();

export async function writeChunks(
  files: FileStore,
  path: string,
  mode: WriteMode,
  produce: Produce,
): Promise<void> {
  const writer = await files.openWriter(path, mode);
  try {
    await produce((chunk) => writer.write(typeof chunk === 'string' ? encoder.encode(chunk) : chunk));
  } catch (cause) {
    // The first failure names the cause; closing a broken stream only fails again.
    await writer.close().catch(() => undefined);
    throw cause;
  }
  await writer.close();
}

/** Any photo or audio note. The platform's hash takes a whole file, so a long video is hashed as it is copied. */
export const MOST_HASHED_WHOLE_BYTES = 24e6;

/** The first `digits` of the hash, a multiple of eight. */
export async function sha256Hex(
  files: FileStore,
  bytes: Uint8Array<ArrayBuffer>,
  digits = 64,
): Promise<string> {
  const hash = new DataView(await files.sha256(bytes));
  let hex = '';
  while (hex.length < digits)
    hex += hash
      .getUint32(hex.length / 2)
      .toString(16)
      .padStart(8, '0');
  return hex;
}

export function writeFile(files: FileStore, path: string, content: Chunk): Promise<void> {
  return writeChunks(files, path, 'replace', (write) => write(content));
}

/** Writes a file that either appears whole under its unused name, or does not appear. */
export async function writeWhole(files: FileStore, path: string, produce: Produce): Promise<void> {
  const unfinished = `${path}.part`;
  try {
    await writeChunks(files, unfinished, 'replace', produce);
    await files.move(unfinished, path);
  } catch (cause) {
    await files.remove(unfinished).catch(() => undefined);
    throw cause;
  }
}
