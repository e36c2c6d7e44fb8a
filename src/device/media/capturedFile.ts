import { MOST_HASHED_WHOLE_BYTES, sha256Hex } from '@/storage/files/fileStore';
import type { ByteSource } from '@/storage/media/projectFiles';

import { openCopy } from '../files/filePicker';
import { deviceFiles } from '../files/files';
import type { PickedFile } from '../files/pickedFile';

/** Opens what the camera, the recorder or the picker left in the app's cache. */
export async function openCaptured(uri: string): Promise<PickedFile & ByteSource> {
  const file = openCopy(uri, uri.slice(uri.lastIndexOf('/') + 1));
  if (file.size > MOST_HASHED_WHOLE_BYTES) return file;
  return {
    ...file,
    sha256: async () => sha256Hex(deviceFiles, (await file.read(0, file.size)) as Uint8Array<ArrayBuffer>),
  };
}
