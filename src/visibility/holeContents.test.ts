import { blankSample } from '@/geology/samples/sampleSeries';
import { holeFields, pointFields, runFields } from '@test/support/fields';
import { memoryProject } from '@test/support/projects';
import { sixHoleRecords } from '@test/support/sixHoles';
import { groupOf, Viewer } from '@test/support/viewer';

import { shownStructures } from './hiddenAmong';
import { matchesIn, matchLabel } from './holeMatches';
import { searchMarkers } from './markerSearch';
import { rockToOffer } from './wording';

let project;
let viewer;

beforeEach(async () => {
  project = await memoryProject();
  await project.saveAll(sixHoleRecords());
  viewer = new Viewer(project);
});

const kind = 'hole';
const only = (key, value, ...others) => [
  { type: 'onlyValue', kind, group: groupOf(kind, key), value },
  ...others.map((other) => ({ type: 'value', kind, group: groupOf(kind, key), value: other, on: true })),
];
const all = (key, ...values) => [
  ...only(key, ...values),
  { type: 'match', kind, group: groupOf(kind, key), mode: 'all' },
];
const off = (key, value, mode) => [
  { type: 'value', kind, group: groupOf(kind, key), value, on: false },
  { type: 'match', kind, group: groupOf(kind, key), mode },
];
const filter = (patch) => [{ type: 'filters', kind, patch }];
const between = (min, max = null) => filter({ depthWindowM: { min, max } });
const inThatRock = filter({ inChosenRock: true });
const matches = (id, query?) =>
  matchesIn(id, viewer.shownSets.hole, 'm', query).map((match) => matchLabel(match, 'm'));

test.each([
  ['granite', [only('lithology', 'GRT')], 'H1'],
  ['granite with sericite', [only('lithology', 'GRT'), only('alteration', 'SER')], 'H1'],
  ['granite with chlorite, which lie apart', [only('lithology', 'GRT'), only('alteration', 'CHL')], ''],
  ['R5 basalt', [only('lithology', 'BAS'), only('strength', 'R5')], ''],
  ['pyrite or chalcopyrite', [only('mineralization', 'PY', 'CPY')], 'H2 H3 H4'],
  ['pyrite and chalcopyrite', [all('mineralization', 'PY', 'CPY')], 'H2'],
  ['both basalt and shale', [all('lithology', 'BAS', 'SHL')], 'H3'],
  ['pyritic basalt and pyritic shale', [all('lithology', 'BAS', 'SHL'), only('mineralization', 'PY')], ''],
  ['more than shale', [off('lithology', 'SHL', 'except')], 'H1 H2 H3 H6'],
  ['no shale at all', [off('lithology', 'SHL', 'without')], 'H1 H2 H6'],
  ['no shale above 150 m', [off('lithology', 'SHL', 'without'), between(null, 150)], 'H1 H2 H3 H6'],
  ['no domains', [only('lithology', '')], 'H6'],
  ['a run under RQD 25', [filter({ anyRunBelowPct: 25 })], 'H1 H2 H3 H4 H5'],
  ['the same below 100 m', [filter({ anyRunBelowPct: 25 }), between(100)], 'H2 H3'],
  ['drilled below 100 m', [between(100)], 'H1 H2 H3 H4'],
  ['granite above 112 m', [only('lithology', 'GRT'), between(null, 112)], ''],
  ['granite at 112 m', [only('lithology', 'GRT'), between(112, 112)], 'H1'],
  [
    'granite above 367.46 ft, which is 112 m as shown',
    [only('lithology', 'GRT'), between(null, 112.0018)],
    '',
  ],
  // From 175 to 225 m, H3 has 25 m at 90 and 25 m at 15.
  ['RQD 52.5 pro rata', [filter({ weightedRqdPct: { min: 52.5, max: 52.5 } }), between(175, 225)], 'H3'],
  ['very poor below 200 m', [only('rqdClass', 'veryPoor'), between(200)], 'H3'],
  ['over 8 fractures a metre below 100 m', [filter({ anyRunAbovePerM: 8 }), between(100)], 'H3'],
  ['a fault from 100 to 200 m', [only('structureType', 'fault'), between(100, 200)], 'H2'],
  [
    'basalt, and a run under RQD 20 anywhere',
    [only('lithology', 'BAS'), filter({ anyRunBelowPct: 20 })],
    'H1 H2 H3',
  ],
  [
    'a run under RQD 20 in basalt',
    [only('lithology', 'BAS'), filter({ anyRunBelowPct: 20 }), inThatRock],
    'H1 H2',
  ],
  [
    'a fault in basalt below 50 m',
    [only('lithology', 'BAS'), only('structureType', 'fault'), between(50), inThatRock],
    'H2',
  ],
  ['a fault, with no rock chosen', [only('structureType', 'fault'), inThatRock], 'H1 H2 H4'],
  ['the text fault below 150 m', [filter({ text: 'fault' }), between(150)], 'H1'],
  ['the text granite', [filter({ text: 'granite' })], 'H1'],
  ['a description', [filter({ text: 'H1 tourmaline' })], 'H1'],
  ['a description outside the window', [filter({ text: 'tourmaline' }), between(0, 200)], ''],
  ['words from two domains', [filter({ text: 'granite tourmaline' })], ''],
])('%s', (_, actions, shown) => {
  viewer.do(...actions.flat());
  expect(viewer.shown(kind).join(' ')).toBe(shown);
});

test('a hidden hole says what it has, where, and what was asked', () => {
  const reasons = (id) => viewer.shownSets.hole.reasonsFor(id, 'm');
  viewer.do(...all('mineralization', 'PY', 'CPY'));
  expect(reasons('H3')).toEqual(['No one domain has CPY and PY']);
  viewer.do(...between(100, 140));
  expect(reasons('H3')).toEqual(['Mineralization PY between 100 and 140 m (needs CPY and PY)']);
  viewer.do({ type: 'showAll' }, ...off('lithology', 'SHL', 'without'));
  expect(reasons('H3')).toEqual(['Lithology SHL']);
});

test('a shown hole says where it matches, at the logged depths, with neighbours joined', () => {
  viewer.do(...only('lithology', 'GRT'));
  expect(matches('H1')).toEqual([
    'Granite 112.00–140.50 m',
    'Granite 200.00–220.00 m',
    'Granite 260.00–300.00 m',
  ]);
  viewer.do(...between(120, 210), ...only('structureType', 'fault'));
  expect(matches('H1')).toEqual(['Granite 112.00–140.50 m', 'Granite 200.00–220.00 m', 'Fault at 210.00 m']);
  viewer.do({ type: 'showAll' }, ...filter({ anyRunBelowPct: 25 }), ...between(100));
  expect([matches('H3'), matches('H1')]).toEqual([['RQD under 25 at 200.00–300.00 m'], []]);
});

test('a list’s search reads whole logs whatever the view hides, and puts names first', async () => {
  await project.save('hole', 'named', holeFields({ name: 'West granite' }));
  viewer.do(...only('lithology', 'SHL'), ...between(0, 100));
  const found = (query) => searchMarkers(viewer.shownSets.hole.markerIndex, query).map(({ name }) => name);
  expect(['granite', 'tourmaline', 'fault'].map(found)).toEqual([
    ['West granite', 'H1'],
    ['H1'],
    ['H1', 'H2', 'H4'],
  ]);
  expect(matches('H1', 'tourmaline')).toEqual(['“tourmaline” 220.00–260.00 m']);
  expect(matches('H4', 'H4')).toEqual(['Shale 0.00–200.00 m']);

  const [domain] = project.childrenOf('domain', 'H2');
  await project.save('domain', domain.id, { ...domain, weathering: 'W5' });
  expect(['5', 'w5'].map(found)).toEqual([['H5'], ['H2']]);
});

test('the sheet offers to look only in the chosen rock, which then narrows matches, reasons and the stereonet', () => {
  viewer.do(...only('lithology', 'GRT'));
  expect(rockToOffer(viewer.shownSets.hole, null)).toBeNull();
  viewer.do(...only('structureType', 'fault'));
  expect(rockToOffer(viewer.shownSets.hole, null)).toBe('GRT');
  viewer.do(...inThatRock);
  expect(matches('H1')).toEqual(['Fault at 210.00 m']);
  expect(shownStructures(project.all('structure'), viewer.shownSets).map(({ id }) => id)).toEqual([
    'H1 fault 210',
  ]);

  // H3's shale has 50 m each at RQD 90, 15 and 10, though the hole as a whole is fair.
  viewer.do({ type: 'showAll' }, ...only('lithology', 'SHL'), ...only('rqdClass', 'poor'), ...inThatRock);
  expect(matches('H3')).toEqual(['RQD 38.3 poor in SHL, 150.00–300.00 m']);
  expect(viewer.shownSets.hole.reasonsFor('H5', 'm')).toEqual(['RQD class Fair in SHL (only Poor)']);
});

test('a question that comes while the logs are being prepared gets the whole answer', async () => {
  for (let steps = 0; steps < 3; steps++) viewer.shownSets.hole.prepareSome();
  await project.remove('H2');
  viewer.do(...only('lithology', 'SHL'));
  expect(viewer.shown(kind)).toEqual(['H3', 'H4', 'H5']);

  while (viewer.shownSets.hole.prepareSome());
  const read = jest.spyOn(project, 'childrenOf');
  viewer.do(...only('rqdClass', 'poor'), ...filter({ text: 'pyrite' }));
  expect(viewer.shown(kind)).toEqual(['H4']);
  expect(read).not.toHaveBeenCalled();
});

test('a hole is coloured by the value that is on and fills most of the window', () => {
  const main = () => viewer.shownSets.hole.mainValuesOf(groupOf(kind, 'lithology'))[0];
  expect(main()).toBe('BAS');
  viewer.do(...between(250));
  expect(main()).toBe('GRT');
  viewer.do({ type: 'value', group: groupOf(kind, 'lithology'), value: 'GRT', on: false });
  expect(main()).toBe('BAS');
});

test('the stereonet keeps to the window, and a pause lifts it', () => {
  const depths = () =>
    shownStructures(project.all('structure'), viewer.shownSets).map(({ depthM }) => depthM);
  viewer.do(...between(100, 300));
  expect(depths()).toEqual([210, 100]);
  viewer.do({ type: 'pauseFilters', kind, paused: true });
  expect(depths()).toEqual([40, 210, 100, 60]);
});

test('a saved Only stays only: an excellent hole logged later is hidden, and says why', async () => {
  viewer.do(...only('rqdClass', 'poor'), { type: 'saveView', id: 'v', name: 'Poor' }, { type: 'showAll' });
  await project.save('hole', 'H7', holeFields());
  await project.save('run', 'H7 run', runFields('H7', 0, 1, { piecesM: 0.95 }));
  viewer.do({ type: 'useView', id: 'v' });
  expect(viewer.shown(kind)).toEqual(['H2', 'H4']);
  expect(viewer.shownSets.hole.reasonsFor('H7', 'm')).toEqual(['RQD class Excellent (only Poor)']);
});

test('a save keeps what is known of every marker that it did not touch', async () => {
  await project.saveAll(['P1', 'P2', 'P3'].map((id) => ({ kind: 'point', id, fields: pointFields() })));
  const asked = [];
  const valuesOf = ({ marker }) => (asked.push(marker.id), ['']);
  const spy = { ...groupOf(kind, 'lithology'), key: 'spy', valuesOf };
  const askedAfter = async (save) => {
    await save;
    asked.length = 0;
    Object.values(viewer.shownSets).forEach((shownSet) => shownSet.rowsOf(spy));
    return [...asked];
  };
  expect(await askedAfter(null)).toHaveLength(9);
  expect(await askedAfter(project.save('run', 'new', runFields('H5', 100, 103)))).toEqual(['H5']);
  const sample = blankSample('A1', { pointId: 'P2', holeId: null }, project);
  expect(await askedAfter(project.save('sample', 'A1', sample))).toEqual(['P2']);
  expect(await askedAfter(project.save('point', 'P4', pointFields()))).toEqual(['P4']);
  expect(await askedAfter(project.remove('P1'))).toEqual([]);
});
