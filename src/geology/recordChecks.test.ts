import { holeFields, runFields } from '@test/support/fields';
import { memoryProject } from '@test/support/projects';
import { saveSample } from '@test/support/samples';
import { structureWith } from '@test/support/structures';

import { brokenRulesIn, toCheckIn } from './recordChecks';

test("a hole's slips and faults make one list, down the hole, and only the faults break a rule", async () => {
  const project = await memoryProject();
  const hole = await project.save('hole', 'hole', holeFields());
  await project.save('run', 'sound', runFields('hole', 312, 315, { recoveredM: 3 }));
  await project.save('run', 'long', runFields('hole', 315, 381));
  await project.save('structure', 'joint', structureWith({ holeId: 'hole', depthM: 415, alphaDeg: 45 }));
  await project.save('coreBox', 'box', { holeId: 'hole', number: 1, fromM: 30, toM: 34, rows: 4 });
  await project.save('surveyStation', 'station', {
    holeId: 'hole',
    depthM: 60,
    azimuthDeg: null,
    dipDeg: -60,
  });
  await saveSample(project, 'S-1', { fromM: 313, toM: 314 });
  await saveSample(project, 'S-2', { fromM: 313, toM: 314, type: 'duplicate' });
  await saveSample(project, 'S-3', { fromM: 316, toM: 361 });

  expect(
    toCheckIn(hole, project, 'm').map(({ record, depthM, message }) => [record.kind, depthM, message]),
  ).toEqual([
    ['coreBox', 30, 'Above the first run, which starts at 312.00 m'],
    ['surveyStation', 60, 'Needs an azimuth, unless it is vertical'],
    ['run', 315, 'Unusually long: 66.00 m'],
    ['sample', 316, 'Unusually long: 45.00 m'],
    ['structure', 415, 'Below the last run, which ends at 381.00 m'],
  ]);
  expect(brokenRulesIn(hole, project, 'm').map(([{ id }]) => id)).toEqual(['station']);
});
