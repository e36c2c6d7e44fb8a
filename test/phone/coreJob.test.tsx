// The core job through the real screens and the phone's adapters. Each test goes on from the one before.
import { act, screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { control, launch, press, screenText, settle, typeInto } from '@test/support/phone/app';
import { fillDisk } from '@test/support/phone/disk';
import { sendFix } from '@test/support/phone/location';

jest.setTimeout(300_000);

const expectText = (pattern) => expect(screenText()).toMatch(pattern);
const expectRow = (name) => expect(control(name)).toBeOnTheScreen();
// React Navigation gives its tabs the role of buttons on iOS.
const openTab = (name) => press(name, Platform.OS === 'ios' ? 'button' : 'tab');

async function takeFix() {
  act(() => sendFix({ latitude: -30.75, longitude: 121.47, accuracy: 4, altitude: 400 }));
  await settle();
}

async function openHole() {
  await openTab(/^Drillholes/);
  await press(/^DH-001/);
}

/** The values are those of the rulings: the surveyed hole runs 099.2/-51.0 at 225 m. */
async function expectHoleLogged() {
  await openHole();
  expectRow(/^Run 224.00–227.00 m, TCR 90, SCR 80, RQD 60/);
  await press('Structures', 'tab');
  expectText(/337\/56.6/);
  await press('Back');
}

test('a point, a surveyed hole, a run and a structure are logged, and the point is hidden', async () => {
  await launch();
  await press('New project');
  await typeInto({ 'Project name': 'Ünzen' });
  await press('Save');
  await press(/^Ünzen/);

  await press('New point');
  await takeFix();
  await press('Save');

  await openTab(/^Drillholes/);
  await press('New drillhole');
  await takeFix();
  await press('Drilling', 'tab');
  await typeInto({ Azimuth: '090', Dip: '60', 'Total depth': '300' });
  await press('Save');

  await press('Survey', 'tab');
  await press('New station');
  await typeInto({ Depth: '150', Azimuth: '096', Dip: '54' });
  await press('Save & next');
  await typeInto({ Depth: '300', Azimuth: '102', Dip: '48' });
  await press('Save');
  expectText(/174.5 m east, 19.7 m south, 242.3 m lower/);

  await press('Runs', 'tab');
  await press('New run');
  await typeInto({ From: '224', To: '227', Recovered: '2,7', Solid: '2.4', 'Pieces ≥10 cm': '1.5+0.3' });
  await press('Add structure');
  await typeInto({ Depth: '225', Alpha: '45', Beta: '90' });
  await press('Save structure');
  await press('Save');
  await press('Back');
  await expectHoleLogged();

  await openTab(/^Points/);
  await press('Hide P-001');
  expectRow('Show P-001');
});

test('all of it is there after a restart, with the elevation above sea level', async () => {
  await launch();
  expectRow('Show P-001');
  await press(/^P-001/);
  await press('Location', 'tab');
  // Android gives the height above the ellipsoid.
  const elevationM = Number(screen.getByLabelText('Elevation').props.value);
  expect(Math.abs(elevationM - (Platform.OS === 'android' ? 422.9 : 400))).toBeLessThan(1);
  await press('Back');
  await expectHoleLogged();
});

test('a full disk gives an error and keeps the form, which saves once there is space', async () => {
  await launch();
  await openHole();
  await press('New run');
  await typeInto({ Recovered: '3' });
  await settle();

  const freeDisk = fillDisk(40);
  await press('Save');
  expectText(/The storage is full/);
  expect(screen.queryByText(/^Saved/)).toBeNull();
  expect(screen.getByLabelText('Recovered').props.value).toBe('3');

  freeDisk();
  await press('Save');
  await launch();
  expect(screen.queryAllByRole('alert')).toEqual([]);
  await openHole();
  expectRow(/^Run 227.00–230.00 m, TCR 100/);
});

test('a cancelled share is no backup, and a sent archive restores the deleted project', async () => {
  const workspace = await launch();
  await press('Menu');
  await press('Export/Merge', 'menuitem');
  await press('Export full archive');
  await press(/^No/);
  expectText(/\d changes not exported/);
  await press('Export full archive');
  await press('Yes');
  expect(screen.queryByText(/\d changes not exported/)).toBeNull();

  const sent = new File(Paths.cache, 'received.zip');
  sent.write(await new File(shareAsync.mock.lastCall[0]).bytes());
  const [{ id }] = await workspace.library.list();
  await Promise.all([workspace.switchTo(null), settle()]);
  await workspace.library.remove(id);

  await launch();
  expect(screen.queryByText('Ünzen')).toBeNull();
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ uri: sent.uri, name: sent.name, size: sent.size }] });
  await press('Import archive');
  await press('Import');
  expectRow('Show P-001');
  await expectHoleLogged();
});
