import { BLANK_HOLE } from '../src/geology/holes/holeForm';
import { givenRun } from '../test/support/runs';
import {
  addHole,
  addRun,
  button,
  createProject,
  expect,
  field,
  openTab,
  restart,
  test,
  typeInto,
  typeRun,
} from './support';
import { openProjectOf } from './support/records';

const result = (page, name) => page.getByRole('group', { name, exact: true });
const runRows = (page) => page.getByRole('button', { name: /^Run / });

async function expectResults(page, tcr, scr, rqd) {
  for (const name of [`TCR ${tcr}`, `SCR ${scr}`, `RQD ${rqd}`])
    await expect(result(page, name)).toBeVisible();
}

/** A browser shows no keypad, so take away the 260 that it covers, and 24 of status bar. */
const openKeypad = (page) => page.setViewportSize({ width: 360, height: 740 - 260 - 24 });

/** A field selects its text one tick after it takes the cursor, which only a robot can outrun. */
async function keyIn(page, digits) {
  await page.evaluate(() => new Promise((resolve) => setTimeout(resolve)));
  await page.keyboard.type(digits);
}

async function expectAboveKeypad(page, shown) {
  await expect(shown).toBeInViewport({ ratio: 0.99 });
  await expect(async () => {
    const { y, height } = await shown.boundingBox();
    expect(y + height).toBeLessThanOrEqual((await page.getByRole('toolbar').boundingBox()).y);
  }).toPass({ timeout: 5000 });
}

test.describe('in a hole 20 m deep', () => {
  test.beforeEach(async ({ page }) => {
    await createProject(page);
    await addHole(page, 'DDH-1', { 'Total depth': '20' });
  });

  test(
    'a run shows TCR, SCR and RQD as it is typed, and in the log',
    { tag: '@check-03' },
    async ({ page }) => {
      await button(page, 'New run').click();
      await expectResults(page, '–', '–', '–');
      await typeRun(page, '10.0', '13.0', '2.7', '2.4', '1.8');
      await expectResults(page, 90, 80, 60);
      await button(page, 'Save').click();
      await expect(button(page, 'Run 10.00–13.00 m, TCR 90, SCR 80, RQD 60 fair')).toBeVisible();
      await expect(page.getByText('No runs', { exact: true })).toBeVisible();

      await page.getByRole('button', { name: /^Summary/ }).click();
      await expect(page.getByRole('img', { name: /Metres by RQD class.*Fair 3.00 m/ })).toBeVisible();
      await button(page, 'Back').click();
      await expect(page.getByRole('button', { name: /DDH-1.*3.00 m logged.*RQD 60 fair/ })).toBeVisible();
    },
  );

  test('a run whose To is not below From is blocked on the field', { tag: '@check-04' }, async ({ page }) => {
    await button(page, 'New run').click();
    for (const to of ['13', '10']) {
      await typeRun(page, '13', to, '2.7');
      await button(page, 'Save').click();
      await expect(field(page, 'To')).toHaveAttribute('aria-invalid', 'true');
      await expect(page.getByText('To must be deeper than From')).toBeVisible();
      await expect(field(page, 'Recovered')).toHaveValue('2.7');
    }
    await button(page, 'Back').click();
    await button(page, 'Discard').click();
    await expect(page.getByText('No runs yet. Tap +')).toBeVisible();
  });

  test('a routine run takes at most 16 taps, with everything in sight above the keypad', async ({ page }) => {
    await addRun(page, '10', '13', '3', '3', '3');
    await openKeypad(page);
    await page.evaluate(() => {
      window.taps = 0;
      for (const type of ['pointerdown', 'keydown']) addEventListener(type, () => window.taps++, true);
    });

    await button(page, 'New run').tap();
    await expect(field(page, 'Recovered')).toBeFocused();
    await keyIn(page, '2.70');
    await button(page, 'Next').tap();
    await keyIn(page, '2.40');
    await button(page, 'Next').tap();
    await keyIn(page, '1.80');

    const lengths = ['Recovered', 'Solid', 'Pieces ≥10 cm'].map((name) => field(page, name));
    for (const shown of [...lengths, ...['TCR 90', 'SCR 80', 'RQD 60'].map((name) => result(page, name))]) {
      await expectAboveKeypad(page, shown);
    }
    await expect(button(page, 'Save & next')).toBeInViewport({ ratio: 0.99 });
    await button(page, 'Save & next').tap();

    await expect(field(page, 'From')).toHaveValue('16.00');
    await expect(field(page, 'To')).toHaveValue('19.00');
    await expect(field(page, 'Recovered')).toBeFocused();
    // Twelve keys, two Nexts and the save, plus the one tap that opened the form.
    expect(await page.evaluate(() => window.taps)).toBe(16);
    await button(page, 'Done').tap();
    await expect(button(page, 'Run 13.00–16.00 m, TCR 90, SCR 80, RQD 60 fair')).toBeVisible();
    await expect(runRows(page)).toHaveCount(2);
  });

  test('pieces are summed with the plus key, without the short ones', async ({ page }) => {
    await button(page, 'New run').click();
    await typeRun(page, '0', '1', '1', '1', '0.10');
    for (const piece of ['0.09', '0.45']) {
      await button(page, 'Plus').tap();
      await keyIn(page, piece);
    }
    await expectResults(page, 100, 100, 55);
    await expect(page.getByText('not counted: 0.09')).toBeVisible();
  });

  test('a little over-recovery warns, and more is blocked', async ({ page }) => {
    await button(page, 'New run').click();
    await openKeypad(page);
    await typeRun(page, '1.1', '4.1', '3.06');
    await button(page, 'Save').click();
    await expectAboveKeypad(page, page.getByText('Assign the excess to the run it was drilled in'));
    await typeInto(page, { Recovered: '3,05' });
    await expectAboveKeypad(page, page.getByText('TCR measures 101.7 %'));
    await button(page, 'Save').click();
    await expect(runRows(page)).toHaveAccessibleName(/TCR 100, SCR –, RQD –, TCR measured 101.7/);
  });

  test('an overlap is blocked, and a gap is a row that can be filled', async ({ page }) => {
    await addRun(page, '10', '13');
    await button(page, 'New run').click();
    await typeRun(page, '12.99', '16');
    await button(page, 'Save').click();
    await expect(page.getByText('Overlaps run 10.00–13.00 m')).toBeVisible();
    await typeRun(page, '13.2');
    await expect(page.getByText('Leaves a gap of 0.20 m')).toBeVisible();
    await button(page, 'Save').click();

    const gap = page.getByRole('button', { name: /^Gap of 0.20 m/ });
    await gap.click();
    await typeInto(page, { Recovered: '0' });
    await button(page, 'Save').click();
    await expect(page.getByRole('button', { name: /^Run 13.00–13.20 m, TCR 0/ })).toBeVisible();
    await expect(gap).toBeHidden();
  });

  test('a run below total depth offers to extend the hole, which then cannot be shortened', async ({
    page,
  }) => {
    async function extendTo(to) {
      await button(page, 'New run').click();
      await typeRun(page, '19', to, '3');
      await button(page, 'Save').click();
      await expect(page.getByText("Below the hole's total depth of 20.00 m")).toBeVisible();
      await button(page, `Extend the hole to ${to}.00 m`).click();
      await expect(field(page, 'To')).toHaveAttribute('aria-invalid', 'false');
    }
    await extendTo('28');
    await button(page, 'Back').click();
    await button(page, 'Discard').click();
    await extendTo('22');
    await button(page, 'Save').click();
    await expect(runRows(page)).toHaveAccessibleName('Run 19.00–22.00 m, TCR 100, SCR –, RQD –');

    await button(page, 'Edit collar').click();
    await openTab(page, 'Drilling');
    await typeInto(page, { 'Total depth': '21' });
    await button(page, 'Save').click();
    await expect(page.getByText('This hole is logged to 22.00 m')).toBeVisible();
  });

  test('an untouched run is saved only after a question', async ({ page }) => {
    await addRun(page, '10', '13', '3');
    await button(page, 'New run').click();
    for (const name of ['Media (0)', 'Save & next']) {
      await button(page, name).click();
      await expect(page.getByRole('dialog')).toContainText('Nothing is measured in 13.00–16.00 m');
      await button(page, 'Keep editing').click();
    }
    await button(page, 'Save').click();
    await button(page, 'Save blank run').click();
    await expect(runRows(page)).toHaveCount(2);
  });

  test('a half-typed run comes back after a kill', async ({ page }) => {
    await button(page, 'New run').click();
    await typeRun(page, '10', '13', '2.7', '2.');
    await restart(page);
    await expect(field(page, 'Solid')).toHaveValue('2.');
    await typeInto(page, { Solid: '2.4' });
    await button(page, 'Save').click();
    await expect(runRows(page)).toHaveAccessibleName('Run 10.00–13.00 m, TCR 90, SCR 80, RQD –');
  });

  test('a double tap makes one run', async ({ page }) => {
    await button(page, 'New run').click();
    await typeRun(page, '10', '13', '2.7');
    await button(page, 'Save & next').dblclick({ delay: 60 });
    await expect(field(page, 'From')).toHaveValue('13.00');
    await typeInto(page, { Recovered: '3' });
    await button(page, 'Save').dblclick();
    await expect(button(page, 'New run')).toBeVisible();
    await expect(runRows(page)).toHaveCount(2);
  });

  test('a deleted run can be brought back', async ({ page }) => {
    await addRun(page, '10', '13');
    await runRows(page).click();
    await button(page, 'Delete run').click();
    await expect(page.getByText('No runs yet. Tap +')).toBeVisible();
    await button(page, 'Undo').click();
    await expect(runRows(page)).toHaveCount(1);
  });
});

test('a run is typed and shown in feet', async ({ page }) => {
  await page.addInitScript(() => localStorage.setItem('settings', JSON.stringify({ lengthUnit: 'ft' })));
  await createProject(page);
  await addHole(page);
  await addRun(page, '100', '110', '9', '8', '6');
  await expect(runRows(page)).toHaveAccessibleName('Run 100.00–110.00 ft, TCR 90, SCR 80, RQD 60 fair');
});

test('an impossible run that came as percentages is flagged, and keeps them when corrected', async ({
  page,
}) => {
  await openProjectOf(page, [
    { kind: 'hole', id: 'hole', fields: { ...BLANK_HOLE, name: 'BH-7', lat: 55.9, lon: -4.3 } },
    { kind: 'run', id: 'run', fields: givenRun(17.1, 20.1, 3, 70, 41) },
  ]);

  await openTab(page, 'Drillholes');
  await page.getByRole('button', { name: /BH-7.*1 run to check/ }).click();
  await page.getByRole('button', { name: /^Run .*SCR over TCR/ }).click();
  await expectResults(page, 3, 70, 41);
  await expect(field(page, 'Recovered')).toHaveValue('');
  await typeInto(page, { 'Imported TCR': '93' });
  await button(page, 'Save').click();
  await expect(runRows(page)).toHaveAccessibleName('Run 17.10–20.10 m, TCR 93, SCR 70, RQD 41 poor');
});

test('a key that comes right after the focus replaces the old number, and is kept', async ({ page }) => {
  await createProject(page);
  await addHole(page);
  await addRun(page, '0', '3');
  await page.getByRole('button', { name: 'New run' }).click();
  const to = field(page, 'To');
  // In one task, as on a page too busy to run its timers between the two.
  await to.evaluate((input) => {
    input.focus();
    document.execCommand('insertText', false, '4');
    return new Promise((resume) => setTimeout(resume, 50));
  });
  await page.keyboard.type('.5');
  await expect(to).toHaveValue('4.5');
});

test('Back and keys during a slow save lose nothing, and Undo ends with its project', async ({ page }) => {
  await createProject(page);
  await addHole(page);
  await button(page, 'New run').click();
  await typeRun(page, '0', '3', '2.7');
  await page.evaluate(() => {
    const { createWritable } = FileSystemFileHandle.prototype;
    FileSystemFileHandle.prototype.createWritable = async function (options) {
      await (window as any).disk;
      return createWritable.call(this, options);
    };
  });
  async function whileSaving(label, stray) {
    await page.evaluate(
      () => void Object.assign(window, { disk: new Promise((free) => Object.assign(window, { free })) }),
    );
    await button(page, label).click();
    await stray();
    await page.evaluate(() => (window as any).free());
  }

  await whileSaving('Save & next', () => page.keyboard.type('2.'));
  await page.keyboard.type('8');
  await expect(page.getByRole('status')).toContainText('Saved run 0.00–3.00 m');
  await expect(field(page, 'From')).toHaveValue('3.00');
  await expect(field(page, 'Recovered')).toHaveValue('2.8');

  await whileSaving('Save', () => button(page, 'Back').click());
  await expect(runRows(page)).toHaveCount(2);
  await expect(page.getByRole('dialog')).toBeHidden();

  await button(page, 'New run').click();
  await typeInto(page, { Recovered: '3' });
  await whileSaving('Save', () => button(page, 'Back').click());
  await expect(page.getByRole('status')).toContainText('Saved run 6.00–9.00 m');
  await runRows(page).last().click();
  await button(page, 'Delete run').click();
  await expect(runRows(page)).toHaveCount(2);
  await button(page, 'Back').click();
  await expect(button(page, 'Undo')).toBeVisible();
  await button(page, 'Back').click();
  await expect(button(page, 'New project')).toBeVisible();
  await expect(button(page, 'Undo')).toBeHidden({ timeout: 1000 });
});
