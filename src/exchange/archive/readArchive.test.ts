import { execFileSync } from 'node:child_process';

import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { blankMedia } from '@/records/kinds/media';
import { addProjectFile, bytesSource } from '@/storage/media/projectFiles';

import { cloned, exported, merged } from '@test/support/archives';
import { pointFields } from '@test/support/fields';
import { memoryProject, memoryLibrary } from '@test/support/projects';
import { ARCHIVE_LIMITS } from './limits';
import { writeArchive } from './writeArchive';

async function pair() {
  const a = await memoryProject();
  await a.save('point', 'p', pointFields({ description: '=SUM(A1) <b>&" кварц' }));
  const b = await cloned(a, 'tablet-2');
  for (const fill of [1, 2, 3]) {
    const file = await addProjectFile(a, bytesSource(new Uint8Array(10_000).fill(fill)), 'jpg');
    await a.save('media', `m${fill}`, { ...blankMedia('p', 'photo', '2026-01-01T00:00:00Z'), file });
  }
  return [a, b];
}

const repacked = (change) => (bytes) => {
  const entries = unzipSync(bytes);
  change(entries, Object.keys(entries).pop());
  return zipSync(entries);
};
const stating = (fields) =>
  repacked((entries) => {
    entries['archive.json'] = strToU8(
      JSON.stringify({ ...JSON.parse(strFromU8(entries['archive.json'])), ...fields }),
    );
  });

test.each<[string, (bytes: Uint8Array) => Uint8Array]>([
  ['cut short', (bytes) => bytes.subarray(0, 5000)],
  ['not an archive', () => strToU8('hole_id,from')],
  ['not an archive', () => zipSync({ 'doc.kml': strToU8('<kml/>') })],
  ['newer version', stating({ format: 3 })],
  ['archive.json cannot be read', stating({ projectId: '../other' })],
  ['archive.json cannot be read', (bytes) => bytes.slice().fill(7, 100, 101)],
  ['none of its records', repacked((entries) => delete entries['records/000001.json'])],
  ['leaves its folder', repacked((entries) => (entries['../note'] = strToU8('x')))],
])('a bad archive says "%s" and changes nothing', async (message, spoil) => {
  const [a, b] = await pair();
  const before = new Map((b.files as any).contents);
  await expect(merged(spoil(await exported(a)), b)).rejects.toThrow(message);
  expect((b.files as any).contents).toEqual(before);
});

test('an archive that unpacks to 4 GB is read, and one byte more is refused unread', async () => {
  const [a, b] = await pair();
  const entries = unzipSync(await exported(a));
  const held = Object.values(entries).reduce((sum, { length }) => sum + length, 0);
  const bytes = Buffer.from(zipSync({ ...entries, padding: new Uint8Array(0) }));
  // The last entry's unpacked size, as the zip's directory states it.
  const stating = (total) => (bytes.writeUInt32LE(total - held, bytes.lastIndexOf('PK\x01\x02') + 24), bytes);
  await expect(merged(stating(4e9 + 1), b)).rejects.toThrow('more than 4 GB');
  expect((await merged(stating(4e9), b)).counts.new).toBe(3);
});

test('a full disk is named before anything is copied', async () => {
  const [a, b] = await pair();
  Object.assign(b.files, { fault: 'full', budget: 15_000 });
  await expect(merged(await exported(a), b)).rejects.toThrow('storage is too full');
  expect(b.all('media')).toEqual([]);
});

test('a project that does not fit leaves nothing on the device', async () => {
  const [a] = await pair();
  const library = memoryLibrary();
  Object.assign(library.files, { fault: 'full', budget: 30_100 });
  await expect(merged(await exported(a), library)).rejects.toThrow('no space');
  expect(await library.files.list('projects')).toEqual([]);
});

test('an archive’s space is freed a day later, when a project is opened', async () => {
  const [a] = await pair();
  const keptAfter = async (hours) => {
    const files = (a.files as any).copy();
    await memoryLibrary({ files, now: () => new Date(Date.now() + hours * 3600e3) }).open(a.id);
    return (await files.list('outbox')).length;
  };
  expect([await keptAfter(23), await keptAfter(25)]).toEqual([1, 0]);
});

test('past the limit, each part has all the records and a share of the media', async () => {
  const [a, b] = await pair();
  const { parts } = await writeArchive(a, {
    content: 'project',
    name: 'Test',
    scope: 'full',
    versions: a.allHeads(),
    limits: { ...ARCHIVE_LIMITS, contentBytes: 25_000 },
  });
  const seen: number[][] = [];
  for (const { path } of parts.reverse()) {
    await merged(await a.files.readBytes(path), b);
    seen.push([b.all('media').length, (await b.files.list(`${b.folder}/media`)).length]);
  }
  expect(seen).toEqual([
    [3, 1],
    [3, 3],
  ]);
});

test('Python’s zipfile reads the archive', async () => {
  const [a] = await pair();
  const script = `import io, json, sys, zipfile
z = zipfile.ZipFile(io.BytesIO(sys.stdin.buffer.read()))
print(json.dumps([z.testzip(), len(z.namelist()), [r['description'] for r in json.loads(z.read('records/000001.json')) if r['kind'] == 'point']]))`;
  const output = execFileSync('python3', ['-c', script], { input: await exported(a) });
  expect(JSON.parse(output.toString())).toEqual([null, 6, ['=SUM(A1) <b>&" кварц']]);
});

test('another project’s archive may bring this one to 400,000 records, and its own archive past that', async () => {
  const [a, b] = await pair();
  const [archive, other] = [await exported(a), await memoryProject({}, memoryLibrary({ device: 'office' }))];
  const holding = (project, length) => jest.spyOn(project.index, 'allHeads').mockReturnValueOnce({ length });
  // The archive brings a point and three photos.
  holding(other, 399_997);
  await expect(merged(archive, other)).rejects.toThrow('400,001 records');
  expect(other.all('point')).toEqual([]);
  holding(other, 399_996);
  holding(b, 400_000);
  for (const into of [other, b]) {
    await merged(archive, into);
    expect(into.all('media')).toHaveLength(3);
  }
});
