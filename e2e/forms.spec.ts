// What every editor gets from the shared form and controls.
import {
  button,
  card,
  createProject,
  expect,
  field,
  openFromMenu,
  restart,
  tab,
  test,
  typeInto,
  typePosition,
} from './support';
import { addHole, addRun, typeRun } from './support/holes';

const heading = (page, name) => page.getByRole('heading', { name, exact: true });

test('a kill at each depth of stacked forms comes back there, and makes no second record', async ({
  page,
}) => {
  async function killIn(title) {
    await expect(heading(page, title)).toBeVisible();
    await restart(page);
    await expect(heading(page, title)).toBeVisible();
  }
  test.slow();
  await createProject(page);
  await button(page, 'New point').click();
  await typePosition(page);
  await tab(page, 'Structures').click();
  await killIn('New point');

  // On the same step. The structure is untouched, and then half typed.
  await expect(tab(page, 'Structures')).toHaveAttribute('aria-selected', 'true');
  await button(page, 'Add structure').click();
  await killIn('New structure');
  await typeInto(page, { 'Dip direction': '120' });
  await killIn('New structure');

  await button(page, 'Measure with compass').click();
  await killIn('Compass');
  await button(page, 'Type the angles').click();
  await typeInto(page, { Dip: '35' });

  // A sketch saves the structure, as the structure did the point.
  await card(page, 'Sketch').click();
  await killIn('Sketch');
  await button(page, 'Back').click();
  await killIn('Edit structure');
  await button(page, 'Save').click();

  await tab(page, 'Geology').click();
  await button(page, 'Add sample').click();
  await killIn('New sample');
  // The next sample holds only what the app filled in, so it is still left with Done.
  await button(page, 'Save & next').click();
  await expect(field(page, 'Sample ID')).toHaveValue('S-002');
  await killIn('New sample');
  await button(page, 'Done').click();

  await expect(heading(page, 'P-001')).toBeVisible();
  await expect(card(page, /Bedding|S-00/)).toHaveText([/Bedding 120\/35/, /S-001/]);
  await button(page, 'Save').click();
  await expect(page.getByText('1 point', { exact: true })).toBeVisible();
  await restart(page);
  await expect(page.getByText('1 point', { exact: true })).toBeVisible();
});

test('with initials set, the next point, sample and hole each follow a typed ID', async ({ page }) => {
  await createProject(page);
  await openFromMenu(page, 'Settings');
  await card(page, 'Initials').click();
  await typeInto(page, { Initials: 'JK' });
  await button(page, 'Save').click();
  await expect(button(page, 'Save')).toBeHidden();
  await button(page, 'Back').click();

  await button(page, 'New point').click();
  await expect(field(page, 'Point ID')).toHaveValue('JK-P-001');
  await typeInto(page, { 'Point ID': 'A00099' });
  await typePosition(page);
  await tab(page, 'Geology').click();
  await button(page, 'Add sample').click();
  await typeInto(page, { 'Sample ID': 'T0999' });
  await button(page, 'Save & next').click();
  await expect(field(page, 'Sample ID')).toHaveValue('T1000');
  await button(page, 'Done').click();
  await button(page, 'Save').click();
  await button(page, 'New point').click();
  await expect(field(page, 'Point ID')).toHaveValue('A00100');
  await button(page, 'Back').click();

  await addHole(page, 'KRC009');
  await button(page, 'Back').click();
  await button(page, 'New drillhole').click();
  await expect(field(page, 'Hole ID')).toHaveValue('KRC010');
});

test('the second tap of a double tap does not press what has just appeared', async ({ page }) => {
  await createProject(page);
  await addHole(page);
  await addRun(page, '0', '3', '2.9');
  await button(page, 'New run').click();
  await typeRun(page, '3', '6', '2.7');
  // The question's backdrop comes up under the finger, and a tap on it would dismiss the question.
  await button(page, 'Back').dblclick({ delay: 80 });
  await button(page, 'Discard').click();
  // Here the Back of the screen beneath does.
  await button(page, 'New run').click();
  await button(page, 'Back').dblclick({ delay: 80 });
  await expect(button(page, 'New run')).toBeVisible();
  await button(page, 'New run').click();
  await expect(field(page, 'From')).toHaveValue('3.00');
});

test('a Save & next that cannot be written brings the form back as it was typed', async ({ page }) => {
  await createProject(page);
  await addHole(page);
  await button(page, 'New run').click();
  await typeRun(page, '0', '3', '2.7');
  await page.evaluate(() => {
    const { createWritable } = FileSystemFileHandle.prototype;
    FileSystemFileHandle.prototype.createWritable = async function (options) {
      if (this.name.startsWith('journal')) throw new DOMException('Full', 'QuotaExceededError');
      return createWritable.call(this, options);
    };
  });
  await button(page, 'Save & next').click();
  await expect(page.getByText('Not saved. The storage is full')).toBeVisible();
  await expect(field(page, 'From')).toHaveValue('0');
  await restart(page);
  await expect(field(page, 'Recovered')).toHaveValue('2.7');
});
