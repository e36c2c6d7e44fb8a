import { button, expect, openDemoProject, openSeededProject, openTab, restart, test } from './support';

const pointCards = (page) => page.getByRole('button', { name: /^P-\d/ });

test('the sample project opens with its points, and is marked as synthetic', async ({ page }) => {
  await openDemoProject(page);
  await expect(page.getByText('40 points')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: /^Sample project/ })).toContainText('Synthetic data');
});

test('the 10,000th point is found by search and edited, in a list that draws only a screenful', async ({
  page,
}) => {
  async function editLastPoint() {
    await page.getByRole('searchbox', { name: 'Search points' }).fill('P-10000');
    await expect(pointCards(page)).toHaveCount(1);
    await pointCards(page).click();
    await openTab(page, 'Geology');
    return page.getByRole('textbox', { name: 'Description' });
  }

  await openSeededProject(page, 'large');
  await expect(page.getByText(/^10,?000 points/)).toBeVisible();
  await expect(pointCards(page).first()).toBeVisible();
  expect(await pointCards(page).count()).toBeLessThan(50);

  await (await editLastPoint()).fill('End of the traverse');
  await button(page, 'Save').click();
  await expect(page.getByText(/^Saved .*P-10000/)).toBeVisible();

  await restart(page);
  await expect(await editLastPoint()).toHaveValue('End of the traverse');
});
