const { API_URL } = require('./environment');
const { expect } = require('./fixtures');

/** Signs an account holder in and opens Support from Home. */
async function openSupport(app, login) {
  await app.signIn(login);
  await app.pressButton(app.t('home.shortcuts.support'));
  await expect(app.getControl('textbox', app.t('support.messageLabel'))).toBeVisible();
}

async function sendMessage(app, text) {
  await app.fillField(app.t('support.messageLabel'), text);
  await app.pressButton(app.t('support.send'));
}

async function requestAgent(app) {
  await app.pressButton(app.t('support.talkToPerson'));
  await expect(app.getText(app.t('support.waiting'))).toBeVisible();
}

async function openConversation(backOffice, customer) {
  await backOffice.signIn('advisor');
  await backOffice.openPath('/conversations');
  await backOffice.page.locator(`a[href$="/conversations/${customer.id}"]`).click();
}

async function sendReply(backOffice, text) {
  await backOffice.fillField(backOffice.messages['backoffice.support.reply'], text);
  await backOffice.submitForm(backOffice.messages['backoffice.support.send']);
}

/** Answers the next POST /messages with a 503. With `isStored`, the server processes it first. */
async function failNextMessage(page, { isStored = false } = {}) {
  let hasFailed = false;
  await page.route(`${API_URL}/messages`, async (route) => {
    if (route.request().method() !== 'POST' || hasFailed) {
      return route.fallback();
    }
    hasFailed = true;
    if (isStored) {
      await route.fetch();
    }
    return route.fulfill({ status: 503, json: {} });
  });
}

module.exports = { failNextMessage, openConversation, openSupport, requestAgent, sendMessage, sendReply };
