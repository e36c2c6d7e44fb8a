import type { Page } from '@playwright/test';

import {
  button,
  expect,
  field,
  markerOnScreen,
  notice,
  openFromMenu,
  openMap,
  openTab,
  picker,
  radio,
  restart,
  row,
  test,
  typePosition,
} from './support';
import { expectOffMap, openFortyPoints, switchOff } from './support/fortyPoints';

const POINT_LOOK = { shape: 'circle', color: '#FFD60A', sizePx: 14 };
const GOSSAN_LOOK = { shape: 'star', color: '#FF4545', sizePx: 22 };

async function expectLook(page: Page, name: string, look) {
  await openMap(page);
  await expect.poll(async () => (await markerOnScreen(page, name)).properties).toMatchObject(look);
}

/** Logs P41 in a new style, made from its picker. */
async function logGossan(page: Page) {
  await openFortyPoints(page);
  await button(page, 'New point').click();
  await field(page, 'Point ID').fill('P41');
  await typePosition(page, '-30.7465', '121.4725');
  await picker(page, 'Marker style').click();
  await button(page, 'New style').click();
  await field(page, 'Style name').fill('Gossan');
  for (const choice of ['Star', 'Large', 'Red']) await radio(page, choice).click();
  await expect(page.getByRole('img', { name: 'Preview: star, #FF4545, size 22' })).toBeVisible();
  await button(page, 'Save').click();
  await expect(picker(page, 'Marker style')).toContainText('Gossan');
  await button(page, 'Save').click();
  await expect(notice(page)).toContainText('Saved point P41');
}

test.describe('marker styles', { tag: '@visibility' }, () => {
  test('a style made from the picker is drawn, and the next point starts with it', async ({ page }) => {
    await logGossan(page);
    await expect(row(page, 'P41').getByTestId('symbol star #FF4545')).toBeVisible();
    await expectLook(page, 'P41', GOSSAN_LOOK);
    await expectLook(page, 'P40', POINT_LOOK);

    await restart(page);
    await openTab(page, 'Points');
    await switchOff(page, 'Marker style', 'Gossan');
    await expectOffMap(page, ['P41'], ['P41']);
    await openTab(page, 'Points');
    await button(page, 'New point').click();
    await expect(picker(page, 'Marker style')).toContainText('Gossan');
    await button(page, 'Back').click();
    await openTab(page, 'Drillholes');
    await button(page, 'New drillhole').click();
    await expect(picker(page, 'Marker style')).toContainText('Drillhole');
  });

  test('deleting a style keeps its markers, and restoring it brings their look back', async ({ page }) => {
    await logGossan(page);
    await openFromMenu(page, 'Marker styles');
    await expect(row(page, 'Gossan')).toContainText('1 point');
    await row(page, 'Gossan').click();
    await button(page, 'Delete style').click();
    await expect(page.getByText('1 marker will stay on the map')).toBeVisible();
    await button(page, 'Delete').click();
    await expect(row(page, 'Target')).toBeVisible();
    await expect(row(page, 'Gossan')).toHaveCount(0);
    await button(page, 'Back').click();
    await expectLook(page, 'P41', POINT_LOOK);

    await openFromMenu(page, 'Deleted records');
    await button(page, 'Restore marker style Gossan').click();
    await button(page, 'Back').click();
    await expectLook(page, 'P41', GOSSAN_LOOK);
  });

  test('a built-in style can be changed, but not deleted', async ({ page }) => {
    await openFortyPoints(page);
    await openFromMenu(page, 'Marker styles');
    await row(page, 'Drillhole').click();
    await radio(page, 'Square').click();
    await field(page, 'Colour code').fill('teal');
    await button(page, 'Save').click();
    await expect(page.getByText('Choose a colour above, or type a code')).toBeVisible();
    await field(page, 'Colour code').fill('0aa');
    await button(page, 'Save').click();

    await row(page, 'Drillhole').click();
    await expect(field(page, 'Colour code')).toHaveValue('#00AAAA');
    await expect(button(page, 'Delete style')).toHaveCount(0);
    await button(page, 'Cancel').click();
    await expect(button(page, 'New style')).toBeVisible();
    await button(page, 'Back').click();
    await expectLook(page, 'DH1', { shape: 'square', color: '#00AAAA', sizePx: 18 });
  });
});
