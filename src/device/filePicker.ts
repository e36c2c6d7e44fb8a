import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';

import type { PickedFile } from './pickedFile';

/** Null if the user backs out. Any type is offered: phones often mislabel CSV and KMZ files. */
export async function pickFile(): Promise<PickedFile | null> {
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  if (!assets) return null;

  const copy = new File(assets[0].uri);
  const { size } = copy;
  return {
    name: assets[0].name,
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
