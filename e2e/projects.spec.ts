import { button, card, expect, restart, test } from './support';

async function saveProject(page, name) {
  await page.getByRole('textbox', { name: 'Project name' }).fill(name);
  await page.getByRole('button', { name: 'Save' }).click();
}

test.beforeEach(({ page }) => page.goto('/'));

test('a new project appears in the list with 0 points', { tag: '@check-01' }, async ({ page }) => {
  await expect(page.getByText('No projects – create or import one')).toBeVisible();
  await page.getByRole('button', { name: 'Create a project' }).click();
  await page.getByRole('radio', { name: 'UTM' }).click();
  await saveProject(page, 'Test');
  await expect(card(page, /^Test/)).toContainText('UTM');
  await expect(card(page, /^Test/)).toContainText('0 points');
});

test('a fixed UTM zone needs its hemisphere', async ({ page }) => {
  await page.getByRole('button', { name: 'New project' }).click();
  await page.getByRole('textbox', { name: 'Zone' }).fill('51');
  await saveProject(page, 'Kalgoorlie');
  await expect(page.getByText('Choose north or south of the equator')).toBeVisible();
  await page.getByRole('radio', { name: 'South' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(card(page, /^Kalgoorlie/)).toContainText('UTM zone 51 south');
});

test('a project is renamed, reopened after a restart, and deleted', async ({ page }) => {
  await page.getByRole('button', { name: 'New project' }).click();
  await saveProject(page, 'First');
  await page.getByRole('button', { name: 'Options for First' }).click();
  await page.getByRole('button', { name: 'Rename or change system' }).click();
  await saveProject(page, 'Second');
  await card(page, /^Second/).click();
  await expect(page.getByRole('heading', { name: 'Second' })).toBeVisible();

  await restart(page);
  await expect(page.getByRole('heading', { name: 'Second' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Options for Second' }).click();
  await page.getByRole('button', { name: 'Delete project' }).click();
  await page.getByRole('button', { name: 'Skip' }).click();
  await button(page, 'Delete').click();
  await expect(page.getByText('No projects – create or import one')).toBeVisible();
});

test('a second tab waits until the first is closed', async ({ page, context }) => {
  await expect(page.getByRole('heading', { name: 'Projects' })).toBeVisible();
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('The app is open in another tab')).toBeVisible();
  await page.close();
  await expect(second.getByRole('heading', { name: 'Projects' })).toBeVisible();
});
