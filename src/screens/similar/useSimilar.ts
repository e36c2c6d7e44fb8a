import { useEffect, useState } from 'react';

import { readPhotoPixels } from '@/device/photoPixels';
import { useProject } from '@/hooks/useProject';
import { failureText } from '@/storage/failure';
import { findSimilar, type Similar } from '@/storage/findSimilar';
import type { OpenProject } from '@/storage/openProject';
import { PhotoVectors } from '@/storage/photoVectors';
import { projectFileUri } from '@/storage/projectFiles';

const caches = new WeakMap<OpenProject, PhotoVectors>();

function vectorsOf(project: OpenProject): PhotoVectors {
  const vectors =
    caches.get(project) ??
    new PhotoVectors(project.files, project.folder, async (file) =>
      readPhotoPixels(await projectFileUri(project, file)),
    );
  caches.set(project, vectors);
  return vectors;
}

interface Search {
  found?: Similar;
  failure?: string;
  progress?: number;
}

/** Leaving the screen stops the work. The photos read so far stay read. */
export function useSimilar(mediaId: string): Search {
  const project = useProject();
  const [search, setSearch] = useState<Search>({});
  useEffect(() => {
    const photo = project.get('media', mediaId);
    if (!photo) return;
    let wanted = true;
    findSimilar(project, vectorsOf(project), photo, (progress) => {
      if (!wanted) throw new Error('Stopped');
      setSearch({ progress });
    }).then(
      (found) => wanted && setSearch({ found }),
      (cause) => wanted && setSearch({ failure: failureText(cause) }),
    );
    return () => void (wanted = false);
  }, [project, mediaId]);
  return search;
}
