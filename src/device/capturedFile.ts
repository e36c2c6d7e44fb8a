import { openCopy } from './filePicker';
import type { PickedFile } from './pickedFile';

/** Opens what the camera, the recorder or the picker left in the app's cache. */
export async function openCaptured(uri: string): Promise<PickedFile> {
  return openCopy(uri, uri.slice(uri.lastIndexOf('/') + 1));
}
