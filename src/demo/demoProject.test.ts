import { randomUUID } from 'node:crypto';
import { toGrid } from '@/coordinates/grid';

import { BUILT_IN_CODES } from '@/geology/codes/codeLists';
import { pathOf, surveyed, turnDeg } from '@/geology/holes/holePath';
import { summariseHole } from '@/geology/holes/holeSummary';
import { brokenRulesIn } from '@/geology/recordChecks';
import { planeOf } from '@/geology/structures/orientation';
import { CODE_FIELDS } from '@/records/kinds/code';
import { codesOf } from '@/records/kinds/rockCodes';
import { RECORD_SCHEMAS } from '@/records/register';
import { memoryProject } from '@test/support/projects';
import { PROJECT_SIZES, DEMO_PROJECT, demoRecords } from './demoProject';

const fieldsOfKind = (records, kind) =>
  records.filter((record) => record.kind === kind).map(({ fields }) => fields);

async function saved(size) {
  const project = await memoryProject(DEMO_PROJECT);
  await project.saveAll(demoRecords(size, randomUUID));
  return project;
}

const summaries = (project) =>
  project.all('hole').map((hole) => summariseHole(project.childrenOf('run', hole.id), hole));

test('the large project has the stated numbers of records, and 30 built-in lithologies', () => {
  const records = demoRecords(PROJECT_SIZES.large, randomUUID);
  const counts = ['point', 'hole', 'run', 'structure', 'sample'].map(
    (kind) => fieldsOfKind(records, kind).length,
  );
  expect(counts).toEqual([10_000, 500, 50_000, 20_000, 50_000]);
  expect(fieldsOfKind(records, 'hole').at(-1).totalDepthM).toBe(2_000);
  expect(fieldsOfKind(records, 'track').map(({ vertices }) => vertices.count)).toEqual(
    Array(100).fill(9_000),
  );
  for (const kind of ['surveyStation', 'domain'])
    expect(new Set(fieldsOfKind(records, kind).map(({ holeId }) => holeId)).size).toBe(500);

  const points = fieldsOfKind(records, 'point');
  expect(new Set(points.map(({ name }) => name)).size).toBe(10_000);
  expect(new Set(points.map(({ lithology }) => lithology)).size).toBe(30);
  const coded = [...points, ...fieldsOfKind(records, 'domain'), ...fieldsOfKind(records, 'structure')];
  for (const field of CODE_FIELDS) {
    const used = [...new Set(coded.flatMap((record) => codesOf(record, field)))];
    expect(used.length).toBeGreaterThan(2);
    expect(BUILT_IN_CODES[field].map(({ code }) => code)).toEqual(expect.arrayContaining(used));
  }
});

test('a seed gives the same project again, and another seed does not', () => {
  const make = (seed) => {
    let count = 0;
    return demoRecords(PROJECT_SIZES.demo, () => `id-${count++}`, seed);
  };
  expect(make(7)).toEqual(make(7));
  expect(make(7)).not.toEqual(make(8));
});

test('every record is one that a form would accept', async () => {
  const project = await saved(PROJECT_SIZES.usual);
  expect(
    project.allHeads().filter((record) => !RECORD_SCHEMAS[record.kind].safeParse(record).success),
  ).toEqual([]);
  expect(project.all('hole').flatMap((hole) => brokenRulesIn(hole, project, 'm'))).toEqual([]);
  for (const structure of project.all('structure')) {
    const hole = project.get('hole', structure.holeId);
    expect(planeOf(structure, hole && surveyed(hole, project))).not.toBeNull();
    if (hole) expect(structure.depthM).toBeLessThan(hole.totalDepthM);
    else expect(project.get('point', structure.pointId)).toBeDefined();
  }
});

test('veins on the core of curved holes give the same set as veins on outcrop, near 110/40', async () => {
  const project = await saved(PROJECT_SIZES.usual);
  const veins = project.all('structure').filter(({ type }) => type === 'vein');
  expect(veins.filter(({ alphaDeg }) => alphaDeg !== null).length).toBeGreaterThan(100);
  for (const vein of veins) {
    const { dipDirDeg, dipDeg } = planeOf(
      vein,
      vein.holeId && surveyed(project.get('hole', vein.holeId), project),
    );
    expect(Math.abs(dipDirDeg - 110)).toBeLessThan(20);
    expect(Math.abs(dipDeg - 40)).toBeLessThan(13);
  }
});

test('the sample is marked as synthetic, lies near its centre, and shows every state of logging', async () => {
  const project = await saved(PROJECT_SIZES.demo);
  expect(project.settings.synthetic).toBe(true);
  for (const place of [...project.all('point'), ...project.all('hole')]) {
    const { easting, northing } = toGrid(place, project.settings);
    expect(Math.hypot(easting - 353_549, northing - 6_597_104)).toBeLessThan(1000);
  }
  const deepest = project.all('hole').find(({ name }) => name === 'DDH-003');
  expect(turnDeg(deepest, pathOf(deepest, project).at(deepest.totalDepthM))).toBeGreaterThan(8);
  const states = new Set(summaries(project).map(({ state }) => state));
  expect(states).toEqual(new Set(['complete', 'hasGaps', 'partlyLogged', 'noRuns']));
});
