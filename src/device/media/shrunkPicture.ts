import { ImageManipulator } from 'expo-image-manipulator';

import { openCaptured } from './capturedFile';
import { savedAsJpeg } from './savedAsJpeg';

/** A small JPEG of a picture. Both platforms apply its EXIF rotation as they load it. */
export async function shrunkPicture(uri: string, width: number): Promise<Uint8Array> {
  const small = await savedAsJpeg(ImageManipulator.manipulate(uri).resize({ width }), 0.7);
  const file = await openCaptured(small.uri);
  return file.read(0, file.size).finally(file.release);
}
