// Controls are found by role and accessible name, as a screen reader finds them.
import { expect, type Locator, type Page } from '@playwright/test';

type Scope = Page | Locator;
type Name = string | RegExp;

const named =
  (role: Parameters<Page['getByRole']>[0], exact: boolean) =>
  (scope: Scope, name: Name): Locator =>
    scope.getByRole(role, { name, exact });

export const button = named('button', true);
export const field = named('textbox', true);
export const radio = named('radio', true);

// These names go on with a count, a value or the rest of the card, so a part is enough.
export const tab = named('tab', false);
export const picker = named('combobox', false);
export const card = named('button', false);

export const notice = (page: Page): Locator => page.getByRole('status');

/** The list's row that has exactly this title. While rows are being selected it is a checkbox. */
export const row = (page: Page, title: string, role: 'button' | 'checkbox' = 'button'): Locator =>
  page.getByRole(role).filter({ has: page.getByText(title, { exact: true }) });

export const openTab = (page: Page, name: Name): Promise<void> => tab(page, name).click();

export async function openFromMenu(page: Page, name: string): Promise<void> {
  await button(page, 'Menu').click();
  await page.getByRole('menuitem', { name }).click();
}

export async function pick(page: Page, label: string, option: string): Promise<void> {
  await picker(page, label).click();
  const choice = page.getByRole('dialog').getByRole('radio', { name: option });
  await choice.click();
  await expect(choice).toBeHidden();
}

/** Fills a form's fields, named by their labels. */
export async function typeInto(page: Page, fields: Record<string, string>): Promise<void> {
  for (const [name, text] of Object.entries(fields)) await field(page, name).fill(text);
}

/** In the open editor of a new point or hole. */
export async function typePosition(page: Page, lat = '-30.75', lon = '121.47'): Promise<void> {
  await radio(page, 'WGS 84').click();
  await typeInto(page, { Latitude: lat, Longitude: lon });
}
