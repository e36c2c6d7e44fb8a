import { PNG } from 'pngjs';

import { blankSample } from '@/geology/samples/sampleSeries';
import { blankMedia } from '@/records/kinds/media';
import { fieldsOf } from '@/records/register';
import { saveMedia } from '@/storage/media/mediaFiles';
import { bytesSource } from '@/storage/media/projectFiles';
import { cloned, exported } from '@test/support/archives';
import { holeFields, pointFields, runFields } from '@test/support/fields';
import { memoryProject } from '@test/support/projects';

import { button, chooseFile, expect, openFromMenu, openTab, row, sharedFile, test } from './support';

const upload = (bytes) => ({ name: 'archive.zip', mimeType: 'application/zip', buffer: Buffer.from(bytes) });
const change = (project, kind, id, fields) =>
  project.save(kind, id, { ...fieldsOf(project.get(kind, id)), ...fields });

/** Two devices that worked apart. The first's archive has no media, and the second's has a bad run. */
async function teamArchives() {
  const a = await memoryProject();
  await a.save('point', 'p', pointFields());
  await a.save('hole', 'h', holeFields());
  for (const id of ['S1', 'S2'])
    await a.save('sample', id, blankSample(id, { pointId: 'p', holeId: null }, a));
  const photo = PNG.sync.write(new PNG({ width: 8, height: 8 }));
  await saveMedia(a, 'm', blankMedia('p', 'photo', '2027-01-01T00:00:00Z'), {
    ...bytesSource(photo),
    name: 'a.png',
  });
  const b = await cloned(a, 'tablet-2');
  for (const id of ['S1', 'S2'])
    await Promise.all([change(a, 'sample', id, { lab: 'ALS' }), change(b, 'sample', id, { weightKg: 2.5 })]);
  await change(a, 'point', 'p', { description: 'Dolerite', lithology: 'BAS' });
  await change(b, 'point', 'p', { description: 'Gabbro', elevM: 410 });
  for (const device of [a, b]) await device.save('point', device.newId(), pointFields({ name: 'P-002' }));
  await a.remove('h');
  await b.save('run', 'r', runFields('h', 0, 3));
  await b.save('run', 'bad', runFields('h', 3, NaN));
  return [upload(await exported(a, 'database')), upload(await exported(b))];
}

test('a lead merges the team’s work, settles it, and is asked to back it up', async ({ page }) => {
  test.slow();
  const [first, second] = await teamArchives();
  await page.goto('/');
  await chooseFile(page, () => button(page, 'Import archive').click(), first);
  await button(page, 'Import').click();
  await openTab(page, 'Media');
  const tile = page.getByRole('button', { name: /^Photo, / });
  await expect(tile).toBeVisible();
  await expect(tile.locator('img')).toHaveCount(0);

  await openFromMenu(page, 'Export/Merge');
  await expect(page.getByText('This device lacks 1 media file')).toBeVisible();
  await expect(page.getByText('not exported')).toBeHidden();
  await chooseFile(page, () => button(page, 'Choose an archive').click(), second);
  await expect(page.getByText('Run of hole DH-001: bad toM')).toBeVisible();
  await button(page, 'Merge').click();
  await button(page, 'Conflicts and flags').click();
  await button(page, 'Combine 2 with no clash').click();

  await page.getByRole('button', { name: /^Point P-001 Conflict/ }).click();
  await expect(page.getByRole('radio', { name: /^Mine: BAS/ })).toBeChecked();
  await expect(page.getByRole('radio', { name: /^tablet-2: Latitude/ })).toBeChecked();
  await button(page, 'Combine').click();
  await expect(page.getByText('Tap the value to keep')).toBeVisible();
  await page.getByRole('radio', { name: 'tablet-2: Gabbro' }).click();
  await button(page, 'Combine').click();

  await page.getByRole('button', { name: /^Hole DH-001 Deleted/ }).click();
  await button(page, 'Delete it').click();
  await expect(page.getByText('1 record logged under it will go too')).toBeVisible();
  await button(page, 'Delete').click();
  await button(page, 'Undo').click();
  await expect(page.getByText('Restored hole DH-001')).toBeVisible();
  await button(page, 'Back').click();

  await sharedFile(page, () => button(page, 'Export full archive').click());
  await button(page, 'No').click();
  await expect(page.getByText(/changes not exported/)).toBeVisible();
  await button(page, 'Back').click();
  await expect(tile.locator('img')).toHaveCount(1);

  await openTab(page, 'Points');
  await expect(row(page, 'P-001')).toContainText('Basalt');
  await expect(row(page, 'P-002 (tablet-2)')).toContainText('Another point has this name');
  await button(page, 'New point').click();
  await page.getByRole('textbox', { name: 'Initials' }).fill('ab');
  await button(page, 'Continue').click();
  await expect(page.getByRole('textbox', { name: /ID/ })).toHaveValue('AB-P-001');
  await button(page, 'Back').last().click();
  await button(page, 'Back').click();
  await button(page, 'Options for Test').click();
  await page.getByText('Delete project').click();
  await expect(page.getByText('made here or merged in')).toBeVisible();
});
