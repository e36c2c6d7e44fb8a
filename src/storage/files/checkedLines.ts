// Stored files are JSON lines in ASCII. A line starts with its line break, so a cut write never spoils
// the next, and then with a check of the rest: 16 hex digits of its SHA-256, and 8 of its length. The
// length tells a line that a kill cut short, which was never reported as saved, from a damaged one.
import { type OnProgress, progressTicker } from '@/util/progress';

import { type FileStore, sha256Hex } from './fileStore';
import { FORMAT_VERSION, NewerFormatError, parseJsonOrNull } from './format';

/** Format 1 wrote no checks. */
export type StoredLine<T> = T & { check?: string; format?: number };

const START = '{"check":"';
const HEAD = /\{"check":"([0-9a-f]{16})([0-9a-f]{8})",/;
const HEAD_LENGTH = START.length + 16 + 8 + 2;
const FORMAT_1_STARTS = ['{"format":', '{"lat":'];
const FORMAT_1_END = /"(parts|timeMs)":[\d.]+\}$/;
/** Small enough for a phone to check and parse without holding up the screen. */
const PIECE_BYTES = 1024 * 1024;

const encoder = new TextEncoder();

const hashOf = (files: FileStore, text: string): Promise<string> =>
  sha256Hex(files, encoder.encode(text), 16);

/** `json` is an object with at least one member, in ASCII. The line adds the format to it. */
export async function checkedLine(files: FileStore, json: string): Promise<string> {
  const rest = `"format":${FORMAT_VERSION},${json.slice(1)}`;
  return `\n${START}${await hashOf(files, rest)}${rest.length.toString(16).padStart(8, '0')}",${rest}`;
}

/** A file's lines in order, with null for each that is damaged, and without those that were cut short. */
export async function readLines<T>(
  files: FileStore,
  path: string,
  onProgress?: OnProgress,
): Promise<(StoredLine<T> | null)[]> {
  const lines: (StoredLine<T> | null)[] = [];
  await eachLine<T>(files, path, (line) => lines.push(line), onProgress);
  return lines;
}

/** The same lines, one at a time, for a caller that cannot hold them all. */
export async function eachLine<T>(
  files: FileStore,
  path: string,
  take: (line: StoredLine<T> | null) => void,
  onProgress?: OnProgress,
): Promise<void> {
  const size = (await files.sizeOf(path)) ?? 0;
  const pieceAt = async (start: number): Promise<string> =>
    start < size ? pieceOf(files, path, start, Math.min(PIECE_BYTES, size - start)) : '';
  const tick = progressTicker(onProgress);
  let text = await pieceAt(0);
  for (let end = PIECE_BYTES; text !== ''; end += PIECE_BYTES) {
    const texts = text.split('\n');
    const unfinished = end < size ? (texts.pop() as string) : '';
    // The platform reads the next piece while this one is parsed.
    const [next, read] = await Promise.all([
      pieceAt(end),
      Promise.all(texts.map((each) => readLine<T>(files, each))),
    ]);
    for (const line of read) if (line !== undefined) take(line);
    text = unfinished + next;
    await tick(Math.min(end, size), size);
  }
}

async function pieceOf(files: FileStore, path: string, start: number, length: number): Promise<string> {
  const text = await files
    .readText(path, start, length)
    // iOS refuses the whole piece as text for one damaged byte.
    .catch(async () => new TextDecoder().decode(await files.readBytes(path, start, length)));
  // A power cut leaves zeros. As a line of their own, they spoil no whole line beside them.
  return text.includes('\0') ? text.replace(/\0+/g, '\n\0\n') : text;
}

/** Null if it is damaged, and undefined if it was cut short. */
async function readLine<T>(files: FileStore, text: string): Promise<StoredLine<T> | null | undefined> {
  const [, hash, length] = HEAD.exec(text.slice(0, HEAD_LENGTH)) ?? [];
  const rest = text.slice(HEAD_LENGTH);
  // Started first, as a browser hashes on another thread.
  const hashing = hash && hashOf(files, rest);
  const line = parseJsonOrNull(text) as StoredLine<T> | null;
  const whole = hash
    ? (await hashing) === hash
    : mayBeFormat1(text) && (line?.format ?? 1) === 1 && !/[\u0080-\uffff]/.test(text);
  if (line && whole) {
    if (line.format && line.format > FORMAT_VERSION) throw new NewerFormatError(line.format);
    return line;
  }
  // A second head means that the line break before it was damaged.
  const cutShort = hash ? rest.length < parseInt(length, 16) : isUnfinishedStart(text);
  return cutShort && !HEAD.test(text.slice(1)) ? undefined : null;
}

const beginsAs = (text: string, start: string): boolean => start.startsWith(text.slice(0, start.length));

const mayBeFormat1 = (text: string): boolean => FORMAT_1_STARTS.some((start) => beginsAs(text, start));

function isUnfinishedStart(text: string): boolean {
  return mayBeFormat1(text) ? !FORMAT_1_END.test(text) : beginsAs(text, START) && text.length < HEAD_LENGTH;
}
