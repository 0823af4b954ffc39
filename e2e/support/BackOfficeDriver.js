const { API_URL } = require('./environment');
const { loadServerMessages } = require('./translations');

/** Drives the back office as a staff member does. */
class BackOfficeDriver {
  constructor(page, language = 'en') {
    this.page = page;
    this.messages = loadServerMessages(language);
  }

  /** @param {'advisor' | 'operator' | 'second-operator' | 'administrator'} loginId */
  async signIn(loginId) {
    await this.page.goto(`${API_URL}/dev/staff/${loginId}`);
  }

  async openPath(path) {
    await this.page.goto(`${API_URL}/backoffice${path}`);
  }

  async openSection(name) {
    await this.page.getByRole('navigation').getByRole('link', { name, exact: true }).click();
  }

  async openLink(name) {
    await this.page.getByRole('main').getByRole('link', { name, exact: true }).first().click();
  }

  getField(label) {
    return this.page.getByLabel(label, { exact: true });
  }

  async fillField(label, text) {
    await this.getField(label).fill(text);
  }

  async selectOption(label, optionLabel) {
    await this.getField(label).selectOption({ label: optionLabel });
  }

  async submitForm(buttonName) {
    const nextPage = this.page.waitForEvent('load');
    await this.page.getByRole('button', { name: buttonName, exact: true }).click();
    await nextPage;
  }

  getText(text) {
    return this.page.getByRole('main').getByText(text, { exact: true });
  }
}

module.exports = { BackOfficeDriver };
