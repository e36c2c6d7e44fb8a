import fc from 'fast-check';

import { holeFields, pointFields, runFields } from '@test/support/fields';
import { memoryProject } from '@test/support/projects';
import { groupOf, Viewer } from '@test/support/viewer';

import { visibilitySchema } from './view';

const KINDS = ['point', 'hole'];
const VALUES = {
  lithology: ['GRT', 'BAS', ''],
  structureType: ['joint', 'vein', ''],
  rqdClass: ['poor', 'good', ''],
};
const GROUP_KEYS = { point: ['lithology', 'structureType'], hole: ['rqdClass', 'structureType'] };

// Each generated marker lists its own group values, so the naive model needs none of the code under test.
const plans = fc.array(
  fc.record({
    kind: fc.constantFrom(...KINDS),
    lithology: fc.subarray(['GRT', 'BAS'], { maxLength: 1 }),
    structureType: fc.array(fc.constantFrom('joint', 'vein'), { maxLength: 3 }),
    rqdClass: fc.subarray(['poor', 'good'], { maxLength: 1 }),
    accuracyM: fc.constantFrom(null, 3, 9),
  }),
  { minLength: 1, maxLength: 10 },
);

async function projectOf(markers) {
  const project = await memoryProject();
  await project.saveAll(
    markers.flatMap(({ id, kind, lithology, structureType, rqdClass, accuracyM }) => [
      {
        kind,
        id,
        fields:
          kind === 'hole'
            ? holeFields({ accuracyM })
            : pointFields({ accuracyM, lithology: lithology[0] ?? null }),
      },
      ...structureType.map((type, n) => ({
        kind: 'structure',
        id: `${id}s${n}`,
        fields: { [`${kind}Id`]: id, type },
      })),
      ...rqdClass
        .filter(() => kind === 'hole')
        .map((name) => ({
          kind: 'run',
          id: `${id}r`,
          fields: runFields(id, 0, 1, { piecesM: name === 'poor' ? 0.3 : 0.8 }),
        })),
    ]),
  );
  return project;
}

const kind = fc.constantFrom(...KINDS);
const type = (...types) => fc.constantFrom(...types);
const actions = fc.array(
  fc.oneof(
    fc.record({ type: type('master'), kind, on: fc.boolean() }),
    fc
      .tuple(type('value', 'value', 'onlyValue', 'wholeGroup'), kind, fc.nat(1), fc.nat(2), fc.boolean())
      .map(([type, kind, g, v, on]) => ({
        type,
        kind,
        group: groupOf(kind, GROUP_KEYS[kind][g]),
        value: VALUES[GROUP_KEYS[kind][g]][v],
        on,
      })),
    fc.record({
      type: type('filters'),
      kind,
      patch: fc.record({ maxAccuracyM: fc.constantFrom(undefined, 5, 10) }),
    }),
    fc.record({ type: type('pauseFilters'), kind, paused: fc.boolean() }),
    fc.record({
      type: type('hide', 'show', 'invert', 'onlyThese'),
      ids: fc.subarray(['m0', 'm1', 'm2', 'm3', 'm4']),
    }),
    fc.record({ type: type('showAll') }),
    fc.record({
      type: type('saveView', 'useView', 'updateView', 'deleteView'),
      id: type('a', 'b'),
      name: type('View'),
    }),
  ),
  { maxLength: 30, size: 'max' },
);

const valuesOf = (marker, key) => (marker[key].length > 0 ? marker[key] : ['']);

function naivelyShown(marker, { on, groups, filters, filtersPaused, hiddenIds, pinnedIds }) {
  if (pinnedIds.includes(marker.id)) return true;
  const passes =
    filtersPaused ||
    filters.maxAccuracyM === undefined ||
    (marker.accuracyM !== null && marker.accuracyM <= filters.maxAccuracyM);
  const inGroups = GROUP_KEYS[marker.kind].every((key) =>
    valuesOf(marker, key).some(
      (value) => !groups[key] || groups[key].values.includes(value) !== (groups[key].mode === 'except'),
    ),
  );
  return on && passes && inGroups && !hiddenIds.includes(marker.id);
}

/** What an action on chosen records promises for one record, given whether it was shown. */
function promised({ type, ids }, id, wasShown) {
  if (type === 'showAll') return true;
  if (type === 'onlyThese') return ids.includes(id);
  if (!ids) return undefined;
  return ids.includes(id) ? { hide: false, show: true, invert: !wasShown }[type] : wasShown;
}

test('shown sets and counts agree with a naive evaluation, undo is exact, and no record changes', async () => {
  await fc.assert(
    fc.asyncProperty(plans, actions, async (plan, steps) => {
      const markers = plan.map((marker, n) => ({ ...marker, id: `m${n}` }));
      const project = await projectOf(markers);
      const records = JSON.stringify(project.allHeads());
      const viewer = new Viewer(project);
      const states = [];

      for (const action of steps) {
        const [before, shownSetsBefore] = [viewer.history, viewer.shownSets];
        viewer.do(action);
        if (viewer.history !== before && action.type !== 'saveView')
          states.push(JSON.stringify(before.present.view));

        for (const kind of KINDS) {
          const shownSet = viewer.shownSets[kind];
          const own = markers.filter((marker) => marker.kind === kind);
          const shown = own.filter((marker) => naivelyShown(marker, shownSet.choices));
          expect(viewer.shown(kind)).toEqual(shown.map(({ id }) => id));
          expect(shownSet.shownCount).toBe(shown.length);
          for (const key of GROUP_KEYS[kind]) {
            for (const row of shownSet.rowsOf(groupOf(kind, key))) {
              const count = (list) =>
                list.filter((marker) => valuesOf(marker, key).includes(row.value)).length;
              expect([row.shownCount, row.total]).toEqual([count(shown), count(own)]);
            }
          }
          for (const { id } of own) {
            const isShown = shownSet.isShown(id);
            expect(promised(action, id, shownSetsBefore[kind].isShown(id))).not.toBe(!isShown);
            expect(shownSet.reasonsFor(id, 'm').length > 0).toBe(!isShown || shownSet.isPinned(id));
          }
        }
      }

      const { present } = viewer.history;
      expect(visibilitySchema.parse(JSON.parse(JSON.stringify(present)))).toEqual(present);
      for (const state of states.reverse()) {
        viewer.undo();
        expect(JSON.stringify(viewer.history.present.view)).toBe(state);
      }
      expect(JSON.stringify(project.allHeads())).toBe(records);
    }),
    { numRuns: 60 },
  );
});
