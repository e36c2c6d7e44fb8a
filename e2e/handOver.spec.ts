import { unzipSync } from 'fflate';

import { expect, openFromMenu, openDemoProject, sharedFile, test } from './support';

test('hands over the tables, the map and a list of points', async ({ page }) => {
  await openDemoProject(page);
  await openFromMenu(page, 'Export/Merge');
  const namesIn = async (title) =>
    Object.keys(unzipSync((await sharedFile(page, () => page.getByText(title).click())).buffer));
  expect(await namesIn('All tables (CSV)')).toEqual(expect.arrayContaining(['runs.csv', 'README.txt']));
  expect(await namesIn('Map (KMZ)')).toContain('doc.kml');
  await page.getByText('List of points (PDF)').click();
  await expect(page.frameLocator('iframe').locator('h1')).toHaveText('Field points');
});
