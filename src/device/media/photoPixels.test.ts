import { ImageManipulator } from 'expo-image-manipulator';

import { stripes, toJpeg } from '@test/support/rockPictures';

import { openCaptured } from './capturedFile';
import { readPhotoPixels } from './photoPixels';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('./capturedFile');

test('a large photo shrinks by no more than half at a time, and leaves nothing behind', async () => {
  const saved = { uri: 'file:///cache/small.jpg' };
  const file = { size: 1, read: async () => toJpeg(stripes(0)), release: jest.fn() };
  openCaptured.mockResolvedValue(file);
  const image = { width: 3000, height: 3000, release: jest.fn(), saveAsync: async () => saved };
  const context = { resize: jest.fn(() => context), renderAsync: async () => image, release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);

  const pixels = await readPhotoPixels('file:///photo.heic');
  expect(context.resize.mock.calls.map(([size]) => size.width)).toEqual([2048, 1024, 512, 256]);
  expect([pixels.width, pixels.height, pixels.data.length]).toEqual([256, 256, 256 * 256 * 4]);
  expect(file.release).toHaveBeenCalled();
  expect(image.release).toHaveBeenCalledTimes(2);
  expect(context.release).toHaveBeenCalled();
});
