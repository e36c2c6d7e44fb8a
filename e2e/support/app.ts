import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';

import { button } from './controls';

/** Runs in the page. Resolves once its stored files have stopped changing. */
async function storageAtRest(): Promise<void> {
  async function stateOf(folder: any): Promise<string> {
    let state = '';
    for await (const entry of folder.values()) {
      // Chromium writes through a swap file, which is there for as long as the write is.
      if (entry.name.endsWith('.crswap')) throw new Error('A write is under way');
      state +=
        entry.name + (entry.kind === 'file' ? (await entry.getFile()).lastModified : await stateOf(entry));
    }
    return state;
  }
  const root = await navigator.storage.getDirectory();
  let before: string | null = null;
  for (;;) {
    const now = await stateOf(root).catch(() => null);
    if (now !== null && now === before) return;
    before = now;
    await new Promise((resume) => setTimeout(resume, 250));
  }
}

/**
 * Ends the app without warning and starts it again: only what it had stored is left. Drafts follow
 * the screen by a moment, so this waits for writes under way. `page.reload()` does not.
 */
export async function restart(page: Page): Promise<void> {
  await page.evaluate(storageAtRest);
  await page.reload();
}

/** Airplane mode, once the browser has its copy of the app. */
export async function cutNetwork(page: Page): Promise<void> {
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  await page.context().setOffline(true);
}

export type Upload = string | { name: string; mimeType: string; buffer: Buffer };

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

/** The archive that this button exports, once the app has been told that it was saved. */
export async function exportedArchive(
  page: Page,
  label = 'Export full archive',
): ReturnType<typeof sharedFile> {
  const file = await sharedFile(page, () => button(page, label).click());
  await button(page, 'Yes').click();
  await page.getByText('Archive exported').waitFor();
  return file;
}
