import { chromium, type Page } from '@playwright/test';

import { openDemoProject } from '../../e2e/support/projects';
import { chromiumOptions } from './chromium';
import { serve } from './server';

export const PHONE = { width: 360, height: 740 };

/** Gives each named scene a fresh sample project in the browser build. Prefixes choose among the names. */
export async function inDemoProjects<Scene>(
  dist: string,
  scenes: Record<string, Scene>,
  prefixes: string[],
  take: (page: Page, name: string, scene: Scene) => Promise<void>,
  deviceScaleFactor = 1,
): Promise<void> {
  const { server, url } = await serve(dist, 0);
  const browser = await chromium.launch(chromiumOptions());
  try {
    for (const [name, scene] of Object.entries(scenes)) {
      if (prefixes.length > 0 && !prefixes.some((prefix) => name.startsWith(prefix))) continue;
      const page = await browser.newPage({
        baseURL: url,
        viewport: PHONE,
        hasTouch: true,
        locale: 'en-GB',
        deviceScaleFactor,
      });
      // The manual shows the app as on a phone, where projects are never at risk.
      await page.addInitScript('navigator.storage.persisted = async () => true');
      await openDemoProject(page);
      await take(page, name, scene);
      await page.close();
      console.log(name);
    }
  } finally {
    await browser.close();
    server.close();
  }
}
