import { expect, type Page } from '@playwright/test';

const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

/** Fills a form's fields, named by their labels. */
export async function typeInto(page: Page, fields: Record<string, string>): Promise<void> {
  for (const [name, text] of Object.entries(fields)) await field(page, name).fill(text);
}

/** From a project's tabs to the new hole's log. `drilling` holds fields of the second step. */
export async function addHole(
  page: Page,
  name = 'DDH-1',
  drilling: Record<string, string> = {},
): Promise<void> {
  await page.getByRole('tab', { name: 'Drillholes' }).click();
  await page.getByRole('button', { name: 'New drillhole' }).click();
  await page.getByRole('radio', { name: 'WGS 84' }).click();
  await typeInto(page, { 'Hole ID': name, Latitude: '-30.75', Longitude: '121.47' });
  await page.getByRole('tab', { name: 'Drilling' }).click();
  await typeInto(page, drilling);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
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
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByRole('heading', { name: 'New run' })).toBeHidden();
}
