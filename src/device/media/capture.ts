import { requestRecordingPermissionsAsync } from 'expo-audio';
import { Camera } from 'expo-camera';
import { ImageManipulator } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  type ImagePickerResult,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import { savedAsJpeg } from './savedAsJpeg';

/** A temporary file that is not yet in the project. */
export interface Capture {
  uri: string;
  width?: number;
  height?: number;
}

/** expo-camera records no video in a browser. */
export const RECORDS_VIDEO = Platform.OS !== 'web';

// A browser with no such device rejects, which for the user is the same as a refusal.
const granted = (asking: Promise<{ granted: boolean }>): Promise<boolean> =>
  asking.then(
    (answer) => answer.granted,
    () => false,
  );

export const askForCamera = (): Promise<boolean> => granted(Camera.requestCameraPermissionsAsync());
export const askForMicrophone = (): Promise<boolean> => granted(requestRecordingPermissionsAsync());

/** Android's picker copies HEIC and the like as they are, under a .jpeg name, and desktops cannot open them. */
const UNCOMMON_PICTURE = /^image\/(?!jpe?g$|png$)/;

async function captureOf({ assets }: ImagePickerResult): Promise<Capture | null> {
  if (!assets) return null;
  const [{ uri, width, height, mimeType = '' }] = assets;
  const converts = Platform.OS === 'android' && width > 0 && UNCOMMON_PICTURE.test(mimeType);
  return converts ? savedAsJpeg(ImageManipulator.manipulate(uri), 0.9) : { uri, width, height };
}

/** Null if the user backs out. */
export async function pickMedia(type: 'photo' | 'video'): Promise<Capture | null> {
  const picked = await captureOf(
    await launchImageLibraryAsync({
      mediaTypes: type === 'photo' ? 'images' : 'videos',
      // An iPhone's HEIC would not open on every device that the project reaches.
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    }),
  );
  if (type === 'photo' && picked && !(Number(picked.width) > 0))
    throw new Error('That file is not a picture that this device can open. Choose a JPEG or a PNG.');
  return picked;
}

/** What the user picked while Android had ended the app behind the picker. */
export async function interruptedPick(): Promise<Capture | null> {
  const result = await getPendingResultAsync();
  return result && 'assets' in result ? captureOf(result) : null;
}
