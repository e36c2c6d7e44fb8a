import { holeFields, runFields } from '@test/support/fields';
import { memoryProject } from '@test/support/projects';

import { allBrokenRules, prepareChecks } from './projectChecks';

test('what was checked ahead follows a later change to a run, the hole, a name or the unit', async () => {
  const project = await memoryProject();
  const broken = (unit = 'm') =>
    allBrokenRules(project, unit).map(([{ id }, messages]) => `${id}: ${messages}`);
  await project.save('hole', 'hole', holeFields({ name: 'DDH-1', totalDepthM: 10 }));
  await project.save('run', 'a', runFields('hole', 0, 3.048));
  const fractions = [];
  await prepareChecks(project, 'm', (done, total) => void fractions.push(done / total));
  expect(fractions).toEqual(fractions.filter(Number.isFinite).sort());
  expect([fractions.at(-1), broken()]).toEqual([1, []]);

  await project.save('run', 'b', runFields('hole', 0, 6.096));
  expect(broken()).toEqual(['a: Overlaps 0.00–6.096 m', 'b: Overlaps 0.00–3.048 m']);
  expect(broken('ft')).toEqual(['a: Overlaps 0.00–20.00 ft', 'b: Overlaps 0.00–10.00 ft']);
  await project.remove('b');
  expect(broken()).toEqual([]);
  await project.save('hole', 'hole', holeFields({ name: 'DDH-1', totalDepthM: 2 }));
  await project.save('hole', 'twin', holeFields({ name: 'ddh-1' }));
  expect(broken()).toEqual([
    'hole: Another hole has this name',
    'twin: Another hole has this name',
    'a: Below total depth',
  ]);
});
