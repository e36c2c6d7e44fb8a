// Two phones that import the same row must give it the same id, so none of this may ever change.
import { sha1 } from 'js-sha1';

import type { FileStore } from '@/storage/files/fileStore';

export const namespaceOf = (hex: string): number[] => hex.match(/../g)!.map((byte) => parseInt(byte, 16));

const IMPORT_NAMESPACE = namespaceOf('6f1d3c0e8b5a4f27a9c4d2e7b1305c68');
const NAMESPACE_BYTES = Uint8Array.from(IMPORT_NAMESPACE);
const HEX = Array.from({ length: 256 }, (_, byte) => byte.toString(16).padStart(2, '0'));

function uuidOf(hash: ArrayLike<number>): string {
  // Joined, since a string made with + is kept as all its parts.
  return [
    HEX[hash[0]] + HEX[hash[1]] + HEX[hash[2]] + HEX[hash[3]],
    HEX[hash[4]] + HEX[hash[5]],
    HEX[(hash[6] & 0x0f) | 0x50] + HEX[hash[7]],
    HEX[(hash[8] & 0x3f) | 0x80] + HEX[hash[9]],
    HEX[hash[10]] + HEX[hash[11]] + HEX[hash[12]] + HEX[hash[13]] + HEX[hash[14]] + HEX[hash[15]],
  ].join('-');
}

/** A name-based uuid (RFC 9562, version 5). The `v5` of react-native-uuid keeps only half of the hash. */
export function nameUuid(name: string, namespace = IMPORT_NAMESPACE): string {
  return uuidOf(sha1.create().update(namespace).update(name).array());
}

/** `place` counts the records that have had this key: identical rows, and those deleted since. */
export function idName(projectId: string, kind: string, key: string, place: number): string {
  return `${projectId} ${kind} ${place} ${key}`;
}

/** `nameUuid` for a whole table, by the platform's hash: one in JavaScript takes longer than the rest of an import. */
export async function nameUuids(names: readonly string[], files: Pick<FileStore, 'sha1'>): Promise<string[]> {
  // Encoded at once, with room for the namespace before each. No table has a NUL in it.
  const room = '\0'.repeat(NAMESPACE_BYTES.length);
  const bytes = new TextEncoder().encode(`${room}${names.join(room)}\0`);
  let end = 0;
  const hashes = names.map(() => {
    const start = end;
    end = bytes.indexOf(0, start + room.length);
    bytes.set(NAMESPACE_BYTES, start);
    return files.sha1(bytes.subarray(start, end));
  });
  return (await Promise.all(hashes)).map(uuidOf);
}
