import { blankDomain } from '@/geology/intervals/domains/domainForm';
import { blankSample } from '@/geology/samples/sampleSeries';
import { blankStructure } from '@/geology/structures/structureForm';
import { holeFields, pointFields, runFields } from '@test/support/fields';
import { memoryProject } from '@test/support/projects';

import { sheetPlan } from './holeLog/stripSheets';
import { holeLogPage } from './holeLogPage';
import { pointListPage } from './pointListPage';

const AWKWARD = '<u>&"';
const ESCAPED = '&#60;u&#62;&#38;&#34;';
const CODED = { roughness: 'PR', infill: 'CAL', widthMm: 3, trendDeg: 10, plungeDeg: 20 };

const plain = (html) =>
  html
    .replace(/<[^>]*>/g, '')
    .replaceAll('\u00a0', ' ')
    .trim();

/** A table's rows, by heading. */
function tableOf(page, title) {
  const [head, ...rows] = page
    .split('<h2>')
    .find((part) => part.startsWith(`${title}<`))
    .split('<tr>')
    .slice(1)
    .map((line) => [...line.matchAll(/<t[dh]>(.*?)<\/t[dh]>/gs)].map(([, cell]) => plain(cell)));
  return rows.map((cells) => Object.fromEntries(cells.map((cell, place) => [head[place], cell])));
}

let project, hole;
beforeEach(async () => {
  project = await memoryProject();
  const site = { holeId: 'h', pointId: null };
  hole = await project.save(
    'hole',
    'h',
    holeFields({ name: AWKWARD, lat: -30.75, lon: 121.47, azimuthDeg: 90, dipDeg: -60, totalDepthM: 300 }),
  );
  await project.save(
    'run',
    'r',
    runFields('h', 10, 13, { recoveredM: 2.7, solidM: 2.4, piecesM: 1.8, fractureCount: 7 }),
  );
  await project.save('domain', 'd', {
    ...blankDomain('h', 10, 13),
    lithology: 'BAS',
    extraLithology: [AWKWARD],
    alteration: 'SER',
    extraAlteration: ['CAR'],
    mineralization: 'PY',
    strength: 'R4',
    fractures0To30: 0,
    fractures60To90: 5,
    description: AWKWARD,
  });
  const joint = blankStructure(site, 'joint');
  await project.save('structure', 'a', { ...joint, depthM: 11, alphaDeg: 30, notes: AWKWARD });
  await project.save('structure', 'b', {
    ...joint,
    ...CODED,
    depthM: 225,
    alphaDeg: 45,
    betaDeg: 90,
    confidence: 'low',
  });
  await project.save('sample', 's', {
    ...blankSample(AWKWARD, site, project),
    fromM: 10,
    toM: 11,
    weightKg: 2.5,
    bagNumber: '7',
    lab: 'Lab 1',
    dispatchedOn: '2026-03-04',
    status: 'dispatched',
  });
});

test('the tables give every field, with text as text', () => {
  const page = holeLogPage(project, hole, 'm');
  expect(page).not.toContain('<u>');
  const depths = { 'From (m)': '10.00', 'To (m)': '13.00' };
  expect(tableOf(page, 'Runs')).toMatchObject([
    {
      ...depths,
      'TCR %': '90.0',
      'SCR %': '80.0',
      'RQD %': '60.0',
      Class: 'Fair',
      Fractures: '7',
      'Per m': '2.3',
    },
  ]);
  expect(tableOf(page, 'Domains')).toEqual([
    {
      ...depths,
      Lithology: `BAS, ${ESCAPED}`,
      Alteration: 'SER, CAR',
      Minerals: 'PY',
      Grades: 'R4',
      'RQD %': '60.0',
      Fractures: '0/–/5',
      Remarks: ESCAPED,
    },
  ]);
  expect(tableOf(page, 'Structures')[1]).toMatchObject({
    'Rough.': 'PR',
    Infill: 'CAL',
    'Width (mm)': '3',
    'Conf.': 'Low',
  });
  expect(tableOf(page, 'Structures')[1]['Trend/ plunge']).toBe('010/20');
  expect(tableOf(page, 'Samples')).toMatchObject([
    {
      Sample: ESCAPED,
      Type: 'Half core',
      'Weight (kg)': '2.5',
      Bag: '7',
      Lab: 'Lab 1',
      Dispatched: '2026-03-04',
    },
  ]);
  for (const meaning of ['BAS Basalt', 'CAR Carbonate', 'PR Planar, rough', 'R4 Strong'])
    expect(page).toContain(meaning);
});

test('a plane says when it rests on the collar alone or is missing, and follows a survey', async () => {
  const [alphaOnly, straight] = tableOf(holeLogPage(project, hole, 'm'), 'Structures');
  expect(alphaOnly.Remarks).toContain('Unoriented');
  expect(straight['Dip dir./ dip']).toBe('333.4/52.2');
  expect(straight.Remarks).toContain('collar direction alone');
  expect(holeLogPage(project, hole, 'm')).not.toContain('minimum curvature');
  const [, byStrike] = tableOf(holeLogPage(project, hole, 'm', 'strike'), 'Structures');
  expect(byStrike['Strike (RHR)/ dip']).toBe('243.4/52.2 NW');

  await project.save('surveyStation', 's1', { holeId: 'h', depthM: 150, azimuthDeg: 96, dipDeg: -54 });
  await project.save('surveyStation', 's2', { holeId: 'h', depthM: 300, azimuthDeg: 102, dipDeg: -48 });
  const page = holeLogPage(project, hole, 'm');
  expect(page).not.toContain('direction alone');
  expect(page).toContain('minimum curvature');
  expect(tableOf(page, 'Structures')[1]['Dip dir./ dip']).toBe('337/56.6');
  const toe = tableOf(page, 'Survey')[1];
  expect(['East (m)', 'North (m)', 'Up (m)'].map((heading) => Number(toe[heading]).toFixed(1))).toEqual([
    '174.5',
    '-19.7',
    '-242.3',
  ]);
});

test('each sheet has the title block and the legend, and is drawn at the scale that it states', () => {
  const sheets = holeLogPage(project, hole, 'm').match(/<section.*?<\/section>/gs);
  expect(sheets).toHaveLength(6);
  const logger = project.all('device')[0].name;
  for (const words of [
    'Scale 1:250',
    'Sheet 6 of 6',
    'E 353548.90, N 6597103.89',
    'UTM',
    logger,
    'Dates',
    'Fair 50–75',
  ])
    expect(plain(sheets[5])).toContain(words);
  const yOf = (depth) => Number(new RegExp(`y="([\\d.]+)"[^>]*>${depth}<`).exec(sheets[5])[1]);
  // 516 points span the 182 mm between the margins, and 25 m at 1:250 is 100 mm.
  expect(((yOf(280) - yOf(255)) * 182) / 516).toBeCloseTo(100, 1);
});

test('in feet, the whole log is in feet', () => {
  const page = holeLogPage(project, hole, 'ft');
  expect(tableOf(page, 'Runs')).toMatchObject([{ 'From (ft)': '32.81', 'Per ft': '0.71' }]);
  expect(page).toContain('Scale 1:240');
  expect(page).not.toContain('in metres');
});

test.each([
  [8, 'm', 50, 1],
  [28.7, 'm', 100, 2],
  [400, 'm', 250, 8],
  [2000, 'm', 500, 20],
  [38100, 'm', 16000, 12],
  [48.768, 'ft', 120, 2],
] as const)('a hole of %d m, in %s, prints at 1:%d on %d sheets', (endM, unit, scale, sheets) => {
  expect(sheetPlan(endM, unit)).toMatchObject({ scale, sheets });
});

test('the list of points has every code, and a structure’s line and surface', async () => {
  await project.save(
    'point',
    'p',
    pointFields({ lithology: 'GRT', extraLithology: ['PEG'], alteration: 'SER', extraAlteration: ['CAR'] }),
  );
  await project.save('structure', 'c', {
    ...blankStructure({ pointId: 'p', holeId: null }, 'joint'),
    ...CODED,
    dipDirDeg: 20,
    dipDeg: 21,
  });
  const [point] = tableOf(await pointListPage(project, () => true), '1 point');
  expect(point['Geology and structures']).toBe(
    'Granite + Pegmatite · SER+CAR\nJoint 020/21, line 010/20 · PR · CAL · 3 mm',
  );
  expect(await pointListPage(project, () => true, 'strike')).toMatch(/Joint 290\/21 N, .*right-hand rule/s);
});
