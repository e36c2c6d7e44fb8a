import { requestRecordingPermissionsAsync } from 'expo-audio';
import { Camera } from 'expo-camera';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

import { askForCamera, askForMicrophone, interruptedPick, pickMedia } from './capture';
import { shrunkPicture } from './shrunkPicture';

jest.mock('expo-audio', () => ({ requestRecordingPermissionsAsync: jest.fn() }));
jest.mock('expo-camera', () => ({ Camera: { requestCameraPermissionsAsync: jest.fn() } }));
jest.mock('expo-image-manipulator', () => ({ ImageManipulator: {}, SaveFormat: { JPEG: 'jpeg' } }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  getPendingResultAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

const asset = { uri: 'file:///cache/a.jpg', width: 4, height: 3 };

test('a missing device counts as a refusal', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  requestRecordingPermissionsAsync.mockRejectedValue(new Error('No microphone'));
  expect([await askForCamera(), await askForMicrophone()]).toEqual([true, false]);
});

test('the picker gives a file, or nothing if the user backs out', async () => {
  launchImageLibraryAsync.mockResolvedValueOnce({ assets: [asset] }).mockResolvedValueOnce({ assets: null });
  expect([await pickMedia('photo'), await pickMedia('video')]).toEqual([asset, null]);
  expect(launchImageLibraryAsync.mock.calls.map(([{ mediaTypes }]) => mediaTypes)).toEqual([
    'images',
    'videos',
  ]);
});

test('on Android a HEIC photo becomes a JPEG, and a JPEG stays as it is', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const jpeg = { uri: 'file:///cache/converted.jpg', width: 3, height: 4 };
  const saveAsync = jest.fn(async () => jpeg);
  ImageManipulator.manipulate = () => ({
    renderAsync: async () => ({ saveAsync, release() {} }),
    release() {},
  });
  launchImageLibraryAsync
    .mockResolvedValueOnce({ assets: [{ ...asset, uri: 'file:///cache/a.jpeg', mimeType: 'image/heic' }] })
    .mockResolvedValueOnce({ assets: [{ ...asset, mimeType: 'image/jpeg' }] });
  expect([await pickMedia('photo'), await pickMedia('photo')]).toEqual([jpeg, asset]);
  expect(saveAsync.mock.calls).toEqual([[expect.objectContaining({ format: 'jpeg' })]]);
  platform.restore();
});

test('a picked file that is no picture is refused', async () => {
  launchImageLibraryAsync.mockResolvedValueOnce({ assets: [{ ...asset, width: -1, height: -1 }] });
  await expect(pickMedia('photo')).rejects.toThrow('not a picture');
});

test.each([
  [{ canceled: false, assets: [asset] }, asset],
  [{ code: 'E', message: 'Failed' }, null],
  [null, null],
])('after a kill behind the picker, %j is recovered as %j', async (pending, expected) => {
  getPendingResultAsync.mockResolvedValue(pending);
  expect(await interruptedPick()).toEqual(expected);
});

test('shrinking gives the bytes, and frees the bitmap and the temporary file', async () => {
  const small = new File(Paths.cache, 'small.jpg');
  small.write(new Uint8Array([1, 2]));
  const image = { saveAsync: async () => ({ uri: small.uri }), release: jest.fn() };
  ImageManipulator.manipulate = () => ({ resize: () => ({ renderAsync: async () => image, release() {} }) });
  expect([...(await shrunkPicture(asset.uri, 360))]).toEqual([1, 2]);
  expect([small.exists, image.release.mock.calls.length]).toEqual([false, 1]);
});
