import { expect, type Page } from '@playwright/test';

import { chooseFile, type Upload } from './app';
import { button } from './controls';

export const officeTable = (name: string): string => `test/fixtures/office-tables/${name}.csv`;

/** From the Tables screen. */
export async function preview(page: Page, files: Upload[]): Promise<void> {
  for (const [index, file] of files.entries()) {
    await chooseFile(page, () => button(page, index ? 'Add another file' : 'Choose a file').click(), file);
    await expect(button(page, /^Remove /)).toHaveCount(index + 1);
  }
}

export async function confirmImport(page: Page, rows: string): Promise<void> {
  await button(page, 'Import').click();
  await expect(page.getByText(`Imported ${rows}`)).toBeVisible();
}
