import { useEffect, useState } from 'react';

import { useProject } from '@/hooks/project/useProject';
import { failureText } from '@/storage/files/failure';
import { findSimilar, type Similar } from '@/storage/media/findSimilar';

import { vectorsOf } from './photoVectors';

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
