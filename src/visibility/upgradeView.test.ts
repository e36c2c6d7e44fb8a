import { carriedViewSchema } from '@/exchange/archive/projectArchive';
import { readArchive } from '@/exchange/archive/readArchive';
import { bytesSource } from '@/storage/media/projectFiles';
import { holeFields, pointFields, runFields } from '@test/support/fields';
import { memoryLibrary, memoryProject } from '@test/support/projects';
import { saveDomain } from '@test/support/samples';
import { fixtureFiles } from '@test/support/storedFixtures';
import { Viewer } from '@test/support/viewer';

import { historyFrom } from './history';
import { visibilitySchema } from './view';

/** A view as format 1 stored it, with the same choices for both kinds. */
function format1(patch) {
  const choices = {
    on: true,
    hiddenValues: {},
    filters: {},
    filtersPaused: false,
    hiddenIds: [],
    pinnedIds: [],
    ...patch,
  };
  const drawing = { label: 'id', orientation: true, ghosts: false };
  const view = { choices: { point: choices, hole: choices }, drawing: { point: drawing, hole: drawing } };
  return { view, savedViews: [{ id: 'v', name: 'Old', view }], savedViewId: 'v' };
}

/** The collar and the point are of 1 March, on one phone. The hole was logged on the 3rd, on another. */
async function viewerOf(stored) {
  let day = 1;
  const project = await memoryProject({}, memoryLibrary({ now: () => new Date(2026, 2, day, 12) }));
  await project.save('hole', 'hole', holeFields());
  await project.save('point', 'point', pointFields({ lithology: 'GRT', styleId: 'deleted' }));
  day = 3;
  project.author.deviceId = 'tablet';
  await project.save('run', 'run', runFields('hole', 0, 3));
  await saveDomain(project, 'domain', 0, 3, { lithology: 'GRT' });
  const viewer = new Viewer(project);
  viewer.history = historyFrom(visibilitySchema.parse(stored));
  return viewer;
}

const shownBy = (viewer) => [...viewer.shown('point'), ...viewer.shown('hole')];

test.each([
  [{ hiddenValues: { day: ['2026-03-01'] } }, [], ['hole']],
  [{ hiddenValues: { device: ['id-phone-1'] } }, [], ['hole']],
  [{ hiddenValues: { style: ['deleted'] } }, ['hole'], ['point', 'hole']],
  [{ hiddenValues: { style: ['builtin-point'] } }, ['point', 'hole'], ['hole']],
  [{ filters: { recentDays: 1 } }, [], ['hole']],
  [{ filters: { days: { min: '2026-03-02', max: null } } }, [], ['hole']],
  [{ filters: { text: 'granite' } }, ['point'], ['point', 'hole']],
])('a format 1 view with %j still shows %j, and by today’s rules %j', async (patch, then, now) => {
  const viewer = await viewerOf(format1(patch));
  expect(shownBy(viewer)).toEqual(then);
  viewer.do({ type: 'todaysRules', kind: 'point' }, { type: 'todaysRules', kind: 'hole' });
  expect(shownBy(viewer)).toEqual(now);

  viewer.history = historyFrom(visibilitySchema.parse(JSON.parse(JSON.stringify(viewer.history.present))));
  viewer.do({ type: 'useView', id: 'v' });
  expect(shownBy(viewer)).toEqual(then);
});

test('a new question about days is answered by today’s rules', async () => {
  const viewer = await viewerOf(format1({ filters: { recentDays: 7 } }));
  viewer.do({ type: 'filters', kind: 'hole', patch: { recentDays: 1 } });
  expect(viewer.shown('hole')).toEqual(['hole']);
});

test('the views in a format 1 archive all arrive', async () => {
  const archive = await readArchive(
    bytesSource(await fixtureFiles('format-1-in-use').readBytes('archive.zip')),
  );
  const { view, savedViews } = carriedViewSchema.parse(archive.view).visibility;
  expect(savedViews.map(({ name }) => name)).toEqual(['Granites', 'Every control']);
  expect(view.choices.point).toEqual({
    on: true,
    groups: { lithology: { mode: 'except', values: ['BAS'] } },
    filters: { maxAccuracyM: 5 },
    filtersPaused: false,
    hiddenIds: ['point-4'],
    pinnedIds: ['point-3'],
  });
  expect(view.drawing.hole).toEqual({
    label: 'rqd',
    orientation: true,
    ghosts: false,
    colorBy: null,
    traceColorBy: 'style',
  });
});
