import { getDocumentAsync } from 'expo-document-picker';

import type { PickedFile } from './pickedFile';

export async function pickFile(): Promise<PickedFile | null> {
  // By default the picker reads the whole file into a base64 string.
  const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
  if (!asset?.file) return null;

  const { file, uri } = asset;
  return {
    name: file.name,
    size: file.size,
    read: async (offset, length) => new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
    release: () => URL.revokeObjectURL(uri),
  };
}
