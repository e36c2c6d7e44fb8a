import { memoryProject } from '@test/support/projects';
import { groupOf, Viewer } from '@test/support/viewer';

import { savedViewsChange } from './wording';

let viewer;
beforeEach(async () => {
  viewer = new Viewer(await memoryProject());
});

const off = { type: 'master', kind: 'point', on: false };
const save = { type: 'saveView', id: 'v', name: 'Holes' };
const viewNames = () => viewer.history.present.savedViews.map(({ name }) => name);
const points = () => viewer.history.present.view.choices.point;

test('Undo straight after saving a view takes back the change before it, and keeps the view', () => {
  viewer.do(off, save);
  viewer.undo();
  expect([points().on, viewNames()]).toEqual([true, ['Holes']]);
  viewer.redo();
  expect([points().on, viewNames()]).toEqual([false, ['Holes']]);
});

test('Redo keeps a view that was saved after the Undo, and ends with any new change', () => {
  viewer.do(off);
  viewer.undo();
  viewer.do(save);
  viewer.redo();
  expect([points().on, viewNames()]).toEqual([false, ['Holes']]);
  viewer.undo();
  viewer.do({ type: 'filters', kind: 'point', patch: { text: 'a' } });
  expect(viewer.history.future).toEqual([]);
});

test.each([
  [{ type: 'deleteView' }, 'Brought back the view Holes', 'Deleted the view Holes'],
  [{ type: 'renameView', name: 'Core' }, 'Renamed Core to Holes', 'Renamed Holes to Core'],
  [{ type: 'updateView' }, 'Changed the view Holes', 'Changed the view Holes'],
  [{ type: 'useView' }, null, null],
])('Undo and Redo of %j say what they did to a saved view', (action, undoSays, redoSays) => {
  viewer.do(save, off, { ...action, id: 'v' });
  const says = (step) => {
    const before = viewer.history.present.savedViews;
    viewer[step]();
    return savedViewsChange(before, viewer.history.present.savedViews);
  };
  expect([says('undo'), says('redo')]).toEqual([undoSays, redoSays]);
});

test('typing is one step, and a second edit of the same filter is another', () => {
  const typed = (texts, edit = {}) =>
    texts.map((text) => ({ type: 'filters', kind: 'point', patch: { text }, edit }));
  viewer.do(...typed(['g', 'gr', 'gra']), ...typed(['b', 'bas']));
  viewer.undo();
  expect(points().filters).toEqual({ text: 'gra' });
  viewer.undo();
  expect(points().filters).toEqual({});
});

test('traces follow a hole colouring that they can take, and leave with it', () => {
  const after = (key) => {
    viewer.do({ type: 'colorBy', kind: 'hole', group: groupOf('hole', key) ?? null });
    return viewer.history.present.view.drawing.hole.traceColorBy;
  };
  expect(['lithology', 'rqdClass', 'device', 'lithology', null].map(after)).toEqual([
    'lithology',
    'rqdClass',
    'style',
    'lithology',
    'style',
  ]);
});
