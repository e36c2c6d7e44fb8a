import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';

/** Ends the app without warning and starts it again: only what it had stored is left. */
export async function restart(page: Page): Promise<void> {
  await page.reload();
}

/** Airplane mode, once the browser has its copy of the app. */
export async function cutNetwork(page: Page): Promise<void> {
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  await page.context().setOffline(true);
}

type Upload = string | { name: string; mimeType: string; buffer: Buffer };

/** Answers the file picker that `open` brings up, with a path or with content. */
export async function chooseFile(page: Page, open: () => Promise<void>, file: Upload): Promise<void> {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), open()]);
  await chooser.setFiles(file);
}

/** The file that `share` hands to the user. It can go straight to `chooseFile`. */
export async function sharedFile(page: Page, share: () => Promise<void>): Promise<Exclude<Upload, string>> {
  const [download] = await Promise.all([page.waitForEvent('download'), share()]);
  const buffer = await readFile(await download.path());
  return { name: download.suggestedFilename(), mimeType: 'application/octet-stream', buffer };
}
