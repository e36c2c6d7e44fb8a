import { type Pixels, workingSize } from '@/similarity/pixels';

/** In a browser expo-image-manipulator resizes in JavaScript, which freezes the screen for a large photo. */
export async function readPhotoPixels(uri: string): Promise<Pixels> {
  const whole = await createImageBitmap(await (await fetch(uri)).blob());
  const { width, height } = workingSize(whole.width, whole.height);
  const context = new OffscreenCanvas(width, height).getContext('2d') as OffscreenCanvasRenderingContext2D;
  context.imageSmoothingQuality = 'high';
  context.drawImage(whole, 0, 0, width, height);
  whole.close();
  return { width, height, data: new Uint8Array(context.getImageData(0, 0, width, height).data.buffer) };
}
