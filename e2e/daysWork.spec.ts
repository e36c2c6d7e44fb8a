// The office's tables, a day in the field and the core shed, then the evening's merge and hand-over, with no network.
import { strFromU8, unzipSync } from 'fflate';
import Papa from 'papaparse';

import {
  button,
  chooseFile,
  createProject,
  cutNetwork,
  expect,
  exportedArchive,
  field,
  openFromMenu,
  openTab,
  restart,
  row,
  sharedFile,
  test,
  typeInto,
} from './support';
import { confirmImport, officeTable, preview } from './support/tables';

const STATIONS = Array.from({ length: 10 }, (_, index) => ({
  name: `P-${String(index + 1).padStart(3, '0')}`,
  fix: { latitude: -30.75 + index * 0.001, longitude: 121.47, accuracy: 3 + index / 2 },
  dipDirDeg: 100 + index,
}));
const RUN_COUNT = 20;
const CORED_FROM_M = 167;

async function logStation(page, { name, fix, dipDirDeg }) {
  await page.context().setGeolocation(fix);
  await button(page, 'New point').click();
  await expect(page.getByText(`GPS fix ±${fix.accuracy.toFixed(1)} m`)).toBeVisible();
  await button(page, 'Add structure').click();
  await typeInto(page, { 'Dip direction': String(dipDirDeg), Dip: '40' });
  await button(page, 'Save').click();
  await expect(button(page, 'Save & next')).toBeHidden();
  await button(page, 'Save').click();
  await page.getByLabel('Search points').fill(name);
  await expect(row(page, name)).toContainText('1 structure');
}

/** One planned hole, QX-01, with its survey and its lithology. */
async function importOfficeTables(page) {
  await openFromMenu(page, 'Tables');
  await preview(page, ['survey-collars', 'survey', 'lithology'].map(officeTable));
  await confirmImport(page, '6 rows');
  await button(page, 'Back').click();
}

/** Types each record of a series, and waits for the form to move on. */
async function logSeries(page, opener, records, clearedField) {
  await button(page, opener).click();
  for (const fields of records) {
    await typeInto(page, fields);
    await button(page, 'Save & next').click();
    await expect(field(page, clearedField)).toHaveValue('');
  }
}

/** The last run, from 224 to 227 m, holds two joints that cross. */
async function logRuns(page) {
  const lengths = { Recovered: '2,7', Solid: '2.4', 'Pieces ≥10 cm': '1.8' };
  const first = { From: `${CORED_FROM_M}`, To: `${CORED_FROM_M + 3}`, ...lengths };
  await logSeries(page, 'New run', [first, ...Array(RUN_COUNT - 2).fill(lengths)], 'Recovered');
  await typeInto(page, { ...lengths, 'Natural fractures': '6' });
  await button(page, 'Add structure').click();
  for (const Beta of ['0', '90']) {
    await typeInto(page, { Depth: '225', Alpha: '45', Beta });
    for (const name of [/^PR/, /^CLY/]) await page.getByRole('checkbox', { name }).click();
    await button(page, 'Save structure').click();
    await expect(field(page, 'Alpha')).toHaveValue('');
  }
  await button(page, 'Save & next').click();
  await button(page, 'Done').click();
}

async function logHole(page) {
  await openTab(page, 'Drillholes');
  await row(page, 'QX-01').click();
  await logRuns(page);
  await openTab(page, 'Samples');
  await logSeries(
    page,
    'New sample',
    [{ From: '200', To: '201', Weight: '2.5' }, { Weight: '2.6' }],
    'Weight',
  );
  await button(page, 'Done').click();

  await openTab(page, 'Core boxes');
  await button(page, 'New core box').click();
  await typeInto(page, { From: '0', To: '4' });
  await button(page, 'Add photo').click();
  await expect(page.locator('video')).toHaveJSProperty('readyState', 4);
  await button(page, 'Take photo').click();
  await expect(button(page, 'Turn ticks')).toBeVisible();
  await button(page, 'Save').click();
  await expect(page.getByRole('button', { name: /^Photo, / })).toHaveCount(1);
  await expect(button(page, 'Turn ticks')).toBeHidden();
  await button(page, 'Save').click();
  await expect(button(page, 'New core box')).toBeVisible();
  await button(page, 'Back').click();
}

test.use({ permissions: ['geolocation', 'camera'] });

test('a day’s logging asks no server for anything, and reaches the lead whole', async ({
  page,
  context,
  openAnotherDevice,
}) => {
  test.slow();
  await createProject(page, { zone: 51, hemisphere: 'South' });
  await cutNetwork(page);
  const asked = [];
  context.on('requestfailed', (request) => request.url().startsWith('http') && asked.push(request.url()));

  await importOfficeTables(page);
  for (const station of STATIONS) await logStation(page, station);
  await logHole(page);
  await openFromMenu(page, 'Export/Merge');
  const archive = await exportedArchive(page);
  expect(asked).toEqual([]);
  await restart(page);
  await expect(page.getByText('10 points')).toBeVisible();

  const lead = await openAnotherDevice();
  await chooseFile(lead, () => button(lead, 'Import archive').click(), archive);
  await button(lead, 'Import').click();
  await openFromMenu(lead, 'Export/Merge');
  const tables = unzipSync((await sharedFile(lead, () => lead.getByText('All tables (CSV)').click())).buffer);
  const rows = (table) =>
    Papa.parse(strFromU8(tables[`${table}.csv`]), { header: true, skipEmptyLines: true }).data;
  const columns = (table, ...names) => rows(table).map((line) => names.map((name) => Number(line[name])));

  expect(columns('points', 'lat', 'accuracy_m')).toEqual(
    STATIONS.map(({ fix }) => [expect.closeTo(fix.latitude, 8), fix.accuracy]),
  );
  expect(columns('survey', 'east_m', 'north_m', 'up_m').at(-1)).toEqual(
    [174.5, -19.7, -242.3].map((offsetM) => expect.closeTo(offsetM, 1)),
  );
  expect(rows('domains').map(({ lithology }) => lithology)).toEqual(['SAP', 'BAS']);
  expect(columns('runs', 'to_m', 'tcr', 'scr', 'rqd')).toEqual(
    Array.from({ length: RUN_COUNT }, (_, index) => [CORED_FROM_M + index * 3 + 3, 90, 80, 60]),
  );
  expect(columns('runs', 'fracture_count', 'fractures_per_m').at(-1)).toEqual([6, 2]);
  // At 225 m the hole runs 099.2/-51.0.
  expect(columns('structures', 'dip_dir', 'dip').sort()).toEqual(
    [...STATIONS.map(({ dipDirDeg }) => [dipDirDeg, 40]), [279.2, 84], [337, 56.6]].sort(),
  );
  expect(rows('structures').filter((line) => line.hole_id)).toMatchObject(
    Array(2).fill({ type: 'joint', roughness: 'PR', infill: 'CLY', flags: '' }),
  );
  expect(columns('samples', 'from_m', 'to_m', 'weight_kg')).toEqual([
    [200, 201, 2.5],
    [201, 202, 2.6],
  ]);
  expect(Object.keys(unzipSync(archive.buffer)).filter((name) => name.endsWith('.jpg'))).toHaveLength(1);
});
