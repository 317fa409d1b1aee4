import { test as base, expect, type BrowserContext, type BrowserContextOptions, type Page } from '@playwright/test';

// Chromium logs every failed request, including those of tests that go offline or expect a 4xx response.
const FAILED_REQUEST_MESSAGE = /^Failed to load resource/;

interface Fixtures {
  /** Fails the test if any of its pages logs an error or throws. */
  pageErrors: string[];
  /** Opens a page with separate storage, as on a second device. */
  openDevice: (options?: BrowserContextOptions) => Promise<Page>;
}

async function prepareContext(context: BrowserContext, pageErrors: string[]) {
  context.on('weberror', (webError) => pageErrors.push(String(webError.error().stack)));
  context.on('console', (message) => {
    if (message.type() === 'error' && !FAILED_REQUEST_MESSAGE.test(message.text())) pageErrors.push(message.text());
  });
  // When APP_URL names a running Metro server, a saved file must not reload the page during a test.
  await context.routeWebSocket(/\/(hot|message)$/, () => undefined);
}

export const test = base.extend<Fixtures>({
  pageErrors: [
    async ({ context }, runTest) => {
      const pageErrors: string[] = [];
      await prepareContext(context, pageErrors);
      await runTest(pageErrors);
      expect(pageErrors).toEqual([]);
    },
    { auto: true },
  ],

  openDevice: async ({ browser, pageErrors }, runTest) => {
    const contexts: BrowserContext[] = [];
    await runTest(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      await prepareContext(context, pageErrors);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };
