import {
  addRun,
  button,
  chooseFile,
  expect,
  notice,
  openFromMenu,
  openTab,
  radio,
  row,
  sharedFile,
  test,
  typePosition,
} from './support';
import {
  expectOffMap,
  inSheet,
  openFortyPoints,
  pointNames,
  selectRows,
  switchOff,
} from './support/fortyPoints';
import { countDrawn } from './support/stereonet';

const firstCells = ({ buffer }) =>
  buffer
    .toString()
    .trim()
    .split('\r\n')
    .slice(1)
    .map((line) => line.split(',')[0]);

test.describe('hidden is not lost', { tag: '@visibility' }, () => {
  test('with 12 of 40 hidden, the CSV and the project card still have 40', async ({ page }) => {
    await openFortyPoints(page);
    await page.getByRole('searchbox').fill('granite');
    await expect(page.getByText('12 of 40 points')).toBeVisible();
    await selectRows(page, 'P1');
    await button(page, 'Select all 12').click();
    await button(page, 'Hide').click();
    await expect(page.getByText('28 of 40 shown')).toBeVisible();
    await expectOffMap(page, pointNames(1, 12));

    await openFromMenu(page, 'Tables');
    const question = page.getByRole('dialog', { name: 'All 40, or the 28 shown?' });
    await button(page, /Export points/).click();
    const all = await sharedFile(page, () => button(question, 'Export').click());
    expect([all.name, firstCells(all)]).toEqual(['Ridge-points.csv', pointNames(1, 40)]);

    await button(page, /Export points/).click();
    await radio(question, 'Only the 28 shown').click();
    const shown = await sharedFile(page, () => button(question, 'Export').click());
    expect([shown.name, firstCells(shown)]).toEqual(['Ridge-points-shown.csv', pointNames(13, 40)]);

    // The choice is not remembered, children follow their parents, and with nothing hidden nothing is asked.
    await button(page, /Export structures/).click();
    await expect(radio(page, 'All 4')).toBeChecked();
    await expect(radio(page, 'Only the 2 shown')).toBeVisible();
    await button(page, 'Cancel').click();
    const holes = await sharedFile(page, () => button(page, /Export drillholes/).click());
    expect(firstCells(holes)).toEqual(['DH1', 'DH2', 'DH3']);

    await button(page, 'Back').click();
    await expect(button(page, 'Choose a file')).toHaveCount(0);
    await button(page, 'Back').click();
    await expect(row(page, 'Ridge')).toContainText('40 points');
  });

  test('saving a point that a filter hides says so, and offers to reveal it', async ({ page }) => {
    await openFortyPoints(page);
    await inSheet(page, async (sheet) => {
      await openTab(sheet, 'Filters');
      await sheet.getByRole('textbox', { name: 'Text' }).fill('basalt');
      await expect(radio(sheet, 'Points, 28 / 40')).toBeVisible();
    });
    await button(page, 'New point').click();
    await page.getByRole('textbox', { name: 'Point ID' }).fill('P41');
    await typePosition(page, '-30.7465', '121.4725');
    await button(page, 'Save').click();
    await expect(notice(page)).toContainText('Saved point P41. Hidden by: Filter: Text "basalt"');
    await button(notice(page), 'Reveal').click();
    await expect(row(page, 'P41')).toContainText('Pinned');
    await expectOffMap(page, pointNames(1, 12), ['P41']);
  });

  test('a run that takes its hole off the map says so', async ({ page }) => {
    await openFortyPoints(page);
    await openTab(page, 'Drillholes');
    await inSheet(page, async (sheet) => {
      await openTab(sheet, 'Filters');
      await sheet.getByRole('textbox', { name: 'Hole RQD to' }).fill('50');
      await expect(radio(sheet, 'Drillholes, 0 / 3')).toBeVisible();
    });
    await row(page, 'DH2').click();
    await addRun(page, '0', '1', '1', '1', '0.2');
    await expect(button(page, 'Hide DH2')).toBeVisible();
    await addRun(page, '1', '4', '3', '3', '3');
    await expect(notice(page)).toContainText('DH2 has left the map. Hidden by: Filter: Hole RQD up to 50');
  });

  test('an import says how many of its records are hidden', async ({ page }) => {
    await openFortyPoints(page);
    await switchOff(page, 'Lithology', /GRT/);
    await openFromMenu(page, 'Tables');
    const table =
      'point_id,lat,lon,lithology\nN1,-30.7465,121.4705,GRT\nN2,-30.7465,121.4715,GRT\nN3,-30.7465,121.4725,BAS';
    await chooseFile(page, () => button(page, 'Choose a file').click(), {
      name: 'points.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from(table),
    });
    await button(page, 'Import').click();
    await expect(page.getByText('2 of the 3 points in this import are hidden')).toBeVisible();
    await button(page, 'Reveal them').click();
    await expect(button(page, 'Reveal them')).toHaveCount(0);
    await button(page, 'Back').click();
    await expectOffMap(page, pointNames(1, 12), ['N1', 'N2', 'N3']);
  });

  test('the stereonet plots everything until it is asked for the shown only', async ({ page }) => {
    await openFortyPoints(page);
    await switchOff(page, 'Lithology', /GRT/);
    await openTab(page, 'Drillholes');
    await button(page, 'Hide DH1').click();
    await openFromMenu(page, 'Stereonet');
    await expect.poll(() => countDrawn(page)).toBe(4);
    await page.getByRole('switch', { name: 'Shown only' }).click();
    await expect.poll(() => countDrawn(page)).toBe(1);
    await expect(page.getByText('3 structures of hidden points and holes left out')).toBeVisible();
  });
});
