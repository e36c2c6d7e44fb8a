import { photosOf } from '@/geology/media/specimens';
import type { RecordSource, Specimen, Stored } from '@/records/register';
import { type Candidate, rankSpecimens, type Scored } from '@/similarity/ranking';

import { type OnProgress, progressTicker } from '@/util/progress';
import type { PhotoVectors } from './photoVectors';

type SpecimenPhoto = Candidate & { photoId: string };

export interface Similar {
  matches: Scored<SpecimenPhoto>[];
  /** The rock names of specimens with a photo that could not be read. */
  unread: string[];
}

/** The vectors of these specimens' photos. Only a photo that this device has not read before takes time. */
export async function readSpecimens(
  records: RecordSource,
  vectors: PhotoVectors,
  specimens: readonly Specimen[],
  onProgress?: OnProgress,
): Promise<{ photos: SpecimenPhoto[]; unread: string[] }> {
  await vectors.load();
  const photos: SpecimenPhoto[] = [];
  const unread = new Set<string>();
  const tick = progressTicker(onProgress);
  for (const [done, specimen] of specimens.entries()) {
    for (const { id, file } of photosOf(records, specimen.id)) {
      let vector = vectors.kept(file);
      if (!vector) {
        await tick(done, specimens.length);
        vector = await vectors.of(file).catch(() => undefined);
      }
      if (vector) photos.push({ specimenId: specimen.id, photoId: id, vector });
      else unread.add(specimen.rockName);
    }
  }
  return { photos, unread: [...unread] };
}

/** Ranks the specimens of every collection. A specimen's own photo puts that specimen first. */
export async function findSimilar(
  records: RecordSource,
  vectors: PhotoVectors,
  query: Stored<'media'>,
  onProgress?: OnProgress,
): Promise<Similar> {
  await vectors.load();
  const wanted = await vectors.of(query.file ?? '').catch(() => {
    throw new Error(
      'This photo cannot be read: its file is missing or damaged. Take it again, or try another. Nothing was changed.',
    );
  });

  // A tie keeps this order, and another specimen may hold the same photo.
  const owns = ({ id }: Specimen): number => Number(id === query.ownerId);
  const specimens = [...records.all('specimen')].sort((a, b) => owns(b) - owns(a));
  const { photos, unread } = await readSpecimens(records, vectors, specimens, onProgress);
  return { matches: rankSpecimens(wanted, photos), unread };
}
