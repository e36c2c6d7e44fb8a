// One day in the field and the core shed, then the evening's merge and hand-over, with no network.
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

const STATIONS = Array.from({ length: 10 }, (_, index) => ({
  name: `P-${String(index + 1).padStart(3, '0')}`,
  fix: { latitude: -30.75 + index * 0.001, longitude: 121.47, accuracy: 3 + index / 2 },
  dipDirDeg: 100 + index,
}));
const RUN_COUNT = 20;

async function logStation(page, { name, fix, dipDirDeg }) {
  await page.context().setGeolocation(fix);
  await button(page, 'New point').click();
  await expect(page.getByText(`GPS fix ±${fix.accuracy.toFixed(1)} m`)).toBeVisible();
  await openTab(page, 'Structures');
  await button(page, 'Add structure').click();
  await typeInto(page, { 'Dip direction': String(dipDirDeg), Dip: '40' });
  await button(page, 'Save').click();
  await expect(button(page, 'Save & next')).toBeHidden();
  await button(page, 'Save').click();
  await page.getByLabel('Search points').fill(name);
  await expect(row(page, name)).toContainText('1 structure');
}

/** Types each record of a series, and waits for the form to move on. */
async function logSeries(page, opener, records, clearedField) {
  await button(page, opener).click();
  for (const fields of records) {
    await typeInto(page, fields);
    await button(page, 'Save & next').click();
    await expect(field(page, clearedField)).toHaveValue('');
  }
  await button(page, 'Done').click();
}

async function logHole(page) {
  await openTab(page, 'Drillholes');
  await button(page, 'New drillhole').click();
  await expect(page.getByText(/^GPS fix/)).toBeVisible();
  await openTab(page, 'Drilling');
  await typeInto(page, { Azimuth: '90', Dip: '60', 'Total depth': '60' });
  await button(page, 'Save').click();

  const lengths = { Recovered: '2,7', Solid: '2.4', 'Pieces ≥10 cm': '1.8' };
  const runs = [{ From: '0', To: '3', ...lengths }, ...Array(RUN_COUNT - 1).fill(lengths)];
  await logSeries(page, 'New run', runs, 'Recovered');
  await openTab(page, 'Structures');
  const joints = ['0', '90', '270'].map((Beta, index) => ({ Depth: `${10 + index}`, Alpha: '45', Beta }));
  await logSeries(page, 'Add structure', joints, 'Alpha');
  await openTab(page, 'Samples');
  await logSeries(page, 'New sample', [{ From: '10', To: '11', Weight: '2.5' }, { Weight: '2.6' }], 'Weight');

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
  await createProject(page);
  await cutNetwork(page);
  const asked = [];
  context.on('requestfailed', (request) => request.url().startsWith('http') && asked.push(request.url()));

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
  const columns = (table, ...names) =>
    Papa.parse(strFromU8(tables[`${table}.csv`]), { header: true, skipEmptyLines: true }).data.map((line) =>
      names.map((name) => Number(line[name])),
    );

  expect(columns('points', 'lat', 'accuracy_m')).toEqual(
    STATIONS.map(({ fix }) => [expect.closeTo(fix.latitude, 8), fix.accuracy]),
  );
  expect(columns('runs', 'from_m', 'to_m', 'tcr', 'scr', 'rqd')).toEqual(
    Array.from({ length: RUN_COUNT }, (_, index) => [index * 3, index * 3 + 3, 90, 80, 60]),
  );
  expect(columns('structures', 'dip_dir', 'dip').sort()).toEqual(
    [...STATIONS.map(({ dipDirDeg }) => [dipDirDeg, 40]), [270, 75], [333.4, 52.2], [206.6, 52.2]].sort(),
  );
  expect(columns('samples', 'from_m', 'to_m', 'weight_kg')).toEqual([
    [10, 11, 2.5],
    [11, 12, 2.6],
  ]);
  expect(Object.keys(unzipSync(archive.buffer)).filter((name) => name.endsWith('.jpg'))).toHaveLength(1);
});
