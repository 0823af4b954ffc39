const { defineConfig } = require('@playwright/test');

const { API_PORT, API_URL, APP_PORT, APP_URL, findChromium } = require('./support/environment');

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };

function buildScreenshotProject(theme, locale, viewport) {
  return {
    name: `screenshots-${theme}-${locale}-${viewport.width}`,
    testDir: 'screenshots',
    timeout: 180_000,
    use: { theme, locale, viewport, deviceScaleFactor: 2 },
  };
}

module.exports = defineConfig({
  // The tests share one server and its clock.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  outputDir: 'test-results',
  use: {
    baseURL: APP_URL,
    locale: 'en',
    timezoneId: 'America/Cuiaba',
    viewport: PHONE,
    actionTimeout: 20_000,
    navigationTimeout: 30_000,
    contextOptions: { reducedMotion: 'reduce' },
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu'] },
  },
  projects: [
    { name: 'e2e', testDir: 'tests' },
    { name: 'benchmark', testDir: 'benchmark', timeout: 600_000 },
    ...['dark', 'light'].flatMap((theme) =>
      ['pt-BR', 'en'].flatMap((locale) =>
        [PHONE, SMALL_PHONE].map((viewport) => buildScreenshotProject(theme, locale, viewport)),
      ),
    ),
  ],
  webServer: [
    {
      command: 'go run ./cmd/devserver',
      cwd: '../dev/server',
      env: {
        PORT: String(API_PORT),
        DEV_HOST: '127.0.0.1',
        DEV_DISPOSABLE_DATABASE: `porteira_e2e_${API_PORT}`,
        DEV_FAKE_STAFF: 'false',
      },
      url: `${API_URL}/healthz`,
      timeout: 600_000,
      gracefulShutdown: { signal: 'SIGINT', timeout: 20_000 },
    },
    {
      command: `npx sirv dev/app/dist --single --quiet --etag --host localhost --port ${APP_PORT}`,
      cwd: '..',
      env: { PORT: String(APP_PORT) },
      url: APP_URL,
    },
  ],
});
