import { KINDS } from '@/records/register';
import type { OpenProject } from '@/storage/project/openProject';
import { inNameOrder, namesakes } from '@/util/names';
import { type OnProgress, progressTicker } from '@/util/progress';

/** Builds the cached lists a step at a time. Left to the first screen, they would all fall in one frame. */
export async function prepareLists(project: OpenProject, onProgress?: OnProgress): Promise<void> {
  const steps = [
    ...KINDS.map((kind) => () => project.childrenOf(kind, project.id)),
    () => inNameOrder(project.all('point')),
    () => namesakes(project.all('point'), ''),
  ];
  const tick = progressTicker(onProgress);
  for (const [done, step] of steps.entries()) {
    step();
    await tick(done + 1, steps.length);
  }
}
