import { execFileSync, spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { strFromU8, unzipSync } from 'fflate';
import { PNG } from 'pngjs';

import { DEMO_PROJECT, demoRecords } from '@/demo/demoProject';
import { appendVertices, NO_VERTICES } from '@/records/packedVertices';
import { fieldsOf } from '@/records/register';
import { memoryProject } from '@test/support/projects';

import { pointListPage } from './pointListPage';
import { projectKmz } from './projectKmz';
import { tablesZip } from './tablesZip';

const AWKWARD = '=SUM(A1) <b>&"';
const everything = () => true;
const vertex = (second, lat) => ({ lat, lon: 121.47, accuracyM: 4, elevM: null, timeMs: second * 1000 });
const TRACK = {
  name: 'Walk',
  startedAt: '2026-01-01T00:00:00Z',
  endedAt: null,
  lengthM: 22,
  vertices: appendVertices(NO_VERTICES, [
    vertex(0, -30.75),
    vertex(5, -30.7501),
    vertex(70, -30.76),
    vertex(75, -30.7601),
  ]),
};

const folder = mkdtempSync(path.join(tmpdir(), 'hand-over-'));
afterAll(() => rmSync(folder, { recursive: true }));

let project;
beforeAll(async () => {
  project = await memoryProject(DEMO_PROJECT);
  await project.saveAll(
    demoRecords({ points: 30, holes: 1, runs: 100, structures: 40, lithologies: 5 }, () => project.newId()),
  );
  const [point] = project.all('point');
  await project.save('point', point.id, {
    ...fieldsOf(point),
    name: 'A-1',
    lat: -30.75,
    lon: 121.47,
    description: AWKWARD,
    styleId: 'builtin-target',
  });
});

const hasGdal = spawnSync('ogrinfo', ['--version']).status === 0;
(hasGdal ? describe : describe.skip)(`GDAL${hasGdal ? '' : ' (skipped: ogrinfo is not installed)'}`, () => {
  const ogrinfo = (...args) => execFileSync('ogrinfo', ['-ro', '-al', ...args], { encoding: 'utf8' });
  const counts = (text) => [...text.matchAll(/Feature Count: (\d+)/g)].map(([, count]) => Number(count));

  test('reads the KMZ', async () => {
    const file = path.join(folder, 'a.kmz');
    writeFileSync(file, await projectKmz(project, everything, [TRACK]));
    const text = ogrinfo(file);
    expect(counts(text)).toEqual([30, 1, 1, 1]);
    expect(text).toMatch(/POINT (Z )?\(121\.47 -30\.75[ )]/);
    expect(text).toContain(`(String) = ${AWKWARD}\n`);
    expect(text).toContain('MULTILINESTRING');
    expect(text).toContain('vertex_accuracy_m (String) = 4 4 4 4');
  });

  test('reads the tables', async () => {
    const file = path.join(folder, 'a.zip');
    writeFileSync(file, await tablesZip(project, everything));
    const read = (name) =>
      ogrinfo('-oo', 'X_POSSIBLE_NAMES=lon', '-oo', 'Y_POSSIBLE_NAMES=lat', `/vsizip/${file}/${name}.csv`);
    expect(['points', 'holes', 'runs', 'structures'].flatMap((name) => counts(read(name)))).toEqual([
      30, 1, 100, 40,
    ]);
    for (const text of ['POINT (121.47 -30.75)', '= 353548.897', '= 6597103.888', `= '${AWKWARD}\n`])
      expect(read('points')).toContain(text);
  });
});

test('the note names the system, and says what was left out', async () => {
  const note = strFromU8(unzipSync(await tablesZip(project, ({ name }) => name === 'A-1'))['README.txt']);
  expect(note).toMatch(/UTM.* 51 south/);
  expect(note).toContain('points.csv: 1 row');
  expect(note).toContain('left out, with their records: 30.');
});

test('a marker takes its colour, size and shape into the KMZ', async () => {
  const files = unzipSync(await projectKmz(project, ({ name }) => name === 'A-1', []));
  expect(Object.keys(files)).toEqual(['doc.kml', 'star.png']);
  expect(strFromU8(files['doc.kml'])).toContain(
    '<color>ffa25fff</color><scale>1.22</scale><Icon><href>star.png',
  );
  const { width, data } = PNG.sync.read(Buffer.from(files['star.png']));
  const pixel = (x, y) => [...data.subarray((y * width + x) * 4).subarray(0, 4)];
  expect(pixel(width / 2, width / 2)).toEqual([255, 255, 255, 255]);
  expect(pixel(0, 0)[3]).toBe(0);
});

test('the list of points keeps text as text', async () => {
  const list = await pointListPage(project, everything);
  expect(list).toContain('=SUM(A1) &#60;b&#62;&#38;&#34;');
  expect(list).not.toContain('<b>');
});
