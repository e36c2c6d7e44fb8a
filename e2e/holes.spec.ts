import {
  addHole,
  addRun,
  button,
  createProject,
  cutNetwork,
  expect,
  openTab,
  restart,
  test,
  typeInto,
} from './support';

test.beforeEach(({ page }) => createProject(page));

test('a collar keeps its dip as down or up, and shows where the toe is', async ({ page }) => {
  await addHole(page, 'DDH-1', { Azimuth: '090', Dip: '60', 'Total depth': '100' });
  await button(page, 'Edit collar').click();
  await openTab(page, 'Drilling');
  await expect(page.getByText('50.0 m east, 86.6 m lower')).toBeVisible();
  await page.getByRole('radio', { name: 'Up' }).click();
  await expect(page.getByText('50.0 m east, 86.6 m higher')).toBeVisible();
  await button(page, 'Save').click();
  await button(page, 'New run').click({ trial: true });
  await button(page, 'Back').click();
  await expect(page.getByRole('button', { name: /DDH-1.*090° · 60° up · 100.00 m/ })).toBeVisible();
});

test('holes are searched by ID, and deleting one returns to the list', async ({ page }) => {
  for (const name of ['DDH-1', 'RC-2']) {
    await addHole(page, name);
    await button(page, 'Back').click();
  }
  await page.getByLabel('Search drillholes').fill('rc');
  await expect(page.getByText('1 of 2 drillholes')).toBeVisible();
  await page.getByRole('button', { name: /^RC-2/ }).click();
  await button(page, 'Edit collar').click();
  await button(page, 'Delete drillhole').click();
  await expect(page.getByText('0 of 1 drillhole')).toBeVisible();
});

test('with no network, a point, a hole, a run and a structure are all there after a restart', async ({
  page,
}) => {
  await cutNetwork(page);
  await openTab(page, 'Points');
  await button(page, 'New point').click();
  await page.getByRole('radio', { name: 'WGS 84' }).click();
  await typeInto(page, { 'Point ID': 'OUTCROP-1', Latitude: '-30.7', Longitude: '121.53' });
  await button(page, 'Save').click();
  await addHole(page, 'DDH-1', { Azimuth: '090', Dip: '60' });
  await addRun(page, '10', '13', '2.7', '2.4', '1.8');
  await openTab(page, 'Structures');
  await button(page, 'Add structure').click();
  await typeInto(page, { Depth: '11.5', Alpha: '45', Beta: '0' });
  await button(page, 'Save').click();
  await expect(button(page, 'Show on stereonet')).toBeVisible();

  await restart(page);
  await openTab(page, 'Points');
  await expect(page.getByRole('button', { name: /^OUTCROP-1/ })).toBeVisible();
  await openTab(page, 'Drillholes');
  await page.getByRole('button', { name: /^DDH-1/ }).click();
  await expect(button(page, 'Run 10.00–13.00 m, TCR 90, SCR 80, RQD 60 fair')).toBeVisible();
  await openTab(page, 'Structures');
  await expect(page.getByRole('button', { name: /11.50 m/ })).toContainText('270/75');
});
