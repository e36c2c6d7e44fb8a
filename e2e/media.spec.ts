import { addHole, chooseFile, createProject, cutNetwork, expect, restart, test, typeInto } from './support';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const tab = (page, name) => page.getByRole('tab', { name, exact: true });
const tiles = (page, type) => page.getByRole('button', { name: new RegExp(`^${type}, `) });

async function startPoint(page) {
  await button(page, 'New point').click();
  await page.getByRole('radio', { name: 'WGS 84' }).click();
  await typeInto(page, { Latitude: '-30.75', Longitude: '121.47' });
  await tab(page, 'Media').last().click();
}

async function takePhoto(page, count = 1) {
  await button(page, 'Add photo').click();
  await expect(page.locator('video')).toHaveJSProperty('readyState', 4);
  await button(page, 'Take photo').click();
  await expect(tiles(page, 'Photo')).toHaveCount(count);
}

async function drag(page, height = 0.5) {
  const area = page.getByRole('img', { name: 'Drawing area' });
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
      await button(page, 'Add audio').click();
      await button(page, 'Start recording').click();
      await expect(page.getByText(/^0:0[2-9]$/)).toBeVisible();
      await button(page, 'Stop and save').click();
      await button(page, 'Add sketch').click();
      await drag(page);
      await restart(page);
      await button(page, 'Save').click();
      await tab(page, 'Media').last().click();
      await expect(tiles(page, 'Sketch')).toHaveCount(1);
      await button(page, 'Save').click();
      await expect(button(page, 'New point')).toBeVisible();

      await restart(page);
      await tab(page, 'Media').click();
      await expect(tiles(page, 'Photo').locator('img')).toHaveJSProperty('naturalWidth', 360);
      await expect(tiles(page, 'Sketch').locator('g path')).toHaveCount(1);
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
    await page.evaluate(() => {
      const { createWritable } = FileSystemFileHandle.prototype;
      FileSystemFileHandle.prototype.createWritable = function (options) {
        if (!this.name.endsWith('.part')) return createWritable.call(this, options);
        FileSystemFileHandle.prototype.createWritable = createWritable;
        return Promise.reject(new DOMException('Full', 'QuotaExceededError'));
      };
    });
    await button(page, 'Add photo').click();
    await expect(page.locator('video')).toHaveJSProperty('readyState', 4);
    await button(page, 'Take photo').click();
    await expect(page.getByText(/Not saved. The storage is full/)).toBeVisible();
    await button(page, 'Try again').click();
    await expect(tiles(page, 'Photo')).toHaveCount(1);
  });

  test('a core box has depth ticks, keeps its earlier photo, and takes a scale bar', async ({ page }) => {
    await createProject(page);
    await addHole(page);
    await tab(page, 'Core boxes').click();
    await button(page, 'New core box').click();
    await typeInto(page, { From: '12', To: '16' });
    await takePhoto(page);
    await takePhoto(page, 2);
    for (const depth of [12, 13, 14, 15]) {
      await expect(
        page.locator('text[text-anchor=start]', { hasText: `${depth}.00 m` }).last(),
      ).toBeVisible();
    }
    await tiles(page, 'Photo').first().click();
    await button(page, 'Annotate').click();
    await drag(page, 0.3);
    await page.getByRole('radio', { name: 'Scale' }).click();
    await page.getByRole('textbox', { name: /Known length/ }).fill('0,3');
    await drag(page, 0.7);
    await button(page, 'Save').click();
    await expect(button(page, 'Annotate')).toBeVisible();
    await expect(page.getByText('0.30 m').last()).toBeVisible();
  });
});

test('with both denied, audio is off and a photo comes from files', async ({ page }) => {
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
});
