import {availableParallelism} from 'node:os';
import {defineConfig} from '@playwright/test';
import {getChromiumPath} from './scripts/chromium';

const PORT = 8082;
const LOCALES = {en: 'en-SA', ar: 'ar-SA'};

// PREVIEW_URL names a preview that is already running; otherwise the production preview is built and served.
const previewUrl = process.env.PREVIEW_URL;

function createProjects(prefix, testDir, testIgnore) {
  return Object.entries(LOCALES).map(([language, locale]) => ({
    name: `${prefix}-${language}`,
    testDir,
    testIgnore,
    grepInvert: language === 'ar' ? undefined : /@arabic-only/,
    use: {language, locale},
  }));
}

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A page keeps one to two cores busy.
  workers: Math.max(2, Math.ceil(availableParallelism() / 2)),
  timeout: 300000,
  expect: {timeout: 30000},
  reporter: 'list',
  projects: [
    ...createProjects('flows', 'e2e/flows'),
    ...createProjects('screenshots', 'e2e/screenshots', /cardImages/),
    // A card is the same image in both languages, so one project renders them all.
    {
      name: 'screenshots-cards',
      testDir: 'e2e/screenshots',
      testMatch: /cardImages/,
      use: {language: 'en', locale: LOCALES.en},
    },
    ...createProjects('accessibility', 'e2e/screenshots', /cardImages/),
  ],
  use: {
    baseURL: previewUrl ?? `http://localhost:${PORT}`,
    viewport: {width: 390, height: 844},
    hasTouch: true,
    timezoneId: 'Asia/Riyadh',
    actionTimeout: 45000,
    contextOptions: {reducedMotion: 'reduce'},
    launchOptions: {
      executablePath: getChromiumPath(),
      args: [
        '--disable-gpu',
        '--font-render-hinting=none',
        // Partial raster can leave stale pixels in a screenshot after a viewport resize.
        '--disable-partial-raster',
        // A test's page lives for seconds, too briefly for V8's optimizing compilers and a small young generation to pay off.
        '--js-flags=--no-opt --no-maglev --liftoff-only --min-semi-space-size=32',
      ],
    },
  },
  webServer: previewUrl
    ? undefined
    : {
        command: `npm run preview:build && npm run preview:serve -- --port ${PORT}`,
        port: PORT,
        timeout: 1800000,
      },
});
