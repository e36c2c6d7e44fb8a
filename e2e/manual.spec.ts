import { readFileSync } from 'node:fs';

import { button, createProject, cutNetwork, expect, openFromMenu, restart, test } from './support';

const index = readFileSync('docs/manual/README.md', 'utf8');
const entries = (ending) =>
  Array.from(index.matchAll(/^- \[(.+)\]\((.+)\)$/gm), ([, title, file]) => ({ title, file })).filter(
    ({ file }) => file.endsWith(ending),
  );
const link = (page, name) => page.getByRole('link', { name, exact: true });

test('a fresh install with no network opens every page and plays every video', async ({ page }) => {
  await page.goto('/');
  await cutNetwork(page);
  await restart(page);
  await button(page, 'Tutorials and manual').click();

  expect(entries('.md').length).toBeGreaterThan(8);
  for (const { title, file } of entries('.md')) {
    const text = readFileSync(`docs/manual/${file}`, 'utf8');
    await link(page, title).click();
    for (const [, heading] of text.matchAll(/^#+ ([\w ,]+)$/gm)) {
      await expect(page.getByRole('heading', { name: heading, exact: true }).last()).toBeVisible();
    }
    const loaded = () =>
      page.evaluate(
        () =>
          [...document.images].filter((image) => /manual/.test(image.src) && image.naturalWidth > 0).length,
      );
    await expect.poll(loaded).toBe(text.split('![').length - 1);
    await button(page, 'Back').last().click();
  }

  expect(entries('.mp4')).toHaveLength(3);
  const video = page.locator('video');
  const time = () => video.evaluate((player: HTMLVideoElement) => player.currentTime);
  for (const { title } of entries('.mp4')) {
    await link(page, title).click();
    await expect.poll(time).toBeGreaterThan(0.3);
    expect(await video.evaluate((player: HTMLVideoElement) => player.duration)).toBeLessThan(60);
    // A video that cannot seek goes back to its start.
    const sought = await video.evaluate((player: HTMLVideoElement) => {
      player.currentTime = 25;
      return new Promise((resume) => (player.onseeked = () => resume(player.currentTime)));
    });
    expect(sought).toBeGreaterThanOrEqual(25);
    await button(page, 'Back').last().click();
    await expect(video).toHaveCount(0);
  }
});

test('the project menu opens the manual, and links lead to a section and to another page', async ({
  page,
}) => {
  await createProject(page);
  await openFromMenu(page, 'Tutorials and manual');
  const titleOf = (name) => entries(name)[0].title;
  await link(page, titleOf('references.md')).click();
  await link(page, 'how far to trust it').click();
  await expect(page.getByRole('heading', { name: 'How far to trust it' }).last()).toBeInViewport();
  await expect(page.getByRole('heading', { name: 'Build a collection' }).last()).not.toBeInViewport();
  await button(page, 'Back').last().click();
  await button(page, 'Back').last().click();

  await link(page, titleOf('map.md')).click();
  const [, words] = /\[([^\]]+)\]\(visibility\.md\)/.exec(readFileSync('docs/manual/map.md', 'utf8'))!;
  await link(page, words).first().click();
  await expect(page.getByRole('heading', { name: titleOf('visibility.md'), exact: true })).toBeVisible();
});
