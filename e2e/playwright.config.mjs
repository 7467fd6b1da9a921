import { defineConfig } from '@playwright/test';
import which from 'which';

const executablePath = process.env.CHROMIUM_PATH ?? which.sync('chromium');

const SCREENSHOT_LOCALES = { en: 'en-GB', ar: 'ar-AE' };
const SCREENSHOT_VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
];

const screenshotProjects = Object.entries(SCREENSHOT_LOCALES).flatMap(
  ([language, locale]) =>
    SCREENSHOT_VIEWPORTS.map(viewport => ({
      name: `screenshots-${language}-${viewport.width}`,
      testDir: 'screenshots',
      timeout: 300_000,
      use: { locale, viewport },
    })),
);

export default defineConfig({
  globalSetup: './support/globalSetup.mjs',
  outputDir: '../test-results',
  reporter: 'list',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    locale: 'en-GB',
    timezoneId: 'Asia/Dubai',
    viewport: SCREENSHOT_VIEWPORTS[0],
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath },
  },
  projects: [{ name: 'e2e', testDir: 'tests' }, ...screenshotProjects],
});
