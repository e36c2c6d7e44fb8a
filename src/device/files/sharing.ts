import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileStore } from '@/storage/files/fileStore';

import { writerOn } from './files';
import { type OutgoingFile, safeFileName } from './outgoingFile';

/**
 * Opens the share sheet. Phones do not say whether the user went on to send the file. It stays in the
 * cache, which the system clears: Android returns while the other app is still reading.
 */
export async function shareContent(
  { name, mimeType }: OutgoingFile,
  content: string | Uint8Array,
): Promise<void> {
  const file = new File(Paths.cache, 'outbox', safeFileName(name));
  const writer = writerOn(file, 'replace');
  try {
    await writer.write(typeof content === 'string' ? new TextEncoder().encode(content) : content);
  } finally {
    await writer.close();
  }
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

/** Shares a file of any size from where it is. A phone sends it under its stored name. */
export async function shareStoredFile(
  { name, mimeType }: OutgoingFile,
  files: FileStore,
  path: string,
): Promise<void> {
  await shareAsync(await files.uriOf(path), { mimeType, dialogTitle: name });
}
