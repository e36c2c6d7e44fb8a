import { button, card, expect, field, openTab, restart, tab, test, typeInto } from './support';
import { hole, openProjectOf, run } from './support/records';

test.beforeEach(async ({ page }) => {
  const collar = { azimuthDeg: 90, dipDeg: -60, totalDepthM: 300 };
  await openProjectOf(page, [hole('DDH-1', 0, 0, collar), run('DDH-1', 223, 226, 3)]);
  await openTab(page, 'Drillholes');
  await card(page, /^DDH-1/).click();
});

test('typed stations bend the hole, and turn a plane that rested on the collar', async ({ page }) => {
  await openTab(page, 'Structures');
  await button(page, 'Add structure').click();
  await typeInto(page, { Depth: '225', Alpha: '45', Beta: '90' });
  await expect(page.getByText(/collar direction alone/)).toBeVisible();
  await button(page, 'Save').click();
  await expect(card(page, /225.00 m/)).toContainText('333.4/52.2');
  await openTab(page, 'Log');
  await expect(page.getByText(/^No survey: /)).toBeVisible();

  await openTab(page, 'Survey');
  await button(page, 'New station').click();
  await typeInto(page, { Depth: '150', Azimuth: '960', Dip: '54' });
  await button(page, 'Save & next').click();
  await expect(field(page, 'Azimuth')).toHaveAttribute('aria-invalid', 'true');
  await typeInto(page, { Azimuth: '96' });
  await button(page, 'Save & next').click();
  await expect(field(page, 'Depth')).toHaveValue('300.00');
  await typeInto(page, { Azimuth: '201', Dip: '48' });
  await expect(page.getByText(/Check the reading/)).toBeVisible();
  await typeInto(page, { Azimuth: '102' });
  await restart(page);
  await button(page, 'Save').click();

  await openTab(page, 'Survey');
  await expect(page.getByText('174.5 m east, 19.7 m south, 242.3 m lower')).toBeVisible();
  await openTab(page, 'Structures');
  await expect(card(page, /225.00 m/)).toContainText('337/56.6');
  await openTab(page, 'Log');
  await expect(page.getByRole('img', { name: /^Strip log/ })).toBeVisible();
  await expect(page.getByText(/^No survey: /)).toBeHidden();
});

test('slips warn as they are typed, and wait in one list until they are mended', async ({ page }) => {
  async function slip(kind, add, typed, warning) {
    await openTab(page, kind);
    await button(page, add).click();
    await typeInto(page, typed);
    await expect(page.getByText(warning)).toBeVisible();
    await button(page, 'Save').click();
  }
  await slip('Runs', 'New run', { To: '292', Recovered: '3' }, 'Unusually long: 66.00 m');
  await slip('Samples', 'New sample', { From: '224', To: '297' }, 'Unusually long: 73.00 m');
  await slip('Structures', 'Add structure', { Depth: '299', Alpha: '45' }, 'Below the last run');

  await openTab(page, 'To check: 3');
  await expect(card(page, /Unusually long|Below the last run/)).toHaveText([/^Sample/, /^Run/, /299.00 m/]);
  await card(page, /^Run 226/).click();
  await typeInto(page, { To: '229' });
  await button(page, 'Save').click();
  await expect(tab(page, 'To check: 2')).toBeVisible();
});
