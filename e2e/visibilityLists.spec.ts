import { button, expect, notice, openSeededProject, openTab, radio, restart, row, test } from './support';
import {
  expectOffMap,
  inSheet,
  openFortyPoints,
  pointNames,
  selectRows,
  switchOff,
} from './support/fortyPoints';

test.describe('in the lists', { tag: '@visibility' }, () => {
  test('an eye hides its record from the map, and the row stays and says why', async ({ page }) => {
    await openFortyPoints(page);
    const nextEye = await button(page, 'Hide P4').boundingBox();
    await button(page, 'Hide P3').click();
    await expect(row(page, 'P3')).toContainText('Hidden by: Its own eye');
    await expect(page.getByText('39 of 40 shown')).toBeVisible();
    expect(await button(page, 'Hide P4').boundingBox()).toEqual(nextEye);

    await openTab(page, 'Drillholes');
    await button(page, 'Hide DH2').click();
    await expect(notice(page)).toContainText('Hid DH2');
    await expectOffMap(page, ['P3', 'DH2']);

    await restart(page);
    await openTab(page, 'Points');
    await button(page, 'Show P3').click();
    await expectOffMap(page, ['DH2']);
  });

  test('the switch lists all, the shown or the hidden', async ({ page }) => {
    await openFortyPoints(page);
    await radio(page, 'Hidden').click();
    await expect(page.getByText('No point is hidden')).toBeVisible();
    await switchOff(page, 'Lithology', /GRT/);
    await expect(page.getByText('12 of 40 points')).toBeVisible();
    await expect(row(page, 'P1')).toContainText('Hidden by: Lithology GRT');
    await radio(page, 'Shown').click();
    await expect(page.getByText('28 of 40 points')).toBeVisible();
    await expect(row(page, 'P13')).toBeInViewport();
    await expect(row(page, 'P1')).toHaveCount(0);
  });

  const ACTIONS = [
    { action: 'Hide', says: 'Hid 2 points', hidden: ['P1', 'P2', 'P3'] },
    { action: 'Show', says: 'Showing 2 points', hidden: ['P1'] },
    { action: 'Only these', says: 'Showing only 2 points', hidden: ['P1', ...pointNames(4, 40)] },
    { action: 'Invert', says: 'Inverted: 1 shown, 1 hidden', hidden: ['P1', 'P3'] },
  ];
  for (const { action, says, hidden } of ACTIONS) {
    test(`"${action}" acts on a selection, and can be undone`, async ({ page }) => {
      await openFortyPoints(page);
      await button(page, 'Hide P1').click();
      await button(page, 'Hide P2').click();
      const act = async () => {
        await selectRows(page, 'P2', 'P3');
        await button(page.getByRole('toolbar'), action).click();
        await expect(notice(page)).toContainText(says);
      };

      await act();
      await button(notice(page), 'Undo').click();
      await expectOffMap(page, ['P1', 'P2']);
      await openTab(page, 'Points');
      await act();
      await expectOffMap(page, hidden);
    });
  }

  test('a hidden record gives every reason, and one tap pins it alone', async ({ page }) => {
    await openFortyPoints(page);
    await switchOff(page, 'Lithology', /GRT/);
    await inSheet(page, (sheet) => sheet.getByRole('switch', { name: 'Points' }).click());
    await expect(row(page, 'P2')).toContainText('Hidden by: Lithology GRT; Points off');
    await button(page, 'Show P2').click();
    await expect(row(page, 'P2')).toContainText('Pinned: shown despite Lithology GRT; Points off');
    await expectOffMap(page, ['P1', ...pointNames(3, 40)]);

    await openTab(page, 'Points');
    await inSheet(page, (sheet) => sheet.getByRole('switch', { name: 'Points' }).click());
    await expect(row(page, 'P2')).toContainText('Hidden by: Lithology GRT');
    await expectOffMap(page, pointNames(1, 12));
  });

  test('the editors and the log have the eye and the reason', async ({ page }) => {
    await openFortyPoints(page);
    await row(page, 'P1').click();
    await button(page, 'Hide P1').click();
    await expect(button(page, 'Reveal P1').locator('..')).toContainText('Hidden by: Its own eye');
    await button(page, 'Back').click();
    await expect(row(page, 'P1')).toContainText('Hidden by: Its own eye');

    await openTab(page, 'Drillholes');
    await inSheet(page, (sheet) => sheet.getByRole('switch', { name: 'Drillholes' }).click());
    await row(page, 'DH1').click();
    await expect(button(page, 'Reveal DH1').locator('..')).toContainText('Hidden by: Drillholes off');
    await button(page, 'Edit collar').click();
    await expect(button(page, 'Edit collar')).toHaveCount(0);
    await button(page, 'Reveal DH1').click();
    await button(page, 'Back').click();
    await expect(button(page, 'Delete drillhole')).toHaveCount(0);
    await expect(button(page, 'Hide DH1')).toBeVisible();
    await button(page, 'Back').click();
    await expectOffMap(page, ['P1', 'DH2', 'DH3']);
  });

  test('a search says what the switch keeps out of the list', async ({ page }) => {
    await openFortyPoints(page);
    await switchOff(page, 'Lithology', /GRT/);
    await radio(page, 'Hidden').click();
    await page.getByRole('searchbox').fill('P2');
    await expect(page.getByText('10 matching points are shown, so not listed here')).toBeVisible();

    await radio(page, 'Shown').click();
    await page.getByRole('searchbox').fill('P1');
    await expect(page.getByText('4 of the 11 points that match are hidden')).toBeVisible();
    await button(page, 'Reveal them').click();
    await expect(row(page, 'P1')).toContainText('Pinned');
    await expectOffMap(page, pointNames(2, 9));
  });

  test('all of 10,000 points are selected, hidden and brought back', async ({ page }) => {
    await openSeededProject(page, 'large');
    await openTab(page, 'Points');
    await selectRows(page, 'P-001');
    await button(page, 'Select all 10,000').click();
    await button(page, 'Hide').click();
    await expect(notice(page)).toContainText('Hid 10,000 points');
    await radio(page, 'Shown').click();
    await expect(page.getByText('Every point is hidden. None is lost.')).toBeVisible();
    await button(page, 'Show all points').click();
    await expect(row(page, 'P-001')).toBeVisible();
  });
});
