import { BLANK_PROJECT } from '@/records/kinds/project';
import { pointFields } from '@test/support/fields';
import { MemoryFiles } from '@test/support/memoryFiles';
import { memoryProject, memoryLibrary, reopened } from '@test/support/projects';

import { failureText } from '../files/failure';

const names = (project) => project.all('point').map((point) => point.name);
const savePoint = (project, name) =>
  project.save('point', name, pointFields({ name, description: 'Гранит 花' }));
const manyPoints = (prefix, count) =>
  Array.from({ length: count }, (_, n) => ({ kind: 'point', id: `${prefix}${n}`, fields: pointFields() }));
const pathOf = (project, name) => `${project.folder}/${name}.jsonl`;
const edit = (project, name, change) => {
  const path = pathOf(project, name);
  project.files.contents.set(path, Buffer.from(change(project.files.contents.get(path).toString())));
};

async function costOf(base, work) {
  const trial = await reopened(base);
  await work(trial);
  await trial.settled();
  return trial.files.bytesSpent;
}

test('a save cut at every byte opens as before or as after, and later saves hold', async () => {
  const base = await memoryProject();
  await savePoint(base, 'A');
  const cost = await costOf(base, (project) => savePoint(project, 'B'));
  for (let budget = 0; budget <= cost; budget++) {
    const project = await reopened(base);
    project.files.budget = budget;
    const saved = await savePoint(project, 'B').then(Boolean, () => false);
    expect(saved).toBe(budget === cost);

    const next = await reopened(project);
    await savePoint(next, 'C');
    const last = await reopened(next);
    expect(names(last)).toEqual(saved ? ['A', 'B', 'C'] : ['A', 'C']);
    expect(last.damagedFiles).toEqual([]);
  }
});

test('a full disk at every byte gives an error, shows nothing as saved, and saves once there is room', async () => {
  const base = await memoryProject();
  await savePoint(base, 'A');
  const cost = (await costOf(base, (project) => savePoint(project, 'B'))) - 1;
  for (let budget = 0; budget < cost; budget++) {
    const project = await reopened(base);
    Object.assign(project.files, { budget, fault: 'full' });
    expect(await savePoint(project, 'B').catch(failureText)).toMatch(/storage is full/);
    expect(names(project)).toEqual(['A']);
    project.files.budget = Infinity;
    await savePoint(project, 'B');
    expect(names(await reopened(project))).toEqual(['A', 'B']);
  }
});

test('a large commit and the compaction after it, cut anywhere, are all or nothing', async () => {
  const base = await memoryProject();
  await base.saveAll(manyPoints('old', 1500));
  await base.settled();
  const work = (project) => project.saveAll(manyPoints('new', 1500));
  const cost = await costOf(base, work);
  // Every step at the end, where files are moved and removed, and a stride through the long writes.
  const budgets = [...Array(24).keys()].flatMap((n) => [Math.floor((cost * n) / 24), cost - Math.min(n, 5)]);
  const outcomes = new Set();
  for (const budget of new Set(budgets)) {
    const project = await reopened(base);
    project.files.budget = budget;
    const saved = await work(project).then(
      () => true,
      () => false,
    );
    await project.settled();
    const next = await reopened(project);
    await savePoint(next, 'later');
    await next.settled();
    const last = await reopened(next);
    expect(last.all('point')).toHaveLength(saved ? 3001 : 1501);
    expect(last.damagedFiles).toEqual([]);
    outcomes.add(saved);
  }
  expect(outcomes.size).toBe(2);
}, 30_000);

test('compaction keeps one spare generation, and saves made while it runs', async () => {
  const project = await memoryProject();
  for (const round of ['a', 'b', 'c']) {
    await project.saveAll(manyPoints(round, 1500));
    await savePoint(project, round);
    await project.settled();
  }
  expect((await project.files.list(project.folder)).sort()).toEqual(
    ['journal-000003', 'journal-000004', 'snapshot-000003', 'snapshot-000004'].map((name) => `${name}.jsonl`),
  );
  expect((await reopened(project)).all('point')).toHaveLength(4503);
});

test('a project whose creation is cut at any byte is either absent or whole', async () => {
  const cost = (await memoryProject()).files.bytesSpent;
  for (let budget = 0; budget <= cost; budget++) {
    const files = Object.assign(new MemoryFiles(), { budget });
    await memoryLibrary({ files })
      .create({ ...BLANK_PROJECT, name: 'Test' })
      .catch(() => {});
    const entries = await memoryLibrary({ files: files.copy() }).list();
    expect(entries.map((entry) => entry.problem)).toEqual(budget === cost ? [null] : []);
  }
});

test('large records get lines of their own, and still count only all together', async () => {
  const project = await memoryProject();
  const description = 'x'.repeat(600_000);
  await project.saveAll(
    ['a', 'b', 'c'].map((id) => ({ kind: 'point', id, fields: pointFields({ description }) })),
  );
  await project.settled();
  const lines = (await project.files.readText(pathOf(project, 'journal-000001'))).trim().split('\n');
  expect(lines.map((line) => JSON.parse(line))).toMatchObject(
    [1, 2, 3, 4].map((part) => ({ format: 2, commit: 1, part, parts: 4, versions: [{}] })),
  );
  expect((await reopened(project)).all('point')).toHaveLength(3);
});

test('a save that reached the disk but was reported as failed gives way to the next', async () => {
  const project = await memoryProject();
  const open = project.files.openWriter.bind(project.files);
  jest.spyOn(project.files, 'openWriter').mockImplementationOnce(async (...args) => ({
    ...(await open(...args)),
    close: () => Promise.reject(new Error('EIO')),
  }));
  await expect(savePoint(project, 'A')).rejects.toThrow('EIO');
  await savePoint(project, 'B');
  const next = await reopened(project);
  expect([names(next), next.damagedFiles]).toEqual([['B'], []]);
});

describe('damage', () => {
  test('a byte that is not text is reported, and the project still opens', async () => {
    const project = await memoryProject();
    for (const name of ['A', 'B', 'C']) await savePoint(project, name);
    const journal = project.files.contents.get(pathOf(project, 'journal-000001'));
    journal[journal.indexOf('"name":"B"') + 8] = 0xff;
    const next = await reopened(project);
    expect([names(next), next.damagedFiles]).toEqual([['A', '\ufffd', 'C'], ['journal-000001.jsonl']]);
  });

  test('a ruined snapshot is rebuilt from the spare generation, and left as it is', async () => {
    const project = await memoryProject();
    await project.saveAll(manyPoints('p', 1500));
    await project.settled();
    edit(project, 'snapshot-000002', () => 'junk');
    const next = await reopened(project);
    expect(next.all('point')).toHaveLength(1500);
    expect(next.damagedFiles).toEqual(['snapshot-000002.jsonl']);
    await next.saveAll(manyPoints('q', 1500));
    await next.settled();
    expect(await next.files.readText(pathOf(next, 'snapshot-000002'))).toBe('junk');
    expect((await reopened(next)).all('point')).toHaveLength(3000);
  });

  test.each([
    ['a garbled line', (text) => text.replace('"name":"B"', '"name"B"'), ['A', 'C']],
    ['a missing line', (text) => text.replace(/\n.*"name":"B".*/, ''), ['A', 'C']],
    ['a garbled last line', (text) => text.replace('"name":"C"', '"name"C"'), ['A', 'B']],
    ['junk', () => 'junk', []],
  ])('%s in a journal is reported, and the file is never written again', async (_, spoil, readable) => {
    const project = await memoryProject();
    for (const name of ['A', 'B', 'C']) await savePoint(project, name);
    edit(project, 'journal-000001', spoil);
    const spoilt = await project.files.readText(pathOf(project, 'journal-000001'));
    const next = await reopened(project);
    expect(next.damagedFiles).toEqual(['journal-000001.jsonl']);
    await savePoint(next, 'D');
    expect(names(await reopened(next))).toEqual([...readable, 'D']);
    expect(await next.files.readText(pathOf(next, 'journal-000001'))).toBe(spoilt);
  });

  test('an unreadable project is listed with its problem, not taken for an empty one', async () => {
    const project = await memoryProject();
    edit(project, 'snapshot-000001', () => '');
    await expect(reopened(project)).rejects.toThrow(/cannot be read/);
    expect(await memoryLibrary({ files: project.files.copy() }).list()).toEqual([
      { id: project.id, summary: null, problem: expect.stringMatching(/cannot be read/) },
    ]);
  });

  test('a newer format is refused', async () => {
    const project = await memoryProject();
    await savePoint(project, 'A');
    edit(project, 'journal-000001', (text) => text.replace('"format":2', '"format":3'));
    await expect(reopened(project)).rejects.toThrow(/newer version of the app/);
  });
});
