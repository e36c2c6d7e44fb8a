import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileStore } from '@/storage/fileStore';

import { type OutgoingFile, safeFileName } from './outgoingFile';

/** Nothing is deleted after sharing: Android returns while the other app is still reading. */
function outboxFile(name: string): File {
  const outbox = new Directory(Paths.cache, 'outbox');
  outbox.create({ idempotent: true });
  return new File(outbox, safeFileName(name));
}

/** Opens the share sheet. Phones do not say whether the user went on to send the file. */
export async function shareContent(
  { name, mimeType }: OutgoingFile,
  content: string | Uint8Array,
): Promise<void> {
  const file = outboxFile(name);
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

/** Shares a file of any size without reading it into memory. One that already has the name is not copied. */
export async function shareStoredFile(
  { name, mimeType }: OutgoingFile,
  files: FileStore,
  path: string,
): Promise<void> {
  let file = new File(await files.uriOf(path));
  if (file.name !== safeFileName(name)) {
    const copy = outboxFile(name);
    await file.copy(copy, { overwrite: true });
    file = copy;
  }
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
