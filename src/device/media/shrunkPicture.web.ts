/** In a browser expo-image-manipulator resizes in JavaScript, which freezes the screen for a large photo. */
export async function shrunkPicture(uri: string, width: number): Promise<Uint8Array> {
  const original = await (await fetch(uri)).blob();
  const small = await createImageBitmap(original, { resizeWidth: width, resizeQuality: 'medium' });
  const canvas = new OffscreenCanvas(small.width, small.height);
  // Drawn, and not transferred: a transfer drops the photo's EXIF rotation.
  canvas.getContext('2d')?.drawImage(small, 0, 0);
  small.close();
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.7 });
  return new Uint8Array(await jpeg.arrayBuffer());
}
