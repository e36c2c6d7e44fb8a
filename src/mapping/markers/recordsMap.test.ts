import fc from 'fast-check';

import { FIRST_VISIBILITY } from '@/visibility/view';
import { holeFields, pointFields } from '@test/support/fields';
import { memoryProject } from '@test/support/projects';
import { groupOf, Viewer } from '@test/support/viewer';

import { stacked } from '../description';
import { toScreen } from '../viewport';
import { annotationsOf } from './annotations';
import { filterByNumber } from './masking';
import { markersAt, markersInBox } from './picking';
import { RecordsMap } from './recordsMap';

const VIEWPORT = {
  centre: { lat: -30.75, lon: 121.47 },
  zoom: 16,
  bearingDeg: 30,
  width: 2000,
  height: 2000,
};
const DRAWING = FIRST_VISIBILITY.view.drawing;

// Even numbers are points and odd ones holes, about 100 screen points apart.
const kindOf = (n) => (n % 2 ? 'hole' : 'point');
function change(n, name = `M${n}`) {
  const common = { name, lon: 121.47 + n * 0.001, styleId: n % 3 ? 'builtin-point' : 'builtin-target' };
  const fields =
    n % 2
      ? holeFields({ ...common, totalDepthM: 50 })
      : pointFields({ ...common, lithology: n % 4 ? 'GRT' : 'BAS' });
  return { kind: kindOf(n), id: `m${n}`, fields };
}

function evaluate(expression, properties) {
  const [operator, ...terms] = expression;
  const of = (term) => evaluate(term, properties);
  if (operator === 'get') return properties[terms[0]];
  if (operator === 'all') return terms.every(of);
  if (operator === '==') return of(terms[0]) === terms[1];
  if (operator === 'match') return terms[1].includes(of(terms[0])) ? terms[2] : terms[3];
  throw new Error(`Unexpected ${operator}`);
}

function namesDrawn({ sources, layers }, pattern) {
  return layers
    .filter(({ id }) => pattern.test(id))
    .flatMap((layer) => {
      const { data, shown } = sources.find(({ id }) => id === layer.source);
      const filter = filterByNumber(layer, shown);
      return data.features.filter(({ properties }) => evaluate(filter, properties));
    })
    .map(({ properties }) => properties.name)
    .sort();
}

const number = fc.nat(7);
const kind = fc.constantFrom('point', 'hole');
const step = fc.oneof(
  fc.record({ save: number, name: fc.constantFrom('a', 'b') }),
  fc.record({ remove: number }),
  fc.record({ type: fc.constant('master'), kind, on: fc.boolean() }),
  fc.record({ type: fc.constant('drawing'), kind, patch: fc.record({ ghosts: fc.boolean() }) }),
  fc.record({
    type: fc.constantFrom('hide', 'show', 'invert', 'onlyThese'),
    ids: fc.uniqueArray(number.map((n) => `m${n}`)),
  }),
  fc
    .boolean()
    .map((on) => ({ type: 'value', kind: 'point', group: groupOf('point', 'lithology'), value: 'GRT', on })),
);

test('through any saves and switches, what is drawn and what can be picked agree with the shown set', async () => {
  const property = fc.asyncProperty(
    fc.array(step, { minLength: 1, maxLength: 20, size: 'max' }),
    async (steps) => {
      const project = await memoryProject();
      await project.saveAll([0, 1, 2, 3, 4].map((n) => change(n)));
      const viewer = new Viewer(project);
      const map = new RecordsMap(project);
      for (const next of steps) {
        if ('save' in next) await project.saveAll([change(next.save, `M${next.save}${next.name}`)]);
        else if ('remove' in next) await project.remove(`m${next.remove}`);
        else viewer.do(next);

        const { shownSets } = viewer;
        const { drawing } = viewer.history.present.view;
        const all = [...project.all('point'), ...project.all('hole')];
        const isShown = (marker) => shownSets[marker.kind].isShown(marker.id);
        const names = (markers) => markers.map(({ name }) => name).sort();
        const shown = all.filter(isShown);
        const description = stacked([
          ...Object.values(map.describe(shownSets, drawing)),
          annotationsOf(project, shownSets, drawing, 'm', { ...VIEWPORT, reachPx: 1000 }).labels,
        ]);

        expect(namesDrawn(description, /-markers-/)).toEqual(names(shown));
        expect(namesDrawn(description, /-labels$/)).toEqual(names(shown));
        expect(namesDrawn(description, /-traces$/)).toEqual(
          names(shown.filter((each) => each.kind === 'hole')),
        );
        expect(namesDrawn(description, /-ghosts-/)).toEqual(
          names(all.filter((each) => !isShown(each) && drawing[each.kind].ghosts)),
        );
        expect(names(markersInBox(shownSets, VIEWPORT, { x: 2000, y: 0 }, { x: 0, y: 2000 }))).toEqual(
          names(shown),
        );
        for (const marker of all) {
          expect(markersAt(shownSets, VIEWPORT, toScreen(VIEWPORT, marker))).toEqual(
            isShown(marker) ? [marker] : [],
          );
        }
      }
    },
  );
  await fc.assert(property, { numRuns: 60, seed: 3 });
});

test('a switch sends no data, a save sends one record, and a large import is sent in bulk', async () => {
  const project = await memoryProject();
  await project.saveAll([0, 2, 4].map((n) => change(n)));
  const viewer = new Viewer(project);
  const map = new RecordsMap(project);
  const sent = () => map.describe(viewer.shownSets, DRAWING).markers.sources.map(({ data }) => data);
  const [bulk, recent] = sent();

  viewer.do({ type: 'hide', ids: ['m2'] });
  expect(sent()[0]).toBe(bulk);
  expect(sent()[1]).toBe(recent);
  await project.saveAll([change(4, 'renamed')]);
  expect(sent()[0]).toBe(bulk);
  expect(sent()[1].features.map(({ properties }) => properties.name)).toEqual(['renamed']);
  await project.saveAll(Array.from({ length: 300 }, (_, n) => change(6 + 2 * n)));
  expect(sent().map(({ features }) => features.length)).toEqual([303, 0, 0, 0]);
});

test('the trace of 100 m at 090, 60 down, ends 50 m east, also across the antimeridian', async () => {
  const project = await memoryProject();
  await project.save('hole', 'h', holeFields({ lat: 0, lon: 179.9999, totalDepthM: 100 }));
  const { sources } = new RecordsMap(project).describe(new Viewer(project).shownSets, DRAWING).markers;
  const [, [lon, lat]] = sources.find(({ id }) => id === 'hole').data.features[1].geometry.coordinates;
  expect((lon - 179.9999) * 111319.49).toBeCloseTo(50, 3);
  expect(lat).toBeCloseTo(0, 8);
});

test('hidden markers leave their room to the label of a shown one', async () => {
  const project = await memoryProject();
  const ids = Array.from({ length: 400 }, (_, n) => `P${n}`);
  await project.saveAll(ids.map((id) => ({ kind: 'point', id, fields: pointFields({ name: id }) })));
  const viewer = new Viewer(project);
  const labels = () =>
    namesDrawn(
      annotationsOf(project, viewer.shownSets, DRAWING, 'm', { ...VIEWPORT, reachPx: 400 }).labels,
      /-labels$/,
    );
  expect(labels()).toEqual(['P0']);
  viewer.do({ type: 'onlyThese', ids: ['P399'] });
  expect(labels()).toEqual(['P399']);
});
