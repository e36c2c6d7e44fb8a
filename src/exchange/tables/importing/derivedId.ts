// Two phones that import the same row must give it the same id, so none of this may ever change.
import { sha1 } from './sha1';

export const namespaceOf = (hex: string): string => unescape(hex.replace(/../g, '%$&'));

const IMPORT_NAMESPACE = namespaceOf('6f1d3c0e8b5a4f27a9c4d2e7b1305c68');
const BYTE_HEX = Array.from({ length: 256 }, (_, byte) => byte.toString(16).padStart(2, '0'));

const utf8Of = (text: string): string => unescape(encodeURIComponent(text));
const high = (word: number): string => BYTE_HEX[word >>> 24] + BYTE_HEX[(word >>> 16) & 255];
const low = (word: number): string => BYTE_HEX[(word >>> 8) & 255] + BYTE_HEX[word & 255];

/** A name-based uuid (RFC 9562, version 5). The `v5` of react-native-uuid keeps only half of the hash. */
export function nameUuid(name: string, namespace = IMPORT_NAMESPACE): string {
  const [first, second, third, fourth] = sha1(namespace + utf8Of(name));
  const version = (second & 0xffff0fff) | 0x5000;
  const variant = (third & 0x3fffffff) | 0x80000000;
  return `${high(first)}${low(first)}-${high(version)}-${low(version)}-${high(variant)}-${low(variant)}${high(fourth)}${low(fourth)}`;
}

/** `place` counts the records that have had this key: identical rows, and those deleted since. */
export function derivedId(projectId: string, kind: string, key: string, place: number): string {
  return nameUuid(`${projectId} ${kind} ${place} ${key}`);
}
