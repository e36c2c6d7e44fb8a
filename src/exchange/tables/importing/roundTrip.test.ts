import Papa from 'papaparse';

import { DEMO_PROJECT, demoRecords, PROJECT_SIZES } from '@/demo/demoProject';
import { blankStructure } from '@/geology/structures/structureForm';
import { cloned, send } from '@test/support/archives';
import { holeFields, pointFields, runFields } from '@test/support/fields';
import { memoryProject } from '@test/support/projects';
import { loggedProject, saveDomain, saveSample } from '@test/support/samples';
import { exportedRows, exportedTables, importTables, tableFile } from '@test/support/tables';

import { planImport } from './importPlan';

/** Its tables give the same tables in an empty project, and nothing new in itself. */
async function expectRoundTrip(project, comparable = (text) => text) {
  const [tables, copy] = [await exportedTables(project), await memoryProject(project.settings)];
  await importTables(copy, ...tables);
  expect((await exportedTables(copy)).map(comparable)).toEqual(tables.map(comparable));
  const again = await planImport(
    tables.map((table) => tableFile(table)),
    project,
  );
  expect(again.files).toMatchObject(
    tables.map(() => ({ refusal: null, newCount: 0, refused: [], different: [] })),
  );
  return copy;
}

describe('the sample project', () => {
  let project;
  beforeAll(async () => {
    project = await memoryProject(DEMO_PROJECT);
    await project.saveAll(demoRecords(PROJECT_SIZES.demo, () => project.newId()));
  });

  test('comes back from its tables', () => expectRoundTrip(project));

  const eachNumber = (change) => (rows) =>
    rows.map((row) => row.map((cell) => (/^-?\d+\.\d+$/.test(cell) ? change(cell) : cell)));
  const grouped = (cell) => cell.replace(/\B(?=(\d{3})+\.)/g, ',');
  test.each([
    ['semicolons and decimal commas', ';', eachNumber((cell) => cell.replace('.', ','))],
    ['tabs and no trailing zeros', '\t', eachNumber((cell) => String(Number(cell)))],
    ['thousands separators', ',', eachNumber(grouped)],
    [
      'a title, empty rows and capitals',
      ',',
      ([header, ...rows]) => [['Drill log', ''], [], header.map((cell) => cell.toUpperCase()), [], ...rows],
    ],
    ['its columns reversed', ',', (rows) => rows.map((row) => [...row].reverse())],
  ])('comes back from tables saved with %s', async (_, delimiter, change) => {
    const [tables, copy] = [await exportedTables(project), await memoryProject(DEMO_PROJECT)];
    const saved = (text) =>
      Papa.unparse(change(Papa.parse(text, { skipEmptyLines: true }).data), { delimiter });
    await importTables(copy, ...tables.map(saved));
    expect(await exportedTables(copy)).toEqual(tables);
  });
});

test('every field that has a column comes back', async () => {
  const project = await loggedProject();
  const codes = {
    lithology: 'BAS',
    extraLithology: ['GRT', 'GAB'],
    mineralization: 'PY',
    extraMineralization: ['CPY'],
    alteration: 'SER',
    extraAlteration: ['SIL', 'CHL'],
  };
  const run = { piecesM: 0.55, pieceLengthsM: [0.1, 0.09, 0.45], fractureCount: 7, givenTcrPct: 103 };
  const surface = {
    depthM: 5,
    alphaDeg: 45,
    betaDeg: 90,
    roughness: 'UR',
    infill: 'CAL',
    widthMm: 2.5,
    confidence: 'low',
  };
  const lines = [300, 20].map((trendDeg) => ({ trendDeg, plungeDeg: 45 }));
  await project.save('hole', 'hole', holeFields({ azimuthDeg: 90, dipDeg: 20 }));
  await project.save('point', 'point', pointFields(codes));
  await project.save('run', 'run', runFields('hole', 3.5, 6.5, run));
  await saveDomain(project, 'domain', 0, 5, { ...codes, typedRqdPct: 40 });
  await project.save('structure', 'joint', {
    ...blankStructure({ holeId: 'hole', pointId: null }, 'joint'),
    ...surface,
  });
  for (const line of lines)
    await project.save('structure', project.newId(), {
      ...blankStructure({ holeId: null, pointId: 'point' }, 'other'),
      ...line,
    });

  const copy = await expectRoundTrip(project);
  expect(copy.all('hole')).toMatchObject([{ dipDeg: 20 }]);
  expect([...copy.all('point'), ...copy.all('domain')]).toMatchObject([codes, codes]);
  expect(copy.all('run')[2]).toMatchObject(run);
  expect(copy.all('structure')).toMatchObject([lines[1], lines[0], surface]);
  expect((await exportedRows(copy, 'runs'))[2].fractures_per_m).toBe('2.3');
  expect((await exportedRows(copy, 'structures'))[2].flags).toContain('From the collar direction alone');
});

test('twins are flagged, and their records come back on the right one', async () => {
  const project = await memoryProject();
  const other = await cloned(project, 'tablet-2');
  for (const [each, size] of [
    [project, 10],
    [other, 20],
  ]) {
    const [pointId, holeId] = [each.newId(), each.newId()];
    await each.save('point', pointId, pointFields({ elevM: size }));
    await each.save('hole', holeId, holeFields({ elevM: size }));
    await each.save('run', each.newId(), runFields(holeId, size - 3, size));
    await each.save('structure', each.newId(), {
      ...blankStructure({ pointId, holeId: null }, 'joint'),
      dipDeg: size,
      dipDirDeg: 0,
    });
    await saveSample(each, 'S-001', { pointId, holeId: null, fromM: null, toM: null, weightKg: size });
  }
  await send(other, project);
  for (const table of ['points', 'holes', 'samples'])
    expect(
      (await exportedRows(project, table)).map(({ flags }) => /has this name.* from (.*)/.exec(flags)[1]),
    ).toEqual(['phone-1', 'tablet-2']);

  // In the copy, the points and holes have different names.
  const copy = await expectRoundTrip(project, (text) =>
    text.replace(/Another \w+ has this name[^,\r]*/g, ''),
  );
  for (const { pointId, dipDeg } of copy.all('structure'))
    expect(copy.get('point', pointId).elevM).toBe(dipDeg);
  for (const { holeId, toM } of copy.all('run')) expect(copy.get('hole', holeId).elevM).toBe(toM);
  expect(copy.all('sample').map(({ name }) => name)).toEqual(['S-001', 'S-001']);
});
