import {
  addHole,
  addRun,
  button,
  card,
  createProject,
  expect,
  field,
  openFromMenu,
  openTab,
  restart,
  test,
  typeInto,
  typePosition,
} from './support';

async function useUnit(page, name) {
  await button(page, 'Back').click();
  await openFromMenu(page, 'Settings');
  await page.getByRole('radio', { name }).click();
  await button(page, 'Back').click();
  await card(page, /^DDH-1/).click();
}

test('feet work through the run form, and rewrite nothing untouched', async ({ page }) => {
  await createProject(page);
  await addHole(page);
  await addRun(page, '10', '13', '2.7');
  await useUnit(page, 'Feet');
  await addRun(page, '100', '110', '9', '8', '6');
  await expect(card(page, /100.*110.*90.*80.*60/)).toBeVisible();
  await card(page, /32\.81.*42\.65/).click();
  await typeInto(page, { Solid: '5' });
  await button(page, 'Save').click();
  await expect(button(page, 'Save')).toBeHidden();
  await useUnit(page, 'Metres');
  await card(page, /10\.00.*13\.00/).click();
  // 8.86 ft written back would be 2.701.
  await expect(field(page, 'Recovered')).toHaveValue('2.70');
});

test('settings are kept, and can be taken back', async ({ page }) => {
  await createProject(page);
  await openFromMenu(page, 'Settings');
  for (const [name, fields] of [
    ['Pulkovo parameters', { 'Shift X': '25' }],
    ['GPS threshold', { Initials: 'a.b.', 'GPS threshold': '5' }],
    ['Mapbox token', { 'Mapbox token': 'pk.test.abcd' }],
  ] as const) {
    await card(page, name).click();
    await typeInto(page, fields);
    await button(page, 'Save').click();
    await expect(button(page, 'Save')).toBeHidden();
  }
  await card(page, 'Code lists').click();
  await button(page, 'New code').click();
  await typeInto(page, { Code: 'grt' });
  await button(page, 'Save').click();
  await expect(page.getByText('GRT is in the list already')).toBeVisible();
  await typeInto(page, { Code: 'ZQP', Meaning: 'Porphyry' });
  await button(page, 'Save').click();
  await expect(card(page, 'ZQP Porphyry')).toBeVisible();
  await restart(page);
  await openFromMenu(page, 'Settings');
  for (const text of ['Custom', '1 custom code', '5 m', 'Ends in abcd', /^AB, /])
    await expect(page.getByText(text, { exact: true })).toBeVisible();

  await card(page, 'Pulkovo parameters').click();
  await button(page, 'Reset to EPSG:5044').click();
  await button(page, 'Save').click();
  await expect(card(page, 'Pulkovo parameters')).toContainText('Standard');
  await card(page, 'Mapbox token').click();
  await button(page, 'Remove token').click();
  await button(page, 'Remove').click();
  await expect(card(page, 'Mapbox token')).not.toContainText('abcd');
  await card(page, 'Code lists').click();
  await card(page, 'ZQP Porphyry').click();
  await typeInto(page, { Meaning: 'Quartz porphyry' });
  await button(page, 'Save').click();
  await card(page, 'ZQP Quartz porphyry').click();
  await button(page, 'Delete code').click();
  await expect(card(page, 'GRT Granite')).toBeVisible();
  await expect(card(page, /^ZQP/)).toBeHidden();
});

test('with no sensors the compass offers typing', async ({ page }) => {
  await createProject(page);
  await button(page, 'New point').click();
  await typePosition(page);
  await openTab(page, 'Structures');
  await button(page, 'Compass').click();
  await expect(page.getByText('no compass sensors')).toBeVisible();
  await expect(button(page, 'Accept')).toBeDisabled();
  await button(page, 'Type the angles').click();
  await expect(page.getByRole('heading', { name: 'New structure' })).toBeVisible();
});
