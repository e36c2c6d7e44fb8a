import { cloned, send } from '@test/support/archives';
import { pointFields } from '@test/support/fields';
import { memoryProject } from '@test/support/projects';

import { distinctName, twinFlag } from './twins';

const names = (project) => project.all('point').map((point) => distinctName(point, project));

test('twins are told apart by who logged them, alike on both devices', async () => {
  const a = await memoryProject();
  const b = await cloned(a, 'tablet-2');
  await a.save('point', 'first', pointFields());
  await a.save('point', 'single', pointFields({ name: 'P-002' }));
  await b.save('point', 'second', pointFields());
  await send(a, b);
  await send(b, a);
  expect(names(a)).toEqual(['P-001 (phone-1)', 'P-002', 'P-001 (tablet-2)']);
  expect(names(b).sort()).toEqual(names(a).sort());
  expect(a.all('point').map((point) => twinFlag(point, a))).toEqual([
    'Another point has this name. This one is from phone-1',
    null,
    'Another point has this name. This one is from tablet-2',
  ]);
});

test('twins from one device, as a restore makes, also carry the start of their id', async () => {
  const project = await memoryProject();
  await project.save('point', '3fa2c1-0', pointFields());
  await project.save('point', '77b0de-0', pointFields({ name: 'p-001' }));
  expect(names(project)).toEqual(['P-001 (phone-1 3fa2c1)', 'p-001 (phone-1 77b0de)']);
});
