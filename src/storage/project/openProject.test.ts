import fc from 'fast-check';

import { holeFields, pointFields, runFields } from '@test/support/fields';
import { memoryProject, reopened } from '@test/support/projects';

const names = (project) => project.all('point').map((point) => point.name);

test('each version lists every one before it', async () => {
  const project = await memoryProject();
  const first = await project.save('point', 'p', pointFields());
  const second = await project.save('point', 'p', pointFields({ description: 'a' }));
  const third = await project.save('point', 'p', pointFields({ description: 'b' }));
  expect(third.replaces).toEqual([first.version, second.version]);
  expect(third).toMatchObject({ projectId: project.id, createdAt: first.createdAt, deviceId: 'id-phone-1' });
  expect((await reopened(project)).all('point')).toEqual([third]);
});

test('an unchanged record, or a double tap, makes no new version', async () => {
  const project = await memoryProject();
  const [first, second] = await Promise.all([
    project.save('point', 'p', pointFields()),
    project.save('point', 'p', pointFields()),
  ]);
  expect(second).toBe(first);
  const bytes = project.files.bytesSpent;
  await project.save('point', 'p', { ...first });
  expect(project.files.bytesSpent).toBe(bytes);
});

test('a hole takes its runs when deleted, and brings back only those', async () => {
  const project = await memoryProject();
  await project.save('hole', 'h', holeFields());
  await project.save('run', 'kept', runFields('h', 0, 3));
  await project.save('run', 'mistake', runFields('h', 3, 6));
  await project.remove('mistake');
  await project.remove('h');
  expect([project.all('hole'), project.all('run')]).toEqual([[], []]);

  const again = await reopened(project);
  await again.restore('h');
  expect(again.get('hole', 'h')?.name).toBe('DH-001');
  expect(again.childrenOf('run', 'h').map((run) => run.id)).toEqual(['kept']);
});

test('restoring a run brings back the hole that it needs', async () => {
  const project = await memoryProject();
  await project.save('hole', 'h', holeFields());
  await project.save('run', 'r', runFields('h', 0, 3));
  await project.remove('r');
  await project.remove('h');
  await project.restore('r');
  expect([project.all('hole').length, project.all('run').length]).toEqual([1, 1]);
});

test("a save in one hole leaves another hole's list of runs as the same array", async () => {
  const project = await memoryProject();
  await project.save('run', 'a1', runFields('a', 0, 3));
  await project.save('run', 'b1', runFields('b', 0, 3));
  const [a, b] = [project.childrenOf('run', 'a'), project.childrenOf('run', 'b')];
  await project.save('run', 'a2', runFields('a', 3, 6));
  expect(project.childrenOf('run', 'b')).toBe(b);
  expect(a).toHaveLength(1);
  expect(project.childrenOf('run', 'a')).toHaveLength(2);
});

test("the device's name is stored with its first change", async () => {
  const project = await memoryProject();
  await project.save('point', 'p', pointFields());
  expect(project.get('device', 'id-phone-1')?.name).toBe('phone-1');
});

test('any saves, deletions and restarts leave what a plain map would hold', async () => {
  const step = fc.record({
    action: fc.constantFrom('save', 'save', 'remove', 'restore', 'restart'),
    id: fc.constantFrom('r1', 'r2', 'r3'),
    holeId: fc.constantFrom('a', 'b'),
    toM: fc.integer({ min: 1, max: 3 }),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 25 }), async (steps) => {
      let project = await memoryProject();
      const model = new Map();
      for (const { action, id, holeId, toM } of steps) {
        if (action === 'save') await project.save('run', id, runFields(holeId, 0, toM));
        else if (action === 'restart') project = await reopened(project);
        else await project[action](id);
        if (action === 'save') model.set(id, { id, holeId, toM, deleted: false });
        else if (action !== 'restart' && model.has(id)) model.get(id).deleted = action === 'remove';

        const brief = (runs) => runs.map((run) => `${run.id} ${run.holeId} ${run.toM}`).sort();
        const live = [...model.values()].filter((run) => !run.deleted);
        expect(brief(project.all('run'))).toEqual(brief(live));
        expect(brief(project.childrenOf('run', 'a'))).toEqual(
          brief(live.filter((run) => run.holeId === 'a')),
        );
      }
    }),
  );
});

test('any text comes back as typed', async () => {
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: 'binary' }), async (name) => {
      const project = await memoryProject();
      await project.save('point', 'p', pointFields({ name }));
      expect(names(await reopened(project))).toEqual([name]);
    }),
  );
});

test('a move names both of a record’s parents as changed, and a deletion its last', async () => {
  const project = await memoryProject();
  await project.save('run', 'r', runFields('first', 0, 3));
  expect(project.changedParentIds()).toEqual([]);
  await project.save('run', 'r', runFields('second', 0, 3));
  expect(project.changedParentIds()).toEqual(['first', 'second']);
  await project.remove('r');
  expect(new Set(project.changedParentIds().slice(2))).toEqual(new Set(['second']));
});

test('a hole goes and comes back with a thousand runs, in their order', async () => {
  const project = await memoryProject();
  await project.save('hole', 'h', holeFields());
  const ids = Array.from({ length: 1000 }, (_, place) => `r${place}`);
  await project.saveAll(
    ids.map((id, place) => ({ kind: 'run', id, fields: runFields('h', place, place + 1) })),
  );
  await project.remove('h');
  expect(project.childrenOf('run', 'h')).toEqual([]);
  await project.restore('h');
  for (const each of [project, await reopened(project)])
    expect(each.childrenOf('run', 'h').map(({ id }) => id)).toEqual(ids);
  expect(project.index.disputed()).toEqual([]);
});
