import {
  addHole,
  button,
  chooseFile,
  createProject,
  cutNetwork,
  expect,
  openTab,
  restart,
  tab,
  test,
  typeInto,
  typePosition,
} from './support';

const tiles = (page, type) => page.getByRole('button', { name: new RegExp(`^${type}, `) });

async function startPoint(page) {
  await button(page, 'New point').click();
  await typePosition(page);
  await tab(page, 'Media').last().click();
}

async function takePhoto(page) {
  await button(page, 'Add photo').click();
  await expect(page.locator('video')).toHaveJSProperty('readyState', 4);
  await button(page, 'Take photo').click();
}

async function drag(page, height = 0.5, name = 'Drawing area') {
  const area = page.getByRole('img', { name });
  await area.hover();
  const box = await area.boundingBox();
  await page.mouse.move(box.x + 60, box.y + box.height * height);
  await page.mouse.down();
  await page.mouse.move(box.x + 200, box.y + box.height * height + 20, { steps: 6 });
  await page.mouse.up();
}

test.describe('with a camera and a microphone', () => {
  test.use({ permissions: ['camera', 'microphone'] });

  test(
    'offline, a point with a photo, audio and a sketch survives a restart',
    { tag: '@check-06' },
    async ({ page }) => {
      await createProject(page);
      await cutNetwork(page);
      await startPoint(page);
      await takePhoto(page);
      await expect(tiles(page, 'Photo')).toHaveCount(1);
      await button(page, 'Add audio').click();
      await button(page, 'Start recording').click();
      await expect(page.getByText(/^0:0[2-9]$/)).toBeVisible();
      await button(page, 'Stop and save').click();
      await button(page, 'Add sketch').click();
      await drag(page);
      await drag(page, 0.2);
      await page.getByRole('radio', { name: 'Eraser' }).click();
      await drag(page);
      await drag(page, 0.2);
      await button(page, 'Undo').click();
      await button(page, 'Hide grid').click();
      await restart(page);
      await button(page, 'Save').click();
      await tab(page, 'Media').last().click();
      await expect(tiles(page, 'Sketch')).toHaveCount(1);
      await button(page, 'Save').click();
      await expect(button(page, 'New point')).toBeVisible();

      await restart(page);
      await openTab(page, 'Media');
      await expect(tiles(page, 'Photo').locator('img')).toHaveJSProperty('naturalWidth', 360);
      await expect(tiles(page, 'Sketch').locator('path')).toHaveCount(1);
      await tiles(page, 'Audio').click();
      await button(page, 'Play').click();
      await expect(page.getByText(/^0:0[1-9]( of|$)/)).toBeVisible();
    },
  );

  test('a kill while the camera is open brings it back, and the form under it', async ({ page }) => {
    await createProject(page);
    await startPoint(page);
    await button(page, 'Add photo').click();
    await expect(button(page, 'Take photo')).toBeVisible();
    await restart(page);
    await expect(page.locator('video')).toHaveJSProperty('readyState', 4);
    await button(page, 'Take photo').click();
    await expect(button(page, 'Delete point')).toBeVisible();
    await tab(page, 'Media').last().click();
    await expect(tiles(page, 'Photo')).toHaveCount(1);
  });

  test('on a full disk the photo is held until it can be saved', async ({ page }) => {
    await createProject(page);
    await startPoint(page);
    await button(page, 'Add photo').click();
    await expect(page.locator('video')).toHaveJSProperty('readyState', 4);
    await page.evaluate(() => {
      const { createWritable } = FileSystemFileHandle.prototype;
      FileSystemFileHandle.prototype.createWritable = function (options) {
        if (!this.name.endsWith('.part')) return createWritable.call(this, options);
        FileSystemFileHandle.prototype.createWritable = createWritable;
        return Promise.reject(new DOMException('Full', 'QuotaExceededError'));
      };
    });
    await button(page, 'Take photo').click();
    await expect(page.getByText(/Not saved. The storage is full/)).toBeVisible();
    await button(page, 'Try again').click();
    await expect(tiles(page, 'Photo')).toHaveCount(1);
  });

  test('a core box has ticks once they are placed, keeps its earlier photo, takes marks and zooms', async ({
    page,
  }) => {
    await createProject(page);
    await addHole(page);
    await openTab(page, 'Core boxes');
    await button(page, 'New core box').click();
    await typeInto(page, { From: '12', To: '16', 'Rows with core': '3' });
    await takePhoto(page);
    await expect(button(page, 'Turn ticks')).toBeVisible();
    await button(page, 'Back').click();
    await expect(page.getByText('This photo has no depth ticks yet.')).toBeVisible();
    await expect(page.getByText('13.00 m')).toHaveCount(0);
    await typeInto(page, { 'Rows with core': '4' });
    await takePhoto(page);
    await expect(page.getByText('15.00 m').last()).toBeVisible();
    await drag(page, 0.25, 'Tray corners');
    await button(page, 'Save').click();
    await expect(tiles(page, 'Photo')).toHaveCount(2);
    await expect(button(page, 'Turn ticks')).toBeHidden();
    for (const depth of [12, 13, 14, 15]) {
      await expect(
        page.locator('text[text-anchor=start]', { hasText: `${depth}.00 m` }).last(),
      ).toBeVisible();
    }
    await button(page, 'Open the photo').click();
    await button(page, 'Annotate').click();
    await drag(page, 0.3);
    await page.getByRole('radio', { name: 'Scale' }).click();
    await page.getByRole('textbox', { name: /Known length/ }).fill('0,3');
    await drag(page, 0.7);
    await page.getByRole('radio', { name: 'Text' }).click();
    await page.getByRole('textbox', { name: /^Text/ }).fill('Vein');
    await drag(page, 0.5);
    await button(page, 'Save').click();
    await expect(button(page, 'Annotate')).toBeVisible();
    const picture = page.getByTestId('zoomable');
    await expect(picture).toContainText(/0\.30 m.*Vein/);

    const shownWidth = async () => Math.round((await picture.locator('svg').boundingBox())!.width);
    await expect.poll(shownWidth).toBe(360);
    await expect(async () => {
      await picture.dblclick();
      await expect.poll(shownWidth, { timeout: 3000 }).toBe(1440);
    }).toPass();
    const shownLeft = async () => Math.round((await picture.locator('svg').boundingBox())!.x);
    expect(await shownLeft()).toBe(-540);
    await page.mouse.move(20, 300);
    await page.mouse.down();
    await page.mouse.move(900, 300, { steps: 20 });
    await page.mouse.up();
    // A drag stops at the picture's edge.
    await expect.poll(shownLeft).toBe(0);
    await expect(async () => {
      await picture.dblclick();
      await expect.poll(shownWidth, { timeout: 3000 }).toBe(360);
    }).toPass();

    // The spot under the fingers stays under them: 90 points in is 360 at four times the size.
    await expect(async () => {
      await picture.dblclick({ position: { x: 90, y: 200 } });
      await expect.poll(shownWidth, { timeout: 3000 }).toBe(1440);
    }).toPass();
    await expect.poll(shownLeft).toBe(90 - 360);

    const touch = await page.context().newCDPSession(page);
    for (let gap = 170; gap >= 10; gap -= 10) {
      const touchPoints = [180 - gap, 180 + gap].map((x, id) => ({ x, y: 300, id }));
      await touch.send('Input.dispatchTouchEvent', {
        type: gap === 170 ? 'touchStart' : 'touchMove',
        touchPoints,
      });
    }
    await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    // A pinch stops at the whole picture.
    await expect.poll(shownWidth).toBe(360);
    await expect.poll(shownLeft).toBe(0);
  });
});

test('with both denied, audio is off and photos and video come from files', async ({ page }) => {
  await createProject(page);
  await startPoint(page);
  await button(page, 'Add audio').click();
  await expect(page.getByText(/Audio is off/)).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Add photo').click();
  await expect(page.getByText(/camera is not allowed/)).toBeVisible();
  await chooseFile(page, () => button(page, 'Import from files').click(), 'src/assets/images/icon.png');
  await expect(tiles(page, 'Photo').locator('img')).toHaveJSProperty('naturalWidth', 360);
  await button(page, 'Add video').click();
  await expect(page.getByText(/cannot record video/)).toBeVisible();
  const clip = 'docs/manual/videos/log-a-point.mp4';
  await chooseFile(page, () => button(page, 'Import from files').click(), clip);
  await tiles(page, 'Video').click();
  await page.locator('video').evaluate((video: HTMLVideoElement) => video.play());
  await expect
    .poll(() => page.locator('video').evaluate((video: HTMLVideoElement) => video.currentTime))
    .toBeGreaterThan(0.2);
});
