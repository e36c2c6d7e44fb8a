import type { MediaFields } from '@/geology/media';
import type { Media } from '@/geology/records';

import { writeWhole } from './fileStore';
import type { OpenProject } from './openProject';
import type { OnProgress } from './pacing';
import { addProjectFile, type ByteSource, projectFileUri, thumbnailOf } from './projectFiles';
import { Turns } from './turns';

/** The file is copied in first, so that no record ever names a file that is not there. */
export async function saveMedia(
  project: OpenProject,
  id: string,
  fields: MediaFields,
  source: ByteSource & { name: string },
  onProgress?: OnProgress,
): Promise<Media> {
  if (source.size === 0) throw new Error('The file is empty or gone.');
  const file = await addProjectFile(project, source, source.name.split('.').pop() ?? '', onProgress);
  return project.save('media', id, { ...fields, file });
}

const shrinking = new Turns();

/**
 * Thumbnails are a cache, made when first shown. One is made at a time, as each needs a whole photo
 * in memory, and none for a tile that has scrolled away, which gives null.
 */
export async function thumbnailUri(
  project: OpenProject,
  file: string,
  shrink: (uri: string) => Promise<Uint8Array>,
  wanted: () => boolean,
): Promise<string | null> {
  const { files, folder } = project;
  const path = `${folder}/${thumbnailOf(file)}`;
  const exists = async (): Promise<boolean> => (await files.sizeOf(path)) !== null;
  if (!(await exists())) {
    await shrinking.take(async () => {
      if (!wanted() || (await exists())) return;
      const bytes = await shrink(await projectFileUri(project, file));
      await writeWhole(files, path, (write) => write(bytes));
    });
  }
  return wanted() ? files.uriOf(path) : null;
}
