import { blankMedia } from '@/geology/media';
import { exported, merged } from '@test/support/archives';
import { holeFields, pointFields } from '@test/support/fields';
import { MemoryFiles } from '@test/support/memoryFiles';
import { memoryProject, memoryShelf, reopened } from '@test/support/projects';

import { writeFile } from './fileStore';
import { saveMedia } from './mediaFiles';
import { bytesSource } from './projectFiles';

test('the list follows the records, whether or not the project was closed', async () => {
  const shelf = memoryShelf();
  const project = await memoryProject({ name: 'North' }, shelf);
  await shelf.list();
  await project.save('point', 'p', pointFields());
  const hole = await project.save('hole', 'h', holeFields());

  const [entry] = await memoryShelf({ files: shelf.files.copy() }).list();
  expect(entry.summary).toMatchObject({ pointCount: 1, holeCount: 1, lastEditAt: hole.updatedAt });
  expect(entry.summary.settings.name).toBe('North');
});

test('listing a closed project reads none of its records', async () => {
  const shelf = memoryShelf();
  await shelf.close((await memoryProject({}, shelf)).id);
  const files = shelf.files.copy();
  const read = jest.spyOn(files, 'readText');
  expect(await memoryShelf({ files }).list()).toHaveLength(1);
  expect(read.mock.calls.filter(([path]) => path.endsWith('.jsonl'))).toEqual([]);
});

test('removing a project leaves the others', async () => {
  const shelf = memoryShelf();
  const [gone, kept] = [await memoryProject({}, shelf), await memoryProject({}, shelf)];
  await shelf.remove(gone.id);
  expect((await shelf.list()).map((entry) => entry.id)).toEqual([kept.id]);
});

test('a project that is opened while it closes stays the one that is written to', async () => {
  const shelf = memoryShelf();
  const { id } = await memoryProject({}, shelf);
  const closing = shelf.close(id);
  const shown = await shelf.open(id);
  await closing;
  await (await shelf.open(id)).save('point', 'merged', pointFields());
  await shown.save('point', 'typed', pointFields());
  expect((await reopened(shown)).all('point').map((point) => point.id)).toEqual(['merged', 'typed']);
});

test('a save that comes after its project closed is kept, or refused once it has been opened again', async () => {
  const shelf = memoryShelf();
  const closed = await memoryProject({}, shelf);
  await shelf.close(closed.id);
  const [, current] = await Promise.all([closed.save('point', 'late', pointFields()), shelf.open(closed.id)]);
  await current.save('point', 'typed', pointFields());
  await expect(closed.save('point', 'too late', pointFields())).rejects.toThrow('was closed');
  expect((await reopened(current)).all('point').map((point) => point.id)).toEqual(['late', 'typed']);
});

test('a late save does not bring back a deleted project’s folder', async () => {
  const shelf = memoryShelf();
  const project = await memoryProject({}, shelf);
  await shelf.remove(project.id);
  await expect(project.save('point', 'p', pointFields())).rejects.toThrow('was closed');
  expect(await shelf.list()).toEqual([]);
});

test('a first import that is killed anywhere leaves the whole project or, by the next launch, nothing', async () => {
  const source = await memoryProject();
  const photo = { ...bytesSource(Buffer.from('pixels')), name: 'a.jpg' };
  await saveMedia(source, 'm', blankMedia(source.id, 'photo', ''), photo);
  const archive = await exported(source);
  const whole = memoryShelf();
  await merged(archive, whole);
  const cost = whole.files.bytesSpent;
  const outcomes = new Set();
  for (const budget of [...Array(16).keys()].flatMap((n) => [n, cost - n])) {
    const files = Object.assign(new MemoryFiles(), { budget });
    await merged(archive, memoryShelf({ files })).catch(() => undefined);
    const next = memoryShelf({ files: files.copy() });
    const listed = (await next.list()).length;
    const left = (await next.files.list(source.folder)).filter((name) => !name.startsWith('summary'));
    expect(left.sort()).toEqual(listed ? ['media', 'snapshot-000001.jsonl'] : []);
    outcomes.add(listed);
  }
  expect(outcomes.size).toBe(2);
});

test('photos whose records have gone missing are never cleared away', async () => {
  const shelf = memoryShelf();
  await writeFile(shelf.files, 'projects/old/media/a.jpg', 'pixels');
  await shelf.list();
  expect(await shelf.files.sizeOf('projects/old/media/a.jpg')).toBe(6);
});
