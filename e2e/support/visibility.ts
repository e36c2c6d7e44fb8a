import type { Locator, Page } from '@playwright/test';

import { button, field } from './controls';

export const visibilitySheet = (page: Page): Locator => page.getByRole('dialog', { name: 'Visibility' });

export const sheetButton = (page: Page, name: string | RegExp): Locator =>
  button(visibilitySheet(page), name);

export const sheetSwitch = (page: Page, name: string): Locator =>
  visibilitySheet(page).getByRole('switch', { name, exact: true });

export const sheetField = (page: Page, name: string): Locator => field(visibilitySheet(page), name);

/** From the map or a list. */
export async function openVisibility(page: Page): Promise<void> {
  await button(page, 'Visibility').click();
}

/** Also folds an open group. */
export async function openSection(
  page: Page,
  kind: 'Points' | 'Drillholes',
  section: 'Groups' | 'Filters' | 'Display' | 'Views',
): Promise<void> {
  await visibilitySheet(page)
    .getByRole('radio', { name: `${kind}, ` })
    .click();
  await visibilitySheet(page).getByRole('tab', { name: section }).click();
}

export async function openGroup(page: Page, kind: 'Points' | 'Drillholes', title: string): Promise<void> {
  await openSection(page, kind, 'Groups');
  await sheetButton(page, new RegExp(`^${title}`)).click();
}

export async function saveView(page: Page, name: string): Promise<void> {
  await openSection(page, 'Points', 'Views');
  await sheetButton(page, 'Save as a new view').click();
  await sheetField(page, 'View name').fill(name);
  await sheetButton(page, 'Save view').click();
}

/** Counts what the page itself receives. */
export async function tapsIn(page: Page, steps: () => Promise<void>): Promise<number> {
  const taps = await page.evaluateHandle(() => {
    const seen: Event[] = [];
    addEventListener('pointerdown', (event) => seen.push(event), true);
    return seen;
  });
  await steps();
  return taps.evaluate((seen) => seen.length);
}
