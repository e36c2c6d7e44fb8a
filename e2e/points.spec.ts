import {
  button,
  createProject,
  expect,
  field,
  openSeededProject,
  openTab,
  picker,
  row,
  tab,
  test,
} from './support';

const OUTCROP = { latitude: -30.75, longitude: 121.47, accuracy: 4 };

async function openPoints(page) {
  await createProject(page);
  await openTab(page, 'Points');
}

async function startPoint(page) {
  await button(page, 'New point').click();
  await expect(page.getByText('GPS fix')).toBeVisible();
}

async function savePoint(page, name) {
  await button(page, 'Save').click();
  await expect(row(page, name)).toBeVisible();
  await expect(button(page, 'Save')).toHaveCount(0);
}

async function pickCode(page, name, typed, choice) {
  await picker(page, name).click();
  await page.getByRole('dialog').getByRole('searchbox').fill(typed);
  await page.getByRole('dialog').getByText(choice, { exact: true }).click();
}

test(
  'with GPS denied, typed WGS 84 shows as UTM and saves as manual',
  { tag: '@check-02' },
  async ({ page }) => {
    await openPoints(page);
    await button(page, 'New point').click();
    await expect(page.getByText('Location is denied')).toBeVisible();
    await page.getByRole('radio', { name: 'WGS 84' }).click();

    // As on a phone, whose number pad has neither a minus nor a tab key.
    await field(page, 'Latitude').tap();
    await button(page, 'Minus').tap();
    await page.keyboard.type('30.75');
    await button(page, 'Next').tap();
    await expect(field(page, 'Longitude')).toBeFocused();
    // In a browser the field selects its text a tick after the focus, which only a robot can beat.
    await page.evaluate(() => new Promise((resume) => setTimeout(resume)));
    await page.keyboard.type('121.47');
    await expect(page.getByText('51 south, E 353548.897, N 6597103.888')).toBeVisible();
    await savePoint(page, 'P-001');

    await row(page, 'P-001').click();
    await page.getByRole('button', { name: /^Manual position/ }).click();
    await expect(field(page, 'Easting')).toHaveValue('353548.897');
    await expect(field(page, 'Northing')).toHaveValue('6597103.888');
  },
);

test('a blocked save opens the step at fault and keeps what was typed', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 460 });
  await openPoints(page);
  await button(page, 'New point').click();
  await openTab(page, 'Geology');
  await field(page, 'Description').fill('Rusty float');
  await button(page, 'Save').click();
  await expect(page.getByText('Take a GPS fix, or type the coordinates')).toBeInViewport();
  await expect(tab(page, 'Location, has an error')).toBeVisible();
  await openTab(page, 'Geology');
  await expect(field(page, 'Description')).toHaveValue('Rusty float');
});

test('the 10,000th point is found by search and edited', async ({ page }) => {
  await openSeededProject(page, 'large');
  await openTab(page, 'Points');
  await expect(row(page, 'P-001')).toBeVisible();

  // The list must stay virtualised under an editor too.
  await row(page, 'P-001').click();
  await expect(page.getByRole('heading', { name: 'P-001' })).toBeVisible();
  expect(await page.getByText(/^P-\d+$/).count()).toBeLessThan(50);
  await savePoint(page, 'P-001');

  await page.getByRole('searchbox', { name: 'Search points' }).fill('p10000');
  await row(page, 'P-10000').click();
  await openTab(page, 'Geology');
  await pickCode(page, 'Lithology', 'kimb', 'KIM Kimberlite');
  await savePoint(page, 'P-10000');
  await expect(row(page, 'P-10000')).toContainText('Kimberlite');
});

test('the keypad bar moves no button, and keeps the next field in sight', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 400 });
  await openPoints(page);
  await button(page, 'New point').click();
  const before = await button(page, 'Save').boundingBox();
  await field(page, 'Northing').tap();
  await button(page, 'Next').tap();
  await expect(field(page, 'Zone')).toBeFocused();
  const bar = await page.getByRole('toolbar').boundingBox();
  const zoneBottom = () => field(page, 'Zone').evaluate((input) => input.getBoundingClientRect().bottom);
  await expect.poll(zoneBottom).toBeLessThanOrEqual(bar.y);
  expect(await button(page, 'Save').boundingBox()).toEqual(before);
});

test('a long list shows the point that was just added', async ({ page, context }) => {
  await context.grantPermissions(['geolocation']);
  await openSeededProject(page, 'large');
  await openTab(page, 'Points');
  // Not before the project is open: by then the fix could be stale.
  await context.setGeolocation(OUTCROP);
  await startPoint(page);
  await savePoint(page, 'P-10001');
  await expect(row(page, 'P-10001')).toBeInViewport({ ratio: 1 });
});

test.describe('with a GPS fix', () => {
  test.use({ permissions: ['geolocation'], geolocation: OUTCROP });
  test.beforeEach(({ page }) => openPoints(page));

  test('a point takes codes, and the next on the same rock takes three taps', async ({ page }) => {
    await startPoint(page);
    await pickCode(page, 'Lithology', 'granite', 'GRT Granite');
    await pickCode(page, 'Alteration', 'ser', 'SER Sericite');
    await picker(page, 'Weathering').click();
    await page.getByRole('radio', { name: 'W2 Slightly weathered' }).click();
    await savePoint(page, 'P-001');
    await expect(row(page, 'P-001')).toContainText('Granite · SER · W2');

    await button(page, 'New point').tap();
    await expect(page.getByText('GPS fix')).toBeVisible();
    await page.getByRole('checkbox', { name: 'GRT Granite' }).tap();
    await button(page, 'Save').tap();
    await expect(row(page, 'P-002')).toContainText('Granite');

    await page.getByRole('searchbox', { name: 'Search points' }).fill('sericite');
    await expect(page.getByText('1 of 2 points')).toBeVisible();
    await expect(row(page, 'P-001')).toBeVisible();
  });

  test('a missing code is added, and is offered for the next point', async ({ page }) => {
    await startPoint(page);
    await openTab(page, 'Geology');
    await pickCode(page, 'Lithology', 'QFP Quartz porphyry', 'Meaning: Quartz porphyry');
    await savePoint(page, 'P-001');
    await startPoint(page);
    await openTab(page, 'Geology');
    await pickCode(page, 'Lithology', 'qfp', 'QFP Quartz porphyry');
    await expect(picker(page, 'Lithology')).toContainText('QFP Quartz porphyry');
  });

  test('an ID is never given twice', async ({ page }) => {
    await startPoint(page);
    await savePoint(page, 'P-001');
    await startPoint(page);
    await openTab(page, 'Location');
    await field(page, 'Point ID').fill('p-001');
    await button(page, 'Save').click();
    await expect(page.getByText('There is already a point P-001')).toBeVisible();
    await field(page, 'Point ID').fill('P-002');
    await savePoint(page, 'P-002');

    await row(page, 'P-002').click();
    await button(page, 'Delete point').click();
    await expect(page.getByText('1 point', { exact: true })).toBeVisible();
    await expect(button(page, 'Save')).toHaveCount(0);
    await startPoint(page);
    await openTab(page, 'Location');
    await expect(field(page, 'Point ID')).toHaveValue('P-003');
  });

  test('adding a structure to a new point saves the point first', async ({ page }) => {
    await startPoint(page);
    await openTab(page, 'Structures');
    await button(page, 'Add structure').click();
    await field(page, 'Dip direction').fill('120');
    await field(page, 'Dip').fill('45');
    await button(page, 'Save').last().click();
    await expect(page.getByText('Bedding 120/45', { exact: true })).toBeVisible();
    await expect(button(page, 'Back')).toHaveCount(1);
    await button(page, 'Back').click();
    await expect(row(page, 'P-001')).toContainText('1 structure');
  });
});
