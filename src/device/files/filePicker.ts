import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { copyAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';

import type { ByteSource } from '@/storage/media/projectFiles';
import type { OnProgress } from '@/util/progress';

import { readRange } from './files';
import type { PickedFile } from './pickedFile';
import { randomId } from './randomId';

const PROGRESS_STEP_MS = 100;

/** Null if the user backs out. Any type is offered: phones often mislabel CSV and KMZ files. */
export async function pickFile(): Promise<PickedFile | null> {
  // Android's picker would copy on the main thread, which a large archive blocks until the app is killed.
  const pickerCopies = Platform.OS !== 'android';
  const asset = (await getDocumentAsync({ copyToCacheDirectory: pickerCopies })).assets?.[0];
  if (!asset) return null;
  if (pickerCopies) return openCopy(asset.uri, asset.name);
  const file = beingCopied(asset.uri, asset.name, asset.size ?? 0);
  // With no size given there is no progress to show, and readers need one.
  if (file.size === 0) await file.arrive();
  return file;
}

/** A content:// address is the user's own file, and may be a stream that cannot be read in ranges. */
function beingCopied(
  uri: string,
  name: string,
  statedSize: number,
): PickedFile & Required<Pick<ByteSource, 'arrive'>> {
  const copy = new File(Paths.cache, `picked-${randomId()}`);
  const discard = (): void => void (copy.exists && copy.delete());
  let whole: PickedFile | undefined;
  // `File.copy` trusts the source's size, which is 0 where a provider streams. This reads to the end.
  const copying = copyAsync({ from: uri, to: copy.uri }).then(() => (whole = openCopy(copy.uri, name)));
  void copying.catch(discard);
  return {
    name,
    get size() {
      return whole?.size ?? statedSize;
    },
    async arrive(onProgress?: OnProgress) {
      while (!(await Promise.race([copying, new Promise((wake) => setTimeout(wake, PROGRESS_STEP_MS))])))
        onProgress?.(copy.exists ? Math.min(copy.size / statedSize, 1) : 0);
    },
    read: async (offset, length) => (await copying).read(offset, length),
    // The system's copy cannot be stopped.
    release: () => (whole ? discard() : void copying.then(discard, discard)),
  };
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
