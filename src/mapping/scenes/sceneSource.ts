import { z } from 'zod';

import type { Composite } from '@/records/kinds/layer';
import { knownFormatSchema } from '@/storage/files/format';

import { type Bbox, overlap } from '../imagery/tiles';
import { readScene, type Scene, sceneFactsSchema } from './sceneFile';

export const sceneIndexSchema = z.object({
  format: knownFormatSchema,
  scenes: z.array(sceneFactsSchema.extend({ url: z.string() })),
});
export type ListedScene = z.infer<typeof sceneIndexSchema>['scenes'][number];

/** ISO dates, both included. Null leaves that end open. */
export interface DateRange {
  from: string | null;
  to: string | null;
}

export interface SceneSource {
  /** The scenes that overlap the box, newest first. */
  listScenes(bbox: Bbox, composite: Composite, dateRange: DateRange): Promise<ListedScene[]>;
  download(id: string): Promise<Scene>;
}

/** A source made from an index file, and a function that reads each of its `url`s. */
export function indexedScenes(index: unknown, readers: Record<string, () => unknown>): SceneSource {
  const all = (): ListedScene[] => sceneIndexSchema.parse(index).scenes;
  return {
    listScenes: async (bbox, composite, { from, to }) =>
      all()
        .filter((scene) => scene.composite === composite && overlap(scene.bbox, bbox))
        .filter(({ date }) => date >= (from ?? date) && date <= (to ?? date))
        .sort((a, b) => b.date.localeCompare(a.date)),
    async download(id) {
      const read = readers[all().find((scene) => scene.id === id)?.url ?? ''];
      if (!read) throw new Error('That scene is not in this build of the app.');
      return readScene(read());
    },
  };
}
