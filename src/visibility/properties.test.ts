import fc from 'fast-check';

import { naiveMarker } from '@test/support/naiveVisibility';
import { memoryLibrary, memoryProject } from '@test/support/projects';
import { groupOf, Viewer } from '@test/support/viewer';
import { arrival, changeOf, step, VALUES } from '@test/support/visibilitySteps';

import { isOn } from './groupChoice';
import { shownStructures } from './hiddenAmong';
import { visibilitySchema } from './view';

const KINDS = ['point', 'hole'];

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
      colorBy: was,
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
    expect(own.map(({ id }) => shownSet.reasonsFor(id, 'm').length)).toEqual(
      own.map((marker) => marker.reasonCount),
    );
    const structures = records.filter(
      (record) => record.kind === 'structure' && record.parent.startsWith(kind),
    );
    expect(new Set(shownStructures(structures, viewer.shownSets))).toEqual(
      new Set(shown.flatMap((marker) => marker.structures)),
    );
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
        let undoneViews = [];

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
          } else if (action.type === 'undo' || action.type === 'redo') {
            if (action.type === 'undo' && views.length > 1) undoneViews.push(views.pop());
            if (action.type === 'redo' && undoneViews.length > 0) views.push(undoneViews.pop());
            viewer[action.type]();
            expect(viewer.history.present.view).toEqual(views.at(-1));
          } else {
            const [history, before, stored] = [viewer.history, viewer.shownSets, project.allHeads()];
            viewer.do(action);
            if (viewer.history.past.length > history.past.length) {
              views.push(viewer.history.present.view);
              undoneViews = [];
            }
            for (const kind of 'value' in action ? KINDS : [])
              if ((action.kind ?? kind) === kind && groupOf(kind, action.group.key))
                expectGroupPromise({ ...action, kind }, before, viewer.shownSets);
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
        views.slice(1).forEach(() => viewer.redo());
        expect([viewer.history.present.view, viewer.history.present.savedViews]).toEqual([
          present.view,
          present.savedViews,
        ]);
      },
    ),
    { numRuns: 60 },
  );
}, 60_000);
