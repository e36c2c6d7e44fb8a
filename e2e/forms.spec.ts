// What every editor gets from the shared form and controls.
import { button, createProject, expect, field, restart, tab, test, typeInto, typePosition } from './support';
import { addHole, addRun, typeRun } from './support/holes';

test('a kill at each depth of stacked forms comes back there, and makes no second record', async ({
  page,
}) => {
  await createProject(page);
  await button(page, 'New point').click();
  await typePosition(page);
  await restart(page);
  await tab(page, 'Structures').click();
  await button(page, 'Add structure').click();
  await expect(field(page, 'Dip')).toBeVisible();

  // Untouched, and then half typed.
  await restart(page);
  await typeInto(page, { 'Dip direction': '120' });
  await restart(page);
  await typeInto(page, { Dip: '35' });
  await button(page, 'Save').click();

  await expect(page.getByRole('heading', { name: 'P-001' })).toBeVisible();
  await button(page, 'Save').click();
  await expect(page.getByText('1 point', { exact: true })).toBeVisible();
  await restart(page);
  await expect(page.getByText('1 point', { exact: true })).toBeVisible();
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
