import { memoryProject } from '@test/support/projects';

import { draftKept } from './drafts';
import { keepProjectSlices } from './projectSlices';
import { settingsChanged } from './settings';
import { store } from './store';

test.each([
  ['ft', 'ft'],
  // From before drafts kept their unit.
  [undefined, 'm'],
])('a draft typed in %s comes back with the unit %s', async (unit, expected) => {
  const project = await memoryProject();
  const draft = { recordId: 'run', values: { from: '100' }, unit, routes: [{ key: 'a', name: 'RunEditor' }] };
  const slices = await keepProjectSlices(project, jest.fn());
  store.dispatch(draftKept({ key: 'a', draft }));
  await slices.release();

  store.dispatch(settingsChanged({ lengthUnit: 'm' }));
  await (await keepProjectSlices(project, jest.fn())).release();
  expect(store.getState()).toMatchObject({
    drafts: { a: { values: draft.values } },
    settings: { lengthUnit: expected },
  });
});
