import { type ImageManipulatorContext, type ImageResult, SaveFormat } from 'expo-image-manipulator';

/** Writes a picture, upright, to the app's cache, and frees its bitmaps. */
export async function savedAsJpeg(context: ImageManipulatorContext, compress: number): Promise<ImageResult> {
  const image = await context.renderAsync();
  try {
    return await image.saveAsync({ format: SaveFormat.JPEG, compress });
  } finally {
    image.release();
    context.release();
  }
}
