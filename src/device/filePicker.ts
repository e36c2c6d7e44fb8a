import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { readRange } from './files';
import type { PickedFile } from './pickedFile';
import { randomId } from './randomId';

/** Null if the user backs out. Any type is offered: phones often mislabel CSV and KMZ files. */
export async function pickFile(): Promise<PickedFile | null> {
  // Android's picker would copy on the main thread, which a large archive holds until the app is killed.
  const pickerCopies = Platform.OS !== 'android';
  const asset = (await getDocumentAsync({ copyToCacheDirectory: pickerCopies })).assets?.[0];
  return asset ? openCopy(pickerCopies ? asset.uri : await copied(asset.uri), asset.name) : null;
}

/** A content:// address is the user's own file, and may be a stream that cannot be read in ranges. */
async function copied(uri: string): Promise<string> {
  const copy = new File(Paths.cache, `picked-${randomId()}`);
  try {
    await new File(uri).copy(copy);
  } catch (cause) {
    if (copy.exists) copy.delete();
    throw cause;
  }
  return copy.uri;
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
      return available > 0 ? readRange(copy, offset, available) : new Uint8Array(0);
    },
    release() {
      if (copy.exists) copy.delete();
    },
  };
}
