import { blankPoint } from '@/geology/points/pointForm';
import { memoryProject, reopened } from '@test/support/projects';

import { keepProjectSlices } from './projectSlices';
import { changeVisibility, currentShownSet } from './shownSets';

const rethrow = (cause) => {
  throw cause;
};

test('hiding 10,000 records is one write, touches no record file, and survives a restart', async () => {
  const project = await memoryProject();
  const ids = Array.from({ length: 10000 }, (_, index) => `p${index}`);
  await project.saveAll(
    ids.map((id) => ({ kind: 'point', id, fields: { ...blankPoint(id), lat: -30, lon: 121 } })),
  );
  await project.settled();
  const slices = await keepProjectSlices(project, rethrow);
  const { files, revision } = project;
  const before = new Map(files.contents);
  const writesBefore = files.writesOpened;

  changeVisibility(project, { type: 'hide', kind: 'point', ids });
  await slices.release();
  await project.settled();

  expect(files.writesOpened - writesBefore).toBe(1);
  const changed = [...new Set([...before.keys(), ...files.contents.keys()])].filter(
    (path) => files.contents.get(path) !== before.get(path),
  );
  expect(changed).toEqual([expect.stringMatching(/\/visibility\.[ab]\.json$/)]);
  expect(project.revision).toBe(revision);

  changeVisibility(project, { type: 'showAll' });
  const again = await reopened(project);
  await (await keepProjectSlices(again, rethrow)).release();
  expect(currentShownSet(again, 'point')).toMatchObject({ total: 10000, shownCount: 0 });
}, 60000);
