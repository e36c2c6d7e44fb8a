// A project's files are named by their content, `media/<sha256>.<ext>`, so each is stored once.
import { type OnProgress, stage } from '@/util/progress';
import { writeChunks } from '../files/fileStore';
import { streamHash } from '../files/streamHash';
import type { OpenProject } from '../project/openProject';
import { hashOf, noteIntact } from './fileCheck';

type ProjectFolder = Pick<OpenProject, 'files' | 'folder' | 'newId'>;

export interface ByteSource {
  size: number;
  read(offset: number, length: number): Promise<Uint8Array>;
  /** In lower-case hex, where the platform has a faster way than hashing the copy. */
  sha256?(): Promise<string>;
  /** For a file that is still being copied to the app. Reading waits too, but shows no progress. */
  arrive?(onProgress?: OnProgress): Promise<void>;
}

const CHUNK_BYTES = 512 * 1024;

export const thumbnailOf = (file: string): string => `thumbnails/${hashOf(file)}.upright.jpg`;
/** One that a browser made may lie on its side. */
export const format1ThumbnailOf = (file: string): string => `thumbnails/${hashOf(file)}.jpg`;

/** Waits for a source that is still on its way, as the first half of a job. Gives the progress of the rest. */
export async function afterArrival(source: ByteSource, onProgress?: OnProgress): Promise<OnProgress> {
  await source.arrive?.(stage(onProgress, 0, 0.5));
  return stage(onProgress, source.arrive ? 0.5 : 0, 1);
}

export function bytesSource(bytes: Uint8Array): ByteSource {
  return { size: bytes.length, read: async (offset, length) => bytes.subarray(offset, offset + length) };
}

/** Copies a file in, and gives the path for its record. A failed copy leaves nothing behind. */
export async function addProjectFile(
  project: ProjectFolder,
  source: ByteSource,
  extension: string,
  onProgress?: OnProgress,
): Promise<string> {
  const { files, folder } = project;
  const unfinished = `${folder}/media/${project.newId()}.part`;
  const hash = streamHash();
  try {
    await writeChunks(files, unfinished, 'replace', async (write) => {
      for (let offset = 0; offset < source.size;) {
        const chunk = await source.read(offset, CHUNK_BYTES);
        if (chunk.length === 0) throw new Error('The file ended early. Choose it again.');
        await write(chunk);
        if (!source.sha256) await hash.add(chunk);
        offset += chunk.length;
        onProgress?.(offset / source.size);
      }
    });
    const name = (await source.sha256?.()) ?? hash.finish();
    const file = `media/${name}.${/^[a-z0-9]{1,8}$/i.test(extension) ? extension.toLowerCase() : 'bin'}`;
    const path = `${folder}/${file}`;
    // A copy of another size is one that a power cut left short.
    if ((await files.sizeOf(path)) !== source.size) {
      await files.remove(path);
      await files.move(unfinished, path);
      await noteIntact(project, file, source.size);
    }
    return file;
  } finally {
    await files.remove(unfinished).catch(() => undefined);
  }
}

/** An address for images and players. Never store it: the data folder may move. */
export async function projectFileUri({ files, folder }: ProjectFolder, file: string): Promise<string> {
  if (!(await files.sizeOf(`${folder}/${file}`)))
    throw new Error('The file is not on this device. Merge the archive that holds it.');
  return files.uriOf(`${folder}/${file}`);
}
