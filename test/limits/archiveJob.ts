// Run by archiveLimits.test.ts in a process with a small heap: node job.js FOLDER LIMIT SIZE.
// It writes an archive of that size in that respect, imports and reopens it, and prints what came of it.
import { strToU8 } from 'fflate';

import { recordsEntry } from '@/exchange/archive/manifest';
import { applyMerge, planMerge } from '@/exchange/archive/merge';
import { carriedViewSchema, writeProjectArchive } from '@/exchange/archive/projectArchive';
import { readArchive } from '@/exchange/archive/readArchive';
import { writeZip } from '@/exchange/zip/writeZip';
import { BLANK_PROJECT } from '@/records/kinds/project';
import { writeWhole } from '@/storage/files/fileStore';
import { FIRST_VISIBILITY } from '@/visibility/view';
import { pointFields, runFields } from '@test/support/fields';

import { desktopLibrary } from '../../scripts/support/desktop';

const TIME = '2027-01-01T00:00:00.000Z';
const PROJECT_ID = '00000000-0000-4000-8000-000000000000';
const uuid = (place) => `00000000-0000-4000-9000-${String(place).padStart(12, '0')}`;
const version = (kind, id, fields) =>
  JSON.stringify({
    ...{ ...fields, kind, id, projectId: PROJECT_ID, createdAt: TIME, updatedAt: TIME, deleted: false },
    ...{ createdBy: '0123456789ab', deviceId: '0123456789ab', version: '0123456789abcdef', replaces: [] },
  });
const SETTINGS = `[${version('project', PROJECT_ID, { ...BLANK_PROJECT, name: 'Limit' })}]`;

/** An entry of exactly this size, of one point with a long description. */
function pointEntry(place, bytes) {
  const entry = (description) => `[${version('point', uuid(place), pointFields({ description }))}]`;
  return entry('x'.repeat(bytes - entry('').length));
}

/** Entries of `each` and a last one of the rest, made one at a time. */
const inSteps = (total, each, make) =>
  Array.from(
    { length: Math.ceil(total / each) },
    (_, step) => () => make(step * each, Math.min(each, total - step * each)),
  );

const CONTENTS = {
  records: (count) => ({
    entries: inSteps(count - 1, 1000, (start, length) => {
      const run = (_, place) =>
        version(
          'run',
          uuid(start + place),
          runFields(String(start), place, place + 3.05, { recoveredM: 2.75 }),
        );
      return `[${Array.from({ length }, run)}]`;
    }),
  }),
  recordBytes: (bytes) => ({ entries: inSteps(bytes - SETTINGS.length, 500_000, pointEntry) }),
  format1RecordBytes: (bytes) => ({ ...CONTENTS.recordBytes(bytes), format: 1 }),
  // Each is over 1 MB.
  format1Tracks(count) {
    const vertices = Array.from({ length: 9000 }, (_, step) => ({
      ...{ lat: -30.75 - step / 3e4, lon: 121.47 + step / 7e4, accuracyM: 11 / 3, elevM: 400 + step / 70 },
      timeMs: Date.parse(TIME) + step * 5000,
    }));
    const track = version('track', 'ID', {
      name: 'Traverse',
      startedAt: TIME,
      endedAt: TIME,
      lengthM: 35e3,
      vertices,
    });
    return { format: 1, entries: inSteps(count, 1, (place) => `[${track.replace('ID', uuid(place))}]`) };
  },
  entryBytes: (bytes) => ({ entries: [() => pointEntry(1, bytes)] }),
  entryValues(count) {
    const text = `[${version('point', uuid(1), pointFields({ extra: [{}] }))}]`;
    return { entries: [() => text.replace('[{}]', `[${'{},'.repeat(count - text.split(',').length)}{}]`)] };
  },
  viewBytes: (bytes) => ({
    view: JSON.stringify({ visibility: FIRST_VISIBILITY })
      .replace('"hiddenIds":[', '"hiddenIds":["p"')
      .padEnd(bytes),
  }),
  junkViewBytes: (bytes) => ({
    view: JSON.stringify({ visibility: FIRST_VISIBILITY })
      .replace('"hiddenIds":[', `"hiddenIds":[${'0,'.repeat(bytes / 2 - 1000)}0`)
      .padEnd(bytes),
  }),
  manifestBytes: (bytes) => ({ manifestBytes: bytes }),
};

async function writeTestArchive(files, { format = 2, entries = [], view = 'null', manifestBytes = 0 }) {
  const manifest = JSON.stringify({
    ...{
      format,
      content: 'project',
      projectId: PROJECT_ID,
      name: 'Limit',
      deviceName: 'test',
      exportedAt: TIME,
    },
    ...{ scope: 'full', part: 1, parts: 1, recordEntries: entries.length + 1, files: [] },
  });
  const items = [
    { name: 'archive.json', content: manifest.padEnd(manifestBytes), deflate: true },
    { name: 'view.json', content: view, deflate: true },
    ...[() => SETTINGS, ...entries].map((make, place) => ({
      name: recordsEntry(place),
      content: strToU8(make()),
    })),
  ];
  await writeWhole(files, 'test.zip', (write) => writeZip(items, write));
}

async function merge(files, path, into) {
  const size = await files.sizeOf(path);
  const archive = await readArchive({
    size,
    read: (offset, length) => files.readBytes(path, offset, length),
  });
  const plan = await planMerge(archive, into);
  await applyMerge(plan);
  const { point, hole } = carriedViewSchema.parse(archive.view).visibility.view.choices;
  return { hidden: point.hiddenIds.length + hole.hiddenIds.length, counts: plan.counts };
}

async function run([folder, limit, size]) {
  const library = desktopLibrary(folder);
  await writeTestArchive(library.files, CONTENTS[limit](Number(size)));
  const { hidden } = await merge(library.files, 'test.zip', library);
  const project = await library.open(PROJECT_ID);
  // What was imported goes out again whole, and that archive merges too.
  const { parts, faults } = await writeProjectArchive(project, 'full');
  let identical = 0;
  for (const { path } of parts) identical += (await merge(library.files, path, project)).counts.identical;
  return { records: project.allHeads().length - 1, identical, hidden, faults };
}

run(process.argv.slice(2))
  .catch(({ message }) => ({ refused: message }))
  .then((outcome) => console.log(JSON.stringify(outcome)));
