import type { PickedFile } from '../files/pickedFile';

/** Here a capture is a data or blob address, and only its type tells its extension. */
export async function openCaptured(uri: string): Promise<PickedFile> {
  const blob = await (await fetch(uri)).blob();
  const format = /\/(?:x-)?(\w+)/.exec(blob.type)?.[1] ?? 'bin';
  return {
    name: `capture.${{ jpeg: 'jpg', quicktime: 'mov' }[format] ?? format}`,
    size: blob.size,
    read: async (offset, length) => new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
    release: () => URL.revokeObjectURL(uri),
  };
}
