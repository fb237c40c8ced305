import { test as base, type BrowserContext, expect, type Page } from '@playwright/test';

type Fixtures = {
  /** Opens another phone, which shares nothing with `page` but the server. */
  createPhone(): Promise<Page>;
};

function failOnUncaughtErrors(context: BrowserContext) {
  context.on('weberror', (webError) => expect.soft(webError.error().stack, 'Uncaught error in the app').toBeNull());
}

export const test = base.extend<Fixtures>({
  async context({ context }, use) {
    failOnUncaughtErrors(context);
    await use(context);
  },
  async createPhone({ browser }, use) {
    const contexts: BrowserContext[] = [];
    await use(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      failOnUncaughtErrors(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };
