import { holeFields, pointFields, runFields } from '@test/support/fields';
import { memoryProject } from '@test/support/projects';
import { structureWith } from '@test/support/structures';

import { comparedFields } from './comparedFields';

const lines = (project, sides, unit, notation) =>
  comparedFields(project, sides, unit, notation).map(
    ({ label, texts, differs }) => `${differs ? '! ' : ''}${label}: ${texts.join(' | ')}`,
  );

test('what differs comes first, in the user’s unit, and blanks on both sides are left out', async () => {
  const project = await memoryProject();
  await project.save('hole', 'h', holeFields());
  const run = await project.save('run', 'r', runFields('h', 30.48, 33.528, { recoveredM: 2.7432 }));
  expect(lines(project, [run, { ...run, recoveredM: null }], 'ft')).toEqual([
    '! Recovered: 9.00 ft | –',
    'Hole: DH-001 | DH-001',
    'From: 100.00 ft | 100.00 ft',
    'To: 110.00 ft | 110.00 ft',
  ]);
});

test('stored ids and keys are put in words', async () => {
  const project = await memoryProject();
  const point = await project.save('point', 'p', pointFields({ source: 'gps' }));
  const shown = lines(project, [point], 'm');
  expect(shown).toEqual(expect.arrayContaining(['Latitude: -30.75', 'Position from: GPS']));
  expect(shown.join()).not.toContain('builtin');
});

test('a plane is compared by its strike where the device shows strikes', async () => {
  const project = await memoryProject();
  await project.save('point', 'point', pointFields());
  const joint = await project.save('structure', 's', structureWith({ dipDirDeg: 120, dipDeg: 35 }));
  const [differing] = lines(project, [joint, { ...joint, dipDirDeg: 45 }], 'm', 'strike');
  expect(differing).toMatch(/Strike: 30°.* \| .*Strike: 315°/s);
});
