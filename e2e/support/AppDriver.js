const { expect } = require('@playwright/test');

const { API_URL } = require('./environment');
const { loadTranslator } = require('./translations');

/** Drives the app as a customer does. Its locators ignore the screens underneath the current one. */
class AppDriver {
  constructor(page, language = 'en') {
    this.page = page;
    this.t = loadTranslator(language);
    this.currentScreen = page.locator(':not([aria-hidden="true"] *):visible');
  }

  getText(text) {
    return this.page.getByText(text, { exact: true }).and(this.currentScreen);
  }

  getControl(role, name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  getButton(name) {
    return this.getControl('button', name);
  }

  /** With a dialog or sheet open, the last match is the one on top. */
  async pressButton(name) {
    await this.getButton(name).last().click();
  }

  async chooseOption(name) {
    await this.getControl('radio', name).last().click();
  }

  async openTab(name) {
    await this.getControl('tab', name).click();
  }

  async fillField(label, text) {
    await this.getControl('textbox', label).last().fill(text);
  }

  /** Opens Welcome with the passkey of a login on the device. */
  async installPasskey(login) {
    await this.page.goto('/');
    await this.page.evaluate((passkey) => localStorage.setItem('dev.passkeys', JSON.stringify([passkey])), login);
  }

  async signIn(login) {
    await this.installPasskey(login);
    await this.fillField(this.t('common.taxId'), login.taxId);
    await this.pressButton(this.t('welcome.signIn'));
    await expect(this.getButton(this.t('welcome.signIn'))).toBeHidden();
  }

  /** Starts the app again, at a deep link or at Home, and unlocks it. */
  async restartApp(link = '') {
    await this.page.goto(`/${link}`);
    await this.pressButton(this.t('lock.unlock'));
  }

  async waitUntilCacheIsStored() {
    await this.page.waitForFunction(() => Object.keys(localStorage).some((name) => name.startsWith('queryCache.')));
  }

  /** Makes the API unreachable while the page itself can still load. */
  async disconnectApi() {
    await this.page.route(`${API_URL}/**`, (route) => route.abort());
  }
}

module.exports = { AppDriver };
