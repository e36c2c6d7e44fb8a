import { holeFields, pointFields } from '@test/support/fields';
import { memoryProject, memoryShelf } from '@test/support/projects';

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
