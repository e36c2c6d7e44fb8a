// Two phones that import the same row must give it the same id, so none of this may ever change.
import Hex from 'crypto-js/enc-hex';
import Utf8 from 'crypto-js/enc-utf8';
import sha1 from 'crypto-js/sha1';

const IMPORT_NAMESPACE = '6f1d3c0e8b5a4f27a9c4d2e7b1305c68';

/** A name-based uuid (RFC 9562, version 5). The `v5` of react-native-uuid keeps only half of the hash. */
export function nameUuid(name: string, namespaceHex = IMPORT_NAMESPACE): string {
  const { words } = sha1(Hex.parse(namespaceHex).concat(Utf8.parse(name)));
  const hex = (word: number): string => (word >>> 0).toString(16).padStart(8, '0');
  const version = hex((words[1] & 0xffff0fff) | 0x5000);
  const variant = hex((words[2] & 0x3fffffff) | 0x80000000);
  const middle = `${version.slice(0, 4)}-${version.slice(4)}-${variant.slice(0, 4)}-${variant.slice(4)}`;
  return `${hex(words[0])}-${middle}${hex(words[3])}`;
}

/** `place` counts the records that have had this key: identical rows, and those deleted since. */
export function derivedId(projectId: string, kind: string, key: string, place: number): string {
  return nameUuid(`${projectId} ${kind} ${place} ${key}`);
}
