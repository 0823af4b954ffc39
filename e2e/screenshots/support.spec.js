const { API_URL } = require('../support/environment');
const { expect, seededLogins, test } = require('../support/fixtures');
const { captureScreen } = require('../support/screenshots');
const { failNextMessage, openConversation, openSupport, sendMessage, sendReply } = require('../support/supportFlow');

test('support conversation', async ({ app, backOffice, dev, page }) => {
  const { t } = app;
  const customer = await dev.createCustomer({ balanceCents: 48_000_00, legalName: 'Lúcia Fontes' });
  await dev.sendRequest('POST', '/quotas', { accountId: customer.accountId, state: 'active' });
  await openSupport(app, customer);
  await captureScreen(page, 'support-01-welcome');

  await sendMessage(app, 'quando vence minha parcela?');
  await expect(app.getText(t('support.assistant'))).toBeVisible();
  await captureScreen(page, 'support-02-answer');
  await sendMessage(app, 'Quero falar com alguém sobre travar o boi');
  await expect(app.getText(t('support.waiting'))).toBeVisible();
  await captureScreen(page, 'support-03-waiting');

  await openConversation(backOffice, customer);
  await sendReply(backOffice, 'Bom dia, Lúcia! Quantas arrobas você pretende vender em maio?');
  await captureScreen(backOffice.page, 'backoffice-support-conversation');
  await app.restartApp('support');
  await expect(app.getText('Helena')).toBeVisible();
  await captureScreen(page, 'support-04-agent');

  await failNextMessage(page);
  await sendMessage(app, 'Umas 4.000 arrobas');
  await expect(app.getButton(t('support.resend'))).toBeVisible();
  await app.fillField(t('support.messageLabel'), 'São 200 bois, mas ainda não pesei o lote');
  await captureScreen(page, 'support-05-failed');

  await backOffice.submitForm(backOffice.messages['backoffice.support.close']);
  await captureScreen(backOffice.page, 'backoffice-support-inbox');
});

test('support history', async ({ app, page }) => {
  await openSupport(app, seededLogins.rancher);
  await captureScreen(page, 'support-06-history');
  await page.context().setOffline(true);
  await expect(app.getText(app.t('offline.banner'))).toBeVisible();
  await captureScreen(page, 'support-07-offline');
});

test('support fraud report', async ({ app, backOffice, page }) => {
  await openSupport(app, seededLogins.contractor);
  await captureScreen(page, 'support-08-fraud');
  await backOffice.signIn('advisor');
  await backOffice.openPath('/conversations?filter=urgent');
  await backOffice.openLink(seededLogins.contractor.legalName);
  await captureScreen(backOffice.page, 'backoffice-support-urgent');
});

test('support with long values', async ({ app, dev, page }) => {
  await openSupport(app, await dev.createCustomer({ balanceCents: 999_999_999_99 }));
  await sendMessage(app, `saldo ${'1234567890'.repeat(5)}`);
  await expect(app.getText(app.t('support.assistant'))).toBeVisible();
  await captureScreen(page, 'support-09-long-values');
});

test('support loading and error', async ({ app, dev, page }) => {
  let releaseResponse;
  const responseGate = new Promise((resolve) => (releaseResponse = resolve));
  await page.route(`${API_URL}/messages`, (route) => responseGate.then(() => route.fulfill({ status: 503, json: {} })));
  await app.signIn(await dev.createCustomer());
  await app.pressButton(app.t('home.shortcuts.support'));
  await captureScreen(page, 'support-10-loading', { isLoading: true });
  releaseResponse();
  await expect(app.getButton(app.t('common.tryAgain'))).toBeVisible();
  await captureScreen(page, 'support-11-error');
});
