import { chromiumOptions } from '../scripts/support/chromium';
import { lyingOn } from '../test/support/compass';
import {
  button,
  chooseMapTool,
  createProject,
  expect,
  openMap,
  openTab,
  pick,
  tapMarker,
  test,
  typeInto,
  typePosition,
} from './support';

const options = chromiumOptions();
test.use({
  launchOptions: {
    ...options,
    args: [...(options.args ?? []), '--enable-features=GenericSensorExtraClasses'],
  },
});

async function layPhone(page, dipDir, dip) {
  const { up, fieldMicrotesla } = lyingOn(dipDir, dip, { strength: 57 });
  const devtools = await page.context().newCDPSession(page);
  const accelerometer = { x: up.x * 9.81, y: up.y * 9.81, z: up.z * 9.81 };
  for (const [type, xyz] of Object.entries({ accelerometer, magnetometer: fieldMicrotesla })) {
    await devtools.send('Emulation.setSensorOverrideEnabled', { enabled: true, type });
    await devtools.send('Emulation.setSensorOverrideReadings', { type, reading: { xyz } });
  }
}

test('a reading reaches the form, and the map turns with the phone', async ({ page }) => {
  await createProject(page);
  await page.context().grantPermissions(['accelerometer', 'magnetometer']);
  await layPhone(page, 120, 45);
  await button(page, 'New point').click();
  await typePosition(page);
  await openTab(page, 'Structures');
  await button(page, 'Compass').click();
  await expect(page.getByTestId('reading')).toHaveText(/^(119|120)/);
  await expect(button(page, 'Accept')).toBeDisabled();
  await page.getByRole('button', { name: /^Declination/ }).click();
  await typeInto(page, { Declination: '10' });
  await page.getByRole('radio', { name: 'East' }).click();
  await button(page, 'Save').click();
  await expect(page.getByTestId('reading')).toHaveText(/^(129|130)/);
  // The form's Save comes up under the finger.
  await button(page, 'Accept').dblclick({ delay: 80 });
  await expect(page.getByText('magnetic, declination 10° east')).toBeVisible();
  await button(page, 'Measure with compass').click();
  await button(page, 'Accept').dblclick({ delay: 80 });
  await pick(page, 'Type', 'Foliation');
  await expect(page.getByRole('heading', { name: 'New structure' })).toBeVisible();
  await button(page, 'Save').click();
  await expect(page.getByRole('button', { name: /Foliation (129|130)/ })).toBeVisible();
  await button(page, 'Save').click();

  await openMap(page);
  await chooseMapTool(page, 'Compass lock');
  const bearing = () => page.getByTestId('map').evaluate(({ map }: any) => Math.round(map.getBearing()));
  await expect.poll(bearing).toBe(130);
  await tapMarker(page, 'P-001');
  await expect(page.getByRole('heading', { name: 'P-001' })).toBeVisible();
  await page.getByRole('button', { name: 'Back to north' }).click();
  await expect.poll(bearing).toBe(0);
});
