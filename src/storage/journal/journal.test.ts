import { BLANK_PROJECT } from '@/records/kinds/project';
import { cloned, send } from '@test/support/archives';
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
  let minutes = 0;
  const project = await memoryProject({}, memoryLibrary({ now: () => new Date(minutes * 60_000) }));
  for (const round of ['a', 'b', 'c']) {
    await project.saveAll(manyPoints(round, 1500));
    await savePoint(project, round);
    await project.settled();
    minutes += 10;
  }
  await savePoint(project, 'later');
  await project.settled();
  expect((await project.files.list(project.folder)).sort()).toEqual(
    ['journal-000003', 'journal-000004', 'snapshot-000003', 'snapshot-000004'].map((name) => `${name}.jsonl`),
  );
  expect((await reopened(project)).all('point')).toHaveLength(4504);
});

test('a project whose creation is cut at any byte is either absent or whole', async () => {
  const cost = (await memoryProject()).files.bytesSpent;
  for (let budget = 0; budget <= cost; budget++) {
    const files = Object.assign(new MemoryFiles(), { budget });
    await memoryLibrary({ files })
      .create({ ...BLANK_PROJECT, name: 'Test' })
      .catch(() => {});
    const entries = await memoryLibrary({ files: files.copy() }).list();
    // The last two steps move the spare and the snapshot into place.
    expect(entries.map((entry) => entry.problem)).toEqual(budget >= cost - 1 ? [null] : []);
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
    [{ part: 1 }, { part: 2 }, { part: 3 }, { part: 4, parts: 4 }].map((line) => ({
      format: 2,
      commit: 1,
      ...line,
    })),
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

test('a record edited 2,000 times writes about ten times what one edited 200 times does', async () => {
  const edited = async (times) => {
    const project = await memoryProject();
    for (let n = 0; n < times; n++) await project.save('point', 'p', pointFields({ description: `${n}` }));
    await project.settled();
    expect((await reopened(project)).allHeads()).toEqual(project.allHeads());
    return project.files.bytesSpent;
  };
  expect((await edited(2000)) / (await edited(200))).toBeLessThan(12);
});

test('two long histories that part from one version both survive a merge and a restart', async () => {
  const a = await memoryProject();
  const describe = (project, description) => project.save('point', 'p', pointFields({ description }));
  for (let n = 0; n < 20; n++) await describe(a, `${n}`);
  const [b, c] = [await cloned(a, 'b'), await cloned(a, 'c')];
  await describe(b, 'by b');
  await describe(c, 'by c');
  await send(c, b);
  await send(b, a);
  const heads = (await reopened(a)).headsOf('point', 'p');
  expect(heads.map(({ description, replaces }) => [description, replaces.length])).toEqual([
    ['by b', 20],
    ['by c', 20],
  ]);
});

test('no snapshot is read as one text', async () => {
  const project = await memoryProject();
  await project.saveAll(manyPoints('p', 8000));
  await project.settled();
  const read = jest.spyOn(MemoryFiles.prototype, 'readText');
  expect((await reopened(project)).all('point')).toHaveLength(8000);
  expect(await project.files.sizeOf(pathOf(project, 'snapshot-000002'))).toBeGreaterThan(3e6);
  expect(Math.max(...read.mock.calls.map(([, , length]) => length))).toBeLessThan(1.1e6);
  read.mockRestore();
});
