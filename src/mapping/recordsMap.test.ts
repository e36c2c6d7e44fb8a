import fc from 'fast-check';

import { NO_VALUE_COLOR } from '@/assets/theme';
import { codeColor } from '@/geology/codes/codeColor';
import { blankDomain } from '@/geology/intervals/domains/domainForm';
import { mapDescriber } from '@test/support/describedMap';
import { holeFields, pointFields } from '@test/support/fields';
import { memoryProject } from '@test/support/projects';
import { groupOf, Viewer } from '@test/support/viewer';

import { markersAt, markersInBox } from './markers/picking';
import { filterByNumber } from './masking';
import { toScreen } from './viewport';

const VIEWPORT = {
  centre: { lat: -30.75, lon: 121.47 },
  zoom: 16,
  bearingDeg: 30,
  width: 2000,
  height: 2000,
};

// Even numbers are points and odd ones holes, about 100 screen points apart.
const kindOf = (n) => (n % 2 ? 'hole' : 'point');
function change(n, name = `M${n}`) {
  const common = { name, lon: 121.47 + n * 0.001, styleId: n % 3 ? 'builtin-point' : 'builtin-target' };
  const fields =
    n % 2
      ? holeFields({ ...common, totalDepthM: 50 })
      : pointFields({ ...common, lithology: n % 4 ? 'GRT' : 'BAS', extraLithology: n === 2 ? ['BAS'] : [] });
  return { kind: kindOf(n), id: `m${n}`, fields };
}

function evaluate(expression, properties) {
  const [operator, ...terms] = expression;
  const of = (term) => evaluate(term, properties);
  if (operator === 'get') return properties[terms[0]];
  if (operator === 'all') return terms.every(of);
  if (operator === '==') return of(terms[0]) === terms[1];
  if (operator === '!=') return of(terms[0]) !== terms[1];
  if (operator === 'match') return terms[1].includes(of(terms[0])) ? terms[2] : terms[3];
  throw new Error(`Unexpected ${operator}`);
}

function featuresDrawn({ sources, layers }, pattern) {
  return layers
    .filter(({ id }) => pattern.test(id))
    .flatMap((layer) => {
      const { data, mask } = sources.find(({ id }) => id === layer.source);
      const filter = filterByNumber(layer, mask);
      return data.features.filter(({ properties }) => evaluate(filter, properties));
    });
}

const namesDrawn = (description, pattern) =>
  featuresDrawn(description, pattern)
    .map(({ properties }) => properties.name)
    .sort();

const number = fc.nat(7);
const kind = fc.constantFrom('point', 'hole');
const step = fc.oneof(
  fc.record({ save: number, name: fc.constantFrom('a', 'b') }),
  fc.record({ remove: number }),
  fc.record({
    type: fc.constant('colorBy'),
    kind: fc.constant('point'),
    group: fc.constantFrom(null, groupOf('point', 'lithology')),
  }),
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
      const described = mapDescriber(project, viewer, VIEWPORT);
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
        const description = described();

        expect(namesDrawn(description, /-markers-/)).toEqual(names(shown));
        const granite = viewer.shownSets.point
          .rowsOf(groupOf('point', 'lithology'))
          .find(({ value }) => value === 'GRT');
        for (const { properties } of featuresDrawn(description, /^point.*-markers-/)) {
          const { lithology, extraLithology, styleId } = all.find(({ name }) => name === properties.name);
          const code = granite?.on === false ? (extraLithology[0] ?? lithology) : lithology;
          const styleColor = styleId === 'builtin-point' ? '#FFD60A' : '#FF5FA2';
          expect(properties.color).toBe(drawing.point.colorBy ? codeColor(code) : styleColor);
        }
        expect(namesDrawn(description, /-labels$/)).toEqual(names(shown));
        expect(namesDrawn(description, /-full-lines$/)).toEqual(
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
  const described = mapDescriber(project, viewer, VIEWPORT);
  const sent = () =>
    described()
      .sources.filter(({ id }) => /^(point|hole)/.test(id))
      .map(({ data }) => data);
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

test('each metre of a trace is drawn once, in the colour of its rock, and in full only where it counts', async () => {
  const CODES = ['GRT', 'BAS', 'SST'];
  const depthM = fc.nat(60);
  const step = fc.oneof(
    fc.record({ slot: fc.nat(5), codes: fc.shuffledSubarray(CODES, { maxLength: 2 }) }),
    fc.record({ value: fc.constantFrom(...CODES), on: fc.boolean() }),
    fc.record({ window: fc.option(fc.tuple(depthM, fc.integer({ min: 1, max: 30 }))) }),
  );
  const group = groupOf('hole', 'lithology');
  const property = fc.asyncProperty(
    fc.array(step, { minLength: 1, maxLength: 14, size: 'max' }),
    async (steps) => {
      const project = await memoryProject();
      // Level and due east on the equator, so that a longitude is a depth.
      await project.save('hole', 'h', holeFields({ lat: 0, lon: 0, dipDeg: 0, totalDepthM: 55 }));
      const viewer = new Viewer(project);
      const described = mapDescriber(project, viewer, VIEWPORT);
      viewer.do({ type: 'colorBy', kind: 'hole', group });
      const [slots, off] = [[], new Set()];
      let [topM, bottomM] = [0, Infinity];
      for (const next of steps) {
        if ('slot' in next) {
          const [lithology = null, ...extraLithology] = (slots[next.slot] = next.codes);
          const depths = { fromM: 10 * next.slot, toM: 10 * next.slot + 10 };
          await project.save('domain', `d${next.slot}`, {
            ...blankDomain('h', 0),
            ...depths,
            lithology,
            extraLithology,
          });
        } else if ('value' in next) {
          off[next.on ? 'delete' : 'add'](next.value);
          viewer.do({ type: 'value', kind: 'hole', group, ...next });
        } else {
          [topM, bottomM] = next.window ? [next.window[0], next.window[0] + next.window[1]] : [0, Infinity];
          viewer.do({
            type: 'filters',
            kind: 'hole',
            patch: { depthWindowM: next.window ? { min: topM, max: bottomM } : undefined },
          });
        }

        const description = described();
        const drawn = Array.from({ length: 60 }, () => []);
        for (const strength of ['full', 'faint']) {
          for (const { geometry, properties } of featuresDrawn(
            description,
            new RegExp(`-${strength}-lines`),
          )) {
            for (const line of geometry.coordinates) {
              const [fromM, toM] = [line[0], line.at(-1)].map(([lon]) => Math.round(lon * 111319.49));
              for (let metre = fromM; metre < toM; metre++)
                drawn[metre].push(`${strength} ${properties.color}`);
            }
          }
        }
        const expected = drawn.map((_, metre) => {
          if (metre >= 55 || viewer.shown('hole').length === 0) return [];
          const codes = slots[Math.floor(metre / 10)] ?? [];
          const code = codes.find((each) => !off.has(each)) ?? codes[0];
          const full = metre >= topM && metre < bottomM && !off.has(code);
          return [`${full ? 'full' : 'faint'} ${code ? codeColor(code) : NO_VALUE_COLOR}`];
        });
        expect(drawn).toEqual(expected);
      }
    },
  );
  await fc.assert(property, { numRuns: 60, seed: 5 });
});

test('a label names every lithology, and the value that colours its marker', async () => {
  const project = await memoryProject();
  await project.save(
    'point',
    'p',
    pointFields({
      lithology: 'SCH',
      extraLithology: ['QVN'],
      mineralization: 'PY',
      extraMineralization: ['CPY'],
    }),
  );
  const viewer = new Viewer(project);
  function labelAfter(action) {
    viewer.do({ kind: 'point', ...action });
    return featuresDrawn(mapDescriber(project, viewer, VIEWPORT)(), /-labels$/)[0].properties.text;
  }
  const [lithology, minerals] = ['lithology', 'mineralization'].map((key) => groupOf('point', key));
  expect(labelAfter({ type: 'colorBy', group: minerals })).toBe('P-001 PY');
  expect(labelAfter({ type: 'onlyValue', group: minerals, value: 'CPY' })).toBe('P-001 CPY');
  expect(labelAfter({ type: 'drawing', patch: { label: 'lithology' } })).toBe('SCH/QVN CPY');
  expect(labelAfter({ type: 'colorBy', group: lithology })).toBe('SCH/QVN');
});

test('hidden markers leave their room to the label of a shown one', async () => {
  const project = await memoryProject();
  const ids = Array.from({ length: 400 }, (_, n) => `P${n}`);
  await project.saveAll(ids.map((id) => ({ kind: 'point', id, fields: pointFields({ name: id }) })));
  const viewer = new Viewer(project);
  const labels = () => namesDrawn(mapDescriber(project, viewer, VIEWPORT)(), /-labels$/);
  expect(labels()).toEqual(['P0']);
  viewer.do({ type: 'onlyThese', ids: ['P399'] });
  expect(labels()).toEqual(['P399']);
});
