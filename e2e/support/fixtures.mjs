import { test as base, expect } from '@playwright/test';
import { createBackend } from './backend.mjs';
import { Phone } from './Phone.mjs';
import { createTranslator } from './translator.mjs';

export { expect };

export const test = base.extend({
  backend: [
    async ({ browserName: _browserName }, use) => {
      const backend = createBackend();
      await use(backend);
      await backend.close();
    },
    { scope: 'worker' },
  ],

  /** Returns a new phone with its own storage. An uncaught error on any phone fails the test. */
  async createPhone({ browser }, use) {
    const contexts = [];
    const pageErrors = [];
    await use(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      context.on('weberror', webError =>
        pageErrors.push(webError.error().stack),
      );
      return new Phone(await context.newPage());
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(pageErrors).toEqual([]);
  },

  /** The app's strings in the project's language, so that one scenario drives both languages. */
  async t({ locale }, use) {
    await use(await createTranslator(locale.slice(0, 2)));
  },

  async phone({ createPhone }, use) {
    await use(await createPhone());
  },
});
