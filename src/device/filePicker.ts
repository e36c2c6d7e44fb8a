import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';

import type { PickedFile } from './pickedFile';

/** Null if the user backs out. Any type is offered: phones often mislabel CSV and KMZ files. */
export async function pickFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  return assets && openCopy(assets[0].uri, assets[0].name);
}

/** A file of the app's own, in its cache. */
export function openCopy(uri: string, name: string): PickedFile {
  const copy = new File(uri);
  const { size } = copy;
  return {
    name,
    size,
    async read(offset, length) {
      const available = Math.min(length, size - offset);
      if (available <= 0) return new Uint8Array(0);
      const handle = copy.open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(available);
      } finally {
        handle.close();
      }
    },
    release() {
      if (copy.exists) copy.delete();
    },
  };
}
