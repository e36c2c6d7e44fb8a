import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { openCaptured } from './capturedFile';

/** A small JPEG of a picture. */
export async function shrunkPicture(uri: string, width: number): Promise<Uint8Array> {
  const context = ImageManipulator.manipulate(uri).resize({ width });
  const image = await context.renderAsync();
  try {
    const file = await openCaptured((await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.7 })).uri);
    return await file.read(0, file.size).finally(file.release);
  } finally {
    image.release();
    context.release();
  }
}
