import { blankMedia } from '@/records/kinds/media';
import { exported, merged } from '@test/support/archives';
import { holeFields, pointFields } from '@test/support/fields';
import { MemoryFiles } from '@test/support/memoryFiles';
import { memoryProject, memoryLibrary, reopened } from '@test/support/projects';

import { writeFile } from '../files/fileStore';
import { saveMedia } from '../media/mediaFiles';
import { bytesSource } from '../media/projectFiles';

test('the list follows the records, whether or not the project was closed', async () => {
  const library = memoryLibrary();
  const project = await memoryProject({ name: 'North' }, library);
  await library.list();
  await project.save('point', 'p', pointFields());
  const hole = await project.save('hole', 'h', holeFields());

  const [entry] = await memoryLibrary({ files: library.files.copy() }).list();
  expect(entry.summary).toMatchObject({ pointCount: 1, holeCount: 1, lastEditAt: hole.updatedAt });
  expect(entry.summary.settings.name).toBe('North');
});

test('listing a closed project reads none of its records', async () => {
  const library = memoryLibrary();
  await library.close((await memoryProject({}, library)).id);
  const files = library.files.copy();
  const read = jest.spyOn(files, 'readText');
  expect(await memoryLibrary({ files }).list()).toHaveLength(1);
  expect(read.mock.calls.filter(([path]) => path.endsWith('.jsonl'))).toEqual([]);
});

test('removing a project leaves the others', async () => {
  const library = memoryLibrary();
  const [gone, kept] = [await memoryProject({}, library), await memoryProject({}, library)];
  await library.remove(gone.id);
  expect((await library.list()).map((entry) => entry.id)).toEqual([kept.id]);
});

test('a project that is opened while it closes stays the one that is written to', async () => {
  const library = memoryLibrary();
  const { id } = await memoryProject({}, library);
  const closing = library.close(id);
  const shown = await library.open(id);
  await closing;
  await (await library.open(id)).save('point', 'merged', pointFields());
  await shown.save('point', 'typed', pointFields());
  expect((await reopened(shown)).all('point').map((point) => point.id)).toEqual(['merged', 'typed']);
});

test('a save that comes after its project closed is kept, or refused once it has been opened again', async () => {
  const library = memoryLibrary();
  const closed = await memoryProject({}, library);
  await library.close(closed.id);
  const [, current] = await Promise.all([
    closed.save('point', 'late', pointFields()),
    library.open(closed.id),
  ]);
  await current.save('point', 'typed', pointFields());
  await expect(closed.save('point', 'too late', pointFields())).rejects.toThrow('was closed');
  expect((await reopened(current)).all('point').map((point) => point.id)).toEqual(['late', 'typed']);
});

test('a late save does not bring back a deleted project’s folder', async () => {
  const library = memoryLibrary();
  const project = await memoryProject({}, library);
  await library.remove(project.id);
  await expect(project.save('point', 'p', pointFields())).rejects.toThrow('was closed');
  expect(await library.list()).toEqual([]);
});

test('a first import that is killed anywhere leaves the whole project or, by the next launch, nothing', async () => {
  const source = await memoryProject();
  const photo = { ...bytesSource(Buffer.from('pixels')), name: 'a.jpg' };
  await saveMedia(source, 'm', blankMedia(source.id, 'photo', ''), photo);
  const archive = await exported(source);
  const whole = memoryLibrary();
  await merged(archive, whole);
  const cost = whole.files.bytesSpent;
  const outcomes = new Set();
  for (const budget of [...Array(16).keys()].flatMap((n) => [n, cost - n])) {
    const files = Object.assign(new MemoryFiles(), { budget });
    await merged(archive, memoryLibrary({ files })).catch(() => undefined);
    const next = memoryLibrary({ files: files.copy() });
    const listed = (await next.list()).length;
    const left = (await next.files.list(source.folder)).filter(
      (name) => !(listed && /^(summary|exported|snapshot)/.test(name)),
    );
    expect(left).toEqual(listed ? ['media'] : []);
    if (listed) expect((await next.open(source.id)).allHeads()).toEqual(source.allHeads());
    outcomes.add(listed);
  }
  expect(outcomes.size).toBe(2);
});

test('photos whose records have gone missing are never cleared away', async () => {
  const library = memoryLibrary();
  await writeFile(library.files, 'projects/old/media/a.jpg', 'pixels');
  await library.list();
  expect(await library.files.sizeOf('projects/old/media/a.jpg')).toBe(6);
});

test('an export updates the card, which still names the project if that can no longer be read', async () => {
  const library = memoryLibrary();
  const project = await memoryProject({}, library);
  expect(await library.list()).toMatchObject([{ summary: { backedUp: false } }]);
  await exported(project);
  const files = library.files.copy();
  expect(await library.list()).toMatchObject([{ summary: { backedUp: true } }]);
  for (const path of files.contents.keys())
    if (path.includes('snapshot')) files.contents.set(path, Buffer.alloc(0));
  expect(await memoryLibrary({ files }).list()).toMatchObject([
    { summary: { settings: { name: 'Test' } }, problem: expect.stringContaining('cannot be read') },
  ]);
});
