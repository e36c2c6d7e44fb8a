import { prepareChecks } from '@/geology/projectChecks';
import { preparedSamples } from '@/geology/samples/sampleSearch';
import { plotsByType } from '@/geology/structures/stereonetPlot';
import { countUnexported } from '@/storage/project/exportLog';
import type { OpenProject } from '@/storage/project/openProject';
import type { ProgressTick } from '@/util/progress';
import type { LengthUnit } from '@/util/units';

/** Sorts samples, checks holes, orients structures and counts changes, so that their screens open at once. */
export async function readAhead(project: OpenProject, unit: LengthUnit, tick: ProgressTick): Promise<void> {
  await preparedSamples(project.all('sample'), tick);
  await prepareChecks(project, unit, tick);
  await plotsByType(project.all('structure'), project, tick);
  await countUnexported(project, tick);
}
