import type { Page } from '@playwright/test';

import {
  addHole,
  button,
  card,
  createProject,
  expect,
  field,
  openTab,
  pick,
  picker,
  radio,
  test,
  typeInto,
  typePosition,
} from './support';
import { countDrawn, drawnPole, stereonet, tapNet } from './support/stereonet';

async function startOnPoint(page: Page): Promise<void> {
  await createProject(page);
  await openTab(page, 'Points');
  await button(page, 'New point').click();
  await typePosition(page);
  await openTab(page, 'Structures');
}

async function startInHole(page: Page): Promise<void> {
  await createProject(page);
  await addHole(page, 'DDH-1', { Azimuth: '90', Dip: '60', 'Total depth': '100' });
  await openTab(page, 'Structures');
}

async function addStructure(page: Page, type: string, fields: Record<string, string>): Promise<void> {
  await button(page, 'Add structure').click();
  await pick(page, 'Type', type);
  await typeInto(page, fields);
  await button(page, 'Save').click();
  await expect(button(page, 'Save & next')).toBeHidden();
}

async function expectPole(page: Page, type: string, trendDeg: number, radius: number): Promise<void> {
  await expect.poll(async () => (await drawnPole(page, type)).radius).toBeCloseTo(radius, 2);
  expect((await drawnPole(page, type)).trendDeg).toBeCloseTo(trendDeg, 0);
}

test('a vein at 120/45 has its pole at 300/45 in both nets', { tag: '@check-05' }, async ({ page }) => {
  await startOnPoint(page);
  await addStructure(page, 'Vein', { 'Dip direction': '120', Dip: '45', Thickness: '2' });
  await expect(card(page, 'Vein 120/45')).toContainText('2 cm');
  // A dip of 45 cannot be told from 90 - dip, so a dip of 30 goes beside it.
  await addStructure(page, 'Joint', { 'Dip direction': '120', Dip: '30' });
  await button(page, 'Show on stereonet').click();

  await expect(stereonet(page)).toHaveAccessibleName('Schmidt net, 2 poles');
  await expectPole(page, 'vein', 300, 0.541);
  await expectPole(page, 'joint', 300, 0.366);

  await radio(page, 'Wulff').click();
  await expect(stereonet(page)).toHaveAccessibleName('Wulff net, 2 poles');
  await expectPole(page, 'vein', 300, 0.414);
  await expectPole(page, 'joint', 300, 0.268);
});

test('a tap opens a pole or a great circle, and asks where there are several', async ({ page }) => {
  await startOnPoint(page);
  await addStructure(page, 'Vein', { 'Dip direction': '120', Dip: '45' });
  await addStructure(page, 'Joint', { 'Dip direction': '0', Dip: '45' });
  await addStructure(page, 'Fault', { 'Dip direction': '2', Dip: '45' });
  await button(page, 'Show on stereonet').click();

  await tapNet(page, -0.469, 0.271);
  await expect(field(page, 'Dip direction')).toHaveValue('120');
  await field(page, 'Dip').fill('30');
  await button(page, 'Save').click();
  await expect(stereonet(page)).toBeVisible();
  await expectPole(page, 'vein', 300, 0.366);

  await tapNet(page, 0, -0.541);
  const chooser = page.getByRole('dialog', { name: '2 structures here' });
  await chooser.getByRole('button', { name: 'Fault 002/45' }).click();
  await expect(field(page, 'Dip direction')).toHaveValue('2');
  await button(page, 'Back').click();

  await page.getByRole('checkbox', { name: 'Fault 1' }).click();
  await radio(page, 'Great circles').click();
  await expect.poll(() => countDrawn(page, 'great-circles')).toBe(2);
  await tapNet(page, 0, 0.541);
  await expect(picker(page, 'Type')).toContainText('Joint');
});

test('alpha and beta give a plane that follows the collar', async ({ page }) => {
  await startInHole(page);
  await button(page, 'Add structure').click();
  await typeInto(page, { Depth: '12,5', Alpha: '45', Beta: '90' });
  await expect(page.getByRole('group', { name: 'Dip direction / dip 333.4/52.2' })).toBeVisible();
  await button(page, 'Save & next').click();
  await expect(field(page, 'Depth')).toHaveValue('');
  await typeInto(page, { Depth: '8', Alpha: '30' });
  await expect(page.getByText('Unoriented: it takes both alpha and beta')).toBeVisible();
  await button(page, 'Save').click();
  const [upper, lower] = [card(page, '8.00 m Joint, unoriented'), card(page, '12.50 m Joint 333.4/52.2')];
  await expect
    .poll(async () => (await lower.boundingBox())!.y - (await upper.boundingBox())!.y)
    .toBeGreaterThan(0);

  await button(page, 'Edit collar').click();
  await openTab(page, 'Drilling');
  await field(page, 'Azimuth').fill('0');
  await button(page, 'Save').click();
  await expect(card(page, 'Joint 243.4/52.2')).toContainText('α 45° · β 90°');

  await button(page, 'Show on stereonet').click();
  await expect(page.getByText('1 plotted · 1 unoriented')).toBeVisible();
  await expectPole(page, 'joint', 63.4, 0.623);
  await pick(page, 'Structures from', 'All points');
  await expect.poll(() => countDrawn(page)).toBe(0);
});

test('bad input is blocked and kept, and Save & next keeps the type and the angles in use', async ({
  page,
}) => {
  await startInHole(page);
  await button(page, 'Add structure').click();
  await pick(page, 'Type', 'Shear zone');
  await radio(page, 'Dip and direction').click();
  await typeInto(page, { Depth: '104', 'Dip direction': '385', Dip: '91' });
  await button(page, 'Save & next').click();
  await expect(page.getByText('Dip must be 0 to 90')).toBeVisible();
  await expect(page.getByText("Below the hole's total depth of 100.00 m")).toBeVisible();

  await field(page, 'Dip').fill('81');
  await button(page, 'Extend the hole to 104.00 m').click();
  await expect(page.getByText("Below the hole's total depth")).toBeHidden();
  await button(page, 'Save & next').click();
  await expect(field(page, 'Dip direction')).toHaveValue('');
  await expect(field(page, 'Depth')).toBeFocused();
  await expect(picker(page, 'Type')).toContainText('Shear zone');

  await button(page, 'Back').click();
  await expect(card(page, '104.00 m Shear zone 025/81')).toBeVisible();
});

test('with large text, the stereonet’s choices keep their words whole', async ({ page }) => {
  await startOnPoint(page);
  await addStructure(page, 'Joint', { 'Dip direction': '120', Dip: '30' });
  await button(page, 'Show on stereonet').click();
  await page.addStyleTag({ content: '[dir=auto] { font-size: 21px !important }' });
  for (const word of ['Schmidt', 'Wulff', 'Poles', 'Great circles']) {
    const label = page.getByText(word, { exact: true });
    await expect(label).toBeInViewport({ ratio: 1 });
    expect((await label.boundingBox())!.height).toBeLessThan(35);
  }
});
