import type { FileStore } from '@/storage/files/fileStore';

import { type OutgoingFile, safeFileName } from './outgoingFile';

// The browser reads the blob some time after the click, and does not say when.
const KEEP_URL_MS = 60_000;

function download(name: string, blobUrl: string): void {
  const link = document.createElement('a');
  link.href = blobUrl;
  link.download = safeFileName(name);
  link.click();
  setTimeout(() => URL.revokeObjectURL(blobUrl), KEEP_URL_MS);
}

export async function shareContent(
  { name, mimeType }: OutgoingFile,
  content: string | Uint8Array,
): Promise<void> {
  download(name, URL.createObjectURL(new Blob([content as BlobPart], { type: mimeType })));
}

/** The browser streams from the stored file, which must stay in place after this returns. */
export async function shareStoredFile({ name }: OutgoingFile, files: FileStore, path: string): Promise<void> {
  download(name, await files.uriOf(path));
}
