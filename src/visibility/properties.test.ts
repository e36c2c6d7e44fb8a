import fc from 'fast-check';

import { blankDomain } from '@/geology/intervals/domains/domainForm';
import { blankSample } from '@/geology/samples/sampleSeries';
import { blankStructure } from '@/geology/structures/structureForm';
import { blankMedia } from '@/records/kinds/media';
import { holeFields, pointFields, runFields } from '@test/support/fields';
import { naiveMarker } from '@test/support/naiveVisibility';
import { memoryLibrary, memoryProject } from '@test/support/projects';
import { groupOf, Viewer } from '@test/support/viewer';

import { isOn } from './groupChoice';
import { visibilitySchema } from './view';

const KINDS = ['point', 'hole'];
const VALUES = {
  lithology: ['GRT', 'BAS', ''],
  mineralization: ['PY', 'CPY', ''],
  structureType: ['joint', 'vein', ''],
  sampleStatus: ['collected', 'resulted', ''],
  rqdClass: ['poor', 'good', ''],
  day: ['2026-03-02', '2026-03-03'],
  device: ['a', 'b'],
};
const one = fc.constantFrom;
const kind = one('point', 'hole', 'hole');

/** A record to save. Ids are few, so that many are edits, and some move a record to another parent. */
const arrival = fc.record({
  type: one('save'),
  what: one('marker', 'domain', 'domain', 'domain', 'run', 'structure', 'sample', 'media'),
  kind,
  markerPlace: fc.nat(1),
  place: fc.nat(3),
  day: one(...VALUES.day),
  device: one(...VALUES.device),
  lithology: fc.shuffledSubarray(['GRT', 'BAS']),
  mineralization: fc.shuffledSubarray(['PY', 'CPY']),
  fromM: fc.nat(4),
  lengthM: one(1, 2),
  high: fc.boolean(),
  word: one('', 'gossan'),
});

function changeOf(
  { what, kind, markerPlace, place, lithology, mineralization, fromM, lengthM, high, word },
  records,
  project,
) {
  const markerId = `${['domain', 'run'].includes(what) ? 'hole' : kind}${markerPlace}`;
  const inHole = markerId.startsWith('hole');
  const site = { holeId: inHole ? markerId : null, pointId: inHole ? null : markerId };
  const rock = {
    lithology: lithology[0] ?? null,
    extraLithology: lithology.slice(1),
    mineralization: mineralization[0] ?? null,
    extraMineralization: mineralization.slice(1),
    description: word,
  };
  const toM = fromM + lengthM;
  if (what === 'marker' || !records.has(markerId)) {
    const accuracyM = high ? 3 : null;
    return {
      id: markerId,
      kind: inHole ? 'hole' : 'point',
      fields: inHole ? holeFields({ accuracyM }) : pointFields({ accuracyM, ...rock }),
    };
  }
  const parent = what === 'media' && high && records.has(`sample${place}`) ? `sample${place}` : markerId;
  const fields = {
    domain: () => ({ ...blankDomain(markerId, fromM, toM), ...rock }),
    run: () => runFields(markerId, fromM, toM, { givenRqdPct: high ? 80 : 30, fractureCount: place }),
    structure: () => ({
      ...blankStructure(site, high ? 'vein' : 'joint'),
      depthM: inHole ? fromM : null,
      notes: word,
    }),
    sample: () => ({
      ...blankSample('A', site, project),
      ...(inHole && { fromM, toM }),
      status: high ? 'resulted' : 'collected',
      notes: word,
    }),
    media: () => blankMedia(parent, 'photo', ''),
  }[what]();
  return { id: `${what}${place}`, kind: what, parent, fields };
}

const groupAction = fc
  .tuple(
    one('value', 'value', 'onlyValue', 'wholeGroup', 'both'),
    kind,
    one('lithology', 'mineralization', ...Object.keys(VALUES)),
    fc.nat(2),
    fc.boolean(),
  )
  .map(([type, kind, key, place, on]) => {
    const action = {
      type,
      kind: key === 'rqdClass' ? 'hole' : kind,
      group: groupOf('hole', key),
      value: VALUES[key][place % VALUES[key].length],
      on,
    };
    if (type !== 'both') return [action];
    return [
      { ...action, type: 'onlyValue', value: VALUES[key][0] },
      { ...action, type: 'value', value: VALUES[key][1], on: true },
      { ...action, type: 'match', mode: on || place > 0 ? 'all' : 'any' },
    ];
  });

const patch = fc.oneof(
  ...Object.entries({
    maxAccuracyM: [5],
    hasPhotos: [true, false],
    text: ['gossan'],
    recentDays: [1],
    anyRunBelowPct: [30, 50],
    anyRunAbovePerM: [1],
  }).map(([key, settings]) => one(undefined, ...settings).map((setting) => ({ [key]: setting }))),
  {
    weight: 3,
    arbitrary: fc.record({ depthWindowM: fc.record({ min: one(null, 1, 2), max: one(null, 3, 4) }) }),
  },
);

const step = fc.oneof(
  { weight: 4, arbitrary: arrival },
  { weight: 5, arbitrary: groupAction },
  { weight: 3, arbitrary: fc.record({ type: one('filters'), kind, patch }) },
  fc.record({ type: one('remove'), place: fc.nat(20) }),
  fc.record({ type: one('master', 'pauseFilters'), kind, on: one(true, true, false), paused: fc.boolean() }),
  fc.record({
    type: one('hide', 'show', 'invert', 'onlyThese'),
    ids: fc.subarray(['point0', 'point1', 'hole0', 'hole1']),
  }),
  { weight: 2, arbitrary: fc.record({ type: one('showAll') }) },
  fc.record({
    type: one('saveView', 'useView', 'updateView', 'deleteView'),
    id: one('a', 'b'),
    name: one('View'),
  }),
);

/** What an action on chosen records promises for one record, given whether it was shown. */
function promised({ type, ids }, id, wasShown) {
  if (type === 'showAll') return true;
  if (type === 'onlyThese') return ids.includes(id);
  if (!ids) return undefined;
  return ids.includes(id) ? { hide: false, show: true, invert: !wasShown }[type] : wasShown;
}

/** What an action on a group promises for a value, given whether it was on. "later" is one not yet logged. */
function expectGroupPromise({ type, kind, group, value, on }, before, after) {
  const isOnIn = (sets, each) =>
    !sets[kind].choices.groups[group.key] || isOn(sets[kind].choices.groups[group.key], each);
  for (const each of [...VALUES[group.key], 'later']) {
    const was = isOnIn(before, each);
    const expected = {
      value: each === value ? on : was,
      onlyValue: each === value,
      wholeGroup: on,
      match: was,
    };
    expect(isOnIn(after, each)).toBe(expected[type]);
  }
}

function expectNaiveAnswers(viewer, records) {
  for (const kind of KINDS) {
    const shownSet = viewer.shownSets[kind];
    const own = records
      .filter((record) => record.kind === kind)
      .map((marker) => naiveMarker(marker, records, shownSet.choices, viewer.today));
    const shown = own.filter((marker) => marker.shown);
    expect(viewer.shown(kind).sort()).toEqual(shown.map(({ id }) => id).sort());
    const [counts, naiveCounts] = [{}, {}];
    for (const key of Object.keys(own[0]?.values ?? {})) {
      for (const row of shownSet.rowsOf(groupOf(kind, key)))
        if (row.total > 0) counts[`${key} ${row.value}`] = [row.shownCount, row.total];
      for (const value of own.flatMap(({ values }) => values[key]))
        naiveCounts[`${key} ${value}`] = [shown, own].map(
          (list) => list.filter(({ values }) => values[key].includes(value)).length,
        );
    }
    expect(counts).toEqual(naiveCounts);
    for (const { id, shown } of own)
      expect(shownSet.reasonsFor(id, 'm').length > 0).toBe(!shown || shownSet.isPinned(id));
  }
}

test('as records arrive between actions, shown sets and counts agree with a naive evaluation, and Undo and Redo are exact', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(arrival, { minLength: 15, maxLength: 25 }),
      fc.array(step, { maxLength: 30, size: 'max' }),
      async (first, steps) => {
        let today = VALUES.day[0];
        const project = await memoryProject({}, memoryLibrary({ now: () => new Date(`${today}T12:00`) }));
        const viewer = new Viewer(project);
        const records = new Map();
        const goneWithParent = new Map();
        const forget = (id) => {
          records.delete(id);
          for (const child of [...records.values()].filter(({ parent }) => parent === id)) {
            goneWithParent.set(child.id, child);
            forget(child.id);
          }
        };
        // What was deleted with a record comes back with it.
        const remember = (record) => {
          records.set(record.id, record);
          goneWithParent.delete(record.id);
          for (const child of [...goneWithParent.values()]) if (child.parent === record.id) remember(child);
        };
        const firstSaved = new Map();
        const views = [viewer.history.present.view];

        for (const action of [...first, ...steps.flat()]) {
          if (action.type === 'save') {
            const { fields, ...record } = changeOf(action, records, project);
            [today, project.author.deviceId] = [action.day, action.device];
            await project.save(record.kind, record.id, fields);
            if (!firstSaved.has(record.id))
              firstSaved.set(record.id, { day: action.day, device: action.device });
            remember({ ...fields, ...record, ...firstSaved.get(record.id) });
          } else if (action.type === 'remove') {
            const id = [...records.keys()][action.place];
            if (id) await project.remove(id).then(() => forget(id));
          } else {
            const [history, before, stored] = [viewer.history, viewer.shownSets, project.allHeads()];
            viewer.do(action);
            if (viewer.history.past.length > history.past.length) views.push(viewer.history.present.view);
            if (action.group) expectGroupPromise(action, before, viewer.shownSets);
            for (const { id, kind } of KINDS.flatMap((kind) => project.all(kind)))
              expect(promised(action, id, before[kind].isShown(id))).not.toBe(
                !viewer.shownSets[kind].isShown(id),
              );
            expect(project.allHeads().every((head, place) => head === stored[place])).toBe(true);
          }
          expectNaiveAnswers(viewer, [...records.values()]);
        }

        const { present } = viewer.history;
        expect(visibilitySchema.parse(JSON.parse(JSON.stringify(present)))).toEqual(present);
        for (const view of views.reverse().slice(1)) {
          viewer.undo();
          expect(viewer.history.present.view).toEqual(view);
        }
        views.forEach(() => viewer.redo());
        expect([viewer.history.present.view, viewer.history.present.savedViews]).toEqual([
          present.view,
          present.savedViews,
        ]);
      },
    ),
    { numRuns: 60 },
  );
}, 60_000);
