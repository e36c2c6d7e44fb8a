import { expect, type Page } from '@playwright/test';

import { button, openTab, typeInto, typePosition } from './controls';

/** From a project's tabs to the new hole's log. `drilling` holds fields of the second step. */
export async function addHole(
  page: Page,
  name = 'DDH-1',
  drilling: Record<string, string> = {},
): Promise<void> {
  await openTab(page, 'Drillholes');
  await page.getByRole('button', { name: 'New drillhole' }).click();
  await typeInto(page, { 'Hole ID': name });
  await typePosition(page);
  await openTab(page, 'Drilling');
  await typeInto(page, drilling);
  await button(page, 'Save').click();
  await expect(page.getByRole('button', { name: 'New run' })).toBeVisible();
}

/** Types From, To, Recovered, Solid and Pieces, or as many as are given, into the open run form. */
export async function typeRun(page: Page, ...texts: string[]): Promise<void> {
  const labels = ['From', 'To', 'Recovered', 'Solid', 'Pieces ≥10 cm'];
  await typeInto(page, Object.fromEntries(texts.map((text, index) => [labels[index], text])));
}

/** From a hole's log, and back to it. */
export async function addRun(page: Page, ...texts: string[]): Promise<void> {
  await page.getByRole('button', { name: 'New run' }).click();
  await typeRun(page, ...texts);
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'New run' })).toBeHidden();
}
