import type { Page } from '@playwright/test';

import { hasReference, NO_REFERENCE, referencePath } from '../test/support/reference';
import {
  addRun,
  button,
  createProject,
  expect,
  openFromMenu,
  openTab,
  restart,
  sharedFile,
  test,
} from './support';
import { confirmImport, officeTable, preview } from './support/tables';

const csv = (name: string, text: string) => ({ name, mimeType: 'text/csv', buffer: Buffer.from(text) });

const exported = (page: Page, table: string) =>
  sharedFile(page, () => button(page, new RegExp(`Export ${table}`)).click());

async function exportAll(page: Page) {
  const files = [];
  for (const table of ['points', 'drillholes', 'runs', 'structures']) files.push(await exported(page, table));
  return files;
}

async function openHole(page: Page, name: string) {
  await openTab(page, 'Drillholes');
  await page.getByRole('searchbox', { name: /Search/ }).fill(name);
  await page.getByRole('button').getByText(name, { exact: true }).click();
}

test('the preview says what an import will do, and changes nothing until it is confirmed', async ({
  page,
}) => {
  const collars = csv(
    'collars.csv',
    'Planned holes\nBHID;Latitude;Longitude;Dip;Rig\nUG1;-30,75;121,47;20;A',
  );
  const runs = csv('runs.csv', 'hole_id,from_m,to_m,rqd\nUG1,0,3,60\nUG1,6,3,60\nUG9,0,3,60');
  await createProject(page);
  await openFromMenu(page, 'Tables');
  await preview(page, [runs]);
  await expect(button(page, 'Import')).toBeDisabled();
  await button(page, 'Cancel').click();

  await preview(page, [runs, collars, csv('photo.jpg', '\0')]);
  await expect(page.getByText('1 new, 2 refused')).toBeVisible();
  await expect(page.getByText('Line 3: To (3) must be deeper than From (6).')).toBeVisible();
  await expect(page.getByText('Columns not used: Rig.')).toBeVisible();
  await expect(page.getByText(/not UTF-8/)).toBeVisible();
  await button(page, 'Remove photo.jpg').click();
  await expect(page.getByRole('radio', { name: 'Down' })).toBeChecked();
  await page.getByRole('radio', { name: 'Up' }).click();
  await expect(page.getByRole('radio', { name: 'Up' })).toBeChecked();
  await confirmImport(page, '2 rows');

  await restart(page);
  await openFromMenu(page, 'Tables');
  const survey = await exported(page, 'survey');
  expect(survey.name).toBe('Test-survey.csv');
  expect(survey.buffer.toString()).toContain('\r\nUG1,0.000,,20.0,');
  await preview(page, [collars]);
  await expect(page.getByText('UG1: dip is -20.0 here and 20.0 in the project.')).toBeVisible();
  await expect(button(page, 'Import')).toBeDisabled();
});

async function searchAndPick(page: Page, field: string | RegExp, option: string) {
  await page.getByRole('combobox', { name: field }).click();
  await chooseOption(page, option);
}

async function chooseOption(page: Page, option: string) {
  const sheet = page.getByRole('dialog');
  await expect(sheet.getByRole('radio').first()).toBeVisible();
  if (await sheet.getByRole('searchbox').isVisible()) await sheet.getByRole('searchbox').fill(option);
  await sheet.getByRole('radio', { name: option, exact: true }).click();
}

const column = (page: Page, heading: string) =>
  page.getByRole('group', { name: `Column ${heading}`, exact: true });

test('a file that can be read in two ways imports nothing until the user has answered', async ({ page }) => {
  await createProject(page);
  await openFromMenu(page, 'Tables');
  await preview(page, [officeTable('one-dip-positive')]);
  await expect(button(page, 'Import')).toBeDisabled();
  await page
    .getByRole('radiogroup', { name: /QX-03 would point up/ })
    .getByRole('radio', { name: 'Down' })
    .click();
  await expect(column(page, 'Dip')).toContainText('-60 · -60 · -90');
  await confirmImport(page, '3 rows');

  for (const [file, answer, heading, values] of [
    ['recovery-as-fractions', 'Fractions of 1', 'Recovery %', '97 · 100 · 100'],
    ['pieces-as-count', 'Something else: leave it out', 'RQD %', '92 · 88 · 75'],
    ['rqd-as-lengths', 'Lengths, in the unit of the depths', 'RQD', 'Length of pieces'],
  ]) {
    await preview(page, [officeTable(file)]);
    await expect(page.getByText('Answer 1 question first')).toBeVisible();
    await expect(button(page, 'Import')).toBeDisabled();
    await searchAndPick(page, /What are these/, answer);
    await expect(column(page, heading)).toContainText(values);
    if (file !== 'rqd-as-lengths') await button(page, 'Cancel').click();
  }
  await confirmImport(page, '4 rows');
  expect((await exported(page, 'runs')).buffer.toString()).toContain(
    'QX-01,0.000,3.000,2.900,,2.400,96.7,,80.0',
  );
});

test('the reading can be corrected, and is remembered for that header', async ({ page }) => {
  const collars = (name: string) =>
    csv('plan.csv', `Name,X,Y,Target,Azimuth (mag)\n${name},353548.897,6597103.888,100,5`);
  await createProject(page);
  await openFromMenu(page, 'Tables');
  await preview(page, [collars('A1')]);
  await searchAndPick(page, 'Zone', '51');
  await page.getByRole('radio', { name: 'South' }).click();
  await expect(page.getByText('This file: at 30.750° S, 121.470° E')).toBeVisible();
  await searchAndPick(page, 'Kind of table', 'Drillholes');
  await page.getByRole('combobox', { name: /declination/ }).click();
  await page.getByRole('searchbox').fill('10');
  await button(page, 'Use 10° west').click();
  await button(page, 'Target → Not used').click();
  await chooseOption(page, 'Total depth');
  await button(page, 'Unit of Target: m').click();
  await chooseOption(page, 'ft');
  await expect(column(page, 'Target')).toContainText('30.48');
  await confirmImport(page, '1 row');
  expect((await exported(page, 'drillholes')).buffer.toString()).toContain(',51,S,,,manual,355.0,,30.480,');

  await restart(page);
  await openFromMenu(page, 'Tables');
  await preview(page, [collars('A2')]);
  await expect(button(page, 'Unit of Target: ft to m')).toBeVisible();
  await expect(page.getByText('Answer 2 questions first')).toBeVisible();
  await button(page, 'Read it afresh').click();
  await expect(button(page, 'Target → Not used')).toBeVisible();
});

test('it runs on real logs', async ({ page, openAnotherDevice }) => {
  test.skip(!hasReference, NO_REFERENCE);
  const cored = ['woolwich', 'm621', 'kelvinside'].flatMap((site) => [`${site}-runs`, `${site}-holes`]);
  const logs = [...cored, 'hamersley-structures', 'hamersley-points', 'gswa-collars'];
  await createProject(page);
  await openFromMenu(page, 'Tables');
  await preview(
    page,
    logs.map((name) => referencePath(`logs/${name}.csv`)),
  );
  await expect(page.getByText(/refused|different/i)).toHaveCount(0);
  await confirmImport(page, `${31 + 337 + 59 + 59 + 50} rows`);
  await button(page, 'Back').click();

  await openFromMenu(page, 'Stereonet');
  await expect(page.getByLabel('Schmidt net, 59 poles')).toBeVisible();
  await button(page, 'Back').click();

  for (const [hole, run] of [
    ['BH110', /^Run 19.80–21.30 m.*SCR over TCR/],
    ['BH07', /^Run 19.40–22.20 m.*Overlaps 18.50–20.10 m/],
    ['RC7', /^Run 17.10–20.10 m.*SCR over TCR/],
  ] as const) {
    if (hole !== 'BH110') await button(page, 'Back').click();
    await openHole(page, hole);
    await expect(button(page, run)).toBeVisible();
  }
  await expect(button(page, /Summary.*RQD 36\.4/)).toBeVisible();

  await addRun(page, '1', '4', '2.7', '2.4', '1.8');
  await button(page, 'Back').click();
  await openFromMenu(page, 'Tables');
  const files = await exportAll(page);
  const tables = files.map(({ buffer }) => buffer.toString());
  expect(tables.map((table) => table.trim().split('\r\n').length - 1)).toEqual([59, 81, 338, 59]);
  expect(tables[2]).toContain('\nRC7,1.000,4.000,2.700,2.400,1.800,90.0,80.0,60.0,');

  const other = await openAnotherDevice();
  await createProject(other);
  await openFromMenu(other, 'Tables');
  await preview(other, files);
  await confirmImport(other, `${59 + 81 + 338 + 59} rows`);
  expect((await exportAll(other)).map(({ buffer }) => buffer.toString())).toEqual(tables);
});
