const { test: baseTest, expect } = require('@playwright/test');

const { AppDriver } = require('./AppDriver');
const { BackOfficeDriver } = require('./BackOfficeDriver');
const { DevApi } = require('./DevApi');
const logins = require('../../dev/logins.json');

const test = baseTest.extend({
  theme: ['dark', { option: true }],

  /** Every test starts at 10:00 today, outside the night limit. */
  dev: [
    async ({}, provideFixture) => {
      const dev = new DevApi();
      await dev.setTimeOfDay('10:00');
      await provideFixture(dev);
    },
    { auto: true },
  ],

  /** The test fails if the app raises an unexpected error. */
  app: async ({ page, locale, theme }, provideFixture) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack));
    await page.addInitScript((preferences) => (localStorage.preferences ??= preferences), JSON.stringify({ theme }));
    await provideFixture(new AppDriver(page, locale));
    expect(pageErrors).toEqual([]);
  },

  /** A staff member's desktop browser. */
  backOffice: async ({ browser, locale, theme }, provideFixture) => {
    const context = await browser.newContext({
      viewport: { width: 1280, height: 800 },
      deviceScaleFactor: 1,
      colorScheme: theme,
    });
    await provideFixture(new BackOfficeDriver(await context.newPage(), locale));
    await context.close();
  },

  /** The app on a second phone. */
  otherApp: async ({ browser, locale }, provideFixture) => {
    const context = await browser.newContext();
    await provideFixture(new AppDriver(await context.newPage(), locale));
    await context.close();
  },
});

/** The logins of the seed data, by ID. */
const seededLogins = Object.fromEntries(logins.map((login) => [login.id, login]));

module.exports = { test, expect, seededLogins };
