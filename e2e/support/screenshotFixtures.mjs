import { fileURLToPath } from 'node:url';
import { test as base, expect } from './fixtures.mjs';
import { waitUntilStill } from './waitUntilStill.mjs';

export const test = base.extend({
  /** `capture(name)` writes screenshots/<language>-<width>/<name>.png once nothing is loading. */
  async capture({ phone, t }, use, testInfo) {
    const directoryName = testInfo.project.name.replace('screenshots-', '');
    await use(async (name, { page = phone.page, isLoading = false } = {}) => {
      await waitUntilStill(page);
      if (!isLoading) {
        await expect(
          page.getByRole('progressbar', { name: t('common.loading') }).first(),
        ).not.toBeInViewport();
      }
      await waitUntilStill(page);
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
