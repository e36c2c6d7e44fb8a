// Every browser test takes `test` from here. It fails a test in which the app threw an error, or
// asked for anything beyond this machine.
import { type BrowserContext, test as base, expect, type Page } from '@playwright/test';

const LOOPBACK = ['127.0.0.1', 'localhost'];

function watch(context: BrowserContext, faults: string[]): void {
  context.on('weberror', (thrown) => faults.push(`Page error: ${thrown.error().stack ?? thrown.error()}`));
  context.on('request', (request) => {
    const { protocol, hostname } = new URL(request.url());
    if (protocol.startsWith('http') && !LOOPBACK.includes(hostname)) {
      faults.push(`Request left the device: ${request.url()}`);
    }
  });
}

interface Fixtures {
  faults: string[];
  /** Opens the app in a further browser profile, with storage of its own: another phone. */
  openAnotherDevice: () => Promise<Page>;
}

export const test = base.extend<Fixtures>({
  faults: [
    async ({ context }, use) => {
      const faults: string[] = [];
      watch(context, faults);
      await use(faults);
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],

  openAnotherDevice: async ({ browser, faults }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      watch(context, faults);
      const page = await context.newPage();
      await page.goto('/');
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };
