// Two phones that import the same row must give it the same id, so none of this may ever change.
import { sha1 } from 'js-sha1';

export const namespaceOf = (hex: string): number[] => hex.match(/../g)!.map((byte) => parseInt(byte, 16));

const IMPORT_NAMESPACE = namespaceOf('6f1d3c0e8b5a4f27a9c4d2e7b1305c68');

/** A name-based uuid (RFC 9562, version 5). The `v5` of react-native-uuid keeps only half of the hash. */
export function nameUuid(name: string, namespace = IMPORT_NAMESPACE): string {
  // Under Node, a plain `sha1(...)` uses the native hash, and the benchmark would not time what phones run.
  const hex = sha1.create().update(namespace).update(name).hex();
  const variant = '89ab'[parseInt(hex[16], 16) & 3];
  return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-5${hex.slice(13, 16)}-${variant}${hex.slice(17, 20)}-${hex.slice(20, 32)}`;
}

/** `place` counts the records that have had this key: identical rows, and those deleted since. */
export function derivedId(projectId: string, kind: string, key: string, place: number): string {
  return nameUuid(`${projectId} ${kind} ${place} ${key}`);
}
