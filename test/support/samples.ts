import { blankDomain } from '@/geology/intervals/domains/domainForm';
import { blankSample } from '@/geology/samples/sampleSeries';

import { holeFields, pointFields, runFields } from './fields';
import { memoryProject } from './projects';

/** Point P-001, and hole DH-001, 20 m deep, whose runs 0-3 and 3-3.5 have RQD 100 and 0. Ids are plain words. */
export async function loggedProject() {
  const project = await memoryProject();
  await project.save('point', 'point', pointFields());
  await project.save('hole', 'hole', holeFields({ totalDepthM: 20 }));
  await project.save('run', 'sound', runFields('hole', 0, 3, { piecesM: 3 }));
  await project.save('run', 'broken', runFields('hole', 3, 3.5, { piecesM: 0 }));
  return project;
}

export const saveDomain = (project, id, fromM, toM, fields = {}) =>
  project.save('domain', id, { ...blankDomain('hole', fromM, toM), ...fields });

export const saveSample = (project, name, fields = {}) =>
  project.save('sample', project.newId(), {
    ...blankSample(name, { holeId: 'hole', pointId: null }, project),
    intervalId: null,
    ...fields,
  });
