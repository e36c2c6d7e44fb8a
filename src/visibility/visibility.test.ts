import { holeFields, pointFields, runFields } from '@test/support/fields';
import { memoryProject, memoryLibrary } from '@test/support/projects';
import { groupOf, Viewer } from '@test/support/viewer';

import { savedViewInUse } from './actions';
import { FIRST_VISIBILITY, visibilitySchema } from './view';

const lithology = groupOf('point', 'lithology');
const structureType = groupOf('point', 'structureType');
const joint = { holeId: null, depthM: null, type: 'joint' };

let project;
let viewer;

beforeEach(async () => {
  project = await memoryProject();
  const point = (id, fields) => ({ kind: 'point', id, fields: pointFields({ name: id, ...fields }) });
  const hole = (id, totalDepthM) => ({ kind: 'hole', id, fields: holeFields({ name: id, totalDepthM }) });
  const run = (holeId, fromM, toM, piecesM) => ({
    kind: 'run',
    id: `${holeId}-${fromM}`,
    fields: runFields(holeId, fromM, toM, { piecesM }),
  });
  await project.saveAll([
    point('P1', { lithology: 'GRT', source: 'gps', accuracyM: 5 }),
    point('P2', { lithology: 'GRT', alteration: 'SER', source: 'gps', accuracyM: 12 }),
    point('P3', { lithology: 'XX', lat: -30.7, lon: 121.53 }),
    point('P4', {}),
    { kind: 'structure', id: 's1', fields: { ...joint, pointId: 'P1' } },
    { kind: 'structure', id: 's2', fields: { ...joint, pointId: 'P1', type: 'vein' } },
    { kind: 'structure', id: 's3', fields: { ...joint, pointId: 'P2' } },
    // 0-3 at 100 and 3-3.5 at 0 weigh in at 85.7.
    ...[hole('H1', 3.5), run('H1', 0, 3, 3), run('H1', 3, 3.5, 0)],
    ...[hole('H2', 100), run('H2', 0, 3, 1.2)],
    hole('H3', null),
  ]);
  viewer = new Viewer(project);
});

test('the master switch keeps every choice beneath it', () => {
  viewer.do({ type: 'hide', ids: ['P3'] }, { type: 'master', kind: 'point', on: false });
  expect(viewer.shown('point')).toEqual([]);
  expect(viewer.shown('hole')).toEqual(['H1', 'H2', 'H3']);
  viewer.do({ type: 'master', kind: 'point', on: true });
  expect(viewer.shown('point')).toEqual(['P1', 'P2', 'P4']);
});

test('a record with several values shows while any of them is on', () => {
  viewer.do({ type: 'value', kind: 'point', group: structureType, value: 'joint', on: false });
  expect(viewer.shown('point')).toEqual(['P1', 'P3', 'P4']);
  viewer.do({ type: 'value', kind: 'point', group: structureType, value: 'vein', on: false });
  expect(viewer.shownSets.point.reasonsFor('P1', 'm')).toEqual(['Structure type Joint, Vein']);
});

test('after Only, a new code stays off', async () => {
  viewer.do({ type: 'onlyValue', kind: 'point', group: lithology, value: 'GRT' });
  expect(viewer.shown('point')).toEqual(['P1', 'P2']);
  await project.save('point', 'P5', pointFields({ name: 'P5', lithology: 'NEW' }));
  expect(viewer.shown('point')).toEqual(['P1', 'P2']);
});

test('after single values are switched off, a new code shows; after None it does not', async () => {
  viewer.do({ type: 'value', kind: 'point', group: lithology, value: 'GRT', on: false });
  await project.save('point', 'P5', pointFields({ name: 'P5', lithology: 'NEW' }));
  expect(viewer.shown('point')).toEqual(['P3', 'P4', 'P5']);
  viewer.do({ type: 'wholeGroup', kind: 'point', group: lithology, on: false });
  await project.save('point', 'P6', pointFields({ name: 'P6', lithology: 'NEWER' }));
  expect(viewer.shown('point')).toEqual([]);
  expect(viewer.shownSets.point.reasonsFor('P6', 'm')).toEqual(['Lithology NEWER (all off)']);
});

test('a group of fixed values lists the empty ones too', () => {
  const rows = viewer.shownSets.hole.rowsOf(groupOf('hole', 'rqdClass'));
  expect(rows.map(({ label, total }) => `${label} ${total}`)).toEqual([
    'Very poor 0',
    'Poor 1',
    'Fair 0',
    'Good 1',
    'Excellent 0',
    '(none) 1',
  ]);
});

test('a marker whose style was deleted counts under the style that it is drawn in', async () => {
  await project.save('markerStyle', 'red', { name: 'Red', shape: 'star', color: '#FF0000', sizePx: 14 });
  await project.save('point', 'P4', pointFields({ name: 'P4', styleId: 'red' }));
  viewer.do({ type: 'onlyValue', kind: 'point', group: groupOf('point', 'style'), value: 'builtin-point' });
  expect(viewer.shown('point')).toEqual(['P1', 'P2', 'P3']);
  await project.remove('red');
  expect(viewer.shown('point')).toEqual(['P1', 'P2', 'P3', 'P4']);
});

test('a value stays listed while it is off, and "(none)" comes last', async () => {
  viewer.do({ type: 'value', kind: 'point', group: lithology, value: 'XX', on: false });
  await project.remove('P3');
  expect(viewer.shownSets.point.rowsOf(lithology)).toEqual([
    { value: 'GRT', label: 'GRT Granite', on: true, shownCount: 2, total: 2 },
    { value: 'XX', label: 'XX', on: false, shownCount: 0, total: 0 },
    { value: '', label: '(none)', on: true, shownCount: 1, total: 1 },
  ]);
});

test.each([
  ['point', { text: 'seric' }, ['P2']],
  ['point', { maxAccuracyM: 5 }, ['P1']],
  ['point', { hasStructures: false }, ['P3', 'P4']],
  ['point', { days: { min: null, max: '2000-01-01' } }, []],
  // P3 is 7984.44 m away on the ellipsoid, and further on a sphere.
  ['point', { withinM: 7984.5 }, ['P1', 'P2', 'P3', 'P4']],
  ['point', { withinM: 7984.4 }, ['P1', 'P2', 'P4']],
  ['hole', { totalDepthM: { min: null, max: 100 } }, ['H1', 'H2']],
  ['hole', { weightedRqdPct: { min: null, max: 50 } }, ['H2']],
  ['hole', { weightedRqdPct: { min: 85.7, max: 85.7 } }, ['H1']],
  ['hole', { anyRunBelowPct: 25 }, ['H1']],
  ['hole', { anyRunBelowPct: 40 }, ['H1']],
])('%s filter %j shows %j', (kind, patch, shown) => {
  viewer.here = { lat: -30.75, lon: 121.47 };
  viewer.do({ type: 'filters', kind, patch });
  expect(viewer.shown(kind)).toEqual(shown);
});

describe('recent days', () => {
  const recent = (recentDays) => ({ type: 'filters', kind: 'point', patch: { recentDays } });

  beforeEach(async () => {
    let now;
    project = await memoryProject({}, memoryLibrary({ now: () => now ?? new Date(2026, 0, 1) }));
    const logged = { A: [1, 24, 23, 59], B: [1, 25, 0, 0], C: [2, 3, 0, 5], D: [2, 4, 9, 0] };
    for (const [name, time] of Object.entries(logged)) {
      now = new Date(2026, ...time);
      await project.save('point', name, pointFields({ name }));
    }
    viewer = new Viewer(project);
    viewer.today = '2026-03-03';
  });

  test('count today, and move on at midnight, also in a saved view', () => {
    viewer.do(recent(7));
    expect(viewer.shown('point')).toEqual(['B', 'C']);
    viewer.do(recent(1), { type: 'saveView', id: 'v', name: 'Today' }, { type: 'showAll' });
    viewer.do({ type: 'useView', id: 'v' });
    expect(viewer.shown('point')).toEqual(['C']);
    viewer.today = '2026-03-04';
    expect(viewer.shown('point')).toEqual(['D']);
    expect(viewer.shownSets.point.reasonsFor('C', 'm')).toEqual(['Filter: Logged today']);
  });

  test('and typed days replace each other', () => {
    viewer.do(recent(1), {
      type: 'filters',
      kind: 'point',
      patch: { days: { min: null, max: '2026-02-25' } },
    });
    expect(viewer.shown('point')).toEqual(['A', 'B']);
    viewer.do(recent(1));
    expect(viewer.shown('point')).toEqual(['C']);
  });
});

test('with no fix the distance filter hides nothing', () => {
  viewer.do({ type: 'filters', kind: 'point', patch: { withinM: 1 } });
  expect(viewer.shown('point')).toHaveLength(4);
});

test('a paused filter is kept', () => {
  viewer.do(
    { type: 'filters', kind: 'point', patch: { text: 'P2' } },
    { type: 'pauseFilters', kind: 'point', paused: true },
  );
  expect(viewer.shown('point')).toHaveLength(4);
  viewer.do({ type: 'pauseFilters', kind: 'point', paused: false });
  expect(viewer.shown('point')).toEqual(['P2']);
});

test('a new run moves its hole between groups', async () => {
  viewer.do({ type: 'onlyValue', kind: 'hole', group: groupOf('hole', 'loggingState'), value: 'noRuns' });
  expect(viewer.shown('hole')).toEqual(['H3']);
  await project.save('run', 'new', runFields('H3', 0, 3));
  expect(viewer.shownSets.hole.reasonsFor('H3', 'm')).toEqual(['Logging state Partly logged (only No runs)']);
});

describe('a pin', () => {
  beforeEach(() =>
    viewer.do(
      { type: 'value', kind: 'point', group: lithology, value: 'GRT', on: false },
      { type: 'master', kind: 'point', on: false },
      { type: 'saveView', id: 'v', name: 'Nothing' },
      { type: 'show', ids: ['P1'] },
    ),
  );

  test('reveals one record against the switch, groups and filters, and its reasons stay known', () => {
    viewer.do({ type: 'filters', kind: 'point', patch: { text: 'zzz' } });
    expect(viewer.shown('point')).toEqual(['P1']);
    expect(viewer.shownSets.point.reasonsFor('P1', 'm')).toEqual([
      'Lithology GRT',
      'Filter: Text "zzz"',
      'Points off',
    ]);
  });

  test.each([
    { type: 'hide', ids: ['P1'] },
    { type: 'master', kind: 'point', on: true },
    { type: 'showAll' },
    { type: 'useView', id: 'v' },
  ])('ends with %j', (action) => {
    expect(viewer.shownSets.point.isPinned('P1')).toBe(true);
    viewer.do(action);
    expect(viewer.shownSets.point.choices.pinnedIds).toEqual([]);
  });
});

test('a saved view knows when the state has moved from it, and when it is back', () => {
  viewer.do(
    { type: 'hide', ids: ['P2', 'P1'] },
    { type: 'saveView', id: 'v', name: 'Two' },
    { type: 'show', ids: ['P2'] },
  );
  expect(savedViewInUse(viewer.history.present)).toMatchObject({ name: 'Two', moved: true });
  viewer.do({ type: 'hide', ids: ['P2'] });
  expect(savedViewInUse(viewer.history.present)).toMatchObject({ moved: false });
});

test('a damaged view shows everything, and keeps the sound saved views', () => {
  viewer.do({ type: 'hide', ids: ['P1'] }, { type: 'saveView', id: 'v', name: 'One' });
  const savedViews = [{ id: 'broken' }, ...viewer.history.present.savedViews];
  const read = visibilitySchema.parse({ savedViews, view: { choices: 7 } });
  expect(read.view).toEqual(FIRST_VISIBILITY.view);
  expect(read.savedViews).toEqual(viewer.history.present.savedViews);
});
