import { button, expect, field, openTab, radio, restart, test } from './support';

const KALGOORLIE = { latitude: -30.75, longitude: 121.47 };

async function openPoint(page) {
  await page.getByRole('button', { name: /^P-001/ }).click();
  await openTab(page, 'Location');
}

/** Opens a new point in a new UTM project that fixes no zone. */
async function startPoint(page) {
  await page.goto('/');
  await button(page, 'New project').click();
  await field(page, 'Project name').fill('Test');
  await button(page, 'Save').click();
  await page.getByRole('button', { name: /^Test/ }).click();
  await page.getByRole('tab', { name: /Points/ }).click();
  await button(page, 'New point').click();
  await openTab(page, 'Location');
}

async function save(page) {
  await button(page, 'Save').click();
  await expect(button(page, 'Save')).toBeHidden();
}

/** Every line of the project's files that holds a position. */
function storedPositions(page) {
  return page.evaluate(async () => {
    async function linesIn(entry) {
      // Drafts and the card's summary lie beside the records, and change in the background.
      if (entry.kind === 'file' && !/^(journal|snapshot)/.test(entry.name)) return [];
      if (entry.kind === 'file') return (await (await entry.getFile()).text()).split('\n');
      const lines = [];
      for await (const child of entry.values()) lines.push(...(await linesIn(child)));
      return lines;
    }
    const projects = await (await navigator.storage.getDirectory()).getDirectoryHandle('projects');
    return (await linesIn(projects)).filter((line) => line.includes('"lat"'));
  });
}

test.describe('with location allowed', () => {
  test.use({ permissions: ['geolocation'], geolocation: { ...KALGOORLIE, accuracy: 10 } });

  test('a fix of 10.0 m is taken by itself, and stored with its accuracy', async ({ page }) => {
    await startPoint(page);
    await expect(field(page, 'Easting')).toHaveValue('353548.897');
    await expect(field(page, 'Northing')).toHaveValue('6597103.888');
    await expect(page.getByRole('radio', { name: 'South' })).toBeChecked();
    await expect(field(page, 'Elevation')).toHaveValue('');
    await save(page);
    await restart(page);
    await page.getByRole('tab', { name: /Points/ }).click();
    await openPoint(page);
    await expect(page.getByText('GPS fix ±10.0 m')).toBeVisible();
  });

  test('a fix taken by itself is nothing to ask about on leaving', async ({ page }) => {
    await startPoint(page);
    await expect(page.getByText('GPS fix ±10.0 m')).toBeVisible();
    await button(page, 'Back').click();
    await expect(button(page, 'Save')).toBeHidden();
  });

  test('a fix of 10.1 m needs confirming', async ({ page, context }) => {
    await context.setGeolocation({ ...KALGOORLIE, accuracy: 10.1 });
    await startPoint(page);
    await expect(page.getByText(/^GPS .*: ±10.1 m, weak/)).toBeVisible();
    await button(page, 'Use GPS').click();
    await expect(page.getByText('Its accuracy is ±10.1 m, and your limit is ±10.0 m')).toBeVisible();
    await button(page, 'Wait').click();
    await expect(field(page, 'Easting')).toHaveValue('');

    await button(page, 'Use GPS').click();
    await button(page, 'Use it').click();
    await expect(page.getByText('GPS fix ±10.1 m')).toBeVisible();
  });

  test('a fix older than 30 s needs confirming', async ({ page }) => {
    await page.clock.install();
    await startPoint(page);
    await expect(page.getByText('GPS fix ±10.0 m')).toBeVisible();
    await page.clock.fastForward(45_000);
    await button(page, 'Use GPS').click();
    await expect(page.getByText(/old, and you may have moved since/)).toBeVisible();
  });

  test('a good fix fills fields that were only tapped, and leaves typed ones alone', async ({
    page,
    context,
  }) => {
    await context.setGeolocation({ ...KALGOORLIE, accuracy: 50 });
    await startPoint(page);
    await field(page, 'Easting').fill('35');
    await context.setGeolocation({ ...KALGOORLIE, accuracy: 3 });
    await expect(page.getByText(/^GPS .*: ±3.0 m/)).toBeVisible();
    await expect(field(page, 'Easting')).toHaveValue('35');

    await field(page, 'Easting').fill('');
    await expect(field(page, 'Easting')).toBeFocused();
    await context.setGeolocation({ ...KALGOORLIE, accuracy: 4 });
    await expect(field(page, 'Easting')).toHaveValue('353548.897');
    await expect(field(page, 'Easting')).not.toBeFocused();
  });

  test('a good fix far from where the point was begun is asked about, even after a kill', async ({
    page,
    context,
  }) => {
    await context.setGeolocation({ ...KALGOORLIE, accuracy: 40 });
    await startPoint(page);
    await openTab(page, 'Geology');
    await expect(page.getByText(/±40.0 m, weak/)).toBeVisible();
    await field(page, 'Description').fill('Gossan');
    await restart(page);
    await context.setGeolocation({ ...KALGOORLIE, latitude: -30.74, accuracy: 4 });
    await expect(page.getByText('GPS fix ±4.0 m')).toBeVisible();
    await button(page, 'Save').click();
    await expect(page.getByRole('dialog')).toContainText('1.109 km from where this was begun');
    await button(page, 'Keep editing').click();
    await button(page, 'Use the first fix, ±40.0 m').click();
    await save(page);
    await expect(page.getByText('51 south, E 353549, N 6597104')).toBeVisible();
  });

  test('a saved point moves only when asked to, and keeps its elevation', async ({ page, context }) => {
    await startPoint(page);
    await expect(page.getByText('GPS fix ±10.0 m')).toBeVisible();
    await field(page, 'Elevation').fill('412');
    await save(page);
    await context.setGeolocation({ latitude: -30.7, longitude: 121.53, accuracy: 3 });
    await openPoint(page);
    await radio(page, 'WGS 84').click();
    await expect(page.getByText(/^GPS .*: ±3.0 m/)).toBeVisible();
    await button(page, 'Use GPS').click();
    await expect(page.getByText('Move it by 7.984 km?')).toBeVisible();
    await button(page, 'Leave it').click();
    await expect(field(page, 'Latitude')).toHaveValue('-30.75');
    await button(page, 'Use GPS').click();
    await button(page, 'Move it').click();
    await expect(field(page, 'Latitude')).toHaveValue('-30.7');
    await expect(field(page, 'Elevation')).toHaveValue('412');
    await expect(page.getByText('GPS fix ±3.0 m')).toBeVisible();
  });

  test('switching the system and saving changes nothing, and editing clears the accuracy', async ({
    page,
  }) => {
    await startPoint(page);
    await expect(page.getByText('GPS fix ±10.0 m')).toBeVisible();
    await save(page);
    const stored = await storedPositions(page);
    expect(stored).toEqual([expect.stringContaining('"accuracyM":10,')]);

    await openPoint(page);
    for (const system of ['WGS 84', 'UTM', 'Gauss-Krüger']) await radio(page, system).click();
    await save(page);
    expect(await storedPositions(page)).toEqual(stored);

    await openPoint(page);
    await field(page, 'Easting').fill('353550');
    await expect(page.getByText('Manual position', { exact: true })).toBeVisible();
    await save(page);
    expect((await storedPositions(page)).at(-1)).toContain('"accuracyM":null,"source":"manual"');
  });
});

test.describe('with location denied', () => {
  test.use({ permissions: [] });

  test('UTM is typed, and its hemisphere is never assumed', async ({ page }) => {
    await startPoint(page);
    await expect(page.getByText(/^Location is denied/)).toBeVisible();
    await button(page, 'Save').click();
    await expect(page.getByText('Take a GPS fix, or type the coordinates')).toBeVisible();

    await field(page, 'Easting').fill('6597103.888');
    await field(page, 'Northing').fill('353548,897');
    await field(page, 'Zone').fill('51');
    await expect(page.getByText('Choose north or south')).toBeVisible();
    await radio(page, 'South').click();
    await expect(page.getByText(/that it is not the northing/)).toBeVisible();

    await field(page, 'Easting').fill('353548,897');
    await field(page, 'Northing').fill('6597103.888');
    await expect(page.getByText('WGS 84 -30.75000000, 121.47000000')).toBeVisible();
    await save(page);
    await expect(page.getByText('51 south, E 353549, N 6597104')).toBeVisible();
  });

  test('Gauss-Krüger is typed with its zone in the easting', async ({ page }) => {
    await startPoint(page);
    await radio(page, 'Gauss-Krüger').click();
    await field(page, 'Northing (X)').fill('6182341.067');
    await field(page, 'Easting (Y)').fill('413305.557');
    await button(page, 'Save').click();
    await expect(page.getByText(/^Start the easting with its zone/)).toBeVisible();

    await radio(page, 'WGS 84').click();
    await expect(page.getByText(/^Finish the Gauss-Krüger coordinates/)).toBeVisible();
    await radio(page, 'Gauss-Krüger').click();
    await field(page, 'Easting (Y)').fill('7413305.557');
    await save(page);

    await openPoint(page);
    await radio(page, 'Gauss-Krüger').click();
    await expect(field(page, 'Northing (X)')).toHaveValue('6182341.067');
    await expect(field(page, 'Easting (Y)')).toHaveValue('7413305.557');
    await radio(page, 'WGS 84').click();
    expect(Number(await field(page, 'Latitude').inputValue())).toBeCloseTo(55.7558, 7);
    expect(Number(await field(page, 'Longitude').inputValue())).toBeCloseTo(37.6173, 7);
  });
});
