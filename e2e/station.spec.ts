import {
  button,
  card,
  expect,
  field,
  openFromMenu,
  openTab,
  pick,
  picker,
  radio,
  row,
  test,
  typeInto,
} from './support';
import { openProjectOf, point } from './support/records';
import { countDrawn, drawnPole, stereonet } from './support/stereonet';

test.use({
  permissions: ['geolocation', 'camera'],
  geolocation: { latitude: -30.75, longitude: 121.47, accuracy: 4 },
});

const CODES = { lithology: 'GRT', mineralization: 'PY', alteration: 'SER', weathering: 'W2' };
const chip = (page, name) => page.getByRole('checkbox', { name });

test('a station with three recent codes, a plane, a photo and a sample takes at most 15 taps', async ({
  page,
}) => {
  await openProjectOf(page, [point('P-001', 1, 1, CODES)], { crs: 'UTM' });
  await openTab(page, 'Points');
  await page.evaluate(() => {
    window.taps = 0;
    addEventListener('pointerdown', () => window.taps++, true);
  });

  await button(page, 'New point').tap();
  await expect(card(page, 'GPS fix ±4.0 m')).toContainText('51 south, E 353549, N 6597104');
  for (const code of ['GRT Granite', 'PY Pyrite', 'SER Sericite']) await chip(page, code).tap();
  await button(page, 'Add structure').tap();
  for (const [name, text] of [
    ['Dip direction', '120'],
    ['Dip', '35'],
  ]) {
    await field(page, name).tap();
    await field(page, name).fill(text);
  }
  await button(page, 'Save').tap();
  await expect(card(page, 'Bedding 120/35')).toBeVisible();
  await button(page, 'Add photo').tap();
  await expect(page.locator('video')).toHaveJSProperty('readyState', 4);
  await button(page, 'Take photo').tap();
  await expect(card(page, /^Photo, /)).toBeVisible();
  await button(page, 'Add sample').tap();
  await expect(field(page, 'Sample ID')).toBeVisible();
  await button(page, 'Save').tap();
  await expect(card(page, 'S-001')).toBeVisible();
  await button(page, 'Save').tap();

  await expect(row(page, 'P-002')).toContainText('Granite · PY · SER');
  expect(await page.evaluate(() => window.taps)).toBeLessThanOrEqual(15);
});

test('a field takes three codes, each of which is found by search', async ({ page }) => {
  await openProjectOf(page, [point('P-001', 1, 1, CODES)]);
  await openTab(page, 'Points');
  await row(page, 'P-001').click();
  const another = button(page, 'Add another mineralization');
  await another.click();
  await page.getByRole('dialog').getByRole('radio', { name: 'Chalcopyrite' }).click();
  await another.click();
  await page.getByRole('dialog').getByRole('searchbox').fill('Лим Лимонит');
  await button(page, 'Add the code “Лим”').click();
  await expect(picker(page, 'Mineralization')).toContainText(/^PY Pyrite \+ \w+ Chalcopyrite \+ Лим Лимонит/);
  await expect(another).toBeHidden();

  // Picked as the main one, the second changes places with it.
  await picker(page, 'Mineralization').click();
  await page.getByRole('dialog').getByRole('searchbox').fill('Chalcopyrite');
  await page.getByRole('dialog').getByRole('radio', { name: 'Chalcopyrite' }).click();
  await expect(picker(page, 'Mineralization')).toContainText(/^\w+ Chalcopyrite \+ PY Pyrite \+ Лим/);
  await chip(page, 'PY Pyrite').click();
  await button(page, 'Save').click();
  await page.getByRole('searchbox', { name: 'Search points' }).fill('лимонит');
  await expect(row(page, 'P-001')).toContainText(/Granite · \w+\+Лим · SER · W2/);
});

test('by strike, 030/45 has its pole where a line at 300/45 is drawn', async ({ page }) => {
  await openProjectOf(page, [point('P-001', 1, 1)]);
  await openFromMenu(page, 'Settings');
  await radio(page, 'Strike and dip').click();
  await button(page, 'Back').click();
  await openTab(page, 'Points');
  await row(page, 'P-001').click();
  await button(page, 'Add structure').click();
  await typeInto(page, { Strike: '30', Dip: '45' });
  await button(page, 'Save & next').click();
  await expect(page.getByText('Saved bedding 030/45 SE')).toBeVisible();
  await pick(page, 'Type', 'Other');
  await typeInto(page, { Trend: '300', Plunge: '45' });
  await button(page, 'Save').click();
  await expect(card(page, 'Lineation 300/45')).toBeVisible();
  await expect(card(page, 'Bedding 030/45 SE')).toBeVisible();

  await openTab(page, 'Structures');
  await button(page, 'Show on stereonet').click();
  await expect(stereonet(page)).toHaveAccessibleName('Schmidt net, 1 pole, 1 line');
  await stereonet(page).tap({ trial: true });
  expect(await countDrawn(page)).toBe(1);
  const place = { trendDeg: expect.closeTo(300, 0), radius: expect.closeTo(0.541, 2) };
  expect([await drawnPole(page, 'bedding'), await drawnPole(page, 'other', 'lines')]).toEqual([place, place]);

  await button(page, 'Back').click();
  await card(page, 'Bedding 030/45 SE').click();
  await button(page, 'Delete structure').click();
  await expect(page.getByText('Deleted bedding 030/45 SE')).toBeVisible();
});
