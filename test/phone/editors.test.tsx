// Through the real screens: open a saved record, switch every choice and back, save, and nothing has changed.
// routes.test.tsx fails for a screen with a Save button that is not among EDITORS.
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import fc from 'fast-check';
import { Platform } from 'react-native';

import { BLANK_PROJECT } from '@/records/kinds/project';
import { settingsChanged } from '@/state/settings';
import { store } from '@/state/store';
import { goTo, launch, navigation, press, settle } from '@test/support/phone/app';
import { EDITORS, PARENTS, PROJECTS, SETTINGS } from '@test/support/phone/editors';

jest.setTimeout(300_000);

/** Few, as each goes through every control. The two platforms draw different records. */
const RUNS = {
  numRuns: 2,
  seed: fc.readConfigureGlobal().seed + Number(Platform.OS === 'ios'),
  endOnFailure: true,
};
/** A longer list is one of codes, and its first stands for the rest. */
const MOST_TYPES = 12;

const switched = new Set();

const settled = async (work) => (await Promise.all([work, settle()]))[0];
const labelOf = ({ props }) => props['aria-label'] ?? props.accessibilityLabel;
/** Queries by role find only what a screen reader stops at, which a group is not. */
const groups = (role) =>
  screen.UNSAFE_root.findAll(({ type, props }) => type === 'View' && props.role === role);

async function tap(control) {
  fireEvent.press(control);
  await settle(200);
}

async function throughRadios(name) {
  const radios = (state) =>
    within(groups('radiogroup').find((group) => labelOf(group) === name)).queryAllByRole('radio', state);
  const [chosen] = radios({ checked: true });
  if (!chosen) return;
  for (const radio of [...radios({ checked: false }), chosen]) await tap(radio);
  switched.add(name);
}

async function throughPicker(name) {
  const picker = screen.getByRole('combobox', { name });
  const [chosen] = picker.props.accessibilityValue.text.split(' + ');
  const sheet = () => within(groups('dialog')[0]);
  await tap(picker);
  const count = sheet().getAllByRole('radio').length;
  for (let place = 0; place < (count > MOST_TYPES ? 1 : count); place++) {
    if (place > 0) await tap(picker);
    await tap(sheet().getAllByRole('radio')[place]);
  }
  if (!chosen) return press(`Clear ${name.toLowerCase()}`);
  await tap(picker);
  const search = sheet().queryByLabelText('Search');
  if (search) fireEvent.changeText(search, chosen);
  await tap(sheet().getAllByText(chosen).at(-1));
  switched.add(name);
}

async function switchAllAndBack() {
  for (const name of groups('radiogroup').map(labelOf)) await throughRadios(name);
  for (const name of screen.queryAllByRole('combobox').map(labelOf)) await throughPicker(name);
}

test.each(Object.entries(EDITORS))('%s', async (route, { kind, params, cases = [fc.constant(null)] }) => {
  const workspace = await launch();
  const { id: projectId } = await settled(workspace.library.create({ ...BLANK_PROJECT, name: route }));
  const openProject = () => settled(workspace.library.open(projectId));
  await settled((await openProject()).saveAll(PARENTS));
  await settled(workspace.switchTo(route === 'ProjectEditor' ? null : projectId));
  const home = navigation.getCurrentRoute().name;
  const stored = async () => {
    const project = await openProject();
    return [store.getState().settings, project.settings, kind && project.get(kind, kind)];
  };
  for (const records of cases) {
    const unchanged = async (settings, project, fields) => {
      act(() => void store.dispatch(settingsChanged(settings)));
      const changes = [
        { kind: 'project', id: projectId, fields: project },
        ...(kind ? [{ kind, id: kind, fields }] : []),
      ];
      await settled((await openProject()).saveAll(changes));
      const before = await stored();

      await goTo(route, params ?? { projectId });
      const steps = screen.queryAllByRole('tab');
      if (steps.length === 0) await switchAllAndBack();
      for (const step of steps) await tap(step).then(switchAllAndBack);
      await press('Save');

      expect(navigation.getCurrentRoute().name).toBe(home);
      expect(await stored()).toEqual(before);
    };
    await fc.assert(fc.asyncProperty(SETTINGS, PROJECTS, records, unchanged), RUNS);
  }
});

test('the types and modes were among what was switched', () => {
  expect([...switched]).toEqual(
    expect.arrayContaining(['Type', 'Measured as', 'Coordinate system', 'Hole or point', 'Shape']),
  );
});
