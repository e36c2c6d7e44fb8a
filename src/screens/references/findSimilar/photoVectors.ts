import { useEffect } from 'react';

import { readPhotoPixels } from '@/device/media/photoPixels';
import { useChildren, useProject } from '@/hooks/project/useProject';
import { readSpecimens } from '@/storage/media/findSimilar';
import { PhotoVectors } from '@/storage/media/photoVectors';
import { projectFileUri } from '@/storage/media/projectFiles';
import type { OpenProject } from '@/storage/project/openProject';

const caches = new WeakMap<OpenProject, PhotoVectors>();

export function vectorsOf(project: OpenProject): PhotoVectors {
  const vectors =
    caches.get(project) ??
    new PhotoVectors(project.files, project.folder, async (file) =>
      readPhotoPixels(await projectFileUri(project, file)),
    );
  caches.set(project, vectors);
  return vectors;
}

/** Reads a specimen's photos as they are added, so that no search has to wait for them. */
export function useReadAhead(specimenId: string): void {
  const project = useProject();
  const media = useChildren('media', specimenId);
  useEffect(() => {
    const specimen = project.get('specimen', specimenId);
    if (specimen) void readSpecimens(project, vectorsOf(project), [specimen]);
  }, [project, specimenId, media]);
}
