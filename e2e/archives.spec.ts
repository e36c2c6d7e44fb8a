import {
  button,
  chooseFile,
  createProject,
  expect,
  exportedArchive,
  openFromMenu,
  openTab,
  row,
  test,
  typePosition,
} from './support';

async function addPoint(page, name) {
  await button(page, 'New point').click();
  await typePosition(page);
  await button(page, 'Save').click();
  await expect(row(page, name)).toBeVisible();
}

async function describePoint(page, text) {
  await row(page, 'P-001').click();
  await openTab(page, 'Geology');
  await page.getByRole('textbox', { name: 'Description' }).fill(text);
  await button(page, 'Save').click();
  await expect(button(page, 'Save')).toHaveCount(0);
}

async function exportFrom(page) {
  await openFromMenu(page, 'Export/Merge');
  const file = await exportedArchive(page);
  await expect(page.getByText('not exported')).toBeHidden();
  await button(page, 'Back').click();
  return file;
}

test(
  'a merge keeps both versions of an edited point, and adds what is new',
  { tag: '@check-11' },
  async ({ page: a, openAnotherDevice }) => {
    test.slow();
    await createProject(a);
    await openTab(a, 'Points');
    await addPoint(a, 'P-001');
    const b = await openAnotherDevice();
    await chooseFile(b, () => button(b, 'Import archive').click(), await exportFrom(a));
    await button(b, 'Import').click();
    await openTab(b, 'Points');
    await describePoint(b, 'Basalt, says B');
    await describePoint(a, 'Dolerite, says A');
    await addPoint(a, 'P-002');

    await openFromMenu(b, 'Export/Merge');
    await chooseFile(b, () => button(b, 'Choose an archive').click(), await exportFrom(a));
    await expect(b.getByText('Both sides of a conflict are kept')).toBeVisible();
    await button(b, 'Merge').click();
    await expect(button(b, 'Choose an archive')).toBeVisible();
    await button(b, 'Back').click();
    await expect(row(b, 'P-001')).toBeVisible();
    await expect(row(b, 'P-002')).toBeVisible();
    await b.getByText(/^P-001 \(phone-/).click();
    await expect(b.getByText('Dolerite, says A')).toBeVisible();
    await button(b, 'Keep theirs').click();
    await b.getByRole('dialog').getByRole('button', { name: 'Cancel' }).click();
    await button(b, 'Keep both').click();
    await expect(b.getByText('Conflict: two versions')).toHaveCount(0);
    // The version of whoever logged the point keeps its ID.
    await expect(row(b, 'P-001')).toContainText('Dolerite, says A');
    await expect(b.getByRole('button', { name: /P-001 \(phone-.*Basalt, says B/ })).toBeVisible();

    // Deleting the project exports it first, and that archive brings all of it back.
    await button(b, 'Back').click();
    await button(b, 'Options for Test').click();
    await b.getByText('Delete project').click();
    const backup = await exportedArchive(b, 'Export');
    await button(b, 'Delete').click();
    await chooseFile(b, () => button(b, 'Import an archive').click(), backup);
    await button(b, 'Import').click();
    await openTab(b, 'Points');
    await expect(b.getByText('3 points')).toBeVisible();
  },
);
