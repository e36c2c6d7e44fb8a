// Holes by what is logged in them, beyond the commonest questions.
import fs from 'node:fs';

import { SIX_HOLES } from '@test/support/sixHoles';

import {
  button,
  expect,
  expectOnMap,
  openMap,
  openTab,
  radio,
  restart,
  row,
  seedWith,
  test,
} from './support';
import { match, openSixHoles } from './support/sixHoles';
import {
  openGroup,
  openSection,
  openVisibility,
  sheetButton,
  sheetField,
  sheetSwitch,
  visibilitySheet,
} from './support/visibility';

test.describe('what is in a hole', { tag: '@visibility' }, () => {
  test.beforeEach(async ({ page }) => {
    await openSixHoles(page);
    await openVisibility(page);
  });

  test('the depth window narrows codes, fractures and structures, and survives a restart', async ({
    page,
  }) => {
    await openSection(page, 'Drillholes', 'Filters');
    await sheetField(page, 'Any run’s fractures over').fill('8');
    await expectOnMap(page, ['H1', 'H2', 'H3']);
    await sheetField(page, 'From depth').fill('100');
    await expectOnMap(page, ['H3']);
    await sheetField(page, 'Any run’s fractures over').fill('');
    await sheetField(page, 'To depth').fill('150');

    await openGroup(page, 'Drillholes', 'Lithology');
    await sheetButton(page, 'Only SHL Shale').click();
    await expectOnMap(page, ['H4']);
    await sheetButton(page, 'All on').click();
    await openGroup(page, 'Drillholes', 'Structure type');
    await sheetButton(page, 'Only Fault').click();
    await expectOnMap(page, ['H2']);

    await restart(page);
    await openMap(page);
    await expectOnMap(page, ['H2']);
    await openVisibility(page);
    await expect(visibilitySheet(page)).toContainText('Looking only between 100 and 150 m');
    await sheetButton(page, 'Any depth').click();
    await sheetButton(page, 'Zoom to shown').click();
    await expectOnMap(page, ['H1', 'H2', 'H4']);
  });

  test('holes with granite and bad rock, then with bad granite; holes with no shale at all', async ({
    page,
  }) => {
    await openGroup(page, 'Drillholes', 'Lithology');
    await sheetButton(page, 'Only GRT Granite').click();
    await openSection(page, 'Drillholes', 'Filters');
    await sheetField(page, 'Any run below RQD').fill('25');
    await expectOnMap(page, ['H1']);
    await sheetButton(page, 'Look only in GRT').click();
    await expectOnMap(page, []);
    await sheetButton(page, 'Show all').click();
    await expectOnMap(page, SIX_HOLES);

    await openGroup(page, 'Drillholes', 'Lithology');
    await sheetSwitch(page, 'SHL Shale').click();
    await expectOnMap(page, ['H1', 'H2', 'H3', 'H6']);
    await radio(page, 'Hide if any SHL').click();
    await expectOnMap(page, ['H1', 'H2', 'H6']);
  });

  test('the text filter and the list’s search find what was written down a hole', async ({ page }) => {
    await openSection(page, 'Drillholes', 'Filters');
    await sheetField(page, 'Text').fill('tourmaline');
    await expectOnMap(page, ['H1']);
    await openTab(page, 'Drillholes');
    await expect(match(page, '“tourmaline” 220.00–260.00 m')).toBeVisible();

    await page.getByRole('searchbox').fill('shale');
    await expect(page.getByText('3 of 6 drillholes')).toBeVisible();
    await expect(row(page, 'H3')).toContainText('Hidden by');
    await expect(match(page, '“shale” 150.00–300.00 m')).toBeVisible();
  });
});

test('views saved by format 1 draw the same markers', { tag: '@visibility' }, async ({ page }) => {
  await seedWith(page, async (root) =>
    // Its open forms, its track and its unfinished shape would take over the map.
    fs.cpSync('test/fixtures/format-1-in-use', root, {
      recursive: true,
      filter: (path) => !/drafts|recording|drawing/.test(path),
    }),
  );
  await page.getByText(/ holes$/).click();
  await openMap(page);
  // P-002 is basalt, P-003 basalt but pinned, P-004 hidden by its eye, and DH-002 has no RQD.
  await expectOnMap(page, ['DH-001', 'P-001', 'P-003']);
  await button(page, 'Saved views: Granites').click();
  await radio(page, 'Every control').click();
  await expectOnMap(page, ['DH-002', 'P-001']);
});
