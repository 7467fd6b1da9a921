import { readdirSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import i18next from 'i18next';
import { test as base, expect } from './fixtures.mjs';

const SHEET_ANIMATION_MS = 250;

async function createTranslator(language) {
  const i18n = i18next.createInstance();
  await i18n.init({
    lng: language,
    resources: {},
    interpolation: { escapeValue: false },
  });
  const directory = new URL(`../../src/i18n/${language}/`, import.meta.url);
  for (const fileName of readdirSync(directory)) {
    i18n.addResourceBundle(
      language,
      'translation',
      JSON.parse(readFileSync(new URL(fileName, directory), 'utf8')),
      true,
    );
  }
  return i18n.getFixedT(language);
}

export const test = base.extend({
  /** The app's strings in the project's language, so that one scenario drives both languages. */
  async t({ locale }, use) {
    await use(await createTranslator(locale.slice(0, 2)));
  },

  /** `capture(name)` writes screenshots/<language>-<width>/<name>.png once nothing is loading. */
  async capture({ phone, t }, use, testInfo) {
    const directoryName = testInfo.project.name.replace('screenshots-', '');
    await use(async (name, { page = phone.page, isLoading = false } = {}) => {
      await page.waitForTimeout(SHEET_ANIMATION_MS);
      if (!isLoading) {
        await expect(
          page.getByRole('progressbar', { name: t('common.loading') }).first(),
        ).not.toBeInViewport();
      }
      await page.evaluate(() => document.fonts.ready);
      await page.screenshot({
        path: fileURLToPath(
          new URL(
            `../../screenshots/${directoryName}/${name}.png`,
            import.meta.url,
          ),
        ),
      });
    });
  },
});
