import { PNG } from 'pngjs';

import {
  addHole,
  addRun,
  button,
  chooseFile,
  createProject,
  expect,
  exportedArchive,
  openFromMenu,
  openTab,
  restart,
  test,
} from './support';

/** As a power cut can leave it. */
async function appendZerosToJournal() {
  const projects = await (await navigator.storage.getDirectory()).getDirectoryHandle('projects');
  const { value: folder } = await projects.values().next();
  const journal = await folder.getFileHandle('journal-000001.jsonl');
  const writer = await journal.createWritable({ keepExistingData: true });
  await writer.truncate((await journal.getFile()).size + 300);
  await writer.close();
}

async function emptySnapshots() {
  const projects = await (await navigator.storage.getDirectory()).getDirectoryHandle('projects');
  const { value: folder } = await projects.values().next();
  for (const name of ['snapshot-000000.jsonl', 'snapshot-000001.jsonl'])
    await (await (await folder.getFileHandle(name)).createWritable()).close();
}

test('zeros after the last save lose no record, and the warning stands until it is dismissed', async ({
  page,
}) => {
  await createProject(page, { name: 'Power cut' });
  await addHole(page);
  await addRun(page, '10', '13', '2.7', '2.4', '1.8');
  await page.evaluate(appendZerosToJournal);
  const warning = page.getByRole('alert').filter({ hasText: /work saved .* may be missing/ });
  for (let launch = 0; launch < 2; launch++) {
    await restart(page);
    await expect(warning).toBeVisible();
  }
  await openTab(page, 'Drillholes');
  await expect(page.getByRole('button', { name: /^DDH-1.*RQD 60/ })).toBeVisible();

  await button(page, 'Dismiss').click();
  await button(page, 'It is').click();
  await restart(page);
  await expect(page.getByRole('heading', { name: 'Power cut' })).toBeVisible();
  await expect(warning).toHaveCount(0);
});

test('a project that lost both its snapshots is mended by its archive, and keeps later work', async ({
  page,
}) => {
  await createProject(page, { name: 'Power cut' });
  await openFromMenu(page, 'Export/Merge');
  const backup = await exportedArchive(page);
  await button(page, 'Back').click();
  await addHole(page);
  await page.evaluate(emptySnapshots);
  await restart(page);
  await expect(page.getByText(/cannot be read.*Import its archive/)).toBeVisible();

  await chooseFile(page, () => button(page, 'Import archive').click(), backup);
  await expect(page.getByText('To mend Power cut')).toBeVisible();
  await button(page, 'Import').click();
  await expect(page.getByRole('alert').filter({ hasText: 'may be missing' })).toBeVisible();
  await openTab(page, 'Drillholes');
  await expect(page.getByRole('button', { name: /^DDH-1/ })).toBeVisible();
});

test('a project that is slow to open at launch shows its progress', async ({ page }) => {
  await createProject(page, { name: 'Season' });
  await addHole(page);
  await page.addInitScript(() => {
    const read = Blob.prototype.text;
    Blob.prototype.text = function () {
      return new Promise((resume) => setTimeout(resume, 600)).then(() => read.call(this));
    };
  });
  await restart(page);
  await expect(page.getByRole('progressbar', { name: 'Opening the project' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Season' })).toBeVisible();
});

test('the build can be installed, and warns until the browser promises to keep its projects', async ({
  page,
  context,
}) => {
  await page.goto('/');
  const warning = page.getByText(/This browser may delete your projects/);
  await expect(warning).toBeVisible();
  const browser = await context.newCDPSession(page);
  const { errors, data } = await browser.send('Page.getAppManifest');
  const { display, icons } = JSON.parse(data);
  expect([errors, display]).toEqual([[], 'standalone']);
  const icon = PNG.sync.read(await (await page.request.get(icons[0].src)).body());
  expect(`${icon.width}x${icon.height}`).toBe(icons[0].sizes);

  // The browser's side of an installation.
  await page.evaluate(() => {
    const prompt = async () => {
      navigator.storage.persist = async () => true;
      dispatchEvent(new Event('appinstalled'));
    };
    dispatchEvent(Object.assign(new Event('beforeinstallprompt'), { prompt }));
  });
  await button(page, 'Install').click();
  await expect(warning).toHaveCount(0);
});
