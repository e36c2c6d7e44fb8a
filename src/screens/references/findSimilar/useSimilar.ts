import { useEffect, useState } from 'react';

import { useProject, useRecords } from '@/hooks/project/useProject';
import type { Media } from '@/records/register';
import { failureText } from '@/storage/files/failure';
import { findSimilar, type Similar } from '@/storage/media/findSimilar';

import { vectorsOf } from './photoVectors';

interface Search {
  found?: Similar;
  failure?: string;
  progress?: number;
}

/** Ranks again when photos come or go. Leaving the screen stops the work. The photos read so far stay read. */
export function useSimilar(photo: Media | undefined): Search {
  const project = useProject();
  const media = useRecords('media');
  const [search, setSearch] = useState<Search>({});
  useEffect(() => {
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
  }, [project, photo, media]);
  return search;
}
