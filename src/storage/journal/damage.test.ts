import fc from 'fast-check';

import { writeProjectArchive } from '@/exchange/archive/projectArchive';
import { cloned, exported, merged } from '@test/support/archives';
import { anyDamage, withFlippedBit } from '@test/support/damage';
import { pointFields } from '@test/support/fields';
import { memoryLibrary, memoryProject, reopened } from '@test/support/projects';
import { fixtureFiles } from '@test/support/storedFixtures';

import { ProjectLibrary } from '../project/projectLibrary';
import { purgeDeleted } from '../project/purge';
import { damageText } from './damageReport';

const MINUTE_MS = 60_000;
let clockMs = 0;

const newProject = () => {
  clockMs = 0;
  return memoryProject({}, memoryLibrary({ now: () => new Date(clockMs) }));
};
/** A minute after the last. */
const savePoint = (project, name, description = 'Гранит') => {
  clockMs += MINUTE_MS;
  return project.save('point', name, pointFields({ name, description }));
};
const names = (project) => project.all('point').map(({ name }) => name);
const pathOf = (project, name) => `${project.folder}/${name}.jsonl`;
const recordFiles = async (project) =>
  (await project.files.list(project.folder)).filter((name) => name.endsWith('.jsonl')).sort();
const emptied = () => Buffer.alloc(0);
const asText = (change) => (bytes) => Buffer.from(change(bytes.toString('latin1')), 'latin1');

/** Opens a copy of the project in which `spoil` has been at these files. */
function openedAfter(project, fileNames, spoil) {
  const files = project.files.copy();
  for (const path of fileNames.map((name) => pathOf(project, name)))
    files.contents.set(path, spoil(files.contents.get(path)));
  return new ProjectLibrary(files, project.author).open(project.id);
}

/** Opened again once its mending has lasted, and again once that opening has tidied up. */
async function later(project) {
  await project.settled();
  clockMs += 10 * MINUTE_MS;
  const next = await reopened(project);
  await next.settled();
  return reopened(next);
}

async function withThreePoints() {
  const project = await newProject();
  for (const name of ['A', 'B', 'C']) await savePoint(project, name);
  return project;
}

/** Snapshot 3 and its journal, over a spare. Point A has a history too long to be written whole. */
async function withSpare() {
  const project = await withThreePoints();
  await project.remove('C');
  await exported(project);
  await purgeDeleted(project);
  for (let n = 0; n < 12; n++) await savePoint(project, 'A', `Edit ${n}`);
  await savePoint(project, 'D');
  await project.settled();
  return project;
}

test('after any one flipped bit, zeroed stretch or emptied file, every record is right, or is reported', async () => {
  const project = await withSpare();
  expect(await recordFiles(project)).toEqual(
    ['journal-000003', 'snapshot-000002', 'snapshot-000003'].map((name) => `${name}.jsonl`),
  );
  const everSaved = ['Гранит', ...Array.from({ length: 12 }, (_, n) => `Edit ${n}`)];
  const anyFile = fc.constantFrom('journal-000003', 'snapshot-000002', 'snapshot-000003');
  await fc.assert(
    fc.asyncProperty(anyFile, anyDamage, async (file, spoil) => {
      const opened = await openedAfter(project, [file], spoil);
      for (const next of [opened, await later(opened)]) {
        if (next.damage.mayLackRecords) {
          expect(file).toMatch(/journal/);
          for (const point of next.all('point')) {
            expect(point).toMatchObject(pointFields({ name: point.id, description: point.description }));
            expect(everSaved).toContain(point.description);
          }
          expect(next.index.disputed()).toEqual([]);
        } else expect(next.allHeads()).toEqual(project.allHeads());
        if (next !== opened) expect(next.damagedFiles).toEqual([]);
      }
    }),
    { numRuns: 600 },
  );
});

test('no flipped bit of a journal goes unnoticed, even after a write that was cut', async () => {
  const project = await newProject();
  await savePoint(project, 'A');
  Object.assign(project.files, { budget: 60, fault: 'full' });
  await savePoint(project, 'cut', 'x'.repeat(2000)).catch(() => {});
  project.files.budget = Infinity;
  await savePoint(project, 'B', 'J{*');
  const journal = project.files.contents.get(pathOf(project, 'journal-000001'));
  for (let bit = (journal.indexOf('\n', 1) - 2) * 8; bit < journal.length * 8; bit++) {
    const next = await openedAfter(project, ['journal-000001'], (bytes) => withFlippedBit(bytes, bit));
    if (!next.damage.mayLackRecords) expect(next.allHeads()).toEqual(project.allHeads());
  }
});

test('zeros after the last save cost nothing, and say when work may be missing from', async () => {
  const project = await withThreePoints();
  clockMs += MINUTE_MS;
  const next = await openedAfter(project, ['journal-000001'], (bytes) =>
    Buffer.concat([bytes, Buffer.alloc(300)]),
  );
  expect(names(next)).toEqual(['A', 'B', 'C']);
  expect(damageText(next.damage.current())).toMatch(/work saved between .*:\d3 and .*:\d4 may be missing/);
});

test.each([
  [
    'a changed digit',
    (text) => text.replace(/("lat":-)\d(.*"name":"B")|("name":"B".*"lat":-)\d/, '$1$39$2'),
    ['A', 'C'],
    [1, 3],
  ],
  ['a byte that is not text', (text) => text.replace('"name":"B"', '"name":"\xff"'), ['A', 'C'], [1, 3]],
  ['a missing line', (text) => text.replace(/\n.*"name":"B".*/, ''), ['A', 'C'], [0, 3]],
  ['a changed format', (text) => text.replace('"format":2', '"format":3'), ['B', 'C'], [0, 2]],
  ['junk', () => 'junk', [], [0, 3]],
])(
  '%s in a journal is reported until it is dismissed, and the file is set aside',
  async (_, change, readable, minutes) => {
    const next = await openedAfter(await withThreePoints(), ['journal-000001'], asText(change));
    const spoilt = next.files.contents.get(pathOf(next, 'journal-000001'));
    await savePoint(next, 'D');
    const last = await later(next);
    const [fromMs, untilMs] = minutes.map((minute) => minute * MINUTE_MS);
    expect([names(last), last.damage.current()]).toEqual([[...readable, 'D'], { fromMs, untilMs }]);
    expect(last.files.contents.get(pathOf(last, 'damaged/journal-000001'))).toEqual(spoilt);
    await expect(purgeDeleted(last)).rejects.toThrow(/may be missing/);
    await last.damage.dismiss();
    await purgeDeleted(last);
    expect((await reopened(last)).damage.current()).toBeNull();
  },
);

test('a snapshot that the spare makes good is mended, and the project is healthy again', async () => {
  const next = await openedAfter(await withSpare(), ['snapshot-000003'], emptied);
  expect(next.damage.current()).toBe('mended');
  await purgeDeleted(next);
  const last = await later(next);
  expect([names(last), last.damage.current()]).toEqual([['A', 'B', 'D'], null]);
  expect(await recordFiles(last)).toEqual(['snapshot-000006.jsonl', 'snapshot-000007.jsonl']);
});

test('an archive brings back what a journal lost', async () => {
  const project = await withThreePoints();
  const archive = await exported(project);
  const next = await openedAfter(project, ['journal-000001'], emptied);
  await merged(archive, next);
  expect((await later(next)).all('point')).toEqual(project.all('point'));
});

test('a mending that is killed at any step loses neither a record nor the warning', async () => {
  const project = await withThreePoints();
  const path = pathOf(project, 'journal-000001');
  project.files.contents.set(
    path,
    asText((text) => text.replace('"B"', '"b"'))(project.files.contents.get(path)),
  );
  const cost = await reopened(project).then(async (whole) => (await whole.settled(), whole.files.bytesSpent));
  for (let budget = 0; budget <= cost; budget += budget < 200 || budget > cost - 50 ? 1 : 37) {
    const files = Object.assign(project.files.copy(), { budget });
    const last = await later(await new ProjectLibrary(files, project.author).open(project.id));
    expect([names(last), last.damage.mayLackRecords]).toEqual([['A', 'C'], true]);
  }
});

test('a purge keeps the older generation until the newer two have lasted', async () => {
  const project = await withThreePoints();
  await savePoint(project, 'C', 'Secret');
  await project.remove('C');
  await exported(project);
  await project.files.remove('outbox');
  await purgeDeleted(project);
  const afterPowerCut = await openedAfter(project, ['snapshot-000002', 'snapshot-000003'], emptied);
  expect([names(afterPowerCut), afterPowerCut.damage.current()]).toEqual([['A', 'B'], 'mended']);
  const { files } = await later(project);
  expect([...files.contents.values()].join()).not.toContain('Secret');
});

test.each([
  ['emptied', emptied],
  ['zero-filled', (bytes) => Buffer.alloc(bytes.length)],
])('a spare that came back %s is replaced before the older generation goes', async (_, spoil) => {
  const project = await withThreePoints();
  await purgeDeleted(project);
  const next = await openedAfter(project, ['snapshot-000002'], spoil);
  for (const name of ['D', 'E', 'F']) {
    clockMs += 10 * MINUTE_MS;
    await savePoint(next, name);
    await next.settled();
  }
  const snapshots = (await recordFiles(next)).filter((name) => name.startsWith('snapshot'));
  expect(snapshots).toHaveLength(2);
  const last = await openedAfter(next, [snapshots[1].replace('.jsonl', '')], emptied);
  expect([names(last).join(''), last.damage.current()]).toEqual(['ABCDEF', 'mended']);
});

test('a project has a spare from the moment that it is created or imported', async () => {
  const created = await withThreePoints();
  for (const project of [created, await cloned(created, 'tablet-2')]) {
    const next = await openedAfter(project, ['snapshot-000001'], emptied);
    expect([names(next), next.damage.current()]).toEqual([['A', 'B', 'C'], 'mended']);
  }
});

test('an unreadable project is left as it is, and its archive mends it without the loss of later work', async () => {
  const project = await withThreePoints();
  const archive = await exported(project);
  await savePoint(project, 'D');
  for (const name of ['snapshot-000000', 'snapshot-000001'])
    project.files.contents.set(pathOf(project, name), emptied());
  const library = new ProjectLibrary(project.files.copy(), project.author);
  await expect(library.open(project.id)).rejects.toThrow(/cannot be read/);
  expect(await library.list()).toEqual([
    { id: project.id, summary: null, problem: expect.stringMatching(/cannot be read/) },
  ]);
  expect(library.files.bytesSpent).toBe(0);

  await merged(archive, await library.destinationOf(project.id));
  const last = await later(await library.open(project.id));
  expect([names(last), last.damagedFiles, last.damage.mayLackRecords]).toEqual([
    ['A', 'B', 'C', 'D'],
    [],
    true,
  ]);
});

test('an export says that work may be missing from it', async () => {
  const next = await openedAfter(await withThreePoints(), ['journal-000001'], emptied);
  expect((await writeProjectArchive(next, 'full')).faults).toEqual([
    expect.stringMatching(/saved between .* Keep your earlier archives/),
  ]);
});

test.each(['journal-000001.jsonl', 'drafts.a.json'])(
  'a newer format in %s is refused, and nothing is written',
  async (name) => {
    const { files, folder, id, author } = await withThreePoints();
    const rest = '"format":3,"anything":1}';
    const hash = Buffer.from(await files.sha256(Buffer.from(rest))).toString('hex', 0, 8);
    files.contents.set(`${folder}/${name}`, Buffer.from(`\n{"check":"${hash}00000018",${rest}`));
    const library = new ProjectLibrary(files.copy(), author);
    await expect(library.open(id)).rejects.toThrow(/newer version of the app/);
    expect(await library.list()).toMatchObject([{ problem: expect.stringMatching(/newer version/) }]);
    expect(library.files.bytesSpent).toBe(0);
  },
);

test('format 1 has no checks, but damage to it still never stops a project that has a spare from opening', () => {
  const files = fixtureFiles('format-1-in-use');
  const id = JSON.parse(files.contents.get('preferences.json').toString()).lastProjectId;
  const project = { id, files, folder: `projects/${id}`, author: memoryLibrary().author };
  const swapped = (from, to) => asText((text) => text.replace(from, to));
  return fc.assert(
    fc.asyncProperty(anyDamage, async (spoil) => {
      expect((await openedAfter(project, ['snapshot-000003'], spoil)).all('point').length).toBeGreaterThan(2);
    }),
    {
      numRuns: 300,
      examples: [[swapped('"format":1', '"format":3')], [swapped(`"id":"${id}`, `"id":"b${id.slice(1)}`)]],
    },
  );
});
