import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { decode } from 'jpeg-js';

import { type Pixels, workingSize } from '@/similarity/pixels';

import { openCaptured } from './capturedFile';

/** Any picture that the platform can show, at the working size. It gives no pixels, only a small JPEG. */
export async function readPhotoPixels(uri: string): Promise<Pixels> {
  const context = ImageManipulator.manipulate(uri);
  try {
    const whole = await context.renderAsync();
    const { width, height } = workingSize(whole.width, whole.height);
    // By halves: Android samples four pixels however far it shrinks, which would turn grain into noise.
    for (let times = 2 ** Math.floor(Math.log2(whole.width / width)); times > 1; times /= 2) {
      context.resize({ width: width * times, height: height * times });
    }
    const small = await context.resize({ width, height }).renderAsync();
    const saved = await small.saveAsync({ format: SaveFormat.JPEG, compress: 0.95 });
    for (const image of [whole, small]) image.release();
    const file = await openCaptured(saved.uri);
    return decode(await file.read(0, file.size).finally(file.release), { useTArray: true });
  } finally {
    context.release();
  }
}
