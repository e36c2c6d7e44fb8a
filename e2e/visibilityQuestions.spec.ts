// A geologist's questions, asked from the map, and answered by what it draws.
import type { Locator, Page } from '@playwright/test';

import { SIX_HOLES } from '@test/support/sixHoles';

import {
  button,
  expect,
  expectOnMap,
  field,
  notice,
  openFromMenu,
  openMap,
  openTab,
  radio,
  row,
  tab,
  tapMarker,
  test,
} from './support';
import { match, openSixHoles } from './support/sixHoles';
import {
  openSection,
  openVisibility,
  saveView,
  sheetButton,
  sheetField,
  sheetSwitch,
  tapsIn,
} from './support/visibility';

/** From the map, with everything shown. `steps` start on the sheet's holes. */
async function ask(page: Page, steps: () => Promise<void>, answer: string[]): Promise<number> {
  await expectOnMap(page, SIX_HOLES);
  const taps = await tapsIn(page, async () => {
    await openVisibility(page);
    await radio(page, /^Drillholes/).click();
    await steps();
  });
  await expectOnMap(page, answer);
  return taps;
}

async function startOver(page: Page): Promise<void> {
  await sheetButton(page, 'Show all').click();
  await sheetButton(page, 'Close').click();
}

async function tapAndType(input: Locator, digits: string): Promise<void> {
  await input.click();
  await input.page().keyboard.type(digits);
}

/** One metre, with these pieces. Ends on the map. */
async function logRun(page: Page, hole: string, fromM: number, pieces: string): Promise<void> {
  await openTab(page, 'Drillholes');
  await row(page, hole).click();
  await button(page, 'New run').click();
  await field(page, 'From').fill(`${fromM}`);
  await field(page, 'To').fill(`${fromM + 1}`);
  await field(page, 'Pieces ≥10 cm').fill(pieces);
  await button(page, 'Save').click();
  await expect(notice(page)).toContainText('Saved');
  await button(page, 'Back').click();
}

test.describe('questions about holes', { tag: '@visibility' }, () => {
  test.beforeEach(({ page }) => openSixHoles(page));

  test('which cut granite, and where? Which have pyrite and chalcopyrite?', async ({ page }) => {
    const minerals = async () => {
      await sheetButton(page, 'Mineralization').click();
      await sheetButton(page, 'Only PY Pyrite').click();
      await sheetSwitch(page, 'CPY Chalcopyrite').click();
      await expectOnMap(page, ['H2', 'H3', 'H4']);
      await radio(page, /^All: CPY and PY/).click();
    };
    expect(await ask(page, minerals, ['H2'])).toBe(6);
    await startOver(page);

    const granite = async () => {
      await sheetButton(page, 'Lithology').click();
      await sheetButton(page, 'Only GRT Granite').click();
    };
    expect(await ask(page, granite, ['H1'])).toBe(4);
    await sheetButton(page, 'Lithology').click();
    await sheetButton(page, 'Alteration').click();
    await sheetButton(page, 'Only CHL Chlorite').click();
    await expectOnMap(page, []);
    await sheetButton(page, 'Undo').click();
    await sheetButton(page, 'Close').click();

    await tapMarker(page, 'H1');
    await expect(page.getByRole('dialog', { name: 'H1' })).toContainText(
      'Granite 112.00–140.50 m, and 2 more',
    );
    await button(page, 'and 2 more').click();
    await match(page, 'Granite 260.00–300.00 m').click();
    const inSight = await page.getByLabel(/^Strip log, /).getAttribute('aria-label');
    const [topM, bottomM] = inSight.match(/[\d.]+/g).map(Number);
    expect([topM > 220 && topM <= 260, bottomM]).toEqual([true, 300]);
  });

  test('RQD under 25 below 100 m? The rows and the stereonet follow, and each edit is one Undo', async ({
    page,
  }) => {
    const rqd = sheetField(page, 'Any run below RQD');
    const badRock = async () => {
      await tab(page, 'Filters').click();
      await tapAndType(sheetField(page, 'From depth'), '100');
      await tapAndType(rqd, '25');
    };
    expect(await ask(page, badRock, ['H2', 'H3'])).toBe(5);

    await page.keyboard.press('Backspace');
    await page.keyboard.press('Backspace');
    await page.keyboard.type('15');
    await expectOnMap(page, ['H3']);
    await sheetButton(page, 'Undo').click();
    await expect(rqd).toHaveValue('25');
    await sheetButton(page, 'Undo').click();
    await expectOnMap(page, ['H1', 'H2', 'H3', 'H4']);
    await sheetButton(page, 'Redo').click();
    await expectOnMap(page, ['H2', 'H3']);

    await saveView(page, 'Bad rock');
    await sheetButton(page, 'Undo').click();
    await expectOnMap(page, ['H1', 'H2', 'H3', 'H4']);
    await sheetButton(page, 'Close').click();
    await openFromMenu(page, 'Stereonet');
    await page.getByRole('switch', { name: 'Shown only' }).click();
    await expect(page.getByText(/^2 plotted/)).toBeVisible();
    await button(page, 'Back').click();

    await button(page, /^Saved views/).click();
    await radio(page, 'Bad rock').click();
    await openTab(page, 'Drillholes');
    await expect(row(page, 'H1')).toContainText(
      'Hidden by: Filter: Needs a run with RQD under 25 below 100 m',
    );
    await expect(match(page, 'RQD under 25 at 100.00–150.00 m')).toBeVisible();
  });

  test('which did I log in today? Only poor ones, after logging an excellent one?', async ({ page }) => {
    const poor = async () => {
      await sheetButton(page, 'RQD class').click();
      await expect(sheetSwitch(page, 'Excellent')).toContainText('0 / 0');
      await sheetButton(page, 'Only Poor').click();
    };
    expect(await ask(page, poor, ['H2', 'H4'])).toBe(4);
    await saveView(page, 'Poor');
    await startOver(page);
    await logRun(page, 'H6', 0, '0.95');
    await openMap(page);

    const today = async () => {
      await tab(page, 'Filters').click();
      await page.getByRole('checkbox', { name: 'Today' }).click();
      await expectOnMap(page, ['H4', 'H6']);
      await page.getByRole('checkbox', { name: 'By me' }).click();
    };
    expect(await ask(page, today, ['H6'])).toBe(5);

    await openSection(page, 'Drillholes', 'Views');
    await radio(page, 'Poor').click();
    await expectOnMap(page, ['H2', 'H4']);
    await openTab(page, 'Drillholes');
    await page.getByRole('searchbox').fill('H6');
    await expect(row(page, 'H6')).toContainText('Hidden by: RQD class Excellent (only Poor)');
  });

  test('a double tap acts once: on a view’s bin, on Show all, and on an eye under Shown', async ({
    page,
  }) => {
    async function doubleTap(control: Locator): Promise<void> {
      await control.hover();
      const { x, y, width, height } = (await control.boundingBox())!;
      for (const pauseMs of [120, 500]) {
        await page.touchscreen.tap(x + width / 2, y + height / 2);
        await page.waitForTimeout(pauseMs);
      }
    }
    await openVisibility(page);
    await sheetSwitch(page, 'Drillholes').click();
    await saveView(page, 'A');
    await saveView(page, 'B');
    await doubleTap(sheetButton(page, 'Delete A'));
    await expect(radio(page, 'A')).toBeHidden();
    await expect(radio(page, 'B')).toBeVisible();
    await sheetButton(page, 'Close').click();

    await doubleTap(button(page, 'Show all'));
    await expectOnMap(page, SIX_HOLES);

    await openTab(page, 'Drillholes');
    await radio(page, 'Shown').click();
    await doubleTap(button(page, 'Hide H1'));
    await openMap(page);
    await expectOnMap(page, SIX_HOLES.slice(1));
  });
});
