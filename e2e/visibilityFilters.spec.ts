import type { Page } from '@playwright/test';

import { expect, expectOnMap, test } from './support';
import {
  openProspect,
  PROSPECT_HOLES as HOLES,
  PROSPECT_POINTS as POINTS,
  PROSPECT_TODAY,
  prospectPlace,
} from './support/prospect';
import {
  openSection,
  openVisibility,
  saveView,
  sheetButton,
  sheetField,
  sheetSwitch,
  visibilitySheet,
} from './support/visibility';

/** Opens the filters of one kind, with the other kind off. */
async function filter(page: Page, kind: 'Points' | 'Drillholes'): Promise<void> {
  await openProspect(page);
  await openVisibility(page);
  await sheetSwitch(page, kind === 'Points' ? 'Drillholes' : 'Points').click();
  await openSection(page, kind, 'Filters');
}

test.describe('visibility filters', { tag: '@visibility' }, () => {
  test('text, GPS accuracy and structures; pause and clear', async ({ page }) => {
    await filter(page, 'Points');
    await sheetField(page, 'Text').fill('veinlets granite');
    await expectOnMap(page, ['P2']);
    await sheetField(page, 'Text').fill('');
    await sheetField(page, 'GPS accuracy').fill('8');
    await expectOnMap(page, ['P1', 'P2', 'P5']);
    const structures = page.getByRole('radiogroup', { name: 'Structures' });
    await structures.getByRole('radio', { name: 'Without' }).click();
    await expectOnMap(page, ['P2', 'P5']);
    await structures.getByRole('radio', { name: 'With', exact: true }).click();
    await expectOnMap(page, ['P1']);

    await sheetButton(page, 'Pause filters').click();
    await expectOnMap(page, POINTS);
    await expect(sheetField(page, 'GPS accuracy')).toHaveValue('8');
    await sheetButton(page, 'Resume filters').click();
    await expectOnMap(page, ['P1']);
    await sheetButton(page, 'Clear filters').click();
    await expectOnMap(page, POINTS);
  });

  test('days, in one tap or typed, by the phone’s time zone', async ({ page }) => {
    await page.clock.install({ time: PROSPECT_TODAY });
    await filter(page, 'Points');
    await page.getByRole('checkbox', { name: 'Today' }).click();
    await expectOnMap(page, ['P1', 'P2']);
    await page.getByRole('checkbox', { name: 'Last 7 days' }).click();
    await expectOnMap(page, ['P1', 'P2', 'P3']);

    // A week on, with nothing touched, those points are no longer recent.
    await page.clock.fastForward(7 * 24 * 3600_000);
    await expectOnMap(page, []);

    await sheetField(page, 'Logged from').pressSequentially('20260309', { delay: 50 });
    await expect(sheetField(page, 'Logged from')).toHaveValue('2026-03-09');
    await sheetField(page, 'Logged to').fill('2026-03-13');
    await expectOnMap(page, ['P4', 'P5']);
    await sheetField(page, 'Logged to').fill('2026-04-31');
    await expect(visibilitySheet(page).getByRole('alert')).toContainText('No such day');
    await expectOnMap(page, ['P4', 'P5']);
  });

  test('depth and both RQD filters, where unlogged is not zero', async ({ page }) => {
    await filter(page, 'Drillholes');
    await sheetField(page, 'Any run below RQD').fill('25');
    await expectOnMap(page, ['H2']);
    await sheetField(page, 'Any run below RQD').clear();
    await sheetField(page, 'Hole RQD to').fill('50');
    await expectOnMap(page, ['H3']);
    await sheetField(page, 'Hole RQD to').clear();
    await sheetField(page, 'Total depth from').fill('60');
    await sheetField(page, 'Total depth to').fill('150');
    await expectOnMap(page, ['H2', 'H3']);
  });

  test('bad input leaves the filter as it was; fields follow Undo and saved views', async ({ page }) => {
    await filter(page, 'Drillholes');
    const limit = sheetField(page, 'Any run below RQD');
    await limit.fill('50');
    await expectOnMap(page, ['H2', 'H3']);
    await limit.fill('500');
    await expect(limit).toHaveAttribute('aria-invalid', 'true');
    await expectOnMap(page, ['H2', 'H3']);
    await sheetButton(page, 'Undo').click();
    await expect(limit).toHaveValue('');
    await expectOnMap(page, HOLES);

    await limit.fill('25');
    await saveView(page, 'Poor rock');
    await sheetButton(page, 'Show all').click();
    await page.getByRole('radio', { name: 'Poor rock' }).click();
    await openSection(page, 'Drillholes', 'Filters');
    await expect(limit).toHaveValue('25');
    await expectOnMap(page, ['H2']);
  });

  test('the distance filter waits for a fix, then follows it with the sheet closed', async ({
    page,
    context,
  }) => {
    const walkTo = (eastM: number) => {
      const { lat, lon } = prospectPlace(eastM);
      return context.setGeolocation({ latitude: lat, longitude: lon, accuracy: 4 });
    };
    await context.grantPermissions(['geolocation']);
    await context.setGeolocation(null);
    await filter(page, 'Points');
    await sheetField(page, 'Distance from me').fill('120');
    await expect(page.getByText('The distance filter is waiting')).toBeInViewport();
    await expectOnMap(page, POINTS);

    await walkTo(0);
    await expectOnMap(page, ['P1', 'P2']);
    await expect(page.getByText('The distance filter is waiting')).toBeHidden();
    await sheetButton(page, 'Close').click();
    await walkTo(300);
    await expectOnMap(page, ['P3', 'P4', 'P5']);
  });
});
