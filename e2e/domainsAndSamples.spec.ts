import { inventSample } from '@/demo/samples';

import {
  addHole,
  addRun,
  button,
  card,
  createProject,
  expect,
  field,
  openDemoProject,
  openTab,
  pick,
  restart,
  sharedFile,
  tab,
  test,
  typeInto,
} from './support';
import { openProjectOf, point } from './support/records';

async function expectWholeTabs(page, names) {
  for (const name of names) {
    await expect(tab(page, name)).toBeInViewport({ ratio: 0.99 });
    const cut = await tab(page, name)
      .getByText(name)
      .evaluate((label) => label.scrollWidth > label.clientWidth);
    expect(cut, name).toBe(false);
  }
}

test.describe('in a hole with two runs', () => {
  test.beforeEach(async ({ page }) => {
    await createProject(page);
    await addHole(page, 'DDH-1', { 'Total depth': '20' });
    await addRun(page, '0', '3', '3', '3', '3');
    await addRun(page, '3', '3.5', '0.5', '0', '0');
  });

  test('domains take RQD from the runs or as typed, refuse an overlap and flag a gap', async ({ page }) => {
    await openTab(page, 'Domains');
    await button(page, 'New domain').click();
    await typeInto(page, { To: '3.5', '30 to <60°': '4' });
    await pick(page, 'Strength', 'R4 Strong');
    await expect(page.getByRole('group', { name: 'RQD from runs 85.7' })).toBeVisible();
    await button(page, 'Save & next').click();
    await expect(field(page, 'From')).toHaveValue('3.50');
    await typeInto(page, { From: '3.49', To: '21', 'Typed RQD': '40' });
    await button(page, 'Save').click();
    await expect(page.getByText('Overlaps domain 0.00–3.50 m')).toBeVisible();
    await typeInto(page, { From: '3.7' });
    await button(page, 'Extend the hole to 21.00 m').click();
    await expect(page.getByText("Below the hole's total depth")).toBeHidden();
    await button(page, 'Save').click();
    await expect(card(page, /^0.00–3.50 m/)).toContainText(/RQD 85.7 good.*R4/);
    await expect(card(page, /^3.70–21.00 m/)).toContainText(/RQD 40 poor, typed.*Gap of 0.20 m/);
  });

  test('samples step on, refuse a used ID, come back after a kill and outlive their run', async ({
    page,
  }) => {
    await openTab(page, 'Samples');
    await button(page, 'New sample').click();
    await typeInto(page, {
      'Sample ID': 'A00099',
      From: '1',
      To: '2',
      Lab: 'North',
      'Dispatch date': '20260309',
    });
    await expect(field(page, 'Dispatch date')).toHaveValue('2026-03-09');
    await expect(page.getByRole('radio', { name: 'Dispatched' })).toBeChecked();
    await pick(page, 'Linked run or domain', 'Run 0.00–3.00 m');
    await button(page, 'Save & next').click();
    for (const [name, text] of Object.entries({
      'Sample ID': 'A00100',
      From: '2.00',
      To: '3.00',
      Lab: 'North',
    }))
      await expect(field(page, name)).toHaveValue(text);
    await typeInto(page, { 'Sample ID': 'a00099' });
    await button(page, 'Save').click();
    await expect(page.getByText('There is already a sample A00099')).toBeVisible();
    await typeInto(page, { 'Sample ID': 'A00101' });
    await restart(page);
    await expect(field(page, 'Sample ID')).toHaveValue('A00101');
    await button(page, 'Save').click();

    await card(page, /^Run 0.00–3.00 m/).click();
    await button(page, 'Delete run').click();
    await openTab(page, 'Samples');
    await expect(card(page, /^A00101/)).toContainText(/2.00–3.00 m.*North.*Linked interval was deleted/);
    await button(page, 'Undo').click();
    await expect(card(page, /^A00101/)).not.toContainText('deleted');
  });
});

test('samples are added at a point and from their tab, found by search, and exported', async ({ page }) => {
  await openDemoProject(page);
  await card(page, /^P-003/).click();
  await expectWholeTabs(page, ['Location', 'Geology', 'Structures', 'Samples', 'Media']);
  await openTab(page, 'Samples');
  await button(page, 'Add sample').click();
  await expect(field(page, 'Sample ID')).toHaveValue('S-151');
  await button(page, 'Save').click();
  await expect(card(page, /^S-151/)).toBeVisible();
  await button(page, 'Back').click();

  await openTab(page, 'Samples');
  await button(page, 'New sample').click();
  await button(page, 'Save').click();
  await expect(page.getByText('Choose the hole or point')).toBeVisible();
  await pick(page, 'Hole or point', 'DDH-006');
  await typeInto(page, { From: '10', To: '11' });
  await button(page, 'Save').click();
  await page.getByLabel('Search samples').fill('ddh006');
  await expect(card(page, /^S-\d/)).toHaveText([/S-152.*DDH-006, 10.00–11.00 m.*Half core/]);

  await button(page, 'Menu').click();
  await page.getByText('Tables', { exact: true }).click();
  const { buffer } = await sharedFile(page, () => card(page, 'Export samples').click());
  expect(buffer.toString()).toContain('\nS-151,P-003,,,,rock chip,');
});

test('a list of thousands scrolls to its end, jumps to a new sample, and scrolls back to its start', async ({
  page,
}) => {
  const samples = Array.from({ length: 2500 }, (_, index) => ({
    kind: 'sample',
    id: `sample ${index}`,
    fields: inventSample(index, { pointId: 'P-1' }),
  }));
  await openProjectOf(page, [point('P-1', 0, 0), ...samples]);
  await openTab(page, 'Samples');
  const scrollTo = (name, deltaY) =>
    expect(async () => {
      await page.mouse.move(180, 400);
      await page.mouse.wheel(0, deltaY);
      await expect(card(page, name)).toBeInViewport({ timeout: 500 });
    }).toPass({ intervals: [0] });
  await scrollTo(/^S-2500/, 1e6);

  await button(page, 'New sample').click();
  await pick(page, 'Hole or point', 'P-1');
  await button(page, 'Save').click();
  await expect(card(page, /^S-2501/)).toBeInViewport();
  await scrollTo(/^S-001/, -1e6);
});
