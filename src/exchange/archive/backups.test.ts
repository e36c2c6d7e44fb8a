import { createHash } from 'node:crypto';

import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { blankMedia } from '@/records/kinds/media';
import { writeFile } from '@/storage/files/fileStore';
import { saveMedia } from '@/storage/media/mediaFiles';
import { bytesSource } from '@/storage/media/projectFiles';
import { countUnexported, exportStateOf } from '@/storage/project/exportLog';
import { countPurgeable } from '@/storage/project/purge';
import { cloned, exported, merged, send } from '@test/support/archives';
import { holeFields, pointFields, runFields } from '@test/support/fields';
import { memoryLibrary, memoryProject } from '@test/support/projects';

import { ARCHIVE_LIMITS } from './limits';
import { damagedFileLines } from './merge';
import { writeProjectArchive } from './projectArchive';
import { writeArchive } from './writeArchive';

const sha256 = (bytes) => createHash('sha256').update(bytes).digest('hex');
const pathOf = (project, id) => `${project.folder}/${project.get('media', id).file}`;
const addMedia = (project, id, bytes, type = 'photo') =>
  saveMedia(project, id, blankMedia('p', type, ''), {
    ...bytesSource(bytes),
    name: 'a.jpg',
    sha256: async () => sha256(bytes),
  });

async function logged() {
  const project = await memoryProject();
  await project.save('point', 'p', pointFields());
  await project.save('hole', 'h', holeFields());
  await project.save('run', 'r', runFields('h', 0, 3));
  await addMedia(project, 'photo', Buffer.alloc(5000, 1));
  return project;
}

async function imported(bytes, library = memoryLibrary({ device: 'tablet-2' })) {
  const plan = await merged(bytes, library);
  return { ...plan, project: await library.open(plan.projectId) };
}

function edited(bytes, change) {
  const entries = unzipSync(bytes);
  const versions = JSON.parse(strFromU8(entries['records/000001.json']));
  change(versions, (kind) => versions.find((version) => version.kind === kind));
  return zipSync({ ...entries, 'records/000001.json': strToU8(JSON.stringify(versions)) });
}

test('a 26 MB video that was cut short is named by export and import, and its backup mends it', async () => {
  const a = await logged();
  await addMedia(a, 'video', Buffer.alloc(26e6, 5), 'video');
  const backup = await exported(a);
  await writeFile(a.files, pathOf(a, 'video'), Buffer.alloc(25e6, 5));
  const { parts, faults } = await writeProjectArchive(a, 'full');
  expect(faults).toEqual(['Video of point P-001: damaged on this device']);
  const { project: b, leftOut } = await imported(await a.files.readBytes(parts[0].path));
  expect(leftOut).toEqual(['Video of point P-001: damaged before it was exported']);
  expect([b.all('run').length, await b.files.sizeOf(pathOf(b, 'photo'))]).toEqual([1, 5000]);

  await merged(backup, a);
  expect([await a.files.sizeOf(pathOf(a, 'video')), (await merged(backup, a)).files]).toEqual([26e6, []]);
});

test.each([
  ['empty', Buffer.alloc(0)],
  ['zero-filled', Buffer.alloc(5000)],
])(
  'merging the backup of an %s photo mends it, drops its thumbnail and tells the screens',
  async (_, spoilt) => {
    const a = await logged();
    const [backup, path] = [await exported(a), pathOf(a, 'photo')];
    const thumbnail = path.replace(/media\/(\w+)/, 'thumbnails/$1.upright');
    for (const each of [path, thumbnail]) await writeFile(a.files, each, spoilt);
    const seen = [];
    a.subscribe(() => seen.push(a.filesRevision));
    await merged(backup, a);
    expect([a.files.contents.get(path), await a.files.sizeOf(thumbnail), seen]).toEqual([
      Buffer.alloc(5000, 1),
      null,
      [1],
    ]);
  },
);

test('a photo that was damaged or lost on the way is named, and all else arrives', async () => {
  const a = await logged();
  await addMedia(a, 'sound', Buffer.alloc(5000, 2));
  const bytes = await exported(a);
  const { [a.get('media', 'photo').file]: _, ...others } = unzipSync(bytes);
  expect((await imported(zipSync(others))).leftOut).toEqual([
    'Photo of point P-001: missing from the archive',
  ]);

  bytes[Buffer.from(bytes).indexOf(Buffer.alloc(100, 1))] = 7;
  const { project: b, damagedFiles } = await imported(bytes);
  expect(damagedFileLines(b, damagedFiles)).toEqual(['Photo of point P-001: damaged in the archive']);
  expect(await b.files.list(`${b.folder}/media`)).toEqual([`${sha256(Buffer.alloc(5000, 2))}.jpg`]);
});

test('bad records are listed, the rest arrive, and a sound archive adds them later', async () => {
  const a = await logged();
  const sound = await exported(a);
  const { project: b, leftOut } = await imported(
    edited(sound, (versions, first) => {
      first('run').toM = 'three';
      first('media').file = '../../other.jpg';
      versions.push(
        null,
        { kind: 'cave', id: 'c' },
        { ...first('point'), id: 'other', lat: 91 },
        { ...first('hole'), id: 'p' },
      );
    }),
  );
  expect(leftOut).toEqual([
    '2 records of no known kind',
    'Run of hole DH-001: bad toM',
    'Media of point P-001: bad file',
    'Point P-001: bad lat',
    'Hole DH-001: it has the id of a point',
  ]);
  expect(['point', 'hole', 'run'].map((kind) => b.all(kind).length)).toEqual([1, 1, 0]);
  expect((await merged(sound, b)).counts).toMatchObject({ new: 2, conflicting: 0 });
});

test('a changed digit loses only its entry, and a project opens even without its settings', async () => {
  const a = await logged();
  await a.save('point', 'long', pointFields({ name: 'P-002', description: 'x'.repeat(600_000) }));
  const bytes = await exported(a);
  bytes[Buffer.from(bytes).indexOf('-30.75') + 1] = '2'.charCodeAt(0);
  const { project: b, leftOut } = await imported(bytes);
  expect(leftOut).toEqual([
    expect.stringContaining('settings'),
    expect.stringMatching(/records\/000001.json.*damaged/),
  ]);
  expect([b.settings.name, b.all('point').map(({ lat }) => lat), b.all('run').length]).toEqual([
    'Test',
    [-30.75],
    1,
  ]);
});

test('export names a record that import will refuse', async () => {
  const a = await logged();
  await a.save('run', 'bad', runFields('h', 3, NaN));
  expect((await writeProjectArchive(a, 'database')).faults).toEqual(['Run of hole DH-001: bad toM']);
});

test('merged work counts as not exported, a fresh import does not, and neither allows a purge', async () => {
  const a = await logged();
  await a.remove('r');
  const [b, { project: lead }] = [await cloned(a, 'phone-3'), await imported(await exported(a))];
  const { project: restored } = await imported(await exported(a), memoryLibrary());
  for (const project of [lead, restored])
    expect([await exportStateOf(project), await countPurgeable(project)]).toEqual([
      { unexportedCount: 0, backedUp: false },
      0,
    ]);
  await exported(lead);
  expect(await exportStateOf(lead)).toEqual({ unexportedCount: 0, backedUp: true });
  await b.save('point', 'q', pointFields({ name: 'P-002' }));
  await send(b, lead);
  expect([await countUnexported(lead), (await exportStateOf(lead)).backedUp]).toEqual([1, false]);
});

test('photos and records that arrive after an export are not in it, though their commits were', async () => {
  const a = await logged();
  await a.saveAll(['q', 's'].map((id) => ({ kind: 'point', id, fields: pointFields({ name: id }) })));
  const sound = await exported(a);
  const withoutOne = edited(sound, (versions) => (versions.find(({ id }) => id === 'q').lat = 91));
  for (const first of [await exported(a, 'database'), withoutOne]) {
    const { project: lead } = await imported(first);
    await exported(lead);
    await merged(sound, lead);
    expect((await exportStateOf(lead)).backedUp).toBe(false);
    await exported(lead);
    await merged(sound, lead);
    expect((await exportStateOf(lead)).backedUp).toBe(true);
  }
});

test('a photo that the system cannot read stops no backup, and an earlier one mends it', async () => {
  const a = await logged();
  const [backup, path] = [await exported(a), pathOf(a, 'photo')];
  const [read, unreadable] = [a.files.readBytes.bind(a.files), a.files.contents.get(path)];
  a.files.readBytes = (file, ...range) =>
    a.files.contents.get(file) === unreadable ? Promise.reject(new Error('EIO')) : read(file, ...range);
  const { parts, faults } = await writeProjectArchive(a, 'full');
  expect(faults).toEqual(['Photo of point P-001: damaged on this device']);
  expect((await imported(await read(parts[0].path))).project.all('run')).toHaveLength(1);
  await merged(backup, a);
  expect((await writeProjectArchive(a, 'full')).faults).toEqual([]);
});

test('a deleted project takes its archives along, and leaves those of others', async () => {
  const library = memoryLibrary();
  const [gone, kept] = [await memoryProject({}, library), await memoryProject({}, library)];
  for (const project of [gone, kept])
    for (const scope of ['full', 'database']) await exported(project, scope);
  await library.remove(gone.id);
  expect((await library.files.list('outbox')).map((name) => name.includes(kept.id))).toEqual([true, true]);
});

test('any archive that the app writes, it imports: each record and file arrives, or was named at export', async () => {
  const text = fc.string({ unit: 'binary' });
  const station = fc.record({
    name: text,
    description: text,
    lat: fc.oneof(
      { weight: 6, arbitrary: fc.integer({ min: -90, max: 90 }) },
      fc.constantFrom(NaN, 91, null),
    ),
    photoBytes: fc.integer({ min: 1, max: 9000 }),
    fate: fc.constantFrom('sound', 'sound', 'cut', 'emptied', 'flipped', 'lost', 'deleted'),
  });
  const limits = fc.record({
    versions: fc.integer({ min: 2, max: 30 }),
    recordBytes: fc.integer({ min: 2000, max: 9000 }),
    contentBytes: fc.integer({ min: 18_000, max: 40_000 }),
    files: fc.integer({ min: 1, max: 9 }),
  });
  const play = async (name, stations, limit, scope, reversed) => {
    const a = await memoryProject({ name });
    const [soundIds, soundFiles] = [[], []];
    for (const [place, { photoBytes, fate, ...fields }] of stations.entries()) {
      const [id, photo] = [`p${place}`, Buffer.alloc(photoBytes, place + 1)];
      await a.save('point', id, pointFields(fields));
      const { file } = await saveMedia(a, `m${place}`, blankMedia(id, 'photo', ''), {
        ...bytesSource(photo),
        name: 'a.jpg',
      });
      const spoilt = { cut: photo.subarray(1), emptied: '', flipped: Buffer.from(photo).fill(0, 0, 1) }[fate];
      if (spoilt !== undefined) await writeFile(a.files, `${a.folder}/${file}`, spoilt);
      else if (fate === 'lost') await a.files.remove(`${a.folder}/${file}`);
      else soundFiles.push(file.slice('media/'.length));
      if (fate === 'deleted') await a.remove(id);
      if (Number.isInteger(fields.lat) && fields.lat <= 90) soundIds.push(id);
    }
    const order = {
      content: 'project',
      name,
      scope,
      versions: a.allHeads(),
      limits: { ...ARCHIVE_LIMITS, ...limit },
    };
    const { parts, faults } = await writeArchive(a, order);
    const library = memoryLibrary({ device: 'tablet-2' });
    for (const { path } of reversed ? parts.reverse() : parts) {
      const bytes = await a.files.readBytes(path);
      const records = Object.entries(unzipSync(bytes)).filter(([entry]) => entry.startsWith('records/'));
      expect(records.flatMap(([, json]) => JSON.parse(strFromU8(json))).length).toBeLessThanOrEqual(
        limit.versions,
      );
      expect(records.reduce((sum, [, json]) => sum + json.length, 0)).toBeLessThanOrEqual(limit.recordBytes);
      await merged(bytes, await library.destinationOf(a.id));
    }
    const b = await library.open(a.id);
    expect(b.settings).toEqual(a.settings);
    expect(
      b
        .everLogged('point')
        .map(({ id }) => id)
        .sort(),
    ).toEqual(soundIds.sort());
    for (const id of soundIds) expect(b.headsOf('point', id)).toEqual(a.headsOf('point', id));
    const wanted = scope === 'full' ? soundFiles : [];
    expect((await b.files.list(`${b.folder}/media`)).sort()).toEqual(wanted.sort());
    const lostFiles = scope === 'full' ? stations.length - soundFiles.length : 0;
    expect(faults).toHaveLength(stations.length - soundIds.length + lostFiles);
  };
  const scope = fc.constantFrom('full', 'full', 'database');
  await fc.assert(
    fc.asyncProperty(text, fc.array(station, { maxLength: 9 }), limits, scope, fc.boolean(), play),
    { numRuns: 60 },
  );
});
