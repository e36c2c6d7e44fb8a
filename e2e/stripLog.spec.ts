import { button, expect, field, openDemoProject, openTab, row, tab, test, typeInto } from './support';

test('the strip log fits a 400 m hole, zooms, opens its records, shows an edit and prints', async ({
  page,
}) => {
  await openDemoProject(page);
  await openTab(page, 'Drillholes');
  await row(page, 'DDH-003').click();

  await test.step('the tabs take one row, and the run list keeps its headings', async () => {
    const tops = await Promise.all(
      ['Log', 'Media', 'To check'].map(async (name) => (await tab(page, name).boundingBox()).y),
    );
    expect(new Set(tops).size).toBe(1);
    await expect(tab(page, 'To check: 1')).toBeInViewport({ ratio: 1 });
    await button(page, /^Run /).first().hover();
    await page.mouse.wheel(0, 2000);
    await expect(page.getByText('Depth, m').last()).toBeInViewport({ ratio: 1 });
    await expect(button(page, /^Summary/)).not.toBeInViewport();
  });

  await openTab(page, 'Log');
  const log = page.getByRole('img', { name: /^Strip log/, includeHidden: true });
  const view = async () => (await log.getAttribute('aria-label')).match(/\d+\.\d+/g).map(Number);
  const heading = await log.getByText('RQD %').boundingBox();
  const x = heading.x + heading.width / 2;
  const [top, endM] = await view();
  expect([top, endM > 400]).toEqual([0, true]);
  await expect(log).toBeInViewport({ ratio: 1 });

  await test.step('a tap among thin runs offers them', async () => {
    await page.touchscreen.tap(x, 400);
    await expect(button(page.getByRole('dialog'), /^Run /).nth(2)).toBeVisible();
    await button(page, 'Close').click();
  });

  await test.step('buttons, a drag and a pinch move the view', async () => {
    for (let step = 0; step < 2; step++) await button(page, 'Zoom in').click();
    const [fromM, toM] = await view();
    expect(toM - fromM).toBeCloseTo(endM / 6.25, 1);
    const touch = await page.context().newCDPSession(page);
    async function swipe(...fingers: [from: number, to: number][]) {
      for (let part = 0; part <= 10; part++) {
        const touchPoints = fingers.map(([from, to], id) => ({ id, x, y: from + ((to - from) * part) / 10 }));
        await touch.send('Input.dispatchTouchEvent', {
          type: part ? 'touchMove' : 'touchStart',
          touchPoints,
        });
      }
      await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    }
    await swipe([500, 300]);
    await expect.poll(async () => (await view())[0]).toBeGreaterThan(fromM + 15);
    await swipe([370, 220], [430, 580]);
    await expect.poll(async () => (await view()).reduce((a, b) => b - a)).toBeLessThan(30);
  });

  await test.step('a tap on a tall run opens it, and the log comes back where it was', async () => {
    await page.touchscreen.tap(x, 400);
    await typeInto(page, { 'Pieces ≥10 cm': '0' });
    // Read under the form, by when the pinch has come to rest.
    const before = await view();
    expect(before[1] - before[0]).toBeLessThan(30);
    const fromM = Number(await field(page, 'From').inputValue());
    expect([fromM > before[0], fromM < before[1]]).toEqual([true, true]);
    await button(page, 'Save').click();
    await expect(log.getByText('0', { exact: true })).toBeVisible();
    expect(await view()).toEqual(before);
  });

  await button(page, 'PDF log').click();
  await expect(page.frameLocator('iframe').locator('.sheet').first()).toContainText(
    /DDH-003.*Scale 1:250.*UTM zone 51 south/s,
  );
});
