import { holeFields } from '@test/support/fields';
import { memoryProject } from '@test/support/projects';
import { saveSample } from '@test/support/samples';

import { preparedSamples, searchSamples } from './sampleSearch';

test('each word may be in a sample or in the name that its hole has now', async () => {
  const project = await memoryProject();
  await project.save('hole', 'hole', holeFields({ name: 'DDH-007' }));
  await saveSample(project, 'S-10', { fromM: 1, toM: 2, lab: 'North' });
  await saveSample(project, 'S-9', { fromM: 2, toM: 3 });
  const samples = await preparedSamples(project.all('sample'), () => undefined);
  const found = (query) => searchSamples(samples, query, project).map(({ name }) => name);

  expect(['', 'ddh7', 'ddh7 north', 's9 north'].map(found)).toEqual([
    ['S-9', 'S-10'],
    ['S-9', 'S-10'],
    ['S-10'],
    [],
  ]);
  await project.save('hole', 'hole', holeFields({ name: 'RC-1' }));
  expect(['ddh7', 'rc1 s9'].map(found)).toEqual([[], ['S-9']]);
});
