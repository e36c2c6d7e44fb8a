import type { Page } from '@playwright/test';

import { button, card, expect, field, openTab, restart, test, typeInto } from './support';
import { hole, openProjectOf, run } from './support/records';

const chip = (page: Page, name: RegExp) => page.getByRole('checkbox', { name });

/** A field selects its text one tick after it takes the cursor, which only a robot can outrun. */
async function keyIn(page: Page, ...numbers: string[]): Promise<void> {
  for (const [place, digits] of numbers.entries()) {
    if (place > 0) await button(page, 'Next').tap();
    await page.evaluate(() => new Promise((resolve) => setTimeout(resolve)));
    await page.keyboard.type(digits);
  }
}

test.beforeEach(async ({ page }) => {
  await openProjectOf(page, [hole('DDH-1', 0, 0, { totalDepthM: 300 }), run('DDH-1', 10, 13, 3)]);
  await openTab(page, 'Drillholes');
  await card(page, /^DDH-1/).click();
  await button(page, 'New run').click({ trial: true });
});

test('a run with a count and three coded joints takes at most 22 taps and 3 changes of screen', async ({
  page,
}) => {
  await page.evaluate(() => {
    const effort = { taps: 0, screens: 0 };
    Object.assign(window, { effort });
    addEventListener('pointerdown', () => effort.taps++, true);
    // Each screen, sheet and dialog brings a Back or Close button with it, and takes it away again.
    const open = () => document.querySelectorAll('[aria-label=Back], [role=dialog]').length;
    let before = open();
    new MutationObserver(() => {
      effort.screens += Math.abs(open() - before);
      before = open();
    }).observe(document.body, { childList: true, subtree: true });
  });

  await button(page, 'New run').tap();
  await expect(field(page, 'Recovered')).toBeFocused();
  await keyIn(page, '2.7', '2.4', '1.8', '7');
  await expect(page.getByRole('group', { name: 'Frequency 2.3 per m' })).toBeVisible();
  await button(page, 'Add structure').tap();
  for (const [depth, beta] of [
    ['13.4', '0'],
    ['14.2', '90'],
    ['15.9', '270'],
  ]) {
    await expect(field(page, 'Depth')).toBeFocused();
    await keyIn(page, depth, '45', beta);
    await chip(page, /^PR/).tap();
    await chip(page, /^CLY/).tap();
    await button(page, depth === '15.9' ? 'Save & next' : 'Save structure').tap();
  }
  await expect(field(page, 'From')).toHaveValue('16.00');
  await expect(field(page, 'Recovered')).toBeFocused();
  await button(page, 'Done').tap();
  await expect(button(page, 'Done')).toHaveCount(0);
  await expect.poll(() => page.evaluate(() => (window as any).effort)).toEqual({ taps: 21, screens: 2 });

  await card(page, /^Run 13.00–16.00 m, TCR 90, SCR 80, RQD 60/).click();
  await expect(field(page, 'Natural fractures')).toHaveValue('7');
  const joints = card(page, /Joint \d/);
  await expect(joints).toHaveText([/270\/75.*PR · CLY/, /333.4\/52.2.*PR · CLY/, /206.6\/52.2.*PR · CLY/]);
});

test('a half-typed structure holds up its run, is asked about, and comes back after a kill', async ({
  page,
}) => {
  await button(page, 'New run').click();
  await typeInto(page, { Recovered: '3', 'Pieces ≥10 cm': '0.5+0.09+1' });
  await button(page, 'Add structure').click();
  await typeInto(page, { Depth: '41.2', Alpha: '95' });
  await expect(page.getByText('Outside this run')).toBeVisible();
  await button(page, 'Save & next').click();
  await expect(page.getByText('Alpha must be 0 to 90')).toBeInViewport();
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();

  await restart(page);
  await expect(field(page, 'Recovered')).toHaveValue('3');
  await expect(field(page, 'Alpha')).toHaveValue('95');
  await typeInto(page, { Alpha: '59' });
  await button(page, 'Save structure').click();
  await typeInto(page, { Depth: '14' });
  await button(page, 'Discard new structure').click();
  await button(page, 'Save').click();

  await card(page, /^Run 13.00/).click();
  await expect(field(page, 'Pieces ≥10 cm')).toHaveValue('0.50+0.09+1.00');
});

test('at large text, no word of the run form is broken', async ({ page }) => {
  await button(page, 'New run').click();
  await typeInto(page, {
    Recovered: '2.7',
    Solid: '2.4',
    'Pieces ≥10 cm': '0.3+0.2',
    'Natural fractures': '7',
  });
  await button(page, 'Add structure').click();
  await expect(field(page, 'Depth')).toBeFocused();
  // A browser has no text size of its own, so every label is enlarged.
  await page.addStyleTag({ content: '[dir=auto] { font-size: 21px !important }' });
  const brokenWords = () =>
    page.evaluate(() =>
      Array.from(document.querySelectorAll('[dir=auto]'))
        .filter((label) => label.checkVisibility() && !label.closest('[aria-hidden=true]'))
        .flatMap((label) => Array.from(label.childNodes).filter((node) => node instanceof Text))
        .flatMap((text) =>
          Array.from(text.data.matchAll(/\p{L}+/gu)).flatMap(({ 0: word, index }) => {
            const range = new Range();
            range.setStart(text, index);
            range.setEnd(text, index + word.length);
            return new Set(Array.from(range.getClientRects(), ({ top }) => top)).size > 1 ? word : [];
          }),
        ),
    );
  await expect.poll(brokenWords).toEqual([]);
});
