import { useEffect, useState } from 'react';

import { shrunkPicture } from '@/device/media/shrunkPicture';
import { failureText } from '@/storage/files/failure';
import { thumbnailUri } from '@/storage/media/mediaFiles';
import { projectFileUri } from '@/storage/media/projectFiles';

import { useFilesRevision, useProject } from './useProject';

const THUMBNAIL_WIDTH_PX = 360;
const shrink = (uri: string): Promise<Uint8Array> => shrunkPicture(uri, THUMBNAIL_WIDTH_PX);

interface MediaUri {
  uri?: string | null;
  failure?: string;
}

/** The address of a project's file or of its thumbnail. Empty while it is being found. */
export function useMediaUri(file: string | null, version: 'original' | 'thumbnail'): MediaUri {
  const project = useProject();
  const revision = useFilesRevision();
  const [found, setFound] = useState<MediaUri & { file?: string; revision?: number }>({});
  useEffect(() => {
    if (file === null) return;
    let wanted = true;
    (version === 'original'
      ? projectFileUri(project, file)
      : thumbnailUri(project, file, shrink, () => wanted)
    ).then(
      (uri) => wanted && setFound({ file, revision, uri }),
      (cause) => wanted && setFound({ file, revision, failure: failureText(cause) }),
    );
    return () => {
      wanted = false;
    };
  }, [project, file, version, revision]);
  // A list reuses its tiles, which must not show the last one's photo. A mended file must load afresh.
  return found.file === file && found.revision === revision ? found : {};
}
