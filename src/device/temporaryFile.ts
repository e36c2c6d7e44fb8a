import { File } from 'expo-file-system';

/** Frees a file that a library made for one use. */
export function discardTemporary(uri: string): void {
  new File(uri).delete();
}
