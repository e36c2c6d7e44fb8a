import { CryptoDigestAlgorithm, digest } from 'expo-crypto';

import type { ByteSource } from '@/storage/projectFiles';

import { openCopy } from './filePicker';
import type { PickedFile } from './pickedFile';

/** Any photo or audio note. The native hash takes a whole file, so a long video is hashed as it is copied. */
const FITS_MEMORY_BYTES = 32 * 1024 * 1024;

async function nativeSha256({ read, size }: PickedFile): Promise<string> {
  const hash = await digest(CryptoDigestAlgorithm.SHA256, (await read(0, size)) as Uint8Array<ArrayBuffer>);
  return Array.from(new Uint8Array(hash), (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** Opens what the camera, the recorder or the picker left in the app's cache. */
export async function openCaptured(uri: string): Promise<PickedFile & ByteSource> {
  const file = openCopy(uri, uri.slice(uri.lastIndexOf('/') + 1));
  return file.size > FITS_MEMORY_BYTES ? file : { ...file, sha256: () => nativeSha256(file) };
}
