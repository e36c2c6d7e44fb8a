import type { MediaFields } from '@/records/kinds/media';
import type { Media } from '@/records/register';

import type { OnProgress } from '@/util/progress';
import { TaskQueue } from '@/util/taskQueue';
import { writeWhole } from '../files/fileStore';
import type { OpenProject } from '../project/openProject';
import {
  addProjectFile,
  type ByteSource,
  format1ThumbnailOf,
  projectFileUri,
  thumbnailOf,
} from './projectFiles';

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

const shrinking = new TaskQueue();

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
  // A power cut can leave one empty.
  const exists = async (): Promise<boolean> => !!(await files.sizeOf(path));
  if (!(await exists())) {
    await shrinking.run(async () => {
      if (!wanted() || (await exists())) return;
      const bytes = await shrink(await projectFileUri(project, file));
      for (const stale of [path, `${folder}/${format1ThumbnailOf(file)}`]) await files.remove(stale);
      await writeWhole(files, path, (write) => write(bytes));
    });
  }
  return wanted() ? files.uriOf(path) : null;
}
